import type { Transaction } from '@merchant-payments/core/api';
import { type SelectQueryBuilder, sql } from 'kysely';
import { checkStatusOf } from '@/domain/checks/check-status';
import { ofFinalPayout, type PayoutPlace, payoutPlaceOf, withSettlementId } from '@/domain/ledger/payout-of';
import { PAYMENT_FEE_VAT } from '@/domain/ledger/vat';
import { PAYMENT_NET } from '@/domain/payments/captured';
import type { Db } from '@/lib/database/connect';
import type { Tables } from '@/lib/database/tables';
import { type Visibility, within } from '@/lib/visibility';
import { opaque, withoutIndex } from './conditions';

/** The visible payments among these ids, newest first. */
export function selectTransactions(
  db: Db,
  visible: Visibility,
  ids: string[],
): SelectQueryBuilder<Tables, 'payments', Omit<Transaction, 'settlementId'> & PayoutPlace> {
  return db
    .selectFrom('payments')
    .select(['id', 'branchId', 'orderId', 'gatewayRef', 'method', 'amount', 'fee', 'refundedAmount'])
    .select([
      'status',
      'failureCode',
      'cardMasked',
      'createdAt',
      PAYMENT_FEE_VAT.as('feeVat'),
      PAYMENT_NET.as('net'),
    ])
    .select(payoutPlaceOf('payments'))
    .select(ofFinalPayout('payments', 'paid_at').as('settledAt'))
    .select(checkStatusOf('payments').as('checkStatus'))
    .where(sql<boolean>`id = any(${opaque(ids, 'uuid[]')}::uuid[])`)
    .where(withoutIndex(within(visible, 'payments')))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc');
}

/** The same, as the API states them. */
export async function readTransactions(db: Db, visible: Visibility, ids: string[]): Promise<Transaction[]> {
  if (ids.length === 0) return [];
  return (await selectTransactions(db, visible, ids).execute()).map(withSettlementId);
}
