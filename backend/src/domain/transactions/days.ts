import type { Period } from '@merchant-payments/core';
import { type RawBuilder, sql } from 'kysely';
import { PAYMENT_COUNT } from '@/domain/reports/daily-totals';
import type { Db } from '@/lib/database/connect';
import { inPeriod, type OpenPeriod } from '@/lib/database/filters';
import { IN_VIETNAM } from '@/lib/database/zone';
import type { Visibility } from '@/lib/visibility';

/** A query for the `day` and `size` of each day on which the unit has totals, newest first. */
export function activeDays(unitId: string, period: OpenPeriod): RawBuilder<unknown> {
  return sql`
    select day, sum(${PAYMENT_COUNT}) as size
    from method_totals where unit_id = ${unitId} and ${inPeriod('day', period)} group by day order by day desc`;
}

/** The first instant of a `day` of that query, named `days`. */
export const MIDNIGHT = sql`(days.day::timestamp ${IN_VIETNAM})`;

/** The unit's first and last day with activity, within the given bounds. */
export async function activePeriod(
  db: Db,
  visible: Visibility,
  bounds: OpenPeriod,
): Promise<Period | undefined> {
  const period = await db
    .selectFrom('dailyTotals')
    .select(({ fn }) => [fn.min('day').as('from'), fn.max('day').as('to')])
    .where('unitId', '=', visible.unitId)
    .where(inPeriod('day', bounds))
    .executeTakeFirstOrThrow();
  return period.to ? period : undefined;
}
