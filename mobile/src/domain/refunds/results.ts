import type { Refund } from '@merchant-payments/core/api';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';
import { refundNewsTexts } from '@/constants/texts/refund-news';
import { type AddressParams, navigationRef } from '@/lib/address';
import { formatNow } from '@/lib/format';
import { notify } from '@/lib/notifications/notify';
import { useScreenActive } from '@/lib/screen-activity';
import { textsNow } from '@/lib/texts';
import { toast } from '@/lib/toast';
import { failureReasonOf } from './failure-reason';
import { reloadAfterRefund } from './progress';

/** Results that came while the user was elsewhere, and that no notification told them of. They make the badge. */
export const useUnseenResults = create<{ unseen: Refund[] }>(() => ({ unseen: [] }));

/** The last status that was announced of each refund. One that has succeeded may yet be returned. */
const announced = new Map<string, Refund['status']>();

export function showsPayment(transactionId: string): boolean {
  const route = navigationRef.getCurrentRoute();
  return route?.name === 'transactions' && (route.params as AddressParams)?.id === transactionId;
}

function isInSight({ transactionId }: Refund): boolean {
  const showsRefunds = navigationRef.getCurrentRoute()?.name === 'refunds';
  return focusManager.isFocused() && (showsPayment(transactionId) || showsRefunds);
}

/** A quick bank's result can overtake the reply to the request, and must not be covered by it. */
export function announceRequest({ id, amount }: Refund): void {
  if (!announced.has(id)) toast.info(textsNow(refundNewsTexts).requested(formatNow().money(amount)));
}

/** Once for each result, whether the poll or the socket brings its result first. */
export async function announceResult(refund: Refund): Promise<void> {
  const { id, status, orderId } = refund;
  if (announced.get(id) === status || announced.get(id) === 'failed') return;
  announced.set(id, status);
  const t = textsNow(refundNewsTexts);
  const amount = formatNow().money(refund.amount);
  const succeeded = status === 'succeeded';
  const failure = refund.returnedAt
    ? { title: t.returnedTitle, body: t.returned(amount, orderId) }
    : { title: t.failedTitle, body: t.failed(amount, orderId, failureReasonOf(refund)) };
  const { title, body } = succeeded
    ? { title: t.succeededTitle, body: t.succeeded(amount, orderId) }
    : failure;
  (succeeded ? toast.success : toast.error)(body);
  reloadAfterRefund();
  if (isInSight(refund)) return;
  if (await notify('refunds', { title, body, to: { screen: 'refunds', params: { id } } })) return;
  useUnseenResults.setState(({ unseen }) => ({ unseen: [...unseen, refund] }));
}

/** Takes results off the badge while the screen shows: one payment's, or without it all. */
export function useResultsSeen(transactionId?: string): void {
  const active = useScreenActive();
  const { unseen } = useUnseenResults();
  useEffect(() => {
    const rest = unseen.filter(
      (refund) => transactionId !== undefined && refund.transactionId !== transactionId,
    );
    if (active && rest.length < unseen.length) useUnseenResults.setState({ unseen: rest });
  }, [active, unseen, transactionId]);
}
