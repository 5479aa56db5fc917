import type { Account } from '@merchant-payments/core/api';
import { lockUser, readAccount } from '@/domain/accounts/accounts';
import { type Actor, recordActivity } from '@/domain/accounts/activity';
import { inviteUser, type NewUser, sendInvitation } from '@/domain/accounts/invitations';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { refuse } from '@/lib/errors';
import { EVERY_UNIT, within } from '@/lib/visibility';
import { announceAdmin, type Manager } from './admins';

type Invited = Account & { inviteUrl: string };

function recordInvitation(
  context: Context,
  trx: Db,
  actor: Actor,
  { id, name, email, role, branchId, canRefund, refundLimit }: Account,
): Promise<void> {
  return recordActivity(trx, context, actor, {
    action: 'user_invited',
    details: { userId: id, name, email, role, branchId, canRefund, refundLimit: refundLimit ?? undefined },
  });
}

export function invite(context: Context, actor: Manager, fields: Omit<NewUser, 'unitId'>): Promise<Invited> {
  return context.db.transaction().execute(async (trx) => {
    const { user, inviteUrl } = await inviteUser(context, trx, { ...fields, unitId: actor.unitId });
    await recordInvitation(context, trx, actor, user);
    if (user.role === 'hq_admin') await announceAdmin(context, trx, actor, user);
    return { ...user, inviteUrl };
  });
}

export function inviteAgain(context: Context, actor: Actor, id: string): Promise<Invited> {
  return context.db.transaction().execute(async (trx) => {
    await lockUser(trx, id);
    const user = await readAccount(context, trx, { id, unitId: actor.unitId });
    if (!user.active || !user.invitationPending) refuse('not_invitable');
    await recordInvitation(context, trx, actor, user);
    const inviteUrl = await sendInvitation(context, trx, user);
    return { ...(await readAccount(context, trx, user)), inviteUrl };
  });
}

/** The provider's way back in for a unit whose admin has left, or let the invitation expire. */
export async function inviteAdmin(
  context: Context,
  unitId: string,
  admin: Pick<NewUser, 'email' | 'name'>,
): Promise<Invited> {
  const provider = { id: null, unitId };
  const pending = await context.db
    .selectFrom('users')
    .select('id')
    .where((where) => where.and({ unitId, email: admin.email, role: 'hq_admin' as const }))
    .where('passwordHash', 'is', null)
    .executeTakeFirst();
  return pending
    ? inviteAgain(context, provider, pending.id)
    : invite(context, provider, { ...admin, role: 'hq_admin', branchId: null, canRefund: true });
}

/** So that an open Users screen shows at once that an invitation did not arrive. */
export async function announceBounce({ db, events }: Context, email: string): Promise<void> {
  const invited = await db
    .selectFrom('users')
    .select(['unitId', 'branchId'])
    .where(within(EVERY_UNIT, 'users'))
    .where('email', '=', email)
    .where('passwordHash', 'is', null)
    .executeTakeFirst();
  if (invited) events.emit('changed', { topic: 'unit', ...invited });
}
