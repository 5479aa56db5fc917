import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { buildServerIfStale } from '../../../scripts/build-server.js';

/** Builds the server, and one empty embedded database for each sandbox to copy: making one takes seconds. */
export async function setup() {
  await buildServerIfStale();
  if (process.env.POSTGRES_URL) return;
  const folder = mkdtempSync(join(tmpdir(), 'merchant-payments-empty-'));
  await (await PGlite.create(folder)).close();
  process.env.EMPTY_DATABASE = folder;
  return () => rmSync(folder, { recursive: true });
}
