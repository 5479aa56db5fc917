import { expected, sumMoney } from '@merchant-payments/core';
import type { FiltersOf } from '@merchant-payments/core/api';
import { sql } from 'kysely';
import { IS_CAPTURED } from '@/domain/payments/captured';
import { amountOrder } from '@/domain/transactions/by-amount';
import { everyMatch } from '@/domain/transactions/every-match';
import { totalTransactions } from '@/domain/transactions/totals';
import { inJoinedBatches } from '@/lib/database/batches';
import { CSV_ROWS } from '@/lib/spreadsheets/csv';
import { PACKED_ROWS } from '@/lib/spreadsheets/packed-rows';
import type { RowFormat } from '@/lib/spreadsheets/row-format';
import { sheetOf } from '../contents/columns';
import type { Source } from '../contents/source';
import { type RowColumn, rowOf, TRANSACTION_COLUMNS } from '../contents/transactions';
import type { Listed } from './listed';

const only = (...names: RowColumn['name'][]): RowColumn[] =>
  TRANSACTION_COLUMNS.filter(({ name }) => names.includes(name));

// prettier-ignore
const COLUMNS: RowColumn[] = [
  ...only('date', 'time', 'mid', 'branch', 'order_id', 'gateway_ref', 'method'),
  { name: 'card', kind: 'text', width: 18, payment: sql`payments.card_masked`, refund: '' },
  ...only('status', 'amount'),
  { name: 'gross', kind: 'number', width: 16, payment: sql`case when ${IS_CAPTURED} then payments.amount else 0 end`, refund: '' },
  ...only('fee', 'net'),
  { name: 'refunded', kind: 'number', width: 16, payment: sql`payments.refunded_amount`, refund: '' },
  ...only('check_status', 'payout_date', 'payout_bank_ref', 'fee_vat'),
];

export async function listedTransactions(
  source: Source,
  filters: FiltersOf<'transactions'>,
): Promise<Listed> {
  const { snapshot, visible, texts } = source;
  const { sort = 'newest' } = filters;
  const order =
    sort === 'newest' ? sql`order by payments.created_at desc, payments.id desc` : amountOrder(sort);
  const matches = await everyMatch(snapshot, visible, filters);
  const rowsIn = (format: RowFormat): AsyncIterable<string> => {
    const { cells, join } = rowOf('payment', format, COLUMNS);
    const rows = sql`select ${cells} from (${matches}) as payments ${join} ${order}`;
    return inJoinedBatches(snapshot, rows, format.betweenRows);
  };
  return {
    sheet: sheetOf(texts, 'transactions', COLUMNS, rowsIn(PACKED_ROWS)),
    csvRows: rowsIn(CSV_ROWS),
    totals: async () => {
      const { sums } = await totalTransactions(snapshot, visible, filters, { mayGiveUp: false });
      const { count, gross, fees, notTaken } = expected(sums, 'the sums of an export');
      return { count, amount: notTaken === null ? undefined : sumMoney([gross, notTaken]), gross, fee: fees };
    },
  };
}
