import { isRefundOpen } from '@merchant-payments/core';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { call } from '@/lib/api/client';
import { isRefusal } from '@/lib/api/errors';
import { useCall } from '@/lib/api/hooks';
import { setBadge } from '@/lib/badges';
import { useLiveEvent } from '@/lib/live/events';
import { useUser } from '@/lib/session';
import { useApprovalNews } from './approvals/news';
import { useApprovalsToDecide } from './approvals/queries';
import { pollIntervalMs, reloadAfterRefund } from './progress';
import { openDrafts } from './requests/drafts';
import { cameToNothing, type RefundRequest } from './requests/life';
import { lookUp } from './requests/send';
import { move, openRequests, useRequests } from './requests/store';
import { announceResult, useUnseenResults } from './results';

const LOOK_UP_MS = 2000;

/** Follows this user's refunds and approvals to their result, whichever screen shows and across restarts. */
export function RefundWatcher(): ReactNode {
  const userId = useUser().id;
  const { requests } = useRequests();
  useEffect(() => openRequests(userId), [userId]);
  useEffect(() => openDrafts(), [userId]);
  useEffect(() => () => useUnseenResults.setState({ unseen: [] }), [userId]);

  const unseenCount = useUnseenResults(({ unseen }) => unseen.length);
  const count = unseenCount + requests.filter(cameToNothing).length + useApprovalsToDecide().length;
  useEffect(() => setBadge('refunds', count), [count]);

  useApprovalNews();
  // Sooner than the poll, which also covers a failure here, and on the user's other devices too.
  useLiveEvent('refund:settled', ({ id, requestedBy }) => {
    if (requestedBy !== userId) return;
    call('GET /refunds/:id', { params: { id } }, { background: true }).then(announceResult, () => undefined);
  });

  return requests.map((request) => {
    const { key, stage } = request;
    if (stage.state === 'made') return <Follow key={key} requestKey={key} id={stage.refundId} />;
    // A request that the user gives up is looked up anew, at once.
    return stage.state === 'unknown' && <LookUp key={`${key} ${stage.giveUpAtMs}`} request={request} />;
  });
}

function LookUp({ request }: { request: RefundRequest }): null {
  useQuery({
    queryKey: ['refund look-up', request],
    // The request's own notice says that there is no answer yet.
    queryFn: () =>
      lookUp(request).then(
        () => null,
        () => null,
      ),
    refetchInterval: LOOK_UP_MS,
    refetchIntervalInBackground: true,
    refetchOnMount: 'always',
    gcTime: 0,
  });
  return null;
}

function Follow({ requestKey, id }: { requestKey: string; id: string }): null {
  const { data, error } = useCall(
    'GET /refunds/:id',
    { params: { id } },
    { background: true, pollMs: pollIntervalMs },
  );
  const result = data && !isRefundOpen(data) ? data : undefined;
  const isOutOfSight = isRefusal(error, 'not_found');
  useEffect(() => {
    if (result) void announceResult(result);
    if (result || isOutOfSight) move(requestKey, { state: 'told' });
  }, [result, isOutOfSight, requestKey]);
  const status = data?.status;
  useEffect(() => {
    if (status) reloadAfterRefund();
  }, [status]);
  return null;
}
