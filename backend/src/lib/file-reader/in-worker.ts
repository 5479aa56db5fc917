import { parentPort, workerData } from 'node:worker_threads';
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

/** The whole of a worker that `withUploadedTable` starts. */
export async function readTableInWorker<Item, Batch>(format: TableFormat<Item, Batch>): Promise<void> {
  const task = workerData as WorkerTask;
  const batches = new BlockWriter(task.batchesFd);
  const items: Item[] = [];
  const flush = (): void => batches.append(format.batchOf(items.splice(0)));
  const reply = (message: WorkerReply): void => parentPort?.postMessage(message);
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
    reply({ reading, blocks: batches.blocks });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    reply({ refusal: error.body });
  }
}
