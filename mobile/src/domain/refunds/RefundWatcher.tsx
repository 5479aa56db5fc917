import { HOUR_MS, isRefundOpen } from '@merchant-payments/core';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { call } from '@/lib/api/client';
import { isRefusal } from '@/lib/api/errors';
import { useCall } from '@/lib/api/hooks';
import { setBadge } from '@/lib/badges';
import { useLiveEvent } from '@/lib/live/events';
import { useUser } from '@/lib/session';
import { pollIntervalMs, reloadAfterRefund } from './progress';
import {
  forgetRequest,
  loadRequests,
  setPhase,
  type StoredRequest,
  updateRequest,
  useRequests,
} from './requests';
import { announceResult, useUnseenResults } from './results';

const LOOK_UP_MS = 3000;
const LOOK_UP_UNSENT_MS = 15_000;

/** Follows this device's refund requests to their result, whichever screen shows and across restarts. */
export function RefundWatcher(): ReactNode {
  const userId = useUser().id;
  const { requests, phases } = useRequests();
  useEffect(() => {
    void loadRequests(userId);
    return () => {
      useRequests.setState(useRequests.getInitialState());
      useUnseenResults.setState({ unseen: [] });
    };
  }, [userId]);

  const unseenCount = useUnseenResults(({ unseen }) => unseen.length);
  const unsentCount =
    requests?.filter(({ key, discarded }) => phases[key] === 'unsent' && !discarded).length ?? 0;
  useEffect(() => setBadge('refunds', unseenCount + unsentCount), [unseenCount, unsentCount]);

  // Sooner than the poll, which also covers a failure here, and on the user's other devices too.
  useLiveEvent('refund:settled', ({ id, requestedBy }) => {
    if (requestedBy !== userId) return;
    call('GET /refunds/:id', { params: { id } }, { background: true }).then(announceResult, () => undefined);
  });

  return requests?.map(({ refundId, ...request }) =>
    refundId ? (
      <Follow key={request.key} requestKey={request.key} id={refundId} />
    ) : (
      phases[request.key] !== 'sending' && <LookUp key={request.key} request={request} />
    ),
  );
}

/** Finds out whether a request that got no reply became a refund. */
function LookUp({ request }: { request: StoredRequest }): null {
  const userId = useUser().id;
  const { key, transactionId, discarded, sentAtMs } = request;
  const lookUp = async (): Promise<null> => {
    const { items } = await call('GET /refunds', { query: { idempotencyKey: key } }, { background: true });
    if (useRequests.getState().phases[key] === 'sending') return null;
    if (items[0]) {
      await updateRequest(userId, key, { refundId: items[0].id });
      setPhase(key, undefined);
      useRequests.setState({ recoveredFor: transactionId });
      void reloadAfterRefund();
    } else if (discarded && Date.now() - sentAtMs > HOUR_MS) await forgetRequest(userId, key);
    else setPhase(key, 'unsent');
    return null;
  };
  const isUnsent = useRequests((state) => state.phases[key] === 'unsent');
  // Never answered from the cache: only the server's word of this moment counts.
  useQuery({
    queryKey: ['refund look-up', key],
    queryFn: lookUp,
    refetchInterval: isUnsent ? LOOK_UP_UNSENT_MS : LOOK_UP_MS,
    refetchOnMount: 'always',
    gcTime: 0,
  });
  return null;
}

function Follow({ requestKey, id }: { requestKey: string; id: string }): null {
  const userId = useUser().id;
  const { data, error } = useCall(
    'GET /refunds/:id',
    { params: { id } },
    { background: true, pollMs: pollIntervalMs },
  );
  const result = data && !isRefundOpen(data) ? data : undefined;
  const isOutOfSight = isRefusal(error, 'not_found');
  useEffect(() => {
    if (result) void announceResult(result);
    if (result || isOutOfSight) void forgetRequest(userId, requestKey);
  }, [result, isOutOfSight, userId, requestKey]);
  const isAtBank = data?.status === 'processing';
  useEffect(() => {
    if (isAtBank) void reloadAfterRefund();
  }, [isAtBank]);
  return null;
}
