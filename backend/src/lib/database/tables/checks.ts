import type {
  BankStatus,
  CommentKind,
  Day,
  DiscrepancyCause,
  DiscrepancyKind,
  Ending,
  Method,
  RemedyKind,
  Resolution,
  Side,
} from '@merchant-payments/core';
import type { UsedColumns } from '@merchant-payments/core/api';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Instant } from './columns';

export interface CheckTables {
  bankFiles: {
    id: string;
    number: GeneratedAlways<number>;
    name: string | null;
    fromDay: Day;
    toDay: Day;
    mid: string | null;
    methods: Method[] | null;
    listsRefunds: boolean;
    rowCount: Generated<number>;
    columns: Generated<UsedColumns>;
    createdAt: Instant;
    loadedAt: Instant | null;
    withdrawnAt: Instant | null;
    counted: Generated<boolean>;
    inForce: GeneratedAlways<boolean>;
  };
  checkedTotals: {
    unitId: string;
    day: Day;
    branchId: string;
    method: Method;
    revision: number;
    covered: boolean;
  };
  discrepancies: {
    id: Generated<string>;
    unitId: string | null;
    branchId: string | null;
    mid: string | null;
    paymentId: string | null;
    gatewayRef: string;
    kind: DiscrepancyKind;
    cause: DiscrepancyCause;
    facts: string;
    day: Day;
    unitAmount: number | null;
    bankAmount: number | null;
    amountAtStake: number;
    bankStatus: BankStatus | null;
    fileNumber: number | null;
    rowNumber: number | null;
    detectedAt: Instant;
    resolution: Resolution | null;
    resolvedAt: Instant | null;
    resolvedBy: string | null;
    note: string | null;
    subject: string;
    refundId: string | null;
    closedAt: Instant | null;
    endedAt: Instant | null;
    ending: Ending | null;
    remedyKind: RemedyKind | null;
    remedyId: string | null;
  };
  discrepancyComments: {
    id: Generated<string>;
    number: GeneratedAlways<number>;
    discrepancyId: string;
    authorId: string | null;
    kind: CommentKind;
    body: string;
    turn: Side;
    idempotencyKey: string | null;
    createdAt: Instant;
  };
}
