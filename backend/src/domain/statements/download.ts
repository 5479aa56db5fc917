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
import { type Context, perServer } from '@/lib/context';
import { Turns } from '@/lib/turns';
import { EVERY_UNIT, type ProviderVisibility } from '@/lib/visibility';
import { readContents } from './contents';

export interface RenderTask {
  statement: StatementContents;
  format: StatementFormat;
  language: Language;
}

/** One at a time, so that the first morning of a month leaves the other cores to payments. Units take turns. */
const inTurn = perServer(() => new Turns({ atOnce: 1, waiting: 5, waitMs: 45_000 }, 'rate_limited'));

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
  const asker = visible === EVERY_UNIT ? 'provider' : visible.unitId;
  const { statement, bytes } = await inTurn(context).take(asker, async () => {
    const statement = await readContents(context, visible, id);
    return { statement, bytes: await render({ statement, format, language }) };
  });
  return reply
    .headers({
      'content-type': STATEMENT_TYPES[format],
      'content-disposition': `attachment; filename="${statementFileName(statement, language, format)}"`,
      'cache-control': 'private, no-store',
    })
    .send(bytes);
}
