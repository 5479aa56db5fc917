import { type RawBuilder, sql } from 'kysely';

/** Each column equals its value. A filter that was not given is left out. */
export function matching(values: Record<string, string | boolean | undefined>): RawBuilder<boolean> {
  const given = Object.entries(values).filter(([, value]) => value !== undefined);
  const conditions = given.map(([column, value]) => sql`${sql.ref(column)} = ${value}`);
  return sql<boolean>`(${sql.join([sql`true`, ...conditions], sql` and `)})`;
}
