import {
  type ActivityTerm,
  type ActivityTerms,
  ADJUSTMENT_KINDS,
  type AdjustmentKind,
  PAYOUT_TERMS,
  type PayoutItemType,
  withSignOf,
} from '@merchant-payments/core';

/** Core's terms by the names that addresses and texts give them. */
const NAMES = {
  grossSuccess: 'gross',
  feeTotal: 'fees',
  refundTotal: 'refunds',
  adjustments: 'adjustments',
} as const satisfies Record<ActivityTerm, string>;

export type Term = (typeof NAMES)[ActivityTerm];

/** A line of a payout's sum that opens into its items: a term, or one kind of its adjustments. */
export type SumPart = Term | AdjustmentKind;
export const TERMS: readonly SumPart[] = [...Object.values(NAMES), ...ADJUSTMENT_KINDS];

export function isKind(part: SumPart): part is AdjustmentKind {
  return ADJUSTMENT_KINDS.some((kind) => kind === part);
}

function byName<Value>(valueOf: (term: ActivityTerm) => Value): Record<Term, Value> {
  const values = Object.entries(NAMES).map(([term, name]) => [name, valueOf(term as ActivityTerm)]);
  return Object.fromEntries(values) as Record<Term, Value>;
}

/** The items behind each term of a payout's sum. */
export const ITEMS_OF_TERM: Record<Term, PayoutItemType> = byName((term) => PAYOUT_TERMS[term].of);

/** Each with the sign that it has in the sum. */
export function signedTerms(figures: ActivityTerms): Record<Term, number> {
  return byName((term) => withSignOf(term, figures[term]));
}
