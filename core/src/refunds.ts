import { chargedBackAmount, type Dispute, isUndecided } from './chargebacks';
import { DAY_MS, MINUTE_MS } from './days';
import { type ErrorBody, errorBody } from './errors';
import { sumMoney } from './money';
import { isCaptured, type PaymentStatus } from './payments';

export const REFUND_STATUSES = ['requested', 'processing', 'succeeded', 'failed'] as const;
export type RefundStatus = (typeof REFUND_STATUSES)[number];

/** A refund is open until the bank has given its outcome. */
export const OPEN_REFUND_STATUSES = ['requested', 'processing'] as const;
export type OpenRefundStatus = (typeof OPEN_REFUND_STATUSES)[number];
export const FINAL_REFUND_STATUSES = ['succeeded', 'failed'] as const;
export type FinalRefundStatus = (typeof FINAL_REFUND_STATUSES)[number];

export const MIN_REFUND_AMOUNT = 1000;
export const REFUND_WINDOW_DAYS = 180;
export const MIN_REASON_LENGTH = 5;
export const MAX_REASON_LENGTH = 200;

/** What the rules need to know of a payment. The API's transaction detail has this shape. */
export interface RefundablePayment {
  status: PaymentStatus;
  amount: number;
  refundedAmount: number;
  createdAt: string;
  refunds: readonly { status: RefundStatus }[];
  chargebacks: readonly Dispute[];
}

/** Why no refund of any amount can be made now. */
export const REFUND_OBSTACLES = [
  'under_dispute',
  'not_refundable',
  'too_old',
  'refund_in_progress',
  'too_little_left',
] as const;
export type RefundObstacle = (typeof REFUND_OBSTACLES)[number];

export function isRefundOpen(refund: { status: RefundStatus }): boolean {
  return OPEN_REFUND_STATUSES.some((status) => status === refund.status);
}

/** What is left to refund: nothing, unless the payment was captured. */
export function refundableAmount(
  payment: Pick<RefundablePayment, 'status' | 'amount' | 'refundedAmount' | 'chargebacks'>,
): number {
  if (!isCaptured(payment.status)) return 0;
  const left = sumMoney([payment.amount, -payment.refundedAmount, -chargedBackAmount(payment.chargebacks)]);
  return Math.max(left, 0);
}

/** The first instant at which the payment is too old to refund. */
export function refundDeadline(payment: { createdAt: string }): Date {
  return new Date(Date.parse(payment.createdAt) + REFUND_WINDOW_DAYS * DAY_MS);
}

export function refundObstacle(payment: RefundablePayment, now: Date): RefundObstacle | undefined {
  if (payment.chargebacks.some(isUndecided)) return 'under_dispute';
  const refundable = refundableAmount(payment);
  if (refundable === 0) return 'not_refundable';
  if (now >= refundDeadline(payment)) return 'too_old';
  if (payment.refunds.some(isRefundOpen)) return 'refund_in_progress';
  return refundable < MIN_REFUND_AMOUNT ? 'too_little_left' : undefined;
}

export function refundAmountRefusal(amount: number, refundable: number): ErrorBody | undefined {
  return amount > refundable ? errorBody('exceeds_refundable', { refundable }) : undefined;
}

/** Why this refund is refused, if it is. The amount is at least the minimum, so too little left means it is too much. */
export function refundRefusal(payment: RefundablePayment, amount: number, now: Date): ErrorBody | undefined {
  const obstacle = refundObstacle(payment, now);
  if (obstacle && obstacle !== 'too_little_left') return errorBody(obstacle);
  return refundAmountRefusal(amount, refundableAmount(payment));
}

/** The same for a person's request, which holds only for the payment as they saw it. */
export function requestRefusal(
  payment: RefundablePayment,
  { amount, refundedAmountSeen }: { amount: number; refundedAmountSeen?: number | undefined },
  now: Date,
): ErrorBody | undefined {
  const { refundedAmount } = payment;
  return refundedAmountSeen === undefined || refundedAmountSeen === refundedAmount
    ? refundRefusal(payment, amount, now)
    : errorBody('payment_changed', { refundedAmount });
}

/** Zero-width spaces and their like, and the blank of Braille. */
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\u2800]/gu;

/** In characters, after trimming. Every one takes room, but only those that can be seen make a reason long enough. */
export function reasonLength(reason: string): number {
  const stored = [...reason.trim()].length;
  return stored > MAX_REASON_LENGTH ? stored : [...reason.replace(INVISIBLE, '').trim().normalize()].length;
}

export function reasonFits(reason: string): boolean {
  const length = reasonLength(reason);
  return length >= MIN_REASON_LENGTH && length <= MAX_REASON_LENGTH;
}

/** The status of a captured payment of which this much is refunded. */
export function capturedStatus(amount: number, refundedAmount: number): PaymentStatus {
  if (refundedAmount === 0) return 'success';
  return refundedAmount === amount ? 'refunded' : 'partially_refunded';
}

/** The payment once a refund of this amount has succeeded. */
export function afterRefund(
  payment: { amount: number; refundedAmount: number },
  amount: number,
): { status: PaymentStatus; refundedAmount: number } {
  const refundedAmount = sumMoney([payment.refundedAmount, amount]);
  return { status: capturedStatus(payment.amount, refundedAmount), refundedAmount };
}

/** A refund with no outcome this long after its request needs someone's attention. */
export const STUCK_REFUND_MS = 15 * MINUTE_MS;
