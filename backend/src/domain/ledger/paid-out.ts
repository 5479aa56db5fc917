import { type RawBuilder, sql } from 'kysely';
import { IN_VIETNAM } from '@/lib/database/zone';
import type { Visibility } from '@/lib/visibility';
import { LINE_AMOUNT_DUE } from './terms';

// What has been paid of a balance, as tables of (id, unit_id, branch_id, movement, day, amount).

export function vietnamDayOf(instant: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`(${instant} ${IN_VIETNAM})::date`;
}

/** Each transfer that the bank made, and below zero its return. One that came back unmade moved nothing. */
const PAID_OUT = sql`(
  select id, unit_id, branch_id, 'paid' as movement, paid_on as day, amount from transfers where paid_on is not null
  union all
  select id, unit_id, branch_id, 'returned', ${vietnamDayOf(sql`returned_at`)}, -amount from transfers
  where paid_on is not null and returned_at is not null)`;

/**
 * Such a table with each aggregate, whose branch is null, split into its branches' lines. `offset 0` has them looked up:
 * before PostgreSQL has counted a run's rows, it would read every line that there is for each transfer.
 */
export function byBranch(movements: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`(
    select id, unit_id, branch_id, movement, day, amount from ${movements} as whole where branch_id is not null
    union all
    select whole.id, whole.unit_id, lines.branch_id, movement, whole.day,
      case movement when 'returned' then -lines.amount else lines.amount end
    from ${movements} as whole, lateral (
      select branch_id, sum(${LINE_AMOUNT_DUE})::bigint as amount
      from transfer_payouts as link, lateral (select * from payout_lines where payout_id = link.payout_id offset 0) as line
      where transfer_id = whole.id group by 1
    ) as lines
    where whole.branch_id is null)`;
}

/** An aggregate of zero needs no transfer, yet in it one branch's credit has paid another's debit. */
export const PAID_OUT_BY_BRANCH = sql`(
  select * from ${byBranch(PAID_OUT)} as transferred
  union all
  select payouts.id, payouts.unit_id, payout_lines.branch_id, 'offset', payouts.day, ${LINE_AMOUNT_DUE}
  from payouts join payout_lines on payout_id = payouts.id
  where payouts.branch_id is null and amount_due = 0 and transfer_id is null and ${LINE_AMOUNT_DUE} <> 0)`;

/** Whole transfers for a unit, and for a branch its shares. It is still to be kept `within` what is visible. */
export function paidOutTo({ branchId }: Visibility): RawBuilder<unknown> {
  return branchId === null ? PAID_OUT : PAID_OUT_BY_BRANCH;
}
