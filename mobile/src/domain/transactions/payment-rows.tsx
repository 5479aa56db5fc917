import { dayOf, isCaptured } from '@merchant-payments/core';
import type { Transaction } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { type Column, Money, Note, type RowContent, Text, TwoLines } from '@/components';
import { METHOD_ICONS, PAYMENT_STATUS_TONES } from '@/constants/icons';
import { termTexts } from '@/constants/texts/terms';
import { transactionTexts } from '@/constants/texts/transactions';
import { useBranches } from '@/lib/branches';
import { useFormat } from '@/lib/format';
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

export function usePaymentRow(): (payment: Transaction) => RowContent {
  const terms = useTexts(termTexts);
  const format = useFormat();
  return (payment) => {
    const tone = PAYMENT_STATUS_TONES[payment.status];
    return {
      icon: METHOD_ICONS[payment.method],
      tone,
      title: payment.orderId,
      subtitle: (
        <Text variant="label" color={tones[tone].text} numberOfLines={1}>
          {terms.paymentStatuses[payment.status]}
          <Note>{` · ${cardEnding(payment) ?? terms.methods[payment.method]}`}</Note>
        </Text>
      ),
      value: amountOf(payment),
      note: format.when(payment.createdAt),
    };
  };
}

export function usePaymentColumns(): Column<Transaction>[] {
  const t = useTexts(transactionTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const { branches, branchName } = useBranches();
  const whereAndHow = (payment: Transaction): string =>
    [cardEnding(payment), branches.length > 1 && branchName(payment.branchId)].filter(Boolean).join(' · ');
  const amountOverFee = (payment: Transaction): ReactElement => (
    <>
      {amountOf(payment)}
      {isCaptured(payment.status) && <Note tabular>{`${terms.fee} ${format.money(payment.fee)}`}</Note>}
    </>
  );
  return [
    {
      title: terms.time,
      width: 88,
      cell: ({ createdAt }) => (
        <TwoLines title={format.time(createdAt)} subtitle={format.day(dayOf(createdAt))} />
      ),
    },
    {
      title: t.order,
      width: 135,
      cell: (payment) => <TwoLines title={payment.orderId} subtitle={payment.gatewayRef} />,
    },
    {
      title: terms.method,
      width: 160,
      optional: 1,
      cell: (payment) => (
        <TwoLines
          title={<Text numberOfLines={1}>{terms.methods[payment.method]}</Text>}
          subtitle={whereAndHow(payment) || undefined}
        />
      ),
    },
    { title: terms.status, width: 122, cell: (payment) => <PaymentStatusBadge status={payment.status} /> },
    { title: terms.amount, width: 128, align: 'right', cell: amountOverFee },
    {
      title: terms.net,
      width: 120,
      align: 'right',
      optional: 2,
      cell: ({ status, net }) => (isCaptured(status) ? <Money amount={net} weight="regular" /> : '–'),
    },
  ];
}
