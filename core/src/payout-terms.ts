import { sumMoney } from './money';

/**
 * The terms of a payout's sum, in its order. `sign` is the one that the term has in the amount due, and `of` is
 * the type of the items that add up to it. Each is a column of payout_lines, and those with items of open_lines too.
 */
export const PAYOUT_TERMS = {
  grossSuccess: { sign: 1, of: 'payment', inNetPayable: true },
  feeTotal: { sign: -1, of: 'payment', inNetPayable: true },
  refundTotal: { sign: -1, of: 'refund', inNetPayable: true },
  adjustments: { sign: 1, of: 'adjustment', inNetPayable: false },
  carriedIn: { sign: 1, of: null, inNetPayable: false },
} as const;

export type PayoutTerm = keyof typeof PAYOUT_TERMS;
/** What a day's own money adds to: every term but the balance that is carried in. */
export type ActivityTerm = Exclude<PayoutTerm, 'carriedIn'>;
export type PayoutItemType = (typeof PAYOUT_TERMS)[ActivityTerm]['of'];

export const ALL_TERMS = Object.keys(PAYOUT_TERMS) as PayoutTerm[];
export const ACTIVITY_TERMS = ALL_TERMS.filter((term): term is ActivityTerm => term !== 'carriedIn');
export const NET_PAYABLE_TERMS = ACTIVITY_TERMS.filter((term) => PAYOUT_TERMS[term].inNetPayable);
export const PAYOUT_ITEM_TYPES = [...new Set(ACTIVITY_TERMS.map((term) => PAYOUT_TERMS[term].of))];

export type PayoutTerms = Record<PayoutTerm, number>;
export type ActivityTerms = Record<ActivityTerm, number>;

export interface PayoutFigures extends PayoutTerms {
  netPayable: number;
  amountDue: number;
}

export function byTerm<Term extends PayoutTerm, Value>(
  terms: readonly Term[],
  valueOf: (term: Term) => Value,
): Record<Term, Value> {
  return Object.fromEntries(terms.map((term) => [term, valueOf(term)])) as Record<Term, Value>;
}

/** Turns a term's figure into its effect on the amount due, and that effect back into the figure. */
export function withSignOf(term: PayoutTerm, amount: number): number {
  return PAYOUT_TERMS[term].sign > 0 ? amount : 0 - amount;
}

/** What some terms of a payout add to its amount due. */
export function sumOfTerms<Term extends PayoutTerm>(
  figures: Record<Term, number>,
  terms: readonly Term[],
): number {
  return sumMoney(terms.map((term) => withSignOf(term, figures[term])));
}

/** The figures of one line, or of the payout that several lines make up. */
export function payoutFigures(lines: readonly PayoutTerms[]): PayoutFigures {
  const terms = byTerm(ALL_TERMS, (term) => sumMoney(lines.map((line) => line[term])));
  return {
    netPayable: sumOfTerms(terms, NET_PAYABLE_TERMS),
    amountDue: sumOfTerms(terms, ALL_TERMS),
    ...terms,
  };
}
