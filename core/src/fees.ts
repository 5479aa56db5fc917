import bigInt from 'big-integer';
import type { Day } from './days';
import { exactMoney } from './money';

export interface Price {
  /** 0 to 1000, with up to two decimals. */
  ratePermille: number;
  fixedFee: number;
  /** The VAT that the fee includes. Null where the price list states none. */
  vatPercent: number | null;
}

/** The parts of a price that make the fee. */
export type FeeTerms = Omit<Price, 'vatPercent'>;

const RATE_SCALE = 100;
const RATE_DIVISOR = 1000 * RATE_SCALE;

export function isValidRate(ratePermille: number): boolean {
  const inRange = ratePermille >= 0 && ratePermille <= 1000;
  return inRange && Math.round(ratePermille * RATE_SCALE) / RATE_SCALE === ratePermille;
}

/** round_half_up(amount × ratePermille ÷ 1000) + fixedFee, for one payment and never for a sum. */
export function feeFor(amount: number, { ratePermille, fixedFee }: FeeTerms): number {
  const product = bigInt(amount).multiply(Math.round(ratePermille * RATE_SCALE));
  const rounded = product.add(RATE_DIVISOR / 2).divide(RATE_DIVISOR);
  return exactMoney(rounded.add(fixedFee));
}

export function isValidVatPercent(vatPercent: number): boolean {
  return vatPercent <= 100 && isValidRate(vatPercent);
}

/** fee − round_half_up(fee × 100 ÷ (100 + vatPercent)), for one payment and never for a sum. */
export function feeVatOf(fee: number, vatPercent: number | null): number {
  if (vatPercent === null) return 0;
  // The largest fee times 20,000 is still a safe integer, and taking the remainder off keeps the division exact.
  const divisor = 2 * Math.round((100 + vatPercent) * RATE_SCALE);
  const dividend = 2 * fee * 100 * RATE_SCALE + divisor / 2;
  return fee - (dividend - (dividend % divisor)) / divisor;
}

/** The rule with the latest `validFrom` on or before the day, among those of one branch and method. */
export function ruleInForce<Rule extends { validFrom: Day }>(
  rules: readonly Rule[],
  day: Day,
): Rule | undefined {
  let found: Rule | undefined;
  for (const rule of rules) {
    if (rule.validFrom <= day && (!found || rule.validFrom > found.validFrom)) found = rule;
  }
  return found;
}
