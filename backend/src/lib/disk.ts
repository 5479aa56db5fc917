import { mkdir, mkdtemp, open, rmdir } from 'node:fs/promises';
import { join } from 'node:path';
import { OperatorError } from './config';

const FLUSH_EVERY = 2 * 1024 * 1024;

export function isDiskFull(error: unknown): boolean {
  const { code } = error as NodeJS.ErrnoException;
  return code === 'ENOSPC' || code === 'EDQUOT';
}

/** A full disk is no reason to stay down, since payments need only the database. */
export async function requireWritable(dataDir: string): Promise<void> {
  try {
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    await rmdir(await mkdtemp(join(dataDir, 'write-test-')));
  } catch (error) {
    if (!isDiskFull(error)) throw new OperatorError(`Cannot write to DATA_DIR: ${(error as Error).message}`);
  }
}

/** Flushes as it goes. A large file that is flushed in one go holds up the commits of a database on the same disk. */
export async function writeInSteps(
  path: string,
  flags: 'w' | 'a',
  chunks: AsyncIterable<string | Buffer>,
  signal: AbortSignal,
): Promise<void> {
  const file = await open(path, flags, 0o600);
  try {
    let unflushed = 0;
    for await (const chunk of chunks) {
      signal.throwIfAborted();
      await file.appendFile(chunk);
      unflushed += chunk.length;
      if (unflushed < FLUSH_EVERY) continue;
      await file.datasync();
      unflushed = 0;
    }
    await file.sync();
  } finally {
    await file.close();
  }
}
