import type { TransactionDetail } from '@merchant-payments/core/api';
import type { ReactNode } from 'react';
import { Button, Figure, Notice, Sheet, Text } from '@/components';
import { commonTexts } from '@/constants/texts/common';
import { refundFormTexts } from '@/constants/texts/refund-form';
import { refundRequestTexts } from '@/constants/texts/refund-requests';
import { useOnline } from '@/lib/connection';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { colors } from '@/themes';
import { BankDenial, EarlierRefunds, RefundFacts } from '../PaymentSoFar';
import { useRefundEffect } from '../use-refund-effect';
import type { RefundFormState } from './use-refund-form';

interface Props {
  payment: TransactionDetail;
  form: RefundFormState;
}

export function ConfirmRefund({ payment, form }: Props): ReactNode {
  const t = useTexts(refundFormTexts);
  const { cannotUndo } = useTexts(refundRequestTexts);
  const effect = useRefundEffect(payment);
  const common = useTexts(commonTexts);
  const format = useFormat();
  const online = useOnline();
  if (!form.confirming) return null;
  const { forApproval, reason } = form.confirming;
  const amount = format.money(form.confirming.amount);
  const isSending = form.request?.stage.state === 'sending';
  const footer = (
    <>
      {!online && <Notice tone="negative" text={t.offline} />}
      <Button
        label={forApproval ? t.askForApproval : t.confirm(amount)}
        busy={isSending}
        disabled={!online}
        onPress={form.send}
      />
      {/* Closing the sheet does not stop a request that has left. */}
      <Button kind="plain" label={common.cancel} disabled={isSending} onPress={form.edit} />
    </>
  );
  return (
    <Sheet
      open
      title={forApproval ? t.confirmRequestTitle : t.confirmTitle}
      onClose={form.edit}
      footer={footer}
    >
      <Figure variant="hero">{amount}</Figure>
      <BankDenial payment={payment} />
      <EarlierRefunds payment={payment} />
      <RefundFacts payment={payment} reason={reason} />
      <Text color={colors.grey}>{forApproval ? t.requestEffect : `${cannotUndo} ${effect}`}</Text>
    </Sheet>
  );
}
