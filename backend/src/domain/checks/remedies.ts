import type { Day, PayoutMode, RemedyKind } from '@merchant-payments/core';
import type { Discrepancy } from '@merchant-payments/core/api';
import { sql } from 'kysely';
import { modeOnDay, withSettlementId } from '@/domain/ledger/payout-of';

type Correction = NonNullable<Discrepancy['correction']>;

interface Remedy extends Pick<Correction, 'reason' | 'createdAt' | 'before' | 'after' | 'difference'> {
  unitId: string;
  branchId: string;
  payoutDate: Day | null;
  payoutMode: PayoutMode | null;
}

/** What ended a row of `discrepancies`. A correction of history has no entry, so corrections are read directly. */
export const REMEDY = sql<Remedy | null>`case when discrepancies.remedy_id is not null then (
  select json_build_object(
    'reason', reason, 'createdAt', created_at, 'before', before, 'after', after, 'difference', difference,
    'unitId', unit_id, 'branchId', branch_id, 'payoutDate', payout_day,
    'payoutMode', ${modeOnDay(sql`remedy.unit_id`, sql`remedy.payout_day`)})
  from (
    select unit_id, branch_id, reason, created_at, payout_day, difference,
      json_build_object('status', status_before, 'amount', amount_before, 'fee', fee_before) as before,
      json_build_object('status', status_after, 'amount', amount_after, 'fee', fee_after) as after
    from corrections where id = discrepancies.remedy_id
    union all
    select unit_id, branch_id, reason, created_at, payout_day, amount, null, null
    from entries where (cause_id, kind) = (discrepancies.remedy_id, discrepancies.remedy_kind) and kind <> 'correction'
  ) remedy
) end`;

interface Remedied {
  remedyId: string | null;
  remedyKind: RemedyKind | null;
  remedy: Remedy | null;
}

export function toCorrection({ remedyId, remedyKind, remedy }: Remedied): Correction | null {
  if (!remedyId || !remedyKind || !remedy) return null;
  const createdAt = new Date(remedy.createdAt).toISOString();
  return { ...withSettlementId(remedy), id: remedyId, kind: remedyKind, createdAt };
}
