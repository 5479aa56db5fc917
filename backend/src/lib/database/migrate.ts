import { type Migration, Migrator, sql } from 'kysely';
import { OperatorError } from '../config';
import type { Db } from './connect';

/** Applies the missing migrations in one transaction, under a lock that other servers wait for. */
export async function migrate(db: Db, scripts: Record<string, string>): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(scripts).map(([name, script]): [string, Migration] => [
      name,
      { up: async (transaction) => void (await sql.raw(script).execute(transaction)) },
    ]),
  );
  const migrator = new Migrator({ db, provider: { getMigrations: () => Promise.resolve(migrations) } });
  const { error } = await migrator.migrateToLatest();
  if (error instanceof Error && error.message.startsWith('corrupted migrations')) {
    throw new OperatorError(
      `The database has a newer schema than this server knows (${error.message}). Upgrade this server.`,
    );
  }
  if (error) throw error;
}
