import type { ApprovalStatus, BankRefusalCode, Day, RefundStatus } from '@merchant-payments/core';
import type { Generated } from 'kysely';
import type { Instant } from './columns';

interface Request {
  id: string;
  unitId: string;
  branchId: string;
  paymentId: string;
  amount: number;
  reason: string;
  requestedBy: string;
  idempotencyKey: string;
}

export interface RefundTables {
  refundKeys: { userId: string; key: string };
  refundApprovals: Request & {
    refundedAmountSeen: number;
    status: ApprovalStatus;
    createdAt: Instant;
    lapsesAt: Instant;
    decidedBy: string | null;
    decidedAt: Instant | null;
    declineReason: string | null;
  };
  refunds: Request & {
    refundedAmountSeen: number | null;
    approvalId: string | null;
    approvedBy: string | null;
    status: RefundStatus;
    bankRef: string | null;
    failureCode: BankRefusalCode | null;
    failureReason: string | null;
    day: Day;
    payoutDay: Day | null;
    createdAt: Instant;
    updatedAt: Instant;
    sentAt: Instant | null;
    settledAt: Instant | null;
    returnedAt: Instant | null;
    returnPayoutDay: Day | null;
    attempts: Generated<number>;
    nextAttemptAt: Instant | null;
    lastProblem: string | null;
    outcomeNote: string | null;
  };
}
