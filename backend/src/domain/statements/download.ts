import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import {
  type Language,
  STATEMENT_TYPES,
  statementFileName,
  type StatementFormat,
} from '@merchant-payments/core';
import type { StatementContents } from '@merchant-payments/core/api';
import type { FastifyReply } from 'fastify';
import pLimit from 'p-limit';
import { type Context, perServer } from '@/lib/context';
import type { ProviderVisibility } from '@/lib/visibility';
import { readContents } from './contents';

export interface RenderTask {
  statement: StatementContents;
  format: StatementFormat;
  language: Language;
}

/** One at a time, so that the first morning of a month leaves the other cores to payments. */
const inTurn = perServer(() => pLimit(1));

/** In a thread of its own, since laying out pages would hold up every request. */
async function render(task: RenderTask): Promise<Buffer> {
  const worker = new Worker(new URL('./statement.worker.js', import.meta.url), { workerData: task });
  const [bytes] = (await once(worker, 'message')) as [Uint8Array];
  return Buffer.from(bytes);
}

export async function sendStatement(
  context: Context,
  visible: ProviderVisibility,
  id: string,
  { format, language }: Omit<RenderTask, 'statement'>,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const statement = await readContents(context, visible, id);
  // Nothing is made for somebody who has given up waiting.
  const bytes = await inTurn(context)(() =>
    reply.raw.destroyed ? undefined : render({ statement, format, language }),
  );
  return reply
    .headers({
      'content-type': STATEMENT_TYPES[format],
      'content-disposition': `attachment; filename="${statementFileName(statement, language, format)}"`,
      'cache-control': 'private, no-store',
    })
    .send(bytes);
}
