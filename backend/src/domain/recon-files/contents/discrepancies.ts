import { type Day, dayOf } from '@merchant-payments/core';
import type { Discrepancy } from '@merchant-payments/core/api';
import { type DiscrepancyChoice, streamDiscrepancies } from '@/domain/checks/discrepancies';
import type { PackedRows } from '@/lib/spreadsheets/packed-rows';
import type { Sheet } from '@/lib/spreadsheets/sheet';
import { type RecordColumn, sheetOfRecords } from './columns';
import type { Source } from './source';

const dayOrNone = (instant: string | null): Day | null => instant && dayOf(instant);

const COLUMNS: RecordColumn<Discrepancy>[] = [
  { name: 'date', kind: 'day', width: 12, cell: (row) => row.day },
  { name: 'mid', kind: 'text', width: 17, cell: (row) => row.mid },
  { name: 'order_id', kind: 'text', width: 24, cell: (row) => row.orderId },
  { name: 'gateway_ref', kind: 'text', width: 26, cell: (row) => row.gatewayRef },
  { name: 'kind', kind: { words: 'discrepancyKinds' }, width: 22, cell: (row) => row.kind },
  {
    name: 'state',
    kind: { words: 'states' },
    width: 12,
    cell: (row) => (row.state === 'ended' ? 'resolved' : row.state),
  },
  { name: 'our_amount', kind: 'number', width: 16, cell: (row) => row.unitAmount },
  { name: 'bank_amount', kind: 'number', width: 16, cell: (row) => row.bankAmount },
  { name: 'at_stake', kind: 'number', width: 16, cell: (row) => row.amountAtStake },
  { name: 'our_status', kind: { words: 'statuses' }, width: 19, cell: (row) => row.unitStatus },
  { name: 'bank_status', kind: { words: 'statuses' }, width: 13, cell: (row) => row.bankStatus },
  { name: 'cause', kind: { words: 'discrepancyCauses' }, width: 28, cell: (row) => row.cause },
  { name: 'bank_file', kind: 'text', width: 28, cell: (row) => row.bankFile?.name ?? null },
  { name: 'bank_row', kind: 'number', width: 11, cell: (row) => row.row },
  { name: 'found_date', kind: 'day', width: 12, cell: (row) => dayOf(row.detectedAt) },
  { name: 'resolved_date', kind: 'day', width: 14, cell: (row) => dayOrNone(row.endedAt ?? row.resolvedAt) },
  {
    name: 'resolution',
    kind: { words: 'resolutions' },
    width: 26,
    cell: (row) => row.ending ?? row.resolution,
  },
  { name: 'resolved_by', kind: 'text', width: 24, cell: (row) => row.resolvedBy?.name ?? null },
  { name: 'note', kind: 'text', width: 50, cell: (row) => row.note },
  { name: 'turn', kind: { words: 'sides' }, width: 16, cell: (row) => row.turn },
  { name: 'correction', kind: 'number', width: 16, cell: (row) => row.correction?.difference ?? null },
  { name: 'payout_date', kind: 'day', width: 14, cell: (row) => row.correction?.payoutDate ?? null },
  { name: 'correction_reason', kind: 'text', width: 36, cell: (row) => row.correction?.reason ?? null },
];

export function discrepanciesSheet(
  { snapshot, visible, period, texts }: Source,
  choice: DiscrepancyChoice = period,
): Sheet<PackedRows> {
  return sheetOfRecords(texts, 'discrepancies', COLUMNS, () =>
    streamDiscrepancies(snapshot, visible, choice),
  );
}
