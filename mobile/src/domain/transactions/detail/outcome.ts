import { isCaptured, isLineFailure, MINUTE_MS } from '@merchant-payments/core';
import type { Transaction, TransactionDetail } from '@merchant-payments/core/api';
import type { outcomeTexts } from '@/constants/texts/payment-outcomes';

type Cause = keyof typeof outcomeTexts.en.causes;
type Advice = keyof typeof outcomeTexts.en.advice;
type MoneyState = keyof typeof outcomeTexts.en.money;

/** ISO 8583 response codes, as card networks use them. */
const CODES: Partial<Record<Cause, string[]>> = {
  declined: ['01', '05', '12', '59'],
  funds: ['51'],
  limit: ['61', '65'],
  expired: ['33', '54'],
  cardDetails: ['14', '15'],
  pin: ['55'],
  blocked: ['04', '38', '41', '43', '62', '75'],
  notAllowed: ['57'],
  abandoned: ['17'],
};

export function causeOf({ status, failureCode, corrections }: TransactionDetail): Cause {
  if (status === 'pending') return 'waiting';
  if (corrections.length > 0) return 'voided';
  if (isLineFailure(failureCode)) return 'line';
  if (status === 'cancelled') return 'noAnswer';
  return (
    (Object.keys(CODES) as Cause[]).find((cause) => CODES[cause]?.includes(failureCode ?? '')) ?? 'unknown'
  );
}

/** Twice the time for which a payment can stay pending, so that a try after its cancellation is still the same purchase. */
const SAME_PURCHASE_MS = 30 * MINUTE_MS;

/** An order ID alone does not say so: it may be a table's number, or a bill that is paid in parts. */
export function otherTriesOf({ otherAttempts, amount, createdAt }: TransactionDetail): Transaction[] {
  return otherAttempts.filter(
    (other) =>
      other.amount === amount &&
      Math.abs(Date.parse(other.createdAt) - Date.parse(createdAt)) <= SAME_PURCHASE_MS,
  );
}

/** A customer is never told to pay again while another try at the purchase is paid, or may yet be. */
export function adviceOf(payment: TransactionDetail): Advice {
  const attempts = [payment, ...otherTriesOf(payment)];
  if (payment.status !== 'pending' && chargesOf(payment).kept > 0) return 'paidOtherwise';
  return attempts.some(({ status }) => status === 'pending') ? 'waiting' : causeOf(payment);
}

export function isReversed({ timeline }: TransactionDetail): boolean {
  return timeline.some((entry) => entry.status === 'reversed');
}

/** Where the customer's money is after a payment that was not captured. "Not charged" is said only when it is sure. */
export function moneyStateOf(payment: TransactionDetail): MoneyState {
  if (payment.status === 'pending') return 'cancelledSoon';
  if (isReversed(payment)) return 'reversed';
  if (payment.reversalOrderedAt) return 'beingReversed';
  const disputed = payment.timeline.some((entry) => entry.conflict) || payment.checkStatus === 'mismatched';
  if (causeOf(payment) === 'voided') return payment.checkStatus === 'mismatched' ? 'inDoubt' : 'notSettled';
  if (payment.status === 'failed' && !isLineFailure(payment.failureCode))
    return disputed ? 'inDoubt' : 'notCharged';
  // Auto-cancel orders the reversal of a line failure within a minute, but never for history.
  return payment.history ? 'inDoubt' : 'beingReversed';
}

/** How many tries at the purchase took money, and how many of those have not been refunded in full. */
export function chargesOf(payment: TransactionDetail): { taken: number; kept: number } {
  const taken = [payment, ...otherTriesOf(payment)].filter((attempt) => isCaptured(attempt.status));
  return { taken: taken.length, kept: taken.filter((attempt) => attempt.status !== 'refunded').length };
}
