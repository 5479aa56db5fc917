import { expected, MINUTE_MS } from '@merchant-payments/core';
import { type Context, perServer } from './context';
import { refuse } from './errors';

const TOLERANCE_MS = 2 * MINUTE_MS;
const CONFIRMED_FOR_MS = 10_000;

const stateOf = perServer(() => ({ confirmedAtMs: 0, asking: undefined as Promise<void> | undefined }));

/** Any jump of the clock ends a confirmation, since it is measured by the same clock. A sandbox's may be anywhere. */
export function isClockConfirmed(context: Context, now = context.clock.now()): boolean {
  return (
    context.config.SANDBOX || Math.abs(now.getTime() - stateOf(context).confirmedAtMs) < CONFIRMED_FOR_MS
  );
}

/** The time, unless the database's clock contradicts it. What is closed or cancelled by a wrong clock stays so. */
export async function confirmedNow(context: Context): Promise<Date> {
  const state = stateOf(context);
  if (!isClockConfirmed(context))
    await (state.asking ??= compareWithDatabase(context).finally(() => (state.asking = undefined)));
  const now = context.clock.now();
  return isClockConfirmed(context, now) ? now : refuse('unavailable');
}

async function compareWithDatabase(context: Context): Promise<void> {
  const { rows } = await context.pool.query<{ now: string }>('select clock_timestamp() as now');
  const nowMs = context.clock.now().getTime();
  const aheadMs = nowMs - Date.parse(expected(rows[0], 'the database’s time').now);
  if (Math.abs(aheadMs) <= TOLERANCE_MS) stateOf(context).confirmedAtMs = nowMs;
  else context.log.error({ aheadMs }, 'this server’s clock disagrees with the database’s');
}
