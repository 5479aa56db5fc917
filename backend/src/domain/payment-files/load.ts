import type { Readable } from 'node:stream';
import { type BankRowKind, errorBody, expected } from '@merchant-payments/core';
import {
  MAX_LISTED_ROW_ERRORS,
  type ParsedInput,
  type PaymentFileResult,
  type ReportResult,
} from '@merchant-payments/core/api';
import { mappingOf } from '@/domain/file-mappings/mappings';
import { previewReports, takeReports } from '@/domain/payments/intake';
import type { Context } from '@/lib/context';
import { type UploadedTable, withUploadedTable } from '@/lib/file-reader/upload';
import type { PaymentEntry } from './payment-file.worker';

function notAPayment(type: BankRowKind): ReportResult {
  const error = errorBody('invalid_request', { field: 'type', problem: `a ${type} row is not a payment` });
  return { gatewayRef: null, outcome: 'rejected', error };
}

interface Sending {
  references: Set<string>;
  /** Settles once this batch and all before it are stored and counted. */
  counted: Promise<unknown>;
}

/** A load that is cut short can simply be repeated: what it had stored comes back as duplicates. */
export async function loadPaymentFile(
  context: Context,
  body: Readable,
  { dryRun, ...given }: ParsedInput<'POST /provider/payment-files'>['query'],
): Promise<PaymentFileResult> {
  const mapping = await mappingOf(context.db, given);
  const reader = new URL('./payment-file.worker.js', import.meta.url);
  const upload = { body, reader, mapping, dataDir: context.config.DATA_DIR };
  const take = dryRun ? previewReports : takeReports;
  return withUploadedTable(upload, async ({ batches, reading }: UploadedTable<PaymentEntry[]>) => {
    const outcomes = { created: 0, updated: 0, duplicate: 0, conflict: 0, rejected: 0, errors: [] };
    const total = { ...reading, ...outcomes, dryRun, mapping };
    let previous: Sending = { references: new Set(), counted: Promise.resolve() };
    for await (const entries of batches) {
      const reports = entries.flatMap(({ report }) => report ?? []);
      // A batch is prepared while the one before is being written, unless their order matters.
      if (reports.some(({ gatewayRef }) => previous.references.has(gatewayRef))) await previous.counted;
      const counted = Promise.all([take(context, reports), previous.counted]).then(([results]) =>
        count(entries, results, total),
      );
      // Its failure is thrown where it is awaited, in the next round or below.
      counted.catch(() => undefined);
      await previous.counted;
      previous = { references: new Set(reports.map(({ gatewayRef }) => gatewayRef)), counted };
    }
    await previous.counted;
    return total;
  });
}

function count(entries: PaymentEntry[], results: ReportResult[], total: PaymentFileResult): void {
  const inOrder = results.values();
  for (const { row, type, report } of entries) {
    const { outcome, error } = report
      ? expected(inOrder.next().value, 'a result for each report')
      : notAPayment(type);
    total[outcome]++;
    if (error && total.errors.length < MAX_LISTED_ROW_ERRORS) {
      total.errors.push({ row, code: error.code, message: error.message });
    }
  }
}
