import { addDays, dayOf, daysOf, searchKey } from '@merchant-payments/core';
import type { Transaction } from '@merchant-payments/core/api';
import { sql } from 'kysely';
import type { Db } from '@/lib/database/connect';
import type { Visibility } from '@/lib/visibility';
import { equals, opaque, withoutIndex } from './conditions';
import { readTransactions } from './select';

/** Shops use order IDs again, so one that is further away in time is another order. */
const SAME_ORDER_DAYS = 30;
const MAX_ATTEMPTS_SHOWN = 20;

/** The branch's other payments with the same order ID: the nearest in time, listed newest first. */
export async function otherAttempts(
  db: Db,
  visible: Visibility,
  payment: Transaction,
): Promise<Transaction[]> {
  const { id, orderId, branchId, createdAt } = payment;
  const day = dayOf(createdAt);
  const days = daysOf({ from: addDays(day, -SAME_ORDER_DAYS), to: addDays(day, SAME_ORDER_DAYS) });
  const nearest = await db
    .selectFrom('payments')
    .select('id')
    .where(sql<boolean>`day = any(${opaque(days, 'date[]')}::date[])`)
    .where('unitId', '=', visible.unitId)
    .where(equals('orderKey', searchKey(orderId)))
    .where(withoutIndex(sql`order_id = ${orderId} and branch_id = ${branchId} and id <> ${id}`))
    .orderBy(sql`abs(extract(epoch from created_at - ${createdAt}::timestamptz))`)
    .limit(MAX_ATTEMPTS_SHOWN)
    .execute();
  const ids = nearest.map((attempt) => attempt.id);
  return readTransactions(db, visible, ids);
}
