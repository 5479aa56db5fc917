import {
  ACTIVITY_TERMS,
  addDays,
  ALL_TERMS,
  byTerm,
  type Day,
  payoutFigures,
  type PayoutStatus,
  type PayoutTerms,
  type Period,
  projectPayouts,
  sumMoney,
  sumOfTerms,
} from '@merchant-payments/core';
import type { PayoutStatement } from '@merchant-payments/core/api';
import { sql } from 'kysely';
import { termSums } from '@/domain/ledger/terms';
import type { Db } from '@/lib/database/connect';
import { inSnapshot } from '@/lib/database/snapshot';
import { sees, type Visibility, within } from '@/lib/visibility';
import { HAS_STATUS, statusOf } from './final-payouts';
import { horizonOf, readOpenBook, runningPayouts } from './open-books';
import { isVisible, visibleLines } from './present';

interface Group extends PayoutTerms {
  status: PayoutStatus;
  payouts: number;
}

/** The period's payouts as a bank statement would show them: opening balance, movements, closing balance. */
export function payoutStatement(
  db: Db,
  visible: Visibility,
  period: Period,
  today: Day,
): Promise<PayoutStatement> {
  return inSnapshot(db, async (snapshot) => {
    const groups = [
      ...(await finalGroups(snapshot, visible, period)),
      ...(await runningGroups(snapshot, visible, period, today)),
    ];
    const withStatus = (status: PayoutStatus): Group[] => groups.filter((group) => group.status === status);
    const figures = payoutFigures(groups);
    const paid = payoutFigures(withStatus('paid')).amountDue;
    const expected = payoutFigures(withStatus('expected')).amountDue;
    const openingBalance = await balanceBefore(snapshot, visible, period.from, today);
    return {
      ...byTerm(ACTIVITY_TERMS, (term) => figures[term]),
      ...{ openingBalance, netPayable: figures.netPayable, paid, expected },
      closingBalance: sumMoney([openingBalance, sumOfTerms(figures, ACTIVITY_TERMS), -paid, -expected]),
      heldCount: withStatus('held').reduce((count, group) => count + group.payouts, 0),
    };
  });
}

async function finalGroups(db: Db, visible: Visibility, { from, to }: Period): Promise<Group[]> {
  const { rows } = await sql<Group>`
    select case when ${HAS_STATUS.paid} then 'paid' when ${HAS_STATUS.held} then 'held' else 'expected' end as status,
      count(distinct payouts.id) filter (where ${HAS_STATUS.held}) as payouts,
      ${termSums(ALL_TERMS)}
    from payout_lines join payouts on payouts.id = payout_id
    where ${within(visible, 'payout_lines')} and payout_lines.day between ${from} and ${to}
      and payouts.unit_id = ${visible.unitId} and payouts.day between ${from} and ${to}
    group by 1`.execute(db);
  return rows;
}

async function runningGroups(
  db: Db,
  visible: Visibility,
  { from, to }: Period,
  today: Day,
): Promise<Group[]> {
  return runningPayouts(await readOpenBook(db, visible.unitId), today)
    .filter((payout) => payout.day >= from && payout.day <= to && isVisible(payout, visible))
    .map((payout) => ({
      ...payoutFigures(visibleLines(payout, visible)),
      status: statusOf(payout),
      payouts: 1,
    }));
}

async function balanceBefore(db: Db, visible: Visibility, day: Day, today: Day): Promise<number> {
  const book = await readOpenBook(db, visible.unitId, day);
  const [eve, horizon] = [addDays(day, -1), horizonOf(book, today)];
  const { balances } = projectPayouts(book, eve < horizon ? eve : horizon);
  return sumMoney(
    balances.filter((balance) => sees(visible, balance.branchId)).map((balance) => balance.amount),
  );
}
