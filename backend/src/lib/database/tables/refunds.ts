import type { Day } from '@merchant-payments/core';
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
    status: 'requested' | 'processing' | 'succeeded' | 'failed';
    bankRef: string | null;
    failureReason: string | null;
    day: Day;
    payoutDay: Day | null;
    createdAt: Instant;
    updatedAt: Instant;
    settledAt: Instant | null;
  };
}
