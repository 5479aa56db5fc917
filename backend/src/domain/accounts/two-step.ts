import type { CallReply, User } from '@merchant-payments/core/api';
import { sql } from 'kysely';
import { Secret, TOTP } from 'otpauth';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { found, refuse } from '@/lib/errors';
import { queueMail } from '@/lib/mail/queue';
import { digest, seal, unseal } from '@/lib/secrets';
import type { Viewer } from '@/lib/visibility';
import { lockUser } from './accounts';
import { recordActivity } from './activity';
import { confirmPassword } from './confirm-password';
import { noticeMail } from './mails';
import { endSessions } from './sessions';

const RECOVERY_CODE_COUNT = 10;
/** 120 bits: too many to guess from a stored hash. */
const RECOVERY_CODE_BYTES = 15;
const APP_CODE = /^\d{6}$/;

/** People type codes with spaces, dashes and either letter case. */
function tidy(code: string): string {
  return code.replace(/[\s-]/g, '').toUpperCase();
}

/** A recovery code has no 0, 1 or 8, so one that was copied from paper with them means the letters that they look like. */
function recoveryHash(code: string): string {
  return digest(tidy(code).replaceAll('0', 'O').replaceAll('1', 'I').replaceAll('8', 'B'));
}

function newRecoveryCodes(): { recoveryCodes: string[]; recoveryHashes: string[] } {
  const recoveryCodes = Array.from({ length: RECOVERY_CODE_COUNT }, () =>
    new Secret({ size: RECOVERY_CODE_BYTES }).base32.replace(/.{4}(?=.)/g, '$&-'),
  );
  return { recoveryCodes, recoveryHashes: recoveryCodes.map(recoveryHash) };
}

/** The 30-second step that the code belongs to, allowing one step of drift either way. */
function stepOf(context: Context, sealedSecret: string, code: string): number | undefined {
  if (!APP_CODE.test(code)) return undefined;
  const totp = new TOTP({ secret: unseal(context, sealedSecret) });
  const timestamp = context.clock.now().getTime();
  const drift = totp.validate({ token: code, timestamp, window: 1 });
  return drift === null ? undefined : totp.counter({ timestamp }) + drift;
}

function authenticatorOf(trx: Db, userId: string) {
  return trx.selectFrom('authenticators').selectAll().where('userId', '=', userId).executeTakeFirst();
}

/** Uses the code up. A user without two-step sign-in passes. The caller holds the user's lock. */
export async function takeSecondStep(
  context: Context,
  trx: Db,
  userId: string,
  typedCode: string | null | undefined,
): Promise<'passed' | 'recovered' | 'failed'> {
  const authenticator = await authenticatorOf(trx, userId);
  if (!authenticator?.enabled) return 'passed';
  const code = tidy(typedCode ?? '') || refuse('code_required');
  const update = trx.updateTable('authenticators').where('userId', '=', userId);
  if (authenticator.recoveryHashes.includes(recoveryHash(code))) {
    await update.set({ recoveryHashes: sql`array_remove(recovery_hashes, ${recoveryHash(code)})` }).execute();
    return 'recovered';
  }
  const step = stepOf(context, authenticator.sealedSecret, code);
  if (step === undefined || step <= authenticator.lastStep) return 'failed';
  await update.set({ lastStep: step }).execute();
  return 'passed';
}

export async function setUpTwoStep(
  context: Context,
  viewer: Viewer,
  password: string,
): Promise<CallReply<'POST /me/two-step/setup'>> {
  await confirmPassword(context, viewer, password);
  const totp = new TOTP({ issuer: 'Merchant Payments', label: viewer.email });
  const sealedSecret = seal(context, totp.secret.base32);
  await context.db.transaction().execute(async (trx) => {
    await lockUser(trx, viewer.id);
    if ((await authenticatorOf(trx, viewer.id))?.enabled) refuse('two_step_already_on');
    await trx
      .insertInto('authenticators')
      .values({ userId: viewer.id, sealedSecret, enabled: false, lastStep: 0, recoveryHashes: [] })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet({ sealedSecret }))
      .execute();
  });
  return { secret: totp.secret.base32, uri: totp.toString() };
}

/** Gives the recovery codes, which are shown this once. */
export async function enableTwoStep(context: Context, viewer: Viewer, code: string): Promise<string[]> {
  const { recoveryCodes, recoveryHashes } = newRecoveryCodes();
  const closeSockets = await context.db.transaction().execute(async (trx) => {
    await lockUser(trx, viewer.id);
    const { enabled, sealedSecret } = found(await authenticatorOf(trx, viewer.id));
    if (enabled) refuse('two_step_already_on');
    const lastStep = stepOf(context, sealedSecret, tidy(code)) ?? refuse('wrong_setup_code');
    await trx
      .updateTable('authenticators')
      .set({ enabled: true, lastStep, recoveryHashes })
      .where('userId', '=', viewer.id)
      .execute();
    await recordActivity(trx, context, viewer, { action: 'two_step_enabled' });
    await queueMail(context, trx, viewer.email, noticeMail('two_step_enabled'));
    return endSessions(context, trx, viewer.id, viewer.sessionId);
  });
  closeSockets();
  return recoveryCodes;
}

export async function replaceRecoveryCodes(context: Context, viewer: Viewer): Promise<string[]> {
  const { recoveryCodes, recoveryHashes } = newRecoveryCodes();
  await context.db.transaction().execute(async (trx) => {
    await lockUser(trx, viewer.id);
    if (!(await authenticatorOf(trx, viewer.id))?.enabled) refuse('two_step_off');
    await trx.updateTable('authenticators').set({ recoveryHashes }).where('userId', '=', viewer.id).execute();
    await recordActivity(trx, context, viewer, { action: 'recovery_codes_replaced' });
    await queueMail(context, trx, viewer.email, noticeMail('recovery_codes_replaced'));
  });
  return recoveryCodes;
}

export async function disableTwoStep(context: Context, viewer: Viewer, password: string): Promise<void> {
  await confirmPassword(context, viewer, password);
  const closeSockets = await context.db.transaction().execute(async (trx) => {
    if (!(await removeAuthenticator(context, trx, viewer))) return undefined;
    await recordActivity(trx, context, viewer, { action: 'two_step_disabled' });
    return endSessions(context, trx, viewer.id, viewer.sessionId);
  });
  closeSockets?.();
}

/** Tells the user by mail. False if two-step sign-in was not on. */
export async function removeAuthenticator(context: Context, trx: Db, user: User): Promise<boolean> {
  await lockUser(trx, user.id);
  const removed = await trx
    .deleteFrom('authenticators')
    .where('userId', '=', user.id)
    .returning('enabled')
    .executeTakeFirst();
  if (!removed?.enabled) return false;
  await queueMail(context, trx, user.email, noticeMail('two_step_disabled'));
  return true;
}
