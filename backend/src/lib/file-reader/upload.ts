import { once } from 'node:events';
import type { FileHandle } from 'node:fs/promises';
import { IncomingMessage } from 'node:http';
import type { Readable } from 'node:stream';
import { Worker } from 'node:worker_threads';
import { type FileReading, MAX_FILE_BYTES, MAX_FILE_ROWS } from '@merchant-payments/core/api';
import pLimit from 'p-limit';
import { refuse, Refusal } from '../errors';
import type { WorkerReply, WorkerTask } from './in-worker';
import { tooLarge } from './problems';
import { type Block, withScratchFile } from './scratch';
import type { TableSource } from './table';

const PARALLEL_READERS = 2;
const READER_HEAP_MB = 256;

const inTurn = pLimit(PARALLEL_READERS);

export interface Upload extends Pick<TableSource, 'mapping' | 'covers'> {
  body: Readable;
  /** A worker that calls `readTableInWorker`. */
  reader: URL;
  dataDir: string;
}

export interface UploadedTable<Batch> {
  reading: FileReading;
  /** In the file's order, each once. Several loops may share them. */
  batches: AsyncIterable<Batch>;
}

/** Reads the whole file off the event loop, and calls `use` only if every row could be read. */
export function withUploadedTable<Batch, Result>(
  { body, reader, mapping, covers, dataDir }: Upload,
  use: (table: UploadedTable<Batch>) => Promise<Result>,
): Promise<Result> {
  return withScratchFile(dataDir, async (batchesFile) => {
    const reply = await withScratchFile(dataDir, async (file) => {
      await save(body, file);
      const task = {
        fd: file.fd,
        batchesFd: batchesFile.fd,
        mapping,
        covers,
        maxBytes: MAX_FILE_BYTES,
        maxRows: MAX_FILE_ROWS,
      };
      return withScratchFile(dataDir, ({ fd }) =>
        inTurn(() => runReader(reader, { ...task, scratchFd: fd })),
      );
    });
    if ('refusal' in reply) throw new Refusal(reply.refusal);
    return use({ reading: reply.reading, batches: readBatches(batchesFile, reply.blocks) });
  });
}

async function save(body: Readable, file: FileHandle): Promise<void> {
  const limit = (bytes: number): void => {
    if (bytes > MAX_FILE_BYTES)
      throw tooLarge(`The file is larger than ${MAX_FILE_BYTES / 2 ** 20} MB. Send it in parts.`);
  };
  let savedBytes = 0;
  try {
    if (body instanceof IncomingMessage) limit(Number(body.headers['content-length']));
    // Destroying a request would close its connection before the refusal is sent.
    for await (const chunk of body.iterator({ destroyOnReturn: false })) {
      limit((savedBytes += Buffer.byteLength(chunk)));
      await file.appendFile(chunk);
    }
  } catch (error) {
    if (body.errored) refuse('invalid_request', { field: 'body', problem: 'the upload was cut off' });
    body.resume();
    throw error;
  }
}

async function runReader(reader: URL, task: WorkerTask): Promise<WorkerReply> {
  const worker = new Worker(reader, {
    workerData: task,
    resourceLimits: { maxOldGenerationSizeMb: READER_HEAP_MB },
  });
  try {
    const [reply] = await once(worker, 'message');
    return reply;
  } catch (error) {
    const isOutOfMemory = (error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY';
    throw isOutOfMemory
      ? tooLarge('The file needs more memory than any table should. Send it as CSV.')
      : error;
  } finally {
    // Its files are about to be closed, and their numbers given to others.
    await worker.terminate();
  }
}

async function* readBatches<Batch>(file: FileHandle, blocks: Block[]): AsyncGenerator<Batch> {
  for (const { position, length } of blocks) {
    const { buffer } = await file.read(Buffer.allocUnsafe(length), 0, length, position);
    yield JSON.parse(buffer.toString());
  }
}
