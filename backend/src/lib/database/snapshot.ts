import { expected } from '@merchant-payments/core';
import { sql } from 'kysely';
import type { Db } from './connect';

/** Several reads that must see the same moment. Inside a transaction, that transaction is used. */
export function inSnapshot<Result>(db: Db, read: (snapshot: Db) => Promise<Result>): Promise<Result> {
  if (db.isTransaction) return read(db);
  return db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(read);
}

/** Reads on another connection of `db` the moment that the open transaction `trx` sees, without what that has written. */
export async function inSameSnapshot<Result>(
  db: Db,
  trx: Db,
  read: (twin: Db) => Promise<Result>,
): Promise<Result> {
  const { rows } = await sql<{ id: string }>`select pg_export_snapshot() as id`.execute(trx);
  return inSnapshot(db, async (twin) => {
    await sql`set transaction snapshot ${sql.lit(expected(rows[0], 'a snapshot').id)}`.execute(twin);
    await allowWaiting(twin);
    return read(twin);
  });
}

/** Lets a snapshot stay silent while another connection works. Not for a transaction that writes, whose locks would last. */
export async function allowWaiting(snapshot: Db): Promise<void> {
  await sql`
    select set_config('idle_in_transaction_session_timeout', current_setting('statement_timeout'), true)
  `.execute(snapshot);
}
