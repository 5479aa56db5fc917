import type { Account } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { StatusBadge } from '@/components';
import { userTexts } from '@/constants/texts/users';
import { useTexts } from '@/lib/texts';

const TONES = {
  active: 'positive',
  invited: 'warning',
  bounced: 'negative',
  expired: 'negative',
  locked: 'negative',
  deactivated: 'neutral',
} as const;

export function stateOf(user: Account): keyof typeof TONES {
  if (!user.active) return 'deactivated';
  if (user.invitationPending)
    return user.invitation === 'bounced' || user.invitation === 'expired' ? user.invitation : 'invited';
  return user.lockedUntil ? 'locked' : 'active';
}

export function UserState({ user }: { user: Account }): ReactElement {
  const state = stateOf(user);
  return <StatusBadge label={useTexts(userTexts).states[state]} tone={TONES[state]} />;
}
