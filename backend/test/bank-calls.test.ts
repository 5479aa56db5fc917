import { MINUTE_MS } from '@merchant-payments/core';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { HANG_UP, SILENCE, useSandboxWithBank } from './support/bank';
import { createMerchant } from './support/merchant';
import { useSandbox } from './support/sandbox';

const PATIENCE = { timeout: 60_000 };

async function request(merchant, amount = 100_000) {
  const payment = await merchant.pay();
  const { id } = (await merchant.admin.requestRefund(payment, amount)).body;
  return { payment, id, read: () => merchant.admin.get(`/refunds/${id}`) };
}

describe('when the job is asked for', () => {
  const { sandbox, bank } = useSandboxWithBank({ BANK_TIMEOUT_MS: '3000' });
  const outcome = (id, body) => sandbox.provider.send('POST', `/provider/refunds/${id}/outcome`, body);
  let merchant;
  beforeAll(async () => {
    merchant = await createMerchant(sandbox);
  });

  test('a refund is saved before the bank hears of it, and processing while the bank is asked', async () => {
    const { payment, id, read } = await request(merchant);
    expect(await read()).toMatchObject({ status: 'requested', sentAt: null });
    expect(bank.callsFor(payment)).toEqual([]);
    let meanwhile;
    bank.answer(payment, async (response) => {
      meanwhile = await read();
      response.end('{"status":"succeeded","bankRef":"FT1"}');
    });
    await sandbox.run('bank-calls');
    expect(meanwhile.status).toBe('processing');
    expect(await read()).toMatchObject({ status: 'succeeded', bankRef: 'FT1', sentAt: meanwhile.sentAt });
    const { gatewayRef, mid, orderId } = payment;
    const { createdAt: requestedAt, requestedBy } = meanwhile;
    const paymentCreatedAt = new Date(payment.createdAt).toISOString();
    expect(bank.callsFor(payment)).toEqual([
      {
        ...{ kind: 'refunds', id, gatewayRef, mid, method: 'qr', amount: 100_000 },
        ...{ orderId, paymentAmount: 500_000, paymentCreatedAt, requestedAt, requestedBy },
      },
    ]);
  });

  test.each([
    [{ failureCode: 'ACCOUNT_CLOSED', failureReason: 'TK dong' }, 'account_closed', 'TK dong'],
    [{ failureReason: 'Card expired' }, 'card_expired', 'Card expired'],
    [{ failureCode: 'E77' }, null, 'E77'],
    [{ failureCode: { odd: true } }, null, null],
  ])('the refusal %j has the code %s', async (refusal, failureCode, failureReason) => {
    const { payment, read } = await request(merchant);
    bank.answer(payment, { status: 'failed', ...refusal });
    await sandbox.run('bank-calls');
    expect(await read()).toMatchObject({ status: 'failed', failureCode, failureReason });
  });

  test.each([
    ['silence', SILENCE, 'no reply within 3000 ms'],
    ['a reply that never ends', (response) => response.write('{"status":'), 'no reply within 3000 ms'],
    ['a dropped connection', HANG_UP, 'socket hang up'],
    ['a 404', 404, 'HTTP 404'],
    ['"failed" in a 500', (response) => response.writeHead(500).end('{"status":"failed"}'), 'HTTP 500'],
    ['a redirect', (response) => response.writeHead(307, { location: '/refunds/x' }).end(), 'HTTP 307'],
    ['a web page', (response) => response.end('<html>'), 'the reply cannot be read'],
    ['an unknown status', { status: 'declined' }, 'the reply cannot be read'],
    ['a huge reply', { status: 'failed', failureReason: 'x'.repeat(100_000) }, 'the reply is too large'],
    ['"processing"', { status: 'processing' }, null],
  ])('%s leaves a refund processing until the bank answers', async (_what, answer, lastProblem) => {
    const { payment, id, read } = await request(merchant);
    bank.answer(payment, answer);
    await sandbox.run('bank-calls');
    const waiting = await sandbox.provider.list('/provider/refunds', { status: 'processing' });
    expect(waiting).toMatchObject([{ id, attempts: 1, lastProblem }]);
    expect((await merchant.admin.requestRefund(payment, 1000)).code).toBe('refund_in_progress');

    bank.answer(payment);
    await sandbox.run('bank-calls');
    expect((await read()).status).toBe('succeeded');
    expect(bank.creditsFor(payment)).toEqual([100_000]);
  });

  test('a failure shows its reason, changes nothing, and frees the payment', async () => {
    const { payment, read } = await request(merchant, 500_000);
    bank.answer(payment, { status: 'failed', failureReason: 'Card\0closed', bankRef: 42 });
    await sandbox.run('bank-calls');
    await sandbox.run('bank-calls');
    expect(await read()).toMatchObject({ status: 'failed', failureReason: 'Card closed', bankRef: '42' });
    expect(bank.callsFor(payment)).toHaveLength(1);
    bank.answer(payment);
    expect((await merchant.refund(payment, 500_000)).status).toBe('succeeded');
  });

  test('the provider sees a stuck refund and records its outcome, once', async () => {
    const own = await createMerchant(sandbox);
    const { payment, id } = await request(own);
    const stuck = () => sandbox.provider.list('/provider/refunds', { stuck: true, unitId: own.id });
    bank.answer(payment, 503);
    await sandbox.run('bank-calls');
    expect(await stuck()).toEqual([]);
    await sandbox.advance(16 * MINUTE_MS);
    expect(await stuck()).toMatchObject([{ id, mid: payment.mid }]);

    const learned = { status: 'succeeded', bankRef: 'FT9', note: 'Confirmed by telephone' };
    expect((await outcome(id, learned)).body).toMatchObject({
      status: 'succeeded',
      bankRef: 'FT9',
      failureReason: null,
    });
    expect((await outcome(id, learned)).status).toBe(409);
    expect((await outcome(id, { ...learned, status: 'failed' })).status).toBe(409);
    await sandbox.run('bank-calls');
    expect(bank.callsFor(payment)).toHaveLength(1);
    expect(await stuck()).toEqual([]);
    expect(await own.admin.totals()).toMatchObject({ refunds: 100_000 });
  });

  test('an outcome recorded during a call stands, and a bank that disagrees is logged', async () => {
    const { payment, id, read } = await request(merchant);
    bank.answer(payment, async (response) => {
      await outcome(id, { status: 'failed', note: 'Refused at the branch' });
      response.end('{"status":"succeeded"}');
    });
    await sandbox.run('bank-calls');
    expect(await read()).toMatchObject({ status: 'failed', failureReason: 'Refused at the branch' });
    expect((await merchant.admin.get(`/transactions/${payment.id}`)).refundedAmount).toBe(0);
    await vi.waitFor(() => expect(sandbox.server.output).toContain('the bank contradicts'), PATIENCE);
  });

  test.each(['..', 'a/b?c#d %đ'])('the reversal of %s is sent until it is accepted', async (gatewayRef) => {
    const payment = await merchant.pay({ gatewayRef, status: 'failed', failureCode: 'TIMEOUT' });
    const isReversed = async () =>
      (await merchant.admin.get(`/transactions/${payment.id}`)).timeline.some(
        ({ status }) => status === 'reversed',
      );
    bank.answer(payment, 500);
    await sandbox.run('auto-cancel');
    await sandbox.run('bank-calls');
    expect(await isReversed()).toBe(false);
    bank.answer(payment, (response) => response.end('any body'));
    await sandbox.run('bank-calls');
    await sandbox.run('bank-calls');
    expect(await isReversed()).toBe(true);
    const [first, ...repeats] = bank.callsFor(payment, 'reversals');
    expect(first).toMatchObject({
      ...{
        mid: payment.mid,
        method: 'qr',
        amount: 500_000,
        orderId: payment.orderId,
        paymentAmount: 500_000,
      },
      paymentCreatedAt: new Date(payment.createdAt).toISOString(),
      requestedAt: expect.stringMatching(/^\d{4}-.*Z$/),
    });
    expect(repeats).toEqual([first]);
  });
});

describe('when jobs run by themselves', () => {
  const { sandbox, bank } = useSandboxWithBank({ JOBS: 'scheduled', BANK_TIMEOUT_MS: '120000' });
  let merchant;
  beforeAll(async () => {
    merchant = await createMerchant(sandbox);
  });
  const reaches = (read, status) =>
    vi.waitFor(async () => expect((await read()).status).toBe(status), PATIENCE);

  test('silent calls hold up no other refund, nor a shutdown', async () => {
    const silent = [];
    for (let count = 0; count < 10; count++) {
      const payment = await merchant.pay();
      bank.answer(payment, SILENCE);
      await merchant.admin.requestRefund(payment, 1000);
      silent.push(payment);
    }
    await reaches((await request(merchant)).read, 'succeeded');
    expect(silent.map((payment) => bank.callsFor(payment).length)).toEqual(Array(10).fill(1));

    await sandbox.server.stop('SIGTERM');
    for (const payment of silent) bank.answer(payment);
    await sandbox.launch();
    await vi.waitFor(
      async () => expect(await merchant.admin.list('/refunds', { status: 'processing' })).toEqual([]),
      PATIENCE,
    );
    expect(silent.flatMap((payment) => bank.creditsFor(payment))).toEqual(Array(10).fill(1000));
  });

  test('the wait between attempts grows to five minutes, and no further', async () => {
    const payment = await merchant.pay();
    bank.answer(payment, 503);
    const { id } = (await merchant.admin.requestRefund(payment, 1000)).body;
    await vi.waitUntil(() => bank.callsFor(payment).length >= 2, PATIENCE);
    for (let runs = 0; runs < 12; runs++) await sandbox.run('bank-calls');
    const [{ nextAttemptAt }] = await sandbox.provider.list('/provider/refunds', { status: 'processing' });
    expect(Math.round((Date.parse(nextAttemptAt) - sandbox.now) / MINUTE_MS)).toBe(5);

    bank.answer(payment);
    await sandbox.advance(6 * MINUTE_MS);
    await reaches(() => merchant.admin.get(`/refunds/${id}`), 'succeeded');
  });
});

describe('the simulator', () => {
  const sandbox = useSandbox({ BANK_TIMEOUT_MS: '3000' });

  test('its amounts decline, answer slowly, time out and stay stuck', async () => {
    const merchant = await createMerchant(sandbox);
    const refunds = [];
    for (const amount of [10_000, 11_111, 22_222, 33_333, 44_444])
      refunds.push(await request(merchant, amount));
    const statusesAfterRun = async () => {
      await sandbox.run('bank-calls');
      return Promise.all(refunds.map(async ({ read }) => (await read()).status));
    };
    expect(await statusesAfterRun()).toEqual([
      'succeeded',
      'failed',
      'processing',
      'processing',
      'processing',
    ]);
    await sandbox.advance(MINUTE_MS);
    expect(await statusesAfterRun()).toEqual(['succeeded', 'failed', 'succeeded', 'succeeded', 'processing']);
  });
});
