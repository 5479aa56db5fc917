import type { Branch } from '@merchant-payments/core/api';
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

export function useBranches(): Branches {
  const { allBranches } = useTexts(termTexts);
  const { items: branches } = useWholeList('GET /branches');
  const branchOf = (id: BranchId): Branch | undefined => branches.find((branch) => branch.id === id);
  const branchName = (id: BranchId): string => branchOf(id)?.name ?? '';
  return { branches, branchOf, branchName, scopeName: (id) => (id ? branchName(id) : allBranches) };
}
