import { expected, MAX_SUMMED_WITHOUT_PERIOD, shiftOf } from '@merchant-payments/core';
import type { TransactionFilters, TransactionTotals } from '@merchant-payments/core/api';
import { type RawBuilder, sql } from 'kysely';
import { IS_CAPTURED } from '@/domain/payments/captured';
import type { Db } from '@/lib/database/connect';
import { inPeriod, matching } from '@/lib/database/filters';
import { type Visibility, within } from '@/lib/visibility';
import { everyMatch } from './every-match';

type Sums = NonNullable<TransactionTotals['sums']>;

/** What the payments that the same filters list add up to. */
export async function totalTransactions(
  db: Db,
  visible: Visibility,
  filters: TransactionFilters,
  { mayGiveUp = true } = {},
): Promise<TransactionTotals> {
  const { q, min, max, status, from, to } = filters;
  const isInDailyTotals =
    !q && min === undefined && max === undefined && !shiftOf(filters) && (!status || status === 'captured');
  if (isInDailyTotals) return { sums: await read(db, fromDailyTotals(visible, filters)) };

  // Every letter typed into the search box would otherwise add up the unit's whole history.
  const most = mayGiveUp && !(from && to) ? MAX_SUMMED_WITHOUT_PERIOD + 1 : null;
  const sums = await read(
    db,
    sql`
      select count(*), coalesce(sum(amount) filter (where ${IS_CAPTURED}), 0) as gross, coalesce(sum(fee), 0) as fees,
        coalesce(sum(amount) filter (where not ${IS_CAPTURED}), 0) as not_taken
      from (select status, amount, fee from (${await everyMatch(db, visible, filters)}) as matches limit ${most}) as payments`,
  );
  return { sums: sums.count === most ? null : sums };
}

function fromDailyTotals(
  visible: Visibility,
  { from, to, method, status }: TransactionFilters,
): RawBuilder<unknown> {
  const table = visible.branchId ? 'daily_totals' : 'method_totals';
  const count = status
    ? sql`success_count`
    : sql`success_count + failed_count + cancelled_count + pending_count`;
  return sql`
    select coalesce(sum(${count}), 0) as count, coalesce(sum(gross), 0) as gross, coalesce(sum(fees), 0) as fees,
      null as not_taken
    from ${sql.table(table)} where ${within(visible, table)} and ${inPeriod('day', { from, to })} and ${matching({ method })}`;
}

async function read(db: Db, query: RawBuilder<unknown>): Promise<Sums> {
  const { rows } = await sql<Sums>`${query}`.execute(db);
  return expected(rows[0], 'one row of sums');
}
