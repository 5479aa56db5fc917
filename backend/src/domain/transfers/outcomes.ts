import { type Day, dayOf, type ErrorBody, errorBody } from '@merchant-payments/core';
import type { ProviderTransfer } from '@merchant-payments/core/api';
import { type Expression, sql, type SqlBool } from 'kysely';
import { v7 as uuid } from 'uuid';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { rowSource } from '@/lib/database/rows';
import { found, refuse, Refusal } from '@/lib/errors';
import { type Change, changeTransfers, followTransfers } from './change';
import { undoDifferences } from './differences';
import { CODE_OF_TRANSFER } from './memo';
import { BANK_AMOUNT, readForProvider } from './select';

/** What the rules need to know of a transfer. */
export interface Standing {
  id: string;
  runId: string | null;
  code: string | null;
  amount: number;
  bankAccount: string | null;
  /** The day of its latest payout. */
  lastDay: Day | null;
  paidOn: Day | null;
  /** The days that it had before they were corrected. */
  formerDays: Day[];
  /** Its reference, then any that were corrected. */
  bankRefs: string[];
  returnedAt: string | null;
}

export interface Payment {
  bankRef: string;
  paidOn: Day;
}

export function readStandings(db: Db, condition: Expression<SqlBool>): Promise<Standing[]> {
  return db
    .selectFrom('transfers')
    .select(['id', 'runId', 'bankAccount', 'paidOn', 'returnedAt'])
    .select([CODE_OF_TRANSFER.as('code'), BANK_AMOUNT.as('amount')])
    .select(
      sql<Day | null>`(
        select max(payouts.day) from transfer_payouts as link join payouts on payouts.id = payout_id
        where link.transfer_id = transfers.id)`.as('lastDay'),
    )
    .select(
      sql<string[]>`to_json(array_remove(
        bank_ref || array(select old_ref from reference_corrections where transfer_id = transfers.id), null))`.as(
        'bankRefs',
      ),
    )
    .select(
      sql<Day[]>`to_json(array(select old_day from paid_on_corrections where transfer_id = transfers.id))`.as(
        'formerDays',
      ),
    )
    .where(condition)
    .execute();
}

export function amountProblem(expected: number, amount: number): ErrorBody | undefined {
  return amount === expected ? undefined : errorBody('amount_differs', { amount, expected });
}

export function paidOnProblem(
  paidOn: Day,
  lastDay: Day | null,
  today: Day,
  returnedOn?: Day,
): ErrorBody | undefined {
  const problem =
    (paidOn > today && `${paidOn} has not come yet`) ||
    (returnedOn &&
      paidOn > returnedOn &&
      `${paidOn} is after ${returnedOn}, when the transfer was returned`) ||
    (lastDay && paidOn < lastDay && `${paidOn} is before ${lastDay}, a day that the transfer pays for`);
  return problem ? errorBody('invalid_request', { field: 'paidOn', problem }) : undefined;
}

/** Why the bank cannot have paid a transfer so. A repeat of what is on record is no problem, even after a return. */
export function paymentProblem(transfer: Standing, payment: Payment, today: Day): ErrorBody | undefined {
  const { paidOn, formerDays, bankRefs, returnedAt, lastDay } = transfer;
  if ([paidOn, ...formerDays].includes(payment.paidOn) && bankRefs.includes(payment.bankRef))
    return undefined;
  if (returnedAt) return errorBody('transfer_returned');
  const [bankRef] = bankRefs;
  if (paidOn && bankRef) return errorBody('transfer_already_paid', { bankRef, paidOn });
  return paidOnProblem(payment.paidOn, lastDay, today);
}

export type Paid = Payment & { id: string };
export interface Returned {
  id: string;
  reason: string;
}

const paidRows = rowSource<Paid>({ id: 'uuid', bankRef: 'text', paidOn: 'date' });
const returnedRows = rowSource<Returned>({ id: 'uuid', reason: 'text' });

/** For transfers in transit. */
export async function recordPaid(change: Change, paid: Paid[]): Promise<void> {
  await sql`
    update transfers set bank_ref = given.bank_ref, paid_on = given.paid_on, paid_recorded_at = ${change.now}
    from ${paidRows.table(paid)} where transfers.id = given.id`.execute(change.trx);
  await followTransfers(
    change,
    paid.map(({ id }) => id),
  );
}

/** For live transfers. */
export async function recordReturned(change: Change, returned: Returned[]): Promise<void> {
  await sql`
    update transfers set returned_at = ${change.now}, return_reason = given.reason
    from ${returnedRows.table(returned)} where transfers.id = given.id`.execute(change.trx);
  const ids = returned.map(({ id }) => id);
  await followTransfers(change, ids);
  await undoDifferences(change, ids);
}

function changeOne(
  context: Context,
  id: string,
  work: (change: Change, transfer: Standing) => Promise<void>,
): Promise<ProviderTransfer> {
  return changeTransfers(context, async (change) => {
    const [transfer] = await readStandings(change.trx, sql`transfers.id = ${id}`);
    await work(change, found(transfer));
    return readForProvider(change.trx, id);
  });
}

export function markTransferPaid(
  context: Context,
  id: string,
  { amount, ...payment }: Payment & { amount: number },
): Promise<ProviderTransfer> {
  return changeOne(context, id, async (change, transfer) => {
    const problem =
      amountProblem(transfer.amount, amount) ?? paymentProblem(transfer, payment, dayOf(change.now));
    if (problem) throw new Refusal(problem);
    if (!transfer.paidOn) await recordPaid(change, [{ id, ...payment }]);
  });
}

export function markTransferReturned(
  context: Context,
  id: string,
  reason: string,
): Promise<ProviderTransfer> {
  return changeOne(context, id, async (change, { returnedAt }) => {
    if (!returnedAt) await recordReturned(change, [{ id, reason }]);
  });
}

export function correctReference(
  context: Context,
  id: string,
  { bankRef, reason }: { bankRef: string; reason: string },
): Promise<ProviderTransfer> {
  return changeOne(context, id, async (change, { bankRefs: [oldRef] }) => {
    if (oldRef === undefined) refuse('transfer_not_paid');
    if (oldRef === bankRef) return;
    await change.trx
      .insertInto('referenceCorrections')
      .values({ id: uuid(), transferId: id, oldRef, newRef: bankRef, reason, createdAt: change.now })
      .execute();
    await change.trx.updateTable('transfers').set({ bankRef }).where('id', '=', id).execute();
    await followTransfers(change, [id]);
  });
}

/** A statement that lists the transfer stays as it was issued, and no later one lists it again. */
export function correctPaidOn(
  context: Context,
  id: string,
  { paidOn, reason }: { paidOn: Day; reason: string },
): Promise<ProviderTransfer> {
  return changeOne(context, id, async (change, { paidOn: oldDay, lastDay, returnedAt }) => {
    if (!oldDay) refuse('transfer_not_paid');
    if (oldDay === paidOn) return;
    const returnedOn = returnedAt ? dayOf(returnedAt) : undefined;
    const problem = paidOnProblem(paidOn, lastDay, dayOf(change.now), returnedOn);
    if (problem) throw new Refusal(problem);
    await change.trx
      .insertInto('paidOnCorrections')
      .values({ id: uuid(), transferId: id, oldDay, newDay: paidOn, reason, createdAt: change.now })
      .execute();
    await change.trx.updateTable('transfers').set({ paidOn }).where('id', '=', id).execute();
    await followTransfers(change, [id]);
  });
}
