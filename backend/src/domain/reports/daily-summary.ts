import { type Day, hasActivity, METHODS, NO_TOTALS, type Period, sumTotals } from '@merchant-payments/core';
import type { DaySummary } from '@merchant-payments/core/api';
import type { Db } from '@/lib/database/connect';
import type { Visibility } from '@/lib/visibility';
import { type DayMethodTotals, totalsByDayAndMethod } from './daily-totals';

export async function dailySummary(db: Db, visible: Visibility, period: Period): Promise<DaySummary[]> {
  const days = new Map<Day, DayMethodTotals[]>();
  for (const row of await totalsByDayAndMethod(db, visible, period)) {
    days.set(row.date, [...(days.get(row.date) ?? []), row]);
  }
  return Array.from(days, ([date, rows]) => ({
    date,
    ...sumTotals(rows),
    byMethod: METHODS.map((method) => rows.find((row) => row.method === method) ?? { method, ...NO_TOTALS }),
  }))
    .filter(hasActivity)
    .reverse();
}
