import { open } from 'node:fs/promises';
import { FILE_TYPES } from '@merchant-payments/core';
import type { FastifyReply } from 'fastify';
import type { Config } from '@/lib/config';
import { refuse } from '@/lib/errors';
import { fileNameOf, type FileRecord } from './records';
import { storedPath } from './storage';

export async function sendFile(config: Config, file: FileRecord, reply: FastifyReply): Promise<FastifyReply> {
  // A database that was restored from a backup can name files that are gone.
  const stored = await open(storedPath(config, file.id)).catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT') refuse('file_expired');
    throw error;
  });
  return reply
    .headers({
      'content-type': FILE_TYPES[file.format] + (file.format === 'csv' ? '; charset=utf-8' : ''),
      'content-length': file.sizeBytes ?? undefined,
      'content-disposition': `attachment; filename="${fileNameOf(file)}"`,
      'cache-control': 'private, no-store',
    })
    .send(stored.createReadStream());
}
