import type { CheckStatus } from '@merchant-payments/core';
import { type RawBuilder, sql } from 'kysely';

// Reads back what the check stored. The rule itself is `checkReference` in core.

/** The condition on `checked_totals seen` that finds what the check last saw of a payment's group. */
export function seenOf(paymentAlias: string): RawBuilder<boolean> {
  const payment = sql.table(paymentAlias);
  return sql`seen.covered and (seen.unit_id, seen.day, seen.branch_id, seen.method)
    = (${payment}.unit_id, ${payment}.day, ${payment}.branch_id, ${payment}.method)`;
}

/**
 * The checkStatus of the row of `payments` that has this alias: its exception, else the presumed status.
 * A match holds only for the revision that the check saw.
 * The exceptions are asked with EXISTS, which PostgreSQL hashes once when the query has many rows.
 * Such a query does better to join `checked_totals seen` on `seenOf`, and pass `seen.revision`.
 */
export function checkStatusOf(
  paymentAlias: string,
  seenRevision = sql`(select seen.revision from checked_totals seen where ${seenOf(paymentAlias)})`,
): RawBuilder<CheckStatus> {
  const payment = sql.table(paymentAlias);
  const hasException = (condition: RawBuilder<unknown>): RawBuilder<boolean> =>
    sql`exists (select from check_exceptions exception where exception.payment_id = ${payment}.id and ${condition})`;
  return sql`case
    when ${hasException(sql`true`)} then case
      when ${hasException(sql`exception.status = 'mismatched'`)} then 'mismatched'
      when ${hasException(sql`exception.status = 'matched' and exception.revision = ${payment}.revision`)} then 'matched'
      else 'unchecked'
    end
    when ${payment}.status <> 'pending' and ${payment}.revision <= ${seenRevision} then 'matched'
    else 'unchecked'
  end`;
}

/** The checkStatus of a row of `refunds`. One that has not succeeded is unchecked. */
export const REFUND_CHECK_STATUS = sql<CheckStatus>`coalesce(
  (select status from checked_refunds where refund_id = refunds.id), 'unchecked')`;
