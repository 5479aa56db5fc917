import type { Day, RemarkKind } from '@merchant-payments/core';
import type { Instant } from './columns';

/** The tables of a statement's parts and lists are written and read by SQL alone. */
export interface StatementTables {
  statements: {
    id: string;
    unitId: string;
    number: number;
    month: Day;
    providerName: string | null;
    providerTaxCode: string | null;
  };
  statementRemarks: {
    id: string;
    statementId: string;
    number: number;
    kind: RemarkKind;
    authorId: string | null;
    authorName: string | null;
    authorEmail: string | null;
    note: string | null;
    createdAt: Instant;
  };
}
