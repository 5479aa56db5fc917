import { CAPTURED_STATUSES } from '@merchant-payments/core';
import { sql } from 'kysely';
import type { Db } from '@/lib/database/connect';

// The first half of a check, all of it in the database: what changed, and which of that is not plainly in order.
// It leaves the temporary table changed_totals for the rest of the transaction.

const SUSPECTS_AT_A_TIME = 1000;
const BANK_ROWS_AT_A_TIME = 10_000;
/** Stand in for the amount of a row that charged nothing. */
const FAILED_ROW = sql.lit(-1);
const REFUND_ROW = sql.lit(-2);

/** The references to judge, in groups small enough to hold in memory with their rows. */
export async function* findSuspects(trx: Db): AsyncGenerator<string[]> {
  const changedFiles = await noteChangedFiles(trx);
  await noteChangedTotals(trx);
  await noteChangedReferences(trx, changedFiles);
  await openSuspects(trx);
  const fetchSome = sql<Suspect>`fetch ${sql.lit(SUSPECTS_AT_A_TIME)} from suspects`;
  for (let suspects; (suspects = (await fetchSome.execute(trx)).rows).length > 0;) yield* grouped(suspects);
}

interface Suspect {
  gatewayRef: string;
  rowCount: number;
}

function* grouped(suspects: Suspect[]): Generator<string[]> {
  const references: string[] = [];
  let rows = 0;
  for (const { gatewayRef, rowCount } of suspects) {
    references.push(gatewayRef);
    if ((rows += rowCount) < BANK_ROWS_AT_A_TIME) continue;
    rows = 0;
    yield references.splice(0);
  }
  if (references.length > 0) yield references;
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

/**
 * Passes over a reference only where `judge` would find nothing, and nothing is stored about it.
 * Rows are "as one" if they are copies of a payment row in files that all overlap, one to a file: the latest
 * replaces the rest. Each file sets one bit, and files that share a bit only cause a closer look.
 */
async function openSuspects(trx: Db): Promise<void> {
  await sql`
    declare suspects no scroll cursor for
    select gateway_ref, coalesce(bank.row_count, 0) as row_count
    from changed_references changed
    left join (
      select gateway_ref, count(*) as row_count, max(charged) as charged,
        min(charged) = max(charged) and max(f.from_day) <= min(f.to_day)
          and bit_count(bit_or(1::bigint << (f.number % 64))::bit(64)) = count(*) as are_as_one
      from changed_references
      join bank_rows r using (gateway_ref)
      join bank_files f on f.number = r.file_number and f.in_force,
      lateral (
        select case when kind <> 'payment' then ${REFUND_ROW} when succeeded then amount else ${FAILED_ROW} end as charged
      ) meaning
      group by gateway_ref
    ) bank using (gateway_ref)
    left join payments p using (gateway_ref)
    left join checked_totals seen using (unit_id, day, branch_id, method)
    where case
        when p.id is null then bank.row_count is null
        when p.status = 'pending' then true
        when p.refunded_amount > 0 then false
        when not seen.covered then bank.row_count is null
        when p.status = any (${CAPTURED_STATUSES}::text[]) then bank.are_as_one and bank.charged = p.amount
        else bank.row_count is null or bank.charged = ${FAILED_ROW}
      end is not true
      or exists (select from check_exceptions where payment_id = p.id)
      or exists (select from payment_conflicts where payment_id = p.id)
      or exists (select from discrepancies d where d.gateway_ref = changed.gateway_ref and resolved_at is null)
  `.execute(trx);
}
