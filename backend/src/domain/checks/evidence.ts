import type { DiscrepancyCause, Method } from '@merchant-payments/core';
import type { BankRow, Debit, OurRecord, Remedy } from '@merchant-payments/core/check-rule';
import { type RawBuilder, sql } from 'kysely';
import { vietnamDayOf } from '@/domain/ledger/paid-out';
import type { Db } from '@/lib/database/connect';
import { groupBy } from '@/lib/groups';
import { coveringFile } from './coverage';

/** Bounds memory when a file's reference column holds something else, such as one MID in every row. */
const MAX_ROWS_OF_REFERENCE = 1000;

/** Whose it is. The first two are null for a bank row whose MID is no branch's. */
export interface Owner {
  unitId: string | null;
  branchId: string | null;
  mid: string | null;
}

export type OwnedRow = BankRow & Owner;

export interface CheckedPayment extends OurRecord {
  id: string;
  unitId: string;
  branchId: string;
  mid: string;
  method: Method;
  revision: number;
}

/** One that stands, or that a person has closed with a note. */
export interface KnownDiscrepancy {
  id: string;
  unitId: string | null;
  cause: DiscrepancyCause;
  subject: string;
  refundId: string | null;
  facts: string;
  isAccepted: boolean;
  hasEnded: boolean;
  isFileWithdrawn: boolean;
}

/** All that both sides, and earlier checks, say of one reference. */
export interface Evidence {
  gatewayRef: string;
  ours: CheckedPayment | undefined;
  rows: OwnedRow[];
  remedies: Remedy[];
  /** Standing ones first, and then the oldest. */
  discrepancies: KnownDiscrepancy[];
}

/** It needs nothing that the running check has written, so another connection can read it. */
export async function gatherEvidence(trx: Db, references: string[]): Promise<Evidence[]> {
  const isWanted = sql`gateway_ref = any (${references}::text[])`;
  // For the tables that fill up at once, whose size the planner does not know.
  const wanted = sql`unnest(${references}::text[]) as wanted (reference)`;
  const payments = await byReference<Omit<CheckedPayment, 'debits'>>(
    trx,
    sql`select p.gateway_ref, p.id, p.unit_id, p.branch_id, b.mid, p.day, p.method, p.status, p.amount, p.revision,
        ${coveringFile('payment', sql`p.day`, sql`b.mid`, sql`p.method`)} as covering_file,
        c.reported_status as conflicting_status
      from payments p
      join branches b on b.id = p.branch_id
      left join payment_conflicts c on c.payment_id = p.id
      where ${isWanted}`,
  );
  const debits = await byReference<Debit>(
    trx,
    sql`select p.gateway_ref, e.cause_id as id, e.kind, -e.amount as amount, coalesce(r.day, e.day) as day,
        ${vietnamDayOf(sql`r.created_at`)} as requested_on,
        case e.kind when 'refund' then ${coveringFile('refund', sql`r.day`, sql`b.mid`, sql`p.method`)} end as covering_file,
        exists (
          select from entries back where back.cause_id = e.cause_id and back.kind in ('refund_returned', 'chargeback_won')
        ) as came_back
      from payments p
      join entries e on e.payment_id = p.id and e.kind in ('refund', 'chargeback')
      join branches b on b.id = p.branch_id
      left join refunds r on r.id = e.cause_id
      where ${isWanted}
      order by e.created_at, e.id`,
  );
  const rows = await byReference<OwnedRow>(
    trx,
    sql`select r.*, b.unit_id, b.id as branch_id
      from ${wanted}, lateral (
        select gateway_ref, file_number, row_number, from_day as file_from, to_day as file_to, amount, kind,
          succeeded, coalesce(day, from_day) as day, coalesce(bank_rows.mid, f.mid) as mid
        from bank_rows
        join bank_files f on f.number = file_number and f.in_force
        where gateway_ref = wanted.reference
        order by file_number desc, row_number
        limit ${MAX_ROWS_OF_REFERENCE}
      ) r
      left join branches b using (mid)
      order by file_number, row_number`,
  );
  // Each correction since the last check has a row in the queue, and any of them may be the one that ended a finding.
  const remedies = await byReference<Remedy>(
    trx,
    sql`select gateway_ref, event as kind, coalesce(c.id, cause_id) as id, c.status_before, c.amount_before
      from ${wanted}
      cross join lateral (
        select distinct gateway_ref, event, payment_id, cause_id from check_queue where gateway_ref = wanted.reference
      ) q
      left join lateral (
        select * from corrections where payment_id = q.payment_id and q.event = 'correction' order by number desc
        limit (select count(*) from check_queue where (gateway_ref, event) = (q.gateway_ref, 'correction'))
      ) c on true
      where event <> 'refund' and coalesce(c.id, cause_id) is not null
      order by event = 'chargeback', c.number desc`,
  );
  const discrepancies = await byReference<KnownDiscrepancy>(
    trx,
    sql`select gateway_ref, d.id, unit_id, cause, subject, refund_id, facts, note is not null as is_accepted,
        ended_at is not null as has_ended, f.withdrawn_at is not null as is_file_withdrawn
      from ${wanted}, lateral (select * from discrepancies where gateway_ref = wanted.reference offset 0) d
      left join bank_files f on f.number = d.file_number
      where ended_at is null or note is not null
      order by has_ended, detected_at, d.id`,
  );
  return references.map((gatewayRef) => {
    const [payment] = payments(gatewayRef);
    return {
      gatewayRef,
      ours: payment && { debits: debits(gatewayRef), ...payment },
      rows: rows(gatewayRef),
      remedies: remedies(gatewayRef),
      discrepancies: discrepancies(gatewayRef),
    };
  });
}

async function byReference<Row>(
  trx: Db,
  query: RawBuilder<Row & { gatewayRef: string }>,
): Promise<(gatewayRef: string) => Row[]> {
  const groups = groupBy((await query.execute(trx)).rows, (row) => row.gatewayRef);
  return (gatewayRef) => groups.get(gatewayRef) ?? [];
}
