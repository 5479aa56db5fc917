import { on } from 'node:events';
import { parentPort, workerData } from 'node:worker_threads';
import { expected } from '@merchant-payments/core';
import { unpackRows } from './packed-rows';
import type { Cell, Column } from './sheet';
import type { FromWriter, ToWriter, WriterTask } from './workbook';
import { writeXlsx } from './xlsx';

const { path, layouts } = workerData as WriterTask;
const server = expected(parentPort, 'to run in a worker thread');
const inbox = on(server, 'message');
const say = (message: FromWriter): void => server.postMessage(message);

async function* receiveSheet(columns: Column[]): AsyncGenerator<Cell[][]> {
  for (;;) {
    const [packed] = (await inbox.next()).value as [ToWriter];
    say('more');
    if (packed === null) return;
    yield unpackRows(packed, columns);
  }
}

say('more');
await writeXlsx(
  path,
  layouts.map((layout) => ({ ...layout, batches: receiveSheet(layout.columns) })),
);
say('written');
