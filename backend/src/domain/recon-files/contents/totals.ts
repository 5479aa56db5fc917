import { sumTotals, type Sums, type Totals, totalsOf } from '@merchant-payments/core';
import { sql } from 'kysely';
import {
  branchTotals,
  type DayMethodTotals,
  SUMS,
  totalsByDayAndMethod,
} from '@/domain/reports/daily-totals';
import type { PackedRows } from '@/lib/spreadsheets/packed-rows';
import type { Sheet } from '@/lib/spreadsheets/sheet';
import { within } from '@/lib/visibility';
import { type RecordColumn, sheetOfRecords } from './columns';
import type { Source } from './source';

interface Named {
  mid: string | null;
  name: string;
}

const FIGURES: RecordColumn<Totals>[] = [
  { name: 'gross', kind: 'number', width: 18, cell: (row) => row.gross },
  { name: 'fees', kind: 'number', width: 16, cell: (row) => row.fees },
  // A sum cannot tell fees at 0% from fees that state no VAT, so it claims neither.
  { name: 'fee_vat', kind: 'number', width: 16, cell: (row) => row.feeVat || null },
  { name: 'refunds', kind: 'number', width: 16, cell: (row) => row.refunds },
  { name: 'net', kind: 'number', width: 18, cell: (row) => row.net },
  { name: 'success_count', kind: 'number', width: 12, cell: (row) => row.successCount },
  { name: 'failed_count', kind: 'number', width: 12, cell: (row) => row.failedCount },
  { name: 'cancelled_count', kind: 'number', width: 12, cell: (row) => row.cancelledCount },
  { name: 'pending_count', kind: 'number', width: 12, cell: (row) => row.pendingCount },
];

const BY_DAY: RecordColumn<DayMethodTotals>[] = [
  { name: 'date', kind: 'day', width: 12, cell: (row) => row.date },
  { name: 'method', kind: { words: 'methods' }, width: 18, cell: (row) => row.method },
  ...FIGURES,
];

const BY_BRANCH: RecordColumn<Named & Totals>[] = [
  { name: 'mid', kind: 'text', width: 17, cell: (row) => row.mid },
  { name: 'branch', kind: 'text', width: 28, cell: (row) => row.name },
  ...FIGURES,
];

export function totalsSheet({ snapshot, visible, period, texts }: Source): Sheet<PackedRows> {
  return sheetOfRecords(texts, 'totals', BY_DAY, async function* () {
    yield await totalsByDayAndMethod(snapshot, visible, period);
  });
}

/** Every visible branch, with or without activity, and then their total. */
export function branchesSheet({ snapshot, visible, period, texts }: Source): Sheet<PackedRows> {
  return sheetOfRecords(texts, 'branches', BY_BRANCH, async function* () {
    const { rows } = await sql<Named & Sums>`
      select mid, name, ${SUMS}
      from branches left join (select * from ${branchTotals(visible, period)}) as totals on branch_id = branches.id
      where ${within(visible, 'branches', 'id')}
      group by branches.id order by branches.created_at, branches.id`.execute(snapshot);
    yield [
      ...rows.map((row) => ({ ...row, ...totalsOf(row) })),
      { mid: null, name: texts.total, ...sumTotals(rows) },
    ];
  });
}
