import { vietnamTime } from '@merchant-payments/core';
import type { PackedRows } from '@/lib/spreadsheets/packed-rows';
import type { Sheet } from '@/lib/spreadsheets/sheet';
import { type RecordColumn, sheetOfRecords } from './columns';
import type { Source } from './source';

export type Fact = [name: string, value: string];

const COLUMNS: RecordColumn<Fact>[] = [
  { name: 'field', kind: { words: 'facts' }, width: 18, cell: ([name]) => name },
  { name: 'value', kind: 'text', width: 60, cell: ([, value]) => value },
];

async function* facts(
  { snapshot, visible, period, now, texts }: Source,
  more: Fact[],
): AsyncGenerator<Fact[]> {
  const { unit, taxCode, branch } = await snapshot
    .selectFrom('units')
    .leftJoin('branches', (join) => join.on('branches.id', '=', visible.branchId))
    .select(['units.name as unit', 'taxCode', 'branches.name as branch'])
    .where('units.id', '=', visible.unitId)
    .executeTakeFirstOrThrow();
  yield Object.entries({
    unit,
    tax_code: taxCode,
    branch: branch ?? texts.allBranches,
    from: period.from,
    to: period.to,
    as_of: vietnamTime(now),
    time_zone: 'Asia/Ho_Chi_Minh',
    currency: 'VND',
  }).concat(more);
}

/** Whose figures these are, and as of when, for a workbook that is filed away. */
export function aboutSheet(source: Source, more: Fact[] = []): Sheet<PackedRows> {
  return sheetOfRecords(source.texts, 'about', COLUMNS, () => facts(source, more));
}
