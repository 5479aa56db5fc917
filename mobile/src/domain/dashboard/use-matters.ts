import {
  isChargebackUrgent,
  lastDays,
  MAX_PERIOD_DAYS,
  mayRefund,
  periodLength,
  STUCK_REFUND_MS,
  sumMoney,
} from '@merchant-payments/core';
import type { CallReply } from '@merchant-payments/core/api';
import type { Loadable } from '@/components';
import { CHARGEBACK_ICON, type IconName } from '@/constants/icons';
import { arrivalTexts } from '@/constants/texts/arrival';
import { chargebackFigureTexts } from '@/constants/texts/chargeback-figures';
import { dashboardTexts } from '@/constants/texts/dashboard';
import { refundNewsTexts } from '@/constants/texts/refund-news';
import {
  addressOfApprovals,
  useApprovalsToDecide,
  useWaitingApprovals,
} from '@/domain/refunds/approvals/queries';
import type { Address } from '@/lib/address';
import { LARGEST_PAGE, useCall } from '@/lib/api/hooks';
import { overdueAddress, useArrivalWords } from '@/lib/arrival';
import { useFormat } from '@/lib/format';
import { useUser } from '@/lib/session';
import { useTexts } from '@/lib/texts';
import { useToday } from '@/lib/today';
import { type DashboardView, POLL_MS } from './view';

type Scope = DashboardView['scope'];
type Outlook = Loadable<CallReply<'GET /settlements/outlook'>>;

/** Something that waits for the user, whatever the period on show. */
export interface Matter {
  icon: IconName;
  tone: 'warning' | 'negative';
  title: string;
  subtitle: string;
  to: Address;
}

interface Matters {
  /** Those with a customer or a deadline waiting come first. */
  matters: Matter[];
  /** Only a complete list that is empty means that nothing waits. */
  state: 'complete' | 'loading' | 'incomplete';
}

const POLLED = { pollMs: POLL_MS };

export function useMatters(view: DashboardView): Matters {
  const { scope } = view;
  const approvals = useWaitingApprovals();
  const chargebacks = useCall('GET /chargebacks/summary', { query: view }, POLLED);
  const atBank = useCall('GET /refunds', { query: { scope, status: 'open', limit: LARGEST_PAGE } }, POLLED);
  const outlook = useCall('GET /settlements/outlook', { query: { scope } }, POLLED);
  const discrepancies = useCall('GET /discrepancies/open', { query: { scope } }, POLLED);
  const matters = [
    useApprovals(),
    useChargebacks(chargebacks, scope),
    useSlowRefunds(atBank, scope),
    useOverduePayouts(outlook, scope),
    useDiscrepancies(discrepancies, scope),
    useHeldPayouts(outlook, scope),
  ].filter((matter) => matter !== undefined);
  const sources = [chargebacks, atBank, outlook, discrepancies, ...(mayRefund(useUser()) ? [approvals] : [])];
  const missing = sources.filter(({ data }) => !data);
  if (missing.length === 0) return { matters, state: 'complete' };
  return { matters, state: missing.some(({ isFetching }) => isFetching) ? 'loading' : 'incomplete' };
}

/** Whichever branch is on show. */
function useApprovals(): Matter | undefined {
  const t = useTexts(dashboardTexts);
  const { toApprove } = useTexts(refundNewsTexts);
  const format = useFormat();
  const waiting = useApprovalsToDecide();
  const oldest = waiting.at(-1);
  if (!oldest) return undefined;
  return {
    icon: 'people-outline',
    tone: 'warning',
    title: toApprove(waiting.length),
    subtitle: t.toApproveHint(
      format.money(sumMoney(waiting.map(({ amount }) => amount))),
      format.when(oldest.createdAt),
    ),
    to: addressOfApprovals(waiting),
  };
}

function useChargebacks(
  { data }: Loadable<CallReply<'GET /chargebacks/summary'>>,
  scope: Scope,
): Matter | undefined {
  const t = useTexts(chargebackFigureTexts);
  const format = useFormat();
  const today = useToday();
  if (!data?.open) return undefined;
  const { count, amount, respondBy, firstId } = data.open;
  return {
    icon: CHARGEBACK_ICON,
    tone: isChargebackUrgent(respondBy, today) ? 'negative' : 'warning',
    title: t.toAnswer(count),
    subtitle: t.toAnswerHint(format.money(amount), format.shortDay(respondBy), count),
    to: { screen: 'chargebacks', params: { scope, id: count === 1 ? firstId : undefined } },
  };
}

function useSlowRefunds(
  { data, dataUpdatedAt }: Loadable<CallReply<'GET /refunds'>>,
  scope: Scope,
): Matter | undefined {
  const t = useTexts(dashboardTexts);
  const format = useFormat();
  const stuck =
    data?.items.filter(({ createdAt }) => dataUpdatedAt - Date.parse(createdAt) > STUCK_REFUND_MS) ?? [];
  const oldest = stuck.at(-1);
  if (!oldest) return undefined;
  return {
    icon: 'hourglass-outline',
    tone: 'warning',
    title: t.stuckRefunds(stuck.length),
    subtitle: t.stuckSince(format.when(oldest.createdAt)),
    to: { screen: 'refunds', params: { scope, status: 'open', id: oldest.id } },
  };
}

function useOverduePayouts({ data }: Outlook, scope: Scope): Matter | undefined {
  const { overduePayouts } = useTexts(arrivalTexts);
  const format = useFormat();
  const arrivalOf = useArrivalWords();
  if (!data?.next || data.overdue.count === 0) return undefined;
  return {
    icon: 'alert-outline',
    tone: 'negative',
    title: overduePayouts(data.overdue.count),
    subtitle: `${format.money(data.overdue.amountDue)} · ${arrivalOf(data.next)}`,
    to: overdueAddress(data.next, scope),
  };
}

function useDiscrepancies(
  { data }: Loadable<CallReply<'GET /discrepancies/open'>>,
  scope: Scope,
): Matter | undefined {
  const t = useTexts(dashboardTexts);
  const format = useFormat();
  if (!data?.from || !data.to) return undefined;
  const { count, amountAtStake, answered, from, to } = data;
  const period = lastDays(Math.min(MAX_PERIOD_DAYS, periodLength({ from, to })), to);
  return {
    icon: 'git-compare-outline',
    tone: 'negative',
    title: t.discrepancies(count),
    subtitle: [t.atStake(format.money(amountAtStake)), answered > 0 && t.answered(answered)]
      .filter(Boolean)
      .join(' · '),
    to: { screen: 'reconciliation', params: { ...period, scope } },
  };
}

function useHeldPayouts({ data }: Outlook, scope: Scope): Matter | undefined {
  const t = useTexts(dashboardTexts);
  const format = useFormat();
  if (!data?.held.length) return undefined;
  const ids = [...new Set(data.held.map(({ id }) => id))];
  return {
    icon: 'pause-outline',
    tone: 'warning',
    title: t.heldPayouts(ids.length),
    subtitle: t.heldHint(format.money(sumMoney(data.held.map(({ amount }) => amount)))),
    to: { screen: 'payouts', params: { scope, status: 'held', id: ids.length === 1 ? ids[0] : undefined } },
  };
}
