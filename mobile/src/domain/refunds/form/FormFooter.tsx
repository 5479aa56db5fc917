import { isRefundOpen } from '@merchant-payments/core';
import type { TransactionDetail } from '@merchant-payments/core/api';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Notice } from '@/components';
import { refundFormTexts } from '@/constants/texts/refund-form';
import { refundNewsTexts } from '@/constants/texts/refund-news';
import { useOnline } from '@/lib/connection';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { space } from '@/themes';
import { refundsSince, useDeeds } from '../deeds';
import { RequestNotice } from '../requests/RequestNotice';
import type { RefundFormState } from './use-refund-form';

interface Props {
  payment: TransactionDetail;
  form: RefundFormState;
  onReview(): void;
}

/** One notice at a time, so that a small phone still has room for the form. */
function FooterNotice({ payment, form }: Omit<Props, 'onReview'>): ReactNode {
  const t = useTexts(refundFormTexts);
  const { stages } = useTexts(refundNewsTexts);
  const format = useFormat();
  const online = useOnline();
  const deeds = useDeeds();
  const { request, hindrance } = form;

  if (hindrance === 'obstacle' || hindrance === 'changed') {
    const since = refundsSince(payment, form.refundedAmountSeen);
    const state = request?.stage.state;
    const ownNews =
      request && (state === 'refused' || state === 'not_made') && stages[state](format.money(request.amount));
    const what = since.length > 0 ? deeds(since) : [t.refundedIsNow(format.money(payment.refundedAmount))];
    const isWaiting = since.some(isRefundOpen);
    return (
      <Notice
        tone="negative"
        title={ownNews || (isWaiting ? t.inProgressTitle : t.changedTitle)}
        text={[...what, isWaiting ? t.inProgressHint : t.changedHint].join(' ')}
      >
        {hindrance === 'changed' && (
          // Away from the confirm button's place, so that a press meant for that never lands here.
          <Button kind="outline" label={t.refundMore} onPress={form.acknowledgeChange} style={styles.goOn} />
        )}
      </Notice>
    );
  }
  if (!online && hindrance !== 'undecided') return <Notice icon="cloud-offline-outline" text={t.offline} />;
  return request && <RequestNotice request={request} payment={payment} place="form" />;
}

export function FormFooter({ payment, form, onReview }: Props): ReactElement {
  const t = useTexts(refundFormTexts);
  const online = useOnline();
  return (
    <>
      <FooterNotice payment={payment} form={form} />

      <Button
        label={form.needsApproval ? t.reviewRequest : t.review}
        disabled={!online || !!form.hindrance}
        onPress={onReview}
      />
    </>
  );
}

const styles = StyleSheet.create({ goOn: { alignSelf: 'flex-start', marginTop: space.xs } });
