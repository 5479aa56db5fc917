import type { Transaction, TransactionDetail } from '@merchant-payments/core/api';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Identifier, Notice, Row, Text } from '@/components';
import { transactionTexts } from '@/constants/texts/transactions';
import { useAddress } from '@/lib/address';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { colors, space } from '@/themes';
import { usePaymentRow } from '../payment-rows';
import { chargesOf, otherTriesOf } from './outcome';

interface Props {
  payment: TransactionDetail;
}

function Listed({
  title,
  payments,
  children,
}: {
  title: string;
  payments: Transaction[];
  children: ReactNode;
}): ReactElement | null {
  const format = useFormat();
  const [params] = useAddress();
  const rowOf = usePaymentRow();
  if (payments.length === 0) return null;
  return (
    <Card flush title={title}>
      <View style={styles.answer}>{children}</View>
      {payments.map((payment) => (
        <Row
          key={payment.id}
          {...rowOf(payment)}
          icon={undefined}
          title={<Identifier>{payment.gatewayRef}</Identifier>}
          note={format.when(payment.createdAt)}
          to={{ screen: 'transactions', params: { ...params, id: payment.id } }}
        />
      ))}
    </Card>
  );
}

/** Answers "I was charged twice". */
export function AttemptsCard({ payment }: Props): ReactElement {
  const t = useTexts(transactionTexts);
  const tries = otherTriesOf(payment);
  const { taken, kept } = chargesOf(payment);
  return (
    <>
      <Listed title={t.attempts} payments={tries}>
        {kept > 1 ? (
          <Notice tone="warning" title={t.paidRepeatedly(taken)} text={t.paidRepeatedlyHint} />
        ) : (
          <Text color={colors.grey}>{[t.paidNever, t.paidOnce][taken] ?? t.extraRefunded}</Text>
        )}
      </Listed>
      <Listed
        title={t.sameOrderId}
        payments={payment.otherAttempts.filter((other) => !tries.includes(other))}
      >
        <Text color={colors.grey}>{t.sameOrderIdHint}</Text>
      </Listed>
    </>
  );
}

const styles = StyleSheet.create({ answer: { paddingHorizontal: space.lg, paddingBottom: space.xs } });
