import { dayOf } from '@merchant-payments/core';
import type { NewRefund } from '@merchant-payments/core/api';
import type { Insertable } from 'kysely';
import { v7 as uuidV7 } from 'uuid';
import type { Context } from '@/lib/context';
import type { Tables } from '@/lib/database/tables';
import type { Viewer, Visibility } from '@/lib/visibility';
import { sendNewRefunds } from './bank-calls';

/** A user's request for a refund, or for the approval of one. */
export interface RefundRequest extends NewRefund {
  key: string;
  viewer: Viewer;
  visible: Visibility;
}

type RefundRow = Insertable<Tables['refunds']>;
type Asked = Omit<RefundRow, 'id' | 'status' | 'day' | 'createdAt' | 'updatedAt' | 'nextAttemptAt'>;

/** What a refund and a request for approval both store of the request. */
export function askedIn(request: RefundRequest, { branchId }: { branchId: string }) {
  const { viewer, transactionId: paymentId, amount, reason, key: idempotencyKey } = request;
  return {
    unitId: viewer.unitId,
    branchId,
    paymentId,
    amount,
    reason,
    requestedBy: viewer.id,
    idempotencyKey,
  };
}

/** A refund at the head of the bank's queue. */
export function newRefundRow(asked: Asked, now: Date): RefundRow {
  const times = { day: dayOf(now), createdAt: now, updatedAt: now, nextAttemptAt: now };
  return { ...asked, ...times, id: uuidV7(), status: 'requested' };
}

/** After the commit that saved a refund. */
export function startRefund(
  context: Context,
  { unitId, branchId }: { unitId: string; branchId: string },
): void {
  sendNewRefunds(context);
  context.events.emit('changed', { topic: 'refunds', unitId, branchId });
}
