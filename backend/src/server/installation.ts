import { sql } from 'kysely';
import { OperatorError } from '@/lib/config';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { migrate } from '@/lib/database/migrate';

/** Brings the schema up to date, unless the database is a sandbox's and this server is not, or the reverse. */
export async function prepareDatabase({ db, config }: Context): Promise<void> {
  // Asked before migrating, so that the wrong server changes nothing, and after, in case another was first.
  if (await hasSchema(db)) await requireKind(db, config.SANDBOX);
  await migrate(db, { isShared: config.DATABASE_URL !== undefined });
  await sql`insert into installation (is_sandbox) values (${config.SANDBOX}) on conflict do nothing`.execute(
    db,
  );
  await requireKind(db, config.SANDBOX);
}

export async function hasSchema(db: Db): Promise<boolean> {
  const { rows } = await sql`select where to_regclass('installation') is not null`.execute(db);
  return rows.length > 0;
}

async function requireKind(db: Db, isSandbox: boolean): Promise<void> {
  const { rows } = await sql`select from installation where is_sandbox <> ${isSandbox}`.execute(db);
  if (rows.length === 0) return;
  throw new OperatorError(
    isSandbox
      ? 'This database holds real money, so a sandbox cannot use it. Unset SANDBOX, or set another DATABASE_URL.'
      : "This is a sandbox's database, so it cannot hold real money. Set SANDBOX=1, or another DATABASE_URL.",
  );
}
