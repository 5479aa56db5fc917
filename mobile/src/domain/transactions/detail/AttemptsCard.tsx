import type { TransactionDetail } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Identifier, Notice, Row, Text } from '@/components';
import { transactionTexts } from '@/constants/texts/transactions';
import { useAddress } from '@/lib/address';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { colors, space } from '@/themes';
import { usePaymentRow } from '../payment-rows';
import { chargesOf } from './outcome';

interface Props {
  payment: TransactionDetail;
}

/** Answers "I was charged twice". */
export function AttemptsCard({ payment }: Props): ReactElement | null {
  const t = useTexts(transactionTexts);
  const format = useFormat();
  const [params] = useAddress();
  const rowOf = usePaymentRow();
  if (payment.otherAttempts.length === 0) return null;
  const { taken, kept } = chargesOf(payment);
  return (
    <Card flush title={t.attempts}>
      <View style={styles.answer}>
        {kept > 1 ? (
          <Notice tone="warning" title={t.paidRepeatedly(taken)} text={t.paidRepeatedlyHint} />
        ) : (
          <Text color={colors.grey}>{[t.paidNever, t.paidOnce][taken] ?? t.extraRefunded}</Text>
        )}
      </View>
      {payment.otherAttempts.map((attempt) => (
        <Row
          key={attempt.id}
          {...rowOf(attempt)}
          icon={undefined}
          title={<Identifier>{attempt.gatewayRef}</Identifier>}
          note={format.when(attempt.createdAt)}
          to={{ screen: 'transactions', params: { ...params, id: attempt.id } }}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ answer: { paddingHorizontal: space.lg, paddingBottom: space.xs } });
