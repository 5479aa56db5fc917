import type { Role } from './roles';

export const CHECK_STATUSES = ['unchecked', 'matched', 'mismatched'] as const;
export type CheckStatus = (typeof CHECK_STATUSES)[number];

/** What a row of the bank's file says that it is. A credit with no other name is a payment, and a debit a refund. */
export const BANK_ROW_KINDS = [
  'payment',
  'refund',
  'refund_returned',
  'chargeback',
  'chargeback_won',
] as const;
export type BankRowKind = (typeof BANK_ROW_KINDS)[number];

export const DISCREPANCY_KINDS = [
  'amount_mismatch',
  'status_mismatch',
  'missing_in_bank',
  'missing_in_unit',
] as const;
export type DiscrepancyKind = (typeof DISCREPANCY_KINDS)[number];

/** What can put a discrepancy right: the provider's correction of a payment, or money that it records. */
export const REMEDY_KINDS = ['correction', 'refund_returned', 'chargeback', 'chargeback_won'] as const;
export type RemedyKind = (typeof REMEDY_KINDS)[number];

interface CauseRule {
  kind: DiscrepancyKind;
  /** A payment of ours, a refund of ours, or a row of the bank's that pairs with nothing. */
  about: 'payment' | 'refund' | 'row';
}

/** Each way in which the two sides can disagree. */
export const CAUSE_RULES = {
  /** The bank settled another amount. */
  amount_differs: { kind: 'amount_mismatch', about: 'payment' },
  /** The bank settled it more than once. The bank's amount is the sum. */
  settled_repeatedly: { kind: 'amount_mismatch', about: 'payment' },
  /** Failed or cancelled here, yet the bank gave back more than it took. */
  refund_uncharged: { kind: 'amount_mismatch', about: 'payment' },
  /** Captured here, failed at the bank. */
  failed_at_bank: { kind: 'status_mismatch', about: 'payment' },
  /** Failed or cancelled here, yet the bank took the money and has not given all of it back. */
  charged_at_bank: { kind: 'status_mismatch', about: 'payment' },
  /** The gateway later reported the opposite outcome, and no bank file has settled the matter. */
  gateway_conflict: { kind: 'status_mismatch', about: 'payment' },
  payment_not_listed: { kind: 'missing_in_bank', about: 'payment' },
  /** The bank's file for the refund's day has a refund of another amount in its place. */
  refund_differs: { kind: 'amount_mismatch', about: 'refund' },
  /** Succeeded here, but the bank lists it as having come back. */
  refund_came_back: { kind: 'status_mismatch', about: 'refund' },
  refund_not_listed: { kind: 'missing_in_bank', about: 'refund' },
  refund_unpaired: { kind: 'amount_mismatch', about: 'row' },
  return_unpaired: { kind: 'missing_in_unit', about: 'row' },
  chargeback_unpaired: { kind: 'missing_in_unit', about: 'row' },
  chargeback_won_unpaired: { kind: 'missing_in_unit', about: 'row' },
  unknown_payment: { kind: 'missing_in_unit', about: 'row' },
  /** The bank lists a refund of a payment that we have no record of. */
  unknown_refund: { kind: 'missing_in_unit', about: 'row' },
} as const satisfies Record<string, CauseRule>;
export type DiscrepancyCause = keyof typeof CAUSE_RULES;
export const DISCREPANCY_CAUSES = Object.keys(CAUSE_RULES) as DiscrepancyCause[];

export const BANK_STATUSES = ['success', 'failed', 'refunded'] as const;
export type BankStatus = (typeof BANK_STATUSES)[number];

/** Why a difference no longer holds. `facts_changed`: not as it was raised, though the two sides do not yet agree. */
export const ENDINGS = ['bank_agrees', 'corrected', 'file_withdrawn', 'facts_changed'] as const;
export type Ending = (typeof ENDINGS)[number];

/** How a discrepancy left the merchant's open list: by the merchant's note, the provider's, or its ending. */
export const RESOLUTIONS = ['note', 'provider_note', ...ENDINGS] as const;
export type Resolution = (typeof RESOLUTIONS)[number];

/** `accepted`: a person closed it with a note, and the two sides still differ. */
export const DISCREPANCY_STATES = ['open', 'accepted', 'ended'] as const;

export const SIDES = ['merchant', 'provider'] as const;
export type Side = (typeof SIDES)[number];

/** A `closing` is the note with which its author's side closed the case. */
export const COMMENT_KINDS = ['comment', 'closing'] as const;
export type CommentKind = (typeof COMMENT_KINDS)[number];

/** Each payment and each succeeded refund is in exactly one. `missing` is missing from the bank's file. */
export const TALLY_LINES = ['matched', 'mismatched', 'missing', 'accepted', 'unchecked'] as const;
export type TallyLine = (typeof TALLY_LINES)[number];

/** `waiting` has payments or refunds that are not checked yet. `empty` has nothing to check. */
export const CHECK_DAY_STATES = ['clean', 'accepted', 'problems', 'waiting', 'empty'] as const;
export type CheckDayState = (typeof CHECK_DAY_STATES)[number];

export const RESOLVING_ROLES: readonly Role[] = ['hq_admin', 'accountant'];
export const MAX_NOTE_LENGTH = 1000;
export const MAX_CASES_AT_ONCE = 1000;
export const MAX_COMMENTS_OF_CASE = 200;
