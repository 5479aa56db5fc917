import type { CheckStatus } from '@merchant-payments/core';
import { type RawBuilder, sql } from 'kysely';

/** The condition on `checked_totals seen` that finds what the check last saw of a payment's group. */
export function seenOf(paymentAlias: string): RawBuilder<boolean> {
  const payment = sql.table(paymentAlias);
  return sql`seen.covered and (seen.unit_id, seen.day, seen.branch_id, seen.method)
    = (${payment}.unit_id, ${payment}.day, ${payment}.branch_id, ${payment}.method)`;
}

/**
 * The checkStatus of the row of `payments` that has this alias. It is derived, so the check never rewrites a payment.
 * The exceptions are asked with EXISTS, which PostgreSQL hashes once when the query has many rows.
 * Such a query does better to join `checked_totals seen` on `seenOf`, and pass `seen.revision`.
 */
export function checkStatusOf(
  paymentAlias: string,
  seenRevision = sql`(select seen.revision from checked_totals seen where ${seenOf(paymentAlias)})`,
): RawBuilder<CheckStatus> {
  const payment = sql.table(paymentAlias);
  const isException = (status: CheckStatus): RawBuilder<boolean> => sql`exists (
    select from check_exceptions
    where check_exceptions.payment_id = ${payment}.id and check_exceptions.status = ${sql.lit(status)}
  )`;
  return sql`case
    when ${payment}.status = 'pending' then 'unchecked'
    when ${isException('mismatched')} then 'mismatched'
    when ${payment}.revision <= ${seenRevision} or ${isException('matched')} then 'matched'
    else 'unchecked'
  end`;
}
