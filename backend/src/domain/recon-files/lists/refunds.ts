import { dayOf, isRefundOpen, vietnamTime } from '@merchant-payments/core';
import type { FiltersOf } from '@merchant-payments/core/api';
import { type ListedRefund, streamRefunds, totalRefunds } from '@/domain/refunds/list';
import { branchColumns } from '../contents/branches';
import { type RecordColumn, sheetOfRecords } from '../contents/columns';
import type { Source } from '../contents/source';
import type { Listed } from './listed';

const WHEN: RecordColumn<ListedRefund>[] = [
  { name: 'date', kind: 'day', width: 12, cell: (row) => row.date },
  { name: 'requested_date', kind: 'day', width: 14, cell: (row) => dayOf(row.createdAt) },
  { name: 'time', kind: 'time', width: 10, cell: (row) => vietnamTime(row.createdAt).slice(11, 19) },
];

const WHAT: RecordColumn<ListedRefund>[] = [
  { name: 'order_id', kind: 'text', width: 24, cell: (row) => row.orderId },
  { name: 'gateway_ref', kind: 'text', width: 26, cell: (row) => row.gatewayRef },
  { name: 'method', kind: { words: 'methods' }, width: 18, cell: (row) => row.method },
  { name: 'status', kind: { words: 'refundStatuses' }, width: 16, cell: (row) => row.status },
  { name: 'amount', kind: 'number', width: 16, cell: (row) => row.amount },
  {
    name: 'refunded',
    kind: 'number',
    width: 16,
    cell: (row) => (row.status === 'succeeded' ? row.amount : 0),
  },
  { name: 'in_progress', kind: 'number', width: 16, cell: (row) => (isRefundOpen(row) ? row.amount : 0) },
  { name: 'refund_reason', kind: 'text', width: 36, cell: (row) => row.reason },
  { name: 'requested_by', kind: 'text', width: 24, cell: (row) => row.requestedByName },
  { name: 'approved_by', kind: 'text', width: 24, cell: (row) => row.approvedByName },
  { name: 'refund_bank_ref', kind: 'text', width: 22, cell: (row) => row.bankRef },
  { name: 'failure_reason', kind: 'text', width: 36, cell: (row) => row.failureReason },
  { name: 'payout_date', kind: 'day', width: 13, cell: (row) => row.payoutDate },
];

export async function listedRefunds(source: Source, filters: FiltersOf<'refunds'>): Promise<Listed> {
  const { snapshot, visible, texts } = source;
  const columns = [...WHEN, ...(await branchColumns(source)), ...WHAT];
  return {
    sheet: sheetOfRecords(texts, 'refunds', columns, () => streamRefunds(snapshot, visible, filters)),
    totals: async () => {
      const { count, refunded, inProgress } = await totalRefunds(snapshot, visible, filters);
      return { count, refunded, in_progress: inProgress };
    },
  };
}
