import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import type { WorkerReply, WorkerTask } from './in-worker';
import { tooLarge } from './problems';

const PARALLEL_READERS = 2;
const READER_HEAP_MB = 256;
const IDLE_MS = 60_000;
/** Starting a worker takes longer than reading a small file. Past this much, it is ended to free what it remembers. */
const BYTES_PER_WORKER = 16 * 2 ** 20;

interface Reader {
  worker: Worker;
  bytesRead: number;
  idleTimer?: NodeJS.Timeout;
}

const inTurn = pLimit(PARALLEL_READERS);

/** At most one for each script. */
const idle = new Map<string, Reader>();

/** Has a worker that runs `script` read a file of `bytes`. Once this settles, nothing touches the task's files. */
export function readInWorker(script: URL, task: WorkerTask, bytes: number): Promise<WorkerReply> {
  return inTurn(async () => {
    const reader = takeIdle(script) ?? start(script);
    let reply: WorkerReply | undefined;
    try {
      return (reply = await ask(reader.worker, task));
    } finally {
      reader.bytesRead += bytes;
      // One that gave up halfway may still be reading ahead, in files whose numbers are about to be given to others.
      const isReusable = reply && 'reading' in reply && reader.bytesRead < BYTES_PER_WORKER;
      if (isReusable && !idle.has(script.href)) keep(script, reader);
      else await reader.worker.terminate();
    }
  });
}

function start(script: URL): Reader {
  const worker = new Worker(script, { resourceLimits: { maxOldGenerationSizeMb: READER_HEAP_MB } });
  return { worker, bytesRead: 0 };
}

async function ask(worker: Worker, task: WorkerTask): Promise<WorkerReply> {
  worker.postMessage(task);
  try {
    const [reply] = await once(worker, 'message');
    return reply;
  } catch (error) {
    const isOutOfMemory = (error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY';
    throw isOutOfMemory
      ? tooLarge('The file needs more memory than any table should. Send it as CSV.')
      : error;
  }
}

function keep(script: URL, reader: Reader): void {
  reader.worker.unref();
  reader.idleTimer = setTimeout(() => void takeIdle(script)?.worker.terminate(), IDLE_MS).unref();
  idle.set(script.href, reader);
}

function takeIdle(script: URL): Reader | undefined {
  const reader = idle.get(script.href);
  idle.delete(script.href);
  clearTimeout(reader?.idleTimer);
  reader?.worker.ref();
  return reader;
}
