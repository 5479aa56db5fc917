import { type Day, type Method, type Period, type Totals, totalsOf } from '@merchant-payments/core';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Db } from '@/lib/database/connect';
import type { Tables } from '@/lib/database/tables';
import { type Visibility, within } from '@/lib/visibility';

const FIGURES = [
  'gross',
  'fees',
  'refunds',
  'successCount',
  'failedCount',
  'cancelledCount',
  'pendingCount',
] as const;

export const SUMS = FIGURES.map((figure) => sql<number>`coalesce(sum(${sql.ref(figure)}), 0)`.as(figure));

export function dailyTotalsOf(
  db: Db,
  visible: Visibility,
  { from, to }: Period,
): SelectQueryBuilder<Tables, 'dailyTotals', object> {
  return db
    .selectFrom('dailyTotals')
    .where(within(visible, 'dailyTotals'))
    .where('day', '>=', from)
    .where('day', '<=', to);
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
  const rows = await dailyTotalsOf(db, visible, period)
    .select(['day', 'method', ...SUMS])
    .groupBy(['day', 'method'])
    .orderBy('day')
    .orderBy('method')
    .execute();
  return rows.map((row) => ({ date: row.day, method: row.method, ...totalsOf(row) }));
}
