import type { OpenRefundStatus } from '@merchant-payments/core';
import { sql } from 'kysely';
import { askForRefund, type NoAnswer, type RefundAnswer, type RefundOrder } from '@/lib/bank/client';
import type { CallQueue, Claim } from '@/lib/bank/lane';
import { claimExpiry, nextAttemptTime } from '@/lib/bank/retries';
import type { Context } from '@/lib/context';
import { REFUND_ORDER } from './bank-orders';
import { IS_OPEN_REFUND } from './open';
import { settleRefund } from './settle';

type RefundCall = { id: string; unitId: string; branchId: string; attempts: number; bankOrder: RefundOrder };

export function refundQueue(status: OpenRefundStatus, maxParallel: number): CallQueue<RefundCall> {
  return {
    maxParallel,
    waitingIds: async ({ db }) => {
      const waiting = db.selectFrom('refunds').select('id').where('status', '=', status);
      const rows = await waiting.orderBy('createdAt').execute();
      return rows.map((row) => row.id);
    },
    claim: (context, claim) => claimRefunds(context, status, claim),
    send: sendRefund,
  };
}

async function claimRefunds(context: Context, status: OpenRefundStatus, claim: Claim): Promise<RefundCall[]> {
  const now = context.clock.now();
  // A new refund is due whatever its time, which a server with a faster clock may have written.
  const isDue = status === 'requested' ? sql`true` : sql`next_attempt_at <= ${now}`;
  const chosen =
    'ids' in claim
      ? sql`where id = any (${claim.ids}::uuid[]) and ${IS_OPEN_REFUND} order by id for update`
      : sql`where status = ${sql.lit(status)} and ${isDue}
            order by next_attempt_at limit ${claim.limit} for update skip locked`;
  const { rows } = await sql<RefundCall>`
    with chosen as (select id from refunds ${chosen})
    update refunds
    set status = 'processing', attempts = attempts + 1, next_attempt_at = ${claimExpiry(context)},
      sent_at = coalesce(sent_at, ${now}), updated_at = case when sent_at is null then ${now} else updated_at end,
      bank_order = ${REFUND_ORDER}
    from payments, branches
    where refunds.id = any (array(select id from chosen))
      and payments.id = refunds.payment_id and branches.id = refunds.branch_id
    returning refunds.id, refunds.unit_id, refunds.branch_id, attempts, bank_order
  `.execute(context.preparedDb);
  return rows;
}

async function sendRefund(context: Context, call: RefundCall, signal: AbortSignal): Promise<void> {
  const answer = await askForRefund(context.config, call.id, call.bankOrder, signal);
  if (answer.status === 'unanswered' || answer.status === 'processing')
    return askAgainLater(context, call, answer);
  const outcome = { ...answer, status: answer.status, id: call.id, outcomeNote: null };
  if (!(await settleRefund(context, call.unitId, outcome))) await warnIfContradicted(context, call, answer);
}

async function askAgainLater(
  context: Context,
  call: RefundCall,
  answer: RefundAnswer | NoAnswer,
): Promise<void> {
  const { problem = null, bankRef = null } = answer as Partial<NoAnswer> & Pick<RefundAnswer, 'bankRef'>;
  const { id, unitId, branchId, attempts } = call;
  if (problem)
    context.log.warn({ refundId: id, attempts, problem }, 'the bank did not answer about a refund');
  await context.preparedDb
    .updateTable('refunds')
    .set(({ fn, val }) => ({
      nextAttemptAt: nextAttemptTime(context, attempts),
      lastProblem: problem,
      bankRef: fn.coalesce(val(bankRef), 'bankRef'),
    }))
    .where('id', '=', id)
    .where('status', '=', 'processing')
    .execute();
  if (attempts === 1) context.events.emit('changed', { topic: 'refunds', unitId, branchId });
}

/** The provider recorded an outcome while this call was under way. It stands, so a person has to look. */
async function warnIfContradicted(
  { db, log }: Context,
  { id }: RefundCall,
  answer: RefundAnswer,
): Promise<void> {
  const recorded = await db
    .selectFrom('refunds')
    .select('status')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (recorded.status === answer.status) return;
  log.error(
    { refundId: id, recorded: recorded.status, answer },
    'the bank contradicts a refund’s recorded outcome',
  );
}
