import { type ApprovalStatus, approverObstacle, mayRefundAt, type Refunder } from '@merchant-payments/core';
import type { Page, ParsedInput, RefundApproval } from '@merchant-payments/core/api';
import { type InferResult, type RawBuilder, sql } from 'kysely';
import { nameAt } from '@/domain/accounts/former-names';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { matching } from '@/lib/database/filters';
import { newestFirst } from '@/lib/database/paging';
import { found } from '@/lib/errors';
import { type Viewer, type Visibility, within } from '@/lib/visibility';
import { readRefunder } from '../allowance';

export interface Reader {
  viewer: Viewer;
  visible: Visibility;
}

/** Apart from `statusAt`, so that the index of waiting requests serves it. */
function isWaitingAt(now: Date): RawBuilder<boolean> {
  return sql`(approvals.status = 'waiting' and approvals.lapses_at > ${now})`;
}

function statusAt(now: Date): RawBuilder<ApprovalStatus> {
  return sql`case when approvals.status = 'waiting' and not ${isWaitingAt(now)} then 'lapsed' else approvals.status end`;
}

function selectApprovals(db: Db, visible: Visibility, now: Date) {
  return db
    .selectFrom('refundApprovals as approvals')
    .innerJoin('payments', 'payments.id', 'approvals.paymentId')
    .innerJoin('users as requester', 'requester.id', 'approvals.requestedBy')
    .leftJoin('refunds', 'refunds.approvalId', 'approvals.id')
    .select([
      'approvals.id',
      'approvals.paymentId as transactionId',
      'approvals.branchId',
      'payments.orderId',
    ])
    .select(['approvals.amount', 'approvals.reason', 'approvals.refundedAmountSeen', 'approvals.createdAt'])
    .select([
      'approvals.requestedBy',
      nameAt('approvals.requestedBy', 'approvals.createdAt').as('requestedByName'),
      'lapsesAt',
      statusAt(now).as('status'),
    ])
    .select([
      'decidedBy',
      nameAt('approvals.decidedBy', 'approvals.decidedAt').as('decidedByName'),
      'approvals.decidedAt',
      'declineReason',
    ])
    .select(['refunds.id as refundId', 'requester.role', 'requester.canRefund', 'requester.active'])
    .select('requester.branchId as requesterBranchId')
    .where(within(visible, 'approvals'));
}

type ApprovalRow = InferResult<ReturnType<typeof selectApprovals>>[number];

function asSeenBy(user: Refunder, row: ApprovalRow): RefundApproval {
  return {
    ...row,
    mayDecide: row.status === 'waiting' && !approverObstacle(user, row),
    requesterMayRefund: mayRefundAt({ ...row, branchId: row.requesterBranchId }, row.branchId),
  };
}

export async function readApproval(
  { clock }: Context,
  db: Db,
  { viewer, visible }: Reader,
  id: string,
): Promise<RefundApproval> {
  const row = await selectApprovals(db, visible, clock.now())
    .where('approvals.id', '=', id)
    .executeTakeFirst();
  return asSeenBy(await readRefunder(db, viewer.id), found(row));
}

export async function listApprovals(
  { db, clock }: Context,
  { viewer, visible }: Reader,
  query: ParsedInput<'GET /refund-approvals'>['query'],
): Promise<Page<RefundApproval>> {
  const { status, transactionId, idempotencyKey } = query;
  const now = clock.now();
  const approvals = selectApprovals(db, visible, now)
    .where(
      matching({
        'approvals.paymentId': transactionId,
        'approvals.idempotencyKey': idempotencyKey,
        'approvals.requestedBy': idempotencyKey && viewer.id,
      }),
    )
    .$if(status !== undefined, (all) =>
      status === 'waiting'
        ? all.where(isWaitingAt(now))
        : all.where(sql<boolean>`${statusAt(now)} = ${status}`),
    );
  const { items, nextCursor } = await newestFirst(approvals, query, 'approvals');
  const user = await readRefunder(db, viewer.id);
  return { items: items.map((row) => asSeenBy(user, row)), nextCursor };
}
