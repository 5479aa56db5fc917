import { addDays, type Day, type Period } from '@merchant-payments/core';
import { sql } from 'kysely';
import { methodTotals, PAYMENT_COUNT } from '@/domain/reports/daily-totals';
import type { Db } from '@/lib/database/connect';
import { allowWaiting, inSameSnapshot } from '@/lib/database/snapshot';
import { CSV_ROWS, writeCsv, writeCsvInHalves } from '@/lib/spreadsheets/csv';
import type { Source } from './source';
import { TRANSACTION_HEADER, transactionRows } from './transactions';

const PAYMENTS_WORTH_HALVING = 10_000;

/** Nearly all of the time is the database's, so two connections each write half of a large file's days. */
export async function writeTransactionsCsv(source: Source, path: string, signal: AbortSignal): Promise<void> {
  const { snapshot, spareDb, period } = source;
  const rowsOf = (db: Db, days: Period): AsyncIterable<string> =>
    transactionRows({ ...source, snapshot: db, period: days }, CSV_ROWS);
  const middle = spareDb && (await middleDay(source));
  if (!middle) return writeCsv(path, TRANSACTION_HEADER, rowsOf(snapshot, period), signal);
  const [earlier, later] = [
    { from: period.from, to: middle },
    { from: addDays(middle, 1), to: period.to },
  ];
  await allowWaiting(snapshot);
  return writeCsvInHalves(
    path,
    TRANSACTION_HEADER,
    rowsOf(snapshot, earlier),
    (save) => inSameSnapshot(spareDb, snapshot, (twin) => save(rowsOf(twin, later))),
    signal,
  );
}

/** The day whose end divides the payments most evenly, if they are many and of more than one day. */
async function middleDay({ snapshot, visible, period }: Source): Promise<Day | undefined> {
  const { rows } = await sql<{ day: Day }>`
    select day from (
      select day, sum(sum(${PAYMENT_COUNT})) over (order by day) as so_far, sum(sum(${PAYMENT_COUNT})) over () as total
      from ${methodTotals(visible, period)} group by day
    ) days
    where total >= ${PAYMENTS_WORTH_HALVING} and so_far < total
    order by abs(2 * so_far - total) limit 1
  `.execute(snapshot);
  return rows[0]?.day;
}
