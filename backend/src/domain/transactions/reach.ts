import { addDays, type Day, daysOf, type Period } from '@merchant-payments/core';
import { sql } from 'kysely';
import type { Db } from '@/lib/database/connect';
import type { Visibility } from '@/lib/visibility';
import { type IndexedFilter, onDays, opaque } from './conditions';

/** How far back into a period one filter's index gets within a budget of entries. */
export interface Reach {
  filter: IndexedFilter;
  /** The oldest day that it has seen whole. After the period if it did not get through the newest day. */
  from: Day;
  /** The days since then on which anything passes, and how many entries they hold. */
  days: Day[];
  entries: number;
}

async function reachOf(
  db: Db,
  visible: Visibility,
  filter: IndexedFilter,
  period: Period,
  budget: number,
): Promise<Reach> {
  const parts = filter.map(
    (condition) => sql`(
      select day from payments where ${onDays(visible, daysOf(period))} and ${condition}
      order by day desc limit ${opaque(budget, 'integer')}
    )`,
  );
  const { rows } = await sql<{ day: Day; entries: number }>`
    select day, count(*) as entries from (${sql.join(parts, sql` union all `)}) as passing
    group by day order by day desc
  `.execute(db);
  const reach: Reach = { filter, from: period.from, days: [], entries: 0 };
  for (const { day, entries } of rows) {
    if (reach.entries + entries >= budget) return { ...reach, from: addDays(day, 1) };
    reach.days.push(day);
    reach.entries += entries;
  }
  return reach;
}

/** The reach of the filter that the fewest recent payments pass. */
export async function furthestReach(
  db: Db,
  visible: Visibility,
  filters: IndexedFilter[],
  period: Period,
  budget: number,
): Promise<Reach> {
  const reaches = await Promise.all(filters.map((filter) => reachOf(db, visible, filter, period, budget)));
  return reaches.reduce((best, other) => {
    const isBetter = other.from === best.from ? other.entries < best.entries : other.from < best.from;
    return isBetter ? other : best;
  });
}
