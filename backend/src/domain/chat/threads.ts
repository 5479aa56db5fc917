import type { ChatThread, Page, SenderKind, ThreadAddress } from '@merchant-payments/core/api';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { newestFirst, type Paging } from '@/lib/database/paging';
import { found } from '@/lib/errors';
import { hubOf } from '@/lib/sockets/hub';
import { scopeRoom, SUPPORT_ROOM } from '@/lib/sockets/rooms';
import { type ProviderVisibility, type Visibility, visibleTo, within } from '@/lib/visibility';

/** A thread is named by all that its users may see: their branch, or their whole unit. */
export type Thread = Visibility;

export const threadId = (thread: ThreadAddress): string => thread.branchId ?? thread.unitId;
export const threadRooms = (thread: Thread): string[] => [scopeRoom(thread), SUPPORT_ROOM];

/** The thread that the provider names, if its unit and branch exist. */
export async function addressedThread(db: Db, { unitId, branchId }: ThreadAddress): Promise<Thread> {
  found(await db.selectFrom('units').select('id').where('id', '=', unitId).executeTakeFirst());
  return visibleTo(db, { unitId, branchId: null }, branchId ?? 'all');
}

export function listThreads(db: Db, visible: ProviderVisibility, query: Paging): Promise<Page<ChatThread>> {
  const threads = db
    .selectFrom('chatThreads')
    .innerJoin('units', 'units.id', 'chatThreads.unitId')
    .leftJoin('branches', 'branches.id', 'chatThreads.branchId')
    .select(['chatThreads.id', 'chatThreads.unitId', 'chatThreads.branchId', 'lastMessageAt'])
    .select(['units.name as unitName', 'branches.name as branchName'])
    .select(({ selectFrom }) =>
      selectFrom('chatMessages')
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .whereRef('threadId', '=', 'chatThreads.id')
        .where('senderKind', '=', 'unit')
        .where('readAt', 'is', null)
        .$asScalar()
        .$notNull()
        .as('unread'),
    )
    .where(within(visible, 'chatThreads'));
  return newestFirst(threads, query, 'chatThreads', 'lastMessageAt');
}

export function countUnread(db: Db, thread: Thread): Promise<{ count: number }> {
  return db
    .selectFrom('chatMessages')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('threadId', '=', threadId(thread))
    .where('senderKind', '=', 'provider')
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();
}

/** Marks the other side's messages as read, up to a position or all of them, and tells both sides. */
export async function markRead(
  context: Context,
  thread: Thread,
  readerKind: SenderKind,
  upToPosition: number | undefined,
): Promise<void> {
  const readAt = context.clock.now().toISOString();
  const marked = await context.db
    .updateTable('chatMessages')
    .set({ readAt })
    .where('threadId', '=', threadId(thread))
    .where('senderKind', '!=', readerKind)
    .where('readAt', 'is', null)
    .$if(upToPosition !== undefined, (all) => all.where('position', '<=', upToPosition!))
    .returning('position')
    .execute();
  if (marked.length === 0) return;
  const position = marked.reduce((last, message) => Math.max(last, message.position), 0);
  await hubOf(context).send(threadRooms(thread), 'read', { ...thread, readerKind, position, readAt });
}
