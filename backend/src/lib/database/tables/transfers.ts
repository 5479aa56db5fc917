import type { Day } from '@merchant-payments/core';
import type { GeneratedAlways } from 'kysely';
import type { Instant } from './columns';

export interface TransferTables {
  calendarDays: { day: Day; working: boolean };
  tetBreaks: { year: number; fromDay: Day; toDay: Day };
  payoutRuns: {
    id: string;
    unitId: string | null;
    idempotencyKey: string;
    createdAt: Instant;
    fileTakenAt: Instant | null;
  };
  transfers: {
    id: string;
    runId: string | null;
    unitId: string;
    branchId: string | null;
    amount: number;
    sentAmount: number | null;
    bankName: string | null;
    bankAccount: string | null;
    accountHolder: string | null;
    memo: string | null;
    createdAt: Instant;
    bankRef: string | null;
    paidOn: Day | null;
    paidRecordedAt: Instant | null;
    returnedAt: Instant | null;
    returnReason: string | null;
    day: GeneratedAlways<Day>;
  };
  transferPayouts: { transferId: string; payoutId: string };
  paidOnCorrections: {
    id: string;
    transferId: string;
    oldDay: Day;
    newDay: Day;
    reason: string;
    createdAt: Instant;
  };
  referenceCorrections: {
    id: string;
    transferId: string;
    oldRef: string;
    newRef: string;
    reason: string;
    createdAt: Instant;
  };
}
