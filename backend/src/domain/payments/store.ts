import { type RawBuilder, sql } from 'kysely';
import { openConflictDiscrepancies } from '@/domain/checks/gateway-conflicts';
import { announce } from '@/domain/ledger/announce';
import { lockUnchangedLedgers } from '@/domain/ledger/lock';
import { postingSteps } from '@/domain/ledger/postings';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { rowSource } from '@/lib/database/rows';
import type { Conflict, Decision, IntakePlan, NewPayment } from './plan';

const decisionTypes = {
  id: 'uuid',
  status: 'text',
  method: 'text',
  fee: 'bigint',
  ratePermille: 'numeric',
  fixedFee: 'bigint',
  vatPercent: 'numeric',
  payoutDay: 'date',
  failureCode: 'text',
  cardMasked: 'text',
  cancelAfter: 'timestamptz',
  decidedAt: 'timestamptz',
} as const;

const decisions = rowSource<Decision>(decisionTypes);
const conflicts = rowSource<Conflict>({ paymentId: 'uuid', reportedStatus: 'text', failureCode: 'text' });
const newPayments = rowSource<NewPayment>({
  ...decisionTypes,
  unitId: 'uuid',
  branchId: 'uuid',
  gatewayRef: 'text',
  orderId: 'text',
  refKey: 'text',
  orderKey: 'text',
  amount: 'bigint',
  day: 'date',
  createdAt: 'timestamptz',
  firstStatus: 'text',
});

export async function storePlan(context: Context, plan: IntakePlan, lockWaitMs: number): Promise<void> {
  if (plan.ledgers.size === 0) return;
  if (plan.conflicts.size === 0) {
    await statementOf(plan, lockWaitMs).execute(context.preparedDb);
  } else {
    await context.db.transaction().execute(async (trx) => {
      await statementOf(plan, lockWaitMs).execute(trx);
      await storeConflicts(trx, plan);
    });
    for (const { unitId } of plan.ledgers.values())
      context.events.emit('changed', { topic: 'checks', unitId, branchId: null });
  }
  announce(context, plan.postings);
}

function statementOf(plan: IntakePlan, lockWaitMs: number): RawBuilder<unknown> {
  const steps = [
    sql`locked as (${lockUnchangedLedgers([...plan.ledgers.values()], lockWaitMs)})`,
    postingSteps(plan.postings),
  ];
  if (plan.created.size > 0) steps.push(sql`created as (${insertPayments(plan)})`);
  if (plan.decided.length === 0) return sql`with ${sql.join(steps)} select from locked`;
  return sql`
    with ${sql.join(steps)}, decided as (${decidePending(plan.decided)})
    select require_current(count(*) = ${plan.decided.length}) from decided`;
}

function insertPayments({ created, now }: IntakePlan): RawBuilder<unknown> {
  return sql`
    insert into payments (${newPayments.columns}, recorded_at, revision)
    select given.*, ${now}::timestamptz, locked.revision from locked, ${newPayments.table([...created.values()])}`;
}

/** Only while it is still pending, so that a cancellation racing a success has one winner. */
function decidePending(decided: Decision[]): RawBuilder<unknown> {
  return sql`
    update payments set (${decisions.columns}) = row(given.*), revision = locked.revision
    from locked, ${decisions.table(decided)}
    where payments.id = given.id and payments.status = 'pending'
    returning 1`;
}

async function storeConflicts(trx: Db, plan: IntakePlan): Promise<void> {
  const { rows: firsts } = await sql<Conflict>`
    insert into payment_conflicts (${conflicts.columns}, reported_at)
    select given.*, ${plan.now}::timestamptz from ${conflicts.table([...plan.conflicts.values()])}
    on conflict do nothing returning ${conflicts.columns}`.execute(trx);
  if (firsts.length > 0) await openConflictDiscrepancies(trx, firsts, plan.now);
}
