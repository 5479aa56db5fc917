import { type Day, errorBody, payoutOwnerRange } from '@merchant-payments/core';
import type { Page, PayableSettlement, Settlement } from '@merchant-payments/core/api';
import { sql } from 'kysely';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { inSnapshot } from '@/lib/database/snapshot';
import { found, Refusal } from '@/lib/errors';
import { CSV_BOM, csvLine } from '@/lib/spreadsheets/csv';
import { type ProviderVisibility, wholeUnit, within } from '@/lib/visibility';
import { findPayout } from './detail';
import { finalPayouts, HAS_STATUS, statusOf } from './final-payouts';
import { listPayouts, type PayoutFilter } from './list';
import { payeeOf, readPayees } from './payees';
import { present } from './present';

export async function listPayable(
  db: Db,
  visible: ProviderVisibility,
  filter: PayoutFilter,
  today: Day,
): Promise<Page<PayableSettlement>> {
  const page = await listPayouts(db, visible, filter, today);
  return { ...page, items: await withAccounts(db, page.items) };
}

export async function duePayoutsCsv(db: Db, visible: ProviderVisibility): Promise<string> {
  const due = await finalPayouts(db)
    .where(HAS_STATUS.expected)
    .where(within(visible, 'payouts'))
    .orderBy('day')
    .orderBy('id')
    .execute();
  const rows = (
    await withAccounts(
      db,
      due.map((payout) => present(payout)),
    )
  ).map((payout) => [
    ...[payout.id, payout.periodDate, payout.unitName, payout.scope],
    ...[payout.mid, payout.bankAccount, payout.amountDue],
  ]);
  const header = ['payout_id', 'date', 'unit', 'scope', 'mid', 'bank_account', 'amount_due'];
  return CSV_BOM + [header, ...rows].map((cells) => csvLine(cells)).join('');
}

/** A paid payout names the account that it went to, even if the branch has another one now. */
async function withAccounts(db: Db, payouts: Settlement[]): Promise<PayableSettlement[]> {
  const payeeFor = await readPayees(db, payouts);
  const { rows } = await sql<{ id: string; unitName: string; paidToAccount: string | null }>`
    select given.id, units.name as unit_name, paid_to_account
    from unnest(${payouts.map(({ id }) => id)}::uuid[], ${payouts.map(({ unitId }) => unitId)}::uuid[]) as given (id, unit_id)
    join units on units.id = given.unit_id left join payouts on payouts.id = given.id`.execute(db);
  const extras = new Map(rows.map((row) => [row.id, row]));
  return payouts.map((payout) => {
    const [payee, { unitName, paidToAccount }] = [payeeFor(payout), extras.get(payout.id)!];
    return {
      ...payout,
      unitName,
      mid: payee?.mid ?? null,
      bankAccount: paidToAccount ?? payee?.bankAccount ?? null,
    };
  });
}

/** The same reference again is harmless. */
export async function markPaid(
  { db, clock, events }: Context,
  id: string,
  bankRef: string,
): Promise<Settlement> {
  const unit = wholeUnit(await unitOfPayout(db, id));
  const { payout } = await inSnapshot(db, (snapshot) => findPayout(snapshot, unit, id, clock.today()));
  if (statusOf(payout) === 'expected') {
    await db
      .updateTable('payouts')
      .set({ paidAt: clock.now(), bankRef, paidToAccount: (await payeeOf(db, payout))?.bankAccount ?? null })
      .where('id', '=', id)
      .where(HAS_STATUS.expected)
      .execute();
  }
  const paid = await finalPayouts(db).where('id', '=', id).where('bankRef', '=', bankRef).executeTakeFirst();
  if (!paid) throw notPayable(present(payout));
  for (const topic of ['payouts', 'payments'] as const)
    events.emit('changed', { topic, unitId: paid.unitId, branchId: paid.branchId });
  return present(paid);
}

function notPayable({ final, status, bankRef }: Settlement): Refusal {
  const body = errorBody('not_payable');
  const causes = {
    held: 'This one is held: its amount is below zero.',
    paid: `This one was paid by ${bankRef}.`,
    expected: 'This one has just been paid by another transfer.',
  };
  const cause = final ? causes[status] : 'This one’s day has not closed yet.';
  return new Refusal({ ...body, message: `${body.message} ${cause}` });
}

async function unitOfPayout(db: Db, id: string): Promise<string> {
  const [low, high] = payoutOwnerRange(id);
  const { rows } = await sql<{ unitId: string }>`
    select unit_id from branches where id between ${low} and ${high}
    union all select id from units where id between ${low} and ${high}`.execute(db);
  return found(rows[0]).unitId;
}
