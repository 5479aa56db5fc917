import { type DayMethodTotals, totalsByDayAndMethod } from '@/domain/reports/daily-totals';
import { type PackedRows, type RecordColumn, sheetOfRecords } from '@/lib/spreadsheets/packed-rows';
import type { Sheet } from '@/lib/spreadsheets/sheet';
import type { Source } from './source';

const COLUMNS: RecordColumn<DayMethodTotals>[] = [
  { name: 'date', kind: 'day', width: 12, cell: (row) => row.date },
  { name: 'method', kind: 'text', width: 15, cell: (row) => row.method },
  { name: 'gross', kind: 'number', width: 18, cell: (row) => row.gross },
  { name: 'fees', kind: 'number', width: 16, cell: (row) => row.fees },
  { name: 'refunds', kind: 'number', width: 16, cell: (row) => row.refunds },
  { name: 'net', kind: 'number', width: 18, cell: (row) => row.net },
  { name: 'success_count', kind: 'number', width: 16, cell: (row) => row.successCount },
  { name: 'failed_count', kind: 'number', width: 16, cell: (row) => row.failedCount },
  { name: 'cancelled_count', kind: 'number', width: 16, cell: (row) => row.cancelledCount },
  { name: 'pending_count', kind: 'number', width: 16, cell: (row) => row.pendingCount },
];

export function totalsSheet({ snapshot, visible, period }: Source): Sheet<PackedRows> {
  return sheetOfRecords('Totals', COLUMNS, async function* () {
    yield await totalsByDayAndMethod(snapshot, visible, period);
  });
}
