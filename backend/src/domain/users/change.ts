import { mayRefund } from '@merchant-payments/core';
import type { Account, UserChange } from '@merchant-payments/core/api';
import { lockUser, readAccount } from '@/domain/accounts/accounts';
import { recordActivity } from '@/domain/accounts/activity';
import { keepFormerName } from '@/domain/accounts/former-names';
import { checkBranchFitsRole, refuseBrokenUser, sendInvitation } from '@/domain/accounts/invitations';
import { voidLinks } from '@/domain/accounts/links';
import { newAddressMail, noticeMail } from '@/domain/accounts/mails';
import { adminsOf } from '@/domain/accounts/recipients';
import { endSessions } from '@/domain/accounts/sessions';
import { removeAuthenticator } from '@/domain/accounts/two-step';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { takeTurn } from '@/lib/database/locks';
import { refuse } from '@/lib/errors';
import { requireRecentPassword } from '@/lib/http/access';
import { queueMail } from '@/lib/mail/queue';
import type { Viewer } from '@/lib/visibility';
import { announceAdmin } from './admins';

const ACCESS_FIELDS = ['email', 'role', 'branchId', 'canRefund', 'active'] as const;
const FIELDS = ['name', 'refundLimit', ...ACCESS_FIELDS] as const;
type Field = (typeof FIELDS)[number];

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
  const { user, changed } = await context.db.transaction().execute(async (trx) => {
    // One change at a time in a unit, or two admins could each remove the other.
    await takeTurn(trx, 'users', unitId);
    await lockUser(trx, id);
    const before = await readAccount(context, trx, { id, unitId });
    const after = withChange(before, change);
    checkBranchFitsRole(after);
    const changed = FIELDS.filter((field) => after[field] !== before[field]);
    if (changed.length === 0) return { user: before, changed };
    if (isSensitive(changed, after)) requireRecentPassword(context, admin);
    const valuesOf = (user: Account): UserChange =>
      Object.fromEntries(changed.map((field) => [field, user[field]]));
    await trx
      .updateTable('users')
      .set(valuesOf(after))
      .where('id', '=', id)
      .execute()
      .catch(refuseBrokenUser);
    if ((await adminsOf(trx, unitId)).length === 0) refuse('last_admin');
    await updateCredentials(context, trx, admin, before, after);
    if (gainsAdmin(before, after)) await announceAdmin(context, trx, admin, after);
    const { name, email } = after;
    const details = { userId: id, name, email, before: valuesOf(before), after: valuesOf(after) };
    await recordActivity(trx, context, admin, { action: 'user_changed', details });
    await keepFormerName(context, trx, id, details.before);
    return { user: await readAccount(context, trx, after), changed };
  });
  if (ACCESS_FIELDS.some((field) => changed.includes(field)))
    context.events.emit('accessEnded', { userId: id });
  return user;
}

/** Shutting someone out must never wait for a password, and a name gives nobody access. */
function isSensitive(changed: Field[], after: Account): boolean {
  return changed.some((field) => (field === 'active' ? after.active : field !== 'name'));
}

/** An admin's account under another address may be another person's. */
function gainsAdmin(before: Account, after: Account): boolean {
  const isAdmin = ({ role, active }: Account): boolean => active && role === 'hq_admin';
  return isAdmin(after) && (!isAdmin(before) || after.email !== before.email);
}

/** Sessions and links do not come back with a reactivation, and none of an earlier address goes on. */
async function updateCredentials(
  context: Context,
  trx: Db,
  admin: Viewer,
  before: Account,
  after: Account,
): Promise<void> {
  const hasMoved = after.email !== before.email;
  if (!after.active || hasMoved) {
    // An admin who changes their own email has just entered their password here.
    await endSessions(context, trx, after.id, after.active ? admin.sessionId : undefined);
    await voidLinks(trx, after.id);
  }
  if (after.invitationPending) {
    if (after.active && (hasMoved || !before.active)) await sendInvitation(context, trx, after);
  } else if (hasMoved) {
    await queueMail(context, trx, before.email, noticeMail('email_changed'));
    if (after.active) await queueMail(context, trx, after.email, newAddressMail(context.config.PUBLIC_URL));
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
      details: { userId: id, name: user.name, email: user.email },
    });
    // The lost phone may be signed in.
    return endSessions(context, trx, id);
  });
  closeSockets?.();
  return readAccount(context, context.db, user);
}
