import {
  afterRefund,
  type BankRefusalCode,
  currentPayoutDay,
  type Day,
  dayOf,
  expected,
  type FinalRefundStatus,
} from '@merchant-payments/core';
import type { ParsedInput, ProviderRefund } from '@merchant-payments/core/api';
import { sql } from 'kysely';
import { book, type NewEntry } from '@/domain/ledger/book';
import { type Ledger, lockLedger } from '@/domain/ledger/lock';
import { Postings } from '@/domain/ledger/postings';
import { Batcher } from '@/lib/batcher';
import { type Context, perServer } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { rowSource } from '@/lib/database/rows';
import { refuse } from '@/lib/errors';
import { IS_OPEN_REFUND } from './open';
import { readProviderRefund } from './read';

const LIMITS = { groupItems: 200, waitingItems: 10_000 };

interface Outcome {
  id: string;
  status: FinalRefundStatus;
  bankRef: string | null;
  failureCode: BankRefusalCode | null;
  failureReason: string | null;
  outcomeNote: string | null;
}

const outcomeRows = rowSource<Outcome>({
  id: 'uuid',
  status: 'text',
  bankRef: 'text',
  failureCode: 'text',
  failureReason: 'text',
  outcomeNote: 'text',
});
const paymentRows = rowSource<{ id: string; status: string; refundedAmount: number }>({
  id: 'uuid',
  status: 'text',
  refundedAmount: 'bigint',
});

/** A unit's outcomes take turns at its ledger, so those that arrive together share one transaction. */
const batchersOf = perServer(() => new Map<string, Batcher<Outcome, boolean>>());

/** Gives a refund its final status. False if it already had one, which stands. */
export async function settleRefund(context: Context, unitId: string, outcome: Outcome): Promise<boolean> {
  const batchers = batchersOf(context);
  const batcher =
    batchers.get(unitId) ?? new Batcher((group: Outcome[]) => settleGroup(context, unitId, group), LIMITS);
  batchers.set(unitId, batcher);
  const [isSettled] = await batcher.add([outcome]);
  return expected(isSettled, 'an answer for each outcome');
}

async function settleGroup(context: Context, unitId: string, outcomes: Outcome[]): Promise<boolean[]> {
  const settled = await context.preparedDb.transaction().execute(async (trx) => {
    const ledger = await lockLedger(trx, unitId);
    const open = await lockOpenRefunds(
      trx,
      outcomes.map(({ id }) => id),
    );
    const refunds = open.map((refund) => ({
      ...refund,
      outcome: expected(
        outcomes.find(({ id }) => id === refund.id),
        'an outcome for each locked refund',
      ),
    }));
    const now = context.clock.now();
    const days = { day: dayOf(now), payoutDay: currentPayoutDay(ledger, dayOf(now)) };
    await storeOutcomes(
      trx,
      refunds.map(({ outcome }) => outcome),
      days,
      now,
    );
    await takeMoneyOff(
      trx,
      refunds.filter(({ outcome }) => outcome.status === 'succeeded'),
      ledger,
      now,
    );
    return refunds;
  });
  for (const refund of settled) announceOutcome(context, refund, refund.outcome.status);
  return outcomes.map((outcome) => settled.some((refund) => refund.outcome === outcome));
}

/** With their payments, before either is changed: a new request holds its payment while it waits for an open refund. */
function lockOpenRefunds(trx: Db, ids: string[]) {
  return trx
    .selectFrom('refunds')
    .innerJoin('payments', 'payments.id', 'refunds.paymentId')
    .select([
      'refunds.id',
      'refunds.unitId',
      'refunds.branchId',
      'refunds.amount',
      'reason',
      'requestedBy',
      'paymentId',
    ])
    .select(['payments.amount as paid', 'refundedAmount', 'method'])
    .where('refunds.id', '=', sql<string>`any(${ids}::uuid[])`)
    .where(IS_OPEN_REFUND)
    .orderBy('refunds.id')
    .forNoKeyUpdate()
    .execute();
}

type OpenRefund = Awaited<ReturnType<typeof lockOpenRefunds>>[number];

interface SuccessDays {
  day: Day;
  payoutDay: Day;
}

async function storeOutcomes(
  trx: Db,
  outcomes: Outcome[],
  { day, payoutDay }: SuccessDays,
  now: Date,
): Promise<void> {
  await sql`
    update refunds
    set status = given.status, bank_ref = coalesce(given.bank_ref, refunds.bank_ref), outcome_note = given.outcome_note,
      failure_code = case given.status when 'failed' then given.failure_code end,
      failure_reason = case given.status when 'failed' then given.failure_reason end,
      day = case given.status when 'succeeded' then ${day}::date else day end,
      payout_day = case given.status when 'succeeded' then ${payoutDay}::date end,
      settled_at = ${now}, updated_at = ${now}, next_attempt_at = null
    from ${outcomeRows.table(outcomes)}
    where refunds.id = given.id and ${IS_OPEN_REFUND}`.execute(trx);
}

async function takeMoneyOff(trx: Db, succeeded: OpenRefund[], ledger: Ledger, now: Date): Promise<void> {
  if (succeeded.length === 0) return;
  const payments = succeeded.map(({ paymentId, paid, refundedAmount, amount }) => ({
    id: paymentId,
    ...afterRefund({ amount: paid, refundedAmount }, amount),
  }));
  await sql`
    update payments set status = given.status, refunded_amount = given.refunded_amount
    from ${paymentRows.table(payments)} where payments.id = given.id`.execute(trx);
  const day = dayOf(now);
  const entries = succeeded.map(({ id, branchId, paymentId, amount, reason }): NewEntry => ({
    ...{ kind: 'refund', id, causeId: id, amount: -amount },
    ...{ branchId, paymentId, reason, day },
  }));
  const totals = succeeded.reduce(
    (postings, refund) => postings.addRefund({ ...refund, day }),
    new Postings(),
  );
  await book(trx, ledger, now, entries, totals);
}

export function announceOutcome(
  { events }: Context,
  refund: Pick<OpenRefund, 'id' | 'unitId' | 'branchId' | 'paymentId' | 'requestedBy' | 'amount'>,
  status: FinalRefundStatus,
): void {
  const { id, unitId, branchId, paymentId, requestedBy, amount } = refund;
  const topics =
    status === 'succeeded' ? (['refunds', 'payments', 'payouts'] as const) : (['refunds'] as const);
  for (const topic of topics) events.emit('changed', { topic, unitId, branchId });
  events.emit('refundSettled', {
    id,
    unitId,
    branchId,
    transactionId: paymentId,
    requestedBy,
    amount,
    status,
  });
}

/** The provider's note is also the reason that the merchant sees for a failure. */
export async function recordOutcome(
  context: Context,
  id: string,
  { status, bankRef, note }: ParsedInput<'POST /provider/refunds/:id/outcome'>['body'],
): Promise<ProviderRefund> {
  const { unitId } = await readProviderRefund(context.db, id);
  const outcome = {
    id,
    status,
    bankRef: bankRef ?? null,
    failureCode: null,
    failureReason: note,
    outcomeNote: note,
  };
  if (!(await settleRefund(context, unitId, outcome))) refuse('refund_final');
  return readProviderRefund(context.db, id);
}
