import { type RawBuilder, sql } from 'kysely';
import { inPeriod, type OpenPeriod } from '@/lib/database/filters';

/** A query for the `day` and `size` of each day on which the unit has totals, newest first. */
export function activeDays(unitId: string, period: OpenPeriod): RawBuilder<unknown> {
  return sql`
    select day, sum(success_count + failed_count + cancelled_count + pending_count) as size
    from method_totals where unit_id = ${unitId} and ${inPeriod('day', period)} group by day order by day desc`;
}

/** The first instant of a `day` of that query, named `days`. */
export const MIDNIGHT = sql`(days.day::timestamp at time zone interval '7 hours')`;
