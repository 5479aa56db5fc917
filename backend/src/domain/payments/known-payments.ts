import type { Day, Method, PaymentStatus } from '@merchant-payments/core';
import { sql } from 'kysely';
import { type Context, perServer } from '@/lib/context';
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

/** Reached only by a gateway that reports each payment once, or by a file of new ones. */
const TRUSTED_STREAK = 50;
const lookUpsOf = perServer(() => ({ fruitlessInARow: 0 }));

/**
 * The stored payments among these references, by reference. Unless `fresh`, a long run of new references is expected to
 * go on: references are unique, so a wrong guess costs a second attempt and never a second payment.
 */
export async function knownPayments(
  context: Context,
  references: string[],
  fresh: boolean,
): Promise<Map<string, KnownPayment>> {
  const lookUps = lookUpsOf(context);
  if (!fresh && lookUps.fruitlessInARow >= TRUSTED_STREAK) return new Map();
  const { rows } = await sql<KnownPayment>`
    select id, gateway_ref, branch_id, method, amount, day, status, card_masked,
      case when booked_amount is not null then (
        select json_build_object('amount', amount_before, 'status', status_before) from corrections
        where payment_id = payments.id order by number limit 1
      ) end as uncorrected
    from payments
    where gateway_ref = any(${arrayOf('text', references)})`.execute(context.preparedDb);
  lookUps.fruitlessInARow = rows.length === 0 ? lookUps.fruitlessInARow + 1 : 0;
  return new Map(rows.map((payment) => [payment.gatewayRef, payment]));
}
