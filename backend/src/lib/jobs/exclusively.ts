import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../context';
import { keepTalking } from '../database/watchdog';

const RETRY_MS = 200;

/**
 * Does the named work unless another server is doing it, and says whether it did.
 * The lock ends with its connection, so a server that crashes or freezes loses it.
 */
export async function unlessTaken(
  context: Context,
  name: string,
  work: () => Promise<void>,
): Promise<boolean> {
  // The embedded database has one server, and no second connection to hold a lock on.
  if (!context.config.DATABASE_URL) return work().then(() => true);
  const holder = await context.pool.connect();
  const stopTalking = keepTalking(holder);
  try {
    const { rows } = await holder.query('select where pg_try_advisory_lock(hashtext($1))', [name]);
    if (rows.length > 0) await work();
    return rows.length > 0;
  } finally {
    stopTalking();
    await holder.query('select pg_advisory_unlock_all()').then(
      () => holder.release(),
      (error: Error) => holder.release(error),
    );
  }
}

/** Waits, without holding a connection, until no other server is doing the named work, or until this one stops. */
export async function exclusively(
  context: Context,
  name: string,
  signal: AbortSignal,
  work: () => Promise<void>,
): Promise<void> {
  while (!signal.aborted && !(await unlessTaken(context, name, work))) await sleep(RETRY_MS);
}
