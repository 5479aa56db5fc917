import { CAPTURED_STATUSES } from '@merchant-payments/core';
import { sql } from 'kysely';

/** `isCaptured` of core, for a row of `payments`. */
export const IS_CAPTURED = sql<boolean>`payments.status in (${sql.join(CAPTURED_STATUSES.map((status) => sql.lit(status)))})`;

export const PAYMENT_NET = sql<number>`case when ${IS_CAPTURED} then payments.amount - payments.fee else 0 end`;

/** What a payment's payout holds of it, which no correction or repricing changes. */
export const BOOKED_AMOUNT = sql<number>`coalesce(payments.booked_amount, payments.amount)`;
export const BOOKED_FEE = sql<number>`coalesce(payments.booked_fee, payments.fee)`;
