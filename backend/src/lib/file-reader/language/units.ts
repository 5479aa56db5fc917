import { VIETNAM_OFFSET_MS } from '@merchant-payments/core';
import type { DateOrder } from '@merchant-payments/core/file-words';
import { anyOf, plainWords } from './spelling';
import { parseZone } from './times';
import { DONG, FOREIGN_CURRENCIES, FOREIGN_ZONES, MINOR_UNITS, SCALES, VIETNAM_ZONES } from './vocabulary';

const SCALE_WORDS = SCALES.map(({ times, words }) => ({ times, pattern: anyOf(words) }));
const [MINOR, FOREIGN, OTHER_ZONE, OUR_ZONE] = [
  anyOf(MINOR_UNITS),
  anyOf(FOREIGN_CURRENCIES),
  anyOf(FOREIGN_ZONES),
  anyOf(VIETNAM_ZONES),
];
const MONEY_WORDS = anyOf(
  [
    ...SCALES.flatMap(({ words }) => words),
    ...MINOR_UNITS,
    ...FOREIGN_CURRENCIES,
    ...DONG.filter((word) => word !== 'đ'),
    'in',
  ],
  'g',
);
const ZONE_WORDS = anyOf([...VIETNAM_ZONES, ...FOREIGN_ZONES], 'g');
const OFFSET = /(?<![a-z])(?:utc|gmt)(?![a-z])(?:\s?[+-]\s?\d\d?(?::?\d\d)?)?|(?<=[([\s]|^)[+-]\d\d:?\d\d/i;
const DONG_WORDS = new Set(DONG.map(plainWords));

/** Why a unit cannot be applied. */
export interface UnitProblem {
  problem: string;
}

/** In "1.000đ" and "(đ)" the letter is the dong, which in "D/C" it is not. */
function unitWords(text: string): string {
  return plainWords(text.normalize().replace(/(?<!\p{L})(?:vn[dđ]|đ)(?!\p{L})/giu, ' vnd '));
}

export function isDong(text: string): boolean {
  return DONG_WORDS.has(plainWords(text)) || DONG_WORDS.has(plainWords(text.replace(/\(.*/, '')));
}

/** The currency other than dong that a heading or a note names. */
export function foreignCurrencyIn(text: string): string | undefined {
  const code = /[([]\s?([A-Z]{3})\s?[)\]]/.exec(text)?.[1];
  if (code && code !== 'VND' && Intl.supportedValuesOf('currency').includes(code)) return code;
  return FOREIGN.exec(plainWords(text))?.[0].toUpperCase();
}

/** How many dong a figure of 1 stands for, where the text says. */
export function scaleIn(text: string): number | UnitProblem | undefined {
  const currency = foreignCurrencyIn(text);
  if (currency) return { problem: `The amounts are in ${currency}, and only VND can be loaded.` };
  // "Ngân hàng" is a bank, and "công ty" a company.
  const words = unitWords(text).replace(/ngan hang|cong ty/g, '');
  if (MINOR.test(words)) return { problem: 'The amounts are in a part of a dong. Export them in dong.' };
  return SCALE_WORDS.find(({ pattern }) => pattern.test(words))?.times;
}

/** The offset from UTC, where the text gives a zone. */
export function zoneIn(text: string): number | UnitProblem | undefined {
  const offset = OFFSET.exec(text)?.[0];
  const words = plainWords(text);
  const offsetMs = offset ? parseZone(offset) : OUR_ZONE.test(words) ? VIETNAM_OFFSET_MS : undefined;
  if (offsetMs !== undefined || !(offset || OTHER_ZONE.test(words))) return offsetMs;
  return { problem: 'The offset of this time zone is not certain. Write it as an offset, such as UTC+8.' };
}

/** As "Date (dd/mm/yyyy)" gives it. */
export function dateOrderIn(heading: string): DateOrder | undefined {
  if (/\bdd\W?mm\W?yy/i.test(heading)) return 'day-first';
  return /\bmm\W?dd\W?yy/i.test(heading) ? 'month-first' : undefined;
}

/** "Amount" of "Amount in USD" and "created at" of "created_at_utc". */
export function withoutUnits(text: string): string {
  const words = unitWords(text.replace(OFFSET, ' '));
  return words.replace(MONEY_WORDS, '').replace(ZONE_WORDS, '').trim();
}
