import { Kysely, type PostgresPool } from 'kysely';
import type pg from 'pg';
import type { Logger } from 'pino';
import { camelCasePostgres } from './camel-case';
import { preparing } from './preparing';
import type { Config } from '../config';
import { openPostgres } from './postgres';
import type { Tables } from './tables';

/** A database or a transaction. */
export type Db = Kysely<Tables>;

export interface Database {
  db: Db;
  preparedDb: Db;
  pool: pg.Pool;
  close: () => Promise<void>;
}

export async function openDatabase(config: Config, log: Logger): Promise<Database> {
  const { pool, close } = config.DATABASE_URL
    ? await openPostgres(config.DATABASE_URL, config.DATABASE_POOL_SIZE, log)
    : await (await import('./embedded')).openEmbedded(config.DATA_DIR);
  return { db: queryBuilder(pool), preparedDb: queryBuilder(preparing(pool)), pool, close };
}

function queryBuilder(pool: PostgresPool): Db {
  return new Kysely<Tables>(camelCasePostgres(pool));
}
