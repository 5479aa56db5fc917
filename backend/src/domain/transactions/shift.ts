import { addDays, DAY_MS, dayStart, type Shift } from '@merchant-payments/core';
import { sql } from 'kysely';
import type { OpenPeriod } from '@/lib/database/filters';
import { allOf, type Condition } from './conditions';

/** The parts of a calendar day that are in the shift, the latest first. */
export function partsOfShift({ startMs, endMs }: Shift): [startMs: number, endMs: number][] {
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
