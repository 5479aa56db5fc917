import { z } from 'zod';
import { CHECK_STATUSES } from '../checks';
import { METHODS, PAYMENT_SORTS, PAYMENT_STATUSES, STATUS_FILTERS } from '../payments';
import { REFUND_OBSTACLES } from '../refunds';
import { TIME_OF_DAY } from '../shifts';
import { chargeback } from './chargebacks';
import { discrepancy } from './checks';
import { defineCalls } from './contract';
import { correction, feeChange } from './corrections';
import {
  count,
  day,
  id,
  idParams,
  money,
  optionalPeriod,
  pageOf,
  paging,
  scope,
  searchText,
  time,
  validPeriod,
} from './fields';
import { failureMeaning, paymentReport } from './intake';
import { refund } from './refunds';

export const transaction = z.object({
  id,
  branchId: id,
  orderId: z.string(),
  gatewayRef: z.string(),
  method: z.enum(METHODS),
  amount: money,
  fee: money,
  /** The VAT that the fee includes. Null unless it was captured at a price that states VAT. */
  feeVat: money.nullable(),
  /** amount − fee if it was captured, else 0. A refund does not change it. */
  net: money,
  refundedAmount: money,
  status: z.enum(PAYMENT_STATUSES),
  failureCode: z.string().nullable(),
  cardMasked: z.string().nullable(),
  createdAt: time,
  settledAt: time.nullable(),
  settlementId: id.nullable(),
  checkStatus: z.enum(CHECK_STATUSES),
});
export type Transaction = z.infer<typeof transaction>;

const timelineEvent = z.enum([
  'amount_corrected',
  'voided',
  'captured',
  'repriced',
  'refund_returned',
  'charged_back',
  'chargeback_won',
  'chargeback_lost',
]);
export type TimelineEvent = z.infer<typeof timelineEvent>;

const timelineEntry = z.object({
  status: z.enum([...PAYMENT_STATUSES, 'reversed']),
  at: time,
  /** Of a refund. */
  amount: money.optional(),
  /** A report that disagreed with the final status, and was not applied. */
  conflict: z.literal(true).optional(),
  /** What the provider or a bank did to it, why, and what the merchant gained by that. `status` is the one that it left. */
  event: timelineEvent.optional(),
  reason: z.string().optional(),
  difference: money.optional(),
});
export type TimelineEntry = z.infer<typeof timelineEntry>;

const transactionDetail = transaction.extend({
  /** The price that the fee was worked out with. Null unless captured. */
  ratePermille: z.number().nullable(),
  fixedFee: money.nullable(),
  vatPercent: z.number().nullable(),
  /** From before the unit's `payoutsFrom`: another system has settled it. */
  history: z.boolean(),
  /** In the payout of a later day than its own. */
  late: z.boolean(),
  payoutDate: day.nullable(),
  payoutBankRef: z.string().nullable(),
  /** What the provider's table says of its failure code. Null unless it is uncaptured after a reported failure. */
  failure: failureMeaning.nullable(),
  /** Auto-cancel has yet to come back to it. */
  awaitsCancellation: z.boolean(),
  /** When the bank was ordered to give back anything that it took. The timeline says when it accepted. */
  reversalOrderedAt: time.nullable(),
  refundable: money,
  canRefund: z.boolean(),
  /** Why `canRefund` is false. */
  refundObstacle: z.enum(['forbidden', ...REFUND_OBSTACLES]).nullable(),
  timeline: z.array(timelineEntry),
  refunds: z.array(refund),
  /** These three are oldest first. */
  corrections: z.array(correction),
  feeChanges: z.array(feeChange),
  chargebacks: z.array(chargeback),
  discrepancies: z.array(discrepancy),
  /** Other payments with the same order ID, the nearest in time, newest first. */
  otherAttempts: z.array(transaction),
});
export type TransactionDetail = z.infer<typeof transactionDetail>;

const amountBound = z
  .string()
  .regex(/^\d{1,15}$/, 'must be a whole number of dong')
  .transform(Number);

const timeOfDay = z.string().regex(TIME_OF_DAY, 'must be a time of day such as 06:30');

export const transactionFilters = z.object({
  ...optionalPeriod,
  branch: scope.unwrap().optional(),
  method: z.enum(METHODS).optional(),
  status: z.enum(STATUS_FILTERS).optional(),
  min: amountBound.optional(),
  max: amountBound.optional(),
  /** Each day's hours from this time until before that one. A night's shift belongs to the day on which it starts. */
  fromTime: timeOfDay.optional(),
  toTime: timeOfDay.optional(),
  q: searchText,
  sort: z.enum(PAYMENT_SORTS).optional(),
});
export type TransactionFilters = z.output<typeof transactionFilters>;

export const sortedWithinPeriod = z.superRefine<TransactionFilters>(
  ({ sort = 'newest', from, to }, context) => {
    if (sort !== 'newest' && !(from && to))
      context.addIssue({ code: 'custom', path: ['sort'], message: 'by amount needs "from" and "to"' });
  },
);

const transactionTotals = z.object({
  /** Null where a list with no period has too many payments to add up at once. */
  sums: z
    .object({
      count,
      /** Of the captured payments. */
      gross: money,
      fees: money,
      /** The amounts of the others. Null if only the period, branch, method and `captured` narrow the list. */
      notTaken: money.nullable(),
    })
    .nullable(),
});
export type TransactionTotals = z.infer<typeof transactionTotals>;

const owner = { unitId: id, mid: z.string() };

export const paymentsCalls = defineCalls({
  'GET /transactions': {
    summary:
      'Payments, newest first or by amount. `q` finds any part of an order ID, a reference or a refund’s bank reference, a card’s last 4, or an amount, and gives exact matches first',
    access: 'user',
    query: transactionFilters.extend({ scope, ...paging }).check(validPeriod, sortedWithinPeriod),
    reply: pageOf(transaction),
  },
  'GET /transactions/totals': {
    summary: 'The count and sums of the payments that the same filters list',
    access: 'user',
    query: transactionFilters.extend({ scope }).check(validPeriod),
    reply: transactionTotals,
  },
  'GET /transactions/:id': {
    summary: 'A payment with its timeline, refunds, discrepancies and payout',
    access: 'user',
    params: idParams,
    reply: transactionDetail,
  },
  'GET /provider/payments': {
    summary: 'The payments of the unit `unitId` or the branch `mid`, with the filters of GET /transactions',
    access: 'provider',
    query: transactionFilters
      .omit({ branch: true })
      .extend({ unitId: id.optional(), mid: paymentReport.shape.mid.optional(), ...paging })
      .check(validPeriod, sortedWithinPeriod),
    reply: pageOf(transaction.extend(owner)),
  },
  'GET /provider/payments/:gatewayRef': {
    summary: 'A payment of any unit, as its merchant sees it',
    access: 'provider',
    params: paymentReport.pick({ gatewayRef: true }),
    reply: transactionDetail.extend(owner),
  },
});
