import { CAPTURED_STATUSES } from '@merchant-payments/core';
import { sql } from 'kysely';
import type { Db } from '@/lib/database/connect';
import { IN_VIETNAM } from '@/lib/database/zone';
import { coveringFile } from './coverage';

const OUR_SIDE = sql`
  id as payment_id, amount, status in (${sql.join(CAPTURED_STATUSES.map(sql.lit))}) as is_captured, covered, gateway_ref`;

/** A query for each changed reference once, with the little of its payment that sets the clean ones aside. */
export const CHANGED_REFERENCES = sql`
  table changed_payments
  union all
  select ${OUR_SIDE} from other_references
  left join payments using (gateway_ref)
  left join checked_totals using (unit_id, day, branch_id, method)`;

/**
 * The first step of a check: what has changed since the last. It leaves temporary tables for the rest of the
 * transaction: those of `CHANGED_REFERENCES`, and changed_days to be counted again.
 */
export async function noteChanges(trx: Db): Promise<void> {
  const changedFiles = await noteChangedFiles(trx);
  await noteChangedTotals(trx);
  await noteChangedPayments(trx);
  await noteOtherReferences(trx, changedFiles);
}

async function noteChangedFiles(trx: Db): Promise<number[]> {
  await sql`
    create temporary table changed_files on commit drop as select * from bank_files where counted <> in_force
  `.execute(trx);
  await sql`analyze changed_files`.execute(trx);
  const { rows } = await sql<{ number: number }>`
    update bank_files set counted = in_force where counted <> in_force returning number
  `.execute(trx);
  return rows.map((file) => file.number);
}

/** Totals with new payments, or that a file has begun or ceased to cover. Payments above `since` need a look. */
async function noteChangedTotals(trx: Db): Promise<void> {
  await sql`
    create temporary table changed_totals on commit drop as
    with candidates as materialized (
      select t.*, ${coveringFile('payment', sql`t.day`, sql`b.mid`, sql`t.method`)} is not null as covered
      from (
        select unit_id, day, branch_id, method, revision from daily_totals where needs_check
        union
        select unit_id, day, branch_id, method, revision
        from changed_files f join daily_totals on day between f.from_day and f.to_day
      ) t
      join branches b on b.id = t.branch_id
    )
    select t.*, case when t.covered = seen.covered then seen.revision else -1 end as since
    from candidates t
    left join checked_totals seen using (unit_id, day, branch_id, method)
    where (t.revision, t.covered) is distinct from (seen.revision, seen.covered)
  `.execute(trx);
  await sql`
    insert into checked_totals (unit_id, day, branch_id, method, revision, covered)
    select unit_id, day, branch_id, method, revision, covered from changed_totals
    on conflict (unit_id, day, branch_id, method) do update set revision = excluded.revision, covered = excluded.covered
  `.execute(trx);
  await sql`
    create temporary table changed_days on commit drop as select distinct unit_id, day from changed_totals
  `.execute(trx);
}

/** By a branch's day, which only one index serves. Given a total's four columns, the planner picks any of several. */
async function noteChangedPayments(trx: Db): Promise<void> {
  await sql`
    create temporary table changed_payments on commit drop as
    select ${OUR_SIDE}
    from (
      select branch_id, day::timestamp ${IN_VIETNAM} as midnight, min(since) as since,
        array_agg(method) as methods, coalesce(array_agg(method) filter (where covered), '{}') as covered_methods
      from changed_totals group by branch_id, day
    ) days, lateral (
      select id, amount, status, gateway_ref, method = any (covered_methods) as covered from payments
      where branch_id = days.branch_id and created_at >= midnight and created_at < midnight + interval '24 hours'
        and revision > since and method = any (methods)
      offset 0
    ) payments
  `.execute(trx);
  await sql`analyze changed_payments (gateway_ref)`.execute(trx);
}

/** Those that changed by a file or an event alone. A new file usually has few, since it changes its payments' totals. */
async function noteOtherReferences(trx: Db, changedFiles: number[]): Promise<void> {
  await sql`
    create temporary table other_references on commit drop as
    select distinct gateway_ref from (
      select gateway_ref from bank_rows where file_number = any (${changedFiles}::integer[])
      union all
      select gateway_ref from payments where id in (
        select r.payment_id from changed_files f
        join refunds r on f.lists_refunds and r.payout_day is not null and r.day between f.from_day and f.to_day
      )
      union all
      select gateway_ref from check_queue
      union all
      select gateway_ref from discrepancies d
      where ended_at is null and (
        file_number = any (${changedFiles}::integer[])
        or (unit_id is null and exists (select from branches b where b.mid = d.mid))
      )
    ) other
    where not exists (select from changed_payments where gateway_ref = other.gateway_ref)
  `.execute(trx);
  await sql`analyze other_references`.execute(trx);
}
