import type { FileHandle } from 'node:fs/promises';
import { IncomingMessage } from 'node:http';
import type { Readable } from 'node:stream';
import { type FileReading, MAX_FILE_BYTES, MAX_FILE_ROWS } from '@merchant-payments/core/api';
import { refuse, Refusal } from '../errors';
import { tooLarge } from './problems';
import { readInWorker } from './readers';
import { type Block, withScratchFile } from './scratch';
import type { TableSource } from './table';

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
      const bytes = await save(body, file);
      const task = {
        fd: file.fd,
        batchesFd: batchesFile.fd,
        mapping,
        covers,
        maxBytes: MAX_FILE_BYTES,
        maxRows: MAX_FILE_ROWS,
      };
      return withScratchFile(dataDir, ({ fd }) => readInWorker(reader, { ...task, scratchFd: fd }, bytes));
    });
    if ('refusal' in reply) throw new Refusal(reply.refusal);
    return use({ reading: reply.reading, batches: readBatches(batchesFile, reply.blocks) });
  });
}

/** Gives the file's size. */
async function save(body: Readable, file: FileHandle): Promise<number> {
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
    return savedBytes;
  } catch (error) {
    if (body.errored) refuse('invalid_request', { field: 'body', problem: 'the upload was cut off' });
    body.resume();
    throw error;
  }
}

async function* readBatches<Batch>(file: FileHandle, blocks: Block[]): AsyncGenerator<Batch> {
  for (const { position, length } of blocks) {
    const { buffer } = await file.read(Buffer.allocUnsafe(length), 0, length, position);
    yield JSON.parse(buffer.toString());
  }
}
