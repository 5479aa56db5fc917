import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join, parse } from 'node:path';
import { unescape } from 'node:querystring';
import { ATTACHMENT_TYPES } from '@merchant-payments/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { fileTypeFromBuffer } from 'file-type';
import type { Config } from './config';
import { refuse } from './errors';

const MAX_NAME_CHARACTERS = 100;

export interface Attachment {
  id: string;
  name: string;
  contentType: string;
  sizeBytes: number;
}

/** Images and PDFs that people upload, each kept under its id in one folder of DATA_DIR. */
export class AttachmentFolder {
  readonly #path: string;

  constructor(config: Config, name: 'chat' | 'evidence') {
    this.#path = join(config.DATA_DIR, name);
  }

  /** Stores the multipart field `file`, if its content is of an allowed type. */
  async receive(request: FastifyRequest): Promise<Attachment> {
    const { filename, content } = await receiveFile(request);
    const type = await fileTypeFromBuffer(content);
    if (!type || !ATTACHMENT_TYPES.includes(type.mime)) {
      refuseFile('must be a JPEG, PNG, GIF or WebP image or a PDF, and its content is none of these');
    }
    const id = randomUUID();
    await mkdir(this.#path, { recursive: true, mode: 0o700 });
    await writeFile(join(this.#path, id), content, { mode: 0o600, flush: true });
    return { id, name: safeName(filename, type.ext), contentType: type.mime, sizeBytes: content.length };
  }

  send({ id, name, contentType, sizeBytes }: Attachment, reply: FastifyReply): FastifyReply {
    const encodedName = encodeURIComponent(name).replace(/['()*]/g, '_');
    return reply
      .headers({
        'content-type': contentType,
        'content-length': sizeBytes,
        'content-disposition': `attachment; filename*=UTF-8''${encodedName}`,
        'cache-control': 'no-store',
        'x-content-type-options': 'nosniff',
      })
      .send(createReadStream(join(this.#path, id)));
  }

  remove(id: string): Promise<void> {
    return rm(join(this.#path, id), { force: true });
  }
}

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
