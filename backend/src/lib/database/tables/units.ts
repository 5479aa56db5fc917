import type { Day, Method, PayoutMode } from '@merchant-payments/core';
import type { Generated } from 'kysely';
import type { Instant } from './columns';

export interface UnitTables {
  units: {
    id: string;
    name: string;
    taxCode: string;
    payoutDelayDays: Generated<number>;
    twoStepRequired: Generated<boolean>;
    createdAt: Instant;
  };
  ledgers: { unitId: string; payoutsFrom: Day; closedThrough: Day | null; version: Generated<number> };
  payoutModes: { unitId: string; fromDay: Day; mode: PayoutMode };
  branches: {
    id: string;
    unitId: string;
    mid: string;
    name: string;
    isHeadOffice: boolean;
    active: Generated<boolean>;
    bankName: string | null;
    bankAccount: string;
    accountHolder: string | null;
    createdAt: Instant;
  };
  feeRules: {
    id: string;
    unitId: string;
    branchId: string;
    method: Method;
    ratePermille: number;
    fixedFee: number;
    vatPercent: number | null;
    validFrom: Day;
    superseded: Generated<boolean>;
    createdAt: Instant;
  };
  jobRuns: { name: string; lastRunAt: Instant; waitUntil: Instant | null };
}
