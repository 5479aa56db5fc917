import type {
  Day,
  FailureMeaning,
  Method,
  PaymentStatus,
  ReportedStatus,
  Sums,
} from '@merchant-payments/core';
import type { FileMapping } from '@merchant-payments/core/api';
import type { Generated } from 'kysely';
import type { Instant } from './columns';

export interface PaymentTables {
  payments: {
    id: string;
    unitId: string;
    branchId: string;
    createdAt: Instant;
    recordedAt: Instant;
    amount: number;
    fee: number;
    refundedAmount: Generated<number>;
    revision: number;
    day: Day;
    payoutDay: Day | null;
    bookedAmount: number | null;
    bookedFee: number | null;
    fixedFee: number | null;
    decidedAt: Instant | null;
    cancelAfter: Instant | null;
    cancelledAt: Instant | null;
    ratePermille: number | null;
    vatPercent: number | null;
    method: Method;
    status: PaymentStatus;
    firstStatus: ReportedStatus;
    gatewayRef: string;
    orderId: string;
    refKey: string;
    orderKey: string;
    failureCode: string | null;
    cardMasked: string | null;
  };
  paymentConflicts: {
    paymentId: string;
    reportedStatus: ReportedStatus;
    failureCode: string | null;
    reportedAt: Instant;
  };
  failureCodes: FailureMeaning & { code: string };
  fileMappings: { name: string; mapping: FileMapping; savedAt: Instant };
  reversals: {
    paymentId: string;
    orderedAt: Instant;
    attempts: Generated<number>;
    nextAttemptAt: Instant;
    acceptedAt: Instant | null;
  };
  dailyTotals: Sums & {
    unitId: string;
    day: Day;
    branchId: string;
    method: Method;
    revision: number;
    needsCheck: boolean;
    needsPacking: Generated<boolean>;
  };
  searchChunks: {
    unitId: string;
    day: Day;
    lastAt: string;
    lastId: string;
    size: number;
    signature: Buffer;
    keys: string;
  };
  packedDays: { unitId: string; day: Day; size: number; shortestKey: number };
}
