import type { ReportedStatus } from '@merchant-payments/core';
import { sql } from 'kysely';
import type { Db } from '@/lib/database/connect';
import { rowSource } from '@/lib/database/rows';

export interface GatewayConflict {
  paymentId: string;
  reportedStatus: ReportedStatus;
}

/** A payment has one conflict at most, so there is nothing more to tell one from another by. */
export const CONFLICT_FACT = 'gateway_conflict';

const conflictRows = rowSource<GatewayConflict>({ paymentId: 'uuid', reportedStatus: 'text' });

/** Opens each payment's status_mismatch, or joins the one that a bank file has opened already. */
export async function openConflictDiscrepancies(
  trx: Db,
  conflicts: readonly GatewayConflict[],
  now: Date,
): Promise<void> {
  await sql`
    insert into discrepancies (unit_id, branch_id, mid, payment_id, gateway_ref, kind, cause, facts, day,
      unit_amount, bank_amount, amount_at_stake, bank_status, detected_at, needs_check)
    select p.unit_id, p.branch_id, b.mid, p.id, p.gateway_ref, 'status_mismatch', 'gateway_conflict',
      ${CONFLICT_FACT}, p.day, p.amount, p.amount, p.amount, given.reported_status, ${now}, true
    from ${conflictRows.table(conflicts)}
    join payments p on p.id = given.payment_id
    join branches b on b.id = p.branch_id
    on conflict (gateway_ref, kind) where resolved_at is null
      do update set facts = discrepancies.facts || ' ' || excluded.facts, needs_check = true
  `.execute(trx);
}
