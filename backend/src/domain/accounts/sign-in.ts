import { errorBody } from '@merchant-payments/core';
import type { ParsedInput } from '@merchant-payments/core/api';
import type { Context } from '@/lib/context';
import { lockUser } from './accounts';
import { recordActivity } from './activity';
import type { Client } from './client';
import { noteDevice } from './known-devices';
import { type Attempt, refuseIfLocked, settleAttempt } from './lockout';
import { passwordMatches } from './password-hash';
import { startSession, type Tokens } from './sessions';
import { takeSecondStep } from './two-step';

type Credentials = ParsedInput<'POST /auth/login'>['body'];

/** An unknown, deactivated or not yet accepted name takes the same steps and gets the same replies as a real one. */
export async function signIn(
  context: Context,
  { username, password, code, deviceKey }: Credentials,
  client: Client,
): Promise<Tokens> {
  const { db } = context;
  await refuseIfLocked(context, db, username);
  const user = await db
    .selectFrom('users')
    .select(['id', 'unitId', 'passwordHash'])
    .where('email', '=', username)
    .executeTakeFirst();
  const isRight = await passwordMatches(user?.passwordHash, password);
  const attempt: Attempt = { username, user, failure: { action: 'sign_in_failed', details: client } };
  const tokens = await settleAttempt<Tokens>(context, attempt, async (trx, attemptsLeft) => {
    // The password may have been reset, or the user deactivated, while the hash was being worked out.
    const current = user && isRight ? await lockUser(trx, user.id) : undefined;
    if (!current?.active || current.passwordHash !== user?.passwordHash) {
      return { failed: errorBody('wrong_credentials', { attemptsLeft }) };
    }
    const secondStep = await takeSecondStep(context, trx, current.id, code);
    if (secondStep === 'failed') return { failed: errorBody('wrong_code', { attemptsLeft }) };
    const action = secondStep === 'recovered' ? 'signed_in_with_recovery_code' : 'signed_in';
    await recordActivity(trx, context, current, { action, details: client });
    await noteDevice(context, trx, current, client, deviceKey);
    return { passed: await startSession(context, trx, current, client) };
  });
  return { ...tokens, user: { ...tokens.user, failedLogins: 0 } };
}
