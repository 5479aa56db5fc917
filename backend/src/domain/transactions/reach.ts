import { addDays, type Day, dayEnd, dayOf, daysOf, type Period } from '@merchant-payments/core';
import { sql } from 'kysely';
import type { Db } from '@/lib/database/connect';
import type { Visibility } from '@/lib/visibility';
import { type Condition, type IndexedFilter, inTimeIndex, onDays, opaque } from './conditions';

/** One step of a search: as far back into the period as `budget` entries of an index go. */
export interface Round {
  visible: Visibility;
  period: Period;
  budget: number;
}

export interface Reach {
  /** The oldest day that the filter's index has seen whole. After the period if it did not get through one. */
  from: Day;
  /** Since then: the days and conditions with any entry, and how many there are in all. */
  days: Day[];
  conditions: Set<Condition>;
  entries: number;
}

async function reachOf(
  db: Db,
  { period, budget }: Round,
  inPeriod: Condition,
  filter: IndexedFilter,
): Promise<Reach> {
  const parts = filter.map(
    (condition, index) => sql`(
      select day, ${sql.lit(index)} as part from payments where ${inPeriod} and ${condition}
      order by day desc limit ${opaque(budget, 'integer')}
    )`,
  );
  const { rows } = await sql<{ day: Day; entries: number; parts: number[] }>`
    select day, count(*) as entries, array_agg(distinct part) as parts
    from (${sql.join(parts, sql` union all `)}) as passing group by day order by day desc
  `.execute(db);
  const reach: Reach = { from: period.from, days: [], conditions: new Set(), entries: 0 };
  for (const row of rows) {
    if (reach.entries + row.entries >= budget) return { ...reach, from: addDays(row.day, 1) };
    reach.days.push(row.day);
    reach.entries += row.entries;
    for (const part of row.parts) reach.conditions.add(filter[part]!);
  }
  return reach;
}

/** The reach of the filter that the fewest recent payments pass. */
export async function reachByFilter(db: Db, round: Round, filters: IndexedFilter[]): Promise<Reach> {
  const inPeriod = onDays(round.visible, daysOf(round.period));
  const reaches = await Promise.all(filters.map((filter) => reachOf(db, round, inPeriod, filter)));
  return reaches.reduce((best, other) => {
    const isBetter = other.from === best.from ? other.entries < best.entries : other.from < best.from;
    return isBetter ? other : best;
  });
}

/** The day that is reached by reading the visible payments in time order. It is always in the period. */
export async function reachByTime(db: Db, { visible, period, budget }: Round): Promise<Day> {
  const { rows } = await sql<{ createdAt: string }>`
    select created_at from payments where ${inTimeIndex(visible)} and created_at < ${dayEnd(period.to)}
    order by created_at desc offset ${opaque(budget, 'integer')} limit 1
  `.execute(db);
  const day = rows[0] && dayOf(rows[0].createdAt);
  return day && day > period.from ? day : period.from;
}
