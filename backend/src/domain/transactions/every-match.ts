import { daysOf } from '@merchant-payments/core';
import type { TransactionFilters } from '@merchant-payments/core/api';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from '@/lib/database/connect';
import { anyOf } from '@/lib/search';
import type { Visibility } from '@/lib/visibility';
import { activePeriod, furthestLookBack } from './look-back';
import type { Candidates } from './paths';
import { matchesOf } from './search/matches';
import { among, narrowed, type Selection, selectionOf } from './selection';

/** Enough to tell a narrow path from a broad one. */
const TRIAL_BUDGET = 5000;

/** A query for the whole rows of all payments that a list shows, in no order. */
export async function everyMatch(
  db: Db,
  visible: Visibility,
  filters: TransactionFilters,
): Promise<RawBuilder<unknown>> {
  const selection = selectionOf(visible, filters);
  const selections = filters.q ? await withoutOverlap(db, selection, filters.q) : [selection];
  const queries: RawBuilder<unknown>[] = [];
  for (const one of selections) queries.push(sql`select * from ${among(one, await shortestWay(db, one))}`);
  return sql`${sql.join(queries, sql` union all `)}`;
}

async function withoutOverlap(db: Db, selection: Selection, q: string): Promise<Selection[]> {
  const { parts, figures } = await matchesOf(db, selection, q);
  const matches = [...parts, ...figures];
  return matches.map((match, index) =>
    narrowed(match.selection, sql`not ${anyOf(matches.slice(0, index).map(({ test }) => test))}`),
  );
}

async function shortestWay(db: Db, { visible, period, paths, scan }: Selection): Promise<Candidates> {
  const active = paths.length > 0 && (await activePeriod(db, visible, period));
  if (!active) return scan(period);
  const { path, from, days } = await furthestLookBack(db, paths, active, TRIAL_BUDGET);
  return path.candidates(from === active.from && days.length > 0 ? days : daysOf(active));
}
