import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  ACTIVITY_TERMS,
  type Balance,
  type Day,
  type DayActivity,
  expected,
  type OpenBook,
  type Payout,
  projectDays,
} from '@merchant-payments/core';
import { sql } from 'kysely';
import { heldBalanceOf } from '@/domain/ledger/held';
import { termFields } from '@/domain/ledger/terms';
import type { Db } from '@/lib/database/connect';
import { arrayOf } from '@/lib/database/rows';
import { EVERY_UNIT } from '@/lib/visibility';

/** The open books of some units, or of all, read in a snapshot or under their ledgers' locks. */
export async function readOpenBooks(
  trx: Db,
  unitIds: readonly string[] | typeof EVERY_UNIT,
  through: Day = 'infinity',
): Promise<OpenBook[]> {
  const isWanted = unitIds === EVERY_UNIT ? sql`true` : sql`unit_id = any(${arrayOf('uuid', unitIds)})`;
  const { rows: books } = await sql<Omit<OpenBook, 'activity'>>`
    select unit_id, closed_through, (select payout_delay_days from units where id = ledgers.unit_id) as delay_days,
      (select json_agg(json_build_object('fromDay', from_day, 'mode', mode) order by from_day)
        from payout_modes where unit_id = ledgers.unit_id) as modes,
      (select coalesce(json_agg(json_build_object('branchId', branches.id, 'day', held.day, 'amount', held.amount)), '[]')
        from branches, lateral ${heldBalanceOf(sql`branches.id`, sql`'infinity'`)} as held
        where branches.unit_id = ledgers.unit_id) as balances
    from ledgers where ${isWanted}`.execute(trx);
  // A row for each day, so that a long backlog is parsed piece by piece as it arrives.
  const { rows: days } = await sql<{ unitId: string; lines: DayActivity[] }>`
    select unit_id, json_agg(json_build_object('branchId', branch_id, 'day', day, ${termFields(ACTIVITY_TERMS)}) order by branch_id) as lines
    from open_lines where ${isWanted} and day <= ${through} group by unit_id, day`.execute(trx);
  const byUnit = new Map(books.map((book): [string, OpenBook] => [book.unitId, { ...book, activity: [] }]));
  for (const { unitId, lines } of days) byUnit.get(unitId)?.activity.push(...lines);
  return [...byUnit.values()];
}

export async function readOpenBook(snapshot: Db, unitId: string): Promise<OpenBook> {
  const [book] = await readOpenBooks(snapshot, [unitId]);
  return expected(book, 'a ledger for every unit');
}

/** A payment may be stamped a few minutes ahead, so tomorrow can already have activity. */
function horizonOf(book: OpenBook, today: Day): Day {
  return book.activity.reduce((latest, { day }) => (day > latest ? day : latest), today);
}

/**
 * What `take` makes of each day's payouts that are not final yet, and the balances held after them.
 * Other requests have a turn between days, because a year of history that was just loaded is open until the next close.
 */
export async function fromRunningPayouts<Taken>(
  book: OpenBook,
  today: Day,
  take: (payoutsOfDay: Payout[]) => Taken[],
): Promise<{ taken: Taken[]; balances: Balance[] }> {
  const days = projectDays(book, horizonOf(book, today));
  const taken: Taken[] = [];
  for (let next = days.next(); ; next = days.next()) {
    if (next.done) return { taken, balances: next.value };
    taken.push(...take(next.value));
    await nextTurn();
  }
}
