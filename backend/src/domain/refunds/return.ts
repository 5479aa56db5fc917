import { capturedStatus, currentPayoutDay, dayOf, sumMoney } from '@merchant-payments/core';
import type { ProviderRefund } from '@merchant-payments/core/api';
import { recordActivity } from '@/domain/accounts/activity';
import { usersSeeing } from '@/domain/accounts/recipients';
import { book } from '@/domain/ledger/book';
import { Postings } from '@/domain/ledger/postings';
import { announceRestatement, lockPayment } from '@/domain/ledger/restate';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { refuse } from '@/lib/errors';
import { queueMail } from '@/lib/mail/queue';
import { readProviderRefund } from './read';
import { returnedMail } from './returned-mail';
import { announceOutcome } from './settle';

/** The customer's bank sent a succeeded refund back. Recording that again changes nothing. */
export async function returnRefund(context: Context, id: string, reason: string): Promise<ProviderRefund> {
  const { db } = context;
  const refund = await readProviderRefund(db, id);
  const postings = await db.transaction().execute((trx) => giveBack(context, trx, refund, reason));
  if (postings) {
    announceRestatement(context, postings);
    announceOutcome(context, { ...refund, paymentId: refund.transactionId }, 'failed');
  }
  return readProviderRefund(db, id);
}

async function giveBack(
  context: Context,
  trx: Db,
  refund: ProviderRefund,
  reason: string,
): Promise<Postings | undefined> {
  const { id, unitId, branchId, transactionId, orderId, amount } = refund;
  const { ledger, payment } = await lockPayment(trx, { id: transactionId });
  const { status, returnedAt, day } = await trx
    .selectFrom('refunds')
    .select(['status', 'returnedAt', 'day'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (returnedAt) return undefined;
  if (status !== 'succeeded') refuse('not_returnable');

  const now = context.clock.now();
  const returned = { returnedAt: now, returnPayoutDay: currentPayoutDay(ledger, dayOf(now)) };
  const refundedAmount = sumMoney([payment.refundedAmount, -amount]);
  await trx
    .updateTable('refunds')
    .set({ status: 'failed', failureReason: reason, ...returned, updatedAt: now })
    .where('id', '=', id)
    .execute();
  await trx
    .updateTable('payments')
    .set({ status: capturedStatus(payment.amount, refundedAmount), refundedAmount })
    .where('id', '=', payment.id)
    .execute();
  const postings = new Postings().addRefund({ ...payment, day, amount: -amount });
  const entry = { branchId, amount, day, reason, paymentId: payment.id, causeId: id };
  await book(trx, ledger, now, [{ kind: 'refund_returned', ...entry }], postings);

  const details = { refundId: id, transactionId, orderId, amount, reason };
  await recordActivity(trx, context, { id: null, unitId }, { action: 'refund_returned', details });
  await tellRequester(context, trx, refund);
  return postings;
}

/** The admins are told instead if the requester can no longer see the refund, since a customer is owed money. */
async function tellRequester(context: Context, trx: Db, refund: ProviderRefund): Promise<void> {
  const users = await usersSeeing(trx, refund);
  const requester = users.find(({ id }) => id === refund.requestedBy);
  for (const { email } of requester ? [requester] : users.filter(({ role }) => role === 'hq_admin'))
    await queueMail(context, trx, email, returnedMail(context.config, refund));
}
