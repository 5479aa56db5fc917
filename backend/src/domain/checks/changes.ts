import { CAPTURED_STATUSES } from '@merchant-payments/core';
import { sql } from 'kysely';
import type { Db } from '@/lib/database/connect';

// The first half of a check, all of it in the database: what changed, and which of that is not plainly in order.
// It leaves the temporary table changed_totals and the cursor `suspects` for the rest of the transaction.

export async function findSuspects(trx: Db): Promise<void> {
  const changedFiles = await noteChangedFiles(trx);
  await noteChangedTotals(trx);
  await noteChangedReferences(trx, changedFiles);
  await openSuspects(trx);
}

export async function nextSuspects(trx: Db, count: number): Promise<string[]> {
  const { rows } = await sql<{ gatewayRef: string }>`fetch ${sql.lit(count)} from suspects`.execute(trx);
  return rows.map((row) => row.gatewayRef);
}

async function noteChangedFiles(trx: Db): Promise<number[]> {
  await sql`
    create temporary table changed_files on commit drop as select * from bank_files where counted <> in_force
  `.execute(trx);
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
      select t.unit_id, t.day, t.branch_id, t.method, t.revision,
        covering_file(t.day, b.mid, t.method, false) is not null as covered
      from (
        select * from daily_totals where needs_check
        union
        select t.* from changed_files f join daily_totals t on t.day between f.from_day and f.to_day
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
  await sql`analyze changed_files, changed_totals`.execute(trx);
}

async function noteChangedReferences(trx: Db, changedFiles: number[]): Promise<void> {
  await sql`
    create temporary table changed_references on commit drop as
    select gateway_ref from bank_rows where file_number = any (${changedFiles}::integer[])
    union
    select p.gateway_ref from changed_totals t, lateral (
      select gateway_ref from payments
      where (day, unit_id, branch_id, method) = (t.day, t.unit_id, t.branch_id, t.method) and revision > t.since
      offset 0
    ) p
    union
    select gateway_ref from payments where id in (
      select payment_id from refunds where status = 'succeeded' and not checked
      union
      select r.payment_id from changed_files f
      join refunds r on f.lists_refunds and r.status = 'succeeded' and r.day between f.from_day and f.to_day
    )
    union
    select gateway_ref from discrepancies where needs_check
    union
    select gateway_ref from discrepancies d
    where resolved_at is null and (
      file_number = any (${changedFiles}::integer[])
      or (unit_id is null and exists (select from branches b where b.mid = d.mid))
    )
  `.execute(trx);
  await sql`analyze changed_references`.execute(trx);
  await sql`update refunds set checked = true where status = 'succeeded' and not checked`.execute(trx);
  await sql`update discrepancies set needs_check = false where needs_check`.execute(trx);
}

/** Passes over a reference only where `judge` would find nothing, and nothing is stored about it. */
async function openSuspects(trx: Db): Promise<void> {
  await sql`
    declare suspects no scroll cursor for
    select gateway_ref
    from changed_references changed
    left join (
      select gateway_ref, count(*) = 1 and not bool_or(is_refund) as is_one_payment,
        bool_or(succeeded) as succeeded, max(amount) as amount
      from counting_bank_rows join changed_references using (gateway_ref)
      group by gateway_ref
    ) bank using (gateway_ref)
    left join payments p using (gateway_ref)
    left join checked_totals seen using (unit_id, day, branch_id, method)
    where case
        when p.id is null then bank.amount is null
        when p.status = 'pending' then true
        when p.refunded_amount > 0 then false
        when p.status = any (${CAPTURED_STATUSES}::text[]) then
          case when seen.covered then bank.is_one_payment and bank.succeeded and bank.amount = p.amount
            else bank.amount is null end
        else bank.amount is null or (seen.covered and not bank.succeeded)
      end is not true
      or p.id in (select payment_id from check_exceptions union all select payment_id from payment_conflicts)
      or gateway_ref in (select gateway_ref from discrepancies where resolved_at is null)
  `.execute(trx);
}
