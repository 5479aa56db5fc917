import { randomUUID } from 'node:crypto';
import type { ChatMessage, MessageDraft, Page } from '@merchant-payments/core/api';
import type { Expression, ExpressionBuilder, Insertable, SqlBool } from 'kysely';
import { z } from 'zod';
import { nameAt } from '@/domain/accounts/former-names';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { brokenConstraint } from '@/lib/database/failures';
import { type Paging, readCursor, toPage } from '@/lib/database/paging';
import type { Tables } from '@/lib/database/tables';
import { found } from '@/lib/errors';
import { hubOf } from '@/lib/sockets/hub';
import { within } from '@/lib/visibility';
import { attachmentIdIn, attachmentUrl } from './attachments';
import { type Thread, threadId, threadRooms } from './threads';

/** A null `userId` is the provider. */
export interface Sender {
  userId: string | null;
  automatic?: boolean;
}

type Condition = (builder: ExpressionBuilder<Tables, 'chatMessages'>) => Expression<SqlBool>;
type NewMessage = Omit<Insertable<Tables['chatMessages']>, 'position' | 'threadId'>;

const positionCursor = z.tuple([z.coerce.number().pipe(z.int32())]);

async function readMessages(
  { db, config }: Context,
  thread: Thread,
  condition: Condition,
  limit: number,
): Promise<ChatMessage[]> {
  const rows = await db
    .selectFrom('chatMessages')
    .leftJoin('chatAttachments', 'chatAttachments.id', 'attachmentId')
    .leftJoin('payments', 'payments.id', 'paymentId')
    .select(['chatMessages.id', 'clientId', 'position', 'senderKind', 'senderUserId', 'automatic', 'body'])
    .select([
      'attachmentId',
      'paymentId as transactionId',
      'sentAt',
      'readAt',
      nameAt('chatMessages.senderUserId', 'chatMessages.sentAt').as('senderName'),
    ])
    .select(['chatAttachments.name', 'contentType', 'sizeBytes', 'gatewayRef', 'orderId', 'amount'])
    .where('chatMessages.threadId', '=', threadId(thread))
    .where(condition)
    .orderBy('position', 'desc')
    .limit(limit)
    .execute();
  return rows.map(({ attachmentId, name, contentType, sizeBytes, gatewayRef, orderId, amount, ...row }) => ({
    ...row,
    unitId: thread.unitId,
    branchId: thread.branchId,
    attachmentUrl: attachmentId && attachmentUrl(config, attachmentId),
    attachment: attachmentId ? { name: name!, contentType: contentType!, sizeBytes: sizeBytes! } : null,
    transaction: row.transactionId ? { gatewayRef: gatewayRef!, orderId: orderId!, amount: amount! } : null,
    localState: 'sent',
  }));
}

export async function listMessages(
  context: Context,
  thread: Thread,
  paging: Paging,
): Promise<Page<ChatMessage>> {
  const [before] = readCursor(paging.cursor, positionCursor) ?? [];
  const isOlder: Condition = (is) => (before === undefined ? is.lit(true) : is('position', '<', before));
  const messages = await readMessages(context, thread, isOlder, paging.limit + 1);
  return toPage(messages, paging.limit, ({ position }) => [String(position)]);
}

async function paymentIdIn(db: Db, thread: Thread, id: string): Promise<string> {
  const payment = await db
    .selectFrom('payments')
    .select('id')
    .where(within(thread, 'payments'))
    .where('id', '=', id)
    .executeTakeFirst();
  return found(payment).id;
}

/** False if this sender has already sent this `clientId`. Nothing is changed then. */
async function append(db: Db, thread: Thread, message: NewMessage): Promise<boolean> {
  const id = threadId(thread);
  const insert = db
    .with('thread', (query) =>
      query
        .insertInto('chatThreads')
        .values({ id, ...thread, lastPosition: 1, lastMessageAt: message.sentAt })
        .onConflict((conflict) =>
          conflict.column('id').doUpdateSet((value) => ({
            lastPosition: value('chatThreads.lastPosition', '+', 1),
            lastMessageAt: message.sentAt,
          })),
        )
        .returning('lastPosition'),
    )
    .insertInto('chatMessages')
    .values(({ selectFrom }) => ({
      ...message,
      threadId: id,
      position: selectFrom('thread').select('lastPosition'),
    }));
  try {
    await insert.execute();
    return true;
  } catch (error) {
    if (brokenConstraint(error) === 'sent_once') return false;
    throw error;
  }
}

/** Stores a message and tells its thread and the provider. A resend gives the first message and tells nobody. */
export async function sendMessage(
  context: Context,
  thread: Thread,
  { userId, automatic = false }: Sender,
  draft: MessageDraft,
): Promise<ChatMessage> {
  const isNew = await append(context.db, thread, {
    id: randomUUID(),
    senderKind: userId ? 'unit' : 'provider',
    senderUserId: userId,
    automatic,
    clientId: draft.clientId,
    body: draft.body,
    paymentId: draft.transactionId && (await paymentIdIn(context.db, thread, draft.transactionId)),
    attachmentId: draft.attachmentUrl && (await attachmentIdIn(context, thread, draft.attachmentUrl)),
    sentAt: context.clock.now(),
  });
  const isThisOne: Condition = (is) => is.and({ clientId: draft.clientId, senderUserId: userId });
  const message = found((await readMessages(context, thread, isThisOne, 1))[0]);
  if (isNew) {
    await hubOf(context).send(threadRooms(thread), 'message:new', message);
    context.events.emit('chatMessageSent', message);
  }
  return message;
}
