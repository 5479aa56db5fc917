import { type Day, MAX_PAYMENT_AMOUNT, searchKey } from '@merchant-payments/core';
import type { TransactionFilters } from '@merchant-payments/core/api';
import { type RawBuilder, sql } from 'kysely';
import { IS_CAPTURED } from '@/domain/payments/captured';
import { type Visibility, within } from '@/lib/visibility';

export type Condition = RawBuilder<boolean>;

/** One filter, as conditions that an index by day answers alone. A payment passes if it meets any of them. */
export type IndexedFilter = Condition[];

/** Sorts after every key that a prefix can grow into. */
const HIGHEST_ENDING = '\u{10FFFF}'.repeat(100);

/**
 * A value that the planner cannot look at. Its statistics mix all units and days, and would lead it
 * away from the index that the caller has chosen.
 */
export function opaque(value: unknown, type: string): RawBuilder<unknown> {
  return sql`(select ${value}::${sql.raw(type)})`;
}

export function onDays(visible: Visibility, days: Day[]): Condition {
  return sql`day = any(${opaque(`{${days.join()}}`, 'date[]')}::date[]) and unit_id = ${visible.unitId}`;
}

/**
 * What is visible, for the unit's or the branch's index by time. Offered both columns, the planner takes them for
 * independent, expects a handful of rows, and sorts the branch's whole history.
 */
export function inTimeIndex(visible: Visibility): Condition {
  const isVisible = within(visible, 'payments');
  return visible.branchId ? sql`branch_id = ${visible.branchId} and ${withoutIndex(isVisible)}` : isVisible;
}

function between(column: string, low: unknown, high: unknown, type: string): Condition {
  return sql`${sql.ref(column)} between ${opaque(low, type)} and ${opaque(high, type)}`;
}

export function equals(column: string, value: string, type = 'text'): Condition {
  return sql`${sql.ref(column)} = ${opaque(value, type)}`;
}

function bySearch(q: string): IndexedFilter {
  const key = searchKey(q);
  const byPrefix = ['orderKey', 'refKey'].map((column) => between(column, key, key + HIGHEST_ENDING, 'text'));
  if (!/^\d{4}$/.test(q)) return byPrefix;
  return [...byPrefix, sql`card_masked is not null and right(card_masked, 4) = ${opaque(q, 'text')}`];
}

export interface Conditions {
  /** Empty if the filters pass so many payments that the indexes by time serve best. */
  indexed: IndexedFilter[];
  /** The test of every filter but the period and the branch, for a row that is already in hand. */
  passes: Condition | undefined;
}

export function conditionsOf({ branchId }: Visibility, filters: TransactionFilters): Conditions {
  const { q, min, max, method, status } = filters;
  const inBranch = (condition: Condition): Condition =>
    branchId ? sql`${condition} and ${equals('branchId', branchId, 'uuid')}` : condition;
  const ofMethod = (condition: Condition): Condition =>
    method ? sql`${condition} and ${equals('method', method)}` : condition;
  const indexed: IndexedFilter[] = [];
  const common: Condition[] = [];
  if (q) indexed.push(bySearch(q));
  if (min !== undefined || max !== undefined)
    indexed.push([between('amount', min ?? 0, max ?? MAX_PAYMENT_AMOUNT, 'bigint')]);
  if (status === 'captured') common.push(IS_CAPTURED);
  else if (status === 'success') common.push(sql`status = 'success'`);
  else if (status)
    indexed.push([inBranch(ofMethod(sql`status <> 'success' and ${equals('status', status)}`))]);
  if (method) indexed.push([inBranch(equals('method', method))]);

  const all = [...indexed.map((anyOf) => sql`(${sql.join(anyOf, sql` or `)})`), ...common];
  return { indexed, passes: all.length > 0 ? withoutIndex(sql`${sql.join(all, sql` and `)}`) : undefined };
}

/** Tests a row that is already in hand. The `coalesce` keeps the planner from finding rows this way. */
export function withoutIndex(condition: Condition): Condition {
  return sql`coalesce(${condition}, false)`;
}
