import {
  type ChargebackOutcome,
  chargebackRefusal,
  currentPayoutDay,
  dayOf,
  isChargebackUrgent,
} from '@merchant-payments/core';
import type { ParsedInput, ProviderChargeback } from '@merchant-payments/core/api';
import { v7 as uuid } from 'uuid';
import { book, type NewEntry } from '@/domain/ledger/book';
import type { Ledger } from '@/domain/ledger/lock';
import { Postings } from '@/domain/ledger/postings';
import { announceRestatement, type LockedPayment, lockPayment } from '@/domain/ledger/restate';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { refuseOn } from '@/lib/database/failures';
import { Refusal, refuse } from '@/lib/errors';
import { EVERY_UNIT } from '@/lib/visibility';
import { DISPUTES } from './disputes';
import { readChargeback, readProviderChargeback } from './read';
import { announceChargeback, logChargeback, mailResponders } from './tell';

type NewChargeback = ParsedInput<'POST /provider/chargebacks'>['body'];

/** The bank has taken the money already, so the amount and the fee leave the current payout at once. */
export async function recordChargeback(
  context: Context,
  idempotencyKey: string,
  { gatewayRef, ...fields }: NewChargeback,
): Promise<ProviderChargeback> {
  const { db, clock } = context;
  const postings = new Postings();
  const record = async (trx: Db): Promise<ProviderChargeback> => {
    const { ledger, payment } = await lockPayment(trx, { gatewayRef });
    const request = { ...fields, idempotencyKey, paymentId: payment.id };
    const earlier = await trx
      .selectFrom('chargebacks')
      .select((row) => ['id', row.and(request).as('isSame')])
      .where('idempotencyKey', '=', idempotencyKey)
      .executeTakeFirst();
    if (earlier && !earlier.isSame) refuse('idempotency_key_reused');
    if (earlier) return readChargeback({ db: trx, clock }, EVERY_UNIT, earlier.id);

    await requireRoom(trx, payment, fields.amount);
    const [id, now] = [uuid(), clock.now()];
    const day = dayOf(now);
    await trx
      .insertInto('chargebacks')
      .values({
        ...{ ...request, id, unitId: payment.unitId, branchId: payment.branchId },
        ...{ day, payoutDay: currentPayoutDay(ledger, day), createdAt: now },
        // The first mail then says all that a reminder would.
        reminded: isChargebackUrgent(fields.respondBy, day),
      })
      .execute();
    const chargeback = await readChargeback({ db: trx, clock }, EVERY_UNIT, id);
    const taken = { chargeback: -fields.amount, chargeback_fee: -fields.fee };
    await moveMoney(trx, { ledger, chargeback, now }, taken, postings);
    await logChargeback(context, trx, null, 'chargeback_received', chargeback);
    await mailResponders(context, trx, 'received', chargeback);
    return chargeback;
  };
  const chargeback = await db
    .transaction()
    .execute(record)
    .catch(refuseOn({ chargeback_key: 'idempotency_key_reused' }));
  announceRestatement(context, postings);
  announceChargeback(context, chargeback);
  return chargeback;
}

async function requireRoom(trx: Db, payment: LockedPayment, amount: number): Promise<void> {
  const disputes = await trx
    .selectFrom('payments')
    .select(DISPUTES)
    .where('id', '=', payment.id)
    .executeTakeFirstOrThrow();
  const refusal = chargebackRefusal({ ...payment, ...disputes }, amount);
  if (refusal) throw new Refusal(refusal);
}

/** The same outcome again changes nothing. */
export async function decideChargeback(
  context: Context,
  id: string,
  outcome: ChargebackOutcome,
): Promise<ProviderChargeback> {
  const { db, clock } = context;
  const { transactionId } = await readProviderChargeback(context, id);
  const postings = new Postings();
  const decided = await db.transaction().execute(async (trx) => {
    const { ledger } = await lockPayment(trx, { id: transactionId });
    const now = clock.now();
    const wonPayoutDay = outcome === 'won' ? currentPayoutDay(ledger, dayOf(now)) : null;
    const isNew = await trx
      .updateTable('chargebacks')
      .set({ outcome, decidedAt: now, wonPayoutDay })
      .where('id', '=', id)
      .where('outcome', 'is', null)
      .returning('id')
      .executeTakeFirst();
    const chargeback = await readChargeback({ db: trx, clock }, EVERY_UNIT, id);
    if (chargeback.outcome !== outcome) refuse('chargeback_decided');
    if (!isNew) return chargeback;

    const givenBack = { chargeback_won: outcome === 'won' ? chargeback.amount : 0 };
    await moveMoney(trx, { ledger, chargeback, now }, givenBack, postings);
    await logChargeback(context, trx, null, `chargeback_${outcome}`, chargeback);
    if (outcome === 'won' || chargeback.response !== 'accepted')
      await mailResponders(context, trx, outcome, chargeback);
    return chargeback;
  });
  announceRestatement(context, postings);
  announceChargeback(context, decided);
  return decided;
}

interface Occasion {
  ledger: Ledger;
  chargeback: ProviderChargeback;
  now: Date;
}

/** Books each amount that is not 0. No revenue figure changes. */
async function moveMoney(
  trx: Db,
  { ledger, chargeback, now }: Occasion,
  amounts: Partial<Record<NewEntry['kind'], number>>,
  postings: Postings,
): Promise<void> {
  const { id: causeId, transactionId: paymentId, branchId, reason } = chargeback;
  const entries = (Object.entries(amounts) as [NewEntry['kind'], number][])
    .filter(([, amount]) => amount !== 0)
    .map(([kind, amount]) => ({ kind, amount, branchId, reason, causeId, paymentId }));
  await book(trx, ledger, now, entries, postings);
}
