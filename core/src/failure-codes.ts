export const FAILURE_REASONS = [
  'declined',
  'insufficient_funds',
  'over_limit',
  'card_expired',
  'wrong_card_details',
  'wrong_pin',
  'wrong_otp',
  'card_blocked',
  'not_allowed',
  'abandoned',
  'payment_expired',
  'suspected_fraud',
  'bank_unavailable',
  'line_failure',
  'other',
] as const;
export type FailureReason = (typeof FAILURE_REASONS)[number];

/** What became of the customer's money. After a `line_failure` the payment is cancelled and reversed. */
export const FAILURE_CHARGES = ['not_charged', 'maybe_charged', 'line_failure'] as const;
export type FailureCharge = (typeof FAILURE_CHARGES)[number];

export interface FailureMeaning {
  reason: FailureReason;
  charge: FailureCharge;
}

/** Of a code that the provider's table lacks, and of a failure without a code. */
export const UNKNOWN_FAILURE: FailureMeaning = { reason: 'other', charge: 'maybe_charged' };

/** The form in which the table keeps a code, and in which one is looked up. */
export function failureCodeKey(code: string): string {
  return code.trim().toUpperCase();
}
