import { limitCovers, mayRefund, requestRefusal } from '@merchant-payments/core';
import type { Refund } from '@merchant-payments/core/api';
import { activityInsert } from '@/domain/accounts/activity';
import { confirmPassword } from '@/domain/accounts/confirm-password';
import type { Context } from '@/lib/context';
import { brokenConstraint } from '@/lib/database/failures';
import { Refusal, refuse } from '@/lib/errors';
import { dailyLimitOf } from './allowance';
import { earlierUnderKey, SPENT_KEY } from './keys';
import { askedIn, newRefundRow, type RefundRequest, startRefund } from './new-refund';
import { type PaymentToRefund, readPaymentToRefund } from './payment-to-refund';
import { readRefund, REFUND_COLUMNS } from './read';

/** A further try is needed only when another refund both blocked this one and ended meanwhile. */
const MAX_TRIES = 5;
const LIMITS = [SPENT_KEY, 'one_refund_in_progress', 'refund_within_limits'];

/** Saves the refund for the bank's queue. Parallel requests are settled by the table's constraints, not here. */
export async function requestRefund(context: Context, request: RefundRequest): Promise<Refund> {
  const { preparedDb: db, clock } = context;
  const { viewer, visible, transactionId } = request;
  if (!mayRefund(viewer)) refuse('forbidden');
  let payment = await readPaymentToRefund(db, visible, transactionId);
  await confirmPassword(context, viewer, request.password);

  for (let tries = 0; tries < MAX_TRIES; tries++) {
    const saved = !requestRefusal(payment, request, clock.now()) && (await save(context, request, payment));
    if (saved) {
      startRefund(context, { unitId: viewer.unitId, branchId: payment.branchId });
      return saved;
    }
    // The limits before the key: if what blocks this request is its own twin, the key's look-up then finds it.
    payment = await readPaymentToRefund(db, visible, transactionId);
    const { left } = await dailyLimitOf(context, viewer.id);
    const earlier = await earlierUnderKey(db, request);
    if (earlier?.refundId) return readRefund(db, visible, earlier.refundId);
    if (earlier?.isWithdrawn) refuse('request_withdrawn');
    const refusal = requestRefusal(payment, request, clock.now());
    if (refusal) throw new Refusal(refusal);
    if (left !== null && !limitCovers(left, request.amount)) refuse('approval_needed', { left });
    if (earlier) refuse('idempotency_key_reused');
  }
  return refuse('refund_in_progress');
}

/** Undefined if the database refuses: the key is spent, the limit is reached, or another refund got there first. */
async function save(
  context: Context,
  request: RefundRequest,
  payment: PaymentToRefund,
): Promise<Refund | undefined> {
  const { viewer, transactionId, amount, reason, refundedAmountSeen } = request;
  const { orderId, gatewayRef, method, cardMasked } = payment;
  const values = newRefundRow({ ...askedIn(request, payment), refundedAmountSeen }, context.clock.now());
  const details = { refundId: values.id, transactionId, orderId, amount, reason };
  try {
    const row = await context.preparedDb
      .with('logged', (db) => activityInsert(db, context, viewer, { action: 'refund_requested', details }))
      .insertInto('refunds')
      .values(values)
      .returning(REFUND_COLUMNS)
      .executeTakeFirstOrThrow();
    const names = { requestedByName: viewer.name, approvedByName: null };
    return {
      ...row,
      ...names,
      orderId,
      gatewayRef,
      method,
      cardMasked,
      settlementId: null,
      returnSettlementId: null,
      checkStatus: 'unchecked',
    };
  } catch (error) {
    if (LIMITS.includes(brokenConstraint(error) ?? '')) return undefined;
    throw error;
  }
}
