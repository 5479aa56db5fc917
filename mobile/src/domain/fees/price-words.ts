import type { FeeTerms } from '@merchant-payments/core';
import type { Format } from '@/lib/format';

/** 20‰ + 1,100 ₫ */
export function priceWords(format: Format, { ratePermille, fixedFee }: FeeTerms): string {
  const rate = `${format.decimal(ratePermille)}‰`;
  return fixedFee === 0 ? rate : `${rate} + ${format.money(fixedFee)}`;
}

/** 250,000 × 20‰ + 1,100 = 6,100 */
export function feeSum(
  format: Format,
  amount: number,
  { ratePermille, fixedFee }: FeeTerms,
  fee: number,
): string {
  const fixedPart = fixedFee === 0 ? '' : ` + ${format.number(fixedFee)}`;
  return `${format.number(amount)} × ${format.decimal(ratePermille)}‰${fixedPart} = ${format.number(fee)}`;
}
