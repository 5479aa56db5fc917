import bigInt from 'big-integer';
import type { Day } from './days';
import { exactMoney } from './money';

export interface Price {
  /** 0 to 1000, with up to two decimals. */
  ratePermille: number;
  fixedFee: number;
}

const RATE_SCALE = 100;
const RATE_DIVISOR = 1000 * RATE_SCALE;

export function isValidRate(ratePermille: number): boolean {
  const inRange = ratePermille >= 0 && ratePermille <= 1000;
  return inRange && Math.round(ratePermille * RATE_SCALE) / RATE_SCALE === ratePermille;
}

/** round_half_up(amount × ratePermille ÷ 1000) + fixedFee, for one payment and never for a sum. */
export function feeFor(amount: number, { ratePermille, fixedFee }: Price): number {
  const product = bigInt(amount).multiply(Math.round(ratePermille * RATE_SCALE));
  const rounded = product.add(RATE_DIVISOR / 2).divide(RATE_DIVISOR);
  return exactMoney(rounded.add(fixedFee));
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
