import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pino } from 'pino';
import { openDatabase } from '@/lib/database/connect';
import { migrate } from '@/lib/database/migrate';
import { buildServerIfStale } from '../../../scripts/build-server.js';
import { queryOnce } from './query';

/** Builds the server, and one migrated database for each sandbox to copy: making one takes seconds. */
export async function setup() {
  await buildServerIfStale();
  const { POSTGRES_URL } = process.env;
  return POSTGRES_URL ? makeTemplateDatabase(POSTGRES_URL) : makeTemplateFolder();
}

async function makeTemplateFolder() {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'merchant-payments-template-'));
  await migrateOnce({ DATA_DIR });
  process.env.TEMPLATE_FOLDER = DATA_DIR;
  return () => rmSync(DATA_DIR, { recursive: true });
}

async function makeTemplateDatabase(url: string) {
  const name = `template_${randomBytes(6).toString('hex')}`;
  await queryOnce(url, `create database ${name}`);
  await migrateOnce({ DATABASE_URL: new URL(`/${name}`, url).href, DATABASE_POOL_SIZE: 2 });
  process.env.TEMPLATE_DATABASE = name;
  return () => queryOnce(url, `drop database ${name}`);
}

async function migrateOnce(config) {
  const { db, close } = await openDatabase(config, pino());
  await migrate(db, { isShared: 'DATABASE_URL' in config }).finally(close);
}
