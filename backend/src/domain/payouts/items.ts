import { type Day, dayEnd, dayStart, entryKindsOfItem, PAYOUT_ITEM_TYPES } from '@merchant-payments/core';
import type { Page, ParsedInput, SettlementItem } from '@merchant-payments/core/api';
import { type RawBuilder, sql } from 'kysely';
import { isOfKind } from '@/domain/ledger/terms';
import { BOOKED_AMOUNT, BOOKED_FEE } from '@/domain/payments/captured';
import type { Db } from '@/lib/database/connect';
import { readCursor, timeAndId, toPage } from '@/lib/database/paging';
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

export function listPayoutItems(
  db: Db,
  visible: Visibility,
  id: string,
  { type, kind, cursor, limit }: ParsedInput<'GET /settlements/:id/items'>['query'],
  today: Day,
): Promise<Page<SettlementItem>> {
  const after = readCursor(cursor, timeAndId);
  const newest = sql`order by at desc, id desc limit ${limit + 1}`;
  return inSnapshot(db, async (snapshot) => {
    const { payout } = await findPayout(snapshot, visible, id, today);
    const conditions = [within(visible, 'item'), sql`payout_day = ${payout.day}`];
    if (payout.branchId) conditions.push(sql`branch_id = ${payout.branchId}`);
    if (kind) conditions.push(sql`kind = ${kind}`);
    if (after) conditions.push(sql`(at, id) < (${new Date(after[0])}::timestamptz, ${after[1]}::uuid)`);
    const parts = sourcesOf(payout.day)
      .filter((source) => !type || source.type === type)
      .map(
        (source) => sql`(
        select ${sql.lit(source.type)} as type, item.*, amount - fee as net from (${source.rows}) as item
        where ${sql.join(conditions, sql` and `)} ${newest})`,
      );
    const { rows } = await sql<SettlementItem>`
      select * from (${sql.join(parts, sql` union all `)}) as items ${newest}`.execute(snapshot);
    return toPage(rows, limit, (item) => [item.at, item.id]);
  });
}
