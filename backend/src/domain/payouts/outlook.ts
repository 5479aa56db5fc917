import { type Day, projectPayouts, sumMoney } from '@merchant-payments/core';
import type { PayoutOutlook } from '@merchant-payments/core/api';
import type { Db } from '@/lib/database/connect';
import { inSnapshot } from '@/lib/database/snapshot';
import { sees, type Visibility } from '@/lib/visibility';
import { carryOf } from './detail';
import { type AnyPayout, finalPayouts, HAS_STATUS, hasVisibleLine, statusOf } from './final-payouts';
import { horizonOf, readOpenBook } from './open-books';
import { isVisible, present } from './present';

export function payoutOutlook(db: Db, visible: Visibility, today: Day): Promise<PayoutOutlook> {
  return inSnapshot(db, async (snapshot) => {
    const book = await readOpenBook(snapshot, visible.unitId);
    const { payouts: running, balances } = projectPayouts(book, horizonOf(book, today));
    const expected = [
      ...(await earliestUnpaid(snapshot, visible)),
      ...running.filter((payout) => statusOf(payout) === 'expected' && isVisible(payout, visible)),
    ];
    const next = expected
      .filter((payout) => payout.day === expected[0]?.day)
      .map((payout) => present(payout, visible));
    return {
      next: next[0]
        ? {
            periodDate: next[0].periodDate,
            final: next[0].final,
            amountDue: sumMoney(next.map((payout) => payout.amountDue)),
            ids: next.map((payout) => payout.id),
          }
        : null,
      held: balances
        .filter(({ branchId }) => sees(visible, branchId))
        .map(({ branchId, day, amount }) => carryOf(book, branchId, day, amount)),
    };
  });
}

function earliestUnpaid(db: Db, visible: Visibility): Promise<AnyPayout[]> {
  const unpaid = finalPayouts(db).where(hasVisibleLine(visible)).where(HAS_STATUS.expected);
  return unpaid.where('day', '=', unpaid.clearSelect().select('day').orderBy('day').limit(1)).execute();
}
