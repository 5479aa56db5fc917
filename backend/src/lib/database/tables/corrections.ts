import type {
  ChargebackOutcome,
  ChargebackResponse,
  CorrectionRequest,
  Day,
  Method,
  PaymentStatus,
} from '@merchant-payments/core';
import type { Generated } from 'kysely';
import type { Instant } from './columns';

interface Reasoned {
  id: string;
  unitId: string;
  branchId: string;
  reason: string;
  createdAt: Instant;
}

export interface CorrectionTables {
  corrections: Reasoned & {
    number: Generated<number>;
    paymentId: string;
    statusBefore: PaymentStatus;
    amountBefore: number;
    feeBefore: number;
    failureCodeBefore: string | null;
    statusAfter: PaymentStatus;
    amountAfter: number;
    feeAfter: number;
    difference: number;
    payoutDay: Day | null;
    idempotencyKey: string;
    requestedAmount: number | null;
    requestedStatus: NonNullable<CorrectionRequest['status']> | null;
  };
  repricings: Reasoned & {
    method: Method;
    feeRuleId: string;
    reachedAt: Instant;
    reachedId: Generated<string>;
    endsAt: Instant | null;
    repriced: Generated<number>;
    difference: Generated<number>;
    historyDifference: Generated<number>;
    vatChange: Generated<number>;
    payoutDay: Day | null;
    finishedAt: Instant | null;
  };
  feeChanges: {
    repricingId: string;
    paymentId: string;
    paidAt: Instant;
    amount: number;
    feeBefore: number;
    feeAfter: number;
    fixedFeeBefore: number;
    ratePermilleBefore: number;
    vatPercentBefore: number | null;
    isHistory: boolean;
  };
  chargebacks: Reasoned & {
    paymentId: string;
    amount: number;
    fee: number;
    respondBy: Day;
    day: Day;
    payoutDay: Day;
    wonPayoutDay: Day | null;
    idempotencyKey: string;
    reminded: boolean;
    response: ChargebackResponse | null;
    defence: string | null;
    respondedBy: string | null;
    respondedAt: Instant | null;
    outcome: ChargebackOutcome | null;
    decidedAt: Instant | null;
  };
  evidenceFiles: {
    id: string;
    chargebackId: string;
    name: string;
    contentType: string;
    sizeBytes: number;
    createdAt: Instant;
  };
}
