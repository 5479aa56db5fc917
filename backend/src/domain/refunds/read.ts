import { OPEN_REFUND_STATUSES, STUCK_REFUND_MS } from '@merchant-payments/core';
import type { Page, ParsedInput, ProviderRefund, Refund } from '@merchant-payments/core/api';
import { payoutColumnsOf } from '@/domain/payouts/of-payment';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { inPeriod, matching } from '@/lib/database/filters';
import { newestFirst } from '@/lib/database/paging';
import { found } from '@/lib/errors';
import { type Viewer, type Visibility, within } from '@/lib/visibility';

/** The part of a Refund that is in its own row. */
export const REFUND_COLUMNS = [
  'refunds.id',
  'refunds.paymentId as transactionId',
  'refunds.branchId',
  'refunds.amount',
  'refunds.reason',
  'refunds.requestedBy',
  'refunds.status',
  'refunds.bankRef',
  'refunds.failureReason',
  'refunds.day as date',
  'refunds.payoutDay as payoutDate',
  'refunds.createdAt',
  'refunds.updatedAt',
  'refunds.sentAt',
  'refunds.settledAt',
] as const;

function selectFromAnyUnit(db: Db) {
  return db
    .selectFrom('refunds')
    .innerJoin('payments', 'payments.id', 'refunds.paymentId')
    .innerJoin('users', 'users.id', 'refunds.requestedBy')
    .select(REFUND_COLUMNS)
    .select(['payments.orderId', 'payments.gatewayRef', 'payments.method', 'payments.cardMasked'])
    .select(['users.name as requestedByName', payoutColumnsOf('refunds').settlementId.as('settlementId')]);
}

function selectRefunds(db: Db, visible: Visibility) {
  return selectFromAnyUnit(db).where(within(visible, 'refunds'));
}

function selectForProvider(db: Db) {
  return selectFromAnyUnit(db)
    .innerJoin('branches', 'branches.id', 'refunds.branchId')
    .select(['refunds.unitId', 'branches.mid', 'attempts', 'nextAttemptAt', 'lastProblem', 'outcomeNote']);
}

export async function readRefund(db: Db, visible: Visibility, id: string): Promise<Refund> {
  return found(await selectRefunds(db, visible).where('refunds.id', '=', id).executeTakeFirst());
}

/** Newest first. */
export function refundsOfPayment(db: Db, visible: Visibility, paymentId: string): Promise<Refund[]> {
  return selectRefunds(db, visible)
    .where('refunds.paymentId', '=', paymentId)
    .orderBy('refunds.createdAt', 'desc')
    .orderBy('refunds.id', 'desc')
    .execute();
}

export function listRefunds(
  db: Db,
  viewer: Viewer,
  visible: Visibility,
  query: ParsedInput<'GET /refunds'>['query'],
): Promise<Page<Refund>> {
  const { status, idempotencyKey } = query;
  const refunds = selectRefunds(db, visible)
    .where(inPeriod('refunds.day', query))
    .where(matching({ 'refunds.status': status, idempotencyKey, requestedBy: idempotencyKey && viewer.id }));
  return newestFirst(refunds, query, 'refunds');
}

export async function readProviderRefund(db: Db, id: string): Promise<ProviderRefund> {
  return found(await selectForProvider(db).where('refunds.id', '=', id).executeTakeFirst());
}

export function listProviderRefunds(
  { db, clock }: Context,
  query: ParsedInput<'GET /provider/refunds'>['query'],
): Promise<Page<ProviderRefund>> {
  const { unitId, status, stuck } = query;
  const refunds = selectForProvider(db)
    .where(inPeriod('refunds.day', query))
    .where(matching({ 'refunds.unitId': unitId, 'refunds.status': status }))
    .$if(stuck, (all) =>
      all
        .where('refunds.status', 'in', OPEN_REFUND_STATUSES)
        .where('refunds.createdAt', '<', clock.after(-STUCK_REFUND_MS).toISOString()),
    );
  return newestFirst(refunds, query, 'refunds');
}
