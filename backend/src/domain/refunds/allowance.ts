import { limitLeft, mayRefundAt, type Refunder } from '@merchant-payments/core';
import type { RefundAllowance } from '@merchant-payments/core/api';
import { sql } from 'kysely';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import type { Viewer, Visibility } from '@/lib/visibility';

const REFUNDER_COLUMNS = ['id', 'role', 'branchId', 'canRefund', 'active', 'refundLimit'] as const;

/** A user's rights as they are at this moment. */
export function readRefunder(db: Db, id: string): Promise<Refunder> {
  return db.selectFrom('users').select(REFUNDER_COLUMNS).where('id', '=', id).executeTakeFirstOrThrow();
}

export async function dailyLimitOf(
  { db, clock }: Context,
  userId: string,
): Promise<Pick<RefundAllowance, 'limit' | 'left'>> {
  const { limit, used } = await db
    .selectFrom('users')
    .select(['refundLimit as limit', sql<number>`requested_alone(id, ${clock.now()})`.as('used')])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return { limit, left: limitLeft(limit, used) };
}

export async function readAllowance(
  context: Context,
  viewer: Viewer,
  visible: Visibility,
): Promise<RefundAllowance> {
  const colleagues = await context.db
    .selectFrom('users')
    .select([...REFUNDER_COLUMNS, 'name'])
    .where('unitId', '=', visible.unitId)
    .where('id', '<>', viewer.id)
    .where('passwordHash', 'is not', null)
    .orderBy('name')
    .execute();
  const approvers = colleagues.filter((colleague) => mayRefundAt(colleague, visible.branchId));
  return { ...(await dailyLimitOf(context, viewer.id)), approvers };
}
