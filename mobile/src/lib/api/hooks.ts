import type { CallName, CallReply, Page } from '@merchant-payments/core/api';
import {
  type InfiniteData,
  type QueryFunctionContext,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';
import { useScreenActive } from '../screen-activity';
import { type CallOptions, type Input, type InputAnd, type RequestParts, send } from './client';
import { invalidate } from './query-client';

interface ReadOptions<Reply> {
  enabled?: boolean;
  /** Asks again at this interval while the screen shows. A function decides from the last reply. */
  pollMs?: number | ((reply: Reply | undefined) => number | false);
  /** Even the first request is not the person's activity: for badges and the like. */
  background?: boolean;
}

/** A first load or a further page is the person's doing. A reload or a poll is not. */
function optionsOf(
  {
    client,
    queryKey,
    signal,
  }:
    QueryFunctionContext<readonly unknown[], never> | QueryFunctionContext<readonly unknown[], string | null>,
  background = false,
): CallOptions {
  const state = client.getQueryState(queryKey);
  return { signal, background: background || (state?.data !== undefined && !state.fetchMeta?.fetchMore) };
}

function useReadSettings<Reply>({ enabled }: ReadOptions<Reply>): { enabled?: boolean; subscribed: boolean } {
  return { enabled, subscribed: useScreenActive() };
}

function intervalOf<Reply>({ pollMs }: ReadOptions<Reply>, reply: Reply | undefined): number | false {
  return typeof pollMs === 'function' ? pollMs(reply) : (pollMs ?? false);
}

/** One call's reply, cached and kept for offline use. */
export function useCall<Name extends CallName>(
  name: Name,
  ...[input, options = {}]: InputAnd<Name, ReadOptions<CallReply<Name>>>
): UseQueryResult<CallReply<Name>> {
  const parts = (input ?? {}) as RequestParts;
  return useQuery<CallReply<Name>>({
    ...useReadSettings(options),
    queryKey: [name, parts],
    queryFn: (context) => send(name, parts, optionsOf(context, options.background)),
    refetchInterval: (query) => intervalOf(options, query.state.data),
  });
}

export type PagedResult<Item, Reply = Page<Item>> = UseInfiniteQueryResult<InfiniteData<Reply>> & {
  /** The rows of every page loaded so far. */
  items: Item[];
};

type ItemOf<Reply> = Reply extends Page<infer Item> ? Item : never;

/** A list that is one field of a larger reply. `pageIn` must be the same function at each render. */
export function usePagesIn<Name extends CallName, Item>(
  name: Name,
  pageIn: (reply: CallReply<Name>) => Page<Item>,
  ...[input, options = {}]: InputAnd<Name, ReadOptions<CallReply<Name>>>
): PagedResult<Item, CallReply<Name>> {
  const parts = (input ?? {}) as RequestParts;
  const result = useInfiniteQuery<
    CallReply<Name>,
    Error,
    InfiniteData<CallReply<Name>>,
    readonly unknown[],
    string | null
  >({
    ...useReadSettings(options),
    queryKey: [name, 'pages', parts],
    queryFn: (context) =>
      send(
        name,
        { ...parts, query: { ...parts.query, cursor: context.pageParam } },
        optionsOf(context, options.background),
      ),
    initialPageParam: null,
    getNextPageParam: (reply) => pageIn(reply).nextCursor,
    refetchInterval: (query) => intervalOf(options, query.state.data?.pages[0]),
  });
  const pages = result.data?.pages;
  const items = useMemo(() => pages?.flatMap((reply) => pageIn(reply).items) ?? [], [pages, pageIn]);
  return { ...result, items };
}

const wholeReply = <Item>(reply: unknown): Page<Item> => reply as Page<Item>;

/** A list that the server gives a page at a time. */
export function usePagedCall<Name extends CallName>(
  name: Name,
  ...rest: InputAnd<Name, ReadOptions<CallReply<Name>>>
): PagedResult<ItemOf<CallReply<Name>>, CallReply<Name>> {
  return usePagesIn<Name, ItemOf<CallReply<Name>>>(name, wholeReply, ...rest);
}

export const LARGEST_PAGE = 200;

/** Every page of a short list, one after another. `hasNextPage` is true until the last has come. */
export function useWholeList<Name extends 'GET /branches' | 'GET /fee-rules' | 'GET /users'>(
  name: Name,
  query: { scope?: string } = {},
  options: { enabled?: boolean } = {},
): PagedResult<ItemOf<CallReply<Name>>, CallReply<Name>> {
  const input = [{ query: { ...query, limit: LARGEST_PAGE } }, options] as unknown as InputAnd<Name, never>;
  const list = usePagedCall(name, ...input);
  const { hasNextPage, isFetching, isError, fetchNextPage } = list;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  return list;
}

/**
 * A call that changes something. Whatever is on screen reloads after it; success is reported once the replies of
 * `invalidates` have. A second press while it runs does nothing. Show its `error`.
 */
export function useAction<Name extends CallName>(
  name: Name,
  invalidates: CallName[] = [],
): UseMutationResult<CallReply<Name>, Error, Input<Name>> {
  // A double tap is over before `isPending` has been drawn.
  const isRunning = useRef(false);
  const action = useMutation({
    mutationFn: (input: Input<Name>) => send<CallReply<Name>>(name, input as RequestParts, {}),
    onSuccess: () => invalidate(...invalidates),
    onSettled: () => void (isRunning.current = false),
    // An input may hold a password.
    gcTime: 0,
  });
  return {
    ...action,
    mutate(...press) {
      if (isRunning.current) return;
      isRunning.current = true;
      action.mutate(...press);
    },
  };
}
