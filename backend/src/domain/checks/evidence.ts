import type { Day, DiscrepancyKind, Method } from '@merchant-payments/core';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from '@/lib/database/connect';
import type { BankRow, OurRecord, SucceededRefund } from './verdict';

/** Bounds memory when a file's reference column holds something else, such as one MID in every row. */
const MAX_ROWS_OF_REFERENCE = 1000;

export interface CheckedPayment extends OurRecord {
  id: string;
  unitId: string;
  branchId: string;
  mid: string;
  day: Day;
  method: Method;
}

/** One that is open, or that a person has resolved. */
export interface KnownDiscrepancy {
  id: string;
  unitId: string | null;
  kind: DiscrepancyKind;
  facts: string;
  isOpen: boolean;
  isFileWithdrawn: boolean;
}

/** All that both sides, and earlier checks, say of one reference. */
export interface Evidence {
  gatewayRef: string;
  payment: CheckedPayment | undefined;
  rows: BankRow[];
  discrepancies: KnownDiscrepancy[];
}

export async function gatherEvidence(trx: Db, references: string[]): Promise<Evidence[]> {
  const isWanted = sql`gateway_ref = any (${references}::text[])`;
  const payments = await byReference<Omit<CheckedPayment, 'refunds'>>(
    trx,
    sql`select p.gateway_ref, p.id, p.unit_id, p.branch_id, b.mid, p.day, p.method, p.status, p.amount,
        covering_file(p.day, b.mid, p.method, false) as covering_file, c.reported_status as conflicting_status
      from payments p
      join branches b on b.id = p.branch_id
      left join payment_conflicts c on c.payment_id = p.id
      where ${isWanted}`,
  );
  const refunds = await byReference<SucceededRefund>(
    trx,
    sql`select p.gateway_ref, r.id, r.amount, r.day, covering_file(r.day, b.mid, p.method, true) as covering_file
      from payments p
      join refunds r on r.payment_id = p.id and r.status = 'succeeded'
      join branches b on b.id = p.branch_id
      where ${isWanted}
      order by r.settled_at, r.id`,
  );
  const rows = await byReference<BankRow>(
    trx,
    sql`select r.*, b.unit_id, b.id as branch_id
      from unnest(${references}::text[]) as wanted (reference), lateral (
        select gateway_ref, file_number, row_number, from_day as file_from, to_day as file_to, amount, kind <> 'payment' as is_refund,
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
  const discrepancies = await byReference<KnownDiscrepancy>(
    trx,
    sql`select gateway_ref, d.id, unit_id, kind, facts, resolved_at is null as is_open,
        f.withdrawn_at is not null as is_file_withdrawn
      from discrepancies d
      left join bank_files f on f.number = d.file_number
      where ${isWanted} and (resolved_at is null or resolution = 'note')`,
  );
  return references.map((gatewayRef) => {
    const [payment] = payments(gatewayRef);
    return {
      gatewayRef,
      payment: payment && { ...payment, refunds: refunds(gatewayRef) },
      rows: rows(gatewayRef),
      discrepancies: discrepancies(gatewayRef),
    };
  });
}

async function byReference<Row>(
  trx: Db,
  query: RawBuilder<Row & { gatewayRef: string }>,
): Promise<(gatewayRef: string) => Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of (await query.execute(trx)).rows) {
    const group = groups.get(row.gatewayRef);
    if (group) group.push(row);
    else groups.set(row.gatewayRef, [row]);
  }
  return (gatewayRef) => groups.get(gatewayRef) ?? [];
}
