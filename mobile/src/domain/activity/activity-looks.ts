import type { ActivityAction } from '@merchant-payments/core';
import type { IconName } from '@/constants/icons';
import type { Tone } from '@/themes';

/** Routine events are grey, so that money and trouble stand out. */
export const LOOKS: Record<ActivityAction, { icon: IconName; tone: Tone }> = {
  signed_in: { icon: 'log-in-outline', tone: 'neutral' },
  sign_in_failed: { icon: 'close', tone: 'negative' },
  confirmation_failed: { icon: 'close', tone: 'negative' },
  locked: { icon: 'lock-closed-outline', tone: 'negative' },
  signed_out: { icon: 'log-out-outline', tone: 'neutral' },
  session_revoked: { icon: 'warning-outline', tone: 'negative' },
  refund_requested: { icon: 'arrow-undo-outline', tone: 'warning' },
  approval_requested: { icon: 'people-outline', tone: 'warning' },
  refund_approved: { icon: 'arrow-undo-outline', tone: 'warning' },
  approval_declined: { icon: 'close', tone: 'neutral' },
  approval_withdrawn: { icon: 'close', tone: 'neutral' },
  user_invited: { icon: 'person-add-outline', tone: 'positive' },
  user_changed: { icon: 'person-outline', tone: 'positive' },
  invitation_accepted: { icon: 'mail-open-outline', tone: 'positive' },
  password_changed: { icon: 'key-outline', tone: 'positive' },
  password_reset: { icon: 'key-outline', tone: 'positive' },
  two_step_enabled: { icon: 'shield-checkmark-outline', tone: 'positive' },
  two_step_disabled: { icon: 'shield-outline', tone: 'warning' },
  two_step_reset: { icon: 'shield-outline', tone: 'warning' },
  payout_mode_changed: { icon: 'wallet-outline', tone: 'warning' },
  branch_changed: { icon: 'storefront-outline', tone: 'positive' },
  bank_account_changed: { icon: 'business-outline', tone: 'warning' },
  head_office_changed: { icon: 'business-outline', tone: 'warning' },
  file_requested: { icon: 'document-text-outline', tone: 'neutral' },
  discrepancy_resolved: { icon: 'checkmark-done-outline', tone: 'positive' },
};
