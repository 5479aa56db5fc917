import { z } from 'zod';
import {
  BANK_STATUSES,
  COMMENT_KINDS,
  DISCREPANCY_CAUSES,
  DISCREPANCY_KINDS,
  DISCREPANCY_STATES,
  ENDINGS,
  MAX_CASES_AT_ONCE,
  MAX_NOTE_LENGTH,
  REMEDY_KINDS,
  RESOLUTIONS,
  RESOLVING_ROLES,
  SIDES,
} from '../checks';
import { METHODS, PAYMENT_STATUSES } from '../payments';
import { defineCalls } from './contract';
import { paymentFigures } from './corrections';
import {
  count,
  day,
  flag,
  id,
  idempotencyHeader,
  idParams,
  money,
  optionalPeriod,
  pageOf,
  paging,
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
  /** Set where it is about one of our refunds. `day` is then the refund's. */
  refundId: id.nullable(),
  gatewayRef: z.string(),
  orderId: z.string().nullable(),
  method: z.enum(METHODS).nullable(),
  kind: z.enum(DISCREPANCY_KINDS),
  cause: z.enum(DISCREPANCY_CAUSES),
  /** One English sentence. The app words it from `cause`. */
  detail: z.string(),
  day,
  detectedAt: time,
  /** Null on a side with no record. Where the cause is a refund or a chargeback, these are its amounts, unsigned. */
  unitAmount: money.nullable(),
  bankAmount: money.nullable(),
  /** The money in question, never negative. */
  amountAtStake: money,
  /** The payment's status now. */
  unitStatus: z.enum(PAYMENT_STATUSES).nullable(),
  /** For the cause `gateway_conflict`, what the gateway reported. */
  bankStatus: z.enum(BANK_STATUSES).nullable(),
  /** The file with the bank's row or, where `row` is null, the file that should have had one. */
  bankFile: z.object({ id, name: z.string().nullable(), from: day, to: day, loadedAt: time }).nullable(),
  row: count.nullable(),
  state: z.enum(DISCREPANCY_STATES),
  /** Who is expected to act. Null once it has ended, or the provider has closed it. */
  turn: z.enum(SIDES).nullable(),
  commentCount: count,
  /** The merchant's side: whether it has left their open list, and how it first did. */
  resolved: z.boolean(),
  resolution: z.enum(RESOLUTIONS).nullable(),
  resolvedAt: time.nullable(),
  resolvedBy: z.object({ id, name: z.string() }).nullable(),
  note: z.string().nullable(),
  /** When the provider closed its side. */
  closedAt: time.nullable(),
  /** Why and when the difference ceased to hold. */
  ending: z.enum(ENDINGS).nullable(),
  endedAt: time.nullable(),
  /** What ended it, where `ending` is `corrected`. `id` is that of the correction, refund or chargeback. */
  correction: z
    .object({
      id,
      kind: z.enum(REMEDY_KINDS),
      reason: z.string(),
      createdAt: time,
      /** For the kind `correction`: the payment as it was, and as it became. */
      before: paymentFigures.nullable(),
      after: paymentFigures.nullable(),
      /** What it booked, above zero if the merchant gains, and in which payout. History is in none. */
      difference: money,
      payoutDate: day.nullable(),
      settlementId: id.nullable(),
    })
    .nullable(),
});
export type Discrepancy = z.infer<typeof discrepancy>;

const comment = z.object({
  id,
  kind: z.enum(COMMENT_KINDS),
  /** Null for the provider. */
  author: z.object({ id, name: z.string() }).nullable(),
  body: z.string(),
  createdAt: time,
});
export type DiscrepancyComment = z.infer<typeof comment>;

/** Oldest first. */
const comments = z.array(comment);

const discrepancyCase = discrepancy.extend({ comments });
export type DiscrepancyCase = z.infer<typeof discrepancyCase>;

const SUGGESTED_ACTIONS = [
  'correct_amount',
  'capture',
  'void',
  'reverse',
  'return_refund',
  'add_chargeback',
  'win_chargeback',
] as const;

const providerDiscrepancy = discrepancy.extend({
  /** Whole days since it was found, or until it ended. */
  ageDays: count,
  /** What its cause calls for, in English, and the provider's call that does it if there is one. */
  suggestion: z.object({ advice: z.string(), action: z.enum(SUGGESTED_ACTIONS).nullable() }).nullable(),
});
export type ProviderDiscrepancy = z.infer<typeof providerDiscrepancy>;

const providerCase = providerDiscrepancy.extend({ comments });
export type ProviderCase = z.infer<typeof providerCase>;

export const discrepancyFilters = {
  kind: repeated(z.enum(DISCREPANCY_KINDS)).optional(),
  turn: z.enum(SIDES).optional(),
  resolved: flag.default(false),
  ...paging,
};

export const discrepancyListFilters = z
  .object({ ...optionalPeriod, ...discrepancyFilters })
  .omit({ cursor: true, limit: true });

const note = typedText(1, MAX_NOTE_LENGTH);
const ids = z.array(id).min(1).max(MAX_CASES_AT_ONCE);

/** `skipped` were no longer open on the caller's side, and are left as they were. */
const closingResult = z.object({ closed: z.array(id), skipped: z.array(id) });
export type ClosingResult = z.infer<typeof closingResult>;

const commentResult = z.object({ commented: z.array(id) });

export const discrepancyCalls = defineCalls({
  'GET /discrepancies': {
    summary: 'Open discrepancies, or with resolved=true the others',
    access: 'user',
    query: z.object({ scope, ...optionalPeriod, ...discrepancyFilters }).check(validPeriod),
    reply: pageOf(discrepancy),
  },
  'GET /discrepancies/totals': {
    summary: 'The count of the discrepancies that the same filters list, and the sum at stake',
    access: 'user',
    query: discrepancyListFilters.extend({ scope }).check(validPeriod),
    reply: z.object({ count, amountAtStake: money }),
  },
  'GET /discrepancies/open': {
    summary: 'How many discrepancies are open on any day, and the first and last day that has one',
    access: 'user',
    query: z.object({ scope }),
    reply: z.object({
      count,
      amountAtStake: money,
      /** How many of them the provider has handed back with a comment. */
      answered: count,
      from: day.nullable(),
      to: day.nullable(),
    }),
  },
  'GET /discrepancies/:id': {
    summary: 'One discrepancy, with its comments',
    access: 'user',
    params: idParams,
    reply: discrepancyCase,
  },
  'POST /discrepancies/:id/resolve': {
    summary: 'Close the merchant’s side of a discrepancy with a note. It stays so unless the facts change',
    access: RESOLVING_ROLES,
    params: idParams,
    body: z.object({ note }),
    reply: discrepancyCase,
  },
  'POST /discrepancies/resolve': {
    summary: 'The same for several, with one note',
    access: RESOLVING_ROLES,
    body: z.object({ ids, note }),
    reply: closingResult,
  },
  'POST /discrepancies/comments': {
    summary: 'Comment on one discrepancy or several, which sends them to the provider',
    access: 'user',
    headers: idempotencyHeader,
    body: z.object({ ids, body: note }),
    reply: commentResult,
  },
  'GET /provider/discrepancies': {
    summary:
      'Discrepancies that have not ended and that the provider has not closed, or with resolved=true the others',
    access: 'provider',
    query: z.object({ unitId: id.optional(), ...optionalPeriod, ...discrepancyFilters }).check(validPeriod),
    reply: pageOf(providerDiscrepancy),
  },
  'GET /provider/discrepancies/:id': {
    summary: 'One discrepancy, with its comments and the correction that it calls for',
    access: 'provider',
    params: idParams,
    reply: providerCase,
  },
  'POST /provider/discrepancies/comments': {
    summary: 'Comment on one discrepancy or several. It becomes the merchant’s turn, unless keepTurn is true',
    access: 'provider',
    headers: idempotencyHeader,
    body: z.object({ ids, body: note, keepTurn: z.boolean().default(false) }),
    reply: commentResult,
  },
  'POST /provider/discrepancies/close': {
    summary: 'Close discrepancies for both sides with a note, though the records still differ',
    access: 'provider',
    body: z.object({ ids, note }),
    reply: closingResult,
  },
});
