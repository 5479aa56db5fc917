import {
  capturedStatus,
  correctionEvent,
  isCaptured,
  type PaymentStatus,
  type ReportedStatus,
  sumMoney,
} from '@merchant-payments/core';
import type { TimelineEntry, TransactionDetail } from '@merchant-payments/core/api';

export interface PaymentHistory extends Pick<
  TransactionDetail,
  'amount' | 'status' | 'createdAt' | 'refunds' | 'corrections' | 'feeChanges' | 'chargebacks'
> {
  firstStatus: ReportedStatus;
  decidedAt: string | null;
  cancelledAt: string | null;
  conflictAt: string | null;
  conflictingStatus: ReportedStatus | null;
  reversedAt: string | null;
}

/** Something that happened to a captured payment. The status that it left follows from those before it. */
interface Movement {
  at: string;
  shown: Omit<TimelineEntry, 'status' | 'at'>;
  refunded?: number;
  restated?: { status: PaymentStatus; amount: number };
}

/** Oldest first. */
export function timelineOf(payment: PaymentHistory): TimelineEntry[] {
  const { decidedAt, cancelledAt, conflictAt, conflictingStatus, reversedAt } = payment;
  const reported = payment.corrections[0]?.before ?? payment;
  const entries: TimelineEntry[] = [{ status: payment.firstStatus, at: payment.createdAt }];
  if (decidedAt) entries.push({ status: isCaptured(reported.status) ? 'success' : 'failed', at: decidedAt });
  if (cancelledAt) entries.push({ status: 'cancelled', at: cancelledAt });
  if (conflictAt && conflictingStatus)
    entries.push({ status: conflictingStatus, at: conflictAt, conflict: true });
  if (reversedAt) entries.push({ status: 'reversed', at: reversedAt });
  entries.push(...withStatuses(reported, inTimeOrder(movementsOf(payment))));
  // The gateway's clock may be minutes ahead of ours, and nothing happens to a payment before it is made.
  return inTimeOrder(
    entries.map((entry) => (entry.at < payment.createdAt ? { ...entry, at: payment.createdAt } : entry)),
  );
}

function inTimeOrder<Item extends { at: string }>(items: Item[]): Item[] {
  return items.sort((one, other) => one.at.localeCompare(other.at));
}

function movementsOf({ refunds, corrections, feeChanges, chargebacks }: PaymentHistory): Movement[] {
  const movements: Movement[] = [];
  for (const correction of corrections) {
    const { createdAt: at, reason, difference, after } = correction;
    movements.push({
      at,
      shown: { event: correctionEvent(correction), reason, difference },
      restated: after,
    });
  }
  for (const { createdAt: at, reason, difference } of feeChanges)
    movements.push({ at, shown: { event: 'repriced', reason, difference } });
  for (const { status, amount, settledAt, returnedAt, failureReason } of refunds.toReversed()) {
    if (settledAt && (status === 'succeeded' || returnedAt))
      movements.push({ at: settledAt, shown: { amount }, refunded: amount });
    if (!returnedAt) continue;
    const shown = {
      event: 'refund_returned',
      reason: failureReason ?? undefined,
      difference: amount,
    } as const;
    movements.push({ at: returnedAt, shown, refunded: -amount });
  }
  for (const { createdAt, decidedAt, outcome, amount, reason } of chargebacks) {
    movements.push({ at: createdAt, shown: { event: 'charged_back', reason, difference: -amount } });
    if (decidedAt && outcome)
      movements.push({
        at: decidedAt,
        shown: { event: `chargeback_${outcome}`, difference: outcome === 'won' ? amount : 0 },
      });
  }
  return movements;
}

function withStatuses(reported: NonNullable<Movement['restated']>, movements: Movement[]): TimelineEntry[] {
  let [payment, refundedAmount] = [reported, 0];
  return movements.map(({ at, shown, refunded = 0, restated = payment }) => {
    [payment, refundedAmount] = [restated, sumMoney([refundedAmount, refunded])];
    const status = isCaptured(payment.status)
      ? capturedStatus(payment.amount, refundedAmount)
      : payment.status;
    return { status, at, ...shown };
  });
}
