import { isCaptured } from '@merchant-payments/core';
import type { TransactionDetail } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, CircledIcon, Figure, KeyValue, Note, Text } from '@/components';
import { METHOD_ICONS, PAYMENT_STATUS_TONES } from '@/constants/icons';
import { outcomeTexts } from '@/constants/texts/payment-outcomes';
import { termTexts } from '@/constants/texts/terms';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { colors, radius, space, tones } from '@/themes';
import { PaymentStatusBadge } from '../PaymentStatusBadge';
import { cardEnding } from '../payment-rows';
import { adviceOf, causeOf, moneyStateOf } from './outcome';

interface Props {
  payment: TransactionDetail;
}

function WhyNotPaid({ payment }: Props): ReactElement {
  const t = useTexts(outcomeTexts);
  const money = moneyStateOf(payment);
  const { text, tint } = tones[payment.status === 'pending' ? 'warning' : 'negative'];
  return (
    <View style={[styles.why, { backgroundColor: tint }]}>
      <Text weight="bold" color={text}>
        {t.causes[causeOf(payment)]}
      </Text>
      <View style={[styles.quote, { borderColor: text }]}>
        <Note weight="medium">{t.tellCustomer}</Note>
        <Text>{`“${t.advice[adviceOf(payment)]} ${t.money[money]}”`}</Text>
      </View>
      {money === 'inDoubt' && <Text weight="medium">{t.askForReversal}</Text>}
    </View>
  );
}

/** What a cashier needs without scrolling: how much, whether it was paid, and if not, what to say. */
export function VerdictCard({ payment }: Props): ReactElement {
  const terms = useTexts(termTexts);
  const format = useFormat();
  const captured = isCaptured(payment.status);
  return (
    <Card>
      <View style={styles.head}>
        <CircledIcon name={METHOD_ICONS[payment.method]} tone={PAYMENT_STATUS_TONES[payment.status]} />
        <View style={styles.words}>
          <Text weight="medium">
            {[terms.methods[payment.method], cardEnding(payment)].filter(Boolean).join(' ')}
          </Text>
          <Note>{format.dateTime(payment.createdAt)}</Note>
        </View>
      </View>
      <View aria-live="polite" style={styles.verdict}>
        <Figure variant="hero" color={captured ? colors.ink : colors.grey}>
          {format.money(payment.amount)}
        </Figure>
        <PaymentStatusBadge status={payment.status} />
      </View>
      {!captured && <WhyNotPaid payment={payment} />}
      <View style={styles.references}>
        <KeyValue copyable label={terms.orderId}>
          {payment.orderId}
        </KeyValue>
        <KeyValue copyable label={terms.gatewayRef}>
          {payment.gatewayRef}
        </KeyValue>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: space.xxs },
  verdict: { gap: space.xs },
  why: { gap: space.sm, padding: space.md, borderRadius: radius.input },
  quote: { gap: space.xxs, paddingLeft: space.md, borderLeftWidth: 2 },
  references: { gap: space.lg, paddingTop: space.md, borderTopWidth: 1, borderColor: colors.line },
});
