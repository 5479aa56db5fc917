import { type ChargebackStatus, chargebackStatus, type Day, expected } from '@merchant-payments/core';
import { type CallReply, id as idField, type ProviderChargeback } from '@merchant-payments/core/api';
import { type RawBuilder, sql } from 'kysely';
import { z } from 'zod';
import { nameAt } from '@/domain/accounts/former-names';
import { modeOnDay, payoutPlaceOf, settlementIdOn } from '@/domain/ledger/payout-of';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { inPeriod, type OpenPeriod } from '@/lib/database/filters';
import { type Paging, readCursor, toPage } from '@/lib/database/paging';
import { found } from '@/lib/errors';
import { EVERY_UNIT, type ProviderVisibility, type Visibility, within } from '@/lib/visibility';

type Listed = CallReply<'GET /provider/chargebacks'>;

/** `chargebackStatus` of core, for a row of `chargebacks`. */
export function hasStatus(status: ChargebackStatus, today: Day): RawBuilder<boolean> {
  if (status === 'won' || status === 'lost') return sql`outcome = ${status}`;
  if (status === 'accepted' || status === 'contested') return sql`(outcome is null and response = ${status})`;
  const deadline = status === 'open' ? sql`respond_by >= ${today}` : sql`respond_by < ${today}`;
  return sql`(outcome is null and response is null and ${deadline})`;
}

export type ChargebackChoice = OpenPeriod & { status?: ChargebackStatus | undefined };

export function isChosen({ status, ...period }: ChargebackChoice, today: Day): RawBuilder<boolean> {
  return sql`${inPeriod('chargebacks.day', period)} and ${status ? hasStatus(status, today) : sql`true`}`;
}

function selectChargebacks(db: Db, visible: ProviderVisibility) {
  return db
    .selectFrom('chargebacks')
    .innerJoin('payments', 'payments.id', 'paymentId')
    .innerJoin('branches', 'branches.id', 'chargebacks.branchId')
    .selectAll('chargebacks')
    .select(['paymentId as transactionId', 'orderId', 'gatewayRef', 'method', 'cardMasked', 'refundedAmount'])
    .select([
      'payments.amount as paymentAmount',
      'branches.mid',
      nameAt('chargebacks.respondedBy', 'chargebacks.respondedAt').as('respondedByName'),
    ])
    .select(payoutPlaceOf('chargebacks'))
    .select(modeOnDay(sql.ref('chargebacks.unitId'), sql.ref('wonPayoutDay')).as('wonPayoutMode'))
    .where(within(visible, 'chargebacks'));
}

type Row = Awaited<ReturnType<ReturnType<typeof selectChargebacks>['executeTakeFirstOrThrow']>>;

function present(row: Row, today: Day): Omit<ProviderChargeback, 'attachments'> {
  return {
    ...row,
    status: chargebackStatus(row, today),
    payoutDate: row.payoutDay,
    settlementId: expected(settlementIdOn(row, row.payoutDay, row.payoutMode), 'the payout of a chargeback'),
    wonPayoutDate: row.wonPayoutDay,
    wonSettlementId: settlementIdOn(row, row.wonPayoutDay, row.wonPayoutMode),
  };
}

/** Oldest first. */
export async function chargebacksOfPayment(
  db: Db,
  visible: Visibility,
  paymentId: string,
  today: Day,
): Promise<Listed['items']> {
  const rows = await selectChargebacks(db, visible)
    .where('paymentId', '=', paymentId)
    .orderBy('chargebacks.createdAt')
    .orderBy('chargebacks.id')
    .execute();
  return rows.map((row) => present(row, today));
}

const placeAndId = z.tuple([z.string().regex(/^-?\d{1,16}$/), idField]);

export async function listChargebacks(
  { db, clock }: Context,
  visible: ProviderVisibility,
  { cursor, limit, ...choice }: ChargebackChoice & Paging,
): Promise<Listed> {
  const today = clock.today();
  const after = readCursor(cursor, placeAndId);
  // One rising number for both orders: below 0 for a deadline, and above it for a time counted back from the year 3000.
  const place = sql<number>`case when ${hasStatus('open', today)} then respond_by - date '3000-01-01'
    else (extract(epoch from timestamptz '3000-01-02Z' - chargebacks.created_at) * 1000)::bigint end`;
  let query = selectChargebacks(db, visible).select(place.as('place')).where(isChosen(choice, today));
  if (after)
    query = query.where(sql<boolean>`(${place}, chargebacks.id) > (${after[0]}::bigint, ${after[1]}::uuid)`);
  const rows = await query
    .orderBy('place')
    .orderBy('chargebacks.id')
    .limit(limit + 1)
    .execute();
  const page = toPage(rows, limit, (row) => [String(row.place), row.id]);
  return { ...page, items: page.items.map((row) => present(row, today)) };
}

/** The files are the merchant's own until they are sent, and of no use once it is too late to send them. */
export async function readChargeback(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  visible: ProviderVisibility,
  id: string,
): Promise<ProviderChargeback> {
  const row = found(await selectChargebacks(db, visible).where('chargebacks.id', '=', id).executeTakeFirst());
  const chargeback = present(row, clock.today());
  const showsFiles = row.response === 'contested' || (chargeback.status === 'open' && visible !== EVERY_UNIT);
  const files = db.selectFrom('evidenceFiles').selectAll().where('chargebackId', '=', id);
  return {
    ...chargeback,
    attachments: showsFiles ? await files.orderBy('createdAt').orderBy('id').execute() : [],
  };
}

export function readProviderChargeback(context: Context, id: string): Promise<ProviderChargeback> {
  return readChargeback(context, EVERY_UNIT, id);
}
