import type { Call } from '@merchant-payments/core/api';
import { type Context, perServer } from '../context';
import { Turns } from '../turns';
import type { Viewer } from '../visibility';

/** The wait ends before the app's own time-out, so that the user hears why. */
const WAIT = { waiting: 200, waitMs: 8000 };
/** A change spends most of its time on the password's hash or the disk, and a reading on a core of the database. */
const SHARES = { reading: { atOnce: 2, ...WAIT }, changing: { atOnce: 6, ...WAIT } };

const turnsOf = perServer(() => new Map<string, Turns>());

/** Keeps a unit to its share of this server's connections and hashing. Its users take turns at that share. */
export function inShareOfUnit<Result>(
  context: Context,
  { call, method, viewer }: { call: Call; method: string; viewer: Viewer },
  handle: () => Promise<Result>,
): Promise<Result> {
  // An upload or a download lasts as long as the user's line takes, and holds no connection meanwhile.
  if (call.upload || !call.reply) return handle();
  const kind = method === 'GET' ? 'reading' : 'changing';
  const turns = turnsOf(context).get(kind + viewer.unitId) ?? new Turns(SHARES[kind], 'rate_limited');
  turnsOf(context).set(kind + viewer.unitId, turns);
  return turns.take(viewer.id, handle);
}
