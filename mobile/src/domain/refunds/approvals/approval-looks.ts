import type { ApprovalStatus } from '@merchant-payments/core';
import type { RefundApproval } from '@merchant-payments/core/api';
import type { IconName } from '@/constants/icons';
import { approvalTexts } from '@/constants/texts/approvals';
import { useTexts } from '@/lib/texts';
import type { Tone } from '@/themes';

export const APPROVAL_LOOKS: Record<ApprovalStatus, { icon: IconName; tone: Tone }> = {
  waiting: { icon: 'people-outline', tone: 'warning' },
  approved: { icon: 'checkmark', tone: 'positive' },
  declined: { icon: 'close-circle-outline', tone: 'negative' },
  withdrawn: { icon: 'remove-circle-outline', tone: 'neutral' },
  lapsed: { icon: 'time-outline', tone: 'neutral' },
};

/** "Waiting for your approval", "Approved by Lan" or "Lapsed". */
export function useStanding(): (approval: RefundApproval) => string {
  const t = useTexts(approvalTexts);
  return ({ status, mayDecide, decidedByName }) => {
    if (decidedByName && (status === 'approved' || status === 'declined'))
      return t.decidedBy[status](decidedByName);
    return mayDecide ? t.waitingForYou : t.statuses[status];
  };
}
