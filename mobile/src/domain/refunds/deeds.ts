import { isRefundOpen, sumMoney } from '@merchant-payments/core';
import type { Refund, TransactionDetail } from '@merchant-payments/core/api';
import { refundRequestTexts } from '@/constants/texts/refund-requests';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';

/** The refunds, made or under way, that someone who saw this amount as refunded did not see. Newest first. */
export function refundsSince({ refunds }: TransactionDetail, refundedAmountSeen: number): Refund[] {
  const standing = refunds.filter(({ status }) => status !== 'failed');
  const totalUpTo = (index: number): number => sumMoney(standing.slice(index).map(({ amount }) => amount));
  return standing.filter((refund, index) => isRefundOpen(refund) || totalUpTo(index) > refundedAmountSeen);
}

/** Who refunded what and when, a sentence for each refund. */
export function useDeeds(): (refunds: Refund[]) => string[] {
  const t = useTexts(refundRequestTexts);
  const format = useFormat();
  return (refunds) =>
    refunds.map((refund) =>
      (isRefundOpen(refund) ? t.isRefunding : t.hasRefunded)(
        refund.requestedByName,
        format.money(refund.amount),
        format.when(refund.createdAt),
      ),
    );
}
