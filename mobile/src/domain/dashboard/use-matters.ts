import { lastDays, MAX_PERIOD_DAYS, periodLength, STUCK_REFUND_MS, sumMoney } from '@merchant-payments/core';
import type { Loadable } from '@/components';
import type { IconName } from '@/constants/icons';
import { arrivalTexts } from '@/constants/texts/arrival';
import { commonTexts } from '@/constants/texts/common';
import { dashboardTexts } from '@/constants/texts/dashboard';
import { refundNewsTexts } from '@/constants/texts/refund-news';
import { termTexts } from '@/constants/texts/terms';
import { addressOfApprovals, useApprovalsToDecide } from '@/domain/refunds/approvals/news';
import { type Address, useAddress } from '@/lib/address';
import { useCall } from '@/lib/api/hooks';
import { overdueAddress, useArrivalWords } from '@/lib/arrival';
import { periodIn } from '@/lib/filters';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import type { Tone } from '@/themes';
import { type DashboardView, POLL_MS } from './view';

type Scope = DashboardView['scope'];

/** One thing that the dashboard keeps an eye on, whatever the period on show. */
export interface Matter {
  icon: IconName;
  /** "Nothing wrong" is positive and "not known" is neutral: they must never look alike. */
  tone: Tone;
  title: string;
  subtitle: string;
  to: Address;
}

const POLLED = { pollMs: POLL_MS };
const FINE = { icon: 'checkmark', tone: 'positive' } as const;

/** For a matter whose data is not at hand. Undefined while that is still on its way. */
function useUnknown(title: string, to: Address, ...queries: Loadable[]): Matter | undefined {
  const common = useTexts(commonTexts);
  if (queries.some((query) => query.isFetching && !query.data)) return undefined;
  return { icon: 'help', tone: 'neutral', title, subtitle: common.loadFailed, to };
}

export function useBankCheck(scope: Scope): Matter | undefined {
  const t = useTexts(dashboardTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const open = useCall('GET /discrepancies/open', { query: { scope } }, POLLED);
  const [{ countedFrom }] = useAddress();
  const recon = useCall(
    'GET /recon',
    { query: { ...periodIn({ countedFrom }, 1), scope, limit: 1 } },
    POLLED,
  );
  const to: Address = { screen: 'reconciliation', params: { scope } };
  const unknown = useUnknown(t.bankCheck, to, open, recon);
  if (!open.data || !recon.data) return unknown;

  const { count, amountAtStake, answered, from: first, to: last } = open.data;
  if (first && last) {
    const period = lastDays(Math.min(MAX_PERIOD_DAYS, periodLength({ from: first, to: last })), last);
    return {
      icon: 'git-compare-outline',
      tone: 'negative',
      title: t.discrepancies(count),
      subtitle: [t.atStake(format.money(amountAtStake)), answered > 0 && t.answered(answered)]
        .filter(Boolean)
        .join(' · '),
      to: { ...to, params: { ...period, scope } },
    };
  }
  const through = recon.data.checkedThrough;
  if (!through)
    return { icon: 'time-outline', tone: 'neutral', title: t.bankCheck, subtitle: terms.neverChecked, to };
  return { ...FINE, title: t.noDiscrepancies, subtitle: terms.checkedThrough(format.shortDay(through)), to };
}

export function useStuckRefunds(scope: Scope): Matter | undefined {
  const t = useTexts(dashboardTexts);
  const format = useFormat();
  const atBank = useCall('GET /refunds', { query: { scope, status: 'open', limit: 200 } }, POLLED);
  const to: Address = { screen: 'refunds', params: { scope } };
  const unknown = useUnknown(t.refundsAtBank, to, atBank);
  if (!atBank.data) return unknown;

  const { items } = atBank.data;
  const stuck = items.filter(
    ({ createdAt }) => atBank.dataUpdatedAt - Date.parse(createdAt) > STUCK_REFUND_MS,
  );
  const oldest = stuck.at(-1);
  if (!oldest) return { ...FINE, title: t.noStuckRefunds, subtitle: t.waitingAtBank(items.length), to };
  return {
    icon: 'hourglass-outline',
    tone: 'warning',
    title: t.stuckRefunds(stuck.length),
    subtitle: t.stuckSince(format.when(oldest.createdAt)),
    to: { ...to, params: { scope, status: 'open', id: oldest.id } },
  };
}

/** Only while a colleague's refund waits for this user, whichever branch is on show. */
export function useApprovalsMatter(): Matter | undefined {
  const t = useTexts(dashboardTexts);
  const { toApprove } = useTexts(refundNewsTexts);
  const format = useFormat();
  const waiting = useApprovalsToDecide();
  const oldest = waiting.at(-1);
  return (
    oldest && {
      icon: 'people-outline',
      tone: 'warning',
      title: toApprove(waiting.length),
      subtitle: t.toApproveHint(
        format.money(sumMoney(waiting.map(({ amount }) => amount))),
        format.when(oldest.createdAt),
      ),
      to: addressOfApprovals(waiting),
    }
  );
}

export function useHeldPayouts(scope: Scope): Matter | undefined {
  const t = useTexts(dashboardTexts);
  const format = useFormat();
  const { overduePayouts } = useTexts(arrivalTexts);
  const arrivalOf = useArrivalWords();
  const outlook = useCall('GET /settlements/outlook', { query: { scope } }, POLLED);
  const to: Address = { screen: 'payouts', params: { scope } };
  const unknown = useUnknown(t.heldBalances, to, outlook);
  if (!outlook.data) return unknown;

  const { held, overdue, next } = outlook.data;
  if (next && overdue.count > 0) {
    return {
      icon: 'alert-outline',
      tone: 'negative',
      title: overduePayouts(overdue.count),
      subtitle: `${format.money(overdue.amountDue)} · ${arrivalOf(next)}`,
      to: overdueAddress(next, scope),
    };
  }
  const ids = [...new Set(held.map(({ id }) => id))];
  if (ids.length === 0) return { ...FINE, title: t.noHeldPayouts, subtitle: t.nothingCarried, to };
  return {
    icon: 'pause-outline',
    tone: 'warning',
    title: t.heldPayouts(ids.length),
    subtitle: t.heldHint(format.money(sumMoney(held.map(({ amount }) => amount)))),
    to: { ...to, params: { scope, status: 'held', id: ids.length === 1 ? ids[0] : undefined } },
  };
}
