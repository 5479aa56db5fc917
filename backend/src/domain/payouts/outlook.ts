import { type Day, type Payout, payoutFigures, sumMoney } from '@merchant-payments/core';
import type { PayoutOutlook } from '@merchant-payments/core/api';
import { sql } from 'kysely';
import type { Db } from '@/lib/database/connect';
import { inSnapshot } from '@/lib/database/snapshot';
import { sees, type Visibility } from '@/lib/visibility';
import { Arrivals, IS_OWED } from './arrival';
import { carryOf } from './detail';
import { visibleAmountDue } from './final-payouts';
import { fromRunningPayouts, readOpenBook } from './open-books';
import { isVisible, visibleLines } from './present';

/** Unpaid payouts of one day that are above zero. `amountDue` is that of their visible lines. */
interface Owed {
  ids: string[];
  day: Day;
  delayDays: number;
  amountDue: number;
  final: boolean;
}

export function payoutOutlook(db: Db, visible: Visibility, today: Day): Promise<PayoutOutlook> {
  return inSnapshot(db, async (snapshot) => {
    const book = await readOpenBook(snapshot, visible.unitId);
    const arrivals = await Arrivals.read(snapshot, today);
    const { taken: running, balances } = await fromRunningPayouts(book, today, (payouts) =>
      runningOwed(payouts, visible),
    );
    const owed = [...(await finalOwed(snapshot, visible)), ...running]
      .map((group) => ({ ...group, expectedOn: arrivals.expectedOn(group) }))
      .sort((a, b) => a.expectedOn.localeCompare(b.expectedOn));
    const [first] = owed;
    const next = owed.filter(({ expectedOn }) => expectedOn === first?.expectedOn);
    const overdue = owed.filter(({ expectedOn }) => expectedOn < today);
    return {
      next: first
        ? {
            periodDate: first.day,
            lastPeriodDate: (next.at(-1) ?? first).day,
            expectedOn: first.expectedOn,
            overdue: overdue.length > 0,
            final: next.every((group) => group.final),
            ...totalOf(next),
          }
        : null,
      overdue: { amountDue: totalOf(overdue).amountDue, count: totalOf(overdue).ids.length },
      held: balances
        .filter(({ branchId }) => sees(visible, branchId))
        .map(({ branchId, day, amount }) => carryOf(book, branchId, day, amount)),
    };
  });
}

function totalOf(groups: Owed[]): { amountDue: number; ids: string[] } {
  return {
    amountDue: sumMoney(groups.map((group) => group.amountDue)),
    ids: groups.flatMap((group) => group.ids),
  };
}

function runningOwed(payoutsOfDay: Payout[], visible: Visibility): Owed[] {
  const owed = payoutsOfDay.filter((payout) => payout.amountDue > 0 && isVisible(payout, visible));
  const { amountDue } = payoutFigures(owed.flatMap((payout) => visibleLines(payout, visible)));
  const ids = owed.map((payout) => payout.id);
  return owed.slice(0, 1).map(({ day, delayDays }) => ({ ids, day, delayDays, amountDue, final: false }));
}

async function finalOwed(db: Db, visible: Visibility): Promise<Owed[]> {
  const { rows } = await sql<Owed>`
    select json_agg(id) as ids, day, delay_days, sum(amount) as amount_due, true as final
    from (select id, day, delay_days, ${visibleAmountDue(visible)} as amount from payouts where unit_id = ${visible.unitId} and ${IS_OWED}) as owed
    where amount is not null group by day, delay_days order by day`.execute(db);
  return rows;
}
