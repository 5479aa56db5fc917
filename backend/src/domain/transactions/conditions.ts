import { dayEnd, dayStart, MAX_PAYMENT_AMOUNT } from '@merchant-payments/core';
import { type RawBuilder, sql } from 'kysely';
import type { OpenPeriod } from '@/lib/database/filters';
import type { Visibility } from '@/lib/visibility';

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

/**
 * The key of the unit's or the branch's index by time. Offered both columns, the planner takes them for independent,
 * expects a handful of rows, and sorts the branch's whole history.
 */
export function inTimeIndex({ unitId, branchId }: Visibility): Condition {
  return branchId ? sql`branch_id = ${branchId}` : sql`unit_id = ${unitId}`;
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
