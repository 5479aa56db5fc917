import { mkdir, mkdtemp, rmdir } from 'node:fs/promises';
import { join } from 'node:path';
import { OperatorError } from './config';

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
