import { DAY_MS, HOUR_MS, MINUTE_MS, VIETNAM_OFFSET_MS } from '@merchant-payments/core';
import { type Cell, textOf } from '../cells';

const MONTHS = 'january february march april may june july august september october november december'.split(
  ' ',
);

const WEEKDAY = String.raw`(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? )?`;
const DAY_FORMS = [
  String.raw`(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)`,
  String.raw`(?<year>20\d\d)(?<month>\d\d)(?<day>\d\d)`,
  String.raw`${WEEKDAY}(?<day>\d\d?)[-/ ]?(?<month>[a-z]{3,9})[-/ ,]{0,2}(?<year>\d{4}|\d\d)`,
  String.raw`${WEEKDAY}(?<month>[a-z]{3,9})\.? (?<day>\d\d?),? (?<year>\d{4})`,
  String.raw`(?:ngày )?(?<day>\d\d?)[- ](?:tháng|thg) ?(?<month>\d\d?)(?:-|,? | năm )(?<year>\d{4}|\d\d)`,
].map((form) => new RegExp(`^${form}$`, 'i'));
const DAY_IN_EITHER_ORDER = /^(\d\d?)[-/.](\d\d?)[-/.](\d{4}|\d\d)$/;

const ZONE = String.raw`(?:utc|gmt)?\s?[+-]\d\d?(?::?\d\d)?|z|utc|gmt|ict`;
const CLOCK = new RegExp(
  String.raw`(?:^|t|,?\s+(?:-\s)?)(\d\d?)[:h](\d\d)(?::(\d\d)(?:[.,](\d{1,9}))?)?(?:\s?([ap]\.?m\.?|sa|ch))?(?:\s?(${ZONE}))?(?:$|,?\s+(?:-\s)?)`,
  'i',
);
/** As gateways write it: 20260302081431. */
const DIGITS_ALONE = /^(20\d{6})(\d\d)(\d\d)(\d\d)$/;
const UNIX_TIME = /^1\d{9}(\d{3})?$/;

const EARLIEST_MS = Date.UTC(1990, 0);
const LATEST_MS = Date.UTC(2200, 0);
/** Anything above is a time written as digits, not a count of days. */
const MAX_SERIAL = 1_000_000;
const MAX_TIME_LENGTH = 60;
const MAX_REMEMBERED_DAYS = 10_000;

/** A date's midnight in UTC by each order of day and month, or NaN where that order gives no date. */
export interface WrittenDay {
  text: string;
  dayFirst: number;
  monthFirst: number;
  /** It is a workbook's own date, and not text. */
  isTyped?: boolean;
}

/** What one cell says. It has a day, a time of day, or both. */
export interface WrittenTime {
  day?: WrittenDay;
  clockMs?: number;
  zoneOffsetMs?: number;
  /** It says AM or PM. */
  isTwelveHour?: boolean;
}

export function parseTime(cell: Cell): WrittenTime | undefined {
  if (typeof cell === 'object' && cell.value < MAX_SERIAL) {
    if (cell.value >= 0 && cell.value < 1) return { clockMs: Math.round(cell.value * DAY_MS) };
    return fromMs(Math.round((cell.value - cell.unixEpochSerial) * DAY_MS));
  }
  let text = textOf(cell);
  if (text.length > MAX_TIME_LENGTH) return undefined;
  if (UNIX_TIME.test(text)) return fromMs(Number(text.padEnd(13, '0')), 0);
  if (text.length === 6) text = text.replace(/^(\d\d)(\d\d)(\d\d)$/, '$1:$2:$3');
  if (text.length === 14) text = text.replace(DIGITS_ALONE, '$1 $2:$3:$4');
  const clock = CLOCK.exec(text);
  const dayText = clock ? text.slice(0, clock.index) + text.slice(clock.index + clock[0].length) : text;
  const day = parseDay(dayText);
  if (!clock) return day && { day };
  const [hour, minute, second] = [Number(clock[1]), Number(clock[2]), Number(clock[3] ?? 0)];
  const { 4: fraction, 5: half, 6: zone } = clock;
  const zoneOffsetMs = zone === undefined ? undefined : parseZone(zone);
  if (hour > (half ? 12 : 23) || minute > 59 || second > 59) return undefined;
  if ((dayText && !day) || (zone && zoneOffsetMs === undefined)) return undefined;
  // SA and CH are the Vietnamese AM and PM.
  const hours = half ? (hour % 12) + (/^[pc]/i.test(half) ? 12 : 0) : hour;
  const milliseconds = second * 1000 + (fraction ? Number(fraction.slice(0, 3).padEnd(3, '0')) : 0);
  const clockMs = hours * HOUR_MS + minute * MINUTE_MS + milliseconds;
  return { day, clockMs, zoneOffsetMs, isTwelveHour: half !== undefined && /m/i.test(half) };
}

/** UTC, GMT+7, +07:00 and the like. */
export function parseZone(text: string): number | undefined {
  if (/^(?:z|utc|gmt)$/i.test(text)) return 0;
  if (/^ict$/i.test(text)) return VIETNAM_OFFSET_MS;
  const [, sign, hours, minutes = '0'] = /^(?:utc|gmt)?\s?([+-])\s?(\d\d?)(?::?(\d\d))?$/i.exec(text) ?? [];
  if (!sign || Number(hours) > 14 || Number(minutes) > 59) return undefined;
  return (sign === '-' ? -1 : 1) * (Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS);
}

function fromMs(ms: number, zoneOffsetMs?: number): WrittenTime | undefined {
  if (ms < EARLIEST_MS || ms >= LATEST_MS) return undefined;
  const clockMs = ms % DAY_MS;
  const day = {
    text: '',
    dayFirst: ms - clockMs,
    monthFirst: ms - clockMs,
    isTyped: zoneOffsetMs === undefined,
  };
  return { day, clockMs: clockMs === 0 && zoneOffsetMs === undefined ? undefined : clockMs, zoneOffsetMs };
}

/** A file repeats a few days millions of times, so each is worked out once. */
const rememberedDays = new Map<string, WrittenDay>();

export function parseDay(text: string): WrittenDay | undefined {
  const remembered = rememberedDays.get(text);
  if (remembered) return remembered;
  const [dayFirst, monthFirst] = readingsOf(text.normalize());
  if (Number.isNaN(dayFirst) && Number.isNaN(monthFirst)) return undefined;
  const day = { text, dayFirst, monthFirst };
  if (rememberedDays.size < MAX_REMEMBERED_DAYS) rememberedDays.set(text, day);
  return day;
}

function readingsOf(text: string): [dayFirst: number, monthFirst: number] {
  const [, first, second, year] = DAY_IN_EITHER_ORDER.exec(text) ?? [];
  if (year) return [midnightMs(year, second, first), midnightMs(year, first, second)];
  const parts = DAY_FORMS.find((form) => form.test(text))?.exec(text)?.groups;
  const ms = parts ? midnightMs(parts.year, parts.month, parts.day) : NaN;
  return [ms, ms];
}

function midnightMs(year = '', month = '', day = ''): number {
  const monthIndex =
    (Number(month) || MONTHS.findIndex((name) => name.startsWith(month.toLowerCase())) + 1) - 1;
  const fullYear = Number(year) + (year.length === 2 ? 2000 : 0);
  const ms = Date.UTC(fullYear, monthIndex, Number(day));
  const exists =
    monthIndex >= 0 && monthIndex < 12 && Number(day) >= 1 && ms < Date.UTC(fullYear, monthIndex + 1);
  return exists && ms >= EARLIEST_MS && ms < LATEST_MS ? ms : NaN;
}
