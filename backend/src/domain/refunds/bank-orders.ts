import { type RawBuilder, sql } from 'kysely';

function isoTime(column: string): RawBuilder<string> {
  return sql`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

const ABOUT_PAYMENT = sql`
  'mid', branches.mid, 'method', payments.method, 'orderId', payments.order_id,
  'paymentAmount', payments.amount, 'paymentCreatedAt', ${isoTime('payments.created_at')}`;

// Each is kept from the first attempt on, because a payment can be corrected between two repeats.

export const REFUND_ORDER = sql`coalesce(refunds.bank_order, jsonb_build_object(
  ${ABOUT_PAYMENT}, 'gatewayRef', payments.gateway_ref, 'amount', refunds.amount,
  'requestedAt', ${isoTime('refunds.created_at')}, 'requestedBy', refunds.requested_by))`;

export const REVERSAL_ORDER = sql`coalesce(reversals.bank_order, jsonb_build_object(
  ${ABOUT_PAYMENT}, 'amount', payments.amount, 'requestedAt', ${isoTime('reversals.ordered_at')}))`;
