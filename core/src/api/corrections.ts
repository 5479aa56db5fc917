import { z } from 'zod';
import { CORRECTED_STATUSES } from '../corrections';
import { METHODS, PAYMENT_STATUSES } from '../payments';
import { defineCalls } from './contract';
import {
  count,
  day,
  id,
  idempotencyHeader,
  idParams,
  money,
  pageOf,
  paging,
  providerReason,
  scope,
  time,
} from './fields';
import { paymentReport } from './intake';

export const paymentFigures = z.object({ status: z.enum(PAYMENT_STATUSES), amount: money, fee: money });
const price = { ratePermille: z.number(), fixedFee: money, vatPercent: z.number().nullable() };

/** What a change does to the merchant's money, above zero for a gain. No payout holds a change to history. */
const booked = { difference: money, settlementId: id.nullable(), payoutDate: day.nullable() };

export const correction = z.object({
  id,
  transactionId: id,
  reason: z.string(),
  before: paymentFigures.extend({ failureCode: z.string().nullable() }),
  after: paymentFigures,
  ...booked,
  createdAt: time,
});
export type Correction = z.infer<typeof correction>;

const repricing = z.object({
  id,
  branchId: id,
  method: z.enum(METHODS),
  ...price,
  validFrom: day,
  reason: z.string(),
  repriced: count,
  ...booked,
  /** The same for payments from before `payoutsFrom`, which changes reports alone. */
  historyDifference: money,
  createdAt: time,
  /** Null while payments are still being repriced. The difference is booked at the end. */
  finishedAt: time.nullable(),
});
export type Repricing = z.infer<typeof repricing>;

const pricedFee = z.object({ ...price, fee: money });

/** One payment's part in a repricing. */
export const feeChange = z.object({
  repricingId: id,
  transactionId: id,
  orderId: z.string(),
  gatewayRef: z.string(),
  amount: money,
  paidAt: time,
  reason: z.string(),
  before: pricedFee,
  after: pricedFee,
  ...booked,
  createdAt: time,
});
export type FeeChange = z.infer<typeof feeChange>;

export const correctionsCalls = defineCalls({
  'POST /provider/payments/:gatewayRef/corrections': {
    summary: 'Restate a payment on its own day, and book the difference in the current payout',
    access: 'provider',
    params: paymentReport.pick({ gatewayRef: true }),
    headers: idempotencyHeader,
    body: z
      .object({
        amount: paymentReport.shape.amount.optional(),
        status: z.enum(CORRECTED_STATUSES).optional(),
        reason: providerReason,
      })
      .refine(({ amount, status }) => amount !== undefined || status !== undefined, {
        path: ['amount'],
        error: 'is needed where no status is given',
      })
      .refine(({ amount, status }) => amount === undefined || status !== 'cancelled', {
        path: ['amount'],
        error: 'cannot be given for a payment that is voided',
      }),
    reply: correction,
  },
  'GET /repricings': {
    summary: 'The times that payments were given a new price, newest first',
    access: 'user',
    query: z.object({ scope, ...paging }),
    reply: pageOf(repricing),
  },
  'GET /repricings/:id': { summary: 'A repricing', access: 'user', params: idParams, reply: repricing },
  'GET /repricings/:id/payments': {
    summary: 'The payments of a repricing with their fees before and after, newest first',
    access: 'user',
    params: idParams,
    query: z.object(paging),
    reply: pageOf(feeChange),
  },
});
