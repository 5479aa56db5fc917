import type { TransactionDetail } from '@merchant-payments/core/api';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyValue, Notice, Text } from '@/components';
import { refundRequestTexts } from '@/constants/texts/refund-requests';
import { termTexts } from '@/constants/texts/terms';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { space } from '@/themes';
import { useApprovalsOf } from './approvals/queries';
import { refundsSince, useDeeds } from './deeds';

interface Props {
  payment: TransactionDetail;
}

/** Says so if the bank's file denies that it took this money, or all of it. */
export function BankDenial({ payment }: Props): ReactNode {
  const t = useTexts(refundRequestTexts).denial;
  const format = useFormat();
  // One that was closed with a note leaves the bank's file as it is.
  const standing = payment.discrepancies.filter(({ state }) => state !== 'ended');
  const denials = standing.flatMap(({ cause, bankAmount }) => {
    if (cause === 'failed_at_bank') return t.failed;
    if (cause === 'payment_not_listed') return t.notListed;
    const isShort = cause === 'amount_differs' && bankAmount !== null && bankAmount < payment.amount;
    return isShort ? t.less(format.money(bankAmount)) : [];
  });
  return denials.length > 0 && <Notice tone="negative" title={denials[0]} text={t.hint} />;
}

/** What has been refunded or asked for already, apart from the request in hand. */
export function EarlierRefunds({ payment, except }: Props & { except?: string }): ReactNode {
  const t = useTexts(refundRequestTexts);
  const format = useFormat();
  const deeds = useDeeds();
  const waiting = useApprovalsOf(payment.id).filter(
    ({ id, status }) => status === 'waiting' && id !== except,
  );
  const lines = [
    ...waiting.map((one) =>
      t.hasAsked(one.requestedByName, format.money(one.amount), format.when(one.createdAt)),
    ),
    ...deeds(refundsSince(payment, 0)),
  ];
  return (
    lines.length > 0 && (
      <Notice tone="warning" icon="arrow-undo-outline" title={t.earlierRefunds}>
        {lines.map((line, index) => (
          <Text key={index}>{line}</Text>
        ))}
      </Notice>
    )
  );
}

/** Where a refund goes and why, as whoever confirms it sees it. */
export function RefundFacts({ payment, reason }: Props & { reason: string }): ReactElement {
  const t = useTexts(refundRequestTexts);
  const terms = useTexts(termTexts);
  const method = terms.methods[payment.method];
  return (
    <View style={styles.facts}>
      <KeyValue label={t.to}>
        <Text weight="medium" tabular={!!payment.cardMasked}>
          {payment.cardMasked ?? method}
        </Text>
      </KeyValue>
      {!!payment.cardMasked && <KeyValue label={terms.method}>{method}</KeyValue>}
      <KeyValue label={terms.orderId}>{payment.orderId}</KeyValue>
      <KeyValue label={t.reason}>{reason}</KeyValue>
    </View>
  );
}

const styles = StyleSheet.create({ facts: { gap: space.sm } });
