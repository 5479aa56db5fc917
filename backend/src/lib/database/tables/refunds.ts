import type { BankRefusalCode, Day, RefundStatus } from '@merchant-payments/core';
import type { Generated } from 'kysely';
import type { Instant } from './columns';

export interface RefundTables {
  refunds: {
    id: string;
    unitId: string;
    branchId: string;
    paymentId: string;
    amount: number;
    reason: string;
    requestedBy: string;
    idempotencyKey: string;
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
    attempts: Generated<number>;
    nextAttemptAt: Instant | null;
    lastProblem: string | null;
    outcomeNote: string | null;
  };
}
