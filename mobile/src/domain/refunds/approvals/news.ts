import { mayRefund } from '@merchant-payments/core';
import type { RefundApproval } from '@merchant-payments/core/api';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { refundNewsTexts } from '@/constants/texts/refund-news';
import { call } from '@/lib/api/client';
import { isRefusal } from '@/lib/api/errors';
import { formatNow } from '@/lib/format';
import { useLiveEvent } from '@/lib/live/events';
import { notify } from '@/lib/notifications/notify';
import { useSession, useUser } from '@/lib/session';
import { textsNow } from '@/lib/texts';
import { toast } from '@/lib/toast';
import { changeStoredList, userStorage } from '@/lib/user-storage';
import { followApproved } from '../requests/store';
import { addressOfApprovals, useWaitingApprovals } from './queries';

const STORAGE_KEY = 'followed-approvals';

/**
 * Changes the ids of the requests that this device has told of and still follows, and gives them as they were.
 * They outlast a sign-out, so that a requester hears of a decision that was made while they were away.
 */
async function changeFollowed(userId: string, change: (ids: string[]) => string[]): Promise<string[]> {
  let before: string[] = [];
  await changeStoredList<string>(userStorage(userId, 'settings'), STORAGE_KEY, (ids) => [
    ...new Set(change((before = ids))),
  ]);
  return before;
}

const isSignedIn = (userId: string): boolean => useSession.getState().user?.id === userId;

function tell(
  kind: 'info' | 'success' | 'error',
  title: string,
  body: string,
  about: RefundApproval[],
): void {
  toast[kind](body);
  void notify('refunds', { title, body, to: addressOfApprovals(about) });
}

function tellApprover(fresh: RefundApproval[]): void {
  const t = textsNow(refundNewsTexts);
  const [first, ...more] = fresh;
  if (!first) return;
  const one = t.asksApproval(first.requestedByName, formatNow().money(first.amount));
  tell('info', t.approvalNeeded, more.length > 0 ? t.toApprove(fresh.length) : one, fresh);
}

function tellRequester(approval: RefundApproval): void {
  const t = textsNow(refundNewsTexts);
  const [amount, name] = [formatNow().money(approval.amount), approval.decidedByName ?? ''];
  const bodies = {
    approved: t.approved(name, amount),
    declined: t.declined(name, amount, approval.declineReason ?? ''),
    lapsed: t.lapsed(amount),
  };
  const { status, refundId } = approval;
  if (refundId) followApproved(approval, refundId);
  if (status !== 'waiting' && status !== 'withdrawn')
    tell(status === 'approved' ? 'success' : 'error', t.decisions[status], bodies[status], [approval]);
}

/** Stops following a request once the server says that it has ended, and tells its requester how. */
async function settle(userId: string, id: string): Promise<void> {
  const approval = await call('GET /refund-approvals/:id', { params: { id } }, { background: true }).catch(
    (error: unknown) => (isRefusal(error, 'not_found') ? undefined : Promise.reject(error)),
  );
  if (approval?.status === 'waiting' || !isSignedIn(userId)) return;
  const followed = await changeFollowed(userId, (ids) => ids.filter((other) => other !== id));
  if (followed.includes(id) && approval?.requestedBy === userId) tellRequester(approval);
}

async function compareWithFollowed(userId: string, waiting: RefundApproval[]): Promise<void> {
  const ofConcern = waiting.filter(({ mayDecide, requestedBy }) => mayDecide || requestedBy === userId);
  const followed = await changeFollowed(userId, (ids) => [...ids, ...ofConcern.map(({ id }) => id)]);
  if (!isSignedIn(userId)) return;
  tellApprover(waiting.filter(({ id, mayDecide }) => mayDecide && !followed.includes(id)));
  for (const id of followed.filter((one) => !waiting.some(({ id }) => id === one))) await settle(userId, id);
}

/** For the user's own new request, which may be decided before any list has shown it. */
export function followApproval({ id, requestedBy, amount, status }: RefundApproval): void {
  if (status === 'waiting') toast.info(textsNow(refundNewsTexts).sentForApproval(formatNow().money(amount)));
  changeFollowed(requestedBy, (ids) => [...ids, id]).catch(() => undefined);
}

/** Tells approvers of new requests, and requesters of decisions. */
export function useApprovalNews(): void {
  const user = useUser();
  const { data, dataUpdatedAt, isFetchedAfterMount, refetch } = useWaitingApprovals();
  // Screens are not reloaded behind another window, which is where a notification is of most use.
  useLiveEvent('changed', ({ topic }) => {
    if (topic === 'refunds' && mayRefund(user) && !focusManager.isFocused()) void refetch();
  });
  const waiting = isFetchedAfterMount ? data?.items : undefined;
  useEffect(() => {
    // What fails here is tried again with the next reply.
    if (waiting) compareWithFollowed(user.id, waiting).catch(() => undefined);
  }, [user.id, waiting, dataUpdatedAt]);
}
