import { MAX_PAYMENT_AMOUNT } from '@merchant-payments/core';
import { id, type Page, time, type Transaction, type TransactionFilters } from '@merchant-payments/core/api';
import { z } from 'zod';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { exactnessTimeAndId, type Paging, readCursor, timeAndId, toPage } from '@/lib/database/paging';
import type { Visibility } from '@/lib/visibility';
import { findByAmount } from './by-amount';
import { findNewest } from './find';
import { findExactFirst } from './search/exact-first';
import { matchesOf } from './search/matches';
import { readTransactions } from './select';
import { selectionOf } from './selection';

const amountTimeAndId = z.tuple([z.coerce.number().int().min(1).max(MAX_PAYMENT_AMOUNT), time, id]);

export async function listTransactions(
  { db, preparedDb }: Context,
  visible: Visibility,
  { cursor, limit, ...filters }: TransactionFilters & Paging,
): Promise<Page<Transaction>> {
  const page = await findPage(db, visible, filters, { cursor, limit });
  const ids = page.items.map((payment) => payment.id);
  const rows = await readTransactions(preparedDb, visible, ids);
  const byId = new Map(rows.map((row) => [row.id, row]));
  return { ...page, items: ids.flatMap((id) => byId.get(id) ?? []) };
}

async function findPage(
  db: Db,
  visible: Visibility,
  filters: TransactionFilters,
  { cursor, limit }: Paging,
): Promise<Page<{ id: string }>> {
  const { q, sort = 'newest' } = filters;
  if (sort !== 'newest') {
    const key = readCursor(cursor, amountTimeAndId);
    const after = key && { amount: key[0], createdAt: key[1], id: key[2] };
    const found = await findByAmount(db, visible, filters, { sort, after, count: limit + 1 });
    return toPage(found, limit, (row) => [String(row.amount), row.createdAt, row.id]);
  }
  const selection = selectionOf(visible, filters);
  if (q) {
    const key = readCursor(cursor, exactnessTimeAndId);
    const after = key && { isExact: key[0], createdAt: key[1], id: key[2] };
    const found = await findExactFirst(db, await matchesOf(db, selection, q), after, limit + 1);
    return toPage(found, limit, (row) => [String(row.isExact), row.createdAt, row.id]);
  }
  const key = readCursor(cursor, timeAndId);
  const after = key && { createdAt: key[0], id: key[1] };
  const found = await findNewest(db, selection, { after, count: limit + 1 });
  return toPage(found, limit, (row) => [row.createdAt, row.id]);
}
