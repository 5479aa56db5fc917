import { type ErrorBody, errorBody, LOCKOUT_MS, MAX_FAILED_ATTEMPTS } from '@merchant-payments/core';
import { sql } from 'kysely';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { takeTurn } from '@/lib/database/locks';
import { Refusal } from '@/lib/errors';
import { digest } from '@/lib/secrets';
import { type Actor, recordActivity } from './activity';
import type { Client } from './client';

export interface Standing {
  failedLogins: number;
  lockedUntil: string | null;
}

export async function standingsOf(
  { clock }: Context,
  db: Db,
  usernames: string[],
): Promise<(username: string) => Standing> {
  const hashes = usernames.map(digest);
  const failures = await db
    .selectFrom('failedAttempts')
    .selectAll()
    .where(sql<boolean>`name_hash = any(${hashes}::text[])`)
    .where('createdAt', '>', clock.after(-LOCKOUT_MS).toISOString())
    .execute();
  return (username) => {
    const hash = digest(username);
    const own = failures.filter((failure) => failure.nameHash === hash);
    const lockedAt = own.find((failure) => failure.locks)?.createdAt;
    return {
      failedLogins: own.length,
      lockedUntil: lockedAt ? new Date(Date.parse(lockedAt) + LOCKOUT_MS).toISOString() : null,
    };
  };
}

/** Gives the number of recent failures. */
export async function refuseIfLocked(context: Context, db: Db, username: string): Promise<number> {
  const standingOf = await standingsOf(context, db, [username]);
  const { failedLogins, lockedUntil } = standingOf(username);
  if (!lockedUntil) return failedLogins;
  const secondsLeft = Math.ceil((Date.parse(lockedUntil) - context.clock.now().getTime()) / 1000);
  throw new Refusal(errorBody('locked', { lockedUntil, secondsLeft }));
}

export async function clearFailures(db: Db, username: string): Promise<void> {
  await db.deleteFrom('failedAttempts').where('nameHash', '=', digest(username)).execute();
}

export interface Attempt {
  username: string;
  /** Undefined where the name is nobody's. */
  user: Actor | undefined;
  /** What the activity log says if the attempt fails. */
  failure: { action: 'sign_in_failed' | 'confirmation_failed'; details?: Client };
}

export type AttemptOutcome<Result> = { passed: Result } | { failed: ErrorBody };

/**
 * Passwords are hashed side by side, but their outcomes are given here one at a time for a name, on all servers.
 * Right and wrong guesses wait in the same line, and whatever comes after the fifth failure learns only of the lock.
 * A refusal that `judge` throws neither counts as a failure nor clears the count.
 */
export async function settleAttempt<Result>(
  context: Context,
  attempt: Attempt,
  judge: (trx: Db, attemptsLeftIfFailed: number) => Promise<AttemptOutcome<Result>> | AttemptOutcome<Result>,
): Promise<Result> {
  const outcome = await context.preparedDb.transaction().execute(async (trx) => {
    await takeTurn(trx, 'attempts', attempt.username);
    const failedBefore = await refuseIfLocked(context, trx, attempt.username);
    const judged = await judge(trx, Math.max(0, MAX_FAILED_ATTEMPTS - failedBefore - 1));
    if ('failed' in judged) await countFailure(context, trx, attempt, failedBefore + 1);
    else if (failedBefore > 0) await clearFailures(trx, attempt.username);
    return judged;
  });
  if ('failed' in outcome) throw new Refusal(outcome.failed);
  return outcome.passed;
}

async function countFailure(
  context: Context,
  trx: Db,
  { username, user, failure }: Attempt,
  count: number,
): Promise<void> {
  const locks = count >= MAX_FAILED_ATTEMPTS;
  await trx
    .insertInto('failedAttempts')
    .values({ nameHash: digest(username), createdAt: context.clock.now(), locks })
    .execute();
  if (!user) return;
  await recordActivity(trx, context, user, failure);
  if (locks) await recordActivity(trx, context, user, { ...failure, action: 'locked' });
}
