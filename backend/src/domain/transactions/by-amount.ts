import { MAX_PAYMENT_AMOUNT, type PaymentSort } from '@merchant-payments/core';
import type { TransactionFilters } from '@merchant-payments/core/api';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from '@/lib/database/connect';
import { inSnapshot } from '@/lib/database/snapshot';
import { type Visibility, within } from '@/lib/visibility';
import { allOf, amountBetween, withoutIndex } from './conditions';
import { activeDays } from './days';
import { along, everyMatch } from './every-match';
import { findNewest, type Found, type PageWanted } from './find';
import { byIndex, tryPaths } from './paths';
import { narrowed, pathsOf, type Selection, selectionOf } from './selection';

export type AmountOrder = Exclude<PaymentSort, 'newest'>;

interface PageByAmount {
  sort: AmountOrder;
  after: Pick<Found, 'amount' | 'createdAt' | 'id'> | undefined;
  count: number;
}

/** The index by amount knows no other filter, so fewer payments than this are quicker read whole. */
const FEW = sql.lit(20_000);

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
  if (filters.q) return sortWhole(db, await everyMatch(db, visible, filters), page);
  const selection = selectionOf(visible, filters);
  const paths = pathsOf(selection);
  const route = paths.length > 0 ? await tryPaths(db, { ...selection, paths }, FEW) : undefined;
  if (route?.isFew) return sortWhole(db, along(selection, route), page);
  // A day without a match would be read to its end.
  const days = route
    ? sql`select * from (${route.days}) as days where exists (select from (${route.path.rows}) as payments offset 0)`
    : activeDays(visible.unitId, selection.period);
  return inSnapshot(db, (snapshot) => fromIndex(snapshot, selection, days, filters, page));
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
 * Thousands of payments can share an amount, and the index does not order those by time. So the page is put together
 * from the rest of the amount that the last page ended in, the amounts before a bound, and the newest at that bound.
 */
async function fromIndex(
  db: Db,
  selection: Selection,
  days: RawBuilder<unknown>,
  { min = 0, max = MAX_PAYMENT_AMOUNT }: TransactionFilters,
  { sort, after, count }: PageByAmount,
): Promise<Found[]> {
  const { visible, tests } = selection;
  const step = sort === 'largest' ? -1 : 1;
  const [start, end] = step > 0 ? [0, MAX_PAYMENT_AMOUNT + 1] : [MAX_PAYMENT_AMOUNT + 1, 0];
  const newestOf = (amount: number, page: PageWanted): Promise<Found[]> => {
    const test = amountBetween(amount, amount);
    return findNewest(db, narrowed(selection, test, byIndex(visible, test)), page);
  };
  const onDayBetween = (one: number, other: number): RawBuilder<unknown> => sql`
    select * from payments where day = days.day and unit_id = ${visible.unitId}
      and ${amountBetween(Math.max(Math.min(one, other), min), Math.min(Math.max(one, other), max))}
      and ${withoutIndex(allOf([within(visible, 'payments'), ...tests]))}`;

  const found = after ? await newestOf(after.amount, { after, count }) : [];
  const rest = { sort, after: undefined, count: count - found.length };
  if (rest.count === 0) return found;

  const first = (after?.amount ?? start) + step;
  const bound = (await boundOf(db, days, onDayBetween(first, end), rest)) ?? end;
  if (bound !== first) {
    const firstOfDays = sql`
      select firsts.* from (${days}) as days,
        lateral (${onDayBetween(first, bound - step)} ${amountOrder(sort)} limit ${rest.count}) as firsts`;
    found.push(...(await sortWhole(db, firstOfDays, rest)));
  }
  if (found.length < count)
    found.push(...(await newestOf(bound, { after: undefined, count: count - found.length })));
  return found;
}

/** An amount by which there are enough payments for the page. Each day offers its share of first ones. */
async function boundOf(
  db: Db,
  days: RawBuilder<unknown>,
  onDay: RawBuilder<unknown>,
  { sort, count }: PageByAmount,
): Promise<number | undefined> {
  const inOrder = sql`order by amount ${directionOf(sort)}`;
  const { rows } = await sql<{ amount: number }>`
    with days as materialized (select day from (${days}) as days)
    select amount from days, lateral (${onDay} ${inOrder} limit (select 1 + ${2 * count} / count(*) from days)) as firsts
    ${inOrder} offset ${count - 1} limit 1`.execute(db);
  return rows[0]?.amount;
}
