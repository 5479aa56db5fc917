import { type Migration, Migrator, sql } from 'kysely';
import { MIGRATIONS } from '@/migrations';
import { OperatorError } from '../config';
import type { Db } from './connect';
import { GUARD_TABLES, LATEST_MIGRATION } from './schema-guard';

/** Applies the missing migrations in one transaction, under a lock that other servers wait for. */
export async function migrate(db: Db, { isShared }: { isShared: boolean }): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, script]): [string, Migration] => {
      // In the same transaction, so that no older server writes between the change and the guard.
      const guarded = isShared && name === LATEST_MIGRATION ? `${script};${GUARD_TABLES}` : script;
      return [name, { up: async (transaction) => void (await sql.raw(guarded).execute(transaction)) }];
    }),
  );
  const { error } = await db.connection().execute(async (connection) => {
    // Another server's migration, or this one's, may take longer than any limit that suits a request.
    const { rows } = await sql<{ name: string; setting: string }>`
      select name, setting from pg_settings where name in ('lock_timeout', 'statement_timeout')`.execute(
      connection,
    );
    for (const { name } of rows) await sql`select set_config(${name}, '0', false)`.execute(connection);
    const provider = { getMigrations: () => Promise.resolve(migrations) };
    const result = await new Migrator({ db: connection, provider }).migrateToLatest();
    if (!result.error)
      for (const { name, setting } of rows)
        await sql`select set_config(${name}, ${setting}, false)`.execute(connection);
    return result;
  });
  if (error instanceof Error && error.message.startsWith('corrupted migrations')) {
    throw new OperatorError(
      `The database has a newer schema than this server knows (${error.message.replace('corrupted migrations: ', '')}). Upgrade this server.`,
    );
  }
  if (error) throw error;
}

/** Whether the database's last migration is the last that this program knows. */
export async function isSchemaCurrent(db: Db): Promise<boolean> {
  const { rows } = await sql<{ name: string }>`
    select name from kysely_migration order by name collate "C" desc limit 1`.execute(db);
  return rows[0]?.name === LATEST_MIGRATION;
}
