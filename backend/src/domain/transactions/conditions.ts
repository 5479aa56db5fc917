import { type Day, dayEnd, dayStart, MAX_PAYMENT_AMOUNT } from '@merchant-payments/core';
import type { TransactionFilters } from '@merchant-payments/core/api';
import { type RawBuilder, sql } from 'kysely';
import { IS_CAPTURED } from '@/domain/payments/captured';
import type { OpenPeriod } from '@/lib/database/filters';
import { type Visibility, within } from '@/lib/visibility';

export type Condition = RawBuilder<boolean>;

export function allOf(conditions: (Condition | undefined)[]): Condition {
  const given = conditions.filter((condition) => condition !== undefined);
  return sql`(${sql.join([...given, sql`true`], sql` and `)})`;
}

/**
 * A value that the planner cannot look at. Its statistics mix all units and days, and would lead it
 * away from the index that the caller has chosen.
 */
export function opaque(value: unknown, type: string): RawBuilder<unknown> {
  return sql`(select ${value}::${sql.raw(type)})`;
}

/** Tests a row that is already in hand. The `coalesce` keeps the planner from finding rows this way. */
export function withoutIndex(condition: Condition): Condition {
  return sql`coalesce(${condition}, false)`;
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

export function madeIn({ from, to }: OpenPeriod): Condition {
  return allOf([
    from ? sql`created_at >= ${dayStart(from)}` : undefined,
    to ? sql`created_at < ${dayEnd(to)}` : undefined,
  ]);
}

export function equals(column: string, value: string, type = 'text'): Condition {
  return sql`${sql.ref(column)} = ${opaque(value, type)}`;
}

export function amountBetween(min = 0, max = MAX_PAYMENT_AMOUNT): Condition {
  return sql`amount between ${opaque(min, 'bigint')} and ${opaque(max, 'bigint')}`;
}

export interface Conditions {
  /** Each is answered by an index that starts with the day. */
  indexed: Condition[];
  /** So many payments pass these that no index would help. */
  common: Condition[];
}

export function conditionsOf({ branchId }: Visibility, filters: TransactionFilters): Conditions {
  const { min, max, method, status } = filters;
  const inBranch = branchId ? equals('branchId', branchId, 'uuid') : undefined;
  const ofMethod = method && equals('method', method);
  const indexed: Condition[] = [];
  const common: Condition[] = [];
  if (min !== undefined || max !== undefined) indexed.push(amountBetween(min, max));
  if (status === 'captured') common.push(IS_CAPTURED);
  else if (status === 'success') common.push(sql`status = 'success'`);
  else if (status)
    indexed.push(allOf([sql`status <> 'success'`, equals('status', status), ofMethod, inBranch]));
  if (method) indexed.push(allOf([ofMethod, inBranch]));
  return { indexed, common };
}
