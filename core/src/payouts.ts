import { addDays, type Day, dayOf, MINUTE_MS } from './days';

export const PAYOUT_MODES = ['per_branch', 'hq_aggregate'] as const;
export type PayoutMode = (typeof PAYOUT_MODES)[number];

export const PAYOUT_STATUSES = ['expected', 'paid', 'held'] as const;
export type PayoutStatus = (typeof PAYOUT_STATUSES)[number];

const CLOSE_DELAY_MS = 30 * MINUTE_MS;

/** A day closes at 00:30 on the next. */
export function lastClosableDay(now: Date): Day {
  return addDays(dayOf(now.getTime() - CLOSE_DELAY_MS), -1);
}

/** The day at whose 00:30 an open payout becomes final. Past days that were sent afterwards wait for the coming close. */
export function nextCloseDay(payoutDay: Day, now: Date): Day {
  const [own, coming] = [addDays(payoutDay, 1), addDays(lastClosableDay(now), 2)];
  return own > coming ? own : coming;
}

/** Where a unit's books stand. `closedThrough` is the day of its latest final payout. */
export interface PayoutCalendar {
  payoutsFrom: Day;
  closedThrough: Day | null;
}

/** The payout that refunds, adjustments and late payments join. A slow clock never reopens a closed day. */
export function currentPayoutDay({ closedThrough }: PayoutCalendar, today: Day): Day {
  return closedThrough !== null && today <= closedThrough ? addDays(closedThrough, 1) : today;
}

/** The payout that a captured payment joins, or null for history that another system has settled. */
export function payoutDayOfPayment(calendar: PayoutCalendar, paymentDay: Day, today: Day): Day | null {
  if (paymentDay < calendar.payoutsFrom) return null;
  const isLate = calendar.closedThrough !== null && paymentDay <= calendar.closedThrough;
  return isLate ? currentPayoutDay(calendar, today) : paymentDay;
}

const OWNER_PREFIX_LENGTH = 28;

/**
 * A payout's id is its owner's (a branch, or the unit for an aggregate) with the day as the last 8 digits.
 * So it has the same id while it is a running figure with no row of its own, and after it is final.
 */
export function payoutIdOf(branch: { unitId: string; branchId: string }, day: Day, mode: PayoutMode): string {
  const ownerId = mode === 'hq_aggregate' ? branch.unitId : branch.branchId;
  return ownerId.slice(0, OWNER_PREFIX_LENGTH) + day.replaceAll('-', '');
}

/** The range that holds the id of a payout's owner. */
export function payoutOwnerRange(id: string): [low: string, high: string] {
  const prefix = id.slice(0, OWNER_PREFIX_LENGTH);
  return [`${prefix}00000000`, `${prefix}ffffffff`];
}
