import type { Day } from '@merchant-payments/core';
import { type RawBuilder, sql } from 'kysely';

/** Each column equals its value. A filter that was not given is left out. */
export function matching(values: Record<string, string | boolean | undefined>): RawBuilder<boolean> {
  const given = Object.entries(values).filter(([, value]) => value !== undefined);
  const conditions = given.map(([column, value]) => sql`${sql.ref(column)} = ${value}`);
  return sql<boolean>`(${sql.join([sql`true`, ...conditions], sql` and `)})`;
}

export interface OpenPeriod {
  from?: Day | undefined;
  to?: Day | undefined;
}

/** The column's day is in the period, both ends included. An end that was not given is no limit. */
export function inPeriod(column: string, { from, to }: OpenPeriod): RawBuilder<boolean> {
  return sql`${sql.ref(column)} between ${from ?? '-infinity'} and ${to ?? 'infinity'}`;
}
