import type { Call } from '@merchant-payments/core/api';
import { type Context, perServer } from '../context';
import { TurnsByGroup } from '../turns';
import type { Viewer } from '../visibility';

/** A wait ends before the app's own time-out, so that the user hears why. */
export const USER_WAIT = { waiting: 200, waitMs: 8000 };

const sharesOf = perServer(() => ({
  // A change spends most of its time on the password's hash or the disk, and a reading on a core of the database.
  reading: new TurnsByGroup({ atOnce: 2, ...USER_WAIT }, 'rate_limited'),
  changing: new TurnsByGroup({ atOnce: 6, ...USER_WAIT }, 'rate_limited'),
  // The line is long so that a burst's refusals leave one at a time too. A look-up takes a millisecond, so a long wait
  // for one is the database's doing and not the user's.
  authenticating: new TurnsByGroup(
    { atOnce: 1, ...USER_WAIT, waiting: 600, ifLate: 'unavailable' },
    'rate_limited',
  ),
}));

/** A request's unit is unknown until its token has been looked up, so a burst of look-ups goes in single file. */
export function inShareOfToken(
  context: Context,
  token: string,
  lookUp: () => Promise<Viewer>,
): Promise<Viewer> {
  return sharesOf(context).authenticating.take(token, token, lookUp);
}

/** Keeps a unit to its share of this server's connections and hashing. Its users take turns at that share. */
export function inShareOfUnit<Result>(
  context: Context,
  { call, method, viewer }: { call: Call; method: string; viewer: Viewer },
  handle: () => Promise<Result>,
): Promise<Result> {
  // An upload or a download lasts as long as the user's line takes, and holds no connection meanwhile.
  if (call.upload || !call.reply) return handle();
  return sharesOf(context)[method === 'GET' ? 'reading' : 'changing'].take(viewer.unitId, viewer.id, handle);
}
