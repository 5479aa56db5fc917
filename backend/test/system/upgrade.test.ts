import { join } from 'node:path';
import { addDays, dayOf, lastDays, MINUTE_MS } from '@merchant-payments/core';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { GUARD_TABLES, LATEST_MIGRATION } from '@/lib/database/schema-guard';
import { PostgresCluster } from '../../../scripts/postgres.js';
import { releasedCommand } from '../../../scripts/released.js';
import { ScriptedBank } from '../support/bank';
import { Client } from '../support/client';
import { outputOf, runCommand } from '../support/command';
import { DemoProcess } from '../support/demo';
import { useFolder } from '../support/folder';
import { createMerchant, PASSWORD } from '../support/merchant';
import { download } from '../support/recon-files';
import { Sandbox } from '../support/sandbox';
import { BIN } from '../support/server-process';
import { ATTACHMENT, readEverything, writeReleasedBooks } from './released-books';

const folder = useFolder();
let released: string;
let cluster: PostgresCluster;

beforeAll(async () => {
  released = releasedCommand();
  cluster = await PostgresCluster.create();
}, 900_000);
afterAll(() => cluster.remove());

async function startReleased(env) {
  const sandbox = Object.assign(new Sandbox(env), { bin: released });
  await sandbox.start();
  await sandbox.nextDay();
  return sandbox;
}

describe.each(['the embedded database', 'PostgreSQL'])('what the first release stored on %s', (database) => {
  const bank = new ScriptedBank();
  let sandbox, books, fileBytes, before;
  const readBoth = () =>
    Promise.all([books.shop, books.chain].map((unit) => readEverything(unit, books.period)));
  const differences = async () => (await sandbox.provider.post('/provider/verify')).differences;

  beforeAll(async () => {
    const stored = database === 'PostgreSQL' && { DATABASE_URL: await cluster.createDatabase('upgraded') };
    sandbox = await startReleased({ ...(await bank.start()), ...stored });
    books = await writeReleasedBooks(sandbox, bank);
    fileBytes = await download(books.file);
    before = await readBoth();
    await sandbox.server.stop('SIGTERM');
    sandbox.server.bin = BIN;
    await sandbox.launch();
  });
  afterAll(() => Promise.all([sandbox.stop(), bank.stop()]));

  test('has every kind of record', () => {
    const [shop, chain] = before;
    const kinds = (items, field) => [...new Set(items.map((item) => item[field]))].sort();
    for (const unit of before)
      expect(kinds(unit['/settlements'], 'status')).toEqual(['expected', 'held', 'paid']);
    expect(kinds(chain['/settlements'], 'scope')).toEqual(['branch', 'hq']);
    expect(kinds(shop['/refunds'], 'status')).toEqual(['failed', 'processing', 'succeeded']);
    expect(kinds(shop['/discrepancies'], 'kind')).toHaveLength(4);
    expect(kinds(shop.resolved, 'resolution')).toEqual(['note']);
  });

  test('reads the same, to the last figure and id, and verifies clean', async () => {
    // A balance was what is held. It is now all that the provider owes.
    for (const { '/settlements/statement': period } of before) period.closingBalance += period.expected;
    // The shop's second day has no payment. It has unchecked refunds, which now count.
    Object.assign(before[0]['/recon'].byDay.at(-2), { state: 'waiting' });
    expect(await readBoth()).toMatchObject(before);
    expect(await differences()).toEqual([]);
  });

  test('has a transfer for each payout that was marked paid', async () => {
    const paid = before[0]['/settlements'].filter(({ status }) => status === 'paid');
    const transfers = await books.shop.admin.list('/transfers');
    const facts = (id, amount, bankRef, day) => [id, amount, bankRef, day].join();
    expect(
      transfers.map(({ id, amount, bankRef, paidOn }) => facts(id, amount, bankRef, paidOn)).sort(),
    ).toEqual(
      paid.map(({ id, amountDue, bankRef, paidAt }) => facts(id, amountDue, bankRef, dayOf(paidAt))).sort(),
    );
  });

  test('is found by any part of an order ID', async () => {
    const { admin } = books.shop;
    const [oldest] = (await admin.list('/transactions')).toReversed();
    await sandbox.run('pack-search');
    const found = await admin.list('/transactions', { q: oldest.orderId.slice(1) });
    expect(found.map(({ id }) => id)).toContain(oldest.id);
  });

  test('keeps its attachments, files and two-step sign-in', async () => {
    const { shop, accountant, attachment, file, twoStep } = books;
    expect(await shop.admin.get(attachment.url.slice(attachment.url.indexOf('/chat/')))).toBe(ATTACHMENT);
    expect(await download(await accountant.get(`/recon-files/${file.id}`))).toEqual(fileBytes);
    await sandbox.advance(2 * MINUTE_MS);
    const logIn = (code) =>
      sandbox.anonymous.send('POST', '/auth/login', { username: twoStep.email, password: PASSWORD, code });
    expect((await logIn(undefined)).code).toBe('code_required');
    expect((await logIn(twoStep.codeAt(sandbox.now))).status).toBe(200);
    expect((await logIn(twoStep.recoveryCodes[0])).status).toBe(200);
  });

  test('goes on: the refund in flight ends once, a key is remembered, and the open day closes', async () => {
    const { shop, awaited, inFlight, adjustment, adjustmentKey } = books;
    bank.answer(awaited, undefined);
    await sandbox.run('bank-calls');
    expect(await shop.admin.get(`/refunds/${inFlight.id}`)).toMatchObject({ status: 'succeeded' });
    expect(bank.creditsFor(awaited)).toEqual([200_000]);
    const { branchId, amount, reason } = adjustment;
    expect(
      await sandbox.provider.post(
        '/provider/adjustments',
        { branchId, amount, reason },
        { 'idempotency-key': adjustmentKey },
      ),
    ).toMatchObject(adjustment);

    const ids = async () => (await shop.admin.list('/discrepancies', books.period)).map(({ id }) => id);
    const raised = await ids();
    await sandbox.nextDay();
    for (const job of ['close-day', 'auto-check']) await sandbox.run(job);
    expect((await shop.admin.list('/settlements', books.period)).filter((payout) => !payout.final)).toEqual(
      [],
    );
    expect(await ids()).toEqual(raised);
    expect(await differences()).toEqual([]);
  });
});

describe('a server that the schema has moved past', () => {
  async function expectNoWrite(sandbox, merchant) {
    const reply = await sandbox.provider.send('POST', '/provider/payments', {
      payments: [merchant.report()],
    });
    const rename = await merchant.admin.send('PATCH', `/branches/${merchant.branches[0].id}`, {
      name: 'Huế',
    });
    expect([reply.status, rename.status]).toEqual([503, 503]);
    expect(await sandbox.sql('select amount from payments')).toHaveLength(1);
  }

  test('of the first release stops writing', async () => {
    const sandbox = await startReleased({ DATABASE_URL: await cluster.createDatabase('overtaken') });
    onTestFinished(() => sandbox.stop());
    const merchant = await createMerchant(sandbox);
    await merchant.admin.session();
    await merchant.pay();
    const tooEarly = await runCommand({ DATABASE_URL: sandbox.env.DATABASE_URL }, 'verify');
    expect(tooEarly.stderr).toContain('the schema of another release');

    sandbox.bin = BIN;
    const newer = await sandbox.addServer();
    await expectNoWrite(sandbox, merchant);
    const atNewer = new Client(() => newer.url, sandbox.provider.token);
    const { results } = await atNewer.post('/provider/payments', { payments: [merchant.report()] });
    expect(results).toMatchObject([{ outcome: 'created' }]);
  });

  test('of this release stops writing, and says that it is not healthy', async () => {
    const sandbox = new Sandbox({ DATABASE_URL: await cluster.createDatabase('future') });
    await sandbox.start();
    onTestFinished(() => sandbox.stop());
    const merchant = await createMerchant(sandbox);
    await merchant.admin.session();
    await merchant.pay();
    await sandbox.sql("insert into kysely_migration values ('999-future', now())");
    await sandbox.sql(GUARD_TABLES.replace(LATEST_MIGRATION.slice(0, 3), '999'));
    await expectNoWrite(sandbox, merchant);
    expect((await sandbox.anonymous.send('GET', '/health')).status).toBe(503);
  });
});

test('a demo that the first release made opens, with its passwords and its figures', async () => {
  const env = { DATA_DIR: join(folder.path, 'demo') };
  const history = lastDays(88, addDays(dayOf(Date.now()), -2));
  async function visit(bin) {
    const demo = await DemoProcess.spawn(bin, folder.path, env, '--no-traffic');
    onTestFinished(() => demo.stop());
    const admin = await (await demo.ready()).signIn();
    const payouts = (await admin.list('/settlements', history)).map(({ id, amountDue }) => ({
      id,
      amountDue,
    }));
    const seen = { signIns: demo.signIns, totals: (await admin.get('/dashboard', history)).totals, payouts };
    await demo.stop('SIGTERM');
    expect(demo.output).not.toContain('"level"');
    return seen;
  }
  const before = await visit(released);
  expect(await visit(BIN)).toMatchObject(before);
  expect(await outputOf(env, 'verify')).toContain('Differences: 0');
}, 900_000);
