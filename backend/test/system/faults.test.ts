import { setTimeout as sleep } from 'node:timers/promises';
import { addDays } from '@merchant-payments/core';
import pg from 'pg';
import { afterAll, expect, test, vi } from 'vitest';
import { Dice } from '@/sandbox/demo/dice';
import { outputOf } from '../support/command';
import { createMerchant } from '../support/merchant';
import { queryOnce } from '../support/sandbox';
import { FaultyBank } from './faulty-bank';
import { FreezingProxy } from './freezing-proxy';
import { useInstallation } from './installation';
import { Traffic } from './traffic';
import { Treasury } from './treasury';

const SEED = process.env.FAULT_SEED ?? '1';
const IS_FULL = process.env.FAULT_RUN === 'full';
const ROUNDS = IS_FULL ? 28 : 7;
const PAYMENTS_A_ROUND = 4000;
const REFUNDS_A_ROUND = 40;
const PATIENCE = { timeout: 900_000, interval: 5 };

const bank = new FaultyBank(SEED);
const real = await useInstallation({ BANK_TIMEOUT_MS: '1000', LOG_LEVEL: 'error' }, bank);

async function crash(...servers) {
  await Promise.all(servers.map((server) => server.stop('SIGKILL')));
  await Promise.all(servers.map((server) => server.start()));
}

async function restartDatabase(mode) {
  await real.cluster.stop(mode);
  await real.cluster.start();
}

/** The second server reaches the database through it. */
const proxy = new FreezingProxy();
afterAll(() => proxy.stop());

/** In the full run, for longer than the database lets it keep its locks. */
async function freeze(server) {
  process.kill(server.pid, 'SIGSTOP');
  await sleep(IS_FULL ? 35_000 : 7000);
  process.kill(server.pid, 'SIGCONT');
}

const FAULTS = [
  () => crash(real.servers[0]),
  () => restartDatabase('immediate'),
  () => crash(real.servers[1]),
  () => restartDatabase('fast'),
  () => crash(...real.servers),
  async () => proxy.freeze(),
  () => freeze(real.servers[0]),
];

const rowsOf = async (query: string) => (await queryOnce(real.env.DATABASE_URL, query)).rows;
const byId = (items) => [...items].sort((a, b) => (a.id < b.id ? -1 : 1));
const total = (items, valueOf) => Number(items.reduce((sum, item) => sum + valueOf(BigInt(item.amount)), 0n));

test(`seed ${SEED}: ${ROUNDS} rounds of killed and frozen servers, frozen connections, database restarts and a faulty bank lose and repeat nothing`, async () => {
  await real.addServer({ DATABASE_URL: await proxy.start(real.env.DATABASE_URL) });
  const merchants = [];
  for (const payoutMode of ['per_branch', 'hq_aggregate', 'per_branch'])
    merchants.push(await createMerchant(real, { payoutMode }));
  for (const { admin } of merchants) await admin.session();
  const dice = new Dice(SEED);
  const traffic = new Traffic(real, merchants, dice);
  await traffic.round(100, 0);

  for (let round = 0; round < ROUNDS; round++) {
    const strikeAt = traffic.payments.size + dice.between(1, PAYMENTS_A_ROUND / 2);
    const strike = async () => {
      await vi.waitUntil(() => traffic.payments.size >= strikeAt, PATIENCE);
      const jobs = ['close-day', 'auto-cancel'].map((job) =>
        traffic.insist(real.provider, `/provider/jobs/${job}/run`),
      );
      await Promise.all([FAULTS[round % FAULTS.length](), ...jobs]);
    };
    await Promise.all([traffic.round(PAYMENTS_A_ROUND, REFUNDS_A_ROUND), strike()]);
  }
  await real.run('auto-cancel');

  // None is stuck: the servers get every outcome by themselves.
  const unanswered =
    'select from refunds where settled_at is null union all select from reversals where accepted_at is null';
  await vi.waitUntil(async () => (await rowsOf(unanswered)).length === 0, { ...PATIENCE, interval: 500 });

  // Every acknowledged payment is there, under its id, and there is no other.
  const acknowledged = [...traffic.payments.values()];
  expect(acknowledged).toHaveLength(100 + ROUNDS * PAYMENTS_A_ROUND);
  const stored = await rowsOf('select id, gateway_ref, amount, status from payments');
  const expectedStatus = ({ status, failureCode }) => (failureCode === 'TIMEOUT' ? 'cancelled' : status);
  const lines = new Set(
    stored.map((row) =>
      [row.id, row.gateway_ref, row.amount, row.status.replace('partially_refunded', 'success')].join(),
    ),
  );
  expect(
    acknowledged.filter(
      (report) => !lines.has([report.id, report.gatewayRef, report.amount, expectedStatus(report)].join()),
    ),
  ).toEqual([]);
  expect(stored).toHaveLength(acknowledged.length);

  // The bank acted once for each refund that a merchant asked for, and we recorded what it did.
  const decisions = byId(bank.decisions.values());
  expect(decisions).toHaveLength(ROUNDS * REFUNDS_A_ROUND);
  expect(decisions).toMatchObject(byId(traffic.refunds.values()));
  expect(byId(await real.provider.list('/provider/refunds'))).toMatchObject(decisions);
  const reversed = new Set(bank.calls.filter(({ kind }) => kind === 'reversals').map(({ id }) => id));
  expect(reversed).toEqual(
    new Set(
      acknowledged.filter(({ failureCode }) => failureCode === 'TIMEOUT').map(({ gatewayRef }) => gatewayRef),
    ),
  );

  // What the merchants are shown is what the gateway and the bank know.
  const captured = acknowledged.filter(({ status }) => status === 'success');
  const shown = await Promise.all(
    merchants.map(({ admin }) => admin.totals(addDays(real.today, -6), real.today)),
  );
  expect(
    ['gross', 'fees', 'refunds'].map((figure) => shown.reduce((sum, totals) => sum + totals[figure], 0)),
  ).toEqual([
    total(captured, (amount) => amount),
    total(captured, (amount) => (amount * 20n + 500n) / 1000n + 1100n),
    total(
      decisions.filter(({ status }) => status === 'succeeded'),
      (amount) => amount,
    ),
  ]);
  expect(await outputOf({ DATABASE_URL: real.env.DATABASE_URL }, 'verify')).toContain('Differences: 0');

  // The faults were felt.
  expect(Math.min(traffic.retries, ...Object.values(bank.faultCounts))).toBeGreaterThan(0);
  console.log({
    payments: stored.length,
    refunds: decisions.length,
    reversals: reversed.size,
    faults: ROUNDS,
    retries: traffic.retries,
    bank: bank.faultCounts,
  });
}, 3_600_000);

/** Holds up every write to payouts, and strikes once a server has been caught halfway through a transaction. */
async function strikeHalfway(fault: () => Promise<void>, work: () => Promise<unknown>) {
  const blocker = new pg.Client(real.env.DATABASE_URL).on('error', () => undefined);
  await blocker.connect();
  await blocker.query('begin; lock table payouts in share mode');
  const working = work();
  const waiting = `select from pg_locks where not granted and relation = 'payouts'::regclass`;
  await vi.waitUntil(async () => (await rowsOf(waiting)).length > 0, PATIENCE);
  await fault();
  await blocker.end();
  await working;
}

test(`seed ${SEED}: payout runs that are killed at any point pay every account once`, async () => {
  if (real.servers.length < 2) await real.addServer();
  const traffic = new Traffic(real, [], new Dice(SEED));
  const treasury = new Treasury(traffic);

  for (let round = 0; round < ROUNDS; round++) {
    const aggregated = round % 3 === 2;
    const payoutMode = aggregated ? 'hq_aggregate' : 'per_branch';
    const merchant = await createMerchant(real, { payoutMode, branchNames: [...'ABCDEF'] });
    await treasury.owe(merchant, aggregated);
    const twoOperators = (bounceChance) =>
      Promise.all([1, 2].map(() => treasury.payOnce(merchant, bounceChance)));

    // When a run, or the bank's results, have written to the transfers and not yet to their payouts.
    const fault = round % 2 ? () => restartDatabase('immediate') : () => crash(...real.servers);
    if (round < 2) await strikeHalfway(fault, () => twoOperators(0.7));
    else if (round < 4) await treasury.payOnce(merchant, 0.7, (record) => strikeHalfway(fault, record));

    // At any other point: transfers bounce and are ordered again until the fault has passed.
    let hasPassed = false;
    const strike = sleep(traffic.dice.between(0, 300))
      .then(FAULTS[round % FAULTS.length])
      .finally(() => (hasPassed = true));
    while (!hasPassed) await twoOperators(0.97);
    await strike;
    await twoOperators(0);

    expect(await treasury.payOnce(merchant, 0)).toBe(0);
    const payouts = await real.provider.list('/provider/settlements', { unitId: merchant.id });
    expect(new Set(payouts.map(({ status }) => status))).toEqual(new Set(['paid']));
  }

  expect(treasury.sent).toEqual(treasury.earned);
  expect(await outputOf({ DATABASE_URL: real.env.DATABASE_URL }, 'verify')).toContain('Differences: 0');
  expect(Math.min(traffic.retries, treasury.bounced)).toBeGreaterThan(0);
  console.log({ accounts: treasury.sent.size, bounced: treasury.bounced, retries: traffic.retries });
}, 3_600_000);
