import { sql } from 'kysely';
import { askForReversal, type BankOrder } from '@/lib/bank/client';
import type { CallQueue, Claim } from '@/lib/bank/lane';
import { claimExpiry, nextAttemptTime } from '@/lib/bank/retries';
import type { Context } from '@/lib/context';
import { REVERSAL_ORDER } from './bank-orders';

interface ReversalCall {
  id: string;
  unitId: string;
  branchId: string;
  attempts: number;
  gatewayRef: string;
  bankOrder: BankOrder;
}

export function reversalQueue(maxParallel: number): CallQueue<ReversalCall> {
  return { maxParallel, waitingIds, claim: claimReversals, send: sendReversal };
}

async function waitingIds({ db }: Context): Promise<string[]> {
  const rows = await db.selectFrom('reversals').select('paymentId').where('acceptedAt', 'is', null).execute();
  return rows.map((row) => row.paymentId);
}

async function claimReversals(context: Context, claim: Claim): Promise<ReversalCall[]> {
  const chosen =
    'ids' in claim
      ? sql`payment_id = any (${claim.ids}::uuid[]) order by payment_id for update`
      : sql`next_attempt_at <= ${context.clock.now()}
            order by next_attempt_at limit ${claim.limit} for update skip locked`;
  const { rows } = await sql<ReversalCall>`
    with chosen as (select payment_id from reversals where accepted_at is null and ${chosen})
    update reversals
    set attempts = attempts + 1, next_attempt_at = ${claimExpiry(context)}, bank_order = ${REVERSAL_ORDER}
    from payments join branches on branches.id = payments.branch_id
    where payment_id = any (array(select payment_id from chosen)) and payments.id = payment_id
    returning payment_id as id, payments.unit_id, branch_id, attempts, gateway_ref, bank_order
  `.execute(context.preparedDb);
  return rows;
}

async function sendReversal(context: Context, call: ReversalCall, signal: AbortSignal): Promise<void> {
  const { id: paymentId, unitId, branchId, attempts } = call;
  const answer = await askForReversal(context.config, call.gatewayRef, call.bankOrder, signal);
  const reversal = context.preparedDb
    .updateTable('reversals')
    .where('paymentId', '=', paymentId)
    .where('acceptedAt', 'is', null);
  if (answer.status === 'accepted') {
    await reversal.set({ acceptedAt: context.clock.now() }).execute();
    context.events.emit('changed', { topic: 'payments', unitId, branchId });
  } else {
    context.log.warn({ paymentId, attempts, problem: answer.problem }, 'the bank did not accept a reversal');
    await reversal.set({ nextAttemptAt: nextAttemptTime(context, attempts) }).execute();
  }
}
