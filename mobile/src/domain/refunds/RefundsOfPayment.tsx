import type { Refund, TransactionDetail } from '@merchant-payments/core/api';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Note, Text, Touchable } from '@/components';
import { termTexts } from '@/constants/texts/terms';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { colors, space, tones } from '@/themes';
import { REFUND_LOOKS, useWhereabouts } from './refund-looks';
import { RefundAmount } from './RefundAmount';
import { useRequests } from './requests';
import { useResultsSeen } from './results';
import { UnconfirmedRequests } from './UnconfirmedRequests';

interface Props {
  payment: TransactionDetail;
}

/** A payment's refunds, and any request for it that got no reply. Nothing if there are none. */
export function RefundsOfPayment({ payment: { id, refunds } }: Props): ReactElement {
  const terms = useTexts(termTexts);
  useResultsSeen(id);
  const isRecovered = useRequests((state) => state.recoveredFor === id);
  useEffect(() => {
    if (isRecovered) useRequests.setState({ recoveredFor: undefined });
  }, [isRecovered]);
  return (
    <>
      <UnconfirmedRequests transactionId={id} />
      {refunds.length > 0 && (
        <Card flush title={terms.refunds} testID="refunds-of-payment">
          {refunds.map((refund) => (
            <RefundLine key={refund.id} refund={refund} />
          ))}
        </Card>
      )}
    </>
  );
}

function RefundLine({ refund }: { refund: Refund }): ReactElement {
  const terms = useTexts(termTexts);
  const format = useFormat();
  const whereabouts = useWhereabouts();
  const { icon, tone } = REFUND_LOOKS[refund.status];
  const facts = [refund.requestedByName, format.when(refund.createdAt)];
  return (
    <Touchable to={{ screen: 'refunds', params: { id: refund.id } }} style={styles.line}>
      <View style={styles.head}>
        <Icon name={icon} size={18} color={tones[tone].text} />
        <Text weight="medium" color={tones[tone].text} style={styles.status}>
          {whereabouts(refund)}
        </Text>
        <RefundAmount refund={refund} />
      </View>
      <Text>{refund.reason}</Text>
      <Note>
        {facts.join(' · ')}
        {!!refund.bankRef && `\n${terms.bankRef}: ${refund.bankRef}`}
      </Note>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  status: { flex: 1 },
});
