/** A calendar day in Vietnam, written 2027-03-01. Days compare correctly as strings. */
export type Day = string;

export interface Period {
  from: Day;
  to: Day;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MAX_PERIOD_DAYS = 366;

/** Vietnam has no daylight saving, so a fixed offset is exact and needs no zone data on the device. */
export const VIETNAM_OFFSET_MS = 7 * HOUR_MS;

function shiftedToVietnam(instant: Date | string | number): string {
  return new Date(new Date(instant).getTime() + VIETNAM_OFFSET_MS).toISOString();
}

/** What a clock in Vietnam shows at that instant, as 2027-03-01 14:05:09. */
export function vietnamTime(instant: Date | string | number): string {
  const shifted = shiftedToVietnam(instant);
  return `${shifted.slice(0, 10)} ${shifted.slice(11, 19)}`;
}

export function dayOf(instant: Date | string | number): Day {
  return shiftedToVietnam(instant).slice(0, 10);
}

/** 01/03/2027, or of a month 03/2027, in either language. */
export function writtenDay(day: string): string {
  return day.split('-').reverse().join('/');
}

export function dayStart(day: Day): Date {
  return new Date(Date.parse(day) - VIETNAM_OFFSET_MS);
}

/** The first instant after the day. */
export function dayEnd(day: Day): Date {
  return new Date(dayStart(day).getTime() + DAY_MS);
}

export function addDays(day: Day, count: number): Day {
  return dayOf(dayStart(day).getTime() + count * DAY_MS);
}

/** Both ends count, so a single day has length 1. */
export function periodLength({ from, to }: Period): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
}

export function daysOf(period: Period): Day[] {
  const startMs = dayStart(period.from).getTime();
  return Array.from({ length: periodLength(period) }, (_, index) => dayOf(startMs + index * DAY_MS));
}

export function lastDays(count: number, today: Day): Period {
  return { from: addDays(today, 1 - count), to: today };
}

export function previousPeriod(period: Period): Period {
  return lastDays(periodLength(period), addDays(period.from, -1));
}

export function periodProblem(period: Period): 'reversed' | 'too_long' | undefined {
  const length = periodLength(period);
  if (length < 1) return 'reversed';
  return length > MAX_PERIOD_DAYS ? 'too_long' : undefined;
}
