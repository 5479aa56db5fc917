import type { Day, PayoutStatus } from '@merchant-payments/core';
import { day, id, type Page, type Settlement } from '@merchant-payments/core/api';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '@/lib/database/connect';
import { inPeriod, type OpenPeriod } from '@/lib/database/filters';
import { type Paging, readCursor, toPage } from '@/lib/database/paging';
import { inSnapshot } from '@/lib/database/snapshot';
import { EVERY_UNIT, type ProviderVisibility } from '@/lib/visibility';
import { Arrivals } from './arrival';
import { type AnyPayout, finalPayouts, HAS_STATUS, hasVisibleLine, statusOf } from './final-payouts';
import { readOpenBooks, runningPayouts } from './open-books';
import { isVisible, present } from './present';

export interface PayoutFilter extends Paging, OpenPeriod {
  status?: PayoutStatus | undefined;
  overdue?: boolean | undefined;
}

const keyOf = (payout: AnyPayout): string[] => [payout.day, payout.id];
const sortKey = (key: string[]): string => key.join();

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
    ...(await running(snapshot, visible, filter, arrivals)).filter(
      (payout) => !after || sortKey(keyOf(payout)) < sortKey(after),
    ),
    ...(await final(snapshot, visible, filter, arrivals, after)),
  ]);
  payouts.sort((a, b) => (sortKey(keyOf(a)) < sortKey(keyOf(b)) ? 1 : -1));
  const page = toPage(payouts, filter.limit, keyOf);
  return {
    ...page,
    items: page.items.map((payout) =>
      present(payout, arrivals, visible === EVERY_UNIT ? undefined : visible),
    ),
  };
}

async function running(
  db: Db,
  visible: ProviderVisibility,
  { from, to, status, overdue }: PayoutFilter,
  arrivals: Arrivals,
): Promise<AnyPayout[]> {
  const books = await readOpenBooks(db, visible === EVERY_UNIT ? visible : [visible.unitId]);
  return books
    .flatMap((book) => runningPayouts(book, arrivals.today))
    .filter((payout) => visible === EVERY_UNIT || isVisible(payout, visible))
    .filter((payout) => (!from || payout.day >= from) && (!to || payout.day <= to))
    .filter((payout) => !status || statusOf(payout) === status)
    .filter((payout) => overdue === undefined || arrivals.of(payout).overdue === overdue);
}

function final(
  db: Db,
  visible: ProviderVisibility,
  { status, overdue, limit, ...period }: PayoutFilter,
  arrivals: Arrivals,
  after?: [Day, string],
): Promise<AnyPayout[]> {
  let query = finalPayouts(db).where(inPeriod('day', period));
  if (visible !== EVERY_UNIT) query = query.where(hasVisibleLine(visible));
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
