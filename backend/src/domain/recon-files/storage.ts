import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rename, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { FileFailure } from '@merchant-payments/core';
import type { Config } from '@/lib/config';
import { isDiskFull } from '@/lib/disk';

const folderOf = (config: Config): string => join(config.DATA_DIR, 'recon-files');

export function storedPath(config: Config, fileId: string): string {
  return join(folderOf(config), fileId);
}

/** The file appears whole or not at all. Gives its size in bytes. */
export async function store(
  config: Config,
  fileId: string,
  write: (path: string) => Promise<void>,
): Promise<number> {
  await mkdir(folderOf(config), { recursive: true, mode: 0o700 });
  const path = storedPath(config, fileId);
  const draft = `${path}.${randomUUID()}.draft`;
  try {
    await write(draft);
    await rename(draft, path);
  } finally {
    await rm(draft, { force: true });
  }
  return (await stat(path)).size;
}

/** Stored files by id, and any draft that a killed server left. */
export function storedNames(config: Config): Promise<string[]> {
  // The folder is made with the first file, and a fault in it is reported by the file that meets it.
  return readdir(folderOf(config)).catch(() => []);
}

export function removeStored(config: Config, name: string): Promise<void> {
  return rm(storedPath(config, name), { force: true });
}

/** Undefined for an error that is not the disk's. */
export function storageFailure(error: unknown): FileFailure | undefined {
  const { code, path } = error as NodeJS.ErrnoException;
  if (isDiskFull(error)) return 'storage_full';
  return path || code === 'EIO' || code === 'EFBIG' ? 'storage_failed' : undefined;
}
