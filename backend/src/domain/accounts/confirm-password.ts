import { errorBody } from '@merchant-payments/core';
import { type Context, perServer } from '@/lib/context';
import { USER_WAIT } from '@/lib/http/shares';
import { TurnsByGroup } from '@/lib/turns';
import type { Viewer } from '@/lib/visibility';
import { SESSION_PRECISION_MS } from './authenticate';
import { refuseIfLocked, settleAttempt } from './lockout';
import { HASHES_AT_ONCE, passwordMatches } from './password-hash';

/** One unit never takes every hashing thread, so a flood of its refunds leaves room for other units' sign-ins and lists. */
const hashingOf = perServer(
  () => new TurnsByGroup({ atOnce: Math.max(1, HASHES_AT_ONCE - 1), ...USER_WAIT }, 'rate_limited'),
);

/** Checks a re-entered password. A wrong one counts toward the lockout, and a right one as recent. Call it outside any transaction. */
export async function confirmPassword(
  context: Context,
  viewer: Viewer,
  password: string,
  ifWrong: 'wrong_password' | 'password_already_changed' = 'wrong_password',
): Promise<void> {
  const { preparedDb } = context;
  const [{ passwordHash }] = await Promise.all([
    preparedDb
      .selectFrom('users')
      .select('passwordHash')
      .where('id', '=', viewer.id)
      .executeTakeFirstOrThrow(),
    refuseIfLocked(context, preparedDb, viewer.email),
  ]);
  const isRight = await hashingOf(context).take(viewer.unitId, viewer.id, () =>
    passwordMatches(passwordHash, password),
  );
  await settleAttempt(
    context,
    { username: viewer.email, user: viewer, failure: { action: 'confirmation_failed' } },
    (_trx, attemptsLeft) =>
      isRight ? { passed: undefined } : { failed: errorBody(ifWrong, { attemptsLeft }) },
  );
  if (viewer.passwordEnteredAt > context.clock.after(-SESSION_PRECISION_MS).toISOString()) return;
  await preparedDb
    .updateTable('sessions')
    .set({ passwordEnteredAt: context.clock.now() })
    .where('id', '=', viewer.sessionId)
    .execute();
}
