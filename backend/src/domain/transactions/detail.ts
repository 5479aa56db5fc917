import { mayRefund, refundableAmount, refundObstacle, type ReportedStatus } from '@merchant-payments/core';
import type { TransactionDetail } from '@merchant-payments/core/api';
import { type RawBuilder, sql } from 'kysely';
import { chargebacksOfPayment } from '@/domain/chargebacks/read';
import { discrepanciesOfPayment } from '@/domain/checks/discrepancies';
import { correctionsOfPayment } from '@/domain/corrections/read';
import { feeChangesOfPayment } from '@/domain/fees/read-repricings';
import { ofFinalPayout, withSettlementId } from '@/domain/ledger/payout-of';
import { meaningOfFailure } from '@/domain/payments/failure-codes';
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
  sql<boolean>`coalesce(payout_day > day and booked_amount is distinct from 0, false)`.as('late'),
  sql<boolean>`cancel_after is not null`.as('awaitsCancellation'),
  ofFinalPayout('payments', 'bank_ref').as('payoutBankRef'),
  sql<boolean>`booked_amount is not null`.as('isRestated'),
  sql<boolean>`exists (select from chargebacks where payment_id = payments.id)`.as('hasChargebacks'),
  valueIn<ReportedStatus>('payment_conflicts', 'reported_status').as('conflictingStatus'),
  valueIn('payment_conflicts', 'reported_at').as('conflictAt'),
  valueIn('reversals', 'ordered_at').as('reversalOrderedAt'),
  valueIn('reversals', 'accepted_at').as('reversedAt'),
] as const;

function valueIn<Value = string>(table: string, column: string): RawBuilder<Value | null> {
  return sql`(select ${sql.id(column)} from ${sql.id(table)} where payment_id = payments.id)`;
}

/**
 * Read from one snapshot, so that the payment and its refunds agree even while a refund is settling.
 * Without a viewer it is the provider who asks.
 */
export function transactionDetail(
  { db, clock }: Context,
  { viewer, visible }: { viewer?: Viewer; visible: Visibility },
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
    const payment = {
      ...withSettlementId(row),
      refunds: await refundsOfPayment(snapshot, visible, id),
      corrections: row.isRestated ? await correctionsOfPayment(snapshot, visible, id) : [],
      feeChanges: row.isRestated ? await feeChangesOfPayment(snapshot, visible, id) : [],
      chargebacks: row.hasChargebacks ? await chargebacksOfPayment(snapshot, visible, id, clock.today()) : [],
    };
    const hasFailed = row.status === 'failed' || (row.status === 'cancelled' && row.failureCode !== null);
    const obstacle = !viewer || mayRefund(viewer) ? refundObstacle(payment, clock.now()) : 'forbidden';
    return {
      ...payment,
      failure: hasFailed ? await meaningOfFailure(snapshot, row.failureCode) : null,
      refundable: refundableAmount(payment),
      canRefund: obstacle === undefined,
      refundObstacle: obstacle ?? null,
      timeline: timelineOf(payment),
      discrepancies: await discrepanciesOfPayment(snapshot, visible, id),
      otherAttempts: await otherAttempts(snapshot, visible, payment),
    };
  });
}
