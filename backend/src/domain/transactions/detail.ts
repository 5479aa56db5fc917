import { mayRefund, refundableAmount, refundObstacle } from '@merchant-payments/core';
import type { TransactionDetail } from '@merchant-payments/core/api';
import { type RawBuilder, sql } from 'kysely';
import { discrepanciesOfPayment } from '@/domain/checks/discrepancies';
import { ofFinalPayout, withSettlementId } from '@/domain/ledger/payout-of';
import { refundsOfPayment } from '@/domain/refunds/read';
import type { Context } from '@/lib/context';
import { inSnapshot } from '@/lib/database/snapshot';
import { found } from '@/lib/errors';
import type { Viewer, Visibility } from '@/lib/visibility';
import { otherAttempts } from './attempts';
import { selectTransactions } from './select';
import { timelineOf } from './timeline';

const FURTHER_COLUMNS = [
  sql<boolean>`day < (select payouts_from from ledgers where unit_id = payments.unit_id)`.as('history'),
  sql<boolean>`coalesce(payout_day > day, false)`.as('late'),
  ofFinalPayout('payments', 'bank_ref').as('payoutBankRef'),
  timeIn('payment_conflicts', 'reported_at').as('conflictAt'),
  timeIn('reversals', 'ordered_at').as('reversalOrderedAt'),
  timeIn('reversals', 'accepted_at').as('reversedAt'),
] as const;

function timeIn(table: string, column: string): RawBuilder<string | null> {
  return sql`(select ${sql.id(column)} from ${sql.id(table)} where payment_id = payments.id)`;
}

/** Read from one snapshot, so that the payment and its refunds agree even while a refund is settling. */
export function transactionDetail(
  { db, clock }: Context,
  { viewer, visible }: { viewer: Viewer; visible: Visibility },
  id: string,
): Promise<TransactionDetail> {
  return inSnapshot(db, async (snapshot) => {
    const row = found(
      await selectTransactions(snapshot, visible, [id])
        .select(['ratePermille', 'fixedFee', 'vatPercent'])
        .select(['firstStatus', 'decidedAt', 'cancelledAt'])
        .select(FURTHER_COLUMNS)
        .executeTakeFirst(),
    );
    const payment = withSettlementId(row);
    const refunds = await refundsOfPayment(snapshot, visible, id);
    const obstacle = mayRefund(viewer) ? refundObstacle({ ...payment, refunds }, clock.now()) : 'forbidden';
    return {
      ...payment,
      refundable: refundableAmount(payment),
      canRefund: obstacle === undefined,
      refundObstacle: obstacle ?? null,
      timeline: timelineOf(payment, refunds),
      refunds,
      discrepancies: await discrepanciesOfPayment(snapshot, visible, id),
      otherAttempts: await otherAttempts(snapshot, visible, payment),
    };
  });
}
