import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Notice } from '@/components';
import { refundTexts } from '@/constants/texts/refunds';
import { useOnline } from '@/lib/connection';
import { useFormat } from '@/lib/format';
import { useUser } from '@/lib/session';
import { useTexts } from '@/lib/texts';
import { space } from '@/themes';
import { updateRequest, useRequests } from './requests';

interface Props {
  /** Only this payment's. Without it, all of this device's. */
  transactionId?: string;
  /** Inside the form, whose own button sends again. */
  inForm?: boolean;
}

/** Requests that got no reply: being looked up, or known not to have arrived and on offer to send again. */
export function UnconfirmedRequests({ transactionId, inForm }: Props): ReactNode {
  const t = useTexts(refundTexts);
  const format = useFormat();
  const userId = useUser().id;
  const online = useOnline();
  const { requests = [], phases } = useRequests();
  return requests
    .filter((one) => !one.refundId && !one.discarded && phases[one.key] !== 'sending')
    .filter((one) => transactionId === undefined || one.transactionId === transactionId)
    .map(({ key, orderId, transactionId: id, ...request }) => {
      const amount = format.money(request.amount);
      if (phases[key] !== 'unsent')
        return (
          <Notice key={key} tone="warning" icon="sync" title={t.checking(amount)} text={t.checkingHint} />
        );
      return (
        <Notice key={key} tone="warning" title={t.unsent(amount)} text={t.unsentHint(orderId)}>
          {!inForm && (
            <View style={styles.buttons}>
              <Button
                kind="secondary"
                icon="arrow-undo-outline"
                label={t.sendAgain}
                disabled={!online}
                to={{ screen: 'transactions', params: { id, refund: '1' } }}
              />
              <Button
                kind="plain"
                label={t.discard}
                onPress={() => updateRequest(userId, key, { discarded: true })}
              />
            </View>
          )}
        </Notice>
      );
    });
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, paddingTop: space.xs },
});
