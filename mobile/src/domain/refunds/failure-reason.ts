import type { Refund } from '@merchant-payments/core/api';
import { bankRefusalTexts } from '@/constants/texts/bank-refusals';
import { textsNow } from '@/lib/texts';

/** In the user's language where the bank gave a known code, and otherwise in the bank's own words. */
export function failureReasonOf(
  { failureCode, failureReason }: Refund,
  refusals = textsNow(bankRefusalTexts),
): string | null {
  return (failureCode && refusals[failureCode]) ?? failureReason;
}
