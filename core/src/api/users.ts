import { z } from 'zod';
import { ROLES } from '../roles';
import { account, refundLimit } from './accounts';
import { defineCalls } from './contract';
import { email, id, idParams, name, pageOf, paging } from './fields';

const userFields = z.object({
  email,
  name,
  role: z.enum(ROLES),
  branchId: id.nullable(),
  canRefund: z.boolean(),
  refundLimit: refundLimit.optional(),
});
const userChange = userFields.extend({ active: z.boolean() }).partial();
export type UserChange = z.infer<typeof userChange>;

const twoStepRule = z.object({ required: z.boolean() });

export const usersCalls = defineCalls({
  'GET /users': {
    summary: 'The unit’s users',
    access: ['hq_admin'],
    query: z.object(paging),
    reply: pageOf(account),
  },
  'POST /users': {
    summary: 'Add a user and mail their invitation',
    access: ['hq_admin'],
    needsPassword: true,
    body: userFields.extend({ branchId: id.nullable().default(null), canRefund: z.boolean().default(false) }),
    reply: account,
  },
  'PATCH /users/:id': {
    summary:
      'Change, deactivate or reactivate a user. A new role starts without the refund permission unless it is sent. All but a new name and a deactivation need a recent password',
    access: ['hq_admin'],
    params: idParams,
    body: userChange,
    reply: account,
  },
  'POST /users/:id/invitation': {
    summary: 'Mail a new invitation, which replaces the earlier one',
    access: ['hq_admin'],
    needsPassword: true,
    params: idParams,
    reply: account,
  },
  'DELETE /users/:id/two-step': {
    summary: 'Turn off two-step sign-in for another user, who has lost their authenticator',
    access: ['hq_admin'],
    needsPassword: true,
    params: idParams,
    reply: account,
  },
  'PUT /unit/two-step': {
    summary: 'Require two-step sign-in of everyone in the unit, or leave it to each user',
    access: ['hq_admin'],
    needsPassword: true,
    body: twoStepRule,
    reply: twoStepRule,
  },
  'POST /provider/units/:id/admins': {
    summary: 'Invite a new admin for a unit, or invite again one who has not accepted',
    access: 'provider',
    params: idParams,
    body: z.object({ email, name }),
    reply: account.extend({ inviteUrl: z.string() }),
  },
});
