import {
  ACTIVITY_TERMS,
  type ActivityTerms,
  balancesOf,
  type Day,
  expected,
  payoutFigures,
  type Period,
  sumMoney,
} from '@merchant-payments/core';
import type { PayoutStatement } from '@merchant-payments/core/api';
import { type RawBuilder, sql } from 'kysely';
import { paidOutTo } from '@/domain/ledger/paid-out';
import { LINE_AMOUNT_DUE, signedSum, termList } from '@/domain/ledger/terms';
import type { Db } from '@/lib/database/connect';
import { inSnapshot } from '@/lib/database/snapshot';
import { type Visibility, within } from '@/lib/visibility';
import { HAS_STATUS, hasVisibleLine, statusOf } from './final-payouts';
import { fromRunningPayouts, readOpenBook } from './open-books';
import { isVisible, visibleLines } from './present';

interface Sums extends ActivityTerms {
  feeVat: number;
  earnedBefore: number;
  paidBefore: number;
  paid: number;
  unpaid: number;
  heldCount: number;
}

/** Any period as the records stand now, running days included. A balance is what the provider owes. */
export function payoutStatement(
  db: Db,
  visible: Visibility,
  period: Period,
  today: Day,
): Promise<PayoutStatement> {
  return inSnapshot(db, async (snapshot) => {
    const sums = await storedSums(snapshot, visible, period);
    const book = await readOpenBook(snapshot, visible.unitId);
    const { taken: days } = await fromRunningPayouts(book, today, (payouts) => {
      const running = payouts.filter(
        (payout) => payout.day >= period.from && payout.day <= period.to && isVisible(payout, visible),
      );
      const coming = running.filter((payout) => statusOf(payout) === 'expected');
      const { amountDue } = payoutFigures(coming.flatMap((payout) => visibleLines(payout, visible)));
      return [{ amountDue, heldCount: running.length - coming.length }];
    });
    return {
      ...balancesOf([{ ...sums, openingBalance: sumMoney([sums.earnedBefore, -sums.paidBefore]) }]),
      feeVat: sums.feeVat,
      expected: sumMoney([sums.unpaid, ...days.map((day) => day.amountDue)]),
      heldCount: days.reduce((count, day) => count + day.heldCount, sums.heldCount),
    };
  });
}

async function storedSums(db: Db, visible: Visibility, { from, to }: Period): Promise<Sums> {
  const linesOn = (days: RawBuilder<boolean>): RawBuilder<unknown> => {
    const parts = ['payout_lines', 'open_lines'].map(
      (table) => sql`
        select ${termList(ACTIVITY_TERMS)}, fee_vat from ${sql.table(table)} where ${within(visible, table)} and ${days}`,
    );
    return sql`(${sql.join(parts, sql` union all `)}) as lines`;
  };
  const sumOf = (column: string): string => `coalesce(sum(${column}), 0) as ${column}`;
  const ofPeriod = sql`payouts.unit_id = ${visible.unitId} and payouts.day between ${from} and ${to}`;
  const { rows } = await sql<Sums>`
    select * from (
      select ${termList(ACTIVITY_TERMS, sumOf)}, ${sql.raw(sumOf('fee_vat'))} from ${linesOn(sql`day between ${from} and ${to}`)}
    ) as earned, (
      select coalesce(sum(${signedSum(ACTIVITY_TERMS)}), 0) as earned_before from ${linesOn(sql`day < ${from}`)}
    ) as earlier, (
      select coalesce(sum(amount) filter (where day < ${from}), 0) as paid_before,
        coalesce(sum(amount) filter (where day >= ${from}), 0) as paid
      from ${paidOutTo(visible)} as moved where ${within(visible, 'moved')} and day <= ${to}
    ) as transferred, (
      select coalesce(sum(${visible.branchId ? LINE_AMOUNT_DUE : sql`amount_due`}), 0) as unpaid
      from payouts ${visible.branchId ? sql`join payout_lines on payout_id = id and ${within(visible, 'payout_lines')}` : sql``}
      where ${ofPeriod} and ${HAS_STATUS.expected} and amount_due > 0
    ) as due, (
      select count(*) as held_count from payouts where ${ofPeriod} and ${HAS_STATUS.held} and ${hasVisibleLine(visible)}
    ) as held`.execute(db);
  return expected(rows[0], 'one row of sums');
}
