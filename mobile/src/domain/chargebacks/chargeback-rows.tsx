import { dayOf } from '@merchant-payments/core';
import type { Chargeback } from '@merchant-payments/core/api';
import { type Column, Identifier, Money, type RowContent, StatusBadge, Text } from '@/components';
import { chargebackTexts } from '@/constants/texts/chargebacks';
import { termTexts } from '@/constants/texts/terms';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { colors, tones } from '@/themes';
import { useStanding } from './chargeback-looks';

export function useChargebackRow(): (chargeback: Chargeback) => RowContent {
  const format = useFormat();
  const standingOf = useStanding();
  return (chargeback) => {
    const { icon, tone, label, deadline } = standingOf(chargeback);
    return {
      icon,
      tone,
      title: <Identifier>{chargeback.orderId}</Identifier>,
      subtitle: (
        <Text variant="label" color={tones[tone].text}>
          {deadline?.day ?? label}
        </Text>
      ),
      value: <Money amount={chargeback.amount} />,
      note: deadline?.left ?? format.when(chargeback.createdAt),
    };
  };
}

export function useChargebackColumns(): Column<Chargeback>[] {
  const t = useTexts(chargebackTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const standingOf = useStanding();
  return [
    { title: terms.orderId, width: 160, cell: ({ orderId }) => <Identifier>{orderId}</Identifier> },
    { title: t.reason, width: 320, optional: 2, under: terms.orderId, cell: ({ reason }) => reason },
    {
      title: t.received,
      width: 90,
      optional: 1,
      under: terms.status,
      cell: ({ createdAt }) => format.day(dayOf(createdAt)),
    },
    {
      title: terms.status,
      width: 140,
      cell: (chargeback) => {
        const { label, tone } = standingOf(chargeback);
        return <StatusBadge label={label} tone={tone} />;
      },
    },
    {
      title: t.answerBy,
      width: 135,
      cell: (chargeback) => {
        const { deadline, tone } = standingOf(chargeback);
        const words = [format.shortDay(chargeback.respondBy), deadline?.left].filter(Boolean).join(' · ');
        return <Text color={deadline ? tones[tone].text : colors.grey}>{words}</Text>;
      },
    },
    { title: terms.fee, width: 90, align: 'right', optional: 3, cell: ({ fee }) => format.money(fee) },
    {
      title: terms.amount,
      width: 105,
      align: 'right',
      amountOf: ({ amount }) => amount,
      cell: ({ amount }) => <Money amount={amount} />,
    },
  ];
}
