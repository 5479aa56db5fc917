import { lastDays, paymentCount, type Totals } from '@merchant-payments/core';
import { useShownData } from '@/components';
import { commonTexts } from '@/constants/texts/common';
import { termTexts } from '@/constants/texts/terms';
import { useCall } from '@/lib/api/hooks';
import { today, useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import type { ListQuery } from './list-query';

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

/** What the listed rows add up to, where the daily totals can tell. A list with no period tells of today. */
export function useListTotals({
  from,
  to,
  branch,
  method,
  status,
  q,
  min,
  max,
}: ListQuery): string | undefined {
  const terms = useTexts(termTexts);
  const common = useTexts(commonTexts);
  const format = useFormat();
  const period = from && to ? { from, to } : lastDays(1, today());
  const report = useShownData(useCall('GET /dashboard', { query: { ...period, scope: branch } }));
  const totals = method ? report?.byMethod.find((row) => row.method === method) : report?.totals;
  const count = totals && !q && !min && !max && countOf(totals, status);
  if (!totals || !count) return undefined;
  const payments = from ? terms.payments(count) : `${common.today}: ${terms.payments(count)}`;
  if (status && status !== 'captured') return payments;
  return `${payments} · ${terms.gross}\u00a0${format.money(totals.gross)} · ${terms.fees}\u00a0${format.money(totals.fees)}`;
}
