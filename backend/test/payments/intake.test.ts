import { addDays, DAY_MS, dayOf, METHODS, MINUTE_MS } from '@merchant-payments/core';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { Client } from '../support/client';
import { createMerchant } from '../support/merchant';
import { POSTGRES_URL, randomName, useSandbox, vietnamInstant } from '../support/sandbox';

const sandbox = useSandbox();
const outcomes = async (...reports) =>
  (await sandbox.report(...reports)).map((result) => result.error?.code ?? result.outcome);
const detail = (merchant, payment) => merchant.admin.get(`/transactions/${payment.id}`);

afterAll(async () => expect((await sandbox.provider.post('/provider/verify')).differences).toEqual([]));

test('check 2: 250,000 at 20‰ + 1,100 has fee 6,100 and net 243,900', async () => {
  const merchant = await createMerchant(sandbox);
  expect(await detail(merchant, await merchant.pay({ amount: 250_000 }))).toMatchObject({
    fee: 6100,
    net: 243_900,
  });
});

test('check 3: a day’s fees are the sum of fees rounded one by one', async () => {
  const merchant = await createMerchant(sandbox, { price: { ratePermille: 15, fixedFee: 0 } });
  await sandbox.report(merchant.report({ amount: 100_100 }), merchant.report({ amount: 100_100 }));
  expect(await merchant.admin.totals()).toMatchObject({ gross: 200_200, fees: 3004 });
});

test.each([
  ['success', { status: 'success' }, 'duplicate', 500_000],
  ['pending', { status: 'success' }, 'updated', 500_000],
  ['failed', { status: 'success' }, 'conflict', 0],
  ['success', { amount: 1 }, 'conflicting_payment', 500_000],
])(
  'after a long run of new payments, a %s one is still known when %o comes',
  async (status, again, outcome, gross) => {
    const merchant = await createMerchant(sandbox);
    const first = await merchant.pay({ status });
    for (let count = 0; count < 60; count++) await merchant.pay({ amount: 1000 });
    expect(await outcomes(merchant.report({ amount: 1000 }), { ...first, ...again })).toEqual([
      'created',
      outcome,
    ]);
    expect(await merchant.admin.totals()).toMatchObject({ gross: gross + 61_000 });
  },
);

test('any order, repetition and batching of consistent reports gives the same totals', async () => {
  const merchant = await createMerchant(sandbox);
  const payment = fc.record({
    amount: fc.integer({ min: 1, max: 99_999_999_999 }),
    method: fc.constantFrom(...METHODS),
    status: fc.constantFrom('pending', 'success', 'failed'),
  });
  const scenario = fc.array(payment, { minLength: 1, maxLength: 8 }).chain((payments) => {
    const sent = payments.flatMap(({ status }, index) =>
      ['pending', status, status].map((sent) => [index, sent]),
    );
    return fc.tuple(
      fc.constant(payments),
      fc.shuffledSubarray(sent, { minLength: sent.length }),
      fc.integer({ min: 1, max: 9 }),
    );
  });
  let day = sandbox.today;
  const holds = fc.asyncProperty(scenario, async ([payments, sent, batchSize]) => {
    day = addDays(day, -1);
    const reports = payments.map((fields) =>
      merchant.report({ ...fields, createdAt: vietnamInstant(day, '12:00:00') }),
    );
    const queue = sent.map(([index, status]) => ({ ...reports[index], status }));
    const batches = [];
    while (queue.length > 0) batches.push(queue.splice(0, batchSize));
    const results = (await Promise.all(batches.map((batch) => outcomes(...batch)))).flat();

    const withStatus = (status) => payments.filter((payment) => payment.status === status);
    const amounts = withStatus('success').map(({ amount }) => BigInt(amount));
    expect(results.filter((outcome) => outcome === 'created')).toHaveLength(payments.length);
    expect(await merchant.admin.totals(day)).toMatchObject({
      gross: Number(amounts.reduce((sum, amount) => sum + amount, 0n)),
      fees: Number(amounts.reduce((sum, amount) => sum + (amount + 25n) / 50n + 1100n, 0n)),
      successCount: amounts.length,
      failedCount: withStatus('failed').length,
      pendingCount: withStatus('pending').length,
    });
  });
  await fc.assert(holds, { seed: 3, numRuns: 30 });
});

test('a report that disagrees on whether money moved changes nothing and opens one discrepancy', async () => {
  const merchant = await createMerchant(sandbox);
  const payment = await merchant.pay({ status: 'failed', failureCode: '51' });
  const success = { ...payment, status: 'success' };
  expect(await outcomes(success, success)).toEqual(['conflict', 'conflict']);
  expect(await outcomes(success, payment)).toEqual(['conflict', 'duplicate']);
  const stored = await detail(merchant, payment);
  expect(stored).toMatchObject({
    status: 'failed',
    fee: 0,
    net: 0,
    discrepancies: [{ kind: 'status_mismatch' }],
  });
  expect(stored.timeline).toHaveLength(2);
});

test('a known reference with another MID or amount is rejected, and the first time stands', async () => {
  const merchant = await createMerchant(sandbox);
  const payment = await merchant.pay({ status: 'pending', createdAt: sandbox.ago(DAY_MS) });
  const success = { ...payment, status: 'success', createdAt: sandbox.ago(0) };
  const others = [{ mid: merchant.branches[1].mid }, { amount: 1 }];
  expect(await outcomes(...others.map((other) => ({ ...success, ...other })))).toEqual(
    others.map(() => 'conflicting_payment'),
  );
  expect(await outcomes(success)).toEqual(['updated']);
  expect(await detail(merchant, payment)).toMatchObject({ status: 'success', createdAt: payment.createdAt });
  expect(await merchant.admin.totals()).toMatchObject({ gross: 0 });
});

test.each(['apart', 'together'])(
  'the final report names the method, when the two are sent %s',
  async (how) => {
    const merchant = await createMerchant(sandbox);
    const rule = { branchId: merchant.branches[0].id, method: 'atm_domestic', validFrom: '2021-01-01' };
    await sandbox.provider.post('/provider/fee-rules', { ...rule, ratePermille: 10, fixedFee: 0 });
    const pending = merchant.report({ status: 'pending' });
    const success = { ...pending, method: 'atm_domestic', status: 'success' };
    const reports = [
      pending,
      { ...pending, method: 'ewallet' },
      success,
      success,
      pending,
      { ...success, method: 'qr' },
    ];
    const results = how === 'together' ? await outcomes(...reports) : [];
    if (how === 'apart') for (const report of reports) results.push(...(await outcomes(report)));
    expect(results).toEqual([
      'created',
      'duplicate',
      'updated',
      'duplicate',
      'duplicate',
      'conflicting_payment',
    ]);

    const day = dayOf(pending.createdAt);
    expect(await merchant.admin.list('/transactions')).toMatchObject([{ method: 'atm_domestic', fee: 5000 }]);
    const { totals, byMethod } = await merchant.admin.get('/dashboard', { from: day, to: day });
    expect(totals).toMatchObject({ fees: 5000, successCount: 1, pendingCount: 0 });
    expect(byMethod.filter(({ successCount, pendingCount }) => successCount || pendingCount)).toMatchObject([
      { method: 'atm_domestic' },
    ]);
  },
);

test.each([
  ['amount', 0],
  ['amount', 100_000_000_000],
  ['amount', '5000'],
  ['gatewayRef', 'x'.repeat(101)],
  ['gatewayRef', 140_001],
  ['orderId', 'a\u0000b'],
  ['orderId', '\ud800'],
  ['status', 'cancelled'],
  ['createdAt', '2027-01-01T10:00:00'],
  ['createdAt', '2026-02-30T10:00:00Z'],
  ['createdAt', '0001-01-01T00:00:00Z'],
  ['card', '4111 1111 1111 1111 1111 1111'],
])('a report whose %s is %j is rejected by name, and its batch goes on', async (field, value) => {
  const merchant = await createMerchant(sandbox, { branchNames: ['Một'] });
  const results = await sandbox.report(merchant.report({ [field]: value }), null, merchant.report());
  expect(results).toMatchObject([
    { error: { code: 'invalid_request', field } },
    { outcome: 'rejected' },
    { outcome: 'created' },
  ]);
  expect(JSON.stringify(results) + sandbox.server.output).not.toMatch(/4111 ?1111/);
});

test('a report may be at most 5 minutes ahead', async () => {
  const merchant = await createMerchant(sandbox);
  const ahead = (minutes) => merchant.report({ createdAt: sandbox.ago(-minutes * MINUTE_MS) });
  expect(await outcomes(ahead(4), ahead(7))).toEqual(['created', 'invalid_request']);
});

test('text is stored as it was sent, whatever is in it', async () => {
  const merchant = await createMerchant(sandbox);
  for (const text of ['NULL', '007', ` {"a",\\b}' `, 'Đơn 🧧']) {
    const payment = await merchant.pay({ gatewayRef: text, orderId: text });
    expect(await detail(merchant, payment)).toMatchObject({ gatewayRef: text, orderId: text });
    expect(await outcomes(payment)).toEqual(['duplicate']);
  }
});

test('a payment with no fee rule is rejected, and taken once there is one', async () => {
  const merchant = await createMerchant(sandbox, { price: { validFrom: sandbox.today } });
  const report = merchant.report({ status: 'pending', createdAt: sandbox.ago(DAY_MS) });
  expect(await outcomes(report)).toEqual(['no_fee_rule']);
  const rule = {
    branchId: merchant.branches[0].id,
    method: 'qr',
    ratePermille: 1,
    fixedFee: 0,
    validFrom: '2020-01-01',
  };
  await sandbox.provider.post('/provider/fee-rules', rule);
  const success = { ...report, status: 'success' };
  expect(await outcomes(report, { ...success, method: 'ewallet' }, success)).toEqual([
    'created',
    'no_fee_rule',
    'updated',
  ]);
});

test('an inactive branch still has its payments recorded', async () => {
  const merchant = await createMerchant(sandbox);
  await merchant.admin.call('PATCH', `/branches/${merchant.branches[0].id}`, { active: false });
  expect(await outcomes(merchant.report())).toEqual(['created']);
});

test.runIf(POSTGRES_URL)('two servers given the same reports at once count each payment once', async () => {
  const second = await sandbox.addServer();
  const senders = [sandbox.provider, new Client(() => second.url, sandbox.provider.token)];
  const merchants = [await createMerchant(sandbox), await createMerchant(sandbox)];
  const reports = Array.from({ length: 400 }, (_, index) =>
    merchants[index % 2].report({ gatewayRef: randomName() }),
  );
  const replies = await Promise.all(
    senders.flatMap((sender, senderIndex) =>
      ['pending', 'success'].flatMap((status) =>
        Array.from({ length: 20 }, (_, batch) => {
          const payments = reports
            .slice(batch * 20, batch * 20 + 20)
            .map((report) => ({ ...report, status }));
          return sender.post('/provider/payments', { payments: senderIndex ? payments.reverse() : payments });
        }),
      ),
    ),
  );
  expect(
    replies.flatMap((reply) => reply.results).filter((result) => result.outcome === 'created'),
  ).toHaveLength(400);
  expect(await merchants[0].admin.totals()).toMatchObject({
    successCount: 200,
    pendingCount: 0,
    gross: 100_000_000,
  });
});
