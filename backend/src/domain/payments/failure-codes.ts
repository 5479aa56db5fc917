import { failureCodeKey, type FailureMeaning, UNKNOWN_FAILURE } from '@merchant-payments/core';
import type { FailureCode } from '@merchant-payments/core/api';
import { sql } from 'kysely';
import type { Db } from '@/lib/database/connect';
import { found } from '@/lib/errors';

export function listFailureCodes(db: Db): Promise<FailureCode[]> {
  return db.selectFrom('failureCodes').selectAll().orderBy('code').execute();
}

export async function meaningOfFailure(db: Db, code: string | null): Promise<FailureMeaning> {
  if (code === null) return UNKNOWN_FAILURE;
  const meanings = db.selectFrom('failureCodes').select(['reason', 'charge']);
  return (await meanings.where('code', '=', failureCodeKey(code)).executeTakeFirst()) ?? UNKNOWN_FAILURE;
}

export function setFailureCode(db: Db, code: string, meaning: FailureMeaning): Promise<FailureCode> {
  return changingCodes(db, (trx) =>
    trx
      .insertInto('failureCodes')
      .values({ code: failureCodeKey(code), ...meaning })
      .onConflict((conflict) => conflict.column('code').doUpdateSet(meaning))
      .returningAll()
      .executeTakeFirstOrThrow(),
  );
}

export async function removeFailureCode(db: Db, code: string): Promise<void> {
  await changingCodes(db, async (trx) =>
    found(
      await trx
        .deleteFrom('failureCodes')
        .where('code', '=', failureCodeKey(code))
        .returning('code')
        .executeTakeFirst(),
    ),
  );
}

/** Every server remembers the line failures with each ledger, and reads them again once its version has moved. */
function changingCodes<Result>(db: Db, change: (trx: Db) => Promise<Result>): Promise<Result> {
  return db.transaction().execute(async (trx) => {
    await sql`
      update ledgers set version = version + 1
      where unit_id = any (array(select unit_id from ledgers order by unit_id for no key update))`.execute(
      trx,
    );
    return change(trx);
  });
}
