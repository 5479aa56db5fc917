import { type CheckStatus, type Day, isCaptured } from '@merchant-payments/core';
import { checkReference, type CheckResult, presumedStatus } from '@merchant-payments/core/check-rule';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from '@/lib/database/connect';
import { rowSource } from '@/lib/database/rows';
import type { CheckedPayment, Evidence } from './evidence';
import { type DiscrepancyChanges, openDiscrepancies, planDiscrepancies, setRevisionsAside } from './findings';

interface OnDay {
  unitId: string;
  day: Day;
  branchId: string;
}

interface PaymentOutcome extends OnDay {
  paymentId: string;
  method: string;
  capturedAmount: number;
  revision: number;
  /** Null where it is the presumed one. */
  status: CheckStatus | null;
}

interface RefundOutcome extends OnDay {
  refundId: string;
  amount: number;
  isReturned: boolean;
  status: CheckStatus;
}

const onDay = { unitId: 'uuid', day: 'date', branchId: 'uuid' } as const;
const paymentRows = rowSource<PaymentOutcome>({
  ...onDay,
  paymentId: 'uuid',
  method: 'text',
  capturedAmount: 'bigint',
  revision: 'bigint',
  status: 'text',
});
const refundRows = rowSource<RefundOutcome>({
  ...onDay,
  refundId: 'uuid',
  amount: 'bigint',
  isReturned: 'boolean',
  status: 'text',
});

export interface Outcomes extends DiscrepancyChanges {
  payments: PaymentOutcome[];
  refunds: RefundOutcome[];
}

/** Applies the rule to each reference. */
export function outcomesOf(references: Evidence[]): Outcomes {
  const outcomes: Outcomes = { opened: [], continued: [], ended: [], payments: [], refunds: [] };
  for (const evidence of references) {
    const { ours, rows } = evidence;
    const result = checkReference(ours, rows);
    const { opened, continued, ended } = planDiscrepancies(evidence, result);
    outcomes.opened.push(...opened);
    outcomes.continued.push(...continued);
    outcomes.ended.push(...ended);
    if (!ours) continue;
    outcomes.payments.push(outcomeOfPayment(ours, result));
    outcomes.refunds.push(...outcomesOfRefunds(ours, result));
  }
  return outcomes;
}

/** Gives the units that have new discrepancies. */
export async function recordOutcomes(trx: Db, outcomes: Outcomes, now: Date): Promise<string[]> {
  const { opened, continued, ended, payments, refunds } = outcomes;
  await openDiscrepancies(trx, opened, now);
  await setRevisionsAside(trx, continued, ended);
  await storeStatuses(trx, payments, refunds);
  return opened.flatMap(({ unitId }) => unitId ?? []);
}

function outcomeOfPayment(payment: CheckedPayment, { status }: CheckResult): PaymentOutcome {
  const { id, unitId, day, branchId, method, revision } = payment;
  return {
    unitId,
    day,
    branchId,
    method,
    revision,
    paymentId: id,
    capturedAmount: isCaptured(payment.status) ? payment.amount : 0,
    status: status === presumedStatus(payment) ? null : status,
  };
}

function outcomesOfRefunds({ unitId, branchId }: CheckedPayment, { refunds }: CheckResult): RefundOutcome[] {
  return refunds.map(({ refund: { id, day, amount, cameBack }, status }) => ({
    unitId,
    day,
    branchId,
    refundId: id,
    amount,
    isReturned: cameBack,
    status,
  }));
}

/** Also adds the days that this changes to changed_days, to be counted again. */
async function storeStatuses(trx: Db, payments: PaymentOutcome[], refunds: RefundOutcome[]): Promise<void> {
  await sql`
    with of_payments as (select * from ${paymentRows.table(payments)}),
    removed as (
      delete from check_exceptions where payment_id in (select payment_id from of_payments where status is null)
      returning unit_id, day
    ),
    added as (
      insert into check_exceptions as e (${paymentRows.columns}) select * from of_payments where status is not null
      on conflict (payment_id) do update
      set status = excluded.status, captured_amount = excluded.captured_amount, revision = excluded.revision
      where (e.status, e.captured_amount, e.revision) <> (excluded.status, excluded.captured_amount, excluded.revision)
      returning unit_id, day
    ),
    of_refunds as (
      insert into checked_refunds (${refundRows.columns}) select * from ${refundRows.table(refunds)}
      on conflict (refund_id) do update set status = excluded.status, is_returned = excluded.is_returned
      returning unit_id, day
    )
    insert into changed_days table removed union table added union table of_refunds
  `.execute(trx);
}

/** Whether a file covers the row's branch and method on the day that is being counted. */
const isCovered = (alias: string): RawBuilder<boolean> => sql`(
  select covered from checked_totals where (unit_id, day, branch_id, method)
    = (days.unit_id, days.day, ${sql.id(alias, 'branch_id')}, ${sql.id(alias, 'method')}))`;

/**
 * From the days' totals and their exceptions: no payment is read. Gives the units that were counted.
 * It goes day by day, because the planner's figures know nothing of what this check has written.
 */
export async function countDaysAgain(trx: Db): Promise<string[]> {
  const isOfDay = sql`(unit_id, day) = (days.unit_id, days.day)`;
  await sql`analyze changed_days`.execute(trx);
  const { rows } = await sql<{ unitId: string }>`
    with days as materialized (select distinct unit_id, day from changed_days),
    removed_of_units as (
      delete from checked_days where branch_id is null and (unit_id, day) in (table days)
    ),
    removed_of_branches as (
      delete from checked_days where branch_id is not null and (unit_id, day) in (table days)
    ),
    exceptions as materialized (
      select days.*, e.*, ${isCovered('e')} from days, lateral (
        select branch_id, method, status, count(*), sum(captured_amount)::bigint as amount
        from check_exceptions where ${isOfDay} group by 1, 2, 3
      ) e
    ),
    added as (
      insert into checked_days
      select unit_id, day, branch_id, subject, status, sum(count), sum(amount)
      from (
        select days.*, branch_id, 'payments' as subject, 'matched' as status,
          success_count + failed_count + cancelled_count as count, gross as amount
        from days, lateral (select * from daily_totals t where ${isOfDay} and ${isCovered('t')} offset 0) t
        union all
        select unit_id, day, branch_id, 'payments', 'matched', -count, -amount from exceptions where covered
        union all
        select unit_id, day, branch_id, 'payments', status, count, amount from exceptions where status <> 'unchecked'
        union all
        select days.*, branch_id, 'refunds', status, 1, amount
        from days, lateral (select * from checked_refunds where ${isOfDay} and not is_returned offset 0) r
      ) counted
      group by unit_id, day, subject, status, rollup (branch_id)
      having sum(count) > 0
    )
    select distinct unit_id from days
  `.execute(trx);
  return rows.map(({ unitId }) => unitId);
}
