import { z } from 'zod';
import { BANK_REFUSAL_CODES } from '../bank-refusals';
import { CHECK_STATUSES } from '../checks';
import { METHODS } from '../payments';
import {
  FINAL_REFUND_STATUSES,
  MAX_REASON_LENGTH,
  MIN_REASON_LENGTH,
  MIN_REFUND_AMOUNT,
  reasonFits,
  REFUND_STATUSES,
} from '../refunds';
import { typedPassword } from './accounts';
import { defineCalls } from './contract';
import {
  bankReference,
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
  providerReason,
  scope,
  searchText,
  time,
  typedText,
  validPeriod,
} from './fields';

export const refund = z.object({
  id,
  transactionId: id,
  branchId: id,
  orderId: z.string(),
  gatewayRef: z.string(),
  method: z.enum(METHODS),
  cardMasked: z.string().nullable(),
  amount: money,
  reason: z.string(),
  requestedBy: id,
  requestedByName: z.string(),
  /** The second person, where it was past the requester's daily limit. */
  approvedBy: id.nullable(),
  approvedByName: z.string().nullable(),
  status: z.enum(REFUND_STATUSES),
  bankRef: z.string().nullable(),
  /** Null unless the bank refused with a documented code. */
  failureCode: z.enum(BANK_REFUSAL_CODES).nullable(),
  failureReason: z.string().nullable(),
  /** Against the bank's files, apart from its payment. It is unchecked until it has succeeded. */
  checkStatus: z.enum(CHECK_STATUSES),
  /** The day on which it succeeded, else on which it was requested. */
  date: day,
  /** The payout that it was taken from, once it has succeeded. */
  settlementId: id.nullable(),
  payoutDate: day.nullable(),
  createdAt: time,
  updatedAt: time,
  /** When the bank was first asked. */
  sentAt: time.nullable(),
  /** When it succeeded or failed. */
  settledAt: time.nullable(),
  /** When the customer's bank sent it back after it had succeeded, and the payout that gave the merchant the amount again. */
  returnedAt: time.nullable(),
  returnSettlementId: id.nullable(),
  returnPayoutDate: day.nullable(),
});
export type Refund = z.infer<typeof refund>;

const providerRefund = refund.extend({
  unitId: id,
  mid: z.string(),
  attempts: count,
  nextAttemptAt: time.nullable(),
  /** Why the last call gave no answer, such as a time-out. */
  lastProblem: z.string().nullable(),
  /** Set where the provider recorded the outcome by hand. */
  outcomeNote: z.string().nullable(),
});
export type ProviderRefund = z.infer<typeof providerRefund>;

export const idempotencyKey = idempotencyHeader.shape['idempotency-key'];
export const reason = typedText(MIN_REASON_LENGTH, MAX_REASON_LENGTH).refine(
  reasonFits,
  `must have at least ${MIN_REASON_LENGTH} characters that can be seen`,
);

export const newRefund = z.object({
  transactionId: id,
  amount: money.min(MIN_REFUND_AMOUNT, 'must be at least 1,000'),
  reason,
  /** The payment's `refundedAmount` as the person saw it. If it differs by now, the request is refused. */
  refundedAmountSeen: money.min(0).optional(),
  password: typedPassword,
});
export type NewRefund = z.infer<typeof newRefund>;

const listFilters = { ...optionalPeriod, status: z.enum(REFUND_STATUSES).optional(), ...paging };

export const refundFilters = z.object({
  ...optionalPeriod,
  scope,
  /** `open` is requested or processing. */
  status: z.enum([...REFUND_STATUSES, 'open']).optional(),
  requestedBy: id.optional(),
  q: searchText,
});
export type RefundFilters = Omit<z.output<typeof refundFilters>, 'scope'>;

/** `count` includes failed refunds, whose amounts are in neither sum. */
const sums = z.object({ count, refunded: money, inProgress: money });
const refundTotals = sums.extend({ requesters: z.array(sums.extend({ id, name: z.string() })) });
export type RefundTotals = z.infer<typeof refundTotals>;

export const refundsCalls = defineCalls({
  'POST /refunds': {
    summary: 'Request a refund. The same key with the same values gives the same refund, for ever',
    // The permission is checked after the fields: a bad field is a 400 for every role.
    access: 'user',
    headers: idempotencyHeader,
    body: newRefund,
    reply: refund,
  },
  'GET /refunds': {
    summary:
      'Refunds. `q` finds any part of an order ID, reference or bank reference, a card’s last 4, or an amount. With idempotencyKey, the one that this user requested under that key',
    access: 'user',
    query: refundFilters.extend({ idempotencyKey: idempotencyKey.optional(), ...paging }).check(validPeriod),
    reply: pageOf(refund),
  },
  'GET /refunds/totals': {
    summary: 'The sums of the refunds that the same filters list, in all and for each requester',
    access: 'user',
    query: refundFilters.check(validPeriod),
    reply: refundTotals,
  },
  'GET /refunds/:id': { summary: 'A refund', access: 'user', params: idParams, reply: refund },
  'GET /provider/refunds': {
    summary: 'Refunds of any unit. With stuck=true, those without an outcome 15 minutes after the request',
    access: 'provider',
    query: z.object({ unitId: id.optional(), stuck: flag.default(false), ...listFilters }).check(validPeriod),
    reply: pageOf(providerRefund),
  },
  'POST /provider/refunds/:id/return': {
    summary:
      'Record that the customer’s bank sent a succeeded refund back, and give the merchant the amount again',
    access: 'provider',
    params: idParams,
    body: z.object({ reason: providerReason }),
    reply: providerRefund,
  },
  'POST /provider/refunds/:id/outcome': {
    summary: 'Record an outcome that was learned from the bank by other means',
    access: 'provider',
    params: idParams,
    body: z.object({
      status: z.enum(FINAL_REFUND_STATUSES),
      bankRef: bankReference.nullish(),
      note: providerReason,
    }),
    reply: providerRefund,
  },
});
