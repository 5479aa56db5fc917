import { addDays, type Day, dayOf, type Period } from '@merchant-payments/core';
import { isVietnamese } from '../cells';
import { anyOf, plainWords } from '../language/spelling';
import { parseDay } from '../language/times';
import { PERIOD_WORDS, PRINT_WORDS } from '../language/vocabulary';

const [ABOUT_ROWS, ABOUT_PRINTING] = [anyOf(PERIOD_WORDS), anyOf(PRINT_WORDS)];
export const DATE =
  /(?<![\d/.-])(?:\d{4}-\d\d-\d\d|\d\d?[-/.]\d\d?[-/.]\d{4})(?!\d)|\d\d? tháng \d\d? năm \d{4}|\d\d?[- ][a-z]{3,9}[- ]\d{4}|[a-z]{3,9} \d\d?, \d{4}/gi;
const MONTH = /tháng (\d\d?)(?:[-/.]| năm )(\d{4})/i;

/** The days that one row of a title says the file is about, as "Từ ngày 01/03/2027 đến ngày 05/03/2027" does. */
export function daysNamedIn(texts: string[]): Day[] {
  const words = plainWords(texts.join(' '));
  const isAboutRows = ABOUT_ROWS.test(words) || /^(?:ngay|date) [\d ]+$/.test(words);
  if (!isAboutRows || ABOUT_PRINTING.test(words)) return [];
  return texts.flatMap((text) => {
    const dates = text.match(DATE);
    return dates ? dates.flatMap((date) => certainDay(date, text) ?? []) : endsOfMonth(text);
  });
}

export function periodOf(days: Day[]): Period | undefined {
  const sorted = days.toSorted();
  const [from, to] = [sorted[0], sorted.at(-1)];
  return from && to ? { from, to } : undefined;
}

/** Within a Vietnamese sentence the day is first. A date alone in its cell may have been rewritten with those of the rows. */
function certainDay(date: string, text: string): Day | undefined {
  const { dayFirst = NaN, monthFirst = NaN } = parseDay(date) ?? {};
  const [first, second] = [...new Set([dayFirst, monthFirst])].filter(Boolean);
  return first && (!second || isVietnamese(text)) ? dayOf(first) : undefined;
}

function endsOfMonth(text: string): Day[] {
  const [, month, year] = MONTH.exec(text) ?? [];
  const first = parseDay(`${year}-${month}-1`)?.dayFirst;
  return first ? [dayOf(first), addDays(dayOf(Date.UTC(Number(year), Number(month))), -1)] : [];
}
