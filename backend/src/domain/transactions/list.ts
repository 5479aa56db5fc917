import type { Page, Transaction, TransactionFilters } from '@merchant-payments/core/api';
import type { Context } from '@/lib/context';
import { type Paging, readCursor, timeAndId, toPage } from '@/lib/database/paging';
import type { Visibility } from '@/lib/visibility';
import { findPaymentIds } from './find';
import { readTransactions } from './select';

export async function listTransactions(
  { db, preparedDb }: Context,
  visible: Visibility,
  { cursor, limit, ...filters }: TransactionFilters & Paging,
): Promise<Page<Transaction>> {
  const after = readCursor(cursor, timeAndId);
  const ids = await findPaymentIds(db, { visible, filters, after }, limit + 1);
  const rows = await readTransactions(preparedDb, visible, ids);
  return toPage(rows, limit, (row) => [row.createdAt, row.id]);
}
