import { existsSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { addDays, dayStart } from '@merchant-payments/core';
import pg from 'pg';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { Client } from '../support/client';
import { createMerchant } from '../support/merchant';
import { csvRecords, download, makeFile, total, workbookRecords } from '../support/recon-files';
import { POSTGRES_URL, useSandbox } from '../support/sandbox';

const sandbox = useSandbox();
const folder = () => join(sandbox.env.DATA_DIR, 'recon-files');
const drafts = () =>
  (existsSync(folder()) ? readdirSync(folder()) : []).filter((name) => name.endsWith('.draft'));
const fields = (changes = {}) => ({ from: sandbox.today, to: sandbox.today, format: 'csv', ...changes });

test.each([
  [{ from: '2026-01-01', to: '2027-01-02' }, 'to'],
  [{ from: '2026-03-02', to: '2026-03-01' }, 'to'],
  [{ format: 'pdf' }, 'format'],
])('%j is refused', async (changes, field) => {
  const { admin } = await createMerchant(sandbox);
  expect((await admin.send('POST', '/recon-files', fields(changes))).body.error).toMatchObject({
    code: 'invalid_request',
    field,
  });
});

test('of twelve requests at once five are queued, and there is room again once they are made', async () => {
  const [merchant, other] = [await createMerchant(sandbox), await createMerchant(sandbox)];
  const people = [merchant.admin, await merchant.cashier(1)];
  const replies = await Promise.all(
    Array.from({ length: 12 }, (_, index) => people[index % 2].send('POST', '/recon-files', fields())),
  );
  expect(replies.filter((reply) => reply.status === 200)).toHaveLength(5);
  expect(replies.filter((reply) => reply.code === 'too_many_queued_files')).toHaveLength(7);
  expect(await other.admin.post('/recon-files', fields())).toMatchObject({
    status: 'queued',
    url: null,
    expiresAt: null,
  });
  await sandbox.run('recon-files');
  expect(await makeFile(merchant.admin)).toMatchObject({ status: 'ready' });
});

test('a file that cannot be stored fails with the cause, and the next one is made', async () => {
  const { admin } = await createMerchant(sandbox);
  rmSync(folder(), { recursive: true, force: true });
  writeFileSync(folder(), 'in the way');
  expect(await makeFile(admin)).toMatchObject({ status: 'failed', failure: 'storage_failed', url: null });
  rmSync(folder());
  expect(await makeFile(admin)).toMatchObject({ status: 'ready', failure: null });
});

test('a file whose five tries were all cut short is given up on', async () => {
  const { admin } = await createMerchant(sandbox);
  const { id } = await admin.post('/recon-files', fields());
  await sandbox.sql('update recon_files set attempts = 5 where id = $1', [id]);
  await sandbox.run('recon-files');
  expect(await admin.get(`/recon-files/${id}`)).toMatchObject({ status: 'failed', failure: 'interrupted' });
});

describe('a file that takes a while', () => {
  const PAYMENTS = 20_000;
  const untilWriting = () => vi.waitUntil(() => drafts().length > 0, { interval: 2, timeout: 60_000 });
  let loaded;

  function busyMerchant() {
    return (loaded ??= createMerchant(sandbox).then(async (merchant) => {
      for (let sent = 0; sent < PAYMENTS; sent += 1000) {
        await sandbox.report(...Array.from({ length: 1000 }, () => merchant.report()));
      }
      return merchant;
    }));
  }

  test.each(['SIGKILL', 'SIGTERM'])('is made whole after a %s in the middle', async (signal) => {
    const { admin } = await busyMerchant();
    const { id } = await admin.post('/recon-files', fields());
    const run = sandbox.provider.send('POST', '/provider/jobs/recon-files/run').catch(() => undefined);
    await untilWriting();
    await Promise.all([sandbox.server.stop(signal), run]);
    await sandbox.launch();
    await sandbox.run('recon-files');
    expect(csvRecords(await download(await admin.get(`/recon-files/${id}`)))).toHaveLength(PAYMENTS);
    expect(drafts()).toEqual([]);
  });

  test('holds up another unit’s file for no more than its own turn', async () => {
    const [{ admin }, other] = [await busyMerchant(), await createMerchant(sandbox)];
    const large = [];
    for (let count = 0; count < 3; count++) large.push(await admin.post('/recon-files', fields()));
    const small = await makeFile(other.admin);
    const second = await admin.get(`/recon-files/${large[1].id}`);
    expect([small.status, second.status, small.expiresAt < second.expiresAt]).toEqual([
      'ready',
      'ready',
      true,
    ]);
  });

  test('shows one moment on every sheet, whatever arrives meanwhile', async () => {
    const merchant = await busyMerchant();
    const making = makeFile(merchant.admin, { format: 'xlsx' });
    await untilWriting();
    await merchant.pay();
    const book = await workbookRecords(await download(await making));
    const before = PAYMENTS * 488_900;
    expect([
      total(book.Transactions, 'Net'),
      total(book.Totals, 'Net'),
      total(book.Payouts, 'Net payable'),
    ]).toEqual([before, before, before]);
  });
});

test.runIf(POSTGRES_URL)(
  'a CSV that two connections write is whole, in order and of one moment',
  async () => {
    const merchant = await createMerchant(sandbox);
    const from = addDays(sandbox.today, -3);
    const reports = Array.from({ length: 12_000 }, (_, index) =>
      merchant.report({ createdAt: new Date(dayStart(from).getTime() + index * 21_600).toISOString() }),
    );
    for (let sent = 0; sent < reports.length; sent += 1000)
      await sandbox.report(...reports.slice(sent, sent + 1000));

    // The first connection stops at the totals, when it has its snapshot and the second has not begun.
    const blocker = new pg.Client({ connectionString: sandbox.env.DATABASE_URL, application_name: 'test' });
    await blocker.connect();
    onTestFinished(() => blocker.end());
    await blocker.query('begin; lock method_totals');
    const making = makeFile(merchant.admin, { from });
    const waiting = () =>
      sandbox.sql("select from pg_locks where relation = 'method_totals'::regclass and not granted");
    await vi.waitFor(async () => expect(await waiting()).toHaveLength(1), { timeout: 60_000 });
    await blocker.query("update payments set order_id = 'later' where gateway_ref = $1", [
      reports.at(-1).gatewayRef,
    ]);
    await blocker.query('commit');

    const file = await making;
    const records = csvRecords(await download(file));
    expect(records.map((record) => record.order_id)).toEqual(reports.map(({ orderId }) => orderId));
    expect(readdirSync(folder()).filter((name) => name.startsWith(file.id))).toEqual([file.id]);
  },
);

test.runIf(POSTGRES_URL)('two servers make each file once, and honour each other’s links', async () => {
  const { admin } = await createMerchant(sandbox);
  const second = await sandbox.addServer();
  for (let count = 0; count < 4; count++) await admin.post('/recon-files', fields());
  const secondProvider = new Client(() => second.url, sandbox.provider.token);
  await Promise.all([sandbox.run('recon-files'), secondProvider.post('/provider/jobs/recon-files/run')]);
  const files = await admin.list('/recon-files');
  const tries = await sandbox.sql('select attempts from recon_files where id = any($1)', [
    files.map((file) => file.id),
  ]);
  expect(tries).toEqual(Array(4).fill({ attempts: 1 }));
  await download({ url: files[0].url.replace(sandbox.url, second.url) });
});

describe('with jobs on their schedule', () => {
  const scheduled = useSandbox({ JOBS: 'scheduled' });

  test('a requested file is made without being asked for again', async () => {
    const { admin } = await createMerchant(scheduled);
    const { id } = await admin.post('/recon-files', fields());
    await expect
      .poll(() => admin.get(`/recon-files/${id}`), { timeout: 60_000 })
      .toMatchObject({ status: 'ready' });
  });
});
