import type { Day, Method } from '@merchant-payments/core';
import type { FeeRule } from '@merchant-payments/core/api';

/**
 * The VAT of the price that a new one would follow or replace. A new price that says nothing of VAT would end it
 * unnoticed, and statements would then show too little to invoice.
 */
export function vatReplaced(
  rulesOfBranch: FeeRule[],
  { method, validFrom }: { method: Method; validFrom: Day },
): number | null {
  const inForce = rulesOfBranch.find(
    (rule) =>
      rule.method === method && rule.validFrom <= validFrom && (rule.validTo ?? validFrom) >= validFrom,
  );
  return inForce?.vatPercent ?? null;
}
