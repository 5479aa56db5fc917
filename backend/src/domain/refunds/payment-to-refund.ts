import type { RefundablePayment } from '@merchant-payments/core';
import type { Refund } from '@merchant-payments/core/api';
import { sql } from 'kysely';
import { DISPUTES } from '@/domain/chargebacks/disputes';
import type { Db } from '@/lib/database/connect';
import { found } from '@/lib/errors';
import { type Visibility, within } from '@/lib/visibility';
import { IS_OPEN_REFUND } from './open';

export type PaymentToRefund = RefundablePayment &
  Pick<Refund, 'branchId' | 'orderId' | 'gatewayRef' | 'method' | 'cardMasked'>;

export async function readPaymentToRefund(db: Db, visible: Visibility, id: string): Promise<PaymentToRefund> {
  const payment = await db
    .selectFrom('payments')
    .select(['branchId', 'orderId', 'gatewayRef', 'method', 'cardMasked'])
    .select(['status', 'amount', 'refundedAmount', 'createdAt'])
    .select(
      sql<PaymentToRefund['refunds']>`(
        select coalesce(json_agg(json_build_object('status', status)), '[]')
        from refunds where payment_id = payments.id and ${IS_OPEN_REFUND}
      )`.as('refunds'),
    )
    .select(DISPUTES)
    .where(within(visible, 'payments'))
    .where('id', '=', id)
    .executeTakeFirst();
  return found(payment);
}
