import {
  corrected,
  correctionEvent,
  correctionRefusal,
  type CorrectionRequest,
  currentPayoutDay,
  dayOf,
  expected,
  feeVatOf,
  isCaptured,
  netDifference,
  type PaymentFigures,
  type Price,
  sumMoney,
} from '@merchant-payments/core';
import type { Correction } from '@merchant-payments/core/api';
import { sql } from 'kysely';
import { v7 as uuid } from 'uuid';
import { recordActivity } from '@/domain/accounts/activity';
import { DISPUTES } from '@/domain/chargebacks/disputes';
import { priceOn } from '@/domain/fees/rules';
import { book, type NewEntry } from '@/domain/ledger/book';
import type { Ledger } from '@/domain/ledger/lock';
import { Postings } from '@/domain/ledger/postings';
import { announceRestatement, type LockedPayment, lockPayment } from '@/domain/ledger/restate';
import { BOOKED_AMOUNT, BOOKED_FEE } from '@/domain/payments/captured';
import { IS_OPEN_REFUND } from '@/domain/refunds/open';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { refuseOn } from '@/lib/database/failures';
import { Refusal, refuse } from '@/lib/errors';
import { wholeUnit } from '@/lib/visibility';
import { correctionsOfPayment } from './read';

interface Request extends CorrectionRequest {
  gatewayRef: string;
  reason: string;
  key: string;
}

interface Change {
  ledger: Ledger;
  payment: LockedPayment;
  after: PaymentFigures & Pick<LockedPayment, keyof Price>;
  now: Date;
}

const NO_PRICE = { ratePermille: null, fixedFee: null, vatPercent: null };

/** Restates the payment on its own day, and books the difference in the current payout. */
export async function correctPayment(context: Context, request: Request): Promise<Correction> {
  const postings = new Postings();
  const correction = await context.db
    .transaction()
    .execute(async (trx) => {
      const { ledger, payment } = await lockPayment(trx, { gatewayRef: request.gatewayRef });
      let id = await earlierUnderKey(trx, payment, request);
      if (!id) {
        await requireCorrectable(trx, payment, request);
        const price = await priceOf(trx, payment);
        const figures = corrected(payment, request, price);
        const after = { ...figures, ...(isCaptured(figures.status) ? price : NO_PRICE) };
        const change = { ledger, payment, after, now: context.clock.now() };
        await restate(trx, change, postings);
        id = await record(context, trx, change, request, postings);
      }
      const all = await correctionsOfPayment(trx, wholeUnit(payment.unitId), payment.id);
      return all.find((stored) => stored.id === id);
    })
    .catch(refuseOn({ correction_key: 'idempotency_key_reused' }));
  announceRestatement(context, postings);
  return expected(correction, 'the correction that was just read or stored');
}

async function earlierUnderKey(
  trx: Db,
  payment: LockedPayment,
  request: Request,
): Promise<string | undefined> {
  const earlier = await trx
    .selectFrom('corrections')
    .selectAll()
    .where('idempotencyKey', '=', request.key)
    .executeTakeFirst();
  if (!earlier) return undefined;
  const isSame =
    earlier.paymentId === payment.id &&
    earlier.reason === request.reason &&
    earlier.requestedAmount === (request.amount ?? null) &&
    earlier.requestedStatus === (request.status ?? null);
  return isSame ? earlier.id : refuse('idempotency_key_reused');
}

async function requireCorrectable(trx: Db, payment: LockedPayment, request: Request): Promise<void> {
  const claims = await trx
    .selectFrom('payments')
    .select([
      sql<number>`(
        select coalesce(sum(amount), 0) from refunds
        where payment_id = payments.id and ${IS_OPEN_REFUND})`.as('refundingAmount'),
      sql<boolean>`exists (select from reversals where payment_id = payments.id)`.as('hasReversal'),
      DISPUTES,
    ])
    .where('id', '=', payment.id)
    .executeTakeFirstOrThrow();
  const refusal = correctionRefusal({ ...payment, ...claims }, request);
  if (refusal) throw new Refusal(refusal);
}

/** Its own price if it is captured, and otherwise that of its day. */
async function priceOf(trx: Db, payment: LockedPayment): Promise<Price> {
  const { ratePermille, fixedFee, vatPercent } = payment;
  return ratePermille === null || fixedFee === null
    ? priceOn(trx, payment)
    : { ratePermille, fixedFee, vatPercent };
}

async function restate(trx: Db, change: Change, postings: Postings): Promise<void> {
  const { ledger, payment, after, now } = change;
  // One that was in no payout joins the one that holds the correction, where it counts for nothing as a sale.
  const joins = payment.payoutDay === null && payment.day >= ledger.payoutsFrom;
  const joinedDay = sql<string>`greatest(day, ${currentPayoutDay(ledger, dayOf(now))}::date)`;
  await trx
    .updateTable('payments')
    .set({
      ...after,
      failureCode: null,
      cancelAfter: null,
      // Its postings draw a higher one, and so the automatic check looks at it again.
      revision: sql`nextval('revisions')`,
      ...(joins
        ? { bookedAmount: 0, bookedFee: 0, payoutDay: joinedDay }
        : { bookedAmount: BOOKED_AMOUNT, bookedFee: BOOKED_FEE }),
    })
    .where('id', '=', payment.id)
    .execute();
  postings.restatePayment(payment, { ...payment, ...after });
}

async function record(
  context: Context,
  trx: Db,
  { ledger, payment, after, now }: Change,
  { key, reason, amount, status }: Request,
  postings: Postings,
): Promise<string> {
  const { id: paymentId, unitId, branchId, day, orderId } = payment;
  const id = uuid();
  const isHistory = day < ledger.payoutsFrom;
  const difference = isHistory ? 0 : netDifference(payment, after);
  const entry: NewEntry = {
    ...{ kind: 'correction', amount: difference, causeId: id, branchId, paymentId, day, reason },
    fee: sumMoney([after.fee, -payment.fee]),
    feeVat: sumMoney([feeVatOf(after.fee, after.vatPercent), -feeVatOf(payment.fee, payment.vatPercent)]),
  };
  const { entries } = await book(trx, ledger, now, isHistory ? [] : [entry], postings);
  await trx
    .insertInto('corrections')
    .values({
      ...{ id, unitId, branchId, paymentId, reason, difference, payoutDay: entries[0]?.payoutDay ?? null },
      ...{ statusBefore: payment.status, amountBefore: payment.amount, feeBefore: payment.fee },
      ...{ statusAfter: after.status, amountAfter: after.amount, feeAfter: after.fee },
      ...{ idempotencyKey: key, requestedAmount: amount ?? null, requestedStatus: status ?? null },
      ...{ failureCodeBefore: payment.failureCode, createdAt: now },
    })
    .execute();
  const action = `payment_${correctionEvent({ before: payment, after })}` as const;
  const amounts = {
    amount: after.amount,
    ...(after.amount !== payment.amount && { amountBefore: payment.amount }),
  };
  const details = { transactionId: paymentId, orderId, ...amounts, difference, reason };
  await recordActivity(trx, context, { id: null, unitId }, { action, details });
  return id;
}
