import { chargedBackAmount, type Dispute } from './chargebacks';
import { type ErrorBody, errorBody } from './errors';
import { feeFor, type FeeTerms } from './fees';
import { sumMoney } from './money';
import { isCaptured, type PaymentStatus } from './payments';
import { capturedStatus } from './refunds';

export const CORRECTED_STATUSES = ['success', 'cancelled'] as const;

/** What the provider says really happened. Whatever is left out was right. */
export interface CorrectionRequest {
  amount?: number | undefined;
  status?: (typeof CORRECTED_STATUSES)[number] | undefined;
}

/** The part of a payment that a correction restates. */
export interface PaymentFigures {
  status: PaymentStatus;
  amount: number;
  fee: number;
}

export interface CorrectablePayment extends PaymentFigures {
  refundedAmount: number;
  /** Of a refund that has no outcome yet. */
  refundingAmount: number;
  chargebacks: readonly Dispute[];
  hasReversal: boolean;
}

export function paymentNet({ status, amount, fee }: PaymentFigures): number {
  return isCaptured(status) ? sumMoney([amount, -fee]) : 0;
}

/** Above zero when the merchant gains. */
export function netDifference(before: PaymentFigures, after: PaymentFigures): number {
  return sumMoney([paymentNet(after), -paymentNet(before)]);
}

/** Which of the three things a correction did. One that captured a payment may also have changed its amount. */
export function correctionEvent({
  before,
  after,
}: Record<'before' | 'after', PaymentFigures>): 'amount_corrected' | 'voided' | 'captured' {
  if (!isCaptured(after.status)) return 'voided';
  return isCaptured(before.status) ? 'amount_corrected' : 'captured';
}

export function correctionRefusal(
  payment: CorrectablePayment,
  { amount = payment.amount, status }: CorrectionRequest,
): ErrorBody | undefined {
  if (payment.status === 'pending') return errorBody('still_pending');
  if (!isCaptured(payment.status)) {
    if (status !== 'success') return errorBody('not_captured');
    return payment.hasReversal ? errorBody('reversal_ordered') : undefined;
  }
  const { refundedAmount, refundingAmount, chargebacks } = payment;
  const givenBack = sumMoney([refundedAmount, refundingAmount, chargedBackAmount(chargebacks)]);
  if (status === 'cancelled') return givenBack > 0 ? errorBody('below_given_back', { givenBack }) : undefined;
  if (amount === payment.amount) return errorBody('nothing_to_correct');
  // A chargeback after a refund can take more than the payment holds, and raising the amount never makes that worse.
  return amount < Math.min(givenBack, payment.amount)
    ? errorBody('below_given_back', { givenBack })
    : undefined;
}

/** The payment after a correction that is not refused. */
export function corrected(
  payment: { amount: number; refundedAmount: number },
  { amount = payment.amount, status }: CorrectionRequest,
  price: FeeTerms,
): PaymentFigures {
  if (status === 'cancelled') return { status, amount, fee: 0 };
  return { status: capturedStatus(amount, payment.refundedAmount), amount, fee: feeFor(amount, price) };
}
