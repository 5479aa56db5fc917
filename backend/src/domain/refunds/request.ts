import { dayOf, mayRefund, type RefundablePayment, refundRefusal } from '@merchant-payments/core';
import type { NewRefund, Refund } from '@merchant-payments/core/api';
import { sql } from 'kysely';
import { v7 as uuidV7 } from 'uuid';
import { activityInsert } from '@/domain/accounts/activity';
import { confirmPassword } from '@/domain/accounts/confirm-password';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { brokenConstraint } from '@/lib/database/failures';
import { found, Refusal, refuse } from '@/lib/errors';
import { type Viewer, type Visibility, within } from '@/lib/visibility';
import { sendNewRefunds } from './bank-calls';
import { readRefund, REFUND_COLUMNS } from './read';

/** A further try is needed only when another refund of the payment both blocked this one and ended meanwhile. */
const MAX_TRIES = 5;
const LIMITS = ['refund_key', 'one_refund_in_progress', 'refund_within_limits'];

interface RefundRequest extends NewRefund {
  key: string;
  viewer: Viewer;
  visible: Visibility;
}

type Payment = RefundablePayment &
  Pick<Refund, 'branchId' | 'orderId' | 'gatewayRef' | 'method' | 'cardMasked'>;

/** Saves the refund for the bank's queue. Parallel requests are settled by the table's constraints, not here. */
export async function requestRefund(context: Context, request: RefundRequest): Promise<Refund> {
  const { preparedDb: db, clock } = context;
  const { viewer, amount } = request;
  if (!mayRefund(viewer)) refuse('forbidden');
  let payment = await readPayment(db, request);
  await confirmPassword(context, viewer, request.password);

  for (let tries = 0; tries < MAX_TRIES; tries++) {
    const saved = !refundRefusal(payment, amount, clock.now()) && (await save(context, request, payment));
    if (saved) {
      sendNewRefunds(context);
      context.events.emit('changed', { topic: 'refunds', unitId: viewer.unitId, branchId: payment.branchId });
      return saved;
    }
    // The payment before the key: if what blocks this request is its own twin, the key's look-up then finds it.
    payment = await readPayment(db, request);
    const earlier = await earlierUnderKey(db, request);
    if (earlier) return earlier;
    const refusal = refundRefusal(payment, amount, clock.now());
    if (refusal) throw new Refusal(refusal);
  }
  return refuse('refund_in_progress');
}

async function readPayment(db: Db, { visible, transactionId }: RefundRequest): Promise<Payment> {
  const payment = await db
    .selectFrom('payments')
    .select(['branchId', 'orderId', 'gatewayRef', 'method', 'cardMasked'])
    .select(['status', 'amount', 'refundedAmount', 'createdAt'])
    .select(
      sql<Payment['refunds']>`(
        select coalesce(json_agg(json_build_object('status', status)), '[]')
        from refunds where payment_id = payments.id and status in ('requested', 'processing')
      )`.as('refunds'),
    )
    .where(within(visible, 'payments'))
    .where('id', '=', transactionId)
    .executeTakeFirst();
  return found(payment);
}

/** Undefined if the database refuses: the key is taken, or another refund got there first. */
async function save(context: Context, request: RefundRequest, payment: Payment): Promise<Refund | undefined> {
  const { viewer, transactionId, amount, reason } = request;
  const { branchId, orderId, gatewayRef, method, cardMasked } = payment;
  const id = uuidV7();
  const now = context.clock.now();
  const details = { refundId: id, transactionId, orderId, amount, reason };
  try {
    const row = await context.preparedDb
      .with('logged', (db) => activityInsert(db, context, viewer, { action: 'refund_requested', details }))
      .insertInto('refunds')
      .values({
        id,
        unitId: viewer.unitId,
        branchId,
        paymentId: transactionId,
        amount,
        reason,
        requestedBy: viewer.id,
        idempotencyKey: request.key,
        status: 'requested',
        day: dayOf(now),
        createdAt: now,
        updatedAt: now,
        nextAttemptAt: now,
      })
      .returning(REFUND_COLUMNS)
      .executeTakeFirstOrThrow();
    return {
      ...row,
      orderId,
      gatewayRef,
      method,
      cardMasked,
      requestedByName: viewer.name,
      settlementId: null,
    };
  } catch (error) {
    if (LIMITS.includes(brokenConstraint(error) ?? '')) return undefined;
    throw error;
  }
}

async function earlierUnderKey(db: Db, request: RefundRequest): Promise<Refund | undefined> {
  const earlier = await db
    .selectFrom('refunds')
    .select(['id', 'paymentId', 'amount', 'reason'])
    .where('requestedBy', '=', request.viewer.id)
    .where('idempotencyKey', '=', request.key)
    .executeTakeFirst();
  if (!earlier) return undefined;
  const isSame =
    earlier.paymentId === request.transactionId &&
    earlier.amount === request.amount &&
    earlier.reason === request.reason;
  return isSame ? readRefund(db, request.visible, earlier.id) : refuse('idempotency_key_reused');
}
