import { within } from '@/lib/visibility';
import type { RecordColumn } from './columns';
import type { Source } from './source';

export interface NamedBranch {
  mid: string;
  name: string;
}

interface OfBranch {
  branchId?: string | null;
}

/** Gives a row's branch. A row that is for the whole unit has none, except in a branch's own file. */
export async function branchFinder({
  snapshot,
  visible,
}: Source): Promise<(row: OfBranch) => NamedBranch | undefined> {
  const branches = await snapshot
    .selectFrom('branches')
    .select(['id', 'mid', 'name'])
    .where(within(visible, 'branches', 'id'))
    .execute();
  const byId = new Map<string | null, NamedBranch>(branches.map((branch) => [branch.id, branch]));
  return ({ branchId }) => byId.get(branchId ?? visible.branchId);
}

export async function branchColumns(source: Source): Promise<RecordColumn<OfBranch>[]> {
  const branchOf = await branchFinder(source);
  return [
    { name: 'mid', kind: 'text', width: 17, cell: (row) => branchOf(row)?.mid },
    { name: 'branch', kind: 'text', width: 24, cell: (row) => branchOf(row)?.name },
  ];
}
