import bigInt, { type BigInteger } from 'big-integer';
import type { Language } from './language';

export const MAX_PAYMENT_AMOUNT = 99_999_999_999;

export class SumTooLarge extends RangeError {
  constructor(digits: string) {
    super(`${digits} VND is too large to state exactly`);
  }
}

/** Whole VND as JSON carries it. A figure that a number cannot hold exactly is an error, never rounded. */
export function exactMoney(value: BigInteger): number {
  const amount = value.toJSNumber();
  if (!Number.isSafeInteger(amount)) throw new SumTooLarge(value.toString());
  return amount;
}

export function sumMoney(amounts: readonly number[]): number {
  let total = 0;
  for (const amount of amounts) {
    total += amount;
    // Below that bound a number adds exactly, and many times faster.
    if (!Number.isSafeInteger(total))
      return exactMoney(amounts.reduce((sum, each) => sum.add(each), bigInt.zero));
  }
  return total;
}

/** What a period earned, and equally what a payout line owes before adjustments and carried balances. */
export function netOf(gross: number, fees: number, refunds: number): number {
  return sumMoney([gross, -fees, -refunds]);
}

/** 1,234,567 in English and 1.234.567 in Vietnamese. */
export function formatNumber(value: number, language: Language): string {
  const digits = String(Math.abs(value)).replace(/\B(?=(\d{3})+$)/g, language === 'vi' ? '.' : ',');
  return value < 0 ? `−${digits}` : digits;
}

/** The space before ₫ does not break, so an amount never wraps. */
export function formatMoney(amount: number, language: Language): string {
  return `${formatNumber(amount, language)}\u00a0₫`;
}

const CURRENCY_MARK = /^(?:₫|đ|vn[dđ]) ?| ?(?:₫|đ|đồng|vn[dđ])$/i;
const WHOLE_AMOUNT = /^(?:(\d+)|([1-9]\d{0,2}([., '’])\d{3}(?:\3\d{3})*))(?:([.,])(?:0{1,2}|0{4,8}))?$/;
const MAX_AMOUNT_LENGTH = 60;

/**
 * Whole VND as people write it: 200000, 200.000, 200,000, 20.000 ₫, 2,500,000.00, -5000, 5000- or (5,000).
 * Undefined for anything else, a fraction of a dong included.
 */
export function parseAmount(text: string): number | undefined {
  // A file has millions of amounts, and most are a figure and nothing else.
  const alone = text.length <= MAX_AMOUNT_LENGTH ? parseFigure(text) : undefined;
  if (alone !== undefined) return alone;
  const spaced = text.trim().replace(/\s+/g, ' ');
  if (spaced.length > MAX_AMOUNT_LENGTH) return undefined;
  const bare = spaced.replace(CURRENCY_MARK, '');
  const negative = /^[-−–](.+)$|^\((.+)\)$|^(.+)[-−]$/.exec(bare);
  const unsigned = negative ? negative.slice(1).join('').trim() : bare.replace(/^\+ ?|\+$/, '');
  const amount = parseFigure(unsigned.replace(CURRENCY_MARK, ''));
  return negative && amount !== undefined ? 0 - amount : amount;
}

function parseFigure(text: string): number | undefined {
  const match = WHOLE_AMOUNT.exec(text);
  if (!match) return undefined;
  const { 1: plain, 2: grouped, 3: groupMark = '', 4: decimalMark } = match;
  if (decimalMark === groupMark) return undefined;
  const amount = Number(plain ?? grouped?.replaceAll(groupMark, ''));
  return Number.isSafeInteger(amount) ? amount : undefined;
}
