import { type Day, type Method, MINUTE_MS } from '@merchant-payments/core';
import { sql } from 'kysely';
import { announce } from '@/domain/ledger/announce';
import { withLedgers } from '@/domain/ledger/lock';
import { post, Postings } from '@/domain/ledger/postings';
import { confirmedNow } from '@/lib/confirmed-clock';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { arrayOf } from '@/lib/database/rows';
import type { Job } from '@/lib/jobs/job';

const NAME = 'auto-cancel';
const OUTAGE_MS = 5 * MINUTE_MS;
const WAIT_AFTER_OUTAGE_MS = 10 * MINUTE_MS;
const BATCH_SIZE = 1000;

export const autoCancel: Job = {
  name: NAME,
  cron: '* * * * *',
  run: async (context, { forced, previousRunAt, signal }) => {
    if (!forced && (await isWaitingForGateway(context, previousRunAt))) return;
    const now = await confirmedNow(context);
    // A unit whose ledger is blocked waits for the next minute.
    const blocked: string[] = [];
    let hasMore = true;
    while (hasMore && !signal.aborted) hasMore = await cancelBatch(context, now, blocked);
  },
};

/** After an outage the gateway has reports queued, and a payment that looks stale may have succeeded. */
async function isWaitingForGateway(
  { db, clock }: Context,
  previousRunAt: Date | undefined,
): Promise<boolean> {
  if (!previousRunAt) return false;
  if (previousRunAt <= clock.after(-OUTAGE_MS)) {
    await db
      .updateTable('jobRuns')
      .set({ waitUntil: clock.after(WAIT_AFTER_OUTAGE_MS) })
      .where('name', '=', NAME)
      .execute();
    return true;
  }
  const waiting = await db
    .selectFrom('jobRuns')
    .select('name')
    .where('name', '=', NAME)
    .where('waitUntil', '>', clock.now().toISOString())
    // Any later time came from a clock that was wrong.
    .where('waitUntil', '<=', clock.after(2 * WAIT_AFTER_OUTAGE_MS).toISOString())
    .executeTakeFirst();
  return waiting !== undefined;
}

async function cancelBatch(context: Context, now: Date, blocked: string[]): Promise<boolean> {
  const due = await context.db
    .selectFrom('payments')
    .select(['id', 'unitId'])
    .where('cancelAfter', '<', now.toISOString())
    .where(sql<boolean>`unit_id <> all(${arrayOf('uuid', blocked)})`)
    .orderBy('cancelAfter')
    .limit(BATCH_SIZE)
    .execute();
  if (due.length === 0) return false;
  const dueUnits = [...new Set(due.map((payment) => payment.unitId))];
  const stillBlocked = await withLedgers(context.db, dueUnits, async (trx, unitIds) => {
    const ids = due.filter(({ unitId }) => unitIds.includes(unitId)).map(({ id }) => id);
    const postings = new Postings();
    for (const payment of await cancelAndOrderReversals(trx, ids, now)) {
      postings.addPayment(
        { ...payment, status: 'cancelled', fee: 0, vatPercent: null, payoutDay: null },
        payment.before,
      );
    }
    await post(trx, postings);
    return () => announce(context, postings);
  });
  blocked.push(...stillBlocked);
  context.jobs.wake('bank-calls');
  return true;
}

interface Cancelled {
  unitId: string;
  branchId: string;
  day: Day;
  method: Method;
  amount: number;
  before: 'pending' | 'failed';
}

/** A report that won the race for the ledger has cleared `cancel_after`. History gets no reversal. */
async function cancelAndOrderReversals(trx: Db, ids: string[], now: Date): Promise<Cancelled[]> {
  const { rows } = await sql<Cancelled>`
    with cancelled as (
      update payments set status = 'cancelled', cancelled_at = ${now}, cancel_after = null,
        -- To the automatic check, a failed payment that is cancelled is nothing new.
        revision = case due.status when 'pending' then (select nextval('revisions')) else revision end
      from (select id, status from payments where id = any(${ids}::uuid[]) and cancel_after is not null) as due
      where payments.id = due.id
      returning payments.id, unit_id, branch_id, day, method, amount, due.status as before
    ), ordered as (
      insert into reversals (payment_id, ordered_at, next_attempt_at)
      select id, ${now}, ${now} from cancelled join ledgers using (unit_id) where day >= payouts_from
      on conflict do nothing
    )
    select * from cancelled`.execute(trx);
  return rows;
}
