import type { Account } from '@merchant-payments/core/api';
import { listAccounts } from '@/domain/accounts/accounts';
import type { Feature } from '@/lib/feature';
import { changeUser, resetTwoStep } from './change';
import { announceBounce, invite, inviteAdmin, inviteAgain } from './invite';
import { setTwoStepRule } from './two-step-rule';

export const users: Feature = {
  setUp: (_app, context) => {
    context.events.on('mailBounced', (email) => {
      announceBounce(context, email).catch((err: unknown) =>
        context.log.warn({ err }, 'a bounce was not announced'),
      );
    });
  },
  routes: (route, context) => {
    const announced = <Changed extends Account>(user: Changed): Changed => {
      context.events.emit('changed', { topic: 'unit', unitId: user.unitId, branchId: user.branchId });
      return user;
    };
    route('GET /users', ({ visible, query }) => listAccounts(context, visible, query));
    route('POST /users', ({ viewer, body }) => invite(context, viewer, body).then(announced));
    route('PATCH /users/:id', ({ viewer, params, body }) =>
      changeUser(context, viewer, params.id, body).then(announced),
    );
    route('POST /users/:id/invitation', ({ viewer, params }) =>
      inviteAgain(context, viewer, params.id).then(announced),
    );
    route('DELETE /users/:id/two-step', ({ viewer, params }) =>
      resetTwoStep(context, viewer, params.id).then(announced),
    );
    route('PUT /unit/two-step', ({ viewer, body }) =>
      setTwoStepRule(context, viewer, body.required).then(() => body),
    );
    route('POST /provider/units/:id/admins', ({ params, body }) =>
      inviteAdmin(context, params.id, body).then(announced),
    );
  },
};
