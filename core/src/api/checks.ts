import { z } from 'zod';
import { METHODS, PAYMENT_STATUSES } from '../payments';
import {
  CHECK_DAY_STATES,
  DISCREPANCY_CAUSES,
  DISCREPANCY_KINDS,
  MAX_NOTE_LENGTH,
  RESOLUTIONS,
  RESOLVING_ROLES,
} from '../checks';
import { defineCalls } from './contract';
import {
  count,
  day,
  flag,
  id,
  idParams,
  money,
  optionalPeriod,
  pageOf,
  paging,
  period,
  repeated,
  scope,
  time,
  typedText,
  validPeriod,
} from './fields';

export const discrepancy = z.object({
  id,
  /** Both are null for a bank row whose MID is no branch's. Only the provider sees those. */
  unitId: id.nullable(),
  branchId: id.nullable(),
  mid: z.string().nullable(),
  transactionId: id.nullable(),
  gatewayRef: z.string(),
  orderId: z.string().nullable(),
  method: z.enum(METHODS).nullable(),
  kind: z.enum(DISCREPANCY_KINDS),
  cause: z.enum(DISCREPANCY_CAUSES),
  /** One English sentence. The app words it from `cause`. */
  detail: z.string(),
  day,
  detectedAt: time,
  /** Null on a side with no record. Where the cause is a refund, these are the refund's amounts, unsigned. */
  unitAmount: money.nullable(),
  bankAmount: money.nullable(),
  /** The money in question, never negative. */
  amountAtStake: money,
  unitStatus: z.enum(PAYMENT_STATUSES).nullable(),
  /** For the cause `gateway_conflict`, what the gateway reported. */
  bankStatus: z.enum(['success', 'failed', 'refunded']).nullable(),
  /** The file with the bank's row or, where `row` is null, the file that should have had one. */
  bankFile: z.object({ id, name: z.string().nullable(), from: day, to: day, loadedAt: time }).nullable(),
  row: count.nullable(),
  resolved: z.boolean(),
  /** `note` is a person's doing. With any other, it resolved itself. */
  resolution: z.enum(RESOLUTIONS).nullable(),
  resolvedAt: time.nullable(),
  resolvedBy: z.object({ id, name: z.string() }).nullable(),
  note: z.string().nullable(),
});
export type Discrepancy = z.infer<typeof discrepancy>;

const checkDay = z.object({
  date: day,
  state: z.enum(CHECK_DAY_STATES),
  matched: count,
  unchecked: count,
  /** Open discrepancies. */
  open: count,
});
export type CheckDay = z.infer<typeof checkDay>;

export const recon = z.object({
  /** Payments, and the sums of the captured ones among them. */
  matched: count,
  unchecked: count,
  matchedAmount: money,
  uncheckedAmount: money,
  /** Open discrepancies (amount or status; missing on either side), and the money at stake in them. */
  mismatched: count,
  missing: count,
  mismatchedAmount: money,
  missingAmount: money,
  openByKind: z.record(z.enum(DISCREPANCY_KINDS), count),
  resolved: count,
  /** How many of the unchecked payments are still pending, which no bank file can settle. */
  pending: count,
  checkedThrough: day.nullable(),
  lastRunAt: time.nullable(),
  /** Every day of the period, ascending. */
  byDay: z.array(checkDay),
  discrepancies: pageOf(discrepancy),
});
export type Recon = z.infer<typeof recon>;

const discrepancyFilters = {
  kind: repeated(z.enum(DISCREPANCY_KINDS)).optional(),
  resolved: flag.default(false),
  ...paging,
};

export const checksCalls = defineCalls({
  'GET /recon': {
    summary: 'Results of the automatic check for a period. The filters and paging apply to the list alone',
    access: 'user',
    query: z.object({ scope, ...period, ...discrepancyFilters }).check(validPeriod),
    reply: recon,
  },
  'GET /discrepancies': {
    summary: 'Open discrepancies, or with resolved=true the others',
    access: 'user',
    query: z.object({ scope, ...optionalPeriod, ...discrepancyFilters }).check(validPeriod),
    reply: pageOf(discrepancy),
  },
  'GET /discrepancies/open': {
    summary: 'How many discrepancies are open on any day, and the first and last day that has one',
    access: 'user',
    query: z.object({ scope }),
    reply: z.object({ count, amountAtStake: money, from: day.nullable(), to: day.nullable() }),
  },
  'GET /discrepancies/:id': {
    summary: 'One discrepancy',
    access: 'user',
    params: idParams,
    reply: discrepancy,
  },
  'POST /discrepancies/:id/resolve': {
    summary: 'Resolve a discrepancy with a note. It stays resolved unless the facts change',
    access: RESOLVING_ROLES,
    params: idParams,
    body: z.object({ note: typedText(1, MAX_NOTE_LENGTH) }),
    reply: discrepancy,
  },
  'GET /provider/discrepancies': {
    summary: 'Discrepancies of any unit, and those that belong to none',
    access: 'provider',
    query: z.object({ unitId: id.optional(), ...optionalPeriod, ...discrepancyFilters }).check(validPeriod),
    reply: pageOf(discrepancy),
  },
});
