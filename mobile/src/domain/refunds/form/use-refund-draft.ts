import type { RefundApproval, TransactionDetail } from '@merchant-payments/core/api';
import { useState } from 'react';
import { useFormat } from '@/lib/format';
import { useApprovalsOf } from '../approvals/queries';
import { type Draft, saveDraft, useDrafts } from '../requests/drafts';
import type { RefundRequest } from '../requests/life';

/** The payment's latest refund or request for approval, if that came to nothing and may well be tried again. */
function failedTry(
  { refunds: [refund] }: TransactionDetail,
  [approval]: RefundApproval[],
): { amount: number; reason: string } | undefined {
  if (approval && approval.status !== 'approved' && (!refund || refund.createdAt < approval.createdAt))
    return approval;
  return refund?.status === 'failed' ? refund : undefined;
}

/**
 * The form starts from what was last typed or tried, and only otherwise from all that is left. Until it is touched it
 * follows fresher replies, except in what the user saw as refunded.
 */
export function useRefundDraft(
  payment: TransactionDetail,
  request: RefundRequest | undefined,
): [Draft, (changes: Partial<Draft>) => void] {
  const format = useFormat();
  const approvals = useApprovalsOf(payment.id);
  const [touched, setTouched] = useState(() =>
    useDrafts.getState().drafts?.find(({ transactionId }) => transactionId === payment.id),
  );
  const [refundedAmountSeen] = useState(request?.refundedAmountSeen ?? payment.refundedAmount);
  const tried = request ?? failedTry(payment, approvals);
  const draft = touched ?? {
    transactionId: payment.id,
    amount: format.number(tried?.amount ?? payment.refundable),
    reason: tried?.reason ?? '',
    refundedAmountSeen,
  };
  const change = (changes: Partial<Draft>): void => {
    const changed = { ...draft, ...changes };
    setTouched(changed);
    saveDraft(changed);
  };
  return [draft, change];
}
