import { isCaptured, MINUTE_MS } from '@merchant-payments/core';
import type { Transaction, TransactionDetail } from '@merchant-payments/core/api';
import type { outcomeTexts } from '@/constants/texts/payment-outcomes';

type Cause = keyof typeof outcomeTexts.en.causes;
type Advice = keyof typeof outcomeTexts.en.advice;
type MoneyState = keyof typeof outcomeTexts.en.money;

export function causeOf({ status, failure, corrections }: TransactionDetail): Cause {
  if (status === 'pending') return 'waiting';
  if (corrections.length > 0) return 'voided';
  return failure?.reason ?? 'noAnswer';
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

/**
 * While another try at the purchase is paid, or may yet be, only someone who is splitting the bill is asked to pay. Equal
 * shares look just like tries, so the advice leaves that to the customer.
 */
export function adviceOf(payment: TransactionDetail): Advice {
  if (payment.status === 'pending') return 'waiting';
  if (chargesOf(payment).kept > 0) return 'paidOtherwise';
  if (otherTriesOf(payment).some(({ status }) => status === 'pending')) return 'pendingOtherwise';
  // Nothing is on its way back yet, so paying again could leave the customer charged twice.
  return payment.status === 'failed' && moneyStateOf(payment) === 'inDoubt' ? 'checkFirst' : causeOf(payment);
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
  // Auto-cancel orders the reversal of a line failure within a minute, but never for history.
  if (payment.awaitsCancellation && !payment.history) return 'beingReversed';
  return payment.failure?.charge === 'not_charged' && !disputed ? 'notCharged' : 'inDoubt';
}

/** How many tries at the purchase took money, and how many of those have not been refunded in full. */
export function chargesOf(payment: TransactionDetail): { taken: number; kept: number } {
  const taken = [payment, ...otherTriesOf(payment)].filter((attempt) => isCaptured(attempt.status));
  return { taken: taken.length, kept: taken.filter((attempt) => attempt.status !== 'refunded').length };
}
