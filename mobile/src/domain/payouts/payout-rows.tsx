import { type Day, type PayoutStatus, sumMoney } from '@merchant-payments/core';
import type { Settlement } from '@merchant-payments/core/api';
import { type Column, Identifier, Money, Note, type RowContent, StatusBadge, Text } from '@/components';
import type { IconName } from '@/constants/icons';
import { payoutTexts } from '@/constants/texts/payouts';
import { termTexts } from '@/constants/texts/terms';
import { useBranches } from '@/lib/branches';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { colors, type Tone, tones } from '@/themes';
import { signedTerms } from './terms';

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

/** Whatever is in a payout beside its gross, fees and refunds: adjustments, say, or a balance carried in. */
function otherOf(payout: Settlement): number {
  const { gross, fees, refunds } = signedTerms(payout);
  return sumMoney([payout.amountDue, -gross, -fees, -refunds]);
}

interface Cells {
  dayOf: ((payout: Settlement) => Day) | undefined;
  row(payout: Settlement): RowContent;
  columns: Column<Settlement>[];
}

/** Payouts stand under their day where a day has several, and otherwise each is known by its day. */
export function usePayoutCells(payouts: readonly Settlement[]): Cells {
  const t = useTexts(payoutTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const wordsOf = usePayoutWords();
  const grouped = new Set(payouts.map(({ periodDate }) => periodDate)).size < payouts.length;
  const stateOf = (payout: Settlement): string =>
    payout.final ? wordsOf(payout).status : `${wordsOf(payout).status} · ${t.running}`;
  const day: Column<Settlement> = {
    title: terms.day,
    width: 95,
    cell: ({ periodDate }) => <Text weight="medium">{format.day(periodDate)}</Text>,
  };
  const term = (name: 'gross' | 'fees' | 'refunds', width: number): Column<Settlement> => ({
    title: terms[name],
    width,
    align: 'right',
    optional: 2,
    amountOf: (payout) => signedTerms(payout)[name],
    cell: (payout) => format.money(signedTerms(payout)[name]),
  });
  return {
    dayOf: grouped ? ({ periodDate }) => periodDate : undefined,
    row: (payout) => {
      const { icon, tone, owner } = wordsOf(payout);
      return {
        icon,
        tone,
        title: grouped ? owner : format.day(payout.periodDate),
        subtitle: (
          <Text variant="label" color={tones[tone].text}>
            {stateOf(payout)}
            {!grouped && <Note>{` · ${owner}`}</Note>}
          </Text>
        ),
        value: <Money amount={payout.amountDue} />,
      };
    },
    columns: [
      ...(grouped ? [] : [day]),
      {
        title: t.paidTo,
        width: 150,
        cell: (payout) => <Text weight={grouped ? 'medium' : 'regular'}>{wordsOf(payout).owner}</Text>,
      },
      {
        title: terms.status,
        width: 160,
        cell: (payout) => <StatusBadge label={stateOf(payout)} tone={wordsOf(payout).tone} />,
      },
      {
        title: terms.bankRef,
        width: 125,
        optional: 1,
        cell: ({ bankRef }) => (
          <Identifier weight="regular" color={colors.grey}>
            {bankRef ?? '–'}
          </Identifier>
        ),
      },
      term('gross', 100),
      term('fees', 80),
      term('refunds', 90),
      // With this, a row adds up to its amount due.
      {
        title: t.other,
        width: 90,
        align: 'right',
        optional: 2,
        amountOf: otherOf,
        cell: (payout) => format.money(otherOf(payout)),
      },
      {
        title: t.amountDue,
        width: 125,
        align: 'right',
        amountOf: (payout) => payout.amountDue,
        cell: (payout) => <Money amount={payout.amountDue} />,
      },
    ],
  };
}
