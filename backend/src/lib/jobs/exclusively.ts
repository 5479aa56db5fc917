import { sql } from 'kysely';
import type { Context } from '../context';

/** Waits until no other server is doing the named work. The lock ends with its connection, so a crash frees it. */
export async function exclusively<Result>(
  context: Context,
  name: string,
  work: () => Promise<Result>,
): Promise<Result> {
  // The embedded database has one server, and no second connection to hold a lock on.
  if (!context.config.DATABASE_URL) return work();
  return context.db.connection().execute(async (connection) => {
    await sql`select pg_advisory_lock(hashtext(${name}))`.execute(connection);
    try {
      return await work();
    } finally {
      await sql`select pg_advisory_unlock(hashtext(${name}))`.execute(connection);
    }
  });
}
