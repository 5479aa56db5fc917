import { type Day, type PayoutMode, STUCK_REFUND_MS } from '@merchant-payments/core';
import type { Page, ParsedInput, ProviderRefund, Refund } from '@merchant-payments/core/api';
import { sql } from 'kysely';
import { nameAt } from '@/domain/accounts/former-names';
import { REFUND_CHECK_STATUS } from '@/domain/checks/check-status';
import { modeOnDay, type PayoutPlace, payoutPlaceOf, settlementIdOn } from '@/domain/ledger/payout-of';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { inPeriod, matching } from '@/lib/database/filters';
import { newestFirst } from '@/lib/database/paging';
import { found } from '@/lib/errors';
import { EVERY_UNIT, type ProviderVisibility, type Visibility, within } from '@/lib/visibility';
import { IS_OPEN_REFUND } from './open';

/** The part of a Refund that is in its own row. */
export const REFUND_COLUMNS = [
  'refunds.id',
  'refunds.paymentId as transactionId',
  'refunds.branchId',
  'refunds.amount',
  'refunds.reason',
  'refunds.requestedBy',
  'refunds.approvedBy',
  'refunds.status',
  'refunds.bankRef',
  'refunds.failureCode',
  'refunds.failureReason',
  'refunds.day as date',
  'refunds.createdAt',
  'refunds.updatedAt',
  'refunds.sentAt',
  'refunds.settledAt',
  'refunds.returnedAt',
  'refunds.returnPayoutDay as returnPayoutDate',
  ...payoutPlaceOf('refunds'),
] as const;

// Few refunds are returned or approved, and a list should not pay for looking these up on every row.
const RETURN_PAYOUT_MODE = sql<PayoutMode | null>`case when return_payout_day is not null
  then ${modeOnDay(sql.ref('refunds.unitId'), sql.ref('returnPayoutDay'))} end`;
const APPROVER_NAME = sql<string | null>`case when refunds.approved_by is not null
  then ${nameAt('refunds.approvedBy', 'refunds.createdAt')} end`;

export function selectRefunds(db: Db, visible: ProviderVisibility) {
  return db
    .selectFrom('refunds')
    .innerJoin('payments', 'payments.id', 'refunds.paymentId')
    .select(REFUND_COLUMNS)
    .select(['payments.orderId', 'payments.gatewayRef', 'payments.method', 'payments.cardMasked'])
    .select([
      nameAt('refunds.requestedBy', 'refunds.createdAt').as('requestedByName'),
      REFUND_CHECK_STATUS.as('checkStatus'),
    ])
    .select([RETURN_PAYOUT_MODE.as('returnPayoutMode'), APPROVER_NAME.as('approvedByName')])
    .where(within(visible, 'refunds'));
}

function selectForProvider(db: Db, visible: ProviderVisibility) {
  return selectRefunds(db, visible)
    .innerJoin('branches', 'branches.id', 'refunds.branchId')
    .select(['branches.mid', 'attempts', 'nextAttemptAt', 'lastProblem', 'outcomeNote']);
}

interface RefundPlaces extends PayoutPlace {
  returnPayoutDate: Day | null;
  returnPayoutMode: PayoutMode | null;
}
type PayoutIds = Pick<Refund, 'settlementId' | 'returnSettlementId'>;

function withPayoutIds<Row extends RefundPlaces>(row: Row): Row & PayoutIds {
  return Object.assign(row, {
    settlementId: settlementIdOn(row, row.payoutDate, row.payoutMode),
    returnSettlementId: settlementIdOn(row, row.returnPayoutDate, row.returnPayoutMode),
  });
}

export function withSettlementIds<Row extends RefundPlaces>(page: Page<Row>): Page<Row & PayoutIds> {
  return { ...page, items: page.items.map(withPayoutIds) };
}

export async function readRefund(db: Db, visible: Visibility, id: string): Promise<Refund> {
  return withPayoutIds(
    found(await selectRefunds(db, visible).where('refunds.id', '=', id).executeTakeFirst()),
  );
}

/** Newest first. */
export async function refundsOfPayment(db: Db, visible: Visibility, paymentId: string): Promise<Refund[]> {
  const refunds = await selectRefunds(db, visible)
    .where('refunds.paymentId', '=', paymentId)
    .orderBy('refunds.createdAt', 'desc')
    .orderBy('refunds.id', 'desc')
    .execute();
  return refunds.map(withPayoutIds);
}

export async function readProviderRefund(db: Db, id: string): Promise<ProviderRefund> {
  return withPayoutIds(
    found(await selectForProvider(db, EVERY_UNIT).where('refunds.id', '=', id).executeTakeFirst()),
  );
}

export function listProviderRefunds(
  { db, clock }: Context,
  visible: ProviderVisibility,
  query: ParsedInput<'GET /provider/refunds'>['query'],
): Promise<Page<ProviderRefund>> {
  const { status, stuck } = query;
  const refunds = selectForProvider(db, visible)
    .where(inPeriod('refunds.day', query))
    .where(matching({ 'refunds.status': status }))
    .$if(stuck, (all) =>
      all.where(IS_OPEN_REFUND).where('refunds.createdAt', '<', clock.after(-STUCK_REFUND_MS).toISOString()),
    );
  return newestFirst(refunds, query, 'refunds').then(withSettlementIds);
}
