import type { Readable } from 'node:stream';
import { errorBody } from '@merchant-payments/core';
import {
  MAX_LISTED_ROW_ERRORS,
  type NamedColumn,
  type PaymentFileResult,
  type ReportResult,
} from '@merchant-payments/core/api';
import { takeReports } from '@/domain/payments/intake';
import type { Context } from '@/lib/context';
import type { Feature } from '@/lib/feature';
import { type UploadedTable, withUploadedTable } from '@/lib/tables/read/upload';
import type { PaymentEntry } from './payment-file.worker';

const REFUND_ROW: ReportResult = {
  gatewayRef: null,
  outcome: 'rejected',
  error: errorBody('invalid_request', { field: 'type', problem: 'a refund is not a payment' }),
};

async function takeBatch(context: Context, entries: PaymentEntry[], total: PaymentFileResult): Promise<void> {
  const reports = entries.flatMap(({ report }) => report ?? []);
  const results = (await takeReports(context, reports)).values();
  for (const { row, report } of entries) {
    const { outcome, error } = report ? results.next().value! : REFUND_ROW;
    total[outcome]++;
    if (error && total.errors.length < MAX_LISTED_ROW_ERRORS) {
      total.errors.push({ row, code: error.code, message: error.message });
    }
  }
}

/** A load that is cut short can simply be repeated: what it had stored comes back as duplicates. */
function loadPaymentFile(context: Context, body: Readable, named: NamedColumn[]): Promise<PaymentFileResult> {
  const reader = new URL('./payment-file.worker.js', import.meta.url);
  const upload = { body, reader, named, dataDir: context.config.DATA_DIR };
  return withUploadedTable(upload, async ({ batches, columns }: UploadedTable<PaymentEntry[]>) => {
    const total = { created: 0, updated: 0, duplicate: 0, conflict: 0, rejected: 0, errors: [], columns };
    for await (const entries of batches) await takeBatch(context, entries, total);
    return total;
  });
}

export const paymentFiles: Feature = {
  routes: (route, context) => {
    route('POST /provider/payment-files', ({ request, query }) =>
      loadPaymentFile(context, request.raw, query.column ?? []),
    );
  },
};
