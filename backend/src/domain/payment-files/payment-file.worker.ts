import { maskCard } from '@merchant-payments/core';
import { readTableInWorker } from '@/lib/file-reader/in-worker';
import type { TableRow } from '@/lib/file-reader/table-row';
import { METHOD_WORDS, STATUS_WORDS, TYPE_WORDS } from '@/lib/file-reader/words';

export interface PaymentEntry {
  row: number;
  /** Null for a refund row, which is no payment. Intake judges the rest as it does any report. */
  report: { gatewayRef: string } | null;
}

/** Text that is no card number may still hold one, so only its being wrong is passed on. */
function cardOf(row: TableRow): string | null {
  const text = row.code('card');
  return /\d/.test(text) ? (maskCard(text) ?? 'invalid') : null;
}

function entryOf(row: TableRow): PaymentEntry {
  if (row.text('type') && row.word('type', TYPE_WORDS) === 'refund') return { row: row.number, report: null };
  const report = {
    gatewayRef: row.reference(),
    mid: row.code('mid'),
    orderId: row.code('order'),
    method: row.word('method', METHOD_WORDS),
    amount: row.amount(),
    status: row.word('status', STATUS_WORDS),
    createdAt: new Date(row.timeMs()).toISOString(),
    failureCode: row.code('failure_code') || null,
    card: cardOf(row),
  };
  return { row: row.number, report };
}

await readTableInWorker({
  required: ['reference', 'amount', 'status', 'mid', 'time', 'order', 'method'],
  optional: ['card', 'failure_code', 'type'],
  entryOf,
  batchSize: 1000,
  batchOf: (entries) => entries,
});
