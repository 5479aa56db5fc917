import { mayRefund } from '@merchant-payments/core';
import type { Account, UserChange } from '@merchant-payments/core/api';
import { sql } from 'kysely';
import { lockUser, readAccount } from '@/domain/accounts/accounts';
import { recordActivity } from '@/domain/accounts/activity';
import { checkBranchFitsRole, refuseBrokenUser, sendInvitation } from '@/domain/accounts/invitations';
import { voidLinks } from '@/domain/accounts/links';
import { noticeMail } from '@/domain/accounts/mails';
import { endSessions } from '@/domain/accounts/sessions';
import { removeAuthenticator } from '@/domain/accounts/two-step';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { refuse } from '@/lib/errors';
import { queueMail } from '@/lib/mail/queue';
import { type Viewer, wholeUnit, within } from '@/lib/visibility';

const ACCESS_FIELDS = ['role', 'branchId', 'canRefund', 'active'] as const;
const FIELDS = ['name', 'email', 'refundLimit', ...ACCESS_FIELDS] as const;

function withChange(user: Account, change: UserChange): Account {
  const { role = user.role } = change;
  // A new role inherits no refund permission, and an admin no branch.
  const {
    canRefund = role === user.role && user.canRefund,
    branchId = role === 'hq_admin' ? null : user.branchId,
  } = change;
  return { ...user, ...change, branchId, canRefund: mayRefund({ role, canRefund }) };
}

export async function changeUser(
  context: Context,
  admin: Viewer,
  id: string,
  change: UserChange,
): Promise<Account> {
  const { unitId } = admin;
  const { after, changed } = await context.db.transaction().execute(async (trx) => {
    // One change at a time in a unit, or two admins could each remove the other.
    await sql`select pg_advisory_xact_lock(hashtext('users'), hashtext(${unitId}))`.execute(trx);
    await lockUser(trx, id);
    const before = await readAccount(context, trx, { id, unitId });
    const after = withChange(before, change);
    checkBranchFitsRole(after);
    const changed = FIELDS.filter((field) => after[field] !== before[field]);
    if (changed.length === 0) return { after, changed };
    const valuesOf = (user: Account): UserChange =>
      Object.fromEntries(changed.map((field) => [field, user[field]]));
    await trx
      .updateTable('users')
      .set(valuesOf(after))
      .where('id', '=', id)
      .execute()
      .catch(refuseBrokenUser);
    await requireAnAdmin(trx, unitId);
    await updateCredentials(context, trx, before, after);
    const details = { userId: id, name: after.name, before: valuesOf(before), after: valuesOf(after) };
    await recordActivity(trx, context, admin, { action: 'user_changed', details });
    return { after, changed };
  });
  if (ACCESS_FIELDS.some((field) => changed.includes(field)))
    context.events.emit('accessEnded', { userId: id });
  return after;
}

async function requireAnAdmin(trx: Db, unitId: string): Promise<void> {
  const admin = await trx
    .selectFrom('users')
    .select('id')
    .where(within(wholeUnit(unitId), 'users'))
    .where((where) => where.and({ role: 'hq_admin' as const, active: true }))
    .where('passwordHash', 'is not', null)
    .limit(1)
    .executeTakeFirst();
  if (!admin) refuse('last_admin');
}

/** Sessions and links do not come back with a reactivation, and a link sent to an earlier address is void. */
async function updateCredentials(context: Context, trx: Db, before: Account, after: Account): Promise<void> {
  const hasMoved = after.email !== before.email;
  if (!after.active) await endSessions(context, trx, after.id);
  if (!after.active || hasMoved) await voidLinks(trx, after.id);
  if (!after.invitationPending) {
    if (hasMoved) await queueMail(context, trx, before.email, noticeMail('email_changed'));
  } else if (after.active && (hasMoved || !before.active)) {
    await sendInvitation(context, trx, after);
  }
}

/** An admin turns off their own in Profile, where it takes their password. */
export async function resetTwoStep(context: Context, admin: Viewer, id: string): Promise<Account> {
  if (id === admin.id) refuse('forbidden');
  const user = await readAccount(context, context.db, { id, unitId: admin.unitId });
  const closeSockets = await context.db.transaction().execute(async (trx) => {
    if (!(await removeAuthenticator(context, trx, user))) return undefined;
    await recordActivity(trx, context, admin, {
      action: 'two_step_reset',
      details: { userId: id, name: user.name },
    });
    // The lost phone may be signed in.
    return endSessions(context, trx, id);
  });
  closeSockets?.();
  return { ...user, twoStepEnabled: false };
}
