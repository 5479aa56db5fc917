import { type Day, payoutIdOf, type PayoutMode } from '@merchant-payments/core';
import { type AliasedRawBuilder, type Expression, type RawBuilder, sql } from 'kysely';

export function modeOnDay(unitId: Expression<unknown>, day: Expression<unknown>): RawBuilder<PayoutMode> {
  return sql`(
    select mode from payout_modes where payout_modes.unit_id = ${unitId} and from_day <= ${day}
    order by from_day desc limit 1)`;
}

/** A row's place in the payouts. The last two are null for a row that is in none. */
export interface PayoutPlace {
  unitId: string;
  branchId: string;
  payoutDate: Day | null;
  payoutMode: PayoutMode | null;
}

type PlaceColumn<Name extends keyof PayoutPlace> = AliasedRawBuilder<PayoutPlace[Name], Name>;

/** What `withSettlementId` needs of a payment, refund or entry, apart from its `branchId`. */
export function payoutPlaceOf(
  table: string,
): [PlaceColumn<'unitId'>, PlaceColumn<'payoutDate'>, PlaceColumn<'payoutMode'>] {
  const [unitId, day] = [sql.id(table, 'unit_id'), sql.id(table, 'payout_day')];
  return [
    sql<string>`${unitId}`.as('unitId'),
    sql<Day | null>`${day}`.as('payoutDate'),
    sql<PayoutMode | null>`${modeOnDay(unitId, day)}`.as('payoutMode'),
  ];
}

export function settlementIdOn(
  row: Pick<PayoutPlace, 'unitId' | 'branchId'>,
  day: Day | null,
  mode: PayoutMode | null,
): string | null {
  return day && mode && payoutIdOf(row, day, mode);
}

export function withSettlementId<Row extends PayoutPlace>(row: Row): Row & { settlementId: string | null } {
  return Object.assign(row, { settlementId: settlementIdOn(row, row.payoutDate, row.payoutMode) });
}

/** A column of a row's payout, once that is final. For many rows, join payout_lines on (branch_id, day) instead. */
export function ofFinalPayout(table: string, column: 'paid_at' | 'bank_ref'): RawBuilder<string | null> {
  return sql`(
    select ${sql.id('payouts', column)} from payout_lines join payouts on payouts.id = payout_lines.payout_id
    where payout_lines.branch_id = ${sql.id(table, 'branch_id')} and payout_lines.day = ${sql.id(table, 'payout_day')})`;
}
