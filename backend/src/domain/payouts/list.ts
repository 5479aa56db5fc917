import { type Day, type PayoutStatus, sumMoney } from '@merchant-payments/core';
import { type CallReply, day, id, type Page, type Settlement } from '@merchant-payments/core/api';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '@/lib/database/connect';
import { inPeriod, type OpenPeriod } from '@/lib/database/filters';
import { pagesOf, type Paging, readCursor, toPage } from '@/lib/database/paging';
import { inSnapshot } from '@/lib/database/snapshot';
import { EVERY_UNIT, type ProviderVisibility, type Visibility } from '@/lib/visibility';
import { Arrivals } from './arrival';
import { type AnyPayout, finalPayouts, HAS_STATUS, statusOf } from './final-payouts';
import { fromRunningPayouts, readOpenBooks } from './open-books';
import { isVisible, present } from './present';

export interface PayoutFilter extends Paging, OpenPeriod {
  status?: PayoutStatus | undefined;
  overdue?: boolean | undefined;
}

type Place = Pick<AnyPayout, 'day' | 'id'>;

function newestFirst(a: Place, b: Place): number {
  const [first, second] = a.day === b.day ? [a.id, b.id] : [a.day, b.day];
  return Number(first < second) - Number(first > second);
}

/** Running and final payouts as one list, newest day first. */
export async function listPayouts(
  db: Db,
  visible: ProviderVisibility,
  filter: PayoutFilter,
  today: Day,
): Promise<Page<Settlement>> {
  const after = readCursor(filter.cursor, z.tuple([day, id]));
  const arrivals = await Arrivals.read(db, today);
  const payouts = await inSnapshot(db, async (snapshot) => [
    ...(await running(snapshot, visible, filter, arrivals, after)),
    ...(await final(snapshot, visible, filter, arrivals, after)),
  ]);
  const page = toPage(payouts.sort(newestFirst), filter.limit, (payout) => [payout.day, payout.id]);
  return {
    ...page,
    items: page.items.map((payout) =>
      present(payout, arrivals, visible === EVERY_UNIT ? undefined : visible),
    ),
  };
}

type PayoutChoice = Omit<PayoutFilter, keyof Paging>;

export function everyPayout(
  snapshot: Db,
  visible: Visibility,
  filter: PayoutChoice,
  today: Day,
): AsyncGenerator<Settlement[]> {
  return pagesOf((paging) => listPayouts(snapshot, visible, { ...filter, ...paging }, today));
}

export function totalPayouts(
  db: Db,
  visible: Visibility,
  filter: PayoutChoice,
  today: Day,
): Promise<CallReply<'GET /settlements/totals'>> {
  return inSnapshot(db, async (snapshot) => {
    const totals = { count: 0, heldCount: 0, amountDue: 0 };
    for await (const payouts of everyPayout(snapshot, visible, filter, today)) {
      const due = payouts.filter(({ status }) => status !== 'held');
      totals.count += payouts.length;
      totals.heldCount += payouts.length - due.length;
      totals.amountDue = sumMoney([totals.amountDue, ...due.map(({ amountDue }) => amountDue)]);
    }
    return totals;
  });
}

async function running(
  db: Db,
  visible: ProviderVisibility,
  { from, to, status, overdue, limit }: PayoutFilter,
  arrivals: Arrivals,
  after?: [Day, string],
): Promise<AnyPayout[]> {
  const isWanted = (payout: AnyPayout): boolean =>
    (visible === EVERY_UNIT || isVisible(payout, visible)) &&
    (!from || payout.day >= from) &&
    (!to || payout.day <= to) &&
    (!status || statusOf(payout) === status) &&
    (overdue === undefined || arrivals.of(payout).overdue === overdue) &&
    (!after || newestFirst(payout, { day: after[0], id: after[1] }) > 0);
  const books = await readOpenBooks(db, visible === EVERY_UNIT ? visible : [visible.unitId]);
  const pageOfDay = (payouts: AnyPayout[]): AnyPayout[] =>
    payouts
      .filter(isWanted)
      .sort(newestFirst)
      .slice(0, limit + 1);
  const ofBooks = await Promise.all(books.map((book) => fromRunningPayouts(book, arrivals.today, pageOfDay)));
  return ofBooks.flatMap(({ taken }) => taken);
}

function final(
  db: Db,
  visible: ProviderVisibility,
  { status, overdue, limit, ...period }: PayoutFilter,
  arrivals: Arrivals,
  after?: [Day, string],
): Promise<AnyPayout[]> {
  let query = finalPayouts(db, visible).where(inPeriod('day', period));
  if (status) query = query.where(HAS_STATUS[status]);
  if (overdue !== undefined)
    query = query.where(overdue ? arrivals.isOverdue : sql<boolean>`not ${arrivals.isOverdue}`);
  if (after) query = query.where(sql<boolean>`(day, id) < (${after[0]}::date, ${after[1]}::uuid)`);
  return query
    .orderBy('day', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
}
