import { netOf } from '@merchant-payments/core';
import type { TransactionDetail } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, KeyValue, Money, Note, Text, Touchable } from '@/components';
import { feeTexts } from '@/constants/texts/fees';
import { termTexts } from '@/constants/texts/terms';
import { transactionTexts } from '@/constants/texts/transactions';
import { feeSum } from '@/domain/fees/price-words';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { colors, radius, space } from '@/themes';

interface Props {
  payment: TransactionDetail;
}

export function FeeCard({ payment }: Props): ReactElement {
  const t = useTexts(transactionTexts);
  const terms = useTexts(termTexts);
  const { vatWithin } = useTexts(feeTexts);
  const format = useFormat();
  const { amount, fee, feeVat, net, refundedAmount, ratePermille, fixedFee, vatPercent } = payment;
  return (
    <Card title={t.feeTitle} style={styles.card}>
      <KeyValue label={terms.amount}>
        <Money amount={amount} weight="regular" />
      </KeyValue>
      <KeyValue label={terms.fee}>
        <Money amount={-fee} weight="regular" color={colors.ink} />
      </KeyValue>
      {ratePermille === null || fixedFee === null ? (
        <Note>{t.noFee}</Note>
      ) : (
        <Touchable to={{ screen: 'fees', params: { scope: payment.branchId } }} style={styles.sum}>
          <View style={styles.words}>
            <Text tabular weight="medium">
              {feeSum(format, amount, { ratePermille, fixedFee }, fee)}
            </Text>
            {feeVat !== null && vatPercent !== null && (
              <Note>{vatWithin(format.decimal(vatPercent), format.money(feeVat))}</Note>
            )}
            <Note>{t.feeNote}</Note>
          </View>
          <Icon name="chevron-forward" size={16} />
        </Touchable>
      )}
      <KeyValue total label={terms.net}>
        <Money amount={net} weight="bold" />
      </KeyValue>
      {refundedAmount > 0 && (
        <>
          <KeyValue label={t.refunded}>
            <Money amount={-refundedAmount} weight="regular" color={colors.ink} />
          </KeyValue>
          <KeyValue total label={t.afterRefunds}>
            <Money amount={netOf(amount, fee, refundedAmount)} weight="bold" />
          </KeyValue>
          <Note>{t.feeKept}</Note>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  sum: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.button,
    backgroundColor: colors.ground,
  },
  words: { flex: 1, gap: space.xxs },
});
