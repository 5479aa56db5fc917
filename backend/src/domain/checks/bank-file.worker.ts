import {
  BANK_ROW_KINDS,
  type BankRowKind,
  DAY_MS,
  MAX_PAYMENT_AMOUNT,
  VIETNAM_OFFSET_MS,
} from '@merchant-payments/core';
import type { Entry } from '@/lib/file-reader/rows/entries';
import { readTableInWorker } from '@/lib/file-reader/in-worker';
import type { TableRow } from '@/lib/file-reader/rows/table-row';

const STORABLE_CODE = /^[^\p{Cc}\p{Cs}]{0,100}$/u;

interface BankEntry {
  rowNumber: number;
  gatewayRef: string;
  amount: number;
  kind: BankRowKind;
  succeeded: boolean;
  mid: string | null;
  daysSince1970: number | null;
}

/** Each field of the entries as one PostgreSQL array, written here to spare the event loop. */
export type BankBatch = Record<keyof BankEntry, string> & { size: number };

function storable(row: TableRow, column: 'reference' | 'mid', text: string): string {
  if (STORABLE_CODE.test(text)) return text;
  return row.refuse(column, `The ${column} is longer than 100 characters, or has control characters.`);
}

function itemOf({ row, type, status, amount, timeMs }: Entry): BankEntry {
  const gatewayRef = storable(row, 'reference', row.reference(type));
  if (amount > MAX_PAYMENT_AMOUNT) row.refuse('amount', 'The amount is more than any payment can be.');
  return {
    rowNumber: row.number,
    gatewayRef,
    amount,
    kind: type,
    succeeded: status === 'success',
    mid: storable(row, 'mid', row.code('mid')) || null,
    daysSince1970: timeMs === undefined ? null : Math.floor((timeMs + VIETNAM_OFFSET_MS) / DAY_MS),
  };
}

function batchOf(entries: BankEntry[]): BankBatch {
  // Without control characters, JSON and PostgreSQL quote the items of an array alike.
  const array = (field: keyof BankEntry): string =>
    `{${JSON.stringify(entries.map((entry) => entry[field])).slice(1, -1)}}`;
  return {
    size: entries.length,
    rowNumber: array('rowNumber'),
    gatewayRef: array('gatewayRef'),
    amount: array('amount'),
    kind: array('kind'),
    succeeded: array('succeeded'),
    mid: array('mid'),
    daysSince1970: array('daysSince1970'),
  };
}

await readTableInWorker({
  required: [],
  optional: ['mid'],
  takes: BANK_ROW_KINDS,
  statuses: ['success', 'failed'],
  itemOf,
  batchSize: 5000,
  batchOf,
});
