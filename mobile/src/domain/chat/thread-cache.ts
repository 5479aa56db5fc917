import type { ChatMessage, EventsFromServer, Page } from '@merchant-payments/core/api';
import type { InfiniteData, QueryFilters } from '@tanstack/react-query';
import { amendReplies, queryClient } from '@/lib/api/query-client';

type Thread = InfiniteData<Page<ChatMessage>>;

const THREAD = { queryKey: ['GET /chat/messages'] };

/** Drops any reply on its way, and reloads every page, however many: a thread must not be left with a gap. */
async function reload(filter: QueryFilters): Promise<void> {
  await queryClient.cancelQueries(filter);
  await queryClient.invalidateQueries(filter);
}

export const reloadThread = (): Promise<void> => reload(THREAD);
export const reloadUnread = (): Promise<void> => reload({ queryKey: ['GET /chat/unread'] });

/** The loaded messages, newest first, or undefined if the server may have others or is being asked. */
function currentMessages(): ChatMessage[] | undefined {
  const state = queryClient.getQueryCache().find<Thread>({ ...THREAD, exact: false })?.state;
  if (!state || state.isInvalidated || state.fetchStatus !== 'idle') return undefined;
  return state.data?.pages.flatMap((page) => page.items);
}

function changePages(apply: (items: ChatMessage[], index: number) => ChatMessage[]): void {
  amendReplies<Thread>(THREAD, (thread) => ({
    ...thread,
    pages: thread.pages.map((page, index) => ({ ...page, items: apply(page.items, index) })),
  }));
}

export function addToThread(message: ChatMessage): void {
  const messages = currentMessages();
  const isNext = messages && message.position === (messages[0]?.position ?? 0) + 1;
  if (isNext) changePages((items, index) => (index === 0 ? [message, ...items] : items));
  else void reloadThread();
}

export function markReadInThread({
  readerKind,
  position,
  readAt,
}: Parameters<EventsFromServer['read']>[0]): void {
  if (!currentMessages()) return void reloadThread();
  const isNowRead = (message: ChatMessage): boolean =>
    !message.readAt && message.senderKind !== readerKind && message.position <= position;
  changePages((items) => items.map((message) => (isNowRead(message) ? { ...message, readAt } : message)));
}

export function isInThread(id: string): boolean {
  return currentMessages()?.some((message) => message.id === id) ?? false;
}
