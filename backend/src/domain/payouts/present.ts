import { payoutFigures, type PayoutLine } from '@merchant-payments/core';
import type { Settlement } from '@merchant-payments/core/api';
import { sees, type Visibility, wholeUnit } from '@/lib/visibility';
import type { Arrivals } from './arrival';
import { type AnyPayout, statusOf } from './final-payouts';

export function visibleLines(payout: AnyPayout, visible: Visibility): PayoutLine[] {
  return payout.lines.filter((line) => sees(visible, line.branchId));
}

export function isVisible(payout: AnyPayout, visible: Visibility): boolean {
  return visibleLines(payout, visible).length > 0;
}

/** The figures are those of the visible lines, and the status and dates are the whole payout's. */
export function present(
  payout: AnyPayout,
  arrivals: Arrivals,
  visible = wholeUnit(payout.unitId),
): Settlement {
  return {
    id: payout.id,
    unitId: payout.unitId,
    scope: payout.branchId === null ? 'hq' : 'branch',
    branchId: payout.branchId,
    periodDate: payout.day,
    ...payoutFigures(visibleLines(payout, visible)),
    status: statusOf(payout),
    final: payout.closedAt !== undefined,
    partOfAggregate: payout.branchId === null && visible.branchId !== null,
    ...arrivals.of(payout),
    transferId: payout.transferId ?? null,
    paidAt: payout.paidAt ?? null,
    paidOn: payout.paidOn ?? null,
    bankRef: payout.bankRef ?? null,
  };
}
