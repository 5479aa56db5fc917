import type { Recon } from '@merchant-payments/core/api';

export type Verdict = 'problems' | 'clean' | 'clean_so_far' | 'partly_checked' | 'not_checked' | 'empty';

export const openCountOf = (recon: Recon): number => recon.mismatched + recon.missing;

/**
 * `clean_so_far` is the usual good morning: all is well up to the bank's last file, and only later payments wait.
 * An unchecked payment on an earlier day is a gap, which must not pass for that.
 */
export function verdictOf(recon: Recon): Verdict {
  const { matched, unchecked, resolved, checkedThrough, byDay } = recon;
  if (openCountOf(recon) > 0) return 'problems';
  if (matched + resolved === 0) return unchecked > 0 ? 'not_checked' : 'empty';
  if (unchecked === 0) return 'clean';
  const onlyLaterDaysWait =
    checkedThrough !== null && byDay.every((day) => day.unchecked === 0 || day.date > checkedThrough);
  return onlyLaterDaysWait && matched > 0 ? 'clean_so_far' : 'partly_checked';
}
