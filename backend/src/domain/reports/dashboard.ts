import {
  daysOf,
  METHODS,
  NO_TOTALS,
  type Period,
  previousPeriod,
  sumTotals,
  type Totals,
  totalsOf,
} from '@merchant-payments/core';
import type { Dashboard } from '@merchant-payments/core/api';
import { sql } from 'kysely';
import type { Db } from '@/lib/database/connect';
import { type Visibility, within } from '@/lib/visibility';
import { dailyTotalsOf, SUMS } from './daily-totals';

export async function dashboard(db: Db, visible: Visibility, period: Period): Promise<Dashboard> {
  const [totalsFor, previous, branches] = await Promise.all([
    breakdowns(db, visible, period),
    dailyTotalsOf(db, visible, previousPeriod(period)).select(SUMS).executeTakeFirstOrThrow(),
    db
      .selectFrom('branches')
      .select('id')
      .where(within(visible, 'branches', 'id'))
      .orderBy('createdAt')
      .orderBy('id')
      .execute(),
  ]);
  const byMethod = METHODS.map((method) => ({ method, ...totalsFor(method) }));
  return {
    totals: sumTotals(byMethod),
    previous: totalsOf(previous),
    byDay: daysOf(period).map((date) => ({ date, ...totalsFor(date) })),
    byMethod,
    byBranch: branches.map(({ id }) => ({ branchId: id, ...totalsFor(id) })),
  };
}

/** The totals of any day, method or branch. One statement reads all three, so they add up to the same. */
async function breakdowns(db: Db, visible: Visibility, period: Period): Promise<(key: string) => Totals> {
  const rows = await dailyTotalsOf(db, visible, period)
    .select([sql<string>`coalesce(day::text, method, branch_id::text)`.as('key'), ...SUMS])
    .groupBy(sql`grouping sets (day, method, branch_id)`)
    .execute();
  const totals = new Map(rows.map((row) => [row.key, totalsOf(row)]));
  return (key) => totals.get(key) ?? NO_TOTALS;
}
