import { entryKindsOfItem } from '@merchant-payments/core';
import { isOfKind } from '@/domain/ledger/terms';
import { inBatches } from '@/lib/database/batches';
import { inPeriod } from '@/lib/database/filters';
import type { PackedRows } from '@/lib/spreadsheets/packed-rows';
import type { Sheet } from '@/lib/spreadsheets/sheet';
import { within } from '@/lib/visibility';
import { type RecordColumn, sheetOfRecords } from './columns';
import type { Source } from './source';

function selectAdjustments({ snapshot, visible, period }: Source) {
  return snapshot
    .selectFrom('entries')
    .innerJoin('branches', 'branches.id', 'entries.branchId')
    .leftJoin('payments', 'payments.id', 'entries.paymentId')
    .leftJoin('corrections', 'corrections.id', 'entries.causeId')
    .select(['entries.payoutDay', 'kind', 'entries.amount', 'entries.reason', 'mid', 'branches.name'])
    .select(['orderId', 'gatewayRef', 'payments.day as paidOn'])
    .select(['statusBefore', 'statusAfter', 'amountBefore', 'amountAfter'])
    .where(within(visible, 'entries'))
    .where(isOfKind(entryKindsOfItem('adjustment')))
    .where(inPeriod('entries.payoutDay', period))
    .orderBy('entries.payoutDay')
    .orderBy('entries.createdAt')
    .orderBy('kind');
}

type Row = Awaited<ReturnType<ReturnType<typeof selectAdjustments>['executeTakeFirstOrThrow']>>;

const COLUMNS: RecordColumn<Row>[] = [
  { name: 'payout_date', kind: 'day', width: 13, cell: (row) => row.payoutDay },
  { name: 'type', kind: { words: 'adjustmentKinds' }, width: 22, cell: (row) => row.kind },
  { name: 'mid', kind: 'text', width: 17, cell: (row) => row.mid },
  { name: 'branch', kind: 'text', width: 24, cell: (row) => row.name },
  { name: 'amount', kind: 'number', width: 16, cell: (row) => row.amount },
  { name: 'reason', kind: 'text', width: 50, cell: (row) => row.reason },
  { name: 'order_id', kind: 'text', width: 24, cell: (row) => row.orderId },
  { name: 'gateway_ref', kind: 'text', width: 26, cell: (row) => row.gatewayRef },
  { name: 'payment_date', kind: 'day', width: 14, cell: (row) => row.paidOn },
  { name: 'status_before', kind: { words: 'statuses' }, width: 16, cell: (row) => row.statusBefore },
  { name: 'status_after', kind: { words: 'statuses' }, width: 16, cell: (row) => row.statusAfter },
  { name: 'amount_before', kind: 'number', width: 16, cell: (row) => row.amountBefore },
  { name: 'amount_after', kind: 'number', width: 16, cell: (row) => row.amountAfter },
];

/** What the period's payouts hold apart from sales and refunds. It adds up to their adjustments. */
export function adjustmentsSheet(source: Source): Sheet<PackedRows> {
  return sheetOfRecords(source.texts, 'adjustments', COLUMNS, () =>
    inBatches(source.snapshot, selectAdjustments(source)),
  );
}
