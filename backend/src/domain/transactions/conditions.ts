import {
  CAPTURED_STATUSES,
  type Day,
  MAX_PAYMENT_AMOUNT,
  searchKey,
  type StatusFilter,
} from '@merchant-payments/core';
import type { TransactionFilters } from '@merchant-payments/core/api';
import { type RawBuilder, sql } from 'kysely';
import type { Visibility } from '@/lib/visibility';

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

export function hasStatus(status: StatusFilter): Condition {
  return status === 'captured'
    ? sql`status in (${sql.join(CAPTURED_STATUSES.map((each) => sql.lit(each)))})`
    : equals('status', status);
}

/** Empty if the filters are at most a period and a branch, which the indexes by time answer directly. */
export function indexedFilters(visible: Visibility, filters: TransactionFilters): IndexedFilter[] {
  const { q, min, max, method, status } = filters;
  const chosen: IndexedFilter[] = [];
  if (q) chosen.push(bySearch(q));
  if (min !== undefined || max !== undefined)
    chosen.push([between('amount', min ?? 0, max ?? MAX_PAYMENT_AMOUNT, 'bigint')]);
  const kind = [method && equals('method', method), status && hasStatus(status)].filter((part) => !!part);
  if (visible.branchId && (chosen.length > 0 || kind.length > 0))
    kind.push(equals('branchId', visible.branchId, 'uuid'));
  if (kind.length > 0) chosen.push([sql`${sql.join(kind, sql` and `)}`]);
  return chosen;
}

/** Tests a row that is already in hand. The `coalesce` keeps the planner from finding rows this way. */
export function withoutIndex(condition: Condition): Condition {
  return sql`coalesce(${condition}, false)`;
}

export function passesAll(filters: IndexedFilter[]): Condition {
  const each = filters.map((anyOf) => sql`(${sql.join(anyOf, sql` or `)})`);
  return withoutIndex(sql`${sql.join(each, sql` and `)}`);
}
