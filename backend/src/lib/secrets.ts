import { createCipheriv, createDecipheriv, createHash, randomBytes, randomUUID } from 'node:crypto';
import { existsSync, linkSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expected } from '@merchant-payments/core';
import { type Context, perServer } from './context';

const CIPHER = 'aes-256-gcm';

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

/** How a random token is stored. A fast hash is enough for what cannot be guessed. */
export function digest(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** Kept beside the stored files, so that a copy of the database alone opens nothing that is sealed. */
const sealingKey = perServer(({ config }): Buffer => {
  const path = join(config.DATA_DIR, 'sealing.key');
  if (!existsSync(path)) createOnce(config.DATA_DIR, path, randomBytes(32));
  return readFileSync(path);
});

/** Servers may start together. A link appears whole, and only the first one is made. */
function createOnce(folder: string, path: string, contents: Buffer): void {
  const draft = `${path}.${randomUUID()}`;
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  writeFileSync(draft, contents, { mode: 0o600, flush: true });
  try {
    linkSync(draft, path);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EEXIST') throw error;
  } finally {
    rmSync(draft);
  }
}

/** Encrypts a secret that the server must be able to read again. */
export function seal(context: Context, text: string): string {
  const nonce = randomBytes(12);
  const cipher = createCipheriv(CIPHER, sealingKey(context), nonce);
  const encrypted = Buffer.concat([cipher.update(text), cipher.final()]);
  return [nonce, cipher.getAuthTag(), encrypted].map((part) => part.toString('base64url')).join('.');
}

export function unseal(context: Context, sealed: string): string {
  const parts = sealed.split('.');
  const part = (index: number): Buffer =>
    Buffer.from(expected(parts[index], 'three parts in a sealed text'), 'base64url');
  const [nonce, tag, encrypted] = [part(0), part(1), part(2)];
  const decipher = createDecipheriv(CIPHER, sealingKey(context), nonce, { authTagLength: 16 }).setAuthTag(
    tag,
  );
  return Buffer.concat([decipher.update(encrypted), decipher.final()]).toString();
}
