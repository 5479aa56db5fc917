import { z } from 'zod';
import { METHODS } from '../payments';
import { defineCalls } from './contract';
import { count, day, id, money, period, scope, validPeriod } from './fields';

const totals = z.object({
  gross: money,
  fees: money,
  feeVat: money,
  refunds: money,
  net: money,
  successCount: count,
  failedCount: count,
  cancelledCount: count,
  pendingCount: count,
});

const byMethod = z.array(totals.extend({ method: z.enum(METHODS) }));

const dashboard = z.object({
  totals,
  /** The same number of days, ending the day before `from`. */
  previous: totals,
  /** The last of those days, to leave out of a comparison while the period's own last day is not over. */
  previousLastDay: totals,
  byDay: z.array(totals.extend({ date: day })),
  byMethod,
  byBranch: z.array(totals.extend({ branchId: id })),
});
export type Dashboard = z.infer<typeof dashboard>;

const daySummary = totals.extend({ date: day, byMethod });
export type DaySummary = z.infer<typeof daySummary>;

const reportQuery = z.object({ scope, ...period }).check(validPeriod);

export const reportsCalls = defineCalls({
  'GET /dashboard': {
    summary: 'Totals of a period, by day, method and branch, with every one of each present',
    access: 'user',
    query: reportQuery,
    reply: dashboard,
  },
  'GET /daily-summary': {
    summary: 'The days with activity, newest first, each with every method',
    access: 'user',
    query: reportQuery,
    reply: z.object({ items: z.array(daySummary) }),
  },
});
