import type { Day } from '@merchant-payments/core';
import { type RawBuilder, sql } from 'kysely';
import type { OpenPeriod } from '@/lib/database/filters';
import type { Visibility } from '@/lib/visibility';
import { type Condition, inTimeIndex, madeIn, onDays, opaque } from './conditions';

/** A query for whole rows of `payments`. Only the tests of a `Selection` say which of them are wanted. */
export interface Candidates {
  rows: RawBuilder<unknown>;
  /** They come newest first, and each is read only when it is asked for. */
  isOrdered: boolean;
}

/** A way to the payments that pass one filter, without reading most of the others. */
export interface Path {
  /** A query for the `day` and `cost` (in payments to read) of the newest days, until they cost `budget` or more. */
  costs: (days: Day[], budget: number) => RawBuilder<unknown>;
  candidates: (days: Day[]) => Candidates;
}

export function byIndex(visible: Visibility, condition: Condition): Path {
  const entries = (days: Day[]): RawBuilder<unknown> =>
    sql`payments where ${onDays(visible, days)} and ${condition}`;
  return {
    costs: (days, budget) => sql`
      select day, count(*) as cost
      from (select day from ${entries(days)} order by day desc limit ${opaque(budget, 'integer')}) as entries
      group by day order by day desc`,
    candidates: (days) => ({ rows: sql`select * from ${entries(days)} offset 0`, isOrdered: false }),
  };
}

/** Every visible payment. PostgreSQL reads them in order from an index once it is asked for that order. */
export function byTime(visible: Visibility, period: OpenPeriod): Candidates {
  return {
    rows: sql`select * from payments where ${inTimeIndex(visible)} and ${madeIn(period)}`,
    isOrdered: false,
  };
}
