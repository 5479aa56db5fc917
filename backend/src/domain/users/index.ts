import { listAccounts } from '@/domain/accounts/accounts';
import type { Feature } from '@/lib/feature';
import { changeUser, resetTwoStep } from './change';
import { invite, inviteAdmin, inviteAgain } from './invite';

export const users: Feature = {
  routes: (route, context) => {
    route('GET /users', ({ viewer, query }) => listAccounts(context, viewer.unitId, query));
    route('POST /users', ({ viewer, body }) => invite(context, viewer, body));
    route('PATCH /users/:id', ({ viewer, params, body }) => changeUser(context, viewer, params.id, body));
    route('POST /users/:id/invitation', ({ viewer, params }) => inviteAgain(context, viewer, params.id));
    route('DELETE /users/:id/two-step', ({ viewer, params }) => resetTwoStep(context, viewer, params.id));
    route('POST /provider/units/:id/admins', ({ params, body }) => inviteAdmin(context, params.id, body));
  },
};
