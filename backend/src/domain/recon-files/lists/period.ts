import type { Period } from '@merchant-payments/core';
import type { Listing } from '@merchant-payments/core/api';
import { findPayout } from '@/domain/payouts/detail';
import { activePeriod } from '@/domain/transactions/days';
import type { Context } from '@/lib/context';
import { inSnapshot } from '@/lib/database/snapshot';
import type { Visibility } from '@/lib/visibility';

/** The days that an export is named after. A list with no period runs from the unit's first day until today. */
export async function periodOfListing(
  { db, clock }: Context,
  visible: Visibility,
  { list, filters }: Listing,
): Promise<Period> {
  const today = clock.today();
  if (list === 'payout_items') {
    const { payout } = await inSnapshot(db, (snapshot) =>
      findPayout(snapshot, visible, filters.settlementId, today),
    );
    return { from: payout.day, to: payout.day };
  }
  const to = filters.to ?? (filters.from && filters.from > today ? filters.from : today);
  return { from: filters.from ?? (await activePeriod(db, visible, { to }))?.from ?? to, to };
}
