import type { PaymentReport, ReportResult } from '@merchant-payments/core/api';
import type { Context } from '@/lib/context';
import { brokenConstraint, isStaleWrite } from '@/lib/database/failures';
import { refuse } from '@/lib/errors';
import { mapInSlices } from '@/lib/slices';
import { knownBranches } from './known-branches';
import { knownPayments } from './known-payments';
import { IntakePlan } from './plan';
import { storePlan } from './store';

/** Each stale attempt means that another writer got through, so this many in a row is overload. */
const MAX_ATTEMPTS = 50;

/** Read, decide, then write in one statement that fails whole if another writer has overtaken the reading. */
export async function applyReports(
  context: Context,
  reports: PaymentReport[],
  lockWaitMs: number,
): Promise<ReportResult[]> {
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
    const fresh = attempt > 0;
    const { plan, results } = await planReports(context, reports, fresh);
    // A rejection writes nothing, so no version check would notice that a rule has been added since.
    if (!fresh && results.some(({ error }) => error?.code === 'no_fee_rule')) continue;
    try {
      await storePlan(context, plan, lockWaitMs);
      return results;
    } catch (error) {
      if (!isStaleWrite(error) && brokenConstraint(error) !== 'payment_reference') throw error;
    }
  }
  return refuse('unavailable');
}

export async function planReports(
  context: Context,
  reports: PaymentReport[],
  fresh: boolean,
): Promise<{ plan: IntakePlan; results: ReportResult[] }> {
  const [branches, payments] = await Promise.all([
    knownBranches(
      context,
      reports.map(({ mid }) => mid),
      fresh,
    ),
    knownPayments(
      context,
      reports.map(({ gatewayRef }) => gatewayRef),
      fresh,
    ),
  ]);
  const plan = new IntakePlan({ branches, payments }, context.clock.now());
  const results = await mapInSlices(reports, (report) => plan.take(report));
  return { plan, results };
}
