import type { Day, Method, PaymentStatus } from '@merchant-payments/core';
import { sql } from 'kysely';
import type { Context } from '@/lib/context';
import { arrayOf } from '@/lib/database/rows';

export interface KnownPayment {
  id: string;
  gatewayRef: string;
  branchId: string;
  method: Method;
  amount: number;
  day: Day;
  status: PaymentStatus;
  cardMasked: string | null;
  /** As the gateway reported it, if the provider has corrected it since. */
  uncorrected?: { amount: number; status: PaymentStatus } | null;
}

/** The stored payments among these references, by reference. */
export async function knownPayments(
  { preparedDb }: Context,
  references: string[],
): Promise<Map<string, KnownPayment>> {
  const { rows } = await sql<KnownPayment>`
    select id, gateway_ref, branch_id, method, amount, day, status, card_masked,
      case when booked_amount is not null then (
        select json_build_object('amount', amount_before, 'status', status_before) from corrections
        where payment_id = payments.id order by number limit 1
      ) end as uncorrected
    from payments
    where gateway_ref = any(${arrayOf('text', references)})`.execute(preparedDb);
  return new Map(rows.map((payment) => [payment.gatewayRef, payment]));
}
