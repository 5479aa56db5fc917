import type { Branch } from '@merchant-payments/core/api';
import { useMemo } from 'react';
import { termTexts } from '@/constants/texts/terms';
import { useWholeList } from './api/hooks';
import { useTexts } from './texts';

type BranchId = string | null | undefined;

interface Branches {
  /** All that the user may see. */
  branches: Branch[];
  branchOf(id: BranchId): Branch | undefined;
  /** Empty until the branches have loaded. */
  branchName(id: BranchId): string;
  /** The branch's name, or without one "All branches". */
  scopeName(id: BranchId): string;
}

/** A unit may still have two branches of one name. Their merchant IDs tell them apart. */
function withDistinctNames(branches: Branch[]): Branch[] {
  const counts = new Map<string, number>();
  for (const { name } of branches) counts.set(name, (counts.get(name) ?? 0) + 1);
  return branches.map((branch) =>
    counts.get(branch.name) === 1 ? branch : { ...branch, name: `${branch.name} (${branch.mid})` },
  );
}

export function useBranches(): Branches {
  const { allBranches } = useTexts(termTexts);
  const { items } = useWholeList('GET /branches');
  return useMemo(() => {
    const branches = withDistinctNames(items);
    const branchOf = (id: BranchId): Branch | undefined => branches.find((branch) => branch.id === id);
    const branchName = (id: BranchId): string => branchOf(id)?.name ?? '';
    return { branches, branchOf, branchName, scopeName: (id) => (id ? branchName(id) : allBranches) };
  }, [items, allBranches]);
}
