import type { Branch } from '@merchant-payments/core/api';
import { useEffect } from 'react';
import { usePagedCall } from './api/hooks';

const ALL_AT_ONCE = { query: { limit: 200 } };

interface Branches {
  /** All that the user may see. */
  branches: Branch[];
  /** Empty until the branches have loaded. */
  branchName(id: string | null | undefined): string;
}

export function useBranches(): Branches {
  const { items, hasNextPage, isFetching, isError, fetchNextPage } = usePagedCall(
    'GET /branches',
    ALL_AT_ONCE,
  );
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  return { branches: items, branchName: (id) => items.find((branch) => branch.id === id)?.name ?? '' };
}
