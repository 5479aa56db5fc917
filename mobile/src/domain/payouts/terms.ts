import {
  type ActivityTerm,
  type ActivityTerms,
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
export const TERMS: readonly Term[] = Object.values(NAMES);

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
