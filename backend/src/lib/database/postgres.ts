import pg from 'pg';
import type { Logger } from 'pino';
import { OperatorError } from '../config';
import { CONNECTION_NAME } from './schema-guard';
import { valueParsers } from './values';
import { processIdOf, Watchdog } from './watchdog';

export const LOCK_TIMEOUT_MS = 5000;
const CONNECT_TIMEOUT_MS = 5000;
const KEEP_ALIVE_MS = 10_000;

/** Set by statement, because a pooler refuses or drops settings that come with the connection's start. */
const SESSION_SETTINGS = {
  application_name: CONNECTION_NAME,
  // Compiling a query costs more than it saves here.
  jit: 'off',
  // Starting workers takes 10 ms or more, which at the default of 1,000 doubles the time of a year's dashboard.
  parallel_setup_cost: 10_000,
  timezone: 'UTC',
  datestyle: 'ISO',
  // An acknowledged write must be on disk.
  synchronous_commit: 'on',
  lock_timeout: LOCK_TIMEOUT_MS,
  // Far above the longest statement, which is one of `verify` or of the check.
  statement_timeout: '30min',
  // A server that freezes or vanishes gives up its locks in half a minute.
  idle_in_transaction_session_timeout: '30s',
  idle_session_timeout: '30s',
  tcp_user_timeout: '30s',
  tcp_keepalives_idle: 15,
  tcp_keepalives_interval: 5,
  tcp_keepalives_count: 3,
};
const APPLY_SETTINGS = Object.entries(SESSION_SETTINGS)
  .map(([name, value]) => `set ${name} = '${value}'`)
  .join(';');

export async function openPostgres(
  connectionString: string,
  poolSize: number,
  log: Logger,
): Promise<{ pool: pg.Pool; close: () => Promise<void> }> {
  const connection = { connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS };
  const hasOwnSession = await keepsItsSession(connection).catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`Cannot use the database at DATABASE_URL: ${error.message || error.code}`);
  });
  if (!hasOwnSession) {
    throw new OperatorError(
      'DATABASE_URL leads to a pooler in transaction mode, where locks, settings and LISTEN do not last. Use session mode, or connect directly.',
    );
  }
  const pool = new pg.Pool({
    ...connection,
    max: poolSize,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_MS,
    types: valueParsers,
    onConnect: async (client) => {
      // A lost connection fails the query that is using it. Without a listener it would also end the process.
      client.on('error', () => undefined);
      await watchdog.watch(client as pg.Client);
      await client.query(APPLY_SETTINGS);
    },
  });
  const watchdog = new Watchdog(pool, log);
  pool.on('error', (error) => log.warn({ cause: error.message }, 'an idle database connection was lost'));
  return { pool, close: () => pool.end().finally(() => watchdog.stop()) };
}

/** A pooler in transaction mode lends the first connection's session to the second, or gives the first another. */
async function keepsItsSession(connection: pg.ClientConfig): Promise<boolean> {
  const open = (): pg.Client =>
    new pg.Client({ ...connection, query_timeout: CONNECT_TIMEOUT_MS }).on('error', () => undefined);
  const [first, second] = [open(), open()];
  try {
    await Promise.all([first.connect(), second.connect()]);
    const own = await processIdOf(first);
    await second.query('begin');
    const isKept = (await processIdOf(second)) !== own && (await processIdOf(first)) === own;
    await second.query('rollback');
    return isKept;
  } finally {
    await Promise.all([first.end(), second.end()]);
  }
}
