import type { PaymentSort } from '@merchant-payments/core';
import { id, time, type TransactionFilters } from '@merchant-payments/core/api';
import { type RawBuilder, sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '@/lib/database/connect';
import { type Paging, readCursor } from '@/lib/database/paging';
import { type Visibility, within } from '@/lib/visibility';
import { allOf, withoutIndex } from './conditions';
import { activeDays } from './days';
import { everyMatch } from './every-match';
import { selectionOf } from './selection';

export type AmountOrder = Exclude<PaymentSort, 'newest'>;

export interface Ranked {
  id: string;
  createdAt: string;
  amount: number;
}

const amountCursor = z.tuple([z.string().regex(/^\d{1,15}$/), time, id]);

/** Payments of one amount are newest first, whichever way the amounts go. */
export function amountOrder(sort: AmountOrder): RawBuilder<unknown> {
  const direction = sql.raw(sort === 'largest' ? 'desc' : 'asc');
  return sql`order by payments.amount ${direction}, payments.created_at desc, payments.id desc`;
}

/** Up to `limit + 1` payments. */
export async function findByAmount(
  db: Db,
  visible: Visibility,
  filters: TransactionFilters,
  sort: AmountOrder,
  { cursor, limit }: Paging,
): Promise<Ranked[]> {
  const after = readCursor(cursor, amountCursor);
  const isOnPage =
    after &&
    sql<boolean>`amount ${sql.raw(sort === 'largest' ? '<=' : '>=')} ${after[0]}::bigint and (
      amount <> ${after[0]}::bigint or (created_at, id) < (${new Date(after[1])}::timestamptz, ${after[2]}::uuid))`;
  const first = sql`${amountOrder(sort)} limit ${limit + 1}`;
  const { period, tests } = selectionOf(visible, filters);
  // The index by amount starts with the day, so each day offers its own first page.
  const candidates = filters.q
    ? await everyMatch(db, visible, filters)
    : sql`
      select payments.* from (${activeDays(visible.unitId, period)}) as days, lateral (
        select * from payments where payments.day = days.day and unit_id = ${visible.unitId}
          and ${allOf([withoutIndex(within(visible, 'payments')), ...tests, isOnPage])} ${first}
      ) as payments`;
  const { rows } = await sql<Ranked>`
    select id, created_at, amount from (${candidates}) as payments where ${allOf([isOnPage])} ${first}`.execute(
    db,
  );
  return rows;
}
