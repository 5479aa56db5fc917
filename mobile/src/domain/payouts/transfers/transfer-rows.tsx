import type { TransferStatus } from '@merchant-payments/core';
import type { Transfer } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { type Column, Identifier, Money, type RowContent, StatusBadge, Text } from '@/components';
import type { IconName } from '@/constants/icons';
import { payoutTexts } from '@/constants/texts/payouts';
import { termTexts } from '@/constants/texts/terms';
import { transferTexts } from '@/constants/texts/transfers';
import { useBranches } from '@/lib/branches';
import { useTexts } from '@/lib/texts';
import { colors, type Tone, tones } from '@/themes';

export const TRANSFER_LOOKS: Record<TransferStatus, { icon: IconName; tone: Tone }> = {
  in_transit: { icon: 'paper-plane-outline', tone: 'warning' },
  paid: { icon: 'checkmark-outline', tone: 'positive' },
  returned: { icon: 'return-up-back-outline', tone: 'negative' },
};

interface TransferWords {
  icon: IconName;
  tone: Tone;
  status: string;
  owner: string;
  account: string;
}

export function useTransferWords(): (transfer: Transfer) => TransferWords {
  const t = useTexts(transferTexts);
  const { offset } = useTexts(payoutTexts);
  const { scopeName } = useBranches();
  return ({ status, amount, branchId, partOfAggregate, bankName, bankAccountMasked }) => ({
    ...TRANSFER_LOOKS[status],
    status: status === 'paid' && amount < 0 ? offset : t.statuses[status],
    owner: partOfAggregate ? t.partOfAggregate : scopeName(branchId),
    account: [bankName, bankAccountMasked].filter(Boolean).join(' '),
  });
}

function Amount({ transfer: { amount, status } }: { transfer: Transfer }): ReactElement {
  return <Money amount={amount} struck={status === 'returned'} />;
}

const quiet = (text: string | null): ReactElement => (
  <Identifier weight="regular" color={colors.grey}>
    {text ?? '–'}
  </Identifier>
);

export function useTransferCells(): { row(transfer: Transfer): RowContent; columns: Column<Transfer>[] } {
  const t = useTexts(transferTexts);
  const terms = useTexts(termTexts);
  const { paidTo } = useTexts(payoutTexts);
  const wordsOf = useTransferWords();
  return {
    row: (transfer) => {
      const { icon, tone, status, owner } = wordsOf(transfer);
      return {
        icon,
        tone,
        title: owner,
        subtitle: transfer.bankRef && quiet(transfer.bankRef),
        value: <Amount transfer={transfer} />,
        note: (
          <Text variant="label" color={tones[tone].text}>
            {status}
          </Text>
        ),
      };
    },
    columns: [
      {
        title: paidTo,
        width: 160,
        cell: (transfer) => <Text weight="medium">{wordsOf(transfer).owner}</Text>,
      },
      {
        title: terms.status,
        width: 110,
        cell: (transfer) => <StatusBadge label={wordsOf(transfer).status} tone={wordsOf(transfer).tone} />,
      },
      { title: terms.bankRef, width: 150, cell: ({ bankRef }) => quiet(bankRef) },
      { title: t.account, width: 170, optional: 1, cell: (transfer) => wordsOf(transfer).account || '–' },
      // The rest of a memo repeats the payee and the days.
      { title: t.memo, width: 150, optional: 2, cell: ({ memo }) => quiet(memo?.split(' ')[0] ?? null) },
      { title: terms.amount, width: 125, align: 'right', cell: (transfer) => <Amount transfer={transfer} /> },
    ],
  };
}
