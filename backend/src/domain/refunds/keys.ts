import type { Db } from '@/lib/database/connect';
import { refuse } from '@/lib/errors';
import type { RefundRequest } from './new-refund';

export const SPENT_KEY = 'key_spent_once';

/** What a key was spent on: a refund, a request for approval, or both once that is approved. */
export interface KeyUse {
  refundId: string | null;
  approvalId: string | null;
  isWithdrawn: boolean;
}

/** Undefined if the key is free. */
export function useOfKey(db: Db, userId: string, key: string) {
  return db
    .selectFrom('refundKeys')
    .leftJoin('refunds', (join) =>
      join.onRef('refunds.requestedBy', '=', 'userId').onRef('refunds.idempotencyKey', '=', 'key'),
    )
    .leftJoin('refundApprovals as approvals', (join) =>
      join.onRef('approvals.requestedBy', '=', 'userId').onRef('approvals.idempotencyKey', '=', 'key'),
    )
    .select(['refunds.id as refundId', 'approvals.id as approvalId', 'approvals.status as approvalStatus'])
    .select(({ fn }) => [
      fn.coalesce('refunds.paymentId', 'approvals.paymentId').as('paymentId'),
      fn.coalesce('refunds.amount', 'approvals.amount').as('amount'),
      fn.coalesce('refunds.reason', 'approvals.reason').as('reason'),
    ])
    .where('userId', '=', userId)
    .where('key', '=', key)
    .executeTakeFirst();
}

/** What an earlier request with this key and these values made. Any other use of the key is refused. */
export async function earlierUnderKey(db: Db, request: RefundRequest): Promise<KeyUse | undefined> {
  const use = await useOfKey(db, request.viewer.id, request.key);
  if (!use) return undefined;
  const { refundId, approvalId, paymentId, amount, reason } = use;
  if (!refundId && !approvalId) refuse('request_withdrawn');
  if (paymentId !== request.transactionId || amount !== request.amount || reason !== request.reason)
    refuse('idempotency_key_reused');
  return { refundId, approvalId, isWithdrawn: use.approvalStatus === 'withdrawn' };
}
