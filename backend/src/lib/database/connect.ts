import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { preparing } from './preparing';
import { type Config, OperatorError } from '../config';
import { CONNECTION_NAME } from './schema-guard';
import type { Tables } from './tables';
import { valueParsers } from './values';

/** A database or a transaction. */
export type Db = Kysely<Tables>;

export interface Database {
  db: Db;
  preparedDb: Db;
  pool: pg.Pool;
  close: () => Promise<void>;
}

const CONNECT_TIMEOUT_MS = 5000;
const KEEP_ALIVE_MS = 10_000;
const SESSION_SETTINGS = [
  // Compiling a query costs more than it saves here.
  'jit=off',
  'timezone=UTC',
  'datestyle=ISO',
  // An acknowledged write must be on disk.
  'synchronous_commit=on',
  // A machine that vanishes gives up its locks in half a minute, and not in the system's two hours.
  'tcp_keepalives_idle=15',
  'tcp_keepalives_interval=5',
  'tcp_keepalives_count=3',
];

export async function openDatabase(config: Config, log: Logger): Promise<Database> {
  const embedded = config.DATABASE_URL
    ? undefined
    : await (await import('./embedded')).openEmbedded(config.DATA_DIR);
  const pool = new pg.Pool({ ...(embedded?.poolConfig ?? postgresPoolConfig(config)), types: valueParsers });
  // A lost connection fails the query that is using it. Without listeners it would also end the process.
  pool.on('connect', (client) => client.on('error', () => undefined));
  pool.on('error', (error) => log.warn({ cause: error.message }, 'an idle database connection was lost'));
  await pool.query('select').catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`Cannot use the database at DATABASE_URL: ${error.message || error.code}`);
  });
  return {
    db: queryBuilder(pool),
    preparedDb: queryBuilder(preparing(pool)),
    pool,
    close: async () => {
      await pool.end();
      await embedded?.close();
    },
  };
}

function postgresPoolConfig(config: Config): pg.PoolConfig {
  return {
    connectionString: config.DATABASE_URL,
    application_name: CONNECTION_NAME,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_MS,
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(' '),
  };
}

function queryBuilder(pool: PostgresPool): Db {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
