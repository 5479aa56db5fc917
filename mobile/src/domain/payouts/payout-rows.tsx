import type { PayoutStatus } from '@merchant-payments/core';
import type { Settlement } from '@merchant-payments/core/api';
import { type Column, Money, type RowContent, StatusBadge, Text, TwoLines } from '@/components';
import type { IconName } from '@/constants/icons';
import { payoutTexts } from '@/constants/texts/payouts';
import { termTexts } from '@/constants/texts/terms';
import { useBranches } from '@/lib/branches';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { type Tone, tones } from '@/themes';

const LOOKS: Record<PayoutStatus, { icon: IconName; tone: Tone }> = {
  expected: { icon: 'time-outline', tone: 'warning' },
  paid: { icon: 'checkmark-outline', tone: 'positive' },
  held: { icon: 'pause-outline', tone: 'negative' },
};

interface PayoutWords {
  icon: IconName;
  tone: Tone;
  status: string;
  /** Whose payout it is. */
  owner: string;
}

export function usePayoutWords(): (payout: Settlement) => PayoutWords {
  const t = useTexts(payoutTexts);
  const terms = useTexts(termTexts);
  const { scopeName } = useBranches();
  return ({ status, branchId, partOfAggregate }) => ({
    ...LOOKS[status],
    status: terms.payoutStatuses[status],
    owner: partOfAggregate ? t.partOfAggregate : scopeName(branchId),
  });
}

export function usePayoutRow(): (payout: Settlement) => RowContent {
  const t = useTexts(payoutTexts);
  const format = useFormat();
  const wordsOf = usePayoutWords();
  return (payout) => {
    const { icon, tone, status, owner } = wordsOf(payout);
    return {
      icon,
      tone,
      title: format.day(payout.periodDate),
      subtitle: owner,
      value: <Money amount={payout.amountDue} />,
      note: (
        <Text variant="label" weight="medium" color={tones[tone].text}>
          {payout.final ? status : `${status} · ${t.running}`}
        </Text>
      ),
    };
  };
}

export function usePayoutColumns(): Column<Settlement>[] {
  const t = useTexts(payoutTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const wordsOf = usePayoutWords();
  return [
    {
      title: terms.day,
      width: 100,
      cell: ({ periodDate, final }) => (
        <TwoLines title={format.day(periodDate)} subtitle={final ? format.weekday(periodDate) : t.running} />
      ),
    },
    { title: t.paidTo, width: 130, cell: (payout) => wordsOf(payout).owner },
    {
      title: terms.status,
      width: 100,
      cell: (payout) => <StatusBadge label={wordsOf(payout).status} tone={wordsOf(payout).tone} />,
    },
    { title: terms.bankRef, width: 140, optional: 1, cell: (payout) => payout.bankRef ?? '–' },
    { title: t.amountDue, width: 140, align: 'right', cell: (payout) => <Money amount={payout.amountDue} /> },
  ];
}
