import type { Refund } from '@merchant-payments/core/api';
import { type Column, Identifier, type RowContent, Text, useTimeColumn } from '@/components';
import { refundTexts } from '@/constants/texts/refunds';
import { termTexts } from '@/constants/texts/terms';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { colors, tones } from '@/themes';
import { REFUND_LOOKS, useWhereabouts } from './refund-looks';
import { RefundAmount } from './RefundAmount';

/** `isByDay`: the rows stand under their day, so each needs only its time. */
export function useRefundRow(isByDay: boolean): (refund: Refund) => RowContent {
  const format = useFormat();
  const whereabouts = useWhereabouts();
  return (refund) => ({
    ...REFUND_LOOKS[refund.status],
    title: <Identifier>{refund.orderId}</Identifier>,
    subtitle: (
      <Text variant="label" color={tones[REFUND_LOOKS[refund.status].tone].text}>
        {whereabouts(refund)}
      </Text>
    ),
    value: <RefundAmount refund={refund} />,
    note: (isByDay ? format.time : format.when)(refund.createdAt),
  });
}

export function useRefundColumns(isByDay: boolean): Column<Refund>[] {
  const t = useTexts(refundTexts);
  const terms = useTexts(termTexts);
  const whereabouts = useWhereabouts();
  const time = useTimeColumn(isByDay);
  return [
    time,
    { title: terms.orderId, width: 175, cell: (refund) => <Identifier>{refund.orderId}</Identifier> },
    { title: t.reason, width: 275, optional: 1, under: terms.orderId, cell: (refund) => refund.reason },
    {
      title: t.requestedBy,
      width: 130,
      optional: 2,
      under: terms.status,
      cell: (refund) => refund.requestedByName,
    },
    {
      title: terms.status,
      width: 150,
      cell: (refund) => (
        <Text weight="medium" color={tones[REFUND_LOOKS[refund.status].tone].text}>
          {whereabouts(refund)}
        </Text>
      ),
    },
    {
      title: terms.bankRef,
      width: 140,
      optional: 3,
      cell: ({ bankRef }) => (
        <Identifier weight="regular" color={colors.grey}>
          {bankRef ?? '–'}
        </Identifier>
      ),
    },
    {
      title: terms.amount,
      width: 110,
      align: 'right',
      amountOf: ({ amount }) => amount,
      cell: (refund) => <RefundAmount refund={refund} />,
    },
  ];
}
