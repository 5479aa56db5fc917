import { addDays, type Day, dayEnd, dayOf, daysOf, type Period } from '@merchant-payments/core';
import { sql } from 'kysely';
import type { Db } from '@/lib/database/connect';
import { inPeriod, type OpenPeriod } from '@/lib/database/filters';
import type { Visibility } from '@/lib/visibility';
import { inTimeIndex, opaque } from './conditions';
import type { Path } from './paths';

/** How far back into a period a path gets for a budget of payments to read. */
export interface LookBack {
  path: Path;
  /** The oldest day that it covers whole. After the period if it does not get through one. */
  from: Day;
  /** Since then: the days with anything to read, and how much that is. */
  days: Day[];
  cost: number;
}

async function lookBack(db: Db, path: Path, period: Period, budget: number): Promise<LookBack> {
  const { rows } = await sql<{ day: Day; cost: number }>`${path.costs(daysOf(period), budget)}`.execute(db);
  const days: Day[] = [];
  let cost = 0;
  for (const row of rows) {
    if (cost + row.cost >= budget) return { path, from: addDays(row.day, 1), days, cost };
    days.push(row.day);
    cost += row.cost;
  }
  return { path, from: period.from, days, cost };
}

/** Of the path that goes furthest back, or as far for less. There must be a path. */
export async function furthestLookBack(
  db: Db,
  paths: Path[],
  period: Period,
  budget: number,
): Promise<LookBack> {
  const lookBacks = await Promise.all(paths.map((path) => lookBack(db, path, period, budget)));
  return lookBacks.reduce((best, other) => {
    const isBetter = other.from === best.from ? other.cost < best.cost : other.from < best.from;
    return isBetter ? other : best;
  });
}

/** The day that the same budget gets to when the visible payments are read in time order. It is always in the period. */
export async function lookBackByTime(
  db: Db,
  visible: Visibility,
  period: Period,
  budget: number,
): Promise<Day> {
  const { rows } = await sql<{ createdAt: string }>`
    select created_at from payments where ${inTimeIndex(visible)} and created_at < ${dayEnd(period.to)}
    order by created_at desc offset ${opaque(budget, 'integer')} limit 1
  `.execute(db);
  const day = rows[0] && dayOf(rows[0].createdAt);
  return day && day > period.from ? day : period.from;
}

/** The unit's first and last day with activity, within the given bounds. */
export async function activePeriod(
  db: Db,
  visible: Visibility,
  bounds: OpenPeriod,
): Promise<Period | undefined> {
  const period = await db
    .selectFrom('dailyTotals')
    .select(({ fn }) => [fn.min('day').as('from'), fn.max('day').as('to')])
    .where('unitId', '=', visible.unitId)
    .where(inPeriod('day', bounds))
    .executeTakeFirstOrThrow();
  return period.to ? period : undefined;
}
