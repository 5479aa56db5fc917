// A pooler, a wrong clock and a full disk.
import { mkdirSync, renameSync } from 'node:fs';
import { join } from 'node:path';
import { DAY_MS, MINUTE_MS } from '@merchant-payments/core';
import { describe, expect, test } from 'vitest';
import { bankCsv } from '../support/bank-files';
import { runCommand } from '../support/command';
import { useFolder } from '../support/folder';
import { createMerchant } from '../support/merchant';
import { connect } from '../support/socket';
import { useInstallation } from './installation';
import { startPgBouncer } from './pgbouncer';

const real = await useInstallation({ JOBS: 'manual' });
const folder = useFolder();

describe('behind PgBouncer', () => {
  test('in session mode, a server works, and waits for the disk whatever the database’s default', async () => {
    await real.sql(`
      alter database real set synchronous_commit = off;
      create table commit_modes (mode text);
      create function note_commit_mode() returns trigger language plpgsql as $$
        begin insert into commit_modes values (current_setting('synchronous_commit')); return null; end $$;
      create trigger noted after insert on payments execute function note_commit_mode()`);
    const pooled = await startPgBouncer(folder.path, real.env.DATABASE_URL, {
      pool_mode: 'session',
      default_pool_size: 25,
    });
    const server = await real.serve({ DATABASE_URL: pooled });
    const merchant = await createMerchant(real);
    const socket = await connect(merchant.admin);
    const provider = real.at(server, real.provider);
    await provider.post('/provider/payments', { payments: [merchant.report()] });
    await provider.post('/provider/jobs/close-day/run');
    await socket.hear('changed');
    expect(await real.sql('select mode from commit_modes')).toEqual([{ mode: 'on' }]);
  });

  test.each([0, 1])('transaction mode is refused at the start (round robin: %i)', async (turns) => {
    const DATABASE_URL = await startPgBouncer(folder.path, real.env.DATABASE_URL, {
      pool_mode: 'transaction',
      server_round_robin: turns,
    });
    const result = await runCommand({ ...real.env, DATABASE_URL }, 'serve');
    expect(result).toMatchObject({ code: 1, stderr: expect.stringContaining('transaction mode') });
  });
});

describe('a clock that is 30 days ahead for a moment', () => {
  const setAhead = (ms: number) =>
    renameSync(folder.write('ahead.new', String(ms)), join(folder.path, 'ahead'));
  const preload = () =>
    folder.write(
      'wrong-clock.cjs',
      'const now = Date.now;',
      `Date.now = () => now() + Number(require('node:fs').readFileSync(${JSON.stringify(join(folder.path, 'ahead'))}, 'utf8'));`,
    );

  test('closes and cancels nothing, and the server works again as soon as it is right', async () => {
    setAhead(0);
    const server = await real.serve({ JOBS: 'scheduled', NODE_OPTIONS: `--require ${preload()}` });
    const provider = real.at(server, real.provider);
    const merchant = await createMerchant(real);
    await merchant.pay({ createdAt: real.ago(0) });
    await merchant.pay({ status: 'pending' });

    setAhead(30 * DAY_MS);
    await expect.poll(() => server.output).toMatch(/"job":"close-day".*job failed/);
    expect(server.output).toContain('clock disagrees');
    expect((await provider.send('POST', '/provider/jobs/close-day/run')).status).toBe(503);
    expect((await provider.send('GET', '/health')).status).toBe(503);
    expect(await provider.get('/provider/metrics')).toContain('database_up 1');
    setAhead(0);
    await provider.get('/health');
    expect(await merchant.admin.list('/settlements')).toMatchObject([{ final: false }]);
    expect(await merchant.admin.list('/transactions', { status: 'pending' })).toHaveLength(1);
  });

  test('that the database shared stops no schedule afterwards', async () => {
    const merchant = await createMerchant(real);
    await merchant.pay({ createdAt: real.ago(2 * DAY_MS) });
    await merchant.pay({ status: 'pending', createdAt: real.ago(20 * MINUTE_MS) });
    for (const name of ['close-day', 'auto-cancel']) {
      await real.sql(
        `insert into job_runs values ($1, $2, $2) on conflict (name) do update set last_run_at = $2, wait_until = $2`,
        [name, real.ago(-30 * DAY_MS)],
      );
    }
    await real.serve({ JOBS: 'scheduled' });
    await expect.poll(() => merchant.admin.list('/settlements')).toMatchObject([{ final: true }]);
    await expect.poll(() => merchant.admin.list('/transactions', { status: 'cancelled' })).toHaveLength(1);
  });
});

test('with DATA_DIR full, an upload is told why, and payments go on', async () => {
  const DATA_DIR = join(folder.path, 'small');
  mkdirSync(DATA_DIR);
  const onSmallDisk = [
    'unshare',
    '--map-root-user',
    '--mount',
    'sh',
    '-c',
    'mount -t tmpfs -o size=64k small "$DATA_DIR" && exec "$@"',
    'sh',
  ];
  const server = await real.serve({ DATA_DIR, PATH: process.env.PATH }, onSmallDisk);
  const merchant = await createMerchant(real);
  const provider = real.at(server, real.provider);
  const form = new FormData();
  form.set('file', new Blob(['%PDF-1.4'.padEnd(200_000)]), 'biên lai.pdf');
  const rows = Array.from({ length: 10_000 }, (_, index) => ({ gatewayRef: `R${index}`, amount: 1000 }));
  for (const reply of [
    await real.at(server, merchant.admin).send('POST', '/chat/attachments', form),
    await provider.send(
      'POST',
      `/provider/bank-files?from=${real.today}&to=${real.today}`,
      Buffer.from(bankCsv(rows)),
    ),
  ])
    expect([reply.status, reply.code]).toEqual([503, 'storage_full']);
  await provider.post('/provider/payments', { payments: [merchant.report()] });
});

test('a DATA_DIR that cannot be written is named at the start', async () => {
  const result = await runCommand({ ...real.env, DATA_DIR: join(folder.write('a-file'), 'data') }, 'serve');
  expect(result).toMatchObject({ code: 1, stderr: expect.stringContaining('Cannot write to DATA_DIR') });
});
