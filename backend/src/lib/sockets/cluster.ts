import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Context } from '../context';
import { keepTalking } from '../database/watchdog';

export interface Cluster {
  adapter: ReturnType<typeof createAdapter>;
  close: () => void;
}

/** Long enough for the adapter to have sent LISTEN on a connection that it has just been given. */
const LISTEN_DELAY_MS = 500;
/** PostgreSQL's limit. The adapter's own is one byte too high. A longer event goes through a table. */
const MAX_NOTIFY_BYTES = 7999;

/**
 * Carries events between servers by LISTEN and NOTIFY. `onGap` is called once a lost connection is back.
 * The adapter never returns a connection that died, or one that arrives after it was closed. Either would keep the
 * pool from ending, so it borrows its connection through this function.
 */
export function joinCluster({ pool, log }: Context, onGap: () => void): Cluster {
  let isClosed = false;
  let hasConnected = false;
  let release = (): void => undefined;

  const connect = async (): Promise<pg.PoolClient> => {
    // Never settles, because a rejection would make the adapter try again.
    if (isClosed) return new Promise(() => undefined);
    const client = await pool.connect();
    const destroy = client.release.bind(client, true);
    const stopTalking = keepTalking(client);
    let isReleased = false;
    client.release = release = () => {
      stopTalking();
      if (!isReleased) destroy();
      isReleased = true;
    };
    client.once('error', client.release);
    if (isClosed) {
      client.release();
      return connect();
    }
    if (hasConnected) setTimeout(onGap, LISTEN_DELAY_MS).unref();
    hasConnected = true;
    return client;
  };

  return {
    adapter: createAdapter({ connect, query: pool.query.bind(pool) } as pg.Pool, {
      payloadThreshold: MAX_NOTIFY_BYTES,
      errorHandler: (error) => log.warn({ cause: error.message }, 'an event did not reach the other servers'),
    }),
    close: () => {
      isClosed = true;
      release();
    },
  };
}
