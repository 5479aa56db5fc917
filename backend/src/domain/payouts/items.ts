import {
  type Day,
  dayEnd,
  dayStart,
  entryKindsOfItem,
  expected,
  PAYOUT_ITEM_TYPES,
} from '@merchant-payments/core';
import type { CallReply, Page, ParsedInput, SettlementItem } from '@merchant-payments/core/api';
import { type RawBuilder, sql } from 'kysely';
import { isOfKind } from '@/domain/ledger/terms';
import { BOOKED_AMOUNT, BOOKED_FEE } from '@/domain/payments/captured';
import type { Db } from '@/lib/database/connect';
import { type Paging, readCursor, timeAndId, toPage } from '@/lib/database/paging';
import { inSnapshot } from '@/lib/database/snapshot';
import { type Visibility, within } from '@/lib/visibility';
import { findPayout } from './detail';

interface Source {
  type: SettlementItem['type'];
  /** Gives every column of an item, with `unit_id` and `payout_day`. */
  rows: RawBuilder<unknown>;
}

function payments(condition: RawBuilder<boolean>): Source {
  const rows = sql`
    select id, null as kind, null::uuid as cause_id, unit_id, branch_id, payout_day, id as transaction_id, gateway_ref, order_id, null as reason,
      created_at as at, ${BOOKED_AMOUNT} as amount, ${BOOKED_FEE} as fee, payout_day > day as late
    from payments where ${condition} and booked_amount is distinct from 0`;
  return { type: 'payment', rows };
}

function entries(type: SettlementItem['type']): Source {
  const rows = sql`
    select entries.id, kind, cause_id, entries.unit_id, entries.branch_id, entries.payout_day, payment_id as transaction_id,
      gateway_ref, order_id, reason, entries.created_at as at, entries.amount, 0 as fee, false as late
    from entries left join payments on payments.id = payment_id where ${isOfKind(entryKindsOfItem(type))}`;
  return { type, rows };
}

/** Payments of the day itself are found by their time and late ones by their own index, so intake keeps no other. */
function sourcesOf(day: Day): Source[] {
  return [
    payments(sql`created_at >= ${dayStart(day)} and created_at < ${dayEnd(day)}`),
    payments(sql`payout_day > day`),
    ...PAYOUT_ITEM_TYPES.filter((type) => type !== 'payment').map(entries),
  ];
}

type ItemFilters = Pick<ParsedInput<'GET /settlements/:id/items'>['query'], 'type' | 'kind'>;
type ItemTotals = CallReply<'GET /settlements/:id/items/totals'>;

/** A query for each source of the payout's items. Each ends in its `where`. */
async function itemQueries(
  snapshot: Db,
  visible: Visibility,
  id: string,
  { type, kind }: ItemFilters,
  today: Day,
): Promise<RawBuilder<unknown>[]> {
  const { payout } = await findPayout(snapshot, visible, id, today);
  const conditions = [within(visible, 'item'), sql`payout_day = ${payout.day}`];
  if (payout.branchId) conditions.push(sql`branch_id = ${payout.branchId}`);
  if (kind) conditions.push(sql`kind = ${kind}`);
  return sourcesOf(payout.day)
    .filter((source) => !type || source.type === type)
    .map(
      (source) => sql`
        select ${sql.lit(source.type)} as type, item.*, amount - fee as net from (${source.rows}) as item
        where ${sql.join(conditions, sql` and `)}`,
    );
}

export function listPayoutItems(
  db: Db,
  visible: Visibility,
  id: string,
  { cursor, limit, ...filters }: ItemFilters & Paging,
  today: Day,
): Promise<Page<SettlementItem>> {
  const after = readCursor(cursor, timeAndId);
  const isOnPage = after
    ? sql`(at, id) < (${new Date(after[0])}::timestamptz, ${after[1]}::uuid)`
    : sql`true`;
  const newest = sql`order by at desc, id desc limit ${limit + 1}`;
  return inSnapshot(db, async (snapshot) => {
    const queries = await itemQueries(snapshot, visible, id, filters, today);
    const parts = queries.map((query) => sql`(${query} and ${isOnPage} ${newest})`);
    const { rows } = await sql<SettlementItem>`
      select * from (${sql.join(parts, sql` union all `)}) as items ${newest}`.execute(snapshot);
    return toPage(rows, limit, (item) => [item.at, item.id]);
  });
}

export function totalPayoutItems(
  db: Db,
  visible: Visibility,
  id: string,
  filters: ItemFilters,
  today: Day,
): Promise<ItemTotals> {
  return inSnapshot(db, async (snapshot) => {
    const queries = await itemQueries(snapshot, visible, id, filters, today);
    const { rows } = await sql<ItemTotals>`
      select count(*), coalesce(sum(amount), 0) as amount, coalesce(sum(fee), 0) as fee, coalesce(sum(net), 0) as net
      from (${sql.join(queries, sql` union all `)}) as items`.execute(snapshot);
    return expected(rows[0], 'one row of sums');
  });
}
