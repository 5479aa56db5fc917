import type { Account } from '@merchant-payments/core/api';
import { listAccounts } from '@/domain/accounts/accounts';
import type { Feature } from '@/lib/feature';
import { changeUser, resetTwoStep } from './change';
import { invite, inviteAdmin, inviteAgain } from './invite';

export const users: Feature = {
  routes: (route, context) => {
    const announced = <Changed extends Account>(user: Changed): Changed => {
      context.events.emit('changed', { topic: 'unit', unitId: user.unitId, branchId: user.branchId });
      return user;
    };
    route('GET /users', ({ viewer, query }) => listAccounts(context, viewer.unitId, query));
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
    route('POST /provider/units/:id/admins', ({ params, body }) =>
      inviteAdmin(context, params.id, body).then(announced),
    );
  },
};
