import type { Day, FileFailure, FileFormat, Language } from '@merchant-payments/core';
import type { Listing } from '@merchant-payments/core/api';
import type { ColumnType, Generated } from 'kysely';
import type { Instant } from './columns';

export interface ReconFileTables {
  reconFiles: {
    id: string;
    unitId: string;
    branchId: string | null;
    fromDay: Day;
    toDay: Day;
    format: FileFormat;
    language: Language;
    listing: ColumnType<Listing | null, string | null>;
    status: 'queued' | 'ready' | 'failed';
    failure: FileFailure | null;
    attempts: Generated<number>;
    linkKey: string;
    sizeBytes: number | null;
    requestedBy: string;
    createdAt: Instant;
    expiresAt: Instant | null;
  };
}
