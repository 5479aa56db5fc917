import { randomUUID } from 'node:crypto';
import { addDays, DAY_MS, MINUTE_MS } from '@merchant-payments/core';
import { beforeAll, describe, expect, test } from 'vitest';
import { useSandboxWithBank } from './support/bank';
import { createMerchant, PASSWORD } from './support/merchant';

const { sandbox, bank } = useSandboxWithBank();
let merchant, admin;
beforeAll(async () => {
  merchant = await createMerchant(sandbox);
  admin = merchant.admin;
});

const detailOf = (payment, user = admin) => user.get(`/transactions/${payment.id}`);
const refusal = ({ status, code }) => `${status} ${code}`;

describe('limits', () => {
  test('check 5: of 500,000 with 200,000 refunded, 400,000 is refused and 300,000 is not', async () => {
    const payment = await merchant.pay();
    await merchant.refund(payment, 200_000);
    const reply = await admin.requestRefund(payment, 400_000);
    expect(refusal(reply)).toBe('422 exceeds_refundable');
    expect(reply.body.error.refundable).toBe(300_000);
    expect(reply.body.error.message).toContain('exceeds 300,000 refundable');

    await merchant.refund(payment, 300_000);
    expect(await detailOf(payment)).toMatchObject({
      status: 'refunded',
      refundedAmount: 500_000,
      fee: 11_100,
    });
    expect(refusal(await admin.requestRefund(payment, 1000))).toBe('422 not_refundable');
    expect(bank.creditsFor(payment)).toEqual([200_000, 300_000]);
  });

  test('under 1,000 left cannot be refunded', async () => {
    const payment = await merchant.pay({ amount: 1999 });
    await merchant.refund(payment, 1000);
    expect(await detailOf(payment)).toMatchObject({ canRefund: false, refundable: 999 });
    expect(refusal(await admin.requestRefund(payment, 999))).toBe('400 invalid_request');
    expect(refusal(await admin.requestRefund(payment, 1000))).toBe('422 exceeds_refundable');
  });

  test('the window is 180 times 24 hours', async () => {
    const young = await merchant.pay({ createdAt: sandbox.ago(180 * DAY_MS - 10 * MINUTE_MS) });
    const old = await merchant.pay({ createdAt: sandbox.ago(180 * DAY_MS + 1000) });
    expect((await admin.requestRefund(young, 1000)).status).toBe(200);
    expect(refusal(await admin.requestRefund(old, 1000))).toBe('422 too_old');
  });

  test.each([
    ['amount', { amount: 1000.5 }],
    ['amount', { amount: '1000' }],
    ['reason', { reason: '  abcd  ' }],
    ['reason', { reason: 'x'.repeat(201) }],
    ['reason', { reason: 'nul \0 inside' }],
    ['password', { password: undefined }],
    ['transactionId', { transactionId: 'not-an-id' }],
    ['idempotency-key', { key: '' }],
  ])('a bad %s is named', async (field, fields) => {
    const reply = await admin.requestRefund(await merchant.pay(), 1000, fields);
    expect(reply.body.error).toMatchObject({ code: 'invalid_request', field });
  });

  test('a reason is counted in characters, after trimming', async () => {
    const reason = '🙂'.repeat(200);
    const reply = await admin.requestRefund(await merchant.pay(), 1000, { reason: ` ${reason}\n` });
    expect(reply.body.reason).toBe(reason);
  });

  test('refusals come in the documented order', async () => {
    const [accountant, elsewhere] = [
      await merchant.invite({ role: 'accountant' }),
      await merchant.cashier(1, true),
    ];
    const failed = await merchant.pay({ status: 'failed' });
    const wrong = { password: 'not-the-password' };
    expect(refusal(await accountant.requestRefund(failed, 1, wrong))).toBe('400 invalid_request');
    expect(refusal(await accountant.requestRefund({ id: randomUUID() }, 1000, wrong))).toBe('403 forbidden');
    expect(refusal(await elsewhere.requestRefund(failed, 1000, wrong))).toBe('404 not_found');
    expect(refusal(await admin.requestRefund(failed, 1000, wrong))).toBe('403 wrong_password');
    expect(refusal(await admin.requestRefund(failed, 1000))).toBe('422 not_refundable');
    const payment = await merchant.pay();
    await admin.requestRefund(payment, 1000);
    expect(refusal(await admin.requestRefund(payment, 900_000))).toBe('409 refund_in_progress');
  });

  test('wrong passwords count toward the lockout and leave the session alone', async () => {
    const [cashier, payment] = [await merchant.cashier(0, true), await merchant.pay()];
    for (let tries = 0; tries < 5; tries++)
      expect((await cashier.requestRefund(payment, 1000, { password: 'not-the-password' })).status).toBe(403);
    expect((await cashier.requestRefund(payment, 1000)).status).toBe(423);
    expect((await detailOf(payment, cashier)).refunds).toEqual([]);
  });
});

describe('keys', () => {
  test('a key gives the same refund in any state, and is refused with other values', async () => {
    const [payment, key] = [await merchant.pay(), randomUUID()];
    const first = (await admin.requestRefund(payment, 500_000, { key })).body;
    expect((await admin.requestRefund(payment, 500_000, { key })).body).toEqual(first);
    await sandbox.run('bank-calls');
    expect((await admin.requestRefund(payment, 500_000, { key })).body).toMatchObject({
      id: first.id,
      status: 'succeeded',
    });
    for (const other of [
      { amount: 1000 },
      { reason: 'Another reason' },
      { transactionId: (await merchant.pay()).id },
    ])
      expect(refusal(await admin.requestRefund(payment, 500_000, { key, ...other }))).toBe(
        '422 idempotency_key_reused',
      );
    expect(bank.creditsFor(payment)).toEqual([500_000]);
  });

  test('a refused request does not use its key up', async () => {
    const [payment, key] = [await merchant.pay(), randomUUID()];
    expect((await admin.requestRefund(payment, 600_000, { key })).status).toBe(422);
    expect(await admin.list('/refunds', { idempotencyKey: key })).toEqual([]);
    expect((await admin.requestRefund(payment, 1000, { key })).status).toBe(200);
  });

  test('a key belongs to its user', async () => {
    const [cashier, key] = [await merchant.cashier(0, true), randomUUID()];
    const admins = (await admin.requestRefund(await merchant.pay(), 1000, { key })).body;
    expect(await cashier.list('/refunds', { idempotencyKey: key })).toEqual([]);
    const cashiers = (await cashier.requestRefund(await merchant.pay(), 2000, { key })).body;
    expect(await admin.list('/refunds', { idempotencyKey: key })).toEqual([admins]);
    expect(await cashier.list('/refunds', { idempotencyKey: key })).toEqual([cashiers]);
  });

  test('a request is logged once, and its password nowhere', async () => {
    const own = await createMerchant(sandbox);
    const [payment, key] = [await own.pay(), randomUUID()];
    await Promise.all([1, 2, 3].map(() => own.admin.requestRefund(payment, 7000, { key })));
    const entries = (await own.admin.list('/activity')).filter(
      (entry) => entry.action === 'refund_requested',
    );
    expect(entries).toMatchObject([{ details: { transactionId: payment.id, amount: 7000 } }]);
    expect(JSON.stringify(entries) + sandbox.server.output).not.toContain(PASSWORD);
  });
});

describe('reading', () => {
  test('a user sees the refunds of their own unit and branch alone', async () => {
    const own = await createMerchant(sandbox);
    const first = await own.refund(await own.pay(), 1000);
    const second = await own.refund(await own.pay({ mid: own.branches[1].mid }), 2000);
    const cashier = await own.cashier(1);
    expect(await own.admin.list('/refunds', { limit: 1 })).toEqual([second, first]);
    expect(await own.admin.list('/refunds', { scope: own.branches[0].id })).toEqual([first]);
    expect(await cashier.list('/refunds')).toEqual([second]);
    expect((await cashier.send('GET', `/refunds/${first.id}`)).status).toBe(404);
    expect((await admin.send('GET', `/refunds/${first.id}`)).status).toBe(404);
  });

  test('a refund counts on the day that it succeeds, in that day’s payout', async () => {
    const own = await createMerchant(sandbox);
    const requestedOn = sandbox.today;
    const { id } = (await own.admin.requestRefund(await own.pay(), 200_000)).body;
    const onDay = (day) => own.admin.list('/refunds', { from: day, to: day });
    expect(await onDay(requestedOn)).toMatchObject([{ id, settlementId: null }]);

    await sandbox.nextDay();
    await sandbox.run('bank-calls');
    expect(await onDay(requestedOn)).toEqual([]);
    const [refund] = await onDay(addDays(requestedOn, 1));
    expect(await own.admin.totals(requestedOn)).toMatchObject({ refunds: 0, net: 488_900 });
    expect(await own.admin.totals()).toMatchObject({ refunds: 200_000, net: -200_000 });
    expect(await own.admin.get(`/settlements/${refund.settlementId}`)).toMatchObject({
      periodDate: sandbox.today,
      refundTotal: 200_000,
    });
  });
});

describe('the database itself', () => {
  let payment, refund;
  beforeAll(async () => {
    payment = await merchant.pay();
    refund = await merchant.refund(payment, 300_000);
  });
  const copy = (amount, age = '0 days') => `
    insert into refunds (id, unit_id, branch_id, payment_id, amount, reason, requested_by, idempotency_key,
      status, day, created_at, updated_at, next_attempt_at)
    select gen_random_uuid(), unit_id, branch_id, payment_id, amount, reason, requested_by, gen_random_uuid(),
      'requested', day, created_at + interval '${age}', updated_at, updated_at
    from (select unit_id, branch_id, payment_id, reason, requested_by, day, created_at, updated_at from refunds where id = $1) as one,
      unnest(array[${amount}]) as amount`;

  test.each([
    ['more than is left', copy(200_001), /outside the limits/],
    ['a refund past the window', copy(1000, '181 days'), /outside the limits/],
    ['two refunds in progress', copy('1000, 1000'), /one_refund_in_progress/],
    [
      'another outcome',
      `update refunds set status = 'failed', payout_day = null where id = $1`,
      /never changes/,
    ],
    ['another amount', 'update refunds set amount = 1000 where id = $1', /never changes/],
    ['removal', 'delete from refunds where id = $1', /kept for ever/],
  ])('refuses %s', async (_what, statement, message) => {
    await expect(sandbox.sql(statement, [refund.id])).rejects.toThrow(message);
  });
});
