import type { DiscrepancyKind, PaymentStatus } from '@merchant-payments/core';
import type { Discrepancy } from '@merchant-payments/core/api';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Column, Icon, Money, type RowContent, StatusBadge, Text } from '@/components';
import type { IconName } from '@/constants/icons';
import { discrepancyTexts } from '@/constants/texts/discrepancies';
import { caseTexts } from '@/constants/texts/discrepancy-cases';
import { termTexts } from '@/constants/texts/terms';
import { useCaseWords } from '@/domain/checks/case-words';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { colors, space } from '@/themes';
import type { Choice } from './use-choice';

const KIND_ICONS: Record<DiscrepancyKind, IconName> = {
  amount_mismatch: 'swap-horizontal-outline',
  status_mismatch: 'git-compare-outline',
  missing_in_bank: 'business-outline',
  missing_in_unit: 'help-outline',
};

function Tick({ chosen }: { chosen: boolean }): ReactElement {
  const t = useTexts(caseTexts);
  return (
    <View role="img" aria-label={chosen ? t.chosen : t.notChosen}>
      <Icon
        name={chosen ? 'checkbox' : 'square-outline'}
        size={22}
        color={chosen ? colors.green : colors.grey}
      />
    </View>
  );
}

interface Cells {
  row(discrepancy: Discrepancy): RowContent;
  columns: Column<Discrepancy>[];
}

export function useDiscrepancyCells(choice: Choice): Cells {
  const t = useTexts(discrepancyTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const words = useCaseWords();
  const withTick = (item: Discrepancy, text: ReactElement): ReactElement =>
    choice.isChoosing ? (
      <View style={styles.ticked}>
        <Tick chosen={choice.chosen.has(item.id)} />
        {text}
      </View>
    ) : (
      text
    );
  const ageOf = (item: Discrepancy): string => (item.resolved ? '' : words.age(item));
  const atStake = ({ amountAtStake, resolved }: Discrepancy): ReactNode => (
    <Money amount={amountAtStake} color={resolved ? colors.ink : colors.red} />
  );
  const side = (item: Discrepancy, amount: number | null, status: PaymentStatus | null): ReactNode => {
    if (amount === null) return <Text color={colors.grey}>{t.noRecord}</Text>;
    const isOfOutcome = item.kind === 'status_mismatch' && item.refundId === null;
    return isOfOutcome && status ? terms.paymentStatuses[status] : format.money(amount);
  };
  const titleOf = ({ cause }: Discrepancy): ReactElement => (
    <Text weight="medium" style={styles.words}>
      {t.causes[cause]}
    </Text>
  );
  return {
    row: (item) => ({
      icon: choice.isChoosing ? undefined : item.ending ? 'checkmark' : KIND_ICONS[item.kind],
      tone: words.state(item).tone,
      title: withTick(item, titleOf(item)),
      subtitle: `${format.shortDay(item.day)} · ${item.gatewayRef}\n${words.state(item).label}`,
      value: atStake(item),
      note: ageOf(item),
    }),
    columns: [
      { title: t.title, width: 200, cell: (item) => withTick(item, titleOf(item)) },
      { title: terms.day, width: 90, optional: 1, under: t.title, cell: (item) => format.day(item.day) },
      { title: terms.gatewayRef, width: 145, optional: 2, under: t.title, cell: (item) => item.gatewayRef },
      { title: t.state, width: 160, cell: (item) => <StatusBadge {...words.state(item)} /> },
      { title: t.ageTitle, width: 90, optional: 2, under: t.state, cell: ageOf },
      {
        title: t.ours,
        width: 115,
        align: 'right',
        optional: 3,
        cell: (item) => side(item, item.unitAmount, item.correction?.before?.status ?? item.unitStatus),
      },
      {
        title: t.bank,
        width: 115,
        align: 'right',
        optional: 3,
        cell: (item) => side(item, item.bankAmount, item.bankStatus),
      },
      { title: t.atStake, width: 110, align: 'right', cell: atStake },
    ],
  };
}

const styles = StyleSheet.create({
  ticked: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flexShrink: 1 },
});
