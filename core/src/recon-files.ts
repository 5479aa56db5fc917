import { HOUR_MS } from './days';

export const FILE_FORMATS = ['csv', 'xlsx'] as const;
export type FileFormat = (typeof FILE_FORMATS)[number];

export const FILE_TYPES: Record<FileFormat, string> = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export const EXPORTED_LISTS = [
  'transactions',
  'refunds',
  'payouts',
  'payout_items',
  'discrepancies',
] as const;
export type ExportedList = (typeof EXPORTED_LISTS)[number];

export const FILE_FAILURES = ['storage_full', 'storage_failed', 'interrupted'] as const;
export type FileFailure = (typeof FILE_FAILURES)[number];

export const MAX_QUEUED_FILES = 5;
export const FILE_LIFE_MS = 24 * HOUR_MS;
