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

/** Each way in which the two sides can disagree, with the kind of discrepancy that it opens. */
export const KIND_OF_CAUSE = {
  /** The bank settled another amount. */
  amount_differs: 'amount_mismatch',
  /** The bank settled it more than once. The bank's amount is the sum. */
  settled_repeatedly: 'amount_mismatch',
  /** The bank lists a refund that pairs with none of ours. */
  refund_unpaired: 'amount_mismatch',
  /** Captured here, failed at the bank. */
  failed_at_bank: 'status_mismatch',
  /** Failed or cancelled here, yet the bank took the money and has not given all of it back. */
  charged_at_bank: 'status_mismatch',
  /** The gateway later reported the opposite outcome, and no bank file has settled the matter. */
  gateway_conflict: 'status_mismatch',
  payment_not_listed: 'missing_in_bank',
  refund_not_listed: 'missing_in_bank',
  unknown_payment: 'missing_in_unit',
  /** The bank lists a refund of a payment that we have no record of. */
  unknown_refund: 'missing_in_unit',
} as const satisfies Record<string, DiscrepancyKind>;
export type DiscrepancyCause = keyof typeof KIND_OF_CAUSE;
export const DISCREPANCY_CAUSES = Object.keys(KIND_OF_CAUSE) as DiscrepancyCause[];

/** `facts_changed`: it no longer holds as it was raised, though the two sides do not yet agree. */
export const RESOLUTIONS = ['note', 'bank_agrees', 'file_withdrawn', 'facts_changed'] as const;
export type Resolution = (typeof RESOLUTIONS)[number];

/** `waiting` has payments that are not checked yet. `empty` has nothing to check. */
export const CHECK_DAY_STATES = ['clean', 'problems', 'waiting', 'empty'] as const;
export type CheckDayState = (typeof CHECK_DAY_STATES)[number];

export const RESOLVING_ROLES: readonly Role[] = ['hq_admin', 'accountant'];
export const MAX_NOTE_LENGTH = 1000;
