import { dayOf, type DiscrepancyKind, type PaymentStatus, periodLength } from '@merchant-payments/core';
import type { Discrepancy } from '@merchant-payments/core/api';
import type { ReactNode } from 'react';
import { type Column, Money, type RowContent, Text } from '@/components';
import type { IconName } from '@/constants/icons';
import { discrepancyTexts } from '@/constants/texts/discrepancies';
import { termTexts } from '@/constants/texts/terms';
import { today, useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { colors } from '@/themes';

const KIND_ICONS: Record<DiscrepancyKind, IconName> = {
  amount_mismatch: 'swap-horizontal-outline',
  status_mismatch: 'git-compare-outline',
  missing_in_bank: 'business-outline',
  missing_in_unit: 'help-outline',
};

/** Its age while it is open, and then how it was resolved. */
export function useStateWords(): (discrepancy: Discrepancy) => string {
  const t = useTexts(discrepancyTexts);
  const terms = useTexts(termTexts);
  return ({ resolution, detectedAt }) => {
    if (resolution) return resolution === 'note' ? terms.resolved : t.resolvedItself;
    return t.age(periodLength({ from: dayOf(detectedAt), to: today() }) - 1);
  };
}

interface Cells {
  row(discrepancy: Discrepancy): RowContent;
  columns: Column<Discrepancy>[];
}

export function useDiscrepancyCells(): Cells {
  const t = useTexts(discrepancyTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const stateWords = useStateWords();
  const atStake = ({ amountAtStake, resolved }: Discrepancy): ReactNode => (
    <Money amount={amountAtStake} color={resolved ? colors.ink : colors.red} />
  );
  const side = (item: Discrepancy, amount: number | null, status: PaymentStatus | null): ReactNode => {
    if (amount === null) return <Text color={colors.grey}>{t.noRecord}</Text>;
    return item.kind === 'status_mismatch' && status ? terms.paymentStatuses[status] : format.money(amount);
  };
  return {
    row: (item) => ({
      icon: item.resolved ? 'checkmark' : KIND_ICONS[item.kind],
      tone: item.resolved ? 'neutral' : 'negative',
      title: <Text weight="medium">{t.causes[item.cause].title}</Text>,
      subtitle: `${format.shortDay(item.day)} · ${item.gatewayRef}`,
      value: atStake(item),
      note: stateWords(item),
    }),
    columns: [
      { title: terms.day, width: 90, cell: (item) => format.day(item.day) },
      {
        title: t.title,
        width: 230,
        cell: (item) => <Text weight="medium">{t.causes[item.cause].title}</Text>,
      },
      { title: terms.gatewayRef, width: 145, optional: 1, under: t.title, cell: (item) => item.gatewayRef },
      { title: terms.status, width: 110, optional: 1, under: terms.day, cell: stateWords },
      {
        title: t.ours,
        width: 115,
        align: 'right',
        optional: 2,
        cell: (item) => side(item, item.unitAmount, item.unitStatus),
      },
      {
        title: t.bank,
        width: 115,
        align: 'right',
        optional: 2,
        cell: (item) => side(item, item.bankAmount, item.bankStatus),
      },
      { title: t.atStake, width: 110, align: 'right', cell: atStake },
    ],
  };
}
