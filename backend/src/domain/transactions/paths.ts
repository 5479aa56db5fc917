import { type Day, DAY_MS, expected } from '@merchant-payments/core';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from '@/lib/database/connect';
import type { OpenPeriod } from '@/lib/database/filters';
import { arrayOf } from '@/lib/database/rows';
import type { Visibility } from '@/lib/visibility';
import { type Condition, inTimeIndex } from './conditions';
import { activeDays, MIDNIGHT } from './days';

/** A way to the payments of one day, named `days`, that pass one filter, without reading most of the others. */
export interface Path {
  /** A query for whole rows of `payments`. Only the tests of a `Selection` say which of them are wanted. */
  rows: RawBuilder<unknown>;
  /** They come newest first, and each is read only when it is asked for. */
  isOrdered: boolean;
  /** It passes over the payments of branches that are not visible. */
  knowsBranch: boolean;
  /** Where rows are dear to count: a query for the `size` of each run of them, and the usual size. */
  runs?: { sizes: RawBuilder<unknown>; usualSize: number };
}

export function byIndex(visible: Visibility, condition: Condition, { knowsBranch = false } = {}): Path {
  return {
    rows: sql`select * from payments where day = days.day and unit_id = ${visible.unitId} and ${condition} offset 0`,
    isOrdered: false,
    knowsBranch,
  };
}

/** The visible payments of some parts of the day, given with the latest first. */
export function byHours(
  visible: Visibility,
  parts: [startMs: number, endMs: number][] = [[0, DAY_MS]],
): Path {
  const queries = parts.map(
    ([startMs, endMs]) => sql`(
      select * from payments where ${inTimeIndex(visible)}
        and created_at >= ${MIDNIGHT} + ${`${startMs} ms`}::interval
        and created_at < ${MIDNIGHT} + ${`${endMs} ms`}::interval
      order by created_at desc, id desc)`,
  );
  return { rows: sql`${sql.join(queries, sql` union all `)}`, isOrdered: true, knowsBranch: true };
}

export interface Route {
  path: Path;
  /** A query like `activeDays`, for the days to read. */
  days: RawBuilder<unknown>;
  /** A trial has found fewer payments on it than its budget. */
  isFew: boolean;
}

interface Trial {
  place: number;
  /** The budget lasted for the whole period. */
  isThrough: boolean;
  days: Day[] | null;
}

/**
 * Counts each path's payments, newest day first, until `budget` is spent. The best path is through the period with the
 * fewest, or else gets furthest back. PostgreSQL cannot choose, because its statistics mix all units and days.
 */
export async function tryPaths(
  db: Db,
  { visible, period, paths }: { visible: Visibility; period: OpenPeriod; paths: Path[] },
  budget: RawBuilder<number>,
): Promise<Route> {
  const allDays = activeDays(visible.unitId, period);
  const trials = paths.map(({ rows, runs }, place) => {
    const most = sql`(${budget} / ${sql.lit(runs?.usualSize ?? 1)})`;
    const sizes = runs?.sizes ?? sql`select 1 as size from (${rows}) as entries`;
    return sql`
      select ${sql.lit(place)} as place, coalesce(sum(runs), 0) < ${most} as is_through, sum(cost) as cost,
        min(day) as reached, array_agg(day::text) as days
      from (
        select day, count(*) as runs, sum(size) as cost
        from (select days.day, runs.size from (${allDays}) as days, lateral (${sizes}) as runs limit ${most}) as runs group by day
      ) as by_day`;
  });
  const { rows } = await sql<Trial>`
    select place, is_through, days from (${sql.join(trials, sql` union all `)}) as trials
    order by is_through desc, case when not is_through then reached end, cost nulls first, place limit 1`.execute(
    db,
  );
  const { place, isThrough, days } = expected(rows[0], 'the trial of a path');
  return {
    path: expected(paths[place], 'the path that was tried'),
    isFew: isThrough,
    days: isThrough
      ? sql`select * from (${allDays}) as days where day = any(${arrayOf('date', days ?? [])})`
      : allDays,
  };
}
