import type { RefundStatus } from '@merchant-payments/core';
import type { Refund } from '@merchant-payments/core/api';
import type { IconName } from '@/constants/icons';
import { bankRefusalTexts } from '@/constants/texts/bank-refusals';
import { correctionTexts } from '@/constants/texts/corrections';
import { refundTexts } from '@/constants/texts/refunds';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import type { Tone } from '@/themes';
import { failureReasonOf } from './failure-reason';

export const REFUND_LOOKS: Record<RefundStatus, { icon: IconName; tone: Tone }> = {
  requested: { icon: 'paper-plane-outline', tone: 'neutral' },
  processing: { icon: 'hourglass-outline', tone: 'warning' },
  succeeded: { icon: 'arrow-undo-outline', tone: 'positive' },
  failed: { icon: 'close-circle-outline', tone: 'negative' },
};

/** Where the money is: "Not yet sent", "At the bank since 10:42", "Refunded" or "Failed: Card closed". */
export function useWhereabouts(): (refund: Refund) => string {
  const t = useTexts(refundTexts);
  const format = useFormat();
  const refusals = useTexts(bankRefusalTexts);
  const { returnedBecause } = useTexts(correctionTexts);
  return (refund) => {
    const { status, sentAt } = refund;
    const failureReason = failureReasonOf(refund, refusals);
    if (refund.returnedAt) return returnedBecause(failureReason ?? '');
    if (status === 'processing' && sentAt) return t.atBankSince(format.when(sentAt));
    return status === 'failed' && failureReason ? t.failedBecause(failureReason) : t.statuses[status];
  };
}
