import { expected, MAX_SUMMED_WITHOUT_PERIOD, shiftOf } from '@merchant-payments/core';
import type { TransactionFilters, TransactionTotals } from '@merchant-payments/core/api';
import { type RawBuilder, sql } from 'kysely';
import { IS_CAPTURED } from '@/domain/payments/captured';
import { methodTotals, PAYMENT_COUNT } from '@/domain/reports/daily-totals';
import type { Db } from '@/lib/database/connect';
import { matching } from '@/lib/database/filters';
import type { Visibility } from '@/lib/visibility';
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
  const isInDailyTotals = !q && min === undefined && max === undefined && !shiftOf(filters);
  if (isInDailyTotals && (!status || status === 'captured'))
    return { sums: await read(db, fromDailyTotals(visible, filters)) };
  if (isInDailyTotals && status === 'success') return { sums: await neverRefunded(db, visible, filters) };

  // Every letter typed into the search box would otherwise add up the unit's whole history.
  const most = mayGiveUp && !(from && to) ? MAX_SUMMED_WITHOUT_PERIOD + 1 : null;
  const sums = await read(db, fromPayments(await everyMatch(db, visible, filters), most));
  return { sums: sums.count === most ? null : sums };
}

/** Nearly all payments have that status, so the few refunded ones are taken from the totals of the captured. */
async function neverRefunded(db: Db, visible: Visibility, filters: TransactionFilters): Promise<Sums> {
  const refunded = sql`
    ${await everyMatch(db, visible, { ...filters, status: 'partially_refunded' })} union all
    ${await everyMatch(db, visible, { ...filters, status: 'refunded' })}`;
  return read(
    db,
    sql`
      select captured.count - refunded.count as count, captured.gross - refunded.gross as gross,
        captured.fees - refunded.fees as fees, 0 as not_taken
      from (${fromDailyTotals(visible, filters)}) as captured, (${fromPayments(refunded, null)}) as refunded`,
  );
}

function fromPayments(matches: RawBuilder<unknown>, most: number | null): RawBuilder<unknown> {
  return sql`
    select count(*), coalesce(sum(amount) filter (where ${IS_CAPTURED}), 0) as gross, coalesce(sum(fee), 0) as fees,
      coalesce(sum(amount) filter (where not ${IS_CAPTURED}), 0) as not_taken
    from (select status, amount, fee from (${matches}) as matches limit ${most}) as payments`;
}

function fromDailyTotals(
  visible: Visibility,
  { from, to, method, status }: TransactionFilters,
): RawBuilder<unknown> {
  const count = status ? sql`success_count` : PAYMENT_COUNT;
  return sql`
    select coalesce(sum(${count}), 0) as count, coalesce(sum(gross), 0) as gross, coalesce(sum(fees), 0) as fees,
      null as not_taken
    from ${methodTotals(visible, { from, to })} and ${matching({ method })}`;
}

async function read(db: Db, query: RawBuilder<unknown>): Promise<Sums> {
  const { rows } = await sql<Sums>`${query}`.execute(db);
  return expected(rows[0], 'one row of sums');
}
