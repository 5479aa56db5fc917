import { MINUTE_MS } from '@merchant-payments/core';
import type { Context } from '../context';

const FIRST_DELAY_MS = 1000;
const LONGEST_DELAY_MS = 5 * MINUTE_MS;

/** When to ask again after that many attempts. The wait doubles, and the asking never ends. */
export function nextAttemptTime({ clock }: Context, attempts: number): Date {
  return clock.after(Math.min(FIRST_DELAY_MS * 2 ** (attempts - 1), LONGEST_DELAY_MS));
}

/** Until then a claimed call is left to its server. If that server dies, any other takes it up. */
export function claimExpiry({ clock, config }: Context): Date {
  return clock.after(config.BANK_TIMEOUT_MS + FIRST_DELAY_MS);
}
