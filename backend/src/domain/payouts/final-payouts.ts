import {
  ALL_TERMS,
  type Day,
  type Payout,
  type PayoutLine,
  type PayoutStatus,
} from '@merchant-payments/core';
import { type RawBuilder, sql } from 'kysely';
import { LINE_AMOUNT_DUE, termFields } from '@/domain/ledger/terms';
import type { Db } from '@/lib/database/connect';
import { EVERY_UNIT, type ProviderVisibility, type Visibility, within } from '@/lib/visibility';

/** A running payout has none of the optional fields. */
export interface AnyPayout extends Payout {
  closedAt?: string;
  /** Its live transfer, of which the rest are copies. */
  transferId?: string | null;
  paidAt?: string | null;
  paidOn?: Day | null;
  bankRef?: string | null;
}

export function statusOf(payout: AnyPayout): PayoutStatus {
  if (payout.paidAt) return 'paid';
  return payout.amountDue < 0 ? 'held' : 'expected';
}

export const HAS_STATUS: Record<PayoutStatus, RawBuilder<boolean>> = {
  paid: sql`payouts.paid_at is not null`,
  held: sql`payouts.amount_due < 0`,
  expected: sql`(payouts.paid_at is null and payouts.amount_due >= 0)`,
};

export function finalPayouts(db: Db, visible: ProviderVisibility) {
  const lines = sql<PayoutLine[]>`(
    select json_agg(json_build_object(
      'branchId', branch_id, ${termFields(ALL_TERMS)}, 'carriedFromDay', carried_from_day) order by branch_id)
    from payout_lines where payout_id = payouts.id)`;
  const payouts = db.selectFrom('payouts').selectAll().select(lines.as('lines'));
  return visible === EVERY_UNIT ? payouts : payouts.where(hasVisibleLine(visible));
}

/** What a payout's visible lines come to. Null if it has none. */
export function visibleAmountDue(visible: Visibility): RawBuilder<number | null> {
  return visible.branchId === null
    ? sql`payouts.amount_due`
    : sql`(select ${LINE_AMOUNT_DUE} from payout_lines
        where payout_id = payouts.id and day = payouts.day and ${within(visible, 'payout_lines')})`;
}

/** A payout is visible when one of its lines is. Each has one, so a whole unit's need not be looked up. */
export function hasVisibleLine(visible: Visibility): RawBuilder<boolean> {
  const isOfUnit = sql<boolean>`payouts.unit_id = ${visible.unitId}`;
  if (visible.branchId === null) return isOfUnit;
  return sql`(${isOfUnit} and exists (
    select from payout_lines
    where payout_id = payouts.id and payout_lines.day = payouts.day and ${within(visible, 'payout_lines')}))`;
}
