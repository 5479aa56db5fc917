import { limitCovers, MINUTE_MS } from '@merchant-payments/core';
import { useCall } from '@/lib/api/hooks';

export interface Allowance {
  /** What the user may still refund today on their own. Null if they have no limit, or it is not known yet. */
  left: number | null;
  /** The colleagues who could approve this amount. Undefined while that is not known. */
  approvers: string[] | undefined;
}

/** Polled, because a limit starts again at midnight. */
export function useAllowance(branchId: string, amount: number): Allowance {
  const { data } = useCall('GET /refund-allowance', { query: { scope: branchId } }, { pollMs: MINUTE_MS });
  return {
    left: data?.left ?? null,
    approvers: data?.approvers
      .filter(({ refundLimit }) => limitCovers(refundLimit, amount))
      .map(({ name }) => name),
  };
}
