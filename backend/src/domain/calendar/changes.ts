import { type Day, type Period, periodLength } from '@merchant-payments/core';
import type { CalendarDay, TetBreak } from '@merchant-payments/core/api';
import type { Context } from '@/lib/context';
import { refuse } from '@/lib/errors';
import { Calendar } from './calendar';

/** Breaks have been 5 to 9 days. A much longer one is a slip, and would hold back every merchant's money. */
const MAX_TET_DAYS = 16;

export async function setWorkingDay(context: Context, day: Day, working: boolean): Promise<CalendarDay> {
  await context.db
    .insertInto('calendarDays')
    .values({ day, working })
    .onConflict((conflict) => conflict.column('day').doUpdateSet({ working }))
    .execute();
  await announceArrivals(context);
  return { day, working, basis: 'provider' };
}

/** Confirming a year again replaces its days. */
export async function confirmTet(context: Context, { from, to }: Period): Promise<TetBreak> {
  const { newYear } = (await Calendar.read(context.db)).tetAround(to);
  if (newYear < from || newYear > to)
    refuse('invalid_request', { field: 'from', problem: `the days off must include Tết itself, ${newYear}` });
  if (periodLength({ from, to }) > MAX_TET_DAYS)
    refuse('invalid_request', { field: 'to', problem: `the break is at most ${MAX_TET_DAYS} days` });
  const days = { fromDay: from, toDay: to };
  await context.db
    .insertInto('tetBreaks')
    .values({ year: Number(newYear.slice(0, 4)), ...days })
    .onConflict((conflict) => conflict.column('year').doUpdateSet(days))
    .execute();
  await announceArrivals(context);
  return { newYear, from, to, confirmed: true };
}

async function announceArrivals({ db, events }: Context): Promise<void> {
  for (const { id } of await db.selectFrom('units').select('id').execute())
    events.emit('changed', { topic: 'payouts', unitId: id, branchId: null });
}
