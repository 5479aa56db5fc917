import { randomUUID } from 'node:crypto';
import { readSync, writeFileSync } from 'node:fs';
import { type FileHandle, mkdir, open, unlink } from 'node:fs/promises';
import { join } from 'node:path';

/** The file has no name once it is open, so not even a crash can leave its card numbers on disk. */
export async function withScratchFile<Result>(
  dataDir: string,
  use: (file: FileHandle) => Promise<Result>,
): Promise<Result> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const path = join(dataDir, `scratch-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  try {
    await unlink(path);
    return await use(file);
  } finally {
    await file.close();
  }
}

export interface Block {
  position: number;
  length: number;
}

export function readBytes(fd: number, { position, length }: Block): Buffer {
  const bytes = Buffer.allocUnsafe(length);
  return bytes.subarray(0, readSync(fd, bytes, 0, length, position));
}

/** Values written one after another to an empty scratch file, as JSON. It blocks, so it is for a worker. */
export class BlockWriter {
  readonly blocks: Block[] = [];
  #position = 0;

  constructor(readonly fd: number) {}

  append(value: unknown): void {
    const bytes = Buffer.from(JSON.stringify(value));
    writeFileSync(this.fd, bytes);
    this.blocks.push({ position: this.#position, length: bytes.length });
    this.#position += bytes.length;
  }
}
