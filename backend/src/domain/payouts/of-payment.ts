import type { PayoutMode } from '@merchant-payments/core';
import { type Expression, type RawBuilder, sql } from 'kysely';

export function modeOnDay(unitId: Expression<unknown>, day: Expression<unknown>): RawBuilder<PayoutMode> {
  return sql`(
    select mode from payout_modes where payout_modes.unit_id = ${unitId} and from_day <= ${day}
    order by from_day desc limit 1)`;
}

/** `payoutId` of core, in SQL. */
function payoutIdOf(
  unitId: Expression<unknown>,
  branchId: Expression<unknown>,
  day: Expression<unknown>,
): RawBuilder<string | null> {
  const owner = sql`case ${modeOnDay(unitId, day)} when 'hq_aggregate' then ${unitId} else ${branchId} end`;
  return sql`(left((${owner})::text, 28) || to_char(${day}, 'YYYYMMDD'))::uuid`;
}

interface PayoutColumns {
  settlementId: RawBuilder<string | null>;
  settledAt: RawBuilder<string | null>;
  bankRef: RawBuilder<string | null>;
}

/** The payout of a payment or refund row. For many rows, join payout_lines on (branch_id, day) instead. */
export function payoutColumnsOf(alias: string): PayoutColumns {
  const [unitId, branchId, day] = [
    sql.id(alias, 'unit_id'),
    sql.id(alias, 'branch_id'),
    sql.id(alias, 'payout_day'),
  ];
  const ofFinalPayout = (column: string): RawBuilder<string | null> => sql`(
    select ${sql.id('payouts', column)} from payout_lines join payouts on payouts.id = payout_lines.payout_id
    where payout_lines.branch_id = ${branchId} and payout_lines.day = ${day})`;
  return {
    settlementId: payoutIdOf(unitId, branchId, day),
    settledAt: ofFinalPayout('paid_at'),
    bankRef: ofFinalPayout('bank_ref'),
  };
}
