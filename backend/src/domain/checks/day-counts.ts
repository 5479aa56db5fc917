import type { CheckStatus, Day, DiscrepancyCause, Period } from '@merchant-payments/core';
import type { Counted } from '@merchant-payments/core/api';
import { type RawBuilder, sql } from 'kysely';
import { methodTotals } from '@/domain/reports/daily-totals';
import type { Db } from '@/lib/database/connect';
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

/**
 * A subject and measure may have several rows on a day, some of them negative. They add up.
 * What is missing is counted with the discrepancies, and here only put right for what has changed since.
 */
export async function countByDay(db: Db, visible: Visibility, period: Period): Promise<DayCount[]> {
  const inPeriod = sql`day between ${period.from} and ${period.to}`;
  const isAccepted = sql`${within(visible, 'd')} and d.resolved_at is not null and d.ended_at is null and d.${inPeriod}`;
  const { rows } = await sql<DayCount>`
    with corrected as materialized (${correctedSince(visible)}),
    new_refunds as materialized (${refundsSince(visible)}),
    totals as (
      select day, sum(success_count + failed_count + cancelled_count + pending_count) as count,
        sum(gross) as gross, sum(pending_count) as pending
      from ${methodTotals(visible, period)} group by day
    ),
    accepted_payments as (
      select distinct e.payment_id, e.day, coalesce(corrected.captured_now, e.captured_amount) as amount
      from discrepancies d
      join check_exceptions e on (e.day, e.payment_id) = (d.day, d.payment_id)
      left join corrected on corrected.id = e.payment_id
      where ${isAccepted} and d.refund_id is null and e.status = 'mismatched'
        and not ${hasOpen('e.payment_id', sql`other.refund_id is null and other.day = e.day`)}
    ),
    accepted_refunds as (
      select r.day, r.amount from discrepancies d join refunds r on r.id = d.refund_id
      join checked_refunds seen on seen.refund_id = r.id
      where ${isAccepted} and r.status = 'succeeded' and seen.status = 'mismatched'
    )
    select day, 'payments' as subject, 'all' as measure, count::bigint, gross::bigint as amount from totals
    union all
    select day, 'payments', 'pending', pending, 0 from totals where pending > 0
    union all
    select day, subject, status, count, amount from ${checkedDays(visible)} and ${inPeriod}
    union all
    select day, subject, measure, sum(count)::bigint, sum(amount)::bigint
    from (
      select day, 'payments' as subject, status as measure, -1 as count, -captured_before as amount
      from corrected where status in ('matched', 'mismatched')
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
      select day, 'payments', 'accepted', 1, amount from accepted_payments
      union all
      select day, 'refunds', 'accepted', 1, amount from accepted_refunds
    ) singly
    where ${inPeriod}
    group by 1, 2, 3
  `.execute(db);
  return rows;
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
