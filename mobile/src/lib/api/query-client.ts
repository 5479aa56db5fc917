import { DAY_MS } from '@merchant-payments/core';
import type { CallName } from '@merchant-payments/core/api';
import {
  type InfiniteData,
  onlineManager,
  type Query,
  QueryCache,
  QueryClient,
  type QueryFilters,
} from '@tanstack/react-query';
import { formatNow } from '../format';
import { toast } from '../toast';
import { isTransient } from './errors';

export const CACHE_LIFE_MS = 7 * DAY_MS;
const FRESH_MS = 10_000;
const MAX_PAGES_TO_RELOAD = 4;

function pagesOf(data: unknown): InfiniteData<unknown> | undefined {
  return data instanceof Object && 'pages' in data ? (data as InfiniteData<unknown>) : undefined;
}

export function firstPageOnly(data: unknown): unknown {
  const list = pagesOf(data);
  return list ? { pages: list.pages.slice(0, 1), pageParams: list.pageParams.slice(0, 1) } : data;
}

/** Each page is a request, so a list scrolled many pages deep is not reloaded behind the user's back. */
export function isShallow({ state }: { state: { data?: unknown } }): boolean {
  return (pagesOf(state.data)?.pages.length ?? 1) <= MAX_PAGES_TO_RELOAD;
}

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
      refetchOnMount: isShallow,
      refetchOnWindowFocus: isShallow,
      refetchOnReconnect: isShallow,
      retry: (failures, error) => failures < 1 && isTransient(error),
    },
    // A change is never queued to be sent later by itself: offline, it fails at once and says so.
    mutations: { networkMode: 'always' },
  },
});

/** Changes cached replies without a request. They keep their age, and those out of date stay so. */
export function amendReplies<Data>(filters: QueryFilters, amend: (data: Data) => Data): void {
  for (const query of queryClient.getQueryCache().findAll(filters)) {
    const { data } = query.state;
    const amended = data === undefined ? data : amend(data as Data);
    if (amended !== data) query.setState({ data: amended });
  }
}

/** Reloads what is on screen. A deep list starts again from its first page. */
export function refreshScreen(): Promise<void> {
  amendReplies({ type: 'active', predicate: (query) => !isShallow(query) }, firstPageOnly);
  return queryClient.refetchQueries({ type: 'active' });
}

/** Marks the replies of these calls as out of date, and reloads those on screen. */
export async function invalidate(...names: CallName[]): Promise<void> {
  const named = (query: Query): boolean => names.includes(query.queryKey[0] as CallName);
  await queryClient.invalidateQueries({ predicate: named, refetchType: 'none' });
  await queryClient.refetchQueries({
    type: 'active',
    predicate: (query) => named(query) && isShallow(query),
  });
}

/** Changes a row in every loaded page of a list, however deep, without a request. */
export function updateListRow(name: CallName, row: { id: string }): void {
  amendReplies<InfiniteData<{ items: { id: string }[] }>>({ queryKey: [name, 'pages'] }, (list) => {
    if (!list.pages.some((page) => page.items.some(({ id }) => id === row.id))) return list;
    const pages = list.pages.map((page) => ({
      ...page,
      items: page.items.map((item) => (item.id === row.id ? { ...item, ...row } : item)),
    }));
    return { ...list, pages };
  });
}
