import type { Refund } from '@merchant-payments/core/api';
import { type Column, type RowContent, Text, TwoLines } from '@/components';
import { refundTexts } from '@/constants/texts/refunds';
import { termTexts } from '@/constants/texts/terms';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { tones } from '@/themes';
import { REFUND_LOOKS, useWhereabouts } from './refund-looks';
import { RefundAmount } from './RefundAmount';

export function useRefundRow(): (refund: Refund) => RowContent {
  const format = useFormat();
  const whereabouts = useWhereabouts();
  return (refund) => ({
    ...REFUND_LOOKS[refund.status],
    title: refund.orderId,
    subtitle: (
      <Text variant="label" color={tones[REFUND_LOOKS[refund.status].tone].text} numberOfLines={2}>
        {whereabouts(refund)}
      </Text>
    ),
    value: <RefundAmount refund={refund} />,
    note: format.when(refund.createdAt),
  });
}

export function useRefundColumns(): Column<Refund>[] {
  const t = useTexts(refundTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const whereabouts = useWhereabouts();
  return [
    {
      title: terms.orderId,
      width: 180,
      cell: (refund) => <TwoLines title={refund.orderId} subtitle={refund.reason} />,
    },
    {
      title: t.requestedBy,
      width: 130,
      optional: 1,
      cell: (refund) => <TwoLines title={refund.requestedByName} subtitle={format.when(refund.createdAt)} />,
    },
    {
      title: terms.status,
      width: 165,
      cell: (refund) => (
        <TwoLines
          title={
            <Text weight="medium" color={tones[REFUND_LOOKS[refund.status].tone].text} numberOfLines={2}>
              {whereabouts(refund)}
            </Text>
          }
          subtitle={refund.bankRef}
        />
      ),
    },
    { title: terms.amount, width: 130, align: 'right', cell: (refund) => <RefundAmount refund={refund} /> },
  ];
}
