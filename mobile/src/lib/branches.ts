import type { Branch } from '@merchant-payments/core/api';
import { useWholeList } from './api/hooks';

interface Branches {
  /** All that the user may see. */
  branches: Branch[];
  /** Empty until the branches have loaded. */
  branchName(id: string | null | undefined): string;
}

export function useBranches(): Branches {
  const { items } = useWholeList('GET /branches');
  return { branches: items, branchName: (id) => items.find((branch) => branch.id === id)?.name ?? '' };
}
