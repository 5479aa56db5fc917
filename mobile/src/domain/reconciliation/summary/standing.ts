import type { Recon } from '@merchant-payments/core/api';

/** How a period stands against the bank, as its banner says it. */
export type PeriodStanding =
  'problems' | 'clean' | 'clean_so_far' | 'accepted' | 'partly_checked' | 'not_checked' | 'empty';

export const openCountOf = (recon: Recon): number => recon.mismatched + recon.missing;

export const acceptedCountOf = ({ byDay }: Recon): number =>
  byDay.reduce((sum, day) => sum + day.accepted, 0);

/**
 * `clean_so_far` is the usual good morning: all is well up to the bank's last file, and only later payments wait.
 * An unchecked refund, or an unchecked payment on an earlier day, is a gap, which must not pass for that.
 */
export function standingOf(recon: Recon): PeriodStanding {
  const { matched, unchecked, refunds, checkedThrough, byDay } = recon;
  if (openCountOf(recon) > 0) return 'problems';
  const accepted = acceptedCountOf(recon);
  if (matched + refunds.matched + accepted === 0)
    return unchecked + refunds.unchecked > 0 ? 'not_checked' : 'empty';
  const hasGap =
    refunds.unchecked > 0 ||
    byDay.some((day) => day.unchecked > 0 && (checkedThrough === null || day.date <= checkedThrough));
  if (hasGap) return 'partly_checked';
  if (accepted > 0) return 'accepted';
  if (unchecked === 0) return 'clean';
  return matched > 0 ? 'clean_so_far' : 'partly_checked';
}
