import { mayRefund, MINUTE_MS } from '@merchant-payments/core';
import type { RefundApproval } from '@merchant-payments/core/api';
import type { UseQueryResult } from '@tanstack/react-query';
import type { Address } from '@/lib/address';
import { LARGEST_PAGE, useCall } from '@/lib/api/hooks';
import { useUser } from '@/lib/session';

const WAITING = { query: { status: 'waiting', limit: LARGEST_PAGE } } as const;

/** One request has its own page. With none, it is the list of all. */
export function addressOfApprovals(approvals: Pick<RefundApproval, 'id'>[] = []): Address {
  const [first, ...more] = approvals;
  return {
    screen: 'refunds',
    params: { view: 'approvals', ...(more.length > 0 ? { status: 'waiting' } : { id: first?.id }) },
  };
}

/** The requests that wait, for a user who may make or decide them. Polled, because nothing announces a lapse. */
export function useWaitingApprovals(): UseQueryResult<{ items: RefundApproval[] }> {
  const enabled = mayRefund(useUser());
  return useCall('GET /refund-approvals', WAITING, { enabled, background: true, pollMs: MINUTE_MS });
}

/** Newest first. */
export function useApprovalsToDecide(): RefundApproval[] {
  return useWaitingApprovals().data?.items.filter(({ mayDecide }) => mayDecide) ?? [];
}

/** Newest first. */
export function useApprovalsOf(transactionId: string, enabled = true): RefundApproval[] {
  return useCall('GET /refund-approvals', { query: { transactionId } }, { enabled }).data?.items ?? [];
}
