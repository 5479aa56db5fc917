import { dayOf } from '@merchant-payments/core';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from '@/lib/database/connect';
import { type Condition, opaque } from './conditions';
import { activeDays } from './days';
import { among, candidatesOf, routeOf, type Selection } from './selection';

export interface Found {
  id: string;
  createdAt: string;
  amount: number;
  isExact: boolean;
}

export interface PageWanted {
  /** The last payment of the page before. */
  after: Pick<Found, 'createdAt' | 'id'> | undefined;
  count: number;
  isExact?: Condition;
}

const NEWEST_FIRST = sql`order by created_at desc, id desc`;

/** How many payments to read on the chance that it spares reading a day. It grows with a crowded day. */
function budgetOf({ visible, period }: Selection): RawBuilder<number> {
  return sql`(select greatest(1000, max(size) / 50) from (${activeDays(visible.unitId, period)} limit 2) as days)`;
}

/** The newest of the selected payments, at a cost that depends little on how many there are or how old. */
export async function findNewest(
  db: Db,
  wanted: Selection,
  { after, count, isExact = sql`false` }: PageWanted,
): Promise<Found[]> {
  // The earlier of the two: `sort` puts undefined last.
  const to = [wanted.period.to, after && dayOf(after.createdAt)].sort()[0];
  const selection = { ...wanted, period: { from: wanted.period.from, to } };
  const isOnPage = after
    ? sql`(created_at, id) < (${new Date(after.createdAt)}::timestamptz, ${after.id}::uuid)`
    : sql`true`;
  const limit = sql`limit ${opaque(count, 'integer')}`;
  // Sorting what is in order already would first read all of it.
  const pageOf = (rows: RawBuilder<unknown>, isOrdered: boolean): RawBuilder<Found> => sql`
    select id, created_at, amount, ${isExact} as is_exact from ${among(selection, rows)} and ${isOnPage}
    ${isOrdered ? sql`` : NEWEST_FIRST} ${limit}`;

  if (selection.paths.length === 0) return (await pageOf(candidatesOf(selection), false).execute(db)).rows;

  const budget = budgetOf(selection);
  const { path, days, isFew } = await routeOf(db, selection, budget);
  // An index gives a day's matches only all at once, so a filter that many pass is quicker without it.
  if (!path.isOrdered && !isFew) {
    const newest = sql`select * from (${candidatesOf(selection)}) as payments where ${isOnPage} ${NEWEST_FIRST} limit ${budget}`;
    const { rows } = await pageOf(newest, true).execute(db);
    if (rows.length === count) return rows;
  }
  const { rows } = await sql<Found>`
    select page.* from (${days}) as days, lateral (${pageOf(path.rows, path.isOrdered)}) as page ${limit}`.execute(
    db,
  );
  return rows;
}
