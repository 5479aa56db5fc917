import { isChargebackUrgent } from '@merchant-payments/core';
import type { ChargebackSummary } from '@merchant-payments/core/api';
import type { UseQueryResult } from '@tanstack/react-query';
import { CHARGEBACK_ICON } from '@/constants/icons';
import { chargebackFigureTexts } from '@/constants/texts/chargeback-figures';
import { useCall } from '@/lib/api/hooks';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { useToday } from '@/lib/today';
import type { Matter } from './use-matters';
import { type DashboardView, POLL_MS } from './view';

export function useChargebackSummary(view: DashboardView): UseQueryResult<ChargebackSummary> {
  return useCall('GET /chargebacks/summary', { query: view }, { pollMs: POLL_MS });
}

/** Only while some wait for an answer, whatever the period on show. */
export function useChargebacksMatter(view: DashboardView): Matter | undefined {
  const t = useTexts(chargebackFigureTexts);
  const format = useFormat();
  const today = useToday();
  const open = useChargebackSummary(view).data?.open;
  if (!open) return undefined;
  const { count, amount, respondBy, firstId } = open;
  return {
    icon: CHARGEBACK_ICON,
    tone: isChargebackUrgent(respondBy, today) ? 'negative' : 'warning',
    title: t.toAnswer(count),
    subtitle: t.toAnswerHint(format.money(amount), format.shortDay(respondBy), count),
    to: { screen: 'chargebacks', params: { scope: view.scope, id: count === 1 ? firstId : undefined } },
  };
}
