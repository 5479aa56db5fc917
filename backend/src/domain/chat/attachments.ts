import { DAY_MS, HOUR_MS, MAX_ATTACHMENT_BYTES } from '@merchant-payments/core';
import { id as idField, type UploadedAttachment } from '@merchant-payments/core/api';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { AttachmentFolder } from '@/lib/attachments';
import type { Config } from '@/lib/config';
import type { Context } from '@/lib/context';
import { found, refuse } from '@/lib/errors';
import type { Viewer } from '@/lib/visibility';
import { type Thread, threadId } from './threads';

const MAX_UPLOADS_AN_HOUR = 100;
/** Long enough for a message that waits on a device which is offline. */
const UNSENT_KEPT_MS = 30 * DAY_MS;

export const UPLOAD_LIMITS = { fileSize: MAX_ATTACHMENT_BYTES, files: 1, fields: 10, fieldSize: 1024 };

const folderOf = (config: Config): AttachmentFolder => new AttachmentFolder(config, 'chat');

export const attachmentUrl = (config: Config, id: string): string =>
  `${config.PUBLIC_URL}/api/chat/attachments/${id}`;

async function requireUploadAllowance({ db, clock }: Context, thread: Thread): Promise<void> {
  const { count } = await db
    .selectFrom('chatAttachments')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('threadId', '=', threadId(thread))
    .where('createdAt', '>', clock.after(-HOUR_MS).toISOString())
    .executeTakeFirstOrThrow();
  if (count >= MAX_UPLOADS_AN_HOUR) refuse('rate_limited');
}

export async function storeAttachment(
  context: Context,
  thread: Thread,
  request: FastifyRequest,
): Promise<UploadedAttachment> {
  await requireUploadAllowance(context, thread);
  const { id, ...attachment } = await folderOf(context.config).receive(request);
  await context.db
    .insertInto('chatAttachments')
    .values({ id, threadId: threadId(thread), createdAt: context.clock.now(), ...attachment })
    .execute();
  return { url: attachmentUrl(context.config, id), ...attachment };
}

/** The attachment that a message names, which must have been uploaded to the same thread. */
export async function attachmentIdIn({ db }: Context, thread: Thread, url: string): Promise<string> {
  // The host is not compared: a message stores the id alone, and its link is made afresh from PUBLIC_URL.
  const id = idField.safeParse(/\/api\/chat\/attachments\/([^/]+)$/.exec(url)?.[1]);
  if (!id.success) {
    refuse('invalid_request', { field: 'attachmentUrl', problem: 'must be the url that an upload gave' });
  }
  const attachment = await db
    .selectFrom('chatAttachments')
    .select('id')
    .where('id', '=', id.data)
    .where('threadId', '=', threadId(thread))
    .executeTakeFirst();
  return found(attachment).id;
}

/** Without a viewer the caller is the provider, who may fetch from any thread. */
export async function sendAttachment(
  { db, config }: Context,
  viewer: Viewer | undefined,
  id: string,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const attachment = found(
    await db.selectFrom('chatAttachments').selectAll().where('id', '=', id).executeTakeFirst(),
  );
  if (viewer && threadId(viewer) !== attachment.threadId) refuse('not_found');
  return folderOf(config).send(attachment, reply);
}

/** Deletes the uploads that no message came to carry. */
export async function deleteUnsentAttachments({ db, clock, config }: Context): Promise<void> {
  const deleted = await db
    .deleteFrom('chatAttachments')
    .where('createdAt', '<', clock.after(-UNSENT_KEPT_MS).toISOString())
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(selectFrom('chatMessages').select('id').whereRef('attachmentId', '=', 'chatAttachments.id')),
      ),
    )
    .returning('id')
    .execute();
  for (const { id } of deleted) await folderOf(config).remove(id);
}
