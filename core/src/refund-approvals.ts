import { HOUR_MS } from './days';
import { mayRefund, type Role } from './roles';

export const APPROVAL_STATUSES = ['waiting', 'approved', 'declined', 'withdrawn', 'lapsed'] as const;
export type ApprovalStatus = (typeof APPROVAL_STATUSES)[number];

export const APPROVAL_LIFE_HOURS = 72;
export const APPROVAL_LIFE_MS = APPROVAL_LIFE_HOURS * HOUR_MS;

/** What the rules need to know of a user. A null `refundLimit` is no limit. */
export interface Refunder {
  id: string;
  role: Role;
  branchId: string | null;
  canRefund: boolean;
  active: boolean;
  refundLimit: number | null;
}

export function limitCovers(limit: number | null, amount: number): boolean {
  return limit === null || amount <= limit;
}

/** What may still be requested today without approval. A limit that was lowered during the day may be overspent. */
export function limitLeft(limit: number | null, used: number): number | null {
  return limit === null ? null : Math.max(0, limit - used);
}

/** A null `branchId` stands for every branch. */
export function mayRefundAt(user: Omit<Refunder, 'id' | 'refundLimit'>, branchId: string | null): boolean {
  return user.active && mayRefund(user) && (user.branchId === null || user.branchId === branchId);
}

/** Why this user may neither approve nor decline the request. What they have refunded today does not matter. */
export function approverObstacle(
  user: Refunder,
  request: { requestedBy: string; branchId: string; amount: number },
): 'forbidden' | 'own_request' | 'above_own_limit' | undefined {
  if (!mayRefundAt(user, request.branchId)) return 'forbidden';
  if (user.id === request.requestedBy) return 'own_request';
  return limitCovers(user.refundLimit, request.amount) ? undefined : 'above_own_limit';
}
