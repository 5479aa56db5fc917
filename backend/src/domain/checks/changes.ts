import { sql } from 'kysely';
import type { Db } from '@/lib/database/connect';

/**
 * The first step of a check: what has changed since the last. It leaves temporary tables for the rest of the
 * transaction: changed_references, changed_days to be counted again, and queued, the events that it took.
 */
export async function noteChanges(trx: Db): Promise<void> {
  const changedFiles = await noteChangedFiles(trx);
  await noteChangedTotals(trx);
  await sql`
    create temporary table queued on commit drop as with taken as (delete from check_queue returning *) table taken
  `.execute(trx);
  await sql`create index on queued (gateway_ref)`.execute(trx);
  await noteChangedReferences(trx, changedFiles);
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
  await sql`
    create temporary table changed_days on commit drop as select distinct unit_id, day from changed_totals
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
      select r.payment_id from changed_files f
      join refunds r on f.lists_refunds and r.payout_day is not null and r.day between f.from_day and f.to_day
    )
    union
    select gateway_ref from queued
    union
    select gateway_ref from discrepancies d
    where ended_at is null and (
      file_number = any (${changedFiles}::integer[])
      or (unit_id is null and exists (select from branches b where b.mid = d.mid))
    )
  `.execute(trx);
  await sql`analyze changed_references, queued`.execute(trx);
}
