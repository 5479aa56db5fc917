import type { PackedRows } from '@/lib/spreadsheets/packed-rows';
import type { Sheet } from '@/lib/spreadsheets/sheet';
import { within } from '@/lib/visibility';
import type { RecordColumn } from '../contents/columns';
import type { Source } from '../contents/source';
import type { FileTexts } from '../contents/texts';

/** An exported list. */
export interface Listed {
  sheet: Sheet<PackedRows>;
  /** As its screen states them. Each but the count is the sum of the column of that name. */
  totals: () => Promise<Partial<Record<keyof FileTexts['headings'], number>>>;
}

/** A row that is for the whole unit has neither. */
export async function branchColumns({
  snapshot,
  visible,
}: Source): Promise<RecordColumn<{ branchId: string | null }>[]> {
  const branches = await snapshot
    .selectFrom('branches')
    .select(['id', 'mid', 'name'])
    .where(within(visible, 'branches', 'id'))
    .execute();
  const byId = new Map<string | null, (typeof branches)[number]>(
    branches.map((branch) => [branch.id, branch]),
  );
  return [
    { name: 'mid', kind: 'text', width: 17, cell: (row) => byId.get(row.branchId ?? visible.branchId)?.mid },
    {
      name: 'branch',
      kind: 'text',
      width: 24,
      cell: (row) => byId.get(row.branchId ?? visible.branchId)?.name,
    },
  ];
}
