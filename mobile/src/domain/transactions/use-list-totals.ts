import { lastDays, paymentCount, type Period, type Totals } from '@merchant-payments/core';
import { type Loadable, useShownData } from '@/components';
import { termTexts } from '@/constants/texts/terms';
import { useCall } from '@/lib/api/hooks';
import { today, useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import type { ListQuery } from './list-query';

export interface ListTotals {
  /** The list's period, or today if it has none. */
  period: Period;
  query: Loadable<Totals>;
  /** What the listed rows add up to, where the daily totals can tell. */
  sentence: string | undefined;
}

function countOf(totals: Totals, status: ListQuery['status']): number | undefined {
  if (!status) return paymentCount(totals);
  const counts: Partial<Record<typeof status, number>> = {
    captured: totals.successCount,
    failed: totals.failedCount,
    cancelled: totals.cancelledCount,
    pending: totals.pendingCount,
  };
  return counts[status];
}

export function useListTotals({ from, to, branch, method, status, q, min, max }: ListQuery): ListTotals {
  const terms = useTexts(termTexts);
  const format = useFormat();
  const period = from && to ? { from, to } : lastDays(1, today());
  const report = useCall('GET /dashboard', { query: { ...period, scope: branch } });
  const shown = useShownData(report);
  const totals = method ? shown?.byMethod.find((row) => row.method === method) : shown?.totals;

  const sentenceOf = (sums: Totals): string | undefined => {
    const count = from && !q && !min && !max ? countOf(sums, status) : undefined;
    if (!count) return undefined;
    const payments = terms.payments(count);
    if (status && status !== 'captured') return payments;
    return `${payments} · ${terms.gross} ${format.money(sums.gross)} · ${terms.fees} ${format.money(sums.fees)}`;
  };
  return { period, query: { ...report, data: totals }, sentence: totals && sentenceOf(totals) };
}
