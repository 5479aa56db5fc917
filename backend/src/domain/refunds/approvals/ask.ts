import { APPROVAL_LIFE_MS, mayRefund, requestRefusal } from '@merchant-payments/core';
import type { RefundApproval } from '@merchant-payments/core/api';
import { v7 as uuidV7 } from 'uuid';
import { activityInsert } from '@/domain/accounts/activity';
import { confirmPassword } from '@/domain/accounts/confirm-password';
import type { Context } from '@/lib/context';
import { brokenConstraint } from '@/lib/database/failures';
import { Refusal, refuse } from '@/lib/errors';
import { earlierUnderKey, SPENT_KEY } from '../keys';
import { askedIn, type RefundRequest } from '../new-refund';
import { type PaymentToRefund, readPaymentToRefund } from '../payment-to-refund';
import { readApproval } from './read';

/** Only a refund that could be made now is put to an approver. It need not be past the requester's limit. */
export async function askForApproval(context: Context, request: RefundRequest): Promise<RefundApproval> {
  const { db, clock } = context;
  const { viewer, visible, transactionId } = request;
  if (!mayRefund(viewer)) refuse('forbidden');
  const payment = await readPaymentToRefund(db, visible, transactionId);
  await confirmPassword(context, viewer, request.password);

  const refusal = requestRefusal(payment, request, clock.now());
  const savedId = refusal ? undefined : await save(context, request, payment);
  if (savedId) {
    context.events.emit('changed', { topic: 'refunds', unitId: viewer.unitId, branchId: payment.branchId });
    return readApproval(context, db, request, savedId);
  }
  const earlier = await earlierUnderKey(db, request);
  if (refusal && !earlier) throw new Refusal(refusal);
  return readApproval(context, db, request, earlier?.approvalId ?? refuse('idempotency_key_reused'));
}

/** Undefined if the key is spent. */
async function save(
  context: Context,
  request: RefundRequest,
  payment: PaymentToRefund,
): Promise<string | undefined> {
  const { viewer, transactionId, amount, reason } = request;
  const [id, now] = [uuidV7(), context.clock.now()];
  const details = { approvalId: id, transactionId, orderId: payment.orderId, amount, reason };
  try {
    await context.db
      .with('logged', (db) => activityInsert(db, context, viewer, { action: 'approval_requested', details }))
      .insertInto('refundApprovals')
      .values({
        ...askedIn(request, payment),
        id,
        refundedAmountSeen: payment.refundedAmount,
        status: 'waiting',
        createdAt: now,
        lapsesAt: new Date(now.getTime() + APPROVAL_LIFE_MS),
      })
      .execute();
    return id;
  } catch (error) {
    if (brokenConstraint(error) === SPENT_KEY) return undefined;
    throw error;
  }
}
