import {
  type Day,
  type Method,
  type Period,
  type Sums,
  type Totals,
  totalsOf,
} from '@merchant-payments/core';
import { type RawBuilder, sql } from 'kysely';
import { TOTAL_COLUMNS } from '@/domain/ledger/postings';
import type { Db } from '@/lib/database/connect';
import { inPeriod, type OpenPeriod } from '@/lib/database/filters';
import { type Visibility, within } from '@/lib/visibility';

export const SUMS = sql.raw(TOTAL_COLUMNS.map((column) => `coalesce(sum(${column}), 0) as ${column}`).join());

/** All payments in a row of totals. */
export const PAYMENT_COUNT = sql<number>`(success_count + failed_count + cancelled_count + pending_count)`;

function visibleRows(table: string, visible: Visibility, period: OpenPeriod): RawBuilder<unknown> {
  return sql`${sql.table(table)} where ${within(visible, table)} and ${inPeriod('day', period)}`;
}

/** For a `from`: the visible totals, one row for each day and method. */
export function methodTotals(visible: Visibility, period: OpenPeriod): RawBuilder<unknown> {
  return visibleRows(visible.branchId ? 'dailyTotals' : 'methodTotals', visible, period);
}

/** For a `from`: the visible totals, one row for each day and branch. */
export function branchTotals(visible: Visibility, period: Period): RawBuilder<unknown> {
  return visibleRows('branchTotals', visible, period);
}

export interface DayMethodTotals extends Totals {
  date: Day;
  method: Method;
}

/** One row for each day and method with activity, oldest day first. */
export async function totalsByDayAndMethod(
  db: Db,
  visible: Visibility,
  period: Period,
): Promise<DayMethodTotals[]> {
  const { rows } = await sql<Sums & { day: Day; method: Method }>`
    select day, method, ${sql.raw(TOTAL_COLUMNS.join())} from ${methodTotals(visible, period)} order by day, method`.execute(
    db,
  );
  return rows.map((row) => Object.assign(totalsOf(row), { date: row.day, method: row.method }));
}
