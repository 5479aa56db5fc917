import { isCaptured } from '@merchant-payments/core';
import type { Transaction } from '@merchant-payments/core/api';
import { type ReactElement, useCallback, useMemo } from 'react';
import { type Column, Identifier, Money, Note, type RowContent, Text, useTimeColumn } from '@/components';
import { METHOD_ICONS, PAYMENT_STATUS_TONES } from '@/constants/icons';
import { termTexts } from '@/constants/texts/terms';
import { transactionTexts } from '@/constants/texts/transactions';
import { useBranches } from '@/lib/branches';
import { useFormat } from '@/lib/format';
import { useLayout } from '@/lib/layout';
import { useTexts } from '@/lib/texts';
import { colors, tones } from '@/themes';
import { PaymentStatusBadge } from './PaymentStatusBadge';

export function cardEnding({ cardMasked }: Transaction): string | undefined {
  return cardMasked ? `••${cardMasked.slice(-4)}` : undefined;
}

/** Money that was not taken is grey, so that it is not added up by eye. */
function amountOf({ amount, status }: Transaction): ReactElement {
  return isCaptured(status) ? (
    <Money amount={amount} color={colors.green} />
  ) : (
    <Money amount={amount} color={colors.grey} weight="regular" />
  );
}

/** `isByDay`: the rows stand under their day, so each needs only its time. */
export function usePaymentRow(isByDay = true): (payment: Transaction) => RowContent {
  const terms = useTexts(termTexts);
  const format = useFormat();
  return useCallback(
    (payment) => {
      const tone = PAYMENT_STATUS_TONES[payment.status];
      return {
        icon: METHOD_ICONS[payment.method],
        tone,
        title: <Identifier>{payment.orderId}</Identifier>,
        subtitle: (
          <Text variant="label" color={tones[tone].text}>
            {terms.paymentStatuses[payment.status]}
            <Note>{` · ${cardEnding(payment) ?? terms.methods[payment.method]}`}</Note>
          </Text>
        ),
        value: amountOf(payment),
        note: (isByDay ? format.time : format.when)(payment.createdAt),
      };
    },
    [terms, format, isByDay],
  );
}

export function usePaymentColumns(isByDay: boolean): Column<Transaction>[] {
  const t = useTexts(transactionTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const { dense } = useLayout();
  const { branches, branchName } = useBranches();
  const time = useTimeColumn(isByDay);
  return useMemo((): Column<Transaction>[] => {
    const branch: Column<Transaction> = {
      title: terms.branch,
      width: 150,
      optional: 2,
      // A finger's rows have the height for a second line anyway.
      under: dense ? undefined : terms.orderId,
      cell: (payment) => branchName(payment.branchId),
    };
    const ifTaken = (field: 'fee' | 'net', width: number, optional: number): Column<Transaction> => ({
      title: terms[field],
      width,
      align: 'right',
      amountOf: (payment) => payment[field],
      optional,
      cell: (payment) => (isCaptured(payment.status) ? format.money(payment[field]) : '–'),
    });
    return [
      time,
      { title: terms.orderId, width: 135, cell: (payment) => <Identifier>{payment.orderId}</Identifier> },
      {
        title: terms.gatewayRef,
        width: 150,
        optional: 4,
        cell: (payment) => (
          <Identifier weight="regular" color={colors.grey}>
            {payment.gatewayRef}
          </Identifier>
        ),
      },
      ...(branches.length > 1 ? [branch] : []),
      { title: terms.method, width: 120, cell: (payment) => terms.methods[payment.method] },
      { title: t.card, width: 58, optional: 1, under: terms.method, cell: cardEnding },
      { title: terms.status, width: 125, cell: (payment) => <PaymentStatusBadge status={payment.status} /> },
      { title: terms.amount, width: 110, align: 'right', amountOf: ({ amount }) => amount, cell: amountOf },
      ifTaken('fee', 80, 3),
      ifTaken('net', 110, 3),
    ];
  }, [t, terms, format, dense, branches, branchName, time]);
}
