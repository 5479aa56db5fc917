import { addDays, type Day, dayEnd, dayOf, dayStart, type Period } from '@merchant-payments/core';
import type { TransactionFilters } from '@merchant-payments/core/api';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from '@/lib/database/connect';
import { inPeriod } from '@/lib/database/filters';
import { type Visibility, within } from '@/lib/visibility';
import { type Condition, conditionsOf, inTimeIndex, onDays, opaque, withoutIndex } from './conditions';
import { type Reach, reachByFilter, reachByTime } from './reach';

export interface Search {
  visible: Visibility;
  filters: TransactionFilters;
  /** The time and id of the last payment of the page before. */
  after: [time: string, id: string] | undefined;
}

/** A query for the id and created_at of payments, in no order. */
type Matches = RawBuilder<unknown>;

/** Index entries that may be read in the first round. It doubles with every round that falls short. */
const FIRST_BUDGET = 300;
const MAX_BUDGET = 16_000;
const DAYS_PER_ROUND = 400;

/**
 * The ids of the newest `count` matches, at a cost that depends little on how many match or how old they are.
 * Each round asks every filter's index, and the index by time, how far back a fixed number of entries goes. It then
 * reads the payments of the one that goes furthest, and tests them against the other filters.
 */
export async function findPaymentIds(db: Db, search: Search, count: number): Promise<string[]> {
  const { visible, after } = search;
  const { indexed, passes } = conditionsOf(visible, search.filters);
  if (!passes || indexed.length === 0)
    return newest(db, byTime(visible, search.filters, passes), after, count);

  const ids: string[] = [];
  // The earlier of the two: `sort` puts undefined last.
  let to = [search.filters.to, after && dayOf(after[0])].sort()[0];
  for (let budget = FIRST_BUDGET; ids.length < count; budget = Math.min(budget * 2, MAX_BUDGET)) {
    const active = await activePeriod(db, visible, search.filters.from, to);
    if (!active) break;
    const round = { visible, period: newestPart(active), budget };
    const [reach, timeReach] = await Promise.all([reachByFilter(db, round, indexed), reachByTime(db, round)]);
    const inTimeOrder = timeReach < reach.from;
    const from = inTimeOrder ? timeReach : reach.from;
    if (inTimeOrder || reach.entries > 0) {
      const matches = inTimeOrder
        ? byTime(visible, { from, to: active.to }, passes)
        : byIndex(visible, reach, passes);
      ids.push(...(await newest(db, matches, after, count - ids.length)));
    }
    if (from === active.from) break;
    to = addDays(from, -1);
  }
  return ids;
}

/** The unit's first and last day with activity, within the given bounds. */
async function activePeriod(db: Db, visible: Visibility, from?: Day, to?: Day): Promise<Period | undefined> {
  const period = await db
    .selectFrom('dailyTotals')
    .select(({ fn }) => [fn.min('day').as('from'), fn.max('day').as('to')])
    .where('unitId', '=', visible.unitId)
    .where(inPeriod('day', { from, to }))
    .executeTakeFirstOrThrow();
  return period.to ? period : undefined;
}

function newestPart({ from, to }: Period): Period {
  const limit = addDays(to, 1 - DAYS_PER_ROUND);
  return { from: limit > from ? limit : from, to };
}

function byTime(visible: Visibility, { from, to }: Partial<Period>, passes?: Condition): Matches {
  const conditions = [
    inTimeIndex(visible),
    from && sql`created_at >= ${dayStart(from)}`,
    to && sql`created_at < ${dayEnd(to)}`,
    passes,
  ].filter(Boolean);
  return sql`select id, created_at from payments where ${sql.join(conditions, sql` and `)}`;
}

/** The `offset` keeps the planner from going by time instead. */
function byIndex(visible: Visibility, { conditions, days }: Reach, passes: Condition): Matches {
  const rest = sql`${onDays(visible, days)} and ${withoutIndex(within(visible, 'payments'))} and ${passes}`;
  const parts = [...conditions].map(
    (condition) => sql`select id, created_at from payments where ${condition} and ${rest}`,
  );
  return sql`${sql.join(parts, sql` union `)} offset 0`;
}

async function newest(db: Db, matches: Matches, after: Search['after'], count: number): Promise<string[]> {
  const rest = after
    ? sql`where (created_at, id) < (${new Date(after[0])}::timestamptz, ${after[1]}::uuid)`
    : sql``;
  const { rows } = await sql<{ id: string }>`
    select id from (${matches}) as matches ${rest} order by created_at desc, id desc limit ${opaque(count, 'integer')}
  `.execute(db);
  return rows.map((row) => row.id);
}
