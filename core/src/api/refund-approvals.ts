import { z } from 'zod';
import { APPROVAL_STATUSES } from '../refund-approvals';
import { typedPassword } from './accounts';
import { defineCalls } from './contract';
import { id, idempotencyHeader, idParams, money, pageOf, paging, scope, time } from './fields';
import { idempotencyKey, newRefund, reason, refund } from './refunds';

/** A refund that waits for a second person. It moves and reserves nothing. */
const refundApproval = refund
  .pick({
    id: true,
    transactionId: true,
    branchId: true,
    orderId: true,
    amount: true,
    reason: true,
    requestedBy: true,
    requestedByName: true,
    createdAt: true,
  })
  .extend({
    refundedAmountSeen: money,
    status: z.enum(APPROVAL_STATUSES),
    lapsesAt: time,
    /** Who approved, declined or withdrew it. */
    decidedBy: id.nullable(),
    decidedByName: z.string().nullable(),
    decidedAt: time.nullable(),
    declineReason: z.string().nullable(),
    refundId: id.nullable(),
    /** It is waiting, and this user may approve or decline it. */
    mayDecide: z.boolean(),
    /** Without this it can only be declined. */
    requesterMayRefund: z.boolean(),
  });
export type RefundApproval = z.infer<typeof refundApproval>;

const refundAllowance = z.object({
  /** Null is no limit. */
  limit: money.nullable(),
  /** What the user may still request today on their own. */
  left: money.nullable(),
  /** The colleagues who may refund in the scope. Each can approve up to their own limit. */
  approvers: z.array(z.object({ name: z.string(), refundLimit: money.nullable() })),
});
export type RefundAllowance = z.infer<typeof refundAllowance>;

export const refundApprovalsCalls = defineCalls({
  'GET /refund-allowance': {
    summary: 'What is left of the user’s daily refund limit, and who could approve more',
    access: 'user',
    query: z.object({ scope }),
    reply: refundAllowance,
  },
  'POST /refund-approvals': {
    summary:
      'Ask a second person to approve a refund. The same key with the same values gives the same request',
    access: 'user',
    headers: idempotencyHeader,
    body: newRefund,
    reply: refundApproval,
  },
  'GET /refund-approvals': {
    summary: 'Requests for approval. With idempotencyKey, the one that this user made under that key',
    access: 'user',
    query: z.object({
      scope,
      status: z.enum(APPROVAL_STATUSES).optional(),
      transactionId: id.optional(),
      idempotencyKey: idempotencyKey.optional(),
      ...paging,
    }),
    reply: pageOf(refundApproval),
  },
  'GET /refund-approvals/:id': {
    summary: 'A request for approval',
    access: 'user',
    params: idParams,
    reply: refundApproval,
  },
  'POST /refund-approvals/:id/approve': {
    summary: 'Approve a colleague’s request, which makes its refund. Approving again gives the same refund',
    access: ['hq_admin', 'branch_user'],
    params: idParams,
    body: z.object({ password: typedPassword }),
    reply: refund,
  },
  'POST /refund-approvals/:id/decline': {
    summary: 'Decline a colleague’s request. A repeat is harmless',
    access: ['hq_admin', 'branch_user'],
    params: idParams,
    body: z.object({ reason }),
    reply: refundApproval,
  },
  'POST /refund-approvals/:id/withdraw': {
    summary: 'Withdraw one’s own request. A repeat is harmless',
    access: 'user',
    params: idParams,
    reply: refundApproval,
  },
  'DELETE /refund-keys/:key': {
    summary:
      'Give the refund that this user’s key made. If there is none, the key can never make one, and a request for approval under it is withdrawn',
    access: 'user',
    params: z.object({ key: idempotencyKey }),
    reply: z.object({ refund: refund.nullable() }),
  },
});
