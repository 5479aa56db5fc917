import { type Day, payoutFigures, type PayoutStatus, sumMoney } from '@merchant-payments/core';
import { type CallReply, day, id, type Page, type Settlement } from '@merchant-payments/core/api';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '@/lib/database/connect';
import { inPeriod, type OpenPeriod } from '@/lib/database/filters';
import { pagesOf, type Paging, readCursor, toPage } from '@/lib/database/paging';
import { inSnapshot } from '@/lib/database/snapshot';
import { EVERY_UNIT, type ProviderVisibility, type Visibility } from '@/lib/visibility';
import { Arrivals } from './arrival';
import { type AnyPayout, finalPayouts, HAS_STATUS, statusOf, visibleAmountDue } from './final-payouts';
import { fromRunningPayouts, readOpenBooks } from './open-books';
import { isVisible, present, visibleLines } from './present';

export interface PayoutFilter extends Paging, OpenPeriod {
  status?: PayoutStatus | undefined;
  overdue?: boolean | undefined;
}

type PayoutChoice = Omit<PayoutFilter, keyof Paging>;
type Place = Pick<AnyPayout, 'day' | 'id'>;

function newestFirst(a: Place, b: Place): number {
  const [first, second] = a.day === b.day ? [a.id, b.id] : [a.day, b.day];
  return Number(first < second) - Number(first > second);
}

const placeOf = (payout: Place): string[] => [payout.day, payout.id];
const readPlace = (cursor: string | undefined): [Day, string] | undefined =>
  readCursor(cursor, z.tuple([day, id]));

/** Running and final payouts as one list, newest day first. */
export async function listPayouts(
  db: Db,
  visible: ProviderVisibility,
  { cursor, limit, ...choice }: PayoutFilter,
  today: Day,
): Promise<Page<Settlement>> {
  const after = readPlace(cursor);
  const isLeft = (payout: Place): boolean =>
    !after || newestFirst(payout, { day: after[0], id: after[1] }) > 0;
  const arrivals = await Arrivals.read(db, today);
  const payouts = await inSnapshot(db, async (snapshot) => {
    let newest = await pageOfFinal(snapshot, visible, choice, arrivals, { cursor, limit });
    await eachRunningDay(snapshot, visible, choice, arrivals, (ofDay) => {
      newest = [...ofDay.filter(isLeft), ...newest].sort(newestFirst).slice(0, limit + 1);
    });
    return newest;
  });
  const page = toPage(payouts, limit, placeOf);
  return {
    ...page,
    items: page.items.map((payout) =>
      present(payout, arrivals, visible === EVERY_UNIT ? undefined : visible),
    ),
  };
}

/** The whole list in parts. A unit's running payouts are all later than its final ones, and are worked out once. */
export async function* everyPayout(
  snapshot: Db,
  visible: Visibility,
  choice: PayoutChoice,
  today: Day,
): AsyncGenerator<Settlement[]> {
  const arrivals = await Arrivals.read(snapshot, today);
  const presented = (payouts: AnyPayout[]): Settlement[] =>
    payouts.map((payout) => present(payout, arrivals, visible));
  const runningDays: AnyPayout[][] = [];
  await eachRunningDay(snapshot, visible, choice, arrivals, (ofDay) => runningDays.unshift(ofDay));
  for (const ofDay of runningDays) yield presented(ofDay.sort(newestFirst));
  const finalPages = pagesOf(async (paging) =>
    toPage(await pageOfFinal(snapshot, visible, choice, arrivals, paging), paging.limit, placeOf),
  );
  for await (const page of finalPages) yield presented(page);
}

export function totalPayouts(
  db: Db,
  visible: Visibility,
  choice: PayoutChoice,
  today: Day,
): Promise<CallReply<'GET /settlements/totals'>> {
  return inSnapshot(db, async (snapshot) => {
    const arrivals = await Arrivals.read(snapshot, today);
    const totals = await chosenFinal(snapshot, visible, choice, arrivals)
      .clearSelect()
      .select([
        sql<number>`count(*)`.as('count'),
        sql<number>`count(*) filter (where ${HAS_STATUS.held})`.as('heldCount'),
        sql<number>`coalesce(sum(${visibleAmountDue(visible)}) filter (where not ${HAS_STATUS.held}), 0)`.as(
          'amountDue',
        ),
      ])
      .executeTakeFirstOrThrow();
    await eachRunningDay(snapshot, visible, choice, arrivals, (ofDay) => {
      const due = ofDay.filter((payout) => statusOf(payout) !== 'held');
      const { amountDue } = payoutFigures(due.flatMap((payout) => visibleLines(payout, visible)));
      totals.count += ofDay.length;
      totals.heldCount += ofDay.length - due.length;
      totals.amountDue = sumMoney([totals.amountDue, amountDue]);
    });
    return totals;
  });
}

/** Gives `take` the chosen payouts that are not final, a day of a unit at a time and oldest first. */
async function eachRunningDay(
  db: Db,
  visible: ProviderVisibility,
  { from, to, status, overdue }: PayoutChoice,
  arrivals: Arrivals,
  take: (ofDay: AnyPayout[]) => void,
): Promise<void> {
  const isChosen = (payout: AnyPayout): boolean =>
    (visible === EVERY_UNIT || isVisible(payout, visible)) &&
    (!from || payout.day >= from) &&
    (!to || payout.day <= to) &&
    (!status || statusOf(payout) === status) &&
    (overdue === undefined || arrivals.of(payout).overdue === overdue);
  for (const book of await readOpenBooks(db, visible === EVERY_UNIT ? visible : [visible.unitId], to)) {
    await fromRunningPayouts(book, arrivals.today, (payouts) => {
      const chosen = payouts.filter(isChosen);
      if (chosen.length > 0) take(chosen);
      return [];
    });
  }
}

function chosenFinal(
  db: Db,
  visible: ProviderVisibility,
  { status, overdue, ...period }: PayoutChoice,
  arrivals: Arrivals,
): ReturnType<typeof finalPayouts> {
  let query = finalPayouts(db, visible).where(inPeriod('day', period));
  if (status) query = query.where(HAS_STATUS[status]);
  if (overdue !== undefined)
    query = query.where(overdue ? arrivals.isOverdue : sql<boolean>`not ${arrivals.isOverdue}`);
  return query;
}

/** With one more than the limit, if there is one. */
function pageOfFinal(
  db: Db,
  visible: ProviderVisibility,
  choice: PayoutChoice,
  arrivals: Arrivals,
  { cursor, limit }: Paging,
): Promise<AnyPayout[]> {
  const after = readPlace(cursor);
  let query = chosenFinal(db, visible, choice, arrivals);
  if (after) query = query.where(sql<boolean>`(day, id) < (${after[0]}::date, ${after[1]}::uuid)`);
  return query
    .orderBy('day', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
}
