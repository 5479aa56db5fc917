import { DAY_MS, HOUR_MS, MINUTE_MS, VIETNAM_OFFSET_MS } from '@merchant-payments/core';
import { type Cell, textOf } from './cells';

const MONTHS = 'january february march april may june july august september october november december'.split(
  ' ',
);

const DAY_FORMS = [
  String.raw`(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)`,
  String.raw`(?<day>\d\d?)[-/.](?<month>\d\d?)[-/.](?<year>\d{4}|\d\d)`,
  String.raw`(?<day>\d\d?)[- ](?<month>[a-z]{3,9})[- ](?<year>\d{4}|\d\d)`,
  String.raw`(?<month>[a-z]{3,9}) (?<day>\d\d?),? (?<year>\d{4})`,
];
const CLOCK = String.raw`(?<hour>\d\d?):(?<minute>\d\d)(?::(?<second>\d\d)(?:[.,](?<fraction>\d{1,9}))?)?(?:\s?(?<half>am|pm|sa|ch))?`;
const ZONE = String.raw`(?:\s?(?<zone>z|utc|gmt|(?:utc|gmt)?(?<sign>[+-])(?<zoneHour>\d\d?)(?::?(?<zoneMinute>\d\d))?))?`;

const TIME_FORMS = [
  ...DAY_FORMS.map((day) => String.raw`${day}(?:(?:t|,?\s+|\s-\s)${CLOCK}${ZONE})?`),
  ...DAY_FORMS.map((day) => String.raw`${CLOCK}(?:,?\s+|\s-\s)${day}`),
  // As gateways write it: 20260302081431.
  String.raw`(?<year>20\d\d)(?<month>\d\d)(?<day>\d\d)(?:(?<hour>\d\d)(?<minute>\d\d)(?<second>\d\d))?`,
].map((form) => new RegExp(`^${form}$`, 'i'));
const CLOCK_ALONE = new RegExp(`^${CLOCK}$`, 'i');

const EARLIEST_MS = Date.UTC(1990, 0);
const LATEST_MS = Date.UTC(2200, 0);
/** Anything above is a time written as digits, not a count of days. */
const MAX_SERIAL = 1_000_000;

type Parts = Record<string, string | undefined>;

/**
 * The instant in milliseconds, or undefined. The day comes before the month, and a time without a zone is Vietnam's.
 * A cell with only a time of day takes its day from `dayCell`.
 */
export function parseTime(cell: Cell, dayCell?: Cell): number | undefined {
  const instantMs = instantOf(cell);
  if (instantMs >= EARLIEST_MS && instantMs < LATEST_MS) return instantMs;
  const dayMs = dayCell === undefined ? undefined : parseTime(dayCell);
  if (dayMs === undefined) return undefined;
  const startMs = dayMs - ((dayMs + VIETNAM_OFFSET_MS) % DAY_MS);
  const sinceMidnightMs = timeOfDay(cell);
  return sinceMidnightMs >= 0 && sinceMidnightMs < DAY_MS ? startMs + sinceMidnightMs : undefined;
}

function instantOf(cell: Cell): number {
  if (typeof cell === 'object' && cell.value < MAX_SERIAL) {
    return Math.round((cell.value - cell.unixEpochSerial) * DAY_MS) - VIETNAM_OFFSET_MS;
  }
  const text = textOf(cell);
  for (const form of TIME_FORMS) {
    const parts = form.exec(text)?.groups;
    if (parts) return midnightMs(parts) + clockMs(parts) - zoneOffsetMs(parts);
  }
  return NaN;
}

function timeOfDay(cell: Cell): number {
  if (typeof cell === 'object') return Math.round(cell.value * DAY_MS);
  const parts = CLOCK_ALONE.exec(textOf(cell))?.groups;
  return parts ? clockMs(parts) : NaN;
}

function midnightMs({ year = '', month = '', day }: Parts): number {
  const monthIndex =
    (Number(month) || MONTHS.findIndex((name) => name.startsWith(month.toLowerCase())) + 1) - 1;
  const fullYear = Number(year) + (year.length === 2 ? 2000 : 0);
  const ms = Date.UTC(fullYear, monthIndex, Number(day));
  const exists =
    monthIndex >= 0 && monthIndex < 12 && Number(day) >= 1 && ms < Date.UTC(fullYear, monthIndex + 1);
  return exists ? ms : NaN;
}

function clockMs({ hour = '0', minute = '0', second = '0', fraction, half }: Parts): number {
  let hours = Number(hour);
  if (hours > (half ? 12 : 23) || Number(minute) > 59 || Number(second) > 59) return NaN;
  // SA and CH are the Vietnamese AM and PM.
  if (half) hours = (hours % 12) + (/pm|ch/i.test(half) ? 12 : 0);
  const milliseconds = fraction ? Number(fraction.slice(0, 3).padEnd(3, '0')) : 0;
  return hours * HOUR_MS + Number(minute) * MINUTE_MS + Number(second) * 1000 + milliseconds;
}

function zoneOffsetMs({ zone, sign, zoneHour = '0', zoneMinute = '0' }: Parts): number {
  if (!zone) return VIETNAM_OFFSET_MS;
  if (Number(zoneHour) > 14 || Number(zoneMinute) > 59) return NaN;
  return (sign === '-' ? -1 : 1) * (Number(zoneHour) * HOUR_MS + Number(zoneMinute) * MINUTE_MS);
}
