import type { Refund } from '@merchant-payments/core/api';
import type { Db } from '@/lib/database/connect';
import { type Visibility, within } from '@/lib/visibility';

/** Refunds of every unit, as the API states them. */
function selectAllRefunds(db: Db) {
  return db
    .selectFrom('refunds')
    .innerJoin('payments', 'payments.id', 'refunds.paymentId')
    .innerJoin('users', 'users.id', 'refunds.requestedBy')
    .select([
      'refunds.id',
      'refunds.paymentId as transactionId',
      'refunds.branchId',
      'payments.orderId',
      'payments.gatewayRef',
      'payments.method',
      'payments.cardMasked',
      'refunds.amount',
      'refunds.reason',
      'refunds.requestedBy',
      'users.name as requestedByName',
      'refunds.status',
      'refunds.bankRef',
      'refunds.failureReason',
      'refunds.day as date',
      'refunds.payoutDay as payoutDate',
      'refunds.createdAt',
      'refunds.updatedAt',
      'refunds.sentAt',
      'refunds.settledAt',
    ]);
}

function selectRefunds(db: Db, visible: Visibility) {
  return selectAllRefunds(db).where(within(visible, 'refunds'));
}

/** Newest first. */
export function refundsOfPayment(db: Db, visible: Visibility, paymentId: string): Promise<Refund[]> {
  return selectRefunds(db, visible)
    .where('refunds.paymentId', '=', paymentId)
    .orderBy('refunds.createdAt', 'desc')
    .orderBy('refunds.id', 'desc')
    .execute();
}
