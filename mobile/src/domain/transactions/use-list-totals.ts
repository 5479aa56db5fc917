import { lastDays, MAX_SUMMED_WITHOUT_PERIOD } from '@merchant-payments/core';
import { useShownData } from '@/components';
import { commonTexts } from '@/constants/texts/common';
import { termTexts } from '@/constants/texts/terms';
import { transactionTexts } from '@/constants/texts/transactions';
import { useCall } from '@/lib/api/hooks';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { today } from '@/lib/today';
import type { ListQuery } from './list-query';

/** "12 payments · Gross 3,400,000 ₫ · Fees 81,200 ₫". Undefined while it is not known, and for an empty list. */
function useSumsOf({ sort: _, ...query }: ListQuery, enabled = true): string | undefined {
  const t = useTexts(transactionTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const sums = useShownData(useCall('GET /transactions/totals', { query }, { enabled }))?.sums;
  if (sums === null) return t.tooManyToAdd(format.number(MAX_SUMMED_WITHOUT_PERIOD));
  if (!sums?.count) return undefined;
  const figure = (name: string, amount: number): string =>
    `${name} ${format.money(amount)}`.replaceAll(' ', '\u00a0');
  const taken =
    sums.gross > 0 || !sums.notTaken ? [figure(terms.gross, sums.gross), figure(terms.fees, sums.fees)] : [];
  const notTaken = sums.notTaken ? [figure(t.notInGross, sums.notTaken)] : [];
  return [terms.payments(sums.count), ...taken, ...notTaken].join(' · ');
}

/** `ofList` is what all listed rows add up to. `headline` is the same, but with no filter it tells of today. */
export function useListTotals(query: ListQuery): Record<'ofList' | 'headline', string | undefined> {
  const common = useTexts(commonTexts);
  const { branch, ...filters } = query;
  const isFiltered = Object.values(filters).some(Boolean);
  const ofList = useSumsOf(query);
  const ofToday = useSumsOf({ branch, ...lastDays(1, today()) }, !isFiltered);
  return { ofList, headline: isFiltered ? ofList : ofToday && `${common.today}: ${ofToday}` };
}
