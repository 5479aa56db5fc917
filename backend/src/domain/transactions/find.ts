import { addDays, dayOf, type Period } from '@merchant-payments/core';
import { sql } from 'kysely';
import type { Db } from '@/lib/database/connect';
import { type Condition, opaque } from './conditions';
import { activePeriod, furthestLookBack, lookBackByTime } from './look-back';
import type { Candidates } from './paths';
import { among, type Selection } from './selection';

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

/** Payments that may be read in the first round. It doubles with every round that falls short. */
const FIRST_BUDGET = 300;
const MAX_BUDGET = 16_000;
const DAYS_PER_ROUND = 400;

/**
 * The newest of the selected payments, at a cost that depends little on how many there are or how old.
 * Each round asks every path, and the index by time, how far back a budget takes it, and reads the one that goes furthest.
 */
export async function findNewest(db: Db, selection: Selection, page: PageWanted): Promise<Found[]> {
  const { visible, period, paths, scan } = selection;
  // The earlier of the two: `sort` puts undefined last.
  let to = [period.to, page.after && dayOf(page.after.createdAt)].sort()[0];
  if (paths.length === 0) return newest(db, selection, scan({ from: period.from, to }), page);

  const found: Found[] = [];
  for (let budget = FIRST_BUDGET; found.length < page.count; budget = Math.min(budget * 2, MAX_BUDGET)) {
    const active = await activePeriod(db, visible, { from: period.from, to });
    if (!active) break;
    const round = newestPart(active);
    const [best, fromByTime] = await Promise.all([
      furthestLookBack(db, paths, round, budget),
      lookBackByTime(db, visible, round, budget),
    ]);
    const scans = fromByTime < best.from;
    const from = scans ? fromByTime : best.from;
    if (scans || best.cost > 0) {
      const candidates = scans ? scan({ from, to: round.to }) : best.path.candidates(best.days);
      found.push(...(await newest(db, selection, candidates, { ...page, count: page.count - found.length })));
    }
    if (from === active.from) break;
    to = addDays(from, -1);
  }
  return found;
}

function newestPart({ from, to }: Period): Period {
  const limit = addDays(to, 1 - DAYS_PER_ROUND);
  return { from: limit > from ? limit : from, to };
}

async function newest(
  db: Db,
  selection: Selection,
  candidates: Candidates,
  { after, count, isExact = sql`false` }: PageWanted,
): Promise<Found[]> {
  const isOnPage = after
    ? sql`(created_at, id) < (${new Date(after.createdAt)}::timestamptz, ${after.id}::uuid)`
    : sql`true`;
  // Sorting what is in order already would first read all of it.
  const order = candidates.isOrdered ? sql`` : sql`order by created_at desc, id desc`;
  const { rows } = await sql<Found>`
    select id, created_at, amount, ${isExact} as is_exact from ${among(selection, candidates)} and ${isOnPage}
    ${order} limit ${opaque(count, 'integer')}`.execute(db);
  return rows;
}
