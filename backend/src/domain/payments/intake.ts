import { errorBody, FUTURE_TOLERANCE_MS } from '@merchant-payments/core';
import { type PaymentReport, paymentReport, type ReportResult } from '@merchant-payments/core/api';
import { Batcher } from '@/lib/batcher';
import { type Context, perServer } from '@/lib/context';
import { brokenConstraint, isStaleWrite } from '@/lib/database/failures';
import { invalidInput, refuse } from '@/lib/errors';
import { mapInSlices } from '@/lib/slices';
import { knownBranches } from './known-branches';
import { knownPayments } from './known-payments';
import { IntakePlan, rejection } from './plan';
import { storePlan } from './store';

const LIMITS = { groupItems: 1000, waitingItems: 100_000 };
/** Each stale attempt means that another writer got through, so this many in a row is overload. */
const MAX_ATTEMPTS = 50;

const batcherOf = perServer(
  (context) => new Batcher((reports: PaymentReport[]) => applyReports(context, reports), LIMITS),
);

/** The one way in for a single report, a batch and a file. Results are in order, and come once they are stored. */
export async function takeReports(context: Context, reports: readonly unknown[]): Promise<ReportResult[]> {
  const latestMs = context.clock.after(FUTURE_TOLERANCE_MS).getTime();
  const checked = await mapInSlices(reports, (report) => checkReport(report, latestMs));
  const valid = checked.filter((entry): entry is PaymentReport => !('outcome' in entry));
  const results = valid.length > 0 ? await batcherOf(context).add(valid) : [];
  let next = 0;
  return checked.map((entry) => ('outcome' in entry ? entry : results[next++]!));
}

function checkReport(report: unknown, latestMs: number): PaymentReport | ReportResult {
  const { data, error } = paymentReport.safeParse(report);
  if (error) {
    const gatewayRef = (report as { gatewayRef?: unknown } | null)?.gatewayRef;
    return rejection(typeof gatewayRef === 'string' ? gatewayRef : null, invalidInput(error, 'report'));
  }
  if (Date.parse(data.createdAt) <= latestMs) return data;
  const problem = 'is more than 5 minutes in the future';
  return rejection(data.gatewayRef, errorBody('invalid_request', { field: 'createdAt', problem }));
}

/** Read, decide, then write in one statement that fails whole if another writer has overtaken the reading. */
async function applyReports(context: Context, reports: PaymentReport[]): Promise<ReportResult[]> {
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
    const fresh = attempt > 0;
    const [branches, payments] = await Promise.all([
      knownBranches(
        context,
        reports.map(({ mid }) => mid),
        fresh,
      ),
      knownPayments(
        context,
        reports.map(({ gatewayRef }) => gatewayRef),
      ),
    ]);
    const plan = new IntakePlan({ branches, payments }, context.clock.now());
    const results = await mapInSlices(reports, (report) => plan.take(report));
    // A rejection writes nothing, so no version check would notice that a rule has been added since.
    if (!fresh && results.some(({ error }) => error?.code === 'no_fee_rule')) continue;
    try {
      await storePlan(context, plan);
      return results;
    } catch (error) {
      if (!isStaleWrite(error) && brokenConstraint(error) !== 'payment_reference') throw error;
    }
  }
  return refuse('unavailable');
}
