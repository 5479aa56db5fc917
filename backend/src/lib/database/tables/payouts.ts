import type { ActivityTerms, Day, Entry } from '@merchant-payments/core';
import type { Instant } from './columns';

interface LineActivity extends ActivityTerms {
  unitId: string;
  day: Day;
  branchId: string;
  feeVat: number;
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
    delayDays: number;
    transferId: string | null;
    paidAt: Instant | null;
    paidOn: Day | null;
    bankRef: string | null;
  };
  payoutLines: LineActivity & { payoutId: string; carriedIn: number; carriedFromDay: Day | null };
  entries: Entry;
}
