import { randomUUID } from 'node:crypto';
import { dayOf, errorBody, payoutOwnerRange } from '@merchant-payments/core';
import type { ParsedInput, Settlement } from '@merchant-payments/core/api';
import { sql } from 'kysely';
import { Arrivals } from '@/domain/payouts/arrival';
import { findPayout } from '@/domain/payouts/detail';
import { type AnyPayout, finalPayouts } from '@/domain/payouts/final-payouts';
import { payeeOf } from '@/domain/payouts/payees';
import { present } from '@/domain/payouts/present';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { found, Refusal } from '@/lib/errors';
import { wholeUnit } from '@/lib/visibility';
import { type Change, changeTransfers } from './change';
import {
  amountProblem,
  paidOnProblem,
  type Payment,
  readStandings,
  recordPaid,
  type Standing,
} from './outcomes';

/** Records a transfer that was made outside any run, for one payout. The same reference again is harmless. */
export function markPayoutPaid(
  context: Context,
  id: string,
  { bankRef, amount, paidOn }: ParsedInput<'POST /provider/settlements/:id/paid'>['body'],
): Promise<Settlement> {
  return changeTransfers(context, async (change) => {
    const { trx } = change;
    const today = dayOf(change.now);
    const { payout } = await findPayout(trx, wholeUnit(await unitOfPayout(trx, id)), id, today);
    const earlier = await transfersUnder(trx, id, bankRef);
    const isRepeat = earlier.some(({ returnedAt }) => !returnedAt);
    // A request that is repeated after its transfer came back must not make the payout paid again.
    const returned = earlier.length > 0 && `${bankRef} was returned. A new transfer has a new reference.`;
    const cause = !isRepeat && (obstacleOf(payout) ?? returned);
    if (cause) throw notPayable(cause);
    const payment = { bankRef, paidOn: paidOn ?? today };
    const problem =
      amountProblem(payout.amountDue, amount ?? payout.amountDue) ??
      paidOnProblem(payment.paidOn, payout.day, today);
    if (problem) throw new Refusal(problem);
    if (!isRepeat) await recordOwnTransfer(change, payout, payment);
    const paid = await finalPayouts(trx, wholeUnit(payout.unitId))
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    return present(paid, await Arrivals.read(trx, today));
  });
}

function obstacleOf({ closedAt, amountDue, bankRef, transferId }: AnyPayout): string | undefined {
  if (!closedAt) return 'This one’s day has not closed yet.';
  if (amountDue < 0) return 'This one is held: its amount is below zero.';
  if (bankRef) return `This one was paid by ${bankRef}.`;
  if (amountDue === 0) return 'This one is zero, and needs no transfer.';
  return transferId ? `This one is in transfer ${transferId}. Record that as paid or returned.` : undefined;
}

/** The payout's transfers that have this reference, or had it before it was corrected. */
async function transfersUnder(db: Db, payoutId: string, bankRef: string): Promise<Standing[]> {
  const ofPayout = sql<boolean>`transfers.id in (select transfer_id from transfer_payouts where payout_id = ${payoutId})`;
  return (await readStandings(db, ofPayout)).filter(({ bankRefs }) => bankRefs.includes(bankRef));
}

async function recordOwnTransfer(change: Change, payout: AnyPayout, payment: Payment): Promise<void> {
  const { trx, now } = change;
  const payee = await payeeOf(trx, payout);
  if (!payee) throw notPayable('This one has no account to pay. Make a branch the head office first.');
  const { bankName, bankAccount, accountHolder } = payee;
  const { unitId, branchId, amountDue: amount } = payout;
  const id = randomUUID();
  await trx
    .insertInto('transfers')
    .values({ id, unitId, branchId, amount, bankName, bankAccount, accountHolder, createdAt: now })
    .execute();
  await trx.insertInto('transferPayouts').values({ transferId: id, payoutId: payout.id }).execute();
  await recordPaid(change, [{ id, ...payment }]);
}

function notPayable(cause: string): Refusal {
  const body = errorBody('not_payable');
  return new Refusal({ ...body, message: `${body.message} ${cause}` });
}

async function unitOfPayout(db: Db, id: string): Promise<string> {
  const [low, high] = payoutOwnerRange(id);
  const { rows } = await sql<{ unitId: string }>`
    select unit_id from branches where id between ${low} and ${high}
    union all select id from units where id between ${low} and ${high}`.execute(db);
  return found(rows[0]).unitId;
}
