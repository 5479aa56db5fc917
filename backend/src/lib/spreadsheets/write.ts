import { on } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { PackedRows } from './packed-rows';
import { type Layout, layoutOf, type Sheet } from './sheet';

export interface WriterTask {
  path: string;
  format: 'csv' | 'xlsx';
  layouts: Layout[];
}
/** Null ends a sheet. */
export type ToWriter = PackedRows | null;
export type FromWriter = 'more' | 'written';

/** Far more than a batch needs. Without a limit, the heap would grow before it is swept. */
const WRITER_LIMITS = { maxOldGenerationSizeMb: 128, maxYoungGenerationSizeMb: 32 };

/**
 * Writes the sheets, of which a CSV holds the first, and settles once the file is on disk.
 * A thread of its own does the work, so that requests are not held up.
 */
export async function writeSpreadsheet(
  { path, format }: Omit<WriterTask, 'layouts'>,
  sheets: Sheet<PackedRows>[],
  signal: AbortSignal,
): Promise<void> {
  const included = format === 'csv' ? sheets.slice(0, 1) : sheets;
  const task: WriterTask = { path, format, layouts: included.map(layoutOf) };
  const writer = new Worker(new URL('./spreadsheet.worker.js', import.meta.url), {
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
    for (const sheet of included) {
      for await (const packed of sheet.batches) await send(packed);
      await send(null);
    }
    while ((await hear()) !== 'written');
  } finally {
    await writer.terminate();
  }
}
