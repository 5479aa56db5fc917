import {
  type Page,
  type ParsedInput,
  type Refund,
  type RefundFilters,
  type RefundTotals,
} from '@merchant-payments/core/api';
import { sumMoney } from '@merchant-payments/core';
import { type InferResult, type RawBuilder, sql } from 'kysely';
import { nameAt } from '@/domain/accounts/former-names';
import { inBatches } from '@/lib/database/batches';
import type { Db } from '@/lib/database/connect';
import { inPeriod, matching } from '@/lib/database/filters';
import { exactnessTimeAndId, newestFirst, type Paging, readCursor, toPage } from '@/lib/database/paging';
import { type Viewer, type Visibility, within } from '@/lib/visibility';
import { IS_OPEN_REFUND } from './open';
import { selectRefunds, withSettlementIds } from './read';
import { refundSearch } from './search';

function passes({ status, requestedBy, q, ...period }: RefundFilters): RawBuilder<boolean> {
  const conditions = [
    inPeriod('refunds.day', period),
    status === 'open' ? IS_OPEN_REFUND : matching({ 'refunds.status': status }),
    matching({ 'refunds.requestedBy': requestedBy }),
  ];
  if (q) conditions.push(refundSearch(q).finds);
  return sql`${sql.join(conditions, sql` and `)}`;
}

/** Newest first, but a search gives its exact matches before the others. */
export function listRefunds(
  db: Db,
  viewer: Viewer,
  visible: Visibility,
  query: ParsedInput<'GET /refunds'>['query'],
): Promise<Page<Refund>> {
  const { q, idempotencyKey } = query;
  const ownKey = matching({ idempotencyKey, 'refunds.requestedBy': idempotencyKey && viewer.id });
  const condition = sql<boolean>`${passes(query)} and ${ownKey}`;
  if (q) return exactFirst(db, visible, condition, refundSearch(q).isExact, query);
  return newestFirst(selectRefunds(db, visible).where(condition), query, 'refunds').then(withSettlementIds);
}

/** The page is chosen from the refunds alone, so that only its own rows are joined. */
async function exactFirst(
  db: Db,
  visible: Visibility,
  condition: RawBuilder<boolean>,
  isExact: RawBuilder<boolean>,
  { cursor, limit }: Paging,
): Promise<Page<Refund>> {
  const after = readCursor(cursor, exactnessTimeAndId);
  const isOnPage = after
    ? sql`(${isExact}, created_at, id) < (${after[0]}, ${new Date(after[1])}::timestamptz, ${after[2]}::uuid)`
    : sql`true`;
  const order = sql`${isExact} desc, refunds.created_at desc, refunds.id desc`;
  const ids = sql`
    select id from refunds where ${within(visible, 'refunds')} and ${condition} and ${isOnPage}
    order by ${order} limit ${limit + 1}`;
  const rows = await selectRefunds(db, visible)
    .select(isExact.as('isExact'))
    .where(sql<boolean>`refunds.id = any(array(${ids}))`)
    .orderBy(order)
    .execute();
  return withSettlementIds(toPage(rows, limit, (row) => [String(row.isExact), row.createdAt, row.id]));
}

export type ListedRefund = InferResult<ReturnType<typeof selectRefunds>>[number];

/** All that the same filters list, newest first and a batch at a time. */
export function streamRefunds(
  snapshot: Db,
  visible: Visibility,
  filters: RefundFilters,
): AsyncGenerator<ListedRefund[]> {
  const refunds = selectRefunds(snapshot, visible).where(passes(filters));
  return inBatches(snapshot, refunds.orderBy('refunds.createdAt', 'desc').orderBy('refunds.id', 'desc'));
}

/** The sums of what the same filters list, for each requester, the largest first. */
export async function totalRefunds(
  db: Db,
  visible: Visibility,
  filters: RefundFilters,
): Promise<RefundTotals> {
  const sumOf = (condition: RawBuilder<unknown>): RawBuilder<number> =>
    sql`coalesce(sum(amount) filter (where ${condition}), 0)`;
  const sums = db
    .selectFrom('refunds')
    .select(['requestedBy', sql<number>`count(*)`.as('count')])
    .select([sumOf(sql`status = 'succeeded'`).as('refunded'), sumOf(IS_OPEN_REFUND).as('inProgress')])
    .select(({ fn }) => [fn.min('createdAt').as('firstAt'), fn.max('createdAt').as('lastAt')])
    .where(within(visible, 'refunds'))
    .where(passes(filters))
    .groupBy('requestedBy');
  // One who was renamed among these refunds goes by both names.
  const [first, last] = [
    nameAt('sums.requestedBy', 'sums.firstAt'),
    nameAt('sums.requestedBy', 'sums.lastAt'),
  ];
  const name = sql<string>`concat_ws(' → ', nullif(${first}, ${last}), ${last})`;
  const requesters = await db
    .selectFrom(sums.as('sums'))
    .select(['requestedBy as id', name.as('name'), 'count', 'refunded', 'inProgress'])
    .orderBy('refunded', 'desc')
    .orderBy('name')
    .execute();
  const total = (field: 'count' | 'refunded' | 'inProgress'): number =>
    sumMoney(requesters.map((requester) => requester[field]));
  return { count: total('count'), refunded: total('refunded'), inProgress: total('inProgress'), requesters };
}
