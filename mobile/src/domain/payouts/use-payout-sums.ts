import type { CallInput } from '@merchant-payments/core/api';
import { useShownData } from '@/components';
import { payoutTexts } from '@/constants/texts/payouts';
import { useCall } from '@/lib/api/hooks';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';

/** What the listed payouts add up to, in words. */
export function usePayoutSums(query: CallInput<'GET /settlements/totals'>['query']): string | undefined {
  const t = useTexts(payoutTexts);
  const format = useFormat();
  const sums = useShownData(useCall('GET /settlements/totals', { query }));
  if (!sums?.count) return undefined;
  if (sums.heldCount === sums.count) return `${t.count(sums.count)} · ${t.allHeld}`;
  const due = `${t.count(sums.count)} · ${t.amountDue}\u00a0${format.money(sums.amountDue)}`;
  return sums.heldCount > 0 ? `${due}, ${t.apartFromHeld(sums.heldCount)}` : due;
}
