import {
  ACTIVITY_TERMS,
  type Day,
  expected,
  type OpenBook,
  type Payout,
  projectPayouts,
} from '@merchant-payments/core';
import { sql } from 'kysely';
import { LINE_AMOUNT_DUE, termFields } from '@/domain/ledger/terms';
import type { Db } from '@/lib/database/connect';
import { EVERY_UNIT } from '@/lib/visibility';

/**
 * The open books of some units, or of all. With `balancesBefore`, the balances are those held when that day began.
 * A branch's balance is its latest line if that payout is held: any later line would have taken it up.
 */
export async function readOpenBooks(
  db: Db,
  unitIds: readonly string[] | typeof EVERY_UNIT,
  {
    balancesBefore = 'infinity',
    activityThrough = 'infinity',
  }: { balancesBefore?: Day; activityThrough?: Day } = {},
): Promise<OpenBook[]> {
  const { rows } = await sql<OpenBook>`
    select unit_id, closed_through, (select payout_delay_days from units where id = ledgers.unit_id) as delay_days,
      (select json_agg(json_build_object('fromDay', from_day, 'mode', mode) order by from_day)
        from payout_modes where unit_id = ledgers.unit_id) as modes,
      (select coalesce(json_agg(json_build_object(
          'branchId', branch_id, 'day', day, ${termFields(ACTIVITY_TERMS)}) order by branch_id), '[]')
        from open_lines where unit_id = ledgers.unit_id and day <= ${activityThrough}) as activity,
      (select coalesce(json_agg(json_build_object('branchId', branches.id, 'day', latest.day, 'amount', latest.amount)), '[]')
        from branches, lateral (
          select payout_id, day, ${LINE_AMOUNT_DUE} as amount from payout_lines
          where branch_id = branches.id and day < ${balancesBefore} order by day desc limit 1
        ) as latest
        where branches.unit_id = ledgers.unit_id and latest.amount <> 0
          and (select amount_due from payouts where id = latest.payout_id) < 0) as balances
    from ledgers
    where ${unitIds === EVERY_UNIT ? sql`true` : sql`unit_id = any(${unitIds}::uuid[])`}`.execute(db);
  return rows;
}

export async function readOpenBook(db: Db, unitId: string, balancesBefore?: Day): Promise<OpenBook> {
  const [book] = await readOpenBooks(db, [unitId], { balancesBefore });
  return expected(book, 'a ledger for every unit');
}

/** A payment may be stamped a few minutes ahead, so tomorrow can already have activity. */
export function horizonOf(book: OpenBook, today: Day): Day {
  return book.activity.reduce((latest, { day }) => (day > latest ? day : latest), today);
}

/** The payouts that are not final yet, as running figures. */
export function runningPayouts(book: OpenBook, today: Day): Payout[] {
  return projectPayouts(book, horizonOf(book, today)).payouts;
}
