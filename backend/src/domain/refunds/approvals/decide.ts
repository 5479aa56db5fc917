import {
  type ActivityAction,
  type ApprovalStatus,
  approverObstacle,
  type ErrorCode,
  expected,
  requestRefusal,
} from '@merchant-payments/core';
import type { Refund, RefundApproval } from '@merchant-payments/core/api';
import { recordActivity } from '@/domain/accounts/activity';
import { confirmPassword } from '@/domain/accounts/confirm-password';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { Refusal, refuse } from '@/lib/errors';
import { within } from '@/lib/visibility';
import { readRefunder } from '../allowance';
import { newRefundRow, startRefund } from '../new-refund';
import { readPaymentToRefund } from '../payment-to-refund';
import { readRefund } from '../read';
import { readApproval, type Reader } from './read';

const ENDINGS = {
  approved: 'already_approved',
  declined: 'request_declined',
  withdrawn: 'request_withdrawn',
  lapsed: 'request_lapsed',
} as const satisfies Record<Exclude<ApprovalStatus, 'waiting'>, ErrorCode>;

const ACTIONS = {
  approved: 'refund_approved',
  declined: 'approval_declined',
  withdrawn: 'approval_withdrawn',
} as const satisfies Partial<Record<ApprovalStatus, ActivityAction>>;

interface Decision {
  status: keyof typeof ACTIONS;
  declineReason?: string;
  /** Refuses a user whose decision this is not. */
  authorise(trx: Db, approval: RefundApproval): Promise<void> | void;
  /** Gives the id of the refund that it makes. */
  carryOut?(trx: Db, approval: RefundApproval): Promise<string>;
}

/** Decisions take turns at the request's row. The same one again changes nothing, and any other is refused. */
async function decide(
  context: Context,
  reader: Reader,
  id: string,
  { status, declineReason, authorise, carryOut }: Decision,
): Promise<RefundApproval> {
  const { viewer, visible } = reader;
  const decided = await context.db.transaction().execute(async (trx) => {
    const row = trx.selectFrom('refundApprovals as approvals').select('id').where('id', '=', id);
    await row.where(within(visible, 'approvals')).forNoKeyUpdate().execute();
    const approval = await readApproval(context, trx, reader, id);
    await authorise(trx, approval);
    if (approval.status === status) return approval;
    if (approval.status !== 'waiting') refuse(ENDINGS[approval.status]);

    const refundId = await carryOut?.(trx, approval);
    await trx
      .updateTable('refundApprovals')
      .set({ status, declineReason, decidedBy: viewer.id, decidedAt: context.clock.now() })
      .where('id', '=', id)
      .execute();
    const { transactionId, orderId, amount, reason, requestedBy, requestedByName } = approval;
    const asked = { approvalId: id, transactionId, orderId, amount, reason, requestedBy, requestedByName };
    const details = { ...asked, refundId, declineReason };
    await recordActivity(trx, context, viewer, { action: ACTIONS[status], details });
    return readApproval(context, trx, reader, id);
  });
  context.events.emit('changed', { topic: 'refunds', unitId: viewer.unitId, branchId: decided.branchId });
  return decided;
}

async function requireApprover(db: Db, { viewer }: Reader, approval: RefundApproval): Promise<void> {
  const obstacle = approverObstacle(await readRefunder(db, viewer.id), approval);
  if (obstacle) refuse(obstacle);
}

export async function approve(
  context: Context,
  reader: Reader,
  id: string,
  password: string,
): Promise<Refund> {
  const { db } = context;
  const { viewer, visible } = reader;
  await requireApprover(db, reader, await readApproval(context, db, reader, id));
  await confirmPassword(context, viewer, password);
  const { refundId, branchId } = await decide(context, reader, id, {
    status: 'approved',
    authorise: (trx, approval) => requireApprover(trx, reader, approval),
    carryOut: (trx, approval) => makeRefund(context, trx, reader, approval),
  });
  startRefund(context, { unitId: viewer.unitId, branchId });
  return readRefund(db, visible, expected(refundId, 'the refund of an approved request'));
}

/** Every rule is checked again, on the payment as it is once its lock is held. */
async function makeRefund(
  { clock }: Context,
  trx: Db,
  { viewer, visible }: Reader,
  approval: RefundApproval,
): Promise<string> {
  if (!approval.requesterMayRefund) refuse('requester_not_allowed');
  await trx
    .selectFrom('payments')
    .select('id')
    .where('id', '=', approval.transactionId)
    .forNoKeyUpdate()
    .execute();
  const payment = await readPaymentToRefund(trx, visible, approval.transactionId);
  const now = clock.now();
  const refusal = requestRefusal(payment, approval, now);
  if (refusal) throw new Refusal(refusal);
  const asked = await trx
    .selectFrom('refundApprovals')
    .select(['id as approvalId', 'unitId', 'branchId', 'paymentId', 'amount', 'reason'])
    .select(['requestedBy', 'idempotencyKey', 'refundedAmountSeen'])
    .where('id', '=', approval.id)
    .executeTakeFirstOrThrow();
  const row = newRefundRow({ ...asked, approvedBy: viewer.id }, now);
  await trx.insertInto('refunds').values(row).execute();
  return row.id;
}

export function decline(
  context: Context,
  reader: Reader,
  id: string,
  reason: string,
): Promise<RefundApproval> {
  return decide(context, reader, id, {
    status: 'declined',
    declineReason: reason,
    authorise: (trx, approval) => requireApprover(trx, reader, approval),
  });
}

export function withdraw(context: Context, reader: Reader, id: string): Promise<RefundApproval> {
  return decide(context, reader, id, {
    status: 'withdrawn',
    authorise: (_trx, { requestedBy }) =>
      requestedBy === reader.viewer.id ? undefined : refuse('forbidden'),
  });
}
