import { on } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { PackedRows } from './packed-rows';
import type { Layout, Sheet } from './sheet';

export interface WriterTask {
  path: string;
  layouts: Layout[];
}
/** Null ends a sheet. */
export type ToWriter = PackedRows | null;
export type FromWriter = 'more' | 'written';

/** Far more than a batch needs. Without a limit, the heap would grow before it is swept. */
const WRITER_LIMITS = { maxOldGenerationSizeMb: 128, maxYoungGenerationSizeMb: 32 };

/** Settles once the file is on disk. A thread of its own does the work, so that requests are not held up. */
export async function writeWorkbook(
  path: string,
  sheets: Sheet<PackedRows>[],
  signal: AbortSignal,
): Promise<void> {
  const task: WriterTask = { path, layouts: sheets.map(({ name, columns }) => ({ name, columns })) };
  const writer = new Worker(new URL('./workbook.worker.js', import.meta.url), {
    workerData: task,
    resourceLimits: WRITER_LIMITS,
  });
  // The inbox throws the first error. A second, with no listener, would end the process.
  writer.on('error', () => undefined);
  const inbox = on(writer, 'message');
  const hear = async (): Promise<FromWriter> => (await inbox.next()).value[0];
  const send = async (message: ToWriter): Promise<void> => {
    await hear();
    signal.throwIfAborted();
    writer.postMessage(message);
  };
  try {
    for (const sheet of sheets) {
      for await (const packed of sheet.batches) await send(packed);
      await send(null);
    }
    while ((await hear()) !== 'written');
  } finally {
    await writer.terminate();
  }
}
