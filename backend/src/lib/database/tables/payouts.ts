import type { Day } from '@merchant-payments/core';
import type { Instant } from './columns';

interface LineActivity {
  unitId: string;
  day: Day;
  branchId: string;
  grossSuccess: number;
  feeTotal: number;
  refundTotal: number;
  adjustments: number;
}

export interface PayoutTables {
  openLines: LineActivity;
  payouts: {
    id: string;
    unitId: string;
    branchId: string | null;
    day: Day;
    amountDue: number;
    closedAt: Instant;
    paidAt: Instant | null;
    bankRef: string | null;
    paidToAccount: string | null;
  };
  payoutLines: LineActivity & { payoutId: string; carriedIn: number; carriedFromDay: Day | null };
  adjustments: {
    id: string;
    unitId: string;
    branchId: string;
    amount: number;
    reason: string;
    payoutDay: Day;
    idempotencyKey: string;
    createdAt: Instant;
  };
}
