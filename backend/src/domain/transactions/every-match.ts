import type { TransactionFilters } from '@merchant-payments/core/api';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from '@/lib/database/connect';
import { anyOf } from '@/lib/search';
import type { Visibility } from '@/lib/visibility';
import type { Route } from './paths';
import { matchesOf } from './search/matches';
import { among, candidatesOf, narrowed, routeOf, type Selection, selectionOf } from './selection';

/** Enough to tell a narrow path from a broad one. */
const TRIAL_BUDGET = sql.lit(5000);

/** A query for the whole rows of all payments that a list shows, in no order. */
export async function everyMatch(
  db: Db,
  visible: Visibility,
  filters: TransactionFilters,
): Promise<RawBuilder<unknown>> {
  const selection = selectionOf(visible, filters);
  const selections = filters.q ? await withoutOverlap(db, selection, filters.q) : [selection];
  const queries: RawBuilder<unknown>[] = [];
  for (const one of selections) queries.push(await allOfSelection(db, one));
  return sql`${sql.join(queries, sql` union all `)}`;
}

async function withoutOverlap(db: Db, selection: Selection, q: string): Promise<Selection[]> {
  const { parts, figures } = await matchesOf(db, selection, q);
  const matches = [...parts, ...figures];
  return matches.map((match, index) =>
    narrowed(match.selection, sql`not ${anyOf(matches.slice(0, index).map(({ test }) => test))}`),
  );
}

async function allOfSelection(db: Db, selection: Selection): Promise<RawBuilder<unknown>> {
  if (selection.paths.length === 0) return sql`select * from ${among(selection, candidatesOf(selection))}`;
  return along(selection, await routeOf(db, selection, TRIAL_BUDGET));
}

export function along(selection: Selection, { path, days }: Route): RawBuilder<unknown> {
  return sql`select matches.* from (${days}) as days, lateral (select * from ${among(selection, path.rows)} offset 0) as matches`;
}
