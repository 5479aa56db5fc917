import { existsSync, mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { addDays, dayOf, DISCREPANCY_KINDS, lastDays, periodOfMonth } from '@merchant-payments/core';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { Client } from '../support/client';
import { outputOf, runCommand } from '../support/command';
import { DemoProcess } from '../support/demo';
import { useFolder } from '../support/folder';
import { POSTGRES_URL } from '../support/sandbox';
import { BIN } from '../support/server-process';
import { connect } from '../support/socket';

const folder = useFolder();

// The demo always uses the embedded database, so a run on PostgreSQL would only repeat this.
describe.skipIf(POSTGRES_URL)('a demo whose first start was killed twice', () => {
  const env = { DATA_DIR: join(folder.path, 'demo') };
  const stateFile = join(env.DATA_DIR, 'demo.json');
  const playedUntil = () => existsSync(stateFile) && JSON.parse(readFileSync(stateFile, 'utf8')).playedUntil;
  const today = dayOf(Date.now());
  const history = lastDays(90, addDays(today, -1));
  let demo: DemoProcess;
  let admin;
  const start = async (...args) => (demo = await DemoProcess.spawn(BIN, folder.path, env, ...args));

  beforeAll(async () => {
    await start();
    await demo.until(() => existsSync(join(env.DATA_DIR, 'sealing.key')));
    await demo.stop();
    await start();
    await demo.until(() => playedUntil() > addDays(today, -80));
    await demo.stop();
    await start('--no-traffic');
    await demo.ready();
    admin = await demo.signIn();
  }, 900_000);
  afterAll(() => demo.stop());

  test('prints a working sign-in for each role, and logs no error', async () => {
    const people = await Promise.all(demo.signIns.map((credentials) => demo.signIn(credentials)));
    expect(people.map(({ user }) => user.role)).toEqual([
      'hq_admin',
      'accountant',
      'branch_user',
      'branch_user',
      'hq_admin',
    ]);
    expect(people.slice(2, 4).map(({ user }) => user.canRefund)).toEqual([true, false]);
    expect(demo.output).not.toContain('"level"');
  });

  test('has trade on each of 90 days, with failures and cancellations, and clean books', async () => {
    const { byDay, byBranch, totals } = await admin.get('/dashboard', history);
    expect(Math.min(...byDay.map((day) => day.successCount))).toBeGreaterThan(80);
    expect(byBranch).toHaveLength(5);
    expect(Math.min(totals.failedCount, totals.cancelledCount, totals.refunds)).toBeGreaterThan(0);
    expect(await outputOf(env, 'verify')).toMatch(/^Checked 2 units, .* Differences: 0\./);
  });

  test('last month’s statement ties to its transfers and to the next month’s opening balance', async () => {
    for (const person of [admin, await demo.signIn(demo.signIns.at(-1))]) {
      const [latest, before] = await person.list('/statements');
      const month = periodOfMonth(latest.month);
      const next = addDays(month.to, 1);
      const paid = (await person.list('/transfers', month)).filter(({ status }) => status === 'paid');
      const { transfers, feeVat } = await person.get(`/statements/${latest.id}/contents`);
      const listed = transfers.filter(({ movement }) => movement === 'paid');
      expect(Math.min(paid.length, feeVat)).toBeGreaterThan(10);
      expect(new Map(listed.map(({ bankRef, amount }) => [bankRef, amount]))).toEqual(
        new Map(paid.map(({ bankRef, amount }) => [bankRef, amount])),
      );
      expect(latest).toMatchObject({
        openingBalance: before.closingBalance,
        paid: paid.reduce((sum, { amount }) => sum + amount, 0),
        closingBalance: (await person.get('/settlements/statement', { from: next, to: next })).openingBalance,
      });
    }
  });

  test('has refunds and payouts of each outcome, an adjustment, and discrepancies of each kind', async () => {
    const valuesOf = (items, field) => new Set(items.map((item) => item[field]));
    expect(valuesOf(await admin.list('/refunds'), 'status')).toEqual(new Set(['succeeded', 'failed']));
    const payouts = await admin.list('/settlements');
    expect(valuesOf(payouts, 'status')).toEqual(new Set(['expected', 'held', 'paid']));
    expect(payouts.some((payout) => payout.adjustments !== 0)).toBe(true);
    const paid = payouts.filter(({ status }) => status === 'paid');
    const paidLate = paid.filter(({ paidOn, expectedOn }) => paidOn !== expectedOn);
    const returned = await admin.list('/transfers', { status: 'returned' });
    expect(paidLate.filter(({ expectedOn }) => !returned.some(({ day }) => day === expectedOn))).toEqual([]);
    expect(valuesOf(await admin.list('/discrepancies'), 'kind')).toEqual(new Set(DISCREPANCY_KINDS));
    expect((await admin.list('/chat/messages')).map((message) => message.automatic)).toEqual([false, false]);
  });

  test('has each kind of correction, and chargebacks at each stage', async () => {
    const logged = (await admin.list('/activity', { group: 'corrections' })).map(({ action }) => action);
    expect(logged).toEqual(
      expect.arrayContaining(['payment_voided', 'payment_captured', 'repriced', 'refund_returned']),
    );
    const chargebacks = await admin.list('/chargebacks');
    expect(new Set(chargebacks.map(({ status }) => status))).toEqual(
      new Set(['open', 'contested', 'accepted', 'won', 'lost']),
    );
    expect(chargebacks[0]).toMatchObject({ status: 'open', refundedAmount: chargebacks[0].amount });
  });

  test('has approved refunds, a declined one, and one that waits for the admin', async () => {
    const approvals = await admin.list('/refund-approvals');
    expect(approvals.map(({ status }) => status)).toEqual(expect.arrayContaining(['approved', 'declined']));
    expect(approvals.filter(({ mayDecide }) => mayDecide)).not.toEqual([]);
  });

  test('has a discrepancy for each side to answer, one that a correction ended, and its refunds checked', async () => {
    const turns = (await admin.list('/discrepancies')).flatMap(({ commentCount, turn }) =>
      commentCount ? turn : [],
    );
    expect(new Set(turns)).toEqual(new Set(['merchant', 'provider']));
    const resolved = await admin.list('/discrepancies', { resolved: true });
    expect(resolved).toContainEqual(expect.objectContaining({ resolution: 'note', state: 'accepted' }));
    expect(resolved).toContainEqual(expect.objectContaining({ ending: 'corrected', commentCount: 2 }));
    const { refunds, tally } = await admin.get('/recon', lastDays(80, addDays(dayOf(Date.now()), -3)));
    expect([refunds.matched > 0, refunds.mismatched, refunds.unchecked]).toEqual([true, 0, 0]);
    expect(tally.payments.unchecked.count).toBe(0);
  });

  test('answers a chat message with a reply that is labelled as automatic', async () => {
    const socket = await connect(admin);
    await socket.send({ body: 'Xin chào' });
    expect((await socket.hear('message:new', 2))[1]).toMatchObject({
      senderKind: 'provider',
      automatic: true,
    });
    expect(socket.events.map(({ name }) => name)).toEqual(expect.arrayContaining(['read', 'typing']));
  });

  test('takes an old file as history with no set-up, and only once', async () => {
    const file = folder.write(
      'march.csv',
      'time,mid,gateway_ref,order_id,method,amount,status',
      '02/03/2026 00:00:07,SAIGON0001,0001,A-1,qr,250.000,success',
      '02/03/2026 23:59:41,HANOI00002,0002,A-2,card_intl,100.025,success',
    );
    const load = ['import', 'payments', file, '--dates', 'day-first'];
    expect(await outputOf(env, ...load)).toContain('2 created');
    expect(await outputOf(env, ...load)).toContain('0 created, 0 updated, 2 duplicate');
    const { totals } = await admin.get('/dashboard', { from: '2026-03-02', to: '2026-03-02' });
    expect(totals).toMatchObject({ gross: 350_025, fees: 6100 + 3101 });
    expect(
      (await admin.list('/transactions', { from: '2026-03-02', to: '2026-03-02' }))[0].settlementId,
    ).toBeNull();
  });

  test('prints the mail that it would send', async () => {
    await new Client(() => demo.url).post('/auth/forgot', { username: demo.signIns[1].username });
    await demo.until(() => /to ketoan@.*token=/s.test(demo.output));
  });

  test('refuses a second demo in its folder', async () => {
    expect(await runCommand(env, 'demo')).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('locked'),
    });
  });

  test('keeps its data and passwords at the next start, and then takes live payments', async () => {
    const { signIns } = demo;
    const { totals } = await admin.get('/dashboard', lastDays(80, addDays(today, -2)));
    expect(await demo.stop('SIGINT')).toBe(0);
    expect(await outputOf(env, 'verify')).toContain('Differences: 0');

    await start();
    await demo.ready();
    expect(demo.signIns).toEqual(signIns);
    admin = await demo.signIn();
    expect((await admin.get('/dashboard', lastDays(80, addDays(today, -2)))).totals).toEqual(totals);
    const readyAt = new Date().toISOString();
    await vi.waitUntil(async () => (await admin.get('/transactions')).items[0].createdAt > readyAt, {
      timeout: 100_000,
      interval: 500,
    });
  }, 300_000);
});

test('a demo leaves a sandbox that it did not make alone', async () => {
  const DATA_DIR = join(folder.path, 'other');
  mkdirSync(join(DATA_DIR, 'database'), { recursive: true });
  expect(await runCommand({ DATA_DIR }, 'demo')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('not a demo'),
  });
  expect(existsSync(join(DATA_DIR, 'database'))).toBe(true);
});
