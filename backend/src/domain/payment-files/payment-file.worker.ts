import { type BankRowKind, maskCard, REPORTED_STATUSES } from '@merchant-payments/core';
import type { Entry } from '@/lib/file-reader/rows/entries';
import { readTableInWorker } from '@/lib/file-reader/in-worker';
import type { TableRow } from '@/lib/file-reader/rows/table-row';

export interface PaymentEntry {
  row: number;
  type: BankRowKind;
  /** Null for a row that is no payment. Intake judges the rest as it does any report. */
  report: { gatewayRef: string } | null;
}

/** Text that is no card number may still hold one, so only its being wrong is passed on. */
function cardOf(row: TableRow): string | null {
  const text = row.code('card');
  return /\d/.test(text) ? (maskCard(text) ?? 'invalid') : null;
}

function itemOf({ row, type, status, amount, timeMs, method }: Entry): PaymentEntry {
  if (type !== 'payment' || timeMs === undefined) return { row: row.number, type, report: null };
  const report = {
    gatewayRef: row.reference(type),
    mid: row.code('mid'),
    orderId: row.code('order'),
    method,
    amount,
    status,
    createdAt: new Date(timeMs).toISOString(),
    failureCode: row.code('failure_code') || null,
    card: cardOf(row),
  };
  return { row: row.number, type, report };
}

await readTableInWorker({
  required: ['status', 'mid', 'time', 'order', 'method'],
  optional: ['card', 'failure_code'],
  takes: ['payment'],
  statuses: REPORTED_STATUSES,
  itemOf,
  batchSize: 1000,
  batchOf: (entries) => entries,
});
