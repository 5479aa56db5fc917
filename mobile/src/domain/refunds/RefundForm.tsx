import { MAX_REASON_LENGTH, MIN_REFUND_AMOUNT, reasonLength } from '@merchant-payments/core';
import type { TransactionDetail } from '@merchant-payments/core/api';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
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
  TextField,
} from '@/components';
import { refundTexts } from '@/constants/texts/refunds';
import { useOnline } from '@/lib/connection';
import { today, useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { colors } from '@/themes';
import { ConfirmRefund } from './ConfirmRefund';
import { RefundObstacleNote } from './RefundObstacleNote';
import { useRequests } from './requests';
import { UnconfirmedRequests } from './UnconfirmedRequests';
import { useRefundForm } from './use-refund-form';

interface Props {
  payment: TransactionDetail;
  /** The server has the refund. Its result is announced wherever the user is by then. */
  onDone(): void;
  onCancel(): void;
}

/** A whole `DetailPane`, to show in place of the payment's. */
export function RefundForm(props: Props): ReactElement {
  const t = useTexts(refundTexts).form;
  const isLoaded = useRequests((state) => state.requests !== undefined);
  if (isLoaded) return <Form {...props} />;
  return (
    <DetailPane title={t.title} onBack={props.onCancel}>
      <SkeletonRows />
    </DetailPane>
  );
}

function Form({ payment, onDone, onCancel }: Props): ReactElement {
  const t = useTexts(refundTexts).form;
  const format = useFormat();
  const online = useOnline();
  const form = useRefundForm(payment);
  const { values, errors } = form;
  const amountInput = useRef<TextInput>(null);
  const reasonInput = useRef<TextInput>(null);
  const passwordInput = useRef<TextInput>(null);
  const canSend = online && payment.canRefund;

  const isRecovered = useRequests((state) => state.recoveredFor === payment.id);
  const isDone = form.step === 'sent' || isRecovered;
  const leave = useEffectEvent(onDone);
  useEffect(() => {
    if (isDone) leave();
  }, [isDone]);

  const review = (): void => {
    if (!canSend) return;
    const wrong = form.review();
    if (wrong)
      ({ amount: amountInput, reason: reasonInput, password: passwordInput })[wrong].current?.focus();
    else Keyboard.dismiss();
  };

  const footer = (
    <>
      {!online && <Notice icon="cloud-offline-outline" text={t.offline} />}
      {form.step === 'editing' && <RefundObstacleNote payment={payment} />}
      {!!form.failure && <Notice tone="negative" text={form.failure} />}
      <UnconfirmedRequests transactionId={payment.id} inForm />
      <Button label={t.review} disabled={!canSend} onPress={review} />
    </>
  );

  return (
    <DetailPane title={t.title} onBack={onCancel} footer={footer}>
      <PaymentSummary payment={payment} />
      <Card>
        <AmountField
          ref={amountInput}
          label={t.amount}
          hint={t.amountHint(format.money(MIN_REFUND_AMOUNT), format.money(payment.refundable))}
          error={errors.amount}
          value={values.amount}
          onChangeText={(text) => form.change('amount', text)}
          onSubmitEditing={() => reasonInput.current?.focus()}
          returnKeyType="next"
          selectTextOnFocus
        />
        <TextField
          ref={reasonInput}
          label={t.reason}
          icon="create-outline"
          aside={`${reasonLength(values.reason)}/${MAX_REASON_LENGTH}`}
          error={errors.reason}
          value={values.reason}
          onChangeText={(text) => form.change('reason', text)}
          onSubmitEditing={() => passwordInput.current?.focus()}
          returnKeyType="next"
          autoComplete="off"
        />
        <ChoiceChips
          label={t.commonChoices}
          options={t.reasons.map((reason) => ({ value: reason, label: reason }))}
          value={values.reason}
          onChange={(reason) => form.change('reason', reason)}
        />
        <PasswordField
          ref={passwordInput}
          label={t.password}
          error={errors.password}
          value={values.password}
          onChangeText={(text) => form.change('password', text)}
          onSubmitEditing={review}
          returnKeyType="done"
        />
      </Card>
      <Notice text={t.effect(format.shortDay(today()), format.money(payment.fee))} />
      <ConfirmRefund payment={payment} form={form} />
    </DetailPane>
  );
}

function PaymentSummary({ payment }: Pick<Props, 'payment'>): ReactElement {
  const t = useTexts(refundTexts);
  const format = useFormat();
  const { orderId, amount, refundedAmount } = payment;
  const facts = [t.order(orderId), t.form.paid(format.money(amount))];
  if (refundedAmount > 0) facts.push(t.form.alreadyRefunded(format.money(refundedAmount)));
  return <Text color={colors.grey}>{facts.join(' · ')}</Text>;
}
