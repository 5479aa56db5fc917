import { addDays, type Day, lastDays, MAX_PERIOD_DAYS, type Period } from '@merchant-payments/core';

const monthUpTo = (to: Day): Period => ({ from: `${to.slice(0, 8)}01`, to });

/** The periods that move with the calendar, by their names in an address. */
export const NAMED_PERIODS = {
  today: (today: Day): Period => lastDays(1, today),
  yesterday: (today: Day): Period => lastDays(1, addDays(today, -1)),
  '7-days': (today: Day): Period => lastDays(7, today),
  '30-days': (today: Day): Period => lastDays(30, today),
  'this-month': monthUpTo,
  'last-month': (today: Day): Period => monthUpTo(addDays(monthUpTo(today).from, -1)),
};

export type PeriodName = keyof typeof NAMED_PERIODS;
export const PERIOD_NAMES = Object.keys(NAMED_PERIODS) as PeriodName[];

/** As much of it, from its start, as a list can show at once. */
export function cutToLongest({ from, to }: Period): Period {
  const furthest = addDays(from, MAX_PERIOD_DAYS - 1);
  return { from, to: to < furthest ? to : furthest };
}

/** The name that these days have today, if any. Where several fit, as on the 1st, `preferred` is taken first. */
export function nameOfPeriod(days: Partial<Period>, today: Day, preferred?: string): PeriodName | undefined {
  const fitting = PERIOD_NAMES.filter((name) => {
    const { from, to } = NAMED_PERIODS[name](today);
    return from === days.from && to === days.to;
  });
  return fitting.find((name) => name === preferred) ?? fitting[0];
}
