import type { Day } from '@merchant-payments/core';
import type { Branch, FeeRule } from '@merchant-payments/core/api';

/** The rules of one or more branches that have always had the same prices. */
export interface PriceList {
  branches: Branch[];
  /** The latest first. */
  rules: FeeRule[];
}

export type Standing = 'past' | 'current' | 'coming';

export function standingOf({ validFrom, validTo }: FeeRule, today: Day): Standing {
  if (validFrom > today) return 'coming';
  return validTo !== null && validTo < today ? 'past' : 'current';
}

/** Twenty branches on one contract read as one list. */
export function priceListsOf(branches: Branch[], allRules: FeeRule[]): PriceList[] {
  const lists = new Map<string, PriceList>();
  for (const branch of branches) {
    const rules = allRules
      .filter((rule) => rule.branchId === branch.id)
      .sort((one, other) => (other.validFrom + other.method).localeCompare(one.validFrom + one.method));
    const terms = rules
      .map((rule) => [rule.method, rule.validFrom, rule.ratePermille, rule.fixedFee, rule.vatPercent])
      .join();
    lists.set(terms, { branches: [...(lists.get(terms)?.branches ?? []), branch], rules });
  }
  return [...lists.values()];
}
