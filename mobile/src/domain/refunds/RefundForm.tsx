import { MIN_REFUND_AMOUNT } from '@merchant-payments/core';
import type { TransactionDetail } from '@merchant-payments/core/api';
import { type ReactElement, useEffect, useRef } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import {
  AmountField,
  Button,
  Card,
  ChoiceChips,
  DetailPane,
  Notice,
  PasswordField,
  SkeletonRows,
  Text,
} from '@/components';
import { approvalTexts } from '@/constants/texts/approvals';
import { refundFormTexts } from '@/constants/texts/refund-form';
import { refundRequestTexts } from '@/constants/texts/refund-requests';
import { refundTexts } from '@/constants/texts/refunds';
import { termTexts } from '@/constants/texts/terms';
import { useOnline } from '@/lib/connection';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { colors } from '@/themes';
import { ConfirmRefund } from './form/ConfirmRefund';
import { FormFooter } from './form/FormFooter';
import { type RefundFormState, useRefundForm } from './form/use-refund-form';
import { BankDenial, EarlierRefunds } from './PaymentSoFar';
import { ReasonField } from './ReasonField';
import { RefundsOfPayment } from './RefundsOfPayment';
import { useDrafts } from './requests/drafts';
import { isPasswordWrong } from './requests/life';
import { useRequests } from './requests/store';
import { useRefundEffect } from './use-refund-effect';

interface Props {
  payment: TransactionDetail;
  /** The server has the request. Its result is announced wherever the user is by then. */
  onDone(): void;
  onCancel(): void;
}

/** A whole `DetailPane`, to show in place of the payment's. */
export function RefundForm(props: Props): ReactElement {
  const t = useTexts(refundFormTexts);
  const hasRequests = useRequests(({ userId }) => userId !== undefined);
  const hasDrafts = useDrafts(({ drafts }) => drafts !== undefined);
  if (hasRequests && hasDrafts) return <Form {...props} />;
  return (
    <DetailPane title={t.title} onBack={props.onCancel}>
      <SkeletonRows />
    </DetailPane>
  );
}

function Form({ payment, onDone, onCancel }: Props): ReactElement {
  const t = useTexts(refundFormTexts);
  const { reason, password } = useTexts(refundRequestTexts);
  const effect = useRefundEffect(payment);
  const format = useFormat();
  const online = useOnline();
  const form = useRefundForm(payment, onDone);
  const { values, errors, allowance, request } = form;
  const amountInput = useRef<TextInput>(null);
  const reasonInput = useRef<TextInput>(null);
  const passwordInput = useRef<TextInput>(null);

  const asksAgain = !!request && isPasswordWrong(request) && !form.confirming;
  useEffect(() => {
    if (asksAgain) passwordInput.current?.focus();
  }, [asksAgain]);

  const obstacle = payment.refundObstacle;
  if (obstacle && obstacle !== 'refund_in_progress')
    return <NoRefundPossible payment={payment} obstacle={obstacle} onBack={onCancel} />;

  const review = (): void => {
    if (!online || form.hindrance) return;
    const wrong = form.review();
    if (wrong)
      ({ amount: amountInput, reason: reasonInput, password: passwordInput })[wrong].current?.focus();
    else Keyboard.dismiss();
  };
  const range = t.amountHint(format.money(MIN_REFUND_AMOUNT), format.money(payment.refundable));
  const showsLimit = allowance.left !== null && !form.needsApproval;

  return (
    <DetailPane
      title={t.title}
      onBack={onCancel}
      footer={<FormFooter payment={payment} form={form} onReview={review} />}
    >
      <PaymentSummary payment={payment} />
      <BankDenial payment={payment} />
      {!form.hindrance && <EarlierRefunds payment={payment} />}
      <Card>
        <AmountField
          ref={amountInput}
          label={t.amount}
          hint={showsLimit ? `${range}. ${t.limitLeft(format.money(allowance.left ?? 0))}` : range}
          error={errors.amount}
          value={values.amount}
          onChangeText={(text) => form.change('amount', text)}
          onSubmitEditing={() => reasonInput.current?.focus()}
          returnKeyType="next"
          selectTextOnFocus
        />
        {form.needsApproval && <ApprovalNeeded form={form} />}
        <ReasonField
          ref={reasonInput}
          label={reason}
          error={errors.reason}
          value={values.reason}
          onChangeText={(text) => form.change('reason', text)}
          onSubmitEditing={() => passwordInput.current?.focus()}
          returnKeyType="next"
        />
        <ChoiceChips
          label={t.commonChoices}
          options={t.reasons.map((choice) => ({ value: choice, label: choice }))}
          value={values.reason}
          onChange={(choice) => form.change('reason', choice)}
        />
        <PasswordField
          ref={passwordInput}
          label={password}
          error={errors.password}
          value={values.password}
          onChangeText={(text) => form.change('password', text)}
          onSubmitEditing={review}
          returnKeyType="done"
        />
      </Card>
      {!form.needsApproval && <Notice text={effect} />}
      <ConfirmRefund payment={payment} form={form} />
    </DetailPane>
  );
}

function PaymentSummary({ payment: { orderId, amount } }: Pick<Props, 'payment'>): ReactElement {
  const { order } = useTexts(termTexts);
  const { paid } = useTexts(refundFormTexts);
  return <Text color={colors.grey}>{`${order(orderId)} · ${paid(useFormat().money(amount))}`}</Text>;
}

function ApprovalNeeded({ form: { allowance } }: { form: RefundFormState }): ReactElement {
  const t = useTexts(refundFormTexts);
  const { whoCanApprove } = useTexts(approvalTexts);
  const left = useFormat().money(allowance.left ?? 0);
  const text = `${t.limitLeft(left)} ${whoCanApprove(allowance.approvers ?? [])}`;
  return <Notice tone="warning" icon="people-outline" title={t.needsApproval} text={text} />;
}

interface NoRefundProps extends Pick<Props, 'payment'> {
  obstacle: Exclude<TransactionDetail['refundObstacle'], null>;
  onBack(): void;
}

/** In place of the fields, so that a form which can no longer be sent never looks as if it had been. */
function NoRefundPossible({ payment, obstacle, onBack }: NoRefundProps): ReactElement {
  const t = useTexts(refundFormTexts);
  const { obstacleTitle, obstacles } = useTexts(refundTexts);
  const why = { ...obstacles, forbidden: t.forbidden, not_refundable: t.nothingLeft }[obstacle];
  return (
    <DetailPane
      title={t.title}
      onBack={onBack}
      footer={<Button kind="outline" label={t.backToPayment} onPress={onBack} />}
    >
      <PaymentSummary payment={payment} />
      <Notice tone="warning" title={obstacleTitle} text={why} />
      <RefundsOfPayment payment={payment} />
    </DetailPane>
  );
}
