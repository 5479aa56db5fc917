import type { TransactionDetail } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConfirmSheet, Figure, KeyValue, Text } from '@/components';
import { refundTexts } from '@/constants/texts/refunds';
import { termTexts } from '@/constants/texts/terms';
import { useOnline } from '@/lib/connection';
import { today, useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { colors, space } from '@/themes';
import type { RefundFormState } from './use-refund-form';

interface Props {
  payment: TransactionDetail;
  form: RefundFormState;
}

export function ConfirmRefund({ payment, form }: Props): ReactElement {
  const t = useTexts(refundTexts).form;
  const terms = useTexts(termTexts);
  const format = useFormat();
  const online = useOnline();
  const amount = format.money(form.amount);
  const method = terms.methods[payment.method];
  return (
    <ConfirmSheet
      open={form.step !== 'editing'}
      title={t.confirmTitle}
      confirmLabel={t.confirm(amount)}
      busy={form.step !== 'confirming'}
      disabled={!online}
      error={online ? undefined : t.offline}
      onConfirm={form.send}
      onClose={form.edit}
    >
      <Figure variant="hero">{amount}</Figure>
      <View style={styles.facts}>
        <KeyValue label={t.to}>
          <Text weight="medium" tabular={!!payment.cardMasked}>
            {payment.cardMasked ?? method}
          </Text>
        </KeyValue>
        {!!payment.cardMasked && <KeyValue label={terms.method}>{method}</KeyValue>}
        <KeyValue label={terms.orderId}>{payment.orderId}</KeyValue>
        <KeyValue label={t.reason}>{form.values.reason.trim()}</KeyValue>
      </View>
      <Text color={colors.grey}>
        {t.cannotUndo} {t.effect(format.shortDay(today()), format.money(payment.fee))}
      </Text>
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({ facts: { gap: space.sm } });
