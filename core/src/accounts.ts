import { DAY_MS, HOUR_MS, MINUTE_MS } from './days';
import type { Role } from './roles';

export const MAX_FAILED_ATTEMPTS = 5;
/** Both the window in which failures count and the length of the lock. */
export const LOCKOUT_MS = 15 * MINUTE_MS;
export const IDLE_LIMIT_MS = 30 * MINUTE_MS;
export const SESSION_LIMIT_MS = 12 * HOUR_MS;
export const ACCESS_TOKEN_MS = HOUR_MS;
/** A spent refresh token still works this long, for a lost reply or a second tab. */
export const REFRESH_GRACE_MS = 30_000;

/** A sensitive change needs the password to have been entered this recently, in the same session. */
export const RECENT_PASSWORD_MS = 5 * MINUTE_MS;

export const MAX_RESET_MAILS_AN_HOUR = 5;
export const LINK_LIFETIME_MS = { invitation: 7 * DAY_MS, reset: HOUR_MS };
export type LinkPurpose = keyof typeof LINK_LIFETIME_MS;

/** Of a user, a unit or a branch. */
export const MAX_NAME_CHARACTERS = 120;

export const MIN_PASSWORD_LENGTH = 12;
export const MAX_PASSWORD_LENGTH = 128;

/** Keyboards encode a Vietnamese letter in more than one way, and all of them must be the same password. */
export function canonicalPassword(password: string): string {
  return password.normalize('NFC');
}

export function passwordLengthProblem(password: string): 'too_short' | 'too_long' | undefined {
  const { length } = Array.from(canonicalPassword(password));
  if (length < MIN_PASSWORD_LENGTH) return 'too_short';
  return length > MAX_PASSWORD_LENGTH ? 'too_long' : undefined;
}

/** What the activity log records, by the group that its screen filters on. */
export const ACTIVITY_GROUPS = {
  sign_ins: [
    'signed_in',
    'signed_in_with_recovery_code',
    'sign_in_failed',
    'confirmation_failed',
    'locked',
    'signed_out',
    'device_signed_out',
    'session_revoked',
  ],
  refunds: [
    'refund_requested',
    'approval_requested',
    'refund_approved',
    'approval_declined',
    'approval_withdrawn',
  ],
  corrections: [
    'payment_amount_corrected',
    'payment_voided',
    'payment_captured',
    'repriced',
    'refund_returned',
    'payout_adjusted',
  ],
  chargebacks: [
    'chargeback_received',
    'chargeback_accepted',
    'chargeback_contested',
    'chargeback_won',
    'chargeback_lost',
  ],
  users: [
    'user_invited',
    'user_changed',
    'invitation_accepted',
    'password_changed',
    'password_reset',
    'two_step_enabled',
    'two_step_disabled',
    'two_step_reset',
    'recovery_codes_replaced',
    'two_step_required',
    'two_step_made_optional',
  ],
  settings: ['payout_mode_changed', 'branch_changed', 'bank_account_changed', 'head_office_changed'],
  reconciliation: [
    'file_requested',
    'discrepancy_resolved',
    'statement_confirmed',
    'statement_disputed',
    'statement_answered',
  ],
} as const;
export type ActivityGroup = keyof typeof ACTIVITY_GROUPS;
export type ActivityAction = (typeof ACTIVITY_GROUPS)[ActivityGroup][number];

const MONEY_GROUPS = ['refunds', 'corrections', 'chargebacks', 'settings', 'reconciliation'] as const;

/** An admin reads the whole log, and an accountant what it says of money. */
export function activityGroupsOf(role: Role): readonly ActivityGroup[] {
  return role === 'hq_admin' ? (Object.keys(ACTIVITY_GROUPS) as ActivityGroup[]) : MONEY_GROUPS;
}

/** Enough for a form to catch a slip. The server has the last word. */
export function looksLikeEmail(text: string): boolean {
  return /^[^\s@]+@[^\s@]+$/.test(text.trim());
}
