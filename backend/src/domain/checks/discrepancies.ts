import { type DiscrepancyKind, expected, type Side } from '@merchant-payments/core';
import type {
  CallReply,
  Discrepancy,
  DiscrepancyCase,
  DiscrepancyComment,
  Page,
} from '@merchant-payments/core/api';
import { type InferResult, type RawBuilder, sql } from 'kysely';
import { nameAt } from '@/domain/accounts/former-names';
import { inBatches } from '@/lib/database/batches';
import type { Db } from '@/lib/database/connect';
import { inPeriod, type OpenPeriod } from '@/lib/database/filters';
import { newestFirst, type Paging } from '@/lib/database/paging';
import { inSnapshot } from '@/lib/database/snapshot';
import { found } from '@/lib/errors';
import { type ProviderVisibility, type Visibility, within } from '@/lib/visibility';
import { detailOf } from './details';
import { REMEDY, toCorrection } from './remedies';

export interface DiscrepancyFilters extends Paging, OpenPeriod {
  kind?: DiscrepancyKind[] | undefined;
  turn?: Side | undefined;
  resolved: boolean;
}

/** A merchant's note closes the merchant's side alone. */
export const IS_OPEN_FOR = {
  merchant: sql<boolean>`(discrepancies.resolved_at is null)`,
  provider: sql<boolean>`(discrepancies.ended_at is null and discrepancies.closed_at is null)`,
} satisfies Record<Side, unknown>;

/** As the last comment left it. Before any, it is for the merchant to look at, if it has one. */
const TURN = sql<Side | null>`case
  when not ${IS_OPEN_FOR.provider} then null
  when discrepancies.unit_id is null then 'provider'
  else coalesce(
    (select turn from discrepancy_comments where discrepancy_id = discrepancies.id order by number desc limit 1),
    'merchant')
end`;

export const COMMENT_COUNT = sql<number>`(
  select count(*) from discrepancy_comments where discrepancy_id = discrepancies.id)`;

/** An open one has no resolver and no remedy, and planning to look for them is a third of its list's query. */
function selectDiscrepancies(db: Db, visible: ProviderVisibility, { areOpen = false } = {}) {
  const unlessOpen = <Value>(value: RawBuilder<Value>): RawBuilder<Value | null> =>
    areOpen ? sql`null` : value;
  return db
    .selectFrom('discrepancies')
    .leftJoin('payments', 'payments.id', 'discrepancies.paymentId')
    .leftJoin('bankFiles', 'bankFiles.number', 'discrepancies.fileNumber')
    .selectAll('discrepancies')
    .select(['payments.orderId', 'payments.method', 'payments.status as unitStatus'])
    .select(['bankFiles.id as fileId', 'bankFiles.name as fileName', 'fromDay', 'toDay', 'loadedAt'])
    .select(unlessOpen(nameAt('discrepancies.resolvedBy', 'discrepancies.resolvedAt')).as('resolverName'))
    .select([TURN.as('turn'), COMMENT_COUNT.as('commentCount'), unlessOpen(REMEDY).as('remedy')])
    .where(within(visible, 'discrepancies'));
}

type Row = InferResult<ReturnType<typeof selectDiscrepancies>>[number];

function bankFileOf({ fileId, fileName, fromDay, toDay, loadedAt }: Row): Discrepancy['bankFile'] {
  if (!fileId || !fromDay || !toDay || !loadedAt) return null;
  return { id: fileId, name: fileName, from: fromDay, to: toDay, loadedAt };
}

function personOf(id: string | null, name: string | null): { id: string; name: string } | null {
  return id === null ? null : { id, name: expected(name, 'the name of a user') };
}

function toDiscrepancy(row: Row): Discrepancy {
  return {
    transactionId: row.paymentId,
    detail: detailOf(row),
    bankFile: bankFileOf(row),
    row: row.rowNumber,
    state: row.endedAt ? 'ended' : row.resolvedAt ? 'accepted' : 'open',
    resolved: row.resolvedAt !== null,
    correction: toCorrection(row),
    // New fields after a spread of this many would take ten times as long.
    ...row,
    resolvedBy: personOf(row.resolvedBy, row.resolverName),
  };
}

/** Without `resolved`, those in any state. */
export type DiscrepancyChoice = Partial<Omit<DiscrepancyFilters, keyof Paging>>;

function isChosen(side: Side, { from, to, kind, turn, resolved }: DiscrepancyChoice): RawBuilder<boolean> {
  const conditions = [inPeriod('discrepancies.day', { from, to })];
  if (resolved !== undefined) conditions.push(resolved ? sql`not ${IS_OPEN_FOR[side]}` : IS_OPEN_FOR[side]);
  if (kind) conditions.push(sql`discrepancies.kind = any(${kind}::text[])`);
  if (turn) conditions.push(sql`${TURN} = ${turn}`);
  return sql`${sql.join(conditions, sql` and `)}`;
}

export async function listFor(
  side: Side,
  db: Db,
  visible: ProviderVisibility,
  filters: DiscrepancyFilters,
): Promise<Page<Discrepancy>> {
  const areOpen = side === 'merchant' && !filters.resolved;
  const query = selectDiscrepancies(db, visible, { areOpen }).where(isChosen(side, filters));
  const page = await newestFirst(query, filters, 'discrepancies', 'detectedAt');
  return { ...page, items: page.items.map(toDiscrepancy) };
}

export function listDiscrepancies(
  db: Db,
  visible: Visibility,
  filters: DiscrepancyFilters,
): Promise<Page<Discrepancy>> {
  return listFor('merchant', db, visible, filters);
}

export function totalDiscrepancies(
  db: Db,
  visible: Visibility,
  choice: DiscrepancyChoice,
): Promise<CallReply<'GET /discrepancies/totals'>> {
  return db
    .selectFrom('discrepancies')
    .select([
      sql<number>`count(*)`.as('count'),
      sql<number>`coalesce(sum(amount_at_stake), 0)`.as('amountAtStake'),
    ])
    .where(within(visible, 'discrepancies'))
    .where(isChosen('merchant', choice))
    .executeTakeFirstOrThrow();
}

/** Oldest day first, and a batch at a time. */
export async function* streamDiscrepancies(
  db: Db,
  visible: Visibility,
  choice: DiscrepancyChoice,
): AsyncGenerator<Discrepancy[]> {
  const rows = selectDiscrepancies(db, visible)
    .where(isChosen('merchant', choice))
    .orderBy('discrepancies.day')
    .orderBy('discrepancies.gatewayRef')
    .orderBy('detectedAt');
  for await (const batch of inBatches(db, rows)) yield batch.map(toDiscrepancy);
}

/** In every state, those of its refunds included, newest first. */
export async function discrepanciesOfPayment(
  db: Db,
  visible: Visibility,
  paymentId: string,
): Promise<Discrepancy[]> {
  const rows = await selectDiscrepancies(db, visible)
    .where('paymentId', '=', paymentId)
    .orderBy('detectedAt', 'desc')
    .orderBy('discrepancies.id', 'desc')
    .execute();
  return rows.map(toDiscrepancy);
}

export function getCase(db: Db, visible: ProviderVisibility, id: string): Promise<DiscrepancyCase> {
  return inSnapshot(db, async (snapshot) => {
    const row = await selectDiscrepancies(snapshot, visible)
      .where('discrepancies.id', '=', id)
      .executeTakeFirst();
    return { ...toDiscrepancy(found(row)), comments: await commentsOf(snapshot, id) };
  });
}

async function commentsOf(db: Db, discrepancyId: string): Promise<DiscrepancyComment[]> {
  const rows = await db
    .selectFrom('discrepancyComments')
    .select([
      'discrepancyComments.id',
      'kind',
      'body',
      'discrepancyComments.createdAt',
      'authorId',
      nameAt('discrepancyComments.authorId', 'discrepancyComments.createdAt').as('name'),
    ])
    .where('discrepancyId', '=', discrepancyId)
    .orderBy('number')
    .execute();
  return rows.map(({ authorId, name, ...comment }) => ({ ...comment, author: personOf(authorId, name) }));
}

type OpenSummary = CallReply<'GET /discrepancies/open'>;

export async function summarizeOpen(db: Db, visible: Visibility): Promise<OpenSummary> {
  const { rows } = await sql<OpenSummary>`
    select count(*), coalesce(sum(amount_at_stake), 0) as amount_at_stake, min(day) as "from", max(day) as "to",
      count(*) filter (
        where exists (select from discrepancy_comments where discrepancy_id = discrepancies.id) and ${TURN} = 'merchant'
      ) as answered
    from discrepancies where ${within(visible, 'discrepancies')} and ${IS_OPEN_FOR.merchant}
  `.execute(db);
  return expected(rows[0], 'one row of sums');
}
