import {
  daysOf,
  lastDays,
  METHODS,
  NO_TOTALS,
  type Period,
  previousPeriod,
  type Sums,
  sumTotals,
  type Totals,
  totalsOf,
} from '@merchant-payments/core';
import type { Dashboard } from '@merchant-payments/core/api';
import { sql } from 'kysely';
import type { Db } from '@/lib/database/connect';
import { type Visibility, within } from '@/lib/visibility';
import { branchTotals, methodTotals, SUMS } from './daily-totals';

export async function dashboard(db: Db, visible: Visibility, period: Period): Promise<Dashboard> {
  const [totalsFor, branches] = await Promise.all([
    breakdowns(db, visible, period),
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
    previous: totalsFor('previous'),
    previousLastDay: totalsFor('previous-last-day'),
    byDay: daysOf(period).map((date) => ({ date, ...totalsFor(date) })),
    byMethod,
    byBranch: branches.map(({ id }) => ({ branchId: id, ...totalsFor(id) })),
  };
}

/** The totals of any day, method or branch, or of the period before. One statement reads all, so they agree. */
async function breakdowns(db: Db, visible: Visibility, period: Period): Promise<(key: string) => Totals> {
  const previous = previousPeriod(period);
  const { rows } = await sql<Sums & { key: string }>`
    select coalesce(day::text, method) as key, ${SUMS} from ${methodTotals(visible, period)} group by grouping sets (day, method)
    union all select branch_id::text, ${SUMS} from ${branchTotals(visible, period)} group by branch_id
    union all select 'previous', ${SUMS} from ${methodTotals(visible, previous)}
    union all select 'previous-last-day', ${SUMS} from ${methodTotals(visible, lastDays(1, previous.to))}`.execute(
    db,
  );
  const totals = new Map(rows.map((row) => [row.key, totalsOf(row)]));
  return (key) => totals.get(key) ?? NO_TOTALS;
}
