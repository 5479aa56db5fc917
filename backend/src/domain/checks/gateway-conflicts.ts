import type { Day } from '@merchant-payments/core';
import { ofConflict } from '@merchant-payments/core/check-rule';
import { sql } from 'kysely';
import type { Db } from '@/lib/database/connect';
import type { Owner } from './evidence';
import { openDiscrepancies, toStored } from './findings';

interface Contested extends Owner {
  id: string;
  gatewayRef: string;
  amount: number;
  day: Day;
  conflictingStatus: 'success' | 'failed';
}

/**
 * Opens a discrepancy for each newly stored conflict, unless the payment's status is in question already.
 * It only adds rows, so it never waits for a running check. The next one merges what both have opened.
 */
export async function openConflictDiscrepancies(
  trx: Db,
  conflicts: readonly { paymentId: string }[],
  now: Date,
): Promise<void> {
  const { rows } = await sql<Contested>`
    with contested as (
      select p.id, p.unit_id, p.branch_id, b.mid, p.gateway_ref, p.amount, p.day, reported_status as conflicting_status
      from payments p join payment_conflicts c on c.payment_id = p.id join branches b on b.id = p.branch_id
      where p.id = any (${conflicts.map(({ paymentId }) => paymentId)}::uuid[])
    ), queued as (
      insert into check_queue (gateway_ref, event) select gateway_ref, 'conflict' from contested
    )
    select * from contested where not exists (
      select from discrepancies where payment_id = contested.id and subject = 'status_mismatch' and ended_at is null
    )
  `.execute(trx);
  const findings = rows.map((payment) => toStored(ofConflict(payment), payment.gatewayRef, payment));
  await openDiscrepancies(trx, findings, now);
}
