import { on } from 'node:events';
import { parentPort } from 'node:worker_threads';
import type { ErrorBody } from '@merchant-payments/core';
import type { FileReading } from '@merchant-payments/core/api';
import { Refusal } from '../errors';
import type { Entry, FileKind } from './rows/entries';
import { type Block, BlockWriter } from './scratch';
import { readTable, type TableSource } from './table';

/** One kind of file, what the server wants of each entry, and in which batches. */
export interface TableFormat<Item, Batch> extends FileKind {
  itemOf: (entry: Entry) => Item;
  batchSize: number;
  batchOf: (items: Item[]) => Batch;
}

export interface WorkerTask extends TableSource {
  batchesFd: number;
}

export type WorkerReply = { refusal: ErrorBody } | { reading: FileReading; blocks: Block[] };

/** The whole of a worker that `withUploadedTable` starts. It reads the files that it is sent, one after another. */
export async function readTableInWorker<Item, Batch>(format: TableFormat<Item, Batch>): Promise<void> {
  if (!parentPort) throw new Error('A table is read in a worker.');
  for await (const [task] of on(parentPort, 'message')) parentPort.postMessage(await replyTo(task, format));
}

async function replyTo<Item, Batch>(
  task: WorkerTask,
  format: TableFormat<Item, Batch>,
): Promise<WorkerReply> {
  const batches = new BlockWriter(task.batchesFd);
  const items: Item[] = [];
  const flush = (): void => batches.append(format.batchOf(items.splice(0)));
  try {
    const reading = await readTable(task, format, {
      take: (entry) => {
        if (items.push(format.itemOf(entry)) === format.batchSize) flush();
      },
      restart: () => {
        items.length = batches.blocks.length = 0;
      },
    });
    if (items.length > 0) flush();
    return { reading, blocks: batches.blocks };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { refusal: error.body };
  }
}
