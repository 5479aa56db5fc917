import type { PayoutCalendar } from '@merchant-payments/core';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from '@/lib/database/connect';
import { rowSource } from '@/lib/database/rows';
import { found } from '@/lib/errors';

export interface Ledger extends PayoutCalendar {
  unitId: string;
  version: number;
}

/** Taken before any payment or refund row, and in sorted order, so that writers never deadlock. */
export function lockLedgers(trx: Db, unitIds: readonly string[]): Promise<Ledger[]> {
  return trx
    .selectFrom('ledgers')
    .selectAll()
    .where('unitId', '=', sql<string>`any(${unitIds}::uuid[])`)
    .orderBy('unitId')
    .forNoKeyUpdate()
    .execute();
}

export async function lockLedger(trx: Db, unitId: string): Promise<Ledger> {
  return found((await lockLedgers(trx, [unitId]))[0]);
}

const versions = rowSource<Pick<Ledger, 'unitId' | 'version'>>({ unitId: 'uuid', version: 'integer' });

/**
 * The same locks for a write that was worked out beforehand, as a step of its one statement.
 * It fails as a stale write if any of the ledgers has moved on, and otherwise gives the write's `revision`.
 */
export function lockUnchangedLedgers(ledgers: readonly Ledger[]): RawBuilder<unknown> {
  return sql`
    select require_current(count(*) = ${ledgers.length}), nextval('revisions') as revision
    from (
      select from ledgers join ${versions.table(ledgers)} using (unit_id, version)
      order by ledgers.unit_id for no key update of ledgers
    ) as locked`;
}
