import type { Settlement, SettlementItem } from '@merchant-payments/core/api';

export const TERMS = ['gross', 'fees', 'refunds', 'adjustments'] as const;
export type Term = (typeof TERMS)[number];
type Figures = Pick<Settlement, 'grossSuccess' | 'feeTotal' | 'refundTotal' | 'adjustments'>;

/** The items behind each term of a payout's sum. */
export const ITEMS_OF_TERM: Record<Term, SettlementItem['type']> = {
  gross: 'payment',
  fees: 'payment',
  refunds: 'refund',
  adjustments: 'adjustment',
};

/** Each with the sign that it has in the sum. */
export function signedTerms({
  grossSuccess,
  feeTotal,
  refundTotal,
  adjustments,
}: Figures): Record<Term, number> {
  return { gross: grossSuccess, fees: -feeTotal, refunds: -refundTotal, adjustments };
}
