import type { Transaction } from '@merchant-payments/core/api';
import { type SelectQueryBuilder, sql } from 'kysely';
import { checkStatusOf } from '@/domain/checks/check-status';
import { PAYMENT_NET } from '@/domain/payments/captured';
import { payoutColumnsOf } from '@/domain/payouts/of-payment';
import type { Db } from '@/lib/database/connect';
import type { Tables } from '@/lib/database/tables';
import { type Visibility, within } from '@/lib/visibility';
import { opaque, withoutIndex } from './conditions';

const { settlementId, settledAt } = payoutColumnsOf('payments');

/** The visible payments among these ids, newest first, as the API states them. */
export function selectTransactions(
  db: Db,
  visible: Visibility,
  ids: string[],
): SelectQueryBuilder<Tables, 'payments', Transaction> {
  return db
    .selectFrom('payments')
    .select(['id', 'branchId', 'orderId', 'gatewayRef', 'method', 'amount', 'fee', 'refundedAmount'])
    .select(['status', 'failureCode', 'cardMasked', 'createdAt', PAYMENT_NET.as('net')])
    .select([settlementId.as('settlementId'), settledAt.as('settledAt')])
    .select(checkStatusOf('payments').as('checkStatus'))
    .where(sql<boolean>`id = any(${opaque(ids, 'uuid[]')}::uuid[])`)
    .where(withoutIndex(within(visible, 'payments')))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc');
}
