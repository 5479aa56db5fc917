import { z } from 'zod';
import { CHECK_DAY_STATES, CHECK_STATUSES, DISCREPANCY_KINDS, TALLY_LINES } from '../checks';
import { defineCalls } from './contract';
import { discrepancy, discrepancyCalls, discrepancyFilters } from './discrepancies';
import { count, day, money, pageOf, period, scope, time, validPeriod } from './fields';

export * from './discrepancies';

const checkDay = z.object({
  date: day,
  state: z.enum(CHECK_DAY_STATES),
  /** Payments. */
  matched: count,
  unchecked: count,
  uncheckedRefunds: count,
  /** Discrepancies. */
  open: count,
  accepted: count,
});
export type CheckDay = z.infer<typeof checkDay>;

const counted = z.object({ count, amount: money });
export type Counted = z.infer<typeof counted>;

const tally = z.record(z.enum(TALLY_LINES), counted);
export type Tally = z.infer<typeof tally>;

export const recon = z.object({
  /** Payments, and the sums of the captured ones among them. */
  matched: count,
  accepted: count,
  unchecked: count,
  matchedAmount: money,
  uncheckedAmount: money,
  /** How many of the unchecked payments are still pending, which no bank file can settle. */
  pending: count,
  /** Succeeded refunds, by their checkStatus. */
  refunds: z.record(z.enum(CHECK_STATUSES), count),
  /** Open discrepancies (amount or status; missing on either side), and the money at stake in them. */
  mismatched: count,
  missing: count,
  mismatchedAmount: money,
  missingAmount: money,
  openByKind: z.record(z.enum(DISCREPANCY_KINDS), count),
  resolved: count,
  /** The payments' lines add up to the period's count and gross, and the refunds' to its refunds. */
  tally: z.object({
    payments: tally,
    refunds: tally,
    /** Open discrepancies about rows of the bank's that pair with nothing of ours. */
    bankOnly: counted,
  }),
  /** The last day whose payments are all checked or, if none has come since, the bank's last day. */
  checkedThrough: day.nullable(),
  lastRunAt: time.nullable(),
  /** Every day of the period, ascending. */
  byDay: z.array(checkDay),
  discrepancies: pageOf(discrepancy),
});
export type Recon = z.infer<typeof recon>;

export const checksCalls = defineCalls({
  ...discrepancyCalls,
  'GET /recon': {
    summary: 'Results of the automatic check for a period. The filters and paging apply to the list alone',
    access: 'user',
    query: z.object({ scope, ...period, ...discrepancyFilters }).check(validPeriod),
    reply: recon,
  },
});
