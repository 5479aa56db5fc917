import { afterRefund, isCaptured, type PaymentStatus, type ReportedStatus } from '@merchant-payments/core';
import type { Refund, TimelineEntry } from '@merchant-payments/core/api';

export interface PaymentHistory {
  amount: number;
  status: PaymentStatus;
  firstStatus: ReportedStatus;
  createdAt: string;
  decidedAt: string | null;
  cancelledAt: string | null;
  conflictAt: string | null;
  reversedAt: string | null;
}

/** Oldest first. */
export function timelineOf(payment: PaymentHistory, refunds: readonly Refund[]): TimelineEntry[] {
  const { decidedAt, cancelledAt, conflictAt, reversedAt } = payment;
  const captured = isCaptured(payment.status);
  const entries: TimelineEntry[] = [{ status: payment.firstStatus, at: payment.createdAt }];
  if (decidedAt) entries.push({ status: captured ? 'success' : 'failed', at: decidedAt });
  if (cancelledAt) entries.push({ status: 'cancelled', at: cancelledAt });
  if (conflictAt) entries.push({ status: captured ? 'failed' : 'success', at: conflictAt, conflict: true });
  if (reversedAt) entries.push({ status: 'reversed', at: reversedAt });
  entries.push(...refundEntries(payment.amount, refunds));
  // The gateway's clock may be minutes ahead of ours, and nothing happens to a payment before it is made.
  return entries
    .map((entry) => (entry.at < payment.createdAt ? { ...entry, at: payment.createdAt } : entry))
    .sort((one, other) => one.at.localeCompare(other.at));
}

/** `refunds` is newest first. */
function refundEntries(paymentAmount: number, refunds: readonly Refund[]): TimelineEntry[] {
  let refundedAmount = 0;
  return refunds
    .filter((refund) => refund.status === 'succeeded')
    .reverse()
    .map(({ amount, settledAt }) => {
      const after = afterRefund({ amount: paymentAmount, refundedAmount }, amount);
      refundedAmount = after.refundedAmount;
      return { status: after.status, at: settledAt!, amount };
    });
}
