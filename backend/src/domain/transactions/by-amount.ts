import { MAX_PAYMENT_AMOUNT, type PaymentSort } from '@merchant-payments/core';
import type { TransactionFilters } from '@merchant-payments/core/api';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from '@/lib/database/connect';
import { inSnapshot } from '@/lib/database/snapshot';
import { type Visibility, within } from '@/lib/visibility';
import { allOf, amountBetween, withoutIndex } from './conditions';
import { activeDays } from './days';
import { everyMatch } from './every-match';
import { findNewest, type Found } from './find';
import { byIndex } from './paths';
import { narrowed, type Selection, selectionOf } from './selection';
import { totalTransactions } from './totals';

export type AmountOrder = Exclude<PaymentSort, 'newest'>;

interface PageByAmount {
  sort: AmountOrder;
  after: Pick<Found, 'amount' | 'createdAt' | 'id'> | undefined;
  count: number;
}

/** The index by amount knows no branch, so a branch with fewer payments than this in the period is quicker read whole. */
const QUIET_BRANCH = 100_000;

const directionOf = (sort: AmountOrder): RawBuilder<unknown> => sql.raw(sort === 'largest' ? 'desc' : 'asc');

/** Payments of one amount are newest first, whichever way the amounts go. */
export function amountOrder(sort: AmountOrder): RawBuilder<unknown> {
  return sql`order by payments.amount ${directionOf(sort)}, payments.created_at desc, payments.id desc`;
}

export async function findByAmount(
  db: Db,
  visible: Visibility,
  filters: TransactionFilters,
  page: PageByAmount,
): Promise<Found[]> {
  if (filters.q || (await isQuietBranch(db, visible, filters)))
    return sortWhole(db, await everyMatch(db, visible, filters), page);
  return inSnapshot(db, (snapshot) => fromIndex(snapshot, selectionOf(visible, filters), page));
}

async function isQuietBranch(
  db: Db,
  visible: Visibility,
  { from, to }: TransactionFilters,
): Promise<boolean> {
  if (!visible.branchId) return false;
  const { sums } = await totalTransactions(db, visible, { from, to });
  return sums !== null && sums.count < QUIET_BRANCH;
}

async function sortWhole(
  db: Db,
  matches: RawBuilder<unknown>,
  { sort, after, count }: PageByAmount,
): Promise<Found[]> {
  const isOnPage = after
    ? sql`amount ${sql.raw(sort === 'largest' ? '<' : '>')} ${after.amount} or amount = ${after.amount}
        and (created_at, id) < (${new Date(after.createdAt)}::timestamptz, ${after.id}::uuid)`
    : sql`true`;
  const { rows } = await sql<Found>`
    select id, created_at, amount, false as is_exact from (${matches}) as payments
    where ${isOnPage} ${amountOrder(sort)} limit ${count}`.execute(db);
  return rows;
}

/**
 * Thousands of payments can share an amount. So the page is put together from the rest of the amount that the last page
 * ended in, the amounts that fit it whole, and the newest of the amount that it ends in.
 */
async function fromIndex(
  db: Db,
  selection: Selection,
  { sort, after, count }: PageByAmount,
): Promise<Found[]> {
  const step = sort === 'largest' ? -1 : 1;
  const [start, end] = step > 0 ? [0, MAX_PAYMENT_AMOUNT + 1] : [MAX_PAYMENT_AMOUNT + 1, 0];
  const between = (one: number, other: number): Selection => {
    const test = amountBetween(Math.min(one, other), Math.max(one, other));
    return narrowed(selection, test, byIndex(selection.visible, test));
  };
  const found = after ? await findNewest(db, between(after.amount, after.amount), { after, count }) : [];
  const wanted = { after: undefined, count: count - found.length };
  if (wanted.count === 0) return found;

  const first = (after?.amount ?? start) + step;
  const last = (await amountAt(db, between(first, end), sort, wanted.count)) ?? end;
  const whole = last === first ? [] : await findNewest(db, between(first, last - step), wanted);
  found.push(...whole.sort((one, other) => step * (one.amount - other.amount)));
  if (found.length < count)
    found.push(
      ...(await findNewest(db, between(last, last), { after: undefined, count: count - found.length })),
    );
  return found;
}

/** The amount of the selected payment in that place, if there are as many. Each day offers its own first ones. */
async function amountAt(
  db: Db,
  { visible, period, tests }: Selection,
  sort: AmountOrder,
  place: number,
): Promise<number | undefined> {
  const inOrder = sql`order by amount ${directionOf(sort)}`;
  const { rows } = await sql<{ amount: number }>`
    select amount from (${activeDays(visible.unitId, period)}) as days, lateral (
      select amount from payments where payments.day = days.day and unit_id = ${visible.unitId}
        and ${allOf([withoutIndex(within(visible, 'payments')), ...tests])} ${inOrder} limit ${place}
    ) as firsts ${inOrder} offset ${place - 1} limit 1`.execute(db);
  return rows[0]?.amount;
}
