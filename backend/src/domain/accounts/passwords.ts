import { setTimeout as sleep } from 'node:timers/promises';
import { canonicalPassword, HOUR_MS, MAX_RESET_MAILS_AN_HOUR } from '@merchant-payments/core';
import type { ParsedInput } from '@merchant-payments/core/api';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { refuse } from '@/lib/errors';
import { queueMail } from '@/lib/mail/queue';
import type { Viewer } from '@/lib/visibility';
import { lockUser } from './accounts';
import { recordActivity } from './activity';
import { refuseCommonPassword } from './common-passwords';
import { confirmPassword } from './confirm-password';
import { createLink, ownerOfLink, voidLinks } from './links';
import { clearFailures } from './lockout';
import { noticeMail, resetMail } from './mails';
import { hashPassword, passwordMatches } from './password-hash';
import { endSessions } from './sessions';

/** Longer than queueing a mail takes, so that the time of the reply does not tell whether one was queued. */
const FORGOT_REPLY_MS = 250;

export async function forgotPassword(context: Context, username: string): Promise<void> {
  await Promise.all([
    sleep(FORGOT_REPLY_MS),
    context.db.transaction().execute((trx) => mailResetLink(context, trx, username)),
  ]);
}

async function mailResetLink(context: Context, trx: Db, email: string): Promise<void> {
  const user = await trx
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .where('active', '=', true)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!user) return;
  const recent = await trx
    .selectFrom('passwordLinks')
    .select('hash')
    .where('userId', '=', user.id)
    .where('purpose', '=', 'reset')
    .where('createdAt', '>', context.clock.after(-HOUR_MS).toISOString())
    .execute();
  if (recent.length >= MAX_RESET_MAILS_AN_HOUR) return;
  await queueMail(context, trx, email, resetMail(await createLink(context, trx, user.id, 'reset')));
}

/** For invitations too. Two-step sign-in stays on, so a mailbox alone is not enough to get in. */
export async function resetPassword(
  context: Context,
  { token, password }: ParsedInput<'POST /auth/reset'>['body'],
): Promise<void> {
  const { id, email } = await ownerOfLink(context, context.db, token);
  await refuseCommonPassword(password, email);
  const passwordHash = await hashPassword(password);
  const { user, closeSockets } = await context.db.transaction().execute(async (trx) => {
    const user = await lockUser(trx, id);
    // Again under the lock: of two requests with one link, only the first finds it.
    await ownerOfLink(context, trx, token);
    await storePassword(trx, id, passwordHash);
    await clearFailures(trx, user.email);
    await recordActivity(trx, context, user, {
      action: user.passwordHash ? 'password_reset' : 'invitation_accepted',
    });
    return { user, closeSockets: await endSessions(context, trx, id) };
  });
  closeSockets();
  context.events.emit('changed', { topic: 'unit', unitId: user.unitId, branchId: user.branchId });
}

export async function changePassword(
  context: Context,
  viewer: Viewer,
  { currentPassword, newPassword }: ParsedInput<'POST /auth/password'>['body'],
): Promise<void> {
  const before = await passwordsOf(context.db, viewer);
  if (before.replacedPasswordHash && (await passwordMatches(before.replacedPasswordHash, currentPassword)))
    return confirmRepeat(context, viewer, newPassword);
  await confirmPassword(context, viewer, currentPassword);
  if (canonicalPassword(newPassword) === canonicalPassword(currentPassword)) refuse('same_password');
  await refuseCommonPassword(newPassword, viewer.email);
  const passwordHash = await hashPassword(newPassword);
  const closeSockets = await context.db.transaction().execute(async (trx) => {
    await lockUser(trx, viewer.id);
    // A reset that landed meanwhile has ended this session, and must not be undone by it.
    const session = await trx
      .updateTable('sessions')
      .set({ replacedPasswordHash: before.passwordHash })
      .where('id', '=', viewer.sessionId)
      .returning('id')
      .executeTakeFirst();
    if (!session) refuse('unauthorized');
    await storePassword(trx, viewer.id, passwordHash);
    await recordActivity(trx, context, viewer, { action: 'password_changed' });
    await queueMail(context, trx, viewer.email, noticeMail('password_changed'));
    return endSessions(context, trx, viewer.id, viewer.sessionId);
  });
  closeSockets();
}

async function passwordsOf(
  db: Db,
  viewer: Viewer,
): Promise<{ passwordHash: string | null; replacedPasswordHash: string | null }> {
  const hashes = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['passwordHash', 'replacedPasswordHash'])
    .where('sessions.id', '=', viewer.sessionId)
    .executeTakeFirst();
  return hashes ?? refuse('unauthorized');
}

/** The session has made this change, and its reply was lost. The new password is a guess like any other. */
function confirmRepeat(context: Context, viewer: Viewer, newPassword: string): Promise<void> {
  return confirmPassword(context, viewer, newPassword, 'password_already_changed');
}

async function storePassword(trx: Db, userId: string, passwordHash: string): Promise<void> {
  await trx.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
  await voidLinks(trx, userId);
}
