import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join, parse } from 'node:path';
import { unescape } from 'node:querystring';
import { ATTACHMENT_TYPES, DAY_MS, HOUR_MS, MAX_ATTACHMENT_BYTES } from '@merchant-payments/core';
import { id as idField, type UploadedAttachment } from '@merchant-payments/core/api';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { fileTypeFromBuffer } from 'file-type';
import type { Config } from '@/lib/config';
import type { Context } from '@/lib/context';
import { found, refuse } from '@/lib/errors';
import type { Viewer } from '@/lib/visibility';
import { type Thread, threadId } from './threads';

const MAX_UPLOADS_AN_HOUR = 100;
const MAX_NAME_CHARACTERS = 100;
/** Long enough for a message that waits on a device which is offline. */
const UNSENT_KEPT_MS = 30 * DAY_MS;

export const UPLOAD_LIMITS = { fileSize: MAX_ATTACHMENT_BYTES, files: 1, fields: 10, fieldSize: 1024 };

const pathOf = (config: Config, id: string): string => join(config.DATA_DIR, 'chat', id);

export const attachmentUrl = (config: Config, id: string): string =>
  `${config.PUBLIC_URL}/api/chat/attachments/${id}`;

function refuseFile(problem: string): never {
  refuse('invalid_request', { field: 'file', problem });
}

async function receiveFile(request: FastifyRequest): Promise<{ filename: string; content: Buffer }> {
  const part = request.isMultipart() ? await request.file().catch(() => undefined) : undefined;
  if (part?.fieldname !== 'file') refuseFile('must be sent as a multipart field of that name');
  const content = await part.toBuffer().catch(() => undefined);
  // `toBuffer` does not fail when the limit is passed after its last chunk, and gives the file cut short.
  if (part.file.truncated) refuse('too_large');
  if (!content) refuseFile('was not sent whole');
  // React Native sends the name percent-encoded. A percent sign by itself is part of the name.
  return {
    filename: (part.filename ?? '').replace(/(?:%[\da-f]{2})+/gi, (bytes) => unescape(bytes)),
    content,
  };
}

/** The sender's name for the file, with the extension of what it really is. */
function safeName(filename: string, extension: string): string {
  const stem = [...parse(filename).name.replace(/[\p{C}\\]/gu, '')].slice(0, MAX_NAME_CHARACTERS).join('');
  return `${stem || 'attachment'}.${extension}`;
}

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
  const { filename, content } = await receiveFile(request);
  const type = await fileTypeFromBuffer(content);
  if (!type || !ATTACHMENT_TYPES.includes(type.mime)) {
    refuseFile('must be a JPEG, PNG, GIF or WebP image or a PDF, and its content is none of these');
  }
  const id = randomUUID();
  const path = pathOf(context.config, id);
  await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  await writeFile(path, content, { mode: 0o600, flush: true });
  const attachment = {
    name: safeName(filename, type.ext),
    contentType: type.mime,
    sizeBytes: content.length,
  };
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
  const encodedName = encodeURIComponent(attachment.name).replace(/['()*]/g, '_');
  return reply
    .headers({
      'content-type': attachment.contentType,
      'content-length': attachment.sizeBytes,
      'content-disposition': `attachment; filename*=UTF-8''${encodedName}`,
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
    })
    .send(createReadStream(pathOf(config, id)));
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
  for (const { id } of deleted) await rm(pathOf(config, id), { force: true });
}
