import { on } from 'node:events';
import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { parentPort, workerData } from 'node:worker_threads';
import { csvText } from './csv';
import { unpackRows } from './packed-rows';
import type { Cell, Column } from './sheet';
import type { FromWriter, ToWriter, WriterTask } from './write';
import { writeXlsx } from './xlsx';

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
const file = createWriteStream(path, { mode: 0o600, flush: true });
say('more');
await (format === 'csv' ? pipeline(csvText(sheets[0]!), file) : writeXlsx(sheets, file));
say('written');
