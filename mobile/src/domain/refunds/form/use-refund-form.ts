import {
  errorMessage,
  limitCovers,
  MIN_REFUND_AMOUNT,
  parseAmount,
  reasonFits,
  refundAmountRefusal,
} from '@merchant-payments/core';
import type { TransactionDetail } from '@merchant-payments/core/api';
import { useEffect, useEffectEvent, useState } from 'react';
import { refundFormTexts } from '@/constants/texts/refund-form';
import { refundRequestTexts } from '@/constants/texts/refund-requests';
import { useFormat } from '@/lib/format';
import { useLanguage } from '@/lib/language';
import { useScreenActive } from '@/lib/screen-activity';
import { useTexts } from '@/lib/texts';
import { toast } from '@/lib/toast';
import { type Allowance, useAllowance } from '../approvals/use-allowance';
import {
  hasArrived,
  isPasswordWrong,
  isUndecided,
  type RefundRequest,
  type RequestValues,
} from '../requests/life';
import { sendRequest } from '../requests/send';
import { move, requestFor, useRequests } from '../requests/store';
import { useRefundDraft } from './use-refund-draft';

export type Field = 'amount' | 'reason' | 'password';
type Values = Record<Field, string>;

/** Why nothing can be sent just now, the first that holds. */
export type Hindrance = 'undecided' | 'obstacle' | 'changed';

export interface RefundFormState {
  values: Values;
  errors: Partial<Values>;
  /** This device's request for the payment, while it is undecided or has come to nothing. */
  request: RefundRequest | undefined;
  hindrance: Hindrance | undefined;
  refundedAmountSeen: number;
  allowance: Allowance;
  needsApproval: boolean;
  /** What the confirm sheet shows, and exactly what is sent. */
  confirming: RequestValues | undefined;
  change(field: Field, text: string): void;
  /** The user has seen what a colleague refunded, and wants another refund all the same. */
  acknowledgeChange(): void;
  /** Goes on to the confirmation, or gives the first field that is wrong. */
  review(): Field | undefined;
  edit(): void;
  send(): Promise<void>;
}

function useProblems(values: Values, refundable: number): Partial<Values> {
  const t = useTexts(refundFormTexts);
  const words = useTexts(refundRequestTexts);
  const format = useFormat();
  const language = useLanguage();
  const amountProblem = (amount: number | undefined): string | undefined => {
    if (amount === undefined) return t.amountUnreadable;
    if (amount < MIN_REFUND_AMOUNT) return t.amountTooSmall(format.money(MIN_REFUND_AMOUNT));
    const refusal = refundAmountRefusal(amount, refundable);
    return refusal && errorMessage(refusal, language);
  };
  return {
    amount: amountProblem(parseAmount(values.amount)),
    reason: reasonFits(values.reason) ? undefined : words.reasonLength,
    password: values.password ? undefined : words.passwordMissing,
  };
}

function hindranceOf(
  payment: TransactionDetail,
  request: RefundRequest | undefined,
  refundedAmountSeen: number,
): Hindrance | undefined {
  if (request && isUndecided(request)) return 'undecided';
  if (!payment.canRefund) return 'obstacle';
  return payment.refundedAmount === refundedAmountSeen ? undefined : 'changed';
}

/** Hears each move of the payment's requests, even one that is over before the next drawing. */
function useMoves(transactionId: string, listener: (request: RefundRequest) => void): void {
  const hear = useEffectEvent(listener);
  useEffect(
    () =>
      useRequests.subscribe(({ requests }, before) => {
        for (const request of requests)
          if (request.transactionId === transactionId && !before.requests.includes(request)) hear(request);
      }),
    [transactionId],
  );
}

/** A refusal that the user has read in the form does not follow them out of it. */
function useRefusalRead(request: RefundRequest | undefined): void {
  const key = useScreenActive() && request?.stage.state === 'refused' ? request.key : undefined;
  useEffect(() => (key ? () => void move(key, { state: 'told' }) : undefined), [key]);
}

export function useRefundForm(payment: TransactionDetail, onArrived: () => void): RefundFormState {
  const t = useTexts(refundFormTexts);
  const request = useRequests(({ requests }) => requestFor(requests, payment.id));
  const [draft, changeDraft] = useRefundDraft(payment, request);
  const [password, setPassword] = useState('');
  const [isReviewed, setReviewed] = useState(false);
  const [confirming, setConfirming] = useState<RequestValues>();

  const { refundedAmountSeen } = draft;
  const values = { amount: draft.amount, reason: draft.reason, password };
  const amount = parseAmount(draft.amount) ?? 0;
  const problems = useProblems(values, payment.refundable);
  const allowance = useAllowance(payment.branchId, amount);
  const needsApproval = !problems.amount && !limitCovers(allowance.left, amount);
  const hindrance = hindranceOf(payment, request, refundedAmountSeen);
  // What was reviewed no longer stands once the payment has changed under the sheet.
  if (confirming && hindrance && request?.stage.state !== 'sending') setConfirming(undefined);

  useRefusalRead(request);
  useMoves(payment.id, (moved) => {
    if (hasArrived(moved)) onArrived();
    if (isPasswordWrong(moved)) setPassword('');
  });

  return {
    values,
    errors: {
      ...(isReviewed && problems),
      ...(amount > payment.refundable && { amount: problems.amount }),
    },
    request,
    hindrance,
    refundedAmountSeen,
    allowance,
    needsApproval,
    confirming,
    change: (field, text) => (field === 'password' ? setPassword(text) : changeDraft({ [field]: text })),
    acknowledgeChange() {
      changeDraft({ refundedAmountSeen: payment.refundedAmount });
      if (request) move(request.key, { state: 'told' });
    },
    review() {
      const wrong = (['amount', 'reason', 'password'] as const).find((field) => problems[field]);
      setReviewed(true);
      changeDraft({});
      if (wrong) return wrong;
      const { id: transactionId, orderId } = payment;
      const reason = draft.reason.trim();
      setConfirming({
        transactionId,
        orderId,
        amount,
        reason,
        refundedAmountSeen,
        forApproval: needsApproval,
      });
      return undefined;
    },
    edit: () => setConfirming(undefined),
    async send() {
      if (!confirming || requestFor(useRequests.getState().requests, payment.id)?.stage.state === 'sending')
        return;
      await sendRequest(confirming, password).catch(() => toast.error(t.notStored));
      setConfirming(undefined);
    },
  };
}
