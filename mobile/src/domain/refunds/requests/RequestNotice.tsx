import { errorMessage } from '@merchant-payments/core';
import type { TransactionDetail } from '@merchant-payments/core/api';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Notice } from '@/components';
import { refundNewsTexts } from '@/constants/texts/refund-news';
import { refundRequestTexts } from '@/constants/texts/refund-requests';
import { termTexts } from '@/constants/texts/terms';
import { useCall } from '@/lib/api/hooks';
import { useOnline } from '@/lib/connection';
import { useFormat } from '@/lib/format';
import { useLanguage } from '@/lib/language';
import { useTexts } from '@/lib/texts';
import { space } from '@/themes';
import { refundsSince, useDeeds } from '../deeds';
import { forgetDraft } from './drafts';
import { cameToNothing, isUndecided, type RefundRequest } from './life';
import { move, useRequests } from './store';

interface Props {
  request: RefundRequest;
  /** Undefined while it is not at hand. */
  payment: TransactionDetail | undefined;
  /** The form has its own button to send again, and a list has to name the order. */
  place: 'form' | 'payment' | 'list';
}

/** What is known of a request that has not become a refund, and no more. */
export function RequestNotice({ request, payment, place }: Props): ReactNode {
  const t = useTexts(refundRequestTexts);
  const { order } = useTexts(termTexts);
  const news = useTexts(refundNewsTexts);
  const format = useFormat();
  const language = useLanguage();
  const online = useOnline();
  const deeds = useDeeds();
  const { key, stage, transactionId, orderId } = request;
  const amount = format.money(request.amount);
  const sentences = (...parts: string[]): string =>
    [...(place === 'list' ? [`${order(orderId)}.`] : []), ...parts].join(' ');

  if (stage.state === 'sending')
    return <Notice icon="paper-plane-outline" title={t.sending(amount)} text={sentences(t.sendingHint)} />;
  if (stage.state === 'unknown') {
    return (
      <Notice tone="warning" icon="sync" title={t.unknown(amount)} text={sentences(t.unknownHint)}>
        <Buttons>
          <Button
            kind="outline"
            label={t.stop}
            disabled={!online}
            busy={online && stage.giveUpAtMs === 0}
            onPress={() => move(key, { state: 'unknown', giveUpAtMs: 0 })}
          />
        </Buttons>
      </Notice>
    );
  }
  if (stage.state !== 'refused' && stage.state !== 'not_made') return null;

  const since = payment ? refundsSince(payment, request.refundedAmountSeen) : [];
  const whyRefused = stage.state === 'refused' && t.refusals[stage.refusal.code];
  const cause =
    stage.state === 'not_made' ? t.notMadeHint : whyRefused || errorMessage(stage.refusal, language);
  const discard = (): void => {
    move(key, { state: 'told' });
    forgetDraft(transactionId);
  };
  return (
    <Notice
      tone={stage.state === 'refused' ? 'negative' : 'warning'}
      title={news.stages[stage.state](amount)}
      text={sentences(cause, ...deeds(since))}
    >
      {place !== 'form' && (
        <Buttons>
          {payment?.canRefund && since.length === 0 && (
            <Button
              kind="outline"
              icon="arrow-undo-outline"
              label={t.tryAgain}
              disabled={!online}
              to={{ screen: 'transactions', params: { id: transactionId, refund: '1' } }}
            />
          )}
          <Button kind="plain" label={t.dismiss} onPress={discard} />
        </Buttons>
      )}
    </Notice>
  );
}

function Buttons({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.buttons}>{children}</View>;
}

function ListedNotice({ request }: Pick<Props, 'request'>): ReactElement {
  const { data } = useCall(
    'GET /transactions/:id',
    { params: { id: request.transactionId } },
    { enabled: cameToNothing(request) },
  );
  return <RequestNotice request={request} payment={data} place="list" />;
}

/** Those of every payment. */
export function RequestNotices(): ReactNode {
  return useRequests()
    .requests.filter((request) => isUndecided(request) || cameToNothing(request))
    .map((request) => <ListedNotice key={request.key} request={request} />);
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, paddingTop: space.xs },
});
