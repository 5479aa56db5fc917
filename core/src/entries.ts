import type { Day } from './days';
import { PAYOUT_TERMS, type PayoutItemType } from './payout-terms';

interface EntryRule {
  /** The term of the payout that it adds to. */
  term: 'refundTotal' | 'adjustments';
  /** Whether reports show it too, in the net of the entry's `day`. Otherwise only payouts do. */
  inDailyNet: boolean;
}

/** Every kind of money that moves, apart from a captured payment. */
export const ENTRY_RULES = {
  refund: { term: 'refundTotal', inDailyNet: true },
  manual: { term: 'adjustments', inDailyNet: false },
  correction: { term: 'adjustments', inDailyNet: true },
  repricing: { term: 'adjustments', inDailyNet: true },
  refund_returned: { term: 'adjustments', inDailyNet: true },
  chargeback: { term: 'adjustments', inDailyNet: false },
  chargeback_fee: { term: 'adjustments', inDailyNet: false },
  chargeback_won: { term: 'adjustments', inDailyNet: false },
} as const satisfies Record<string, EntryRule>;

export type EntryKind = keyof typeof ENTRY_RULES;
export type AdjustmentKind = Exclude<EntryKind, 'refund'>;

export const ENTRY_KINDS = Object.keys(ENTRY_RULES) as EntryKind[];
export const ADJUSTMENT_KINDS = ENTRY_KINDS.filter((kind): kind is AdjustmentKind => kind !== 'refund');

export function entryKindsWhere(holds: (rule: EntryRule) => boolean): EntryKind[] {
  return ENTRY_KINDS.filter((kind) => holds(ENTRY_RULES[kind]));
}

export function entryKindsOfItem(type: PayoutItemType): EntryKind[] {
  return entryKindsWhere(({ term }) => PAYOUT_TERMS[term].of === type);
}

/** One movement of money between the provider and a branch. It is appended, and never changed. */
export interface Entry {
  id: string;
  unitId: string;
  branchId: string;
  kind: EntryKind;
  /** Above zero when the merchant gains. */
  amount: number;
  /** For a kind that restates payments: the rise in their fees, and in the VAT within those. `amount` includes it. */
  fee: number;
  feeVat: number;
  /** The day that it is about: for a kind in the daily net, the day whose net it changes. */
  day: Day;
  /** The day of the payout that holds it. */
  payoutDay: Day;
  reason: string;
  paymentId: string | null;
  /** The record that caused it, such as a refund. A cause makes at most one entry of a kind. */
  causeId: string | null;
  /** The provider's request, where that is the only cause. */
  idempotencyKey: string | null;
  createdAt: string;
}
