import { DAY_MS } from '@merchant-payments/core';
import type { CallName } from '@merchant-payments/core/api';
import { type InfiniteData, onlineManager, type Query, QueryCache, QueryClient } from '@tanstack/react-query';
import { formatNow } from '../format';
import { toast } from '../toast';
import { isTransient } from './errors';

export const CACHE_LIFE_MS = 7 * DAY_MS;
const FRESH_MS = 10_000;
const MAX_PAGES_TO_RELOAD = 4;

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error) {
      if (isTransient(error) && onlineManager.isOnline())
        toast.retry(formatNow().error(error), refreshScreen);
    },
  }),
  defaultOptions: {
    queries: {
      staleTime: FRESH_MS,
      gcTime: DAY_MS,
      retry: (failures, error) => failures < 1 && isTransient(error),
    },
    // A change is never queued to be sent later by itself: offline, it fails at once and says so.
    mutations: { networkMode: 'always' },
  },
});

/** Reloads what is on screen. */
export function refreshScreen(): Promise<void> {
  return queryClient.refetchQueries({ type: 'active' });
}

export function pagesOf(data: unknown): InfiniteData<unknown> | undefined {
  return data instanceof Object && 'pages' in data ? (data as InfiniteData<unknown>) : undefined;
}

/**
 * Marks the replies of these calls as out of date, and reloads those on screen. A list scrolled many pages deep
 * is left until the user refreshes it, since each page is a request.
 */
export async function invalidate(...names: CallName[]): Promise<void> {
  const named = (query: Query): boolean => names.includes(query.queryKey[0] as CallName);
  const shallow = (query: Query): boolean =>
    (pagesOf(query.state.data)?.pages.length ?? 1) <= MAX_PAGES_TO_RELOAD;
  await queryClient.invalidateQueries({ predicate: named, refetchType: 'none' });
  await queryClient.refetchQueries({ type: 'active', predicate: (query) => named(query) && shallow(query) });
}

/** Changes a row in every loaded page of a list, however deep, without a request. */
export function updateListRow(name: CallName, row: { id: string }): void {
  queryClient.setQueriesData<InfiniteData<{ items: { id: string }[] }>>(
    { queryKey: [name, 'pages'] },
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page) => ({
          ...page,
          items: page.items.map((item) => (item.id === row.id ? { ...item, ...row } : item)),
        })),
      },
  );
}
