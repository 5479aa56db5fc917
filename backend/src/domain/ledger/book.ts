import { randomUUID } from 'node:crypto';
import { currentPayoutDay, dayOf, type Entry } from '@merchant-payments/core';
import { sql } from 'kysely';
import type { Db } from '@/lib/database/connect';
import { rowSource } from '@/lib/database/rows';
import type { Ledger } from './lock';
import { post, Postings } from './postings';

/** Its `day` is that of its payout, unless it is given one. */
export type NewEntry = Pick<Entry, 'branchId' | 'kind' | 'amount' | 'reason'> &
  Partial<Pick<Entry, 'id' | 'day' | 'paymentId' | 'fee' | 'feeVat'>> &
  ({ causeId: string; idempotencyKey?: string } | { causeId?: never; idempotencyKey: string });

export interface Booking {
  entries: Entry[];
  /** To be announced once the transaction has committed. */
  postings: Postings;
}

const entryRows = rowSource<Entry>({
  id: 'uuid',
  unitId: 'uuid',
  branchId: 'uuid',
  kind: 'text',
  amount: 'bigint',
  fee: 'bigint',
  feeVat: 'bigint',
  day: 'date',
  payoutDay: 'date',
  reason: 'text',
  paymentId: 'uuid',
  causeId: 'uuid',
  idempotencyKey: 'text',
  createdAt: 'timestamptz',
});

/**
 * Appends entries to the current payout of a ledger that the transaction has locked.
 * `postings` holds what the same change does to the daily totals, for the kinds that reports show.
 */
export async function book(
  trx: Db,
  ledger: Ledger,
  now: Date,
  newEntries: readonly NewEntry[],
  postings = new Postings(),
): Promise<Booking> {
  const payoutDay = currentPayoutDay(ledger, dayOf(now));
  const entries = newEntries.map(
    ({
      id,
      branchId,
      kind,
      amount,
      fee = 0,
      feeVat = 0,
      day,
      reason,
      paymentId,
      causeId,
      idempotencyKey,
    }): Entry => ({
      ...{ id: id ?? randomUUID(), unitId: ledger.unitId, branchId, kind, amount, fee, feeVat, reason },
      ...{ day: day ?? payoutDay, payoutDay, createdAt: now.toISOString() },
      ...{ paymentId: paymentId ?? null, causeId: causeId ?? null, idempotencyKey: idempotencyKey ?? null },
    }),
  );
  await sql`insert into entries (${entryRows.columns}) select * from ${entryRows.table(entries)}`.execute(
    trx,
  );
  for (const entry of entries) postings.addEntry(entry);
  await post(trx, postings);
  return { entries, postings };
}
