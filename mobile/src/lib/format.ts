import {
  type Day,
  dayOf,
  formatMoney,
  formatNumber,
  type Language,
  type Period,
  vietnamTime,
} from '@merchant-payments/core';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { calendarTexts } from '@/constants/texts/calendar';
import { describeError } from './api/errors';
import { currentLanguage, useLanguage } from './language';
import { today, useToday } from './today';

type Instant = string | number | Date;

/** Times and days are Vietnam's, whatever the device's zone. */
export interface Format {
  /** 1,234,567 ₫ */
  money(amount: number): string;
  number(value: number): string;
  /** 16.5, with at most that many decimals. */
  decimal(value: number, digits?: number): string;
  /** 0.964 gives 96.4%, and nothing to divide by gives a dash. */
  percent(ratio: number | null | undefined): string;
  /** 340 kB, or 1.2 MB */
  fileSize(bytes: number): string;
  /** 2 Mar 2026 */
  day(day: Day): string;
  /** 2 Mar */
  shortDay(day: Day): string;
  /** Monday */
  weekday(day: Day): string;
  period(period: Period): string;
  /** 14:05 */
  time(instant: Instant): string;
  /** 2 Mar 2026, 14:05 */
  dateTime(instant: Instant): string;
  /** 2 Mar 2026, 14:05:09 */
  exactTime(instant: Instant): string;
  /** As short as is clear: the time today, with the day otherwise, and with the year if it is not this one. */
  when(instant: Instant): string;
  /** Any failure, in words for the user. */
  error(error: unknown): string;
}

/** A calendar day as date-fns and the date picker take it: midnight on the device. */
export function toCalendarDate(day: Day): Date {
  return parseISO(day);
}

export function fromCalendarDate(date: Date): Day {
  return lightFormat(date, 'yyyy-MM-dd');
}

const KILOBYTE = 1000;
const MEGABYTE = 1000 * KILOBYTE;

const sameYear = (one: Day, other: Day): boolean => one.slice(0, 4) === other.slice(0, 4);

function formatIn(language: Language): Format {
  const calendar = calendarTexts[language];
  const format: Format = {
    money: (amount) => formatMoney(amount, language),
    number: (value) => formatNumber(value, language),
    decimal: (value, digits = 2) => String(Number(value.toFixed(digits))).replace('.', calendar.decimalMark),
    percent: (ratio) => (ratio == null ? '–' : `${format.decimal(ratio * 100, 1)}%`),
    fileSize: (bytes) =>
      bytes < MEGABYTE ? `${Math.ceil(bytes / KILOBYTE)} kB` : `${format.decimal(bytes / MEGABYTE, 1)} MB`,
    day: (day) => calendar.day(toCalendarDate(day)),
    shortDay: (day) => calendar.shortDay(toCalendarDate(day)),
    weekday: (day) => calendar.weekdays[toCalendarDate(day).getDay()] ?? '',
    period: ({ from, to }) =>
      from === to
        ? format.day(to)
        : `${sameYear(from, to) ? format.shortDay(from) : format.day(from)} – ${format.day(to)}`,
    time: (instant) => vietnamTime(instant).slice(11, 16),
    dateTime: (instant) => `${format.day(dayOf(instant))}, ${format.time(instant)}`,
    exactTime: (instant) => `${format.day(dayOf(instant))}, ${vietnamTime(instant).slice(11)}`,
    when: (instant) => {
      const day = dayOf(instant);
      if (day === today()) return format.time(instant);
      return sameYear(day, today())
        ? `${format.shortDay(day)}, ${format.time(instant)}`
        : format.dateTime(instant);
    },
    error: (error) => describeError(error, language),
  };
  return format;
}

const FORMATS: Record<Language, Format> = { en: formatIn('en'), vi: formatIn('vi') };

export function useFormat(): Format {
  // A bare time gains its day at midnight.
  useToday();
  return FORMATS[useLanguage()];
}

/** For code outside components. */
export function formatNow(): Format {
  return FORMATS[currentLanguage()];
}
