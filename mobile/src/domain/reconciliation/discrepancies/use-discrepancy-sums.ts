import type { CallInput } from '@merchant-payments/core/api';
import { useShownData } from '@/components';
import { discrepancyTexts } from '@/constants/texts/discrepancies';
import { useCall } from '@/lib/api/hooks';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';

/** What the listed discrepancies add up to, in words. */
export function useDiscrepancySums(
  query: CallInput<'GET /discrepancies/totals'>['query'],
): string | undefined {
  const t = useTexts(discrepancyTexts);
  const format = useFormat();
  const sums = useShownData(useCall('GET /discrepancies/totals', { query }));
  return sums?.count
    ? `${t.listed(sums.count)} · ${t.atStake}\u00a0${format.money(sums.amountAtStake)}`
    : undefined;
}
