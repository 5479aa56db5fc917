import { addDays, DAY_MS, dayStart, type Shift } from '@merchant-payments/core';
import { sql } from 'kysely';
import type { OpenPeriod } from '@/lib/database/filters';
import type { Visibility } from '@/lib/visibility';
import { allOf, type Condition, inTimeIndex } from './conditions';
import { activeDays, MIDNIGHT } from './days';
import type { Candidates } from './paths';

/** The parts of a calendar day that are in the shift, the latest first. */
function partsOf({ startMs, endMs }: Shift): [startMs: number, endMs: number][] {
  if (endMs <= DAY_MS) return [[startMs, endMs]];
  return [
    [startMs, DAY_MS],
    [0, endMs - DAY_MS],
  ];
}

/** A shift belongs to the day on which it starts, so a night's runs into the day after the period. */
export function daysOfShift({ from, to }: OpenPeriod, { endMs }: Shift): OpenPeriod {
  return { from, to: to && endMs > DAY_MS ? addDays(to, 1) : to };
}

export function inShift({ from, to }: OpenPeriod, { startMs, endMs }: Shift): Condition {
  const firstStart = new Date(dayStart(from ?? '1970-01-01').getTime() + startMs);
  const sinceStart = sql`created_at - date_bin('24 hours', created_at, ${firstStart}::timestamptz)`;
  return allOf([
    from ? sql`created_at >= ${firstStart}` : undefined,
    to ? sql`created_at < ${new Date(dayStart(to).getTime() + endMs)}` : undefined,
    sql`${sinceStart} < ${`${endMs - startMs} ms`}::interval`,
  ]);
}

/** Reads only the shift's hours of each day from the index by time. */
export function byShift(visible: Visibility, period: OpenPeriod, shift: Shift): Candidates {
  const parts = partsOf(shift).map(
    ([startMs, endMs]) => sql`(
      select * from payments where ${inTimeIndex(visible)}
        and created_at >= ${MIDNIGHT} + ${`${startMs} ms`}::interval
        and created_at < ${MIDNIGHT} + ${`${endMs} ms`}::interval
      order by created_at desc, id desc)`,
  );
  const rows = sql`
    select payments.* from (${activeDays(visible.unitId, period)}) as days,
      lateral (${sql.join(parts, sql` union all `)} offset 0) as payments`;
  return { rows, isOrdered: true };
}
