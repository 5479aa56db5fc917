import type { Day } from '@merchant-payments/core';
import type { PayoutOutlook } from '@merchant-payments/core/api';
import { arrivalTexts } from '@/constants/texts/arrival';
import type { Address } from './address';
import { useFormat } from './format';
import { cutToLongest } from './periods';
import { useTexts } from './texts';
import { today } from './today';

interface Dates {
  expectedOn: Day | null;
  paidOn?: Day | null;
}

/** "Arrives Mon 11 Jan", or when it did or should have. Undefined for a payout that needs no transfer. */
export function useArrivalWords(): (payout: Dates) => string | undefined {
  const t = useTexts(arrivalTexts);
  const format = useFormat();
  const named = (day: Day): string =>
    day === today() ? t.today : t.day(format.weekday(day), format.shortDay(day));
  return ({ expectedOn, paidOn }) => {
    if (!expectedOn) return undefined;
    if (paidOn) return t.arrived(named(paidOn));
    return (expectedOn < today() ? t.wasDue : t.arrives)(named(expectedOn));
  };
}

type Next = NonNullable<PayoutOutlook['next']>;

export function useNextPayoutWords(): (next: Next) => string | undefined {
  const t = useTexts(arrivalTexts);
  const arrivalOf = useArrivalWords();
  return (next) => {
    const arrival = arrivalOf(next);
    if (next.expectedOn < today()) return `${t.overdue} · ${arrival}`;
    return arrival && !next.final ? t.running(arrival) : arrival;
  };
}

/** The payout that arrives next, or the list of them. */
export function nextPayoutAddress(
  { ids, periodDate, lastPeriodDate }: Next,
  scope: string | undefined,
): Address {
  const several = { from: periodDate, to: lastPeriodDate, status: 'expected' };
  return { screen: 'payouts', params: { scope, ...(ids.length === 1 ? { id: ids[0] } : several) } };
}

/** Overdue payouts from the oldest, which can be further back than the list's usual period. */
export function overdueAddress({ periodDate: from }: Next, scope: string | undefined): Address {
  return {
    screen: 'payouts',
    params: { scope, ...cutToLongest({ from, to: today() }), status: 'overdue' },
  };
}
