import { errorBody, expected, FUTURE_TOLERANCE_MS } from '@merchant-payments/core';
import { type PaymentReport, paymentReport, type ReportResult } from '@merchant-payments/core/api';
import { z } from 'zod';
import { type Context, perServer } from '@/lib/context';
import { invalidInput } from '@/lib/errors';
import { mapInSlices } from '@/lib/slices';
import { planReports } from './apply';
import { rejection } from './plan';
import { ReportQueues } from './queues';

const reportSchema = z.compile(paymentReport);
const queuesOf = perServer((context) => new ReportQueues(context));

/** The one way in for a single report, a batch and a file. Results are in order, and come once they are stored. */
export function takeReports(context: Context, reports: readonly unknown[]): Promise<ReportResult[]> {
  return withValidReports(context, reports, (valid) => queuesOf(context).add(valid));
}

/** The results that `takeReports` would give now. Nothing is stored. */
export function previewReports(context: Context, reports: readonly unknown[]): Promise<ReportResult[]> {
  return withValidReports(
    context,
    reports,
    async (valid) => (await planReports(context, valid, true)).results,
  );
}

async function withValidReports(
  context: Context,
  reports: readonly unknown[],
  take: (valid: PaymentReport[]) => Promise<ReportResult[]>,
): Promise<ReportResult[]> {
  const latestMs = context.clock.after(FUTURE_TOLERANCE_MS).getTime();
  const checked = await mapInSlices(reports, (report) => checkReport(report, latestMs));
  const valid = checked.filter((entry): entry is PaymentReport => !('outcome' in entry));
  const results = (await take(valid)).values();
  return checked.map((entry) =>
    'outcome' in entry ? entry : expected(results.next().value, 'a result for each valid report'),
  );
}

function checkReport(report: unknown, latestMs: number): PaymentReport | ReportResult {
  const { data, error } = reportSchema.safeParse(report);
  if (error) {
    const gatewayRef = (report as { gatewayRef?: unknown } | null)?.gatewayRef;
    return rejection(typeof gatewayRef === 'string' ? gatewayRef : null, invalidInput(error, 'report'));
  }
  if (Date.parse(data.createdAt) <= latestMs) return data;
  const problem = 'is more than 5 minutes in the future';
  return rejection(data.gatewayRef, errorBody('invalid_request', { field: 'createdAt', problem }));
}
