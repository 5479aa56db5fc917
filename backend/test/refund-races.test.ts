import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { SILENCE, useSandboxWithBank } from './support/bank';
import { Client } from './support/client';
import { createMerchant, PASSWORD } from './support/merchant';
import { POSTGRES_URL } from './support/sandbox';

const PATIENCE = { timeout: 60_000 };
const verified = async (sandbox) => (await sandbox.provider.post('/provider/verify')).differences;

describe('a server that is killed', () => {
  const { sandbox, bank } = useSandboxWithBank({ BANK_TIMEOUT_MS: '20000' });

  async function crash(interrupt) {
    const merchant = await createMerchant(sandbox);
    const payment = await merchant.pay();
    const { id } = (await merchant.admin.requestRefund(payment, 200_000)).body;
    await interrupt(payment);
    await sandbox.server.stop('SIGKILL');
    const wasCalled = bank.callsFor(payment).length > 0;

    // Nobody asks for the job after the restart: the server has to take the refund up by itself.
    bank.answer(payment);
    sandbox.server.env.JOBS = 'scheduled';
    await sandbox.launch();
    // A call that was under way is not repeated until its time has run out.
    if (wasCalled) await sandbox.advance(60_000);
    await vi.waitUntil(
      async () => (await merchant.admin.get(`/refunds/${id}`)).status === 'succeeded',
      PATIENCE,
    );
    expect(bank.creditsFor(payment)).toEqual([200_000]);
    expect(await merchant.admin.get(`/transactions/${payment.id}`)).toMatchObject({
      refundedAmount: 200_000,
    });
    expect(await merchant.admin.totals()).toMatchObject({ refunds: 200_000, net: 288_900 });
    expect(await verified(sandbox)).toEqual([]);
    sandbox.server.env.JOBS = 'manual';
    await sandbox.restart();
    return bank.callsFor(payment).length;
  }

  const runUntilKilled = () => sandbox.run('bank-calls').catch(() => undefined);

  test('before the bank call credits once after a restart', async () => {
    expect(await crash(() => undefined)).toBe(1);
  });

  test('during the bank call credits once after a restart', async () => {
    const calls = await crash(async (payment) => {
      bank.answer(payment, SILENCE);
      void runUntilKilled();
      await vi.waitUntil(() => bank.callsFor(payment).length > 0, PATIENCE);
    });
    expect(calls).toBe(2);
  });

  test('as the bank’s answer arrives credits once after a restart', async () => {
    await crash(async (payment) => {
      bank.answer(payment, (response) =>
        response.end('{"status":"succeeded"}', () => sandbox.server.stop('SIGKILL')),
      );
      await runUntilKilled();
    });
  });

  test('after the outcome is stored does not ask again', async () => {
    expect(await crash(() => sandbox.run('bank-calls'))).toBe(1);
  });
});

describe.runIf(POSTGRES_URL)('two servers on one PostgreSQL', () => {
  const { sandbox, bank } = useSandboxWithBank({ JOBS: 'scheduled' });
  let merchant, users;
  beforeAll(async () => {
    await sandbox.addServer();
    merchant = await createMerchant(sandbox);
    users = [merchant.admin, await merchant.cashier(0, true)];
  });

  function fiftyRequests(payment, amount, { key = undefined, from = users } = {}) {
    const body = { transactionId: payment.id, amount, reason: 'Paid twice', password: PASSWORD };
    const requests = Array.from({ length: 50 }, (_, index) => {
      const client = new Client(() => sandbox.servers[index % 2].url, from[(index >> 1) % from.length].token);
      return client.send('POST', '/refunds', body, { 'idempotency-key': key ?? randomUUID() });
    });
    return Promise.all(requests);
  }

  const settled = (payment) =>
    vi.waitFor(async () => {
      const detail = await merchant.admin.get(`/transactions/${payment.id}`);
      expect(detail.refunds.filter((refund) => refund.status !== 'succeeded')).toEqual([]);
      return detail;
    }, PATIENCE);

  test.each([500_000, 200_000, 60_000])(
    '50 parallel requests of %i never refund more than 500,000',
    async (amount) => {
      const payment = await merchant.pay();
      const replies = [...(await fiftyRequests(payment, amount)), ...(await fiftyRequests(payment, amount))];
      const taken = replies.filter((reply) => reply.status === 200).length;
      const expected = ['refund_in_progress', 'exceeds_refundable', 'not_refundable', undefined];
      expect(replies.filter((reply) => !expected.includes(reply.code))).toEqual([]);
      expect(taken).toBeGreaterThan(0);
      expect(taken * amount).toBeLessThanOrEqual(500_000);
      expect((await settled(payment)).refundedAmount).toBe(taken * amount);
      expect(bank.callsFor(payment).map((call) => call.amount)).toEqual(Array(taken).fill(amount));
      expect(await verified(sandbox)).toEqual([]);
    },
  );

  test('50 parallel requests under one key all get the one refund', async () => {
    const payment = await merchant.pay();
    const replies = await fiftyRequests(payment, 100_000, { key: randomUUID(), from: [merchant.admin] });
    const { refunds } = await settled(payment);
    expect(refunds).toHaveLength(1);
    expect(replies.map((reply) => reply.body.id)).toEqual(Array(50).fill(refunds[0].id));
  });
});
