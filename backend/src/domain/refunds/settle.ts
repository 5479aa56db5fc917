import { afterRefund, currentPayoutDay, dayOf, type FinalRefundStatus } from '@merchant-payments/core';
import type { ParsedInput, ProviderRefund } from '@merchant-payments/core/api';
import type { Updateable } from 'kysely';
import { lockLedger } from '@/domain/ledger/lock';
import { post, Postings } from '@/domain/ledger/postings';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import type { Tables } from '@/lib/database/tables';
import { refuse } from '@/lib/errors';
import { readProviderRefund } from './read';

export interface OpenRefund {
  id: string;
  unitId: string;
  branchId: string;
  transactionId: string;
  requestedBy: string;
  amount: number;
}

interface Outcome {
  status: FinalRefundStatus;
  bankRef: string | null;
  failureReason: string | null;
  outcomeNote?: string;
}

/** Gives a refund its final status. False if it already had one, which stands. */
export async function settleRefund(context: Context, refund: OpenRefund, outcome: Outcome): Promise<boolean> {
  const { preparedDb: db, events } = context;
  const { status } = outcome;
  const isSettled =
    status === 'succeeded'
      ? await db.transaction().execute((trx) => recordSuccess(context, trx, refund, outcome))
      : await recordFinalStatus(db, refund, outcome, context.clock.now());
  if (!isSettled) return false;

  const { id, unitId, branchId, transactionId, requestedBy, amount } = refund;
  const topics =
    status === 'succeeded' ? (['refunds', 'payments', 'payouts'] as const) : (['refunds'] as const);
  for (const topic of topics) events.emit('changed', { topic, unitId, branchId });
  events.emit('refundSettled', { id, unitId, branchId, transactionId, requestedBy, amount, status });
  return true;
}

/** Locks go ledger, payment, refund. A new request also locks the payment before it meets this refund's row. */
async function recordSuccess(
  { clock }: Context,
  trx: Db,
  refund: OpenRefund,
  outcome: Outcome,
): Promise<boolean> {
  const { unitId, branchId, transactionId, amount } = refund;
  const ledger = await lockLedger(trx, unitId);
  const payment = await trx
    .selectFrom('payments')
    .select(['amount', 'refundedAmount', 'method'])
    .where('id', '=', transactionId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  const now = clock.now();
  const day = dayOf(now);
  const payoutDay = currentPayoutDay(ledger, day);
  if (!(await recordFinalStatus(trx, refund, { ...outcome, day, payoutDay }, now))) return false;
  await trx
    .updateTable('payments')
    .set(afterRefund(payment, amount))
    .where('id', '=', transactionId)
    .execute();
  await post(
    trx,
    new Postings().addRefund({ unitId, branchId, method: payment.method, day, payoutDay, amount }),
  );
  return true;
}

async function recordFinalStatus(
  db: Db,
  refund: OpenRefund,
  { bankRef, failureReason, ...changes }: Outcome & Pick<Updateable<Tables['refunds']>, 'day' | 'payoutDay'>,
  now: Date,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('refunds')
    .set(({ fn, val }) => ({
      ...changes,
      bankRef: fn.coalesce(val(bankRef), 'bankRef'),
      failureReason: changes.status === 'failed' ? failureReason : null,
      settledAt: now,
      updatedAt: now,
      nextAttemptAt: null,
    }))
    .where('id', '=', refund.id)
    .where('nextAttemptAt', 'is not', null)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** The provider's note is also the reason that the merchant sees for a failure. */
export async function recordOutcome(
  context: Context,
  id: string,
  { status, bankRef, note }: ParsedInput<'POST /provider/refunds/:id/outcome'>['body'],
): Promise<ProviderRefund> {
  const refund = await readProviderRefund(context.db, id);
  const outcome = { status, bankRef: bankRef ?? null, failureReason: note, outcomeNote: note };
  if (!(await settleRefund(context, refund, outcome))) refuse('refund_final');
  return readProviderRefund(context.db, id);
}
