import type { Socket } from 'node:net';
import pg from 'pg';
import type { Logger } from 'pino';

const SWEEP_MS = 1000;
const SILENT_SWEEPS = 3;
const PROBE_TIMEOUT_MS = 5000;
const HEARTBEAT_MS = 5000;

interface Watched {
  /** Of its process in the database. Undefined until its first query has been answered. */
  pid: number | undefined;
  bytes: number;
  silentSweeps: number;
}

const socketOf = (client: pg.Client): Socket => client.connection.stream as Socket;
const bytesOf = (client: pg.Client): number => socketOf(client).bytesRead + socketOf(client).bytesWritten;

function awaitsReply(client: pg.Client): boolean {
  return !(client as pg.Client & { readyForQuery: boolean }).readyForQuery && !socketOf(client).isPaused();
}

/**
 * Cuts connections that are frozen: open, but with nothing passing, as behind a stuck proxy. A time limit cannot tell
 * those from a long statement, so the database is asked, on a new connection, whether it is working on them.
 */
export class Watchdog {
  readonly #watched = new Map<pg.Client, Watched>();
  readonly #idle = new Set<pg.Client>();
  readonly #timer = setInterval(() => void this.#sweep(), SWEEP_MS).unref();
  #isProbing = false;

  constructor(
    private readonly pool: pg.Pool,
    private readonly log: Logger,
  ) {
    pool.on('release', (_error, client) => this.#idle.add(client));
    for (const event of ['acquire', 'remove'] as const) pool.on(event, (client) => this.#idle.delete(client));
  }

  async watch(client: pg.Client): Promise<void> {
    const watched: Watched = { pid: undefined, bytes: 0, silentSweeps: 0 };
    this.#watched.set(client, watched);
    client.once('end', () => this.#watched.delete(client));
    watched.pid = await processIdOf(client);
  }

  stop(): void {
    clearInterval(this.#timer);
  }

  async #sweep(): Promise<void> {
    for (const [client, watched] of this.#watched) {
      const bytes = bytesOf(client);
      watched.silentSweeps = awaitsReply(client) && bytes === watched.bytes ? watched.silentSweeps + 1 : 0;
      watched.bytes = bytes;
    }
    const silent = [...this.#watched]
      .filter(([, { silentSweeps }]) => silentSweeps >= SILENT_SWEEPS)
      .map(([client, watched]) => ({ client, ...watched }));
    if (silent.length === 0 || this.#isProbing) return;
    this.#isProbing = true;
    const working = await this.#workingAmong(silent.flatMap(({ pid }) => pid ?? []));
    this.#isProbing = false;
    const frozen = silent.filter(({ client, pid, bytes }) => !working.has(pid) && bytesOf(client) === bytes);
    if (frozen.length > 0) this.#cut(frozen.map(({ client }) => client));
  }

  /** A database that refuses the question is at least there, so it gets the benefit of the doubt. */
  async #workingAmong(pids: number[]): Promise<Set<number | undefined>> {
    const limits = { connectionTimeoutMillis: PROBE_TIMEOUT_MS, query_timeout: PROBE_TIMEOUT_MS };
    const probe = new pg.Client({ connectionString: this.pool.options.connectionString, ...limits });
    probe.on('error', () => undefined);
    try {
      await probe.connect();
      const { rows } = await probe.query<{ pid: number }>(
        `select pid from pg_stat_activity where pid = any($1)
          and (state not like 'idle%' and wait_event_type is distinct from 'Client' or state_change > now() - interval '2 seconds')`,
        [pids],
      );
      return new Set(rows.map((row) => row.pid));
    } catch (error) {
      return new Set(error instanceof pg.DatabaseError ? pids : []);
    } finally {
      void probe.end();
    }
  }

  /** Whatever froze these has probably frozen the idle ones too, and each of those would cost a request the same wait. */
  #cut(frozen: pg.Client[]): void {
    this.log.warn({ connections: frozen.length }, 'frozen database connections were cut');
    for (const client of [...frozen, ...this.#idle]) socketOf(client).destroy();
  }
}

export async function processIdOf(client: pg.ClientBase): Promise<number | undefined> {
  return (await client.query<{ pid: number }>('select pg_backend_pid() as pid')).rows[0]?.pid;
}

/**
 * For a connection that is held with nothing to say. The database ends a silent one, which frees the locks of a frozen
 * server, and the watchdog can only tell that a connection is frozen while it awaits a reply. Gives a way to stop.
 */
export function keepTalking(client: pg.ClientBase): () => void {
  let isWaiting = false;
  const timer = setInterval(() => {
    if (isWaiting) return;
    isWaiting = true;
    client.query('select').then(
      () => (isWaiting = false),
      () => clearInterval(timer),
    );
  }, HEARTBEAT_MS).unref();
  return () => clearInterval(timer);
}
