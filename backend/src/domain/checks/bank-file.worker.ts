import { type BankRowKind, DAY_MS, MAX_PAYMENT_AMOUNT, VIETNAM_OFFSET_MS } from '@merchant-payments/core';
import { readTableInWorker } from '@/lib/file-reader/in-worker';
import type { TableRow } from '@/lib/file-reader/table-row';
import { BANK_STATUS_WORDS, TYPE_WORDS } from '@/lib/file-reader/words';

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

function entryOf(row: TableRow): BankEntry {
  const gatewayRef = storable(row, 'reference', row.reference());
  const amount = row.amount();
  if (Math.abs(amount) > MAX_PAYMENT_AMOUNT)
    row.refuse('amount', 'The amount is more than any payment can be.');
  const isRefundType = row.text('type') !== '' && row.word('type', TYPE_WORDS) === 'refund';
  return {
    rowNumber: row.number,
    gatewayRef,
    amount: Math.abs(amount),
    kind: isRefundType || amount < 0 ? 'refund' : 'payment',
    succeeded: !row.has('status') || row.word('status', BANK_STATUS_WORDS) === 'success',
    mid: storable(row, 'mid', row.code('mid')) || null,
    daysSince1970: row.text('time') ? Math.floor((row.timeMs() + VIETNAM_OFFSET_MS) / DAY_MS) : null,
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
  required: ['reference', 'amount'],
  optional: ['status', 'mid', 'time', 'type'],
  entryOf,
  batchSize: 5000,
  batchOf,
});
