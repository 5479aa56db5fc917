import type { Day, FileFailure, FileFormat, Language } from '@merchant-payments/core';
import type { Generated } from 'kysely';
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
