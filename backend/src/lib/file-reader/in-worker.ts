import { parentPort, workerData } from 'node:worker_threads';
import type { ErrorBody } from '@merchant-payments/core';
import { Refusal } from '../errors';
import type { Columns } from './headings';
import { type Block, BlockWriter } from './scratch';
import { readTable, type TableSource, type TableSummary } from './table';
import type { TableRow } from './table-row';

/** One kind of file: its columns, what each entry means, and the batches in which the server wants them. */
export interface TableFormat<Entry, Batch> extends Columns {
  entryOf: (row: TableRow) => Entry;
  batchSize: number;
  batchOf: (entries: Entry[]) => Batch;
}

export interface WorkerTask extends TableSource {
  batchesFd: number;
}

export type WorkerReply = { refusal: ErrorBody } | (TableSummary & { blocks: Block[] });

/** The whole of a worker that `withUploadedTable` starts. */
export async function readTableInWorker<Entry, Batch>(format: TableFormat<Entry, Batch>): Promise<void> {
  const task = workerData as WorkerTask;
  const batches = new BlockWriter(task.batchesFd);
  const entries: Entry[] = [];
  const flush = (): void => batches.append(format.batchOf(entries.splice(0)));
  const reply = (message: WorkerReply): void => parentPort!.postMessage(message);
  try {
    const summary = await readTable(task, format, (row) => {
      if (entries.push(format.entryOf(row)) === format.batchSize) flush();
    });
    if (entries.length > 0) flush();
    reply({ ...summary, blocks: batches.blocks });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    reply({ refusal: error.body });
  }
}
