import { hasActivity, METHODS, NO_TOTALS, type Period, sumTotals } from '@merchant-payments/core';
import type { DaySummary } from '@merchant-payments/core/api';
import type { Db } from '@/lib/database/connect';
import { groupBy } from '@/lib/groups';
import type { Visibility } from '@/lib/visibility';
import { totalsByDayAndMethod } from './daily-totals';

export async function dailySummary(db: Db, visible: Visibility, period: Period): Promise<DaySummary[]> {
  const days = groupBy(await totalsByDayAndMethod(db, visible, period), ({ date }) => date);
  return Array.from(days, ([date, rows]) => ({
    date,
    ...sumTotals(rows),
    byMethod: METHODS.map((method) => rows.find((row) => row.method === method) ?? { method, ...NO_TOTALS }),
  }))
    .filter(hasActivity)
    .reverse();
}
