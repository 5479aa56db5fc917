import {
  errorMessage,
  MAX_REASON_LENGTH,
  MIN_REASON_LENGTH,
  MIN_REFUND_AMOUNT,
  parseAmount,
  reasonLength,
  refundAmountRefusal,
} from '@merchant-payments/core';
import type { TransactionDetail } from '@merchant-payments/core/api';
import { useRef, useState } from 'react';
import { refundTexts } from '@/constants/texts/refunds';
import { isRefusal, isTransient } from '@/lib/api/errors';
import { useFormat } from '@/lib/format';
import { useLanguage } from '@/lib/language';
import { randomKey } from '@/lib/random-key';
import { useUser } from '@/lib/session';
import { useTexts } from '@/lib/texts';
import { reloadAfterRefund } from './progress';
import { NotStoredError, sendRefund, type StoredRequest, unconfirmedFor, useRequests } from './requests';
import { announceRequest } from './results';

type Field = 'amount' | 'reason' | 'password';
type Values = Record<Field, string>;

/** What was typed into a form that was then closed, by user and payment. In memory, and without the password. */
const drafts = new Map<string, Partial<Values>>();

export interface RefundFormState {
  values: Values;
  /** Zero while the text is not an amount. */
  amount: number;
  errors: Partial<Values>;
  /** A refusal that belongs to no field. */
  failure: string | undefined;
  step: 'editing' | 'confirming' | 'sending' | 'sent';
  change(field: Field, text: string): void;
  /** Goes on to the confirmation, or gives the first field that is wrong. */
  review(): Field | undefined;
  edit(): void;
  send(): Promise<void>;
}

function useProblems(values: Values, refundable: number): Partial<Values> {
  const t = useTexts(refundTexts).form;
  const format = useFormat();
  const language = useLanguage();
  const amountProblem = (amount: number | undefined): string | undefined => {
    if (amount === undefined) return t.amountUnreadable;
    if (amount < MIN_REFUND_AMOUNT) return t.amountTooSmall(format.money(MIN_REFUND_AMOUNT));
    const refusal = refundAmountRefusal(amount, refundable);
    return refusal && errorMessage(refusal, language);
  };
  const length = reasonLength(values.reason);
  const reasonFits = length >= MIN_REASON_LENGTH && length <= MAX_REASON_LENGTH;
  return {
    amount: amountProblem(parseAmount(values.amount)),
    reason: reasonFits ? undefined : t.reasonLength(MIN_REASON_LENGTH, MAX_REASON_LENGTH),
    password: values.password ? undefined : t.passwordMissing,
  };
}

function useValues(
  { id, refundable, refunds }: TransactionDetail,
  unconfirmed: StoredRequest | undefined,
): [Values, RefundFormState['change']] {
  const format = useFormat();
  // With the count in its key, a draft is not offered again once it has become a refund.
  const draftKey = `${useUser().id} ${id} ${refunds.length}`;
  const [values, setValues] = useState<Values>(() => {
    const resumed = unconfirmed?.discarded ? undefined : unconfirmed;
    const start = { amount: format.number(resumed?.amount ?? refundable), reason: resumed?.reason ?? '' };
    return { ...start, ...drafts.get(draftKey), password: '' };
  });
  const change = (field: Field, text: string): void => {
    if (field !== 'password') drafts.set(draftKey, { ...drafts.get(draftKey), [field]: text });
    setValues((latest) => ({ ...latest, [field]: text }));
  };
  return [values, change];
}

export function useRefundForm(payment: TransactionDetail): RefundFormState {
  const t = useTexts(refundTexts);
  const format = useFormat();
  const userId = useUser().id;
  const unconfirmed = useRequests(({ requests = [] }) => unconfirmedFor(requests, payment.id));
  const [values, change] = useValues(payment, unconfirmed);
  const problems = useProblems(values, payment.refundable);
  const [step, setStep] = useState<RefundFormState['step']>('editing');
  const [reviewed, setReviewed] = useState(false);
  const [error, setError] = useState<unknown>();
  const [key] = useState(() => unconfirmed?.key ?? randomKey());
  // State would come too late for the second of two taps in one frame.
  const isSending = useRef(false);
  const amount = parseAmount(values.amount) ?? 0;

  const send = async (): Promise<void> => {
    if (isSending.current) return;
    isSending.current = true;
    setStep('sending');
    const request = {
      transactionId: payment.id,
      orderId: payment.orderId,
      amount,
      reason: values.reason.trim(),
    };
    try {
      announceRequest(await sendRefund(userId, key, request, values.password));
      setStep('sent');
    } catch (failure) {
      isSending.current = false;
      setError(failure);
      setStep('editing');
    } finally {
      void reloadAfterRefund();
    }
  };

  const isPasswordWrong = isRefusal(error, 'wrong_password');
  const failureText = (): string | undefined => {
    if (error instanceof NotStoredError) return t.form.notStored;
    // The look-up of the key says what became of these.
    const isUncertain = isTransient(error) || isRefusal(error, 'idempotency_key_reused');
    return !error || isPasswordWrong || isUncertain ? undefined : format.error(error);
  };

  return {
    values,
    amount,
    step,
    send,
    errors: {
      ...(reviewed && problems),
      ...(amount > payment.refundable && { amount: problems.amount }),
      ...(isPasswordWrong && { password: format.error(error) }),
    },
    failure: failureText(),
    change(field, text) {
      if (field === 'password' && isPasswordWrong) setError(undefined);
      change(field, text);
    },
    review() {
      const wrong = (['amount', 'reason', 'password'] as const).find((field) => problems[field]);
      setReviewed(true);
      setError(undefined);
      if (!wrong) setStep('confirming');
      return wrong;
    },
    edit: () => setStep((current) => (current === 'confirming' ? 'editing' : current)),
  };
}
