import {
  type CheckStatus,
  type Day,
  type DiscrepancyCause,
  expected,
  type Period,
} from '@merchant-payments/core';
import type { Counted } from '@merchant-payments/core/api';
import { type RawBuilder, sql } from 'kysely';
import { methodTotals, PAYMENT_COUNT } from '@/domain/reports/daily-totals';
import type { Db } from '@/lib/database/connect';
import { inPeriod } from '@/lib/database/filters';
import { type Visibility, within } from '@/lib/visibility';

// The figures of a period's check, a few rows a day. They come from roll-ups and from what is open or queued.

export type Subject = 'payments' | 'refunds';

/** `all` and `pending` are of payments. `missing` and `accepted` are parts of `mismatched`. */
export type Measure = CheckStatus | 'all' | 'pending' | 'missing' | 'accepted';

export interface DayCount extends Counted {
  day: Day;
  subject: Subject;
  measure: Measure;
}

/** For a `from`: the visible rows of checked_days. */
export function checkedDays(visible: Visibility): RawBuilder<unknown> {
  return sql`checked_days where ${within(visible, 'checked_days')} and branch_id is ${sql.raw(visible.branchId ? 'not null' : 'null')}`;
}

function hasOpen(paymentId: string, condition: RawBuilder<unknown>): RawBuilder<boolean> {
  return sql`exists (
    select from discrepancies other where other.payment_id = ${sql.ref(paymentId)} and resolved_at is null and ${condition})`;
}

/** Payments that were corrected since the last check, each as that check saw it. */
function correctedSince(visible: Visibility): RawBuilder<unknown> {
  return sql`
    select distinct on (p.id) p.id, p.day, captured_before,
      case when p.status in ('failed', 'cancelled') then 0 else p.amount end as captured_now,
      coalesce(e.status, case when seen.covered and revision_before <= seen.revision then 'matched' end) as status,
      ${hasOpen('p.id', sql`cause = 'payment_not_listed'`)} as is_missing
    from check_queue q
    join payments p on p.id = q.payment_id
    left join check_exceptions e on e.payment_id = p.id
    left join checked_totals seen
      on (seen.unit_id, seen.day, seen.branch_id, seen.method) = (p.unit_id, p.day, p.branch_id, p.method)
    where q.unit_id = ${visible.unitId} and event = 'correction' and ${within(visible, 'p')}
    order by p.id, revision_before`;
}

/** Refunds that have succeeded or been returned since the last check, with what it counted them as. */
function refundsSince(visible: Visibility): RawBuilder<unknown> {
  return sql`
    select r.day, r.amount, r.status = 'succeeded' as counts_now, seen.status,
      ${hasOpen('r.payment_id', sql`cause = 'refund_not_listed' and refund_id = r.id`)} as is_missing
    from refunds r left join checked_refunds seen on seen.refund_id = r.id and not is_returned
    where ${within(visible, 'r')} and r.id = any (array(
      select cause_id from check_queue where unit_id = ${visible.unitId} and event in ('refund', 'refund_returned')))`;
}

function rolledUp(visible: Visibility, period: Period): RawBuilder<unknown> {
  return sql`
    with totals as (
      select day, sum(${PAYMENT_COUNT}) as count, sum(gross)::bigint as gross, sum(pending_count) as pending
      from ${methodTotals(visible, period)} group by day
    )
    select day, 'payments' as subject, 'all' as measure, count, gross as amount from totals
    union all
    select day, 'payments', 'pending', pending, 0 from totals where pending > 0
    union all
    select day, subject, status, count, amount from ${checkedDays(visible)} and ${inPeriod('day', period)}`;
}

function isAccepted(visible: Visibility, period: Period): RawBuilder<boolean> {
  return sql`${within(visible, 'd')} and d.resolved_at is not null and d.ended_at is null and ${inPeriod('d.day', period)}`;
}

/** Each with the amount that the last check saw. */
function acceptedPayments(visible: Visibility, period: Period): RawBuilder<unknown> {
  return sql`
    select distinct e.payment_id as id, e.day, e.captured_amount as amount
    from discrepancies d join check_exceptions e on (e.day, e.payment_id) = (d.day, d.payment_id)
    where ${isAccepted(visible, period)} and d.refund_id is null and e.status = 'mismatched'
      and not ${hasOpen('e.payment_id', sql`other.refund_id is null and other.day = e.day`)}`;
}

function accepted(visible: Visibility, period: Period): RawBuilder<unknown> {
  return sql`
    select day, 'payments', 'accepted', 1, amount from (${acceptedPayments(visible, period)}) as payments
    union all
    select r.day, 'refunds', 'accepted', 1, r.amount from discrepancies d join refunds r on r.id = d.refund_id
    join checked_refunds seen on seen.refund_id = r.id
    where ${isAccepted(visible, period)} and r.status = 'succeeded' and seen.status = 'mismatched'`;
}

/** What is missing is counted with the discrepancies, and here only put right. */
function changesSinceCheck(visible: Visibility, period: Period): RawBuilder<unknown> {
  return sql`
    with corrected as materialized (${correctedSince(visible)}),
    new_refunds as materialized (${refundsSince(visible)})
    select day, 'payments', status, -1, -captured_before from corrected where status in ('matched', 'mismatched')
    union all
    select day, 'payments', status, 1, captured_now from corrected where status = 'mismatched'
    union all
    select day, 'refunds', status, -1, -amount from new_refunds where status is not null
    union all
    select day, 'refunds', coalesce(status, 'unchecked'), 1, amount from new_refunds where counts_now
    union all
    select day, 'payments', 'missing', 0, captured_now - captured_before from corrected where is_missing
    union all
    select day, 'refunds', 'missing', -1, -amount from new_refunds where is_missing and not counts_now
    union all
    select corrected.day, 'payments', 'accepted', 0, captured_now - amount
    from corrected join (${acceptedPayments(visible, period)}) as accepted using (id)`;
}

/** A subject and measure may have several rows on a day, some of them negative. They add up. */
export async function countByDay(snapshot: Db, visible: Visibility, period: Period): Promise<DayCount[]> {
  // These parts are mostly empty, and planning them takes longer than all the rest.
  const { rows: needs } = await sql<{ hasAccepted: boolean; hasChanges: boolean }>`
    select exists (select from discrepancies d where ${isAccepted(visible, period)}) as has_accepted,
      exists (select from check_queue where unit_id = ${visible.unitId}) as has_changes`.execute(snapshot);
  const { hasAccepted, hasChanges } = expected(needs[0], 'one row of answers');
  const summed = (singly: RawBuilder<unknown>): RawBuilder<unknown> => sql`
    select day, subject, measure, sum(count), sum(amount)::bigint
    from (${singly}) as singly (day, subject, measure, count, amount) where ${inPeriod('day', period)} group by 1, 2, 3`;
  const parts = [rolledUp(visible, period)];
  if (hasAccepted) parts.push(summed(accepted(visible, period)));
  if (hasChanges) parts.push(summed(changesSinceCheck(visible, period)));
  return (await sql<DayCount>`${sql.join(parts, sql` union all `)}`.execute(snapshot)).rows;
}

export interface DiscrepancyCount {
  day: Day;
  cause: DiscrepancyCause;
  open: number;
  accepted: number;
  resolved: number;
  /** In the open ones. */
  amountAtStake: number;
}

export async function countDiscrepancies(
  db: Db,
  visible: Visibility,
  { from, to }: Period,
): Promise<DiscrepancyCount[]> {
  const { rows } = await sql<DiscrepancyCount>`
    select day, cause, count(*) - count(resolved_at) as open, count(resolved_at) - count(ended_at) as accepted,
      count(resolved_at) as resolved,
      coalesce(sum(amount_at_stake) filter (where resolved_at is null), 0) as amount_at_stake
    from discrepancies where ${within(visible, 'discrepancies')} and day between ${from} and ${to}
    group by day, cause
  `.execute(db);
  return rows;
}
