import type { PayoutCalendar } from '@merchant-payments/core';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Db } from '@/lib/database/connect';
import { isLockTimeout } from '@/lib/database/failures';
import { rowSource } from '@/lib/database/rows';
import type { Tables } from '@/lib/database/tables';
import { found } from '@/lib/errors';

export interface Ledger extends PayoutCalendar {
  unitId: string;
  version: number;
}

/** Taken before any payment or refund row, and in sorted order, so that writers never deadlock. */
function lockingLedgers(db: Db, unitIds: readonly string[]): SelectQueryBuilder<Tables, 'ledgers', Ledger> {
  return db
    .selectFrom('ledgers')
    .selectAll()
    .where('unitId', '=', sql<string>`any(${unitIds}::uuid[])`)
    .orderBy('unitId')
    .forNoKeyUpdate();
}

export function lockLedgers(trx: Db, unitIds: readonly string[]): Promise<Ledger[]> {
  return lockingLedgers(trx, unitIds).execute();
}

export async function lockLedger(trx: Db, unitId: string): Promise<Ledger> {
  return found((await lockLedgers(trx, [unitId]))[0]);
}

function without(unitIds: readonly string[], ledgers: readonly Ledger[]): string[] {
  const excluded = new Set(ledgers.map((ledger) => ledger.unitId));
  return unitIds.filter((unitId) => !excluded.has(unitId));
}

/** The units whose ledgers someone holds at this moment. */
export async function busyLedgers(db: Db, unitIds: readonly string[]): Promise<string[]> {
  return without(unitIds, await lockingLedgers(db, unitIds).skipLocked().execute());
}

/**
 * Does a job's work for many units without letting one hold up the rest: first for all whose ledgers are free, in one
 * transaction, then for each of the others.
 * The work gives what to do once it is committed. This gives the units whose ledgers did not come free in time.
 */
export async function withLedgers(
  db: Db,
  unitIds: readonly string[],
  work: (trx: Db, unitIds: string[]) => Promise<() => void>,
): Promise<string[]> {
  let free: Ledger[] = [];
  const afterCommit = await db.transaction().execute(async (trx) => {
    free = await lockingLedgers(trx, unitIds).skipLocked().execute();
    return free.length > 0
      ? work(
          trx,
          free.map((ledger) => ledger.unitId),
        )
      : undefined;
  });
  afterCommit?.();
  const blocked: string[] = [];
  for (const unitId of without(unitIds, free)) {
    try {
      const afterOwnCommit = await db
        .transaction()
        .execute((trx) => lockLedger(trx, unitId).then(() => work(trx, [unitId])));
      afterOwnCommit();
    } catch (error) {
      if (!isLockTimeout(error)) throw error;
      blocked.push(unitId);
    }
  }
  return blocked;
}

const versions = rowSource<Pick<Ledger, 'unitId' | 'version'>>({ unitId: 'uuid', version: 'integer' });

/**
 * The same locks for a write that was worked out beforehand, as a step of its one statement.
 * It fails as a stale write if any of the ledgers has moved on, and otherwise gives the write's `revision`.
 */
export function lockUnchangedLedgers(ledgers: readonly Ledger[], waitMs: number): RawBuilder<unknown> {
  return sql`
    select require_current(count(*) = ${ledgers.length}), nextval('revisions') as revision
    from (
      select from ledgers join ${versions.table(ledgers)} using (unit_id, version)
      where (select set_config('lock_timeout', ${String(waitMs)}, true)) is not null
      order by ledgers.unit_id for no key update of ledgers
    ) as locked`;
}
