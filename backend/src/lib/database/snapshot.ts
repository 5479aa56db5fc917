import { expected } from '@merchant-payments/core';
import { sql } from 'kysely';
import type { Db } from './connect';

/** Several reads that must see the same moment. Inside a transaction, that transaction is used. */
export function inSnapshot<Result>(db: Db, read: (snapshot: Db) => Promise<Result>): Promise<Result> {
  if (db.isTransaction) return read(db);
  return db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(read);
}

/** Reads on another connection of `db` the very moment that `snapshot` sees. That one must stay open meanwhile. */
export async function inSameSnapshot<Result>(
  db: Db,
  snapshot: Db,
  read: (twin: Db) => Promise<Result>,
): Promise<Result> {
  // It may now have to wait for the other, for as long as a statement may take.
  const { rows } = await sql<{ id: string }>`
    select pg_export_snapshot() as id,
      set_config('idle_in_transaction_session_timeout', current_setting('statement_timeout'), true)
  `.execute(snapshot);
  return inSnapshot(db, async (twin) => {
    await sql`set transaction snapshot ${sql.lit(expected(rows[0], 'a snapshot').id)}`.execute(twin);
    return read(twin);
  });
}
