import { on } from 'node:events';
import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { parentPort, workerData } from 'node:worker_threads';
import { csvText } from './csv';
import { unpackRows } from './packed-rows';
import type { Cell, Column } from './sheet';
import type { FromWriter, ToWriter, WriterTask } from './write';
import { writeXlsx } from './xlsx';

/** Lets small compressed pieces gather into one write, while the next rows are being formatted. */
const FILE_BUFFER_BYTES = 1024 * 1024;

const { path, format, layouts } = workerData as WriterTask;
const inbox = on(parentPort!, 'message');
const say = (message: FromWriter): void => parentPort!.postMessage(message);

async function* receiveSheet(columns: Column[]): AsyncGenerator<Cell[][]> {
  for (;;) {
    const [packed] = (await inbox.next()).value as [ToWriter];
    say('more');
    if (packed === null) return;
    yield unpackRows(packed, columns);
  }
}

const sheets = layouts.map((layout) => ({ ...layout, batches: receiveSheet(layout.columns) }));
const file = createWriteStream(path, { mode: 0o600, flush: true, highWaterMark: FILE_BUFFER_BYTES });
say('more');
await (format === 'csv' ? pipeline(csvText(sheets[0]!), file) : writeXlsx(sheets, file));
say('written');
