import { dayEnd, dayStart } from '@merchant-payments/core';
import { type RawBuilder, sql } from 'kysely';
import { checkStatusOf, seenOf } from '@/domain/checks/check-status';
import { PAYMENT_NET } from '@/domain/payments/captured';
import { fetchPacked, packedCells, type PackedRows, withoutSeparators } from '@/lib/spreadsheets/packed-rows';
import type { Column, Sheet } from '@/lib/spreadsheets/sheet';
import { within } from '@/lib/visibility';
import type { Source } from './source';

type Sql = RawBuilder<unknown>;

/** The SQL of a cell in a payment's row and in a refund's, which has its payment at hand too. */
interface RowColumn extends Column {
  payment: Sql;
  refund: Sql;
}

const NONE = sql`null`;

const both = (cell: Sql): Pick<RowColumn, 'payment' | 'refund'> => ({ payment: cell, refund: cell });
const clockTime = (instant: Sql): Sql =>
  sql`to_char(${instant} at time zone interval '7 hours', 'HH24:MI:SS')`;

// prettier-ignore
const COLUMNS: RowColumn[] = [
  { name: 'type', kind: 'text', width: 10, payment: sql`'payment'`, refund: sql`'refund'` },
  { name: 'date', kind: 'day', width: 12, payment: sql`payments.day`, refund: sql`refunds.day` },
  { name: 'time', kind: 'time', width: 10, payment: clockTime(sql`payments.created_at`), refund: clockTime(sql`refunds.settled_at`) },
  { name: 'mid', kind: 'text', width: 17, ...both(sql`branches.mid`) },
  { name: 'branch', kind: 'text', width: 24, ...both(sql`branches.name`) },
  { name: 'order_id', kind: 'text', width: 24, ...both(sql`payments.order_id`) },
  { name: 'gateway_ref', kind: 'text', width: 26, ...both(sql`payments.gateway_ref`) },
  { name: 'method', kind: 'text', width: 15, ...both(sql`payments.method`) },
  { name: 'status', kind: 'text', width: 19, payment: sql`payments.status`, refund: sql`refunds.status` },
  { name: 'amount', kind: 'number', width: 16, payment: sql`payments.amount`, refund: sql`-refunds.amount` },
  { name: 'fee', kind: 'number', width: 14, payment: sql`payments.fee`, refund: sql`0` },
  { name: 'net', kind: 'number', width: 16, payment: PAYMENT_NET, refund: sql`-refunds.amount` },
  { name: 'check_status', kind: 'text', width: 14, ...both(checkStatusOf('payments', sql`seen.revision`)) },
  { name: 'payout_date', kind: 'day', width: 13, payment: sql`payments.payout_day`, refund: sql`refunds.payout_day` },
  { name: 'payout_bank_ref', kind: 'text', width: 22, ...both(sql`payouts.bank_ref`) },
  { name: 'requested_by', kind: 'text', width: 28, payment: NONE, refund: sql`users.email` },
  { name: 'refund_bank_ref', kind: 'text', width: 22, payment: NONE, refund: withoutSeparators(sql`refunds.bank_ref`) },
  { name: 'refund_reason', kind: 'text', width: 36, payment: NONE, refund: sql`refunds.reason` },
];

/** Plain joins, whose answers PostgreSQL remembers from row to row. As subqueries they take twice as long. */
function lookUps(table: 'payments' | 'refunds'): Sql {
  const row = sql.table(table);
  return sql`
    join branches on branches.id = ${row}.branch_id
    left join checked_totals seen on ${seenOf('payments')}
    left join payout_lines on (payout_lines.branch_id, payout_lines.day) = (${row}.branch_id, ${row}.payout_day)
    left join payouts on payouts.id = payout_lines.payout_id`;
}

/** Payments of every status and succeeded refunds, in the order in which they happened. */
function rowsQuery({ visible, period }: Source): Sql {
  const payments = sql`
    select payments.created_at as at, payments.id, ${packedCells(COLUMNS.map((column) => column.payment))} as cells
    from payments
    ${lookUps('payments')}
    where ${within(visible, 'payments')}
      and payments.created_at >= ${dayStart(period.from)} and payments.created_at < ${dayEnd(period.to)}
    order by at, id`;
  const refunds = sql`
    select refunds.settled_at as at, refunds.id, ${packedCells(COLUMNS.map((column) => column.refund))} as cells
    from refunds
    join payments on payments.id = refunds.payment_id
    join users on users.id = refunds.requested_by
    ${lookUps('refunds')}
    where ${within(visible, 'refunds')} and refunds.status = 'succeeded'
      and refunds.day between ${period.from} and ${period.to}
    order by at, id`;
  return sql`select cells from ((${payments}) union all (${refunds})) happened order by at, id`;
}

export function transactionsSheet(source: Source): Sheet<PackedRows> {
  return { name: 'Transactions', columns: COLUMNS, batches: fetchPacked(source.snapshot, rowsQuery(source)) };
}
