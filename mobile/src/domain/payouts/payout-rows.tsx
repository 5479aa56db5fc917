import { type Day, type PayoutStatus, sumMoney } from '@merchant-payments/core';
import type { Settlement } from '@merchant-payments/core/api';
import { type Column, Identifier, Money, Note, type RowContent, StatusBadge, Text } from '@/components';
import type { IconName } from '@/constants/icons';
import { arrivalTexts } from '@/constants/texts/arrival';
import { payoutTexts } from '@/constants/texts/payouts';
import { termTexts } from '@/constants/texts/terms';
import { useArrivalWords } from '@/lib/arrival';
import { useBranches } from '@/lib/branches';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { colors, type Tone, tones } from '@/themes';
import { signedTerms } from './terms';

/** The status, told apart where its word alone would mislead. */
export type PayoutState = PayoutStatus | 'overdue' | 'nothingToPay' | 'offset';

export function stateOf({ status, expectedOn, amountDue, overdue }: Settlement): PayoutState {
  if (status === 'held') return status;
  // Only a branch's line of an aggregate can be below zero and not held.
  if (amountDue < 0) return 'offset';
  if (status === 'expected' && !expectedOn) return 'nothingToPay';
  return overdue ? 'overdue' : status;
}

const LOOKS: Record<PayoutState, { icon: IconName; tone: Tone }> = {
  expected: { icon: 'time-outline', tone: 'warning' },
  paid: { icon: 'checkmark-outline', tone: 'positive' },
  held: { icon: 'pause-outline', tone: 'negative' },
  overdue: { icon: 'alert-outline', tone: 'negative' },
  nothingToPay: { icon: 'remove-outline', tone: 'neutral' },
  offset: { icon: 'git-merge-outline', tone: 'neutral' },
};

interface PayoutWords {
  icon: IconName;
  tone: Tone;
  status: string;
  /** Whose payout it is. */
  owner: string;
  arrival: string | undefined;
}

export function usePayoutWords(): (payout: Settlement) => PayoutWords {
  const t = useTexts(payoutTexts);
  const terms = useTexts(termTexts);
  const { scopeName } = useBranches();
  const { overdue, nothingToPay } = useTexts(arrivalTexts);
  const arrivalOf = useArrivalWords();
  const names: Record<PayoutState, string> = {
    ...terms.payoutStatuses,
    overdue,
    nothingToPay,
    offset: t.offset,
  };
  return (payout) => {
    const state = stateOf(payout);
    return {
      ...LOOKS[state],
      status: names[state],
      owner: payout.partOfAggregate ? t.partOfAggregate : scopeName(payout.branchId),
      arrival: state === 'offset' ? undefined : arrivalOf(payout),
    };
  };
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
  const statusOf = (payout: Settlement): string =>
    payout.final ? wordsOf(payout).status : `${wordsOf(payout).status} · ${t.running}`;
  const datedStatusOf = (payout: Settlement): string =>
    payout.paidOn ? `${statusOf(payout)} · ${format.shortDay(payout.paidOn)}` : statusOf(payout);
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
      const { icon, tone, owner, arrival } = wordsOf(payout);
      return {
        icon,
        tone,
        title: grouped ? owner : format.day(payout.periodDate),
        subtitle: (
          <Text variant="label" color={tones[tone].text}>
            {statusOf(payout)}
            {!grouped && <Note>{` · ${owner}`}</Note>}
          </Text>
        ),
        value: <Money amount={payout.amountDue} />,
        note: arrival,
      };
    },
    columns: [
      ...(grouped ? [] : [day]),
      {
        title: t.paidTo,
        width: 145,
        cell: (payout) => <Text weight={grouped ? 'medium' : 'regular'}>{wordsOf(payout).owner}</Text>,
      },
      {
        title: terms.status,
        width: 150,
        cell: (payout) => <StatusBadge label={datedStatusOf(payout)} tone={wordsOf(payout).tone} />,
      },
      {
        title: t.transfer,
        width: 160,
        optional: 1,
        under: terms.status,
        cell: (payout) =>
          payout.bankRef ? (
            <Identifier weight="regular" color={colors.grey}>
              {payout.bankRef}
            </Identifier>
          ) : (
            (wordsOf(payout).arrival ?? '')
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
        width: 110,
        align: 'right',
        amountOf: (payout) => payout.amountDue,
        cell: (payout) => <Money amount={payout.amountDue} />,
      },
    ],
  };
}
