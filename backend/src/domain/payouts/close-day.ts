import {
  ALL_TERMS,
  byTerm,
  type Day,
  lastClosableDay,
  type OpenBook,
  type Payout,
  projectPayouts,
  SumTooLarge,
} from '@merchant-payments/core';
import { sql } from 'kysely';
import { withLedgers } from '@/domain/ledger/lock';
import { issueStatements } from '@/domain/statements/issue';
import { confirmedNow } from '@/lib/confirmed-clock';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { rowSource } from '@/lib/database/rows';
import type { Tables } from '@/lib/database/tables';
import { refuse } from '@/lib/errors';
import type { Job } from '@/lib/jobs/job';
import { closingSteps } from './closing-steps';
import { readOpenBooks } from './open-books';

export const closeDay: Job = {
  name: 'close-day',
  cron: '30 0 * * *',
  run: async (context, { signal }) => {
    const { db, events, log } = context;
    const blocked = new Set<string>();
    const through = lastClosableDay(await confirmedNow(context));
    for (const step of await closingSteps(db, through)) {
      if (signal.aborted) return;
      const wanted = step.unitIds.filter((unitId) => !blocked.has(unitId));
      const passedBy = await withLedgers(db, wanted, async (trx, unitIds) => {
        await closeBooks(context, trx, unitIds, step.through);
        return () =>
          unitIds.forEach((unitId) => events.emit('changed', { topic: 'payouts', unitId, branchId: null }));
      });
      for (const unitId of passedBy) blocked.add(unitId);
    }
    await issueStatements(context, through, signal);
    if (blocked.size === 0) return;
    log.warn({ unitIds: [...blocked] }, 'days were not closed, because their ledgers are held');
    refuse('unavailable');
  },
};

/** In a transaction that holds the units' ledgers. */
export async function closeBooks(context: Context, trx: Db, unitIds: string[], through: Day): Promise<void> {
  const books = await readOpenBooks(trx, unitIds, through);
  const payouts = books.flatMap((book) => payoutsToClose(context, book, through));
  const isClosing = sql`unit_id = any(${[...new Set(payouts.map(({ unitId }) => unitId))]}::uuid[])`;
  await storeFinal(trx, payouts, context.clock.now());
  await sql`delete from open_lines where ${isClosing} and day <= ${through}`.execute(trx);
  await sql`
      update ledgers set version = version + 1, closed_through = (select max(day) from payouts where unit_id = ledgers.unit_id)
      where ${isClosing}`.execute(trx);
}

/** A unit whose figures cannot be stated stays open, and keeps no other unit from closing. */
function payoutsToClose({ log }: Context, book: OpenBook, through: Day): Payout[] {
  try {
    return projectPayouts(book, through).payouts;
  } catch (error) {
    if (!(error instanceof SumTooLarge)) throw error;
    log.error({ err: error, unitId: book.unitId }, 'a unit’s day could not be closed');
    return [];
  }
}

const place = { unitId: 'uuid', branchId: 'uuid', day: 'date' } as const;
const payoutRows = rowSource<Omit<Payout, 'lines'>>({
  id: 'uuid',
  ...place,
  amountDue: 'bigint',
  delayDays: 'integer',
});
const lineRows = rowSource<Omit<Tables['payoutLines'], 'feeVat'>>({
  payoutId: 'uuid',
  ...place,
  ...byTerm(ALL_TERMS, () => 'bigint' as const),
  carriedFromDay: 'date',
});

async function storeFinal(trx: Db, payouts: Payout[], now: Date): Promise<void> {
  const lines = payouts.flatMap(({ id, unitId, day, lines }) =>
    lines.map((line) => ({ ...line, payoutId: id, unitId, day })),
  );
  await sql`
    insert into payouts (${payoutRows.columns}, closed_at)
    select given.*, ${now}::timestamptz from ${payoutRows.table(payouts)}`.execute(trx);
  await sql`
    insert into payout_lines (${lineRows.columns}, fee_vat)
    select given.*, coalesce(open_lines.fee_vat, 0)
    from ${lineRows.table(lines)} left join open_lines using (unit_id, day, branch_id)`.execute(trx);
}
