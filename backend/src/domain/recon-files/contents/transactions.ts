import { dayEnd, dayStart } from '@merchant-payments/core';
import { type RawBuilder, sql } from 'kysely';
import { emailAt } from '@/domain/accounts/former-names';
import { checkStatusOf, REFUND_CHECK_STATUS, seenOf } from '@/domain/checks/check-status';
import { PAYMENT_FEE_VAT } from '@/domain/ledger/vat';
import { PAYMENT_NET } from '@/domain/payments/captured';
import { inJoinedBatches } from '@/lib/database/batches';
import { IN_VIETNAM } from '@/lib/database/zone';
import { PACKED_ROWS, type PackedRows } from '@/lib/spreadsheets/packed-rows';
import { cellSql, type RowFormat, rowSql } from '@/lib/spreadsheets/row-format';
import type { Sheet } from '@/lib/spreadsheets/sheet';
import { within } from '@/lib/visibility';
import { type FileColumn, kindOf, sheetOf } from './columns';
import type { Source } from './source';

type Sql = RawBuilder<unknown>;
type RowType = 'payment' | 'refund';

/** The cell in a payment's row and in a refund's, which has its payment at hand too. A string is written as it is. */
export interface RowColumn extends FileColumn, Record<RowType, Sql | string> {
  /** It follows from the branch, method and days alone, so it is worked out once for all rows that share those. */
  shared?: true;
}

const both = (cell: Sql): Record<RowType, Sql> => ({ payment: cell, refund: cell });
const clockTime = (instant: Sql): Sql => sql`date_trunc('second', ${instant} ${IN_VIETNAM})::time`;
const ifInPayout = (cell: Sql): Sql => sql`case when payments.payout_day is not null then ${cell} end`;
const CHECK_STATUS = checkStatusOf('payments', sql`shared.seen_revision`);

// prettier-ignore
export const TRANSACTION_COLUMNS: RowColumn[] = [
  { name: 'type', kind: { words: 'rowTypes' }, width: 12, payment: 'payment', refund: 'refund' },
  { name: 'date', kind: 'day', width: 12, shared: true, payment: sql`payments.day`, refund: sql`refunds.day` },
  { name: 'time', kind: 'time', width: 10, payment: clockTime(sql`payments.created_at`), refund: clockTime(sql`refunds.settled_at`) },
  { name: 'mid', kind: 'text', width: 17, shared: true, ...both(sql`branches.mid`) },
  { name: 'branch', kind: 'text', width: 24, shared: true, ...both(sql`branches.name`) },
  { name: 'order_id', kind: 'text', width: 24, ...both(sql`payments.order_id`) },
  { name: 'gateway_ref', kind: 'text', width: 26, ...both(sql`payments.gateway_ref`) },
  { name: 'method', kind: { words: 'methods' }, width: 18, ...both(sql`payments.method`) },
  { name: 'status', kind: { words: 'statuses' }, width: 16, payment: sql`payments.status`, refund: sql`refunds.status` },
  { name: 'amount', kind: 'number', width: 16, payment: sql`payments.amount`, refund: sql`-refunds.amount` },
  { name: 'fee', kind: 'number', width: 14, payment: sql`payments.fee`, refund: '0' },
  { name: 'net', kind: 'number', width: 16, payment: PAYMENT_NET, refund: sql`-refunds.amount` },
  { name: 'check_status', kind: { words: 'checkStatuses' }, width: 16, payment: CHECK_STATUS, refund: REFUND_CHECK_STATUS },
  { name: 'payout_date', kind: 'day', width: 13, shared: true, payment: sql`payments.payout_day`, refund: sql`refunds.payout_day` },
  { name: 'payout_bank_ref', kind: 'text', width: 22, shared: true, ...both(sql`payouts.bank_ref`) },
  { name: 'requested_by', kind: 'text', width: 28, payment: '', refund: emailAt('refunds.requestedBy', 'refunds.createdAt') },
  { name: 'refund_bank_ref', kind: 'text', width: 22, payment: '', refund: sql`refunds.bank_ref` },
  { name: 'refund_reason', kind: 'text', width: 36, payment: '', refund: sql`refunds.reason` },
  { name: 'approved_by', kind: 'text', width: 28, payment: '', refund: emailAt('refunds.approvedBy', 'refunds.createdAt') },
  { name: 'fee_vat', kind: 'number', width: 14, payment: PAYMENT_FEE_VAT, refund: '' },
  { name: 'booked_amount', kind: 'number', width: 22, payment: ifInPayout(sql`payments.booked_amount`), refund: '' },
  { name: 'booked_fee', kind: 'number', width: 20, payment: ifInPayout(sql`payments.booked_fee`), refund: '' },
];

export const TRANSACTION_HEADER = TRANSACTION_COLUMNS.map(({ name }) => name);

/**
 * The text of a payment's or a refund's row, and the join that it needs. That is one lateral subquery, whose answers
 * PostgreSQL remembers from row to row. As four joins, or with `offset 0` gone, it takes twice as long.
 */
export function rowOf(
  type: RowType,
  format: RowFormat,
  columns = TRANSACTION_COLUMNS,
): { cells: Sql; join: Sql } {
  const row = sql.table(`${type}s`);
  const shared = [sql`seen.revision as seen_revision`];
  const cells = columns.map((column) => {
    const value = column[type];
    if (typeof value === 'string') return value;
    const cell = cellSql(format, kindOf(column), value);
    if (!column.shared) return cell;
    shared.push(sql`(${cell})::text as ${sql.id(column.name)}`);
    return sql.id('shared', column.name);
  });
  const join = sql`
    left join lateral (
      select ${sql.join(shared)} from branches
      left join checked_totals seen on ${seenOf('payments')}
      left join payout_lines on (payout_lines.branch_id, payout_lines.day) = (branches.id, ${row}.payout_day)
      left join payouts on payouts.id = payout_lines.payout_id
      where branches.id = ${row}.branch_id offset 0
    ) as shared on true`;
  return { cells: rowSql(format, cells), join };
}

/** Payments of every status and succeeded refunds, in the order in which they happened. */
export function transactionRows(
  { snapshot, visible, period }: Source,
  format: RowFormat,
): AsyncGenerator<string> {
  const [payment, refund] = [rowOf('payment', format), rowOf('refund', format)];
  const payments = sql`
    select payments.created_at as at, payments.id, ${payment.cells} as cells
    from payments ${payment.join}
    where ${within(visible, 'payments')}
      and payments.created_at >= ${dayStart(period.from)} and payments.created_at < ${dayEnd(period.to)}
    order by at, id`;
  const refunds = sql`
    select refunds.settled_at as at, refunds.id, ${refund.cells} as cells
    from refunds join payments on payments.id = refunds.payment_id ${refund.join}
    where ${within(visible, 'refunds')} and refunds.status = 'succeeded'
      and refunds.day between ${period.from} and ${period.to}
    order by at, id`;
  const rows = sql`select cells from ((${payments}) union all (${refunds})) happened order by at, id`;
  return inJoinedBatches(snapshot, rows, format.betweenRows);
}

export function transactionsSheet(source: Source): Sheet<PackedRows> {
  return sheetOf(source.texts, 'transactions', TRANSACTION_COLUMNS, transactionRows(source, PACKED_ROWS));
}
