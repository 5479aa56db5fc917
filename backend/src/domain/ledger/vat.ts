import { type RawBuilder, sql } from 'kysely';

/** `feeVatOf` of core, in whole numbers. Null where the percent is. */
export function feeVatSql(
  fee: RawBuilder<unknown>,
  vatPercent: RawBuilder<unknown>,
): RawBuilder<number | null> {
  const divisor = sql`(10000 + (${vatPercent} * 100)::bigint)`;
  return sql`(${fee} - (${fee}::bigint * 20000 + ${divisor}) / (2 * ${divisor}))`;
}

export const PAYMENT_FEE_VAT = feeVatSql(sql`payments.fee`, sql`payments.vat_percent`);
