import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@merchant-payments/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { useSandboxWithBank } from './support/bank';
import { createMerchant, PASSWORD } from './support/merchant';
import { csvRecords, download, makeFile } from './support/recon-files';
import { vietnamInstant } from './support/sandbox';

const { sandbox, bank } = useSandboxWithBank();
let merchant, admin, cashier, payment;
beforeEach(async () => {
  merchant = await createMerchant(sandbox);
  admin = merchant.admin;
  admin.id = (await admin.get('/me')).id;
  cashier = await withLimit(150_000, { name: 'Lan' });
  payment = await merchant.pay();
});

const withLimit = (refundLimit, fields = {}) =>
  merchant.invite({
    role: 'branch_user',
    branchId: merchant.branches[0].id,
    canRefund: true,
    refundLimit,
    ...fields,
  });
const change = (user, fields) => admin.call('PATCH', `/users/${user.id}`, fields);
const outcome = ({ status, code }) => (code ? `${status} ${code}` : 'done');
const ask = async (amount = 200_000, fields = {}) =>
  (await cashier.askForApproval(payment, amount, fields)).body;
const act = (user, verb, { id }, fields = {}) =>
  user.send('POST', `/refund-approvals/${id}/${verb}`, {
    password: PASSWORD,
    reason: 'No receipt',
    ...fields,
  });
const credits = async (of = payment) => {
  await sandbox.run('bank-calls');
  return bank.creditsFor(of);
};
const leftOf = async (user) => (await user.get('/refund-allowance')).left;

describe('a daily limit', () => {
  test('allows exactly its amount, over any number of payments', async () => {
    expect(outcome(await cashier.requestRefund(payment, 100_000))).toBe('done');
    const other = await merchant.pay();
    const { status, body } = await cashier.requestRefund(other, 50_001);
    expect([status, body.error]).toMatchObject([422, { code: 'approval_needed', left: 50_000 }]);
    expect(outcome(await cashier.requestRefund(other, 50_000))).toBe('done');
    expect(await cashier.get('/refund-allowance')).toEqual({
      limit: 150_000,
      left: 0,
      approvers: [{ name: 'Quản trị viên', refundLimit: null }],
    });
  });

  test('comes after the payment’s own limits, and after a repeated key', async () => {
    const key = randomUUID();
    expect(outcome(await cashier.requestRefund(payment, 600_000))).toBe('422 exceeds_refundable');
    const first = await cashier.requestRefund(payment, 150_000, { key });
    expect((await cashier.requestRefund(payment, 150_000, { key })).body).toEqual(first.body);
  });

  test('leaves out failed refunds and approved ones', async () => {
    const declined = await merchant.pay();
    bank.answer(declined, { status: 'failed' });
    await cashier.requestRefund(declined, 150_000);
    expect(await leftOf(cashier)).toBe(0);
    await act(admin, 'approve', await ask());
    expect(await credits()).toEqual([200_000]);
    expect(await leftOf(cashier)).toBe(150_000);
  });

  test('starts again at Vietnam’s midnight, whenever the bank answers', async () => {
    await sandbox.setClock(vietnamInstant(sandbox.today, '23:50:00'));
    await cashier.requestRefund(payment, 150_000);
    expect(await leftOf(cashier)).toBe(0);
    await sandbox.nextDay('00:00:01');
    await sandbox.run('bank-calls');
    expect(outcome(await cashier.requestRefund(payment, 150_000))).toBe('done');
    await sandbox.nextDay();
  });

  test('holds against requests made side by side', async () => {
    const payments = await Promise.all(Array.from({ length: 12 }, () => merchant.pay()));
    const replies = await Promise.all(payments.map((one) => cashier.requestRefund(one, 40_000)));
    expect(replies.map(outcome).sort()).toEqual([
      ...Array(9).fill('422 approval_needed'),
      ...Array(3).fill('done'),
    ]);
  });

  test('can be zero, lowered below what is used, or removed, and each change is logged', async () => {
    await cashier.requestRefund(await merchant.pay(), 100_000);
    await change(cashier, { refundLimit: 0 });
    expect(await leftOf(cashier)).toBe(0);
    expect(outcome(await cashier.requestRefund(payment, 1000))).toBe('422 approval_needed');
    await change(cashier, { refundLimit: null });
    expect(outcome(await cashier.requestRefund(payment, 500_000))).toBe('done');
    const [removed, zeroed] = await admin.list('/activity', { group: 'users', userId: admin.id });
    expect([zeroed.details, removed.details]).toMatchObject([
      { before: { refundLimit: 150_000 }, after: { refundLimit: 0 } },
      { before: { refundLimit: 0 }, after: { refundLimit: null } },
    ]);
  });

  test('outlasts a withdrawn permission and a new role', async () => {
    await change(cashier, { canRefund: false });
    expect(await change(cashier, { role: 'hq_admin' })).toMatchObject({ refundLimit: 150_000 });
  });
});

describe('a request for approval', () => {
  test('moves and reserves nothing, and its key gives it again', async () => {
    const key = randomUUID();
    expect(outcome(await cashier.requestRefund(payment, 200_000, { key }))).toBe('422 approval_needed');
    const [request, ...twins] = await Promise.all([1, 2, 3].map(() => ask(200_000, { key })));
    expect(request).toMatchObject({ status: 'waiting', requestedByName: 'Lan', mayDecide: false });
    expect(twins).toEqual([request, request]);
    expect(await cashier.list('/refund-approvals', { idempotencyKey: key })).toEqual([request]);
    expect(await admin.list('/refund-approvals', { idempotencyKey: key })).toEqual([]);
    expect(outcome(await cashier.askForApproval(payment, 300_000, { key }))).toBe(
      '422 idempotency_key_reused',
    );
    expect(outcome(await cashier.requestRefund(payment, 200_000, { key }))).toBe('422 approval_needed');
    expect(await credits()).toEqual([]);
    expect(await admin.get(`/transactions/${payment.id}`)).toMatchObject({
      refundable: 500_000,
      canRefund: true,
      refunds: [],
    });
  });

  test('is refused as its refund would be', async () => {
    const key = randomUUID();
    await cashier.requestRefund(payment, 100_000, { key });
    await sandbox.run('bank-calls');
    const replies = [
      await cashier.askForApproval(payment, 400_001),
      await cashier.askForApproval(payment, 200_000, { refundedAmountSeen: 0 }),
      await cashier.askForApproval(payment, 200_000, { password: 'not-the-password' }),
      await cashier.askForApproval(payment, 100_000, { key }),
      await (await merchant.cashier(0, false)).askForApproval(payment, 200_000),
      await (await merchant.cashier(1, true)).askForApproval(payment, 200_000),
    ];
    expect(replies.map(outcome)).toEqual([
      '422 exceeds_refundable',
      '409 payment_changed',
      '403 wrong_password',
      '422 idempotency_key_reused',
      '403 forbidden',
      '404 not_found',
    ]);
  });

  test('becomes one refund with both names, however many approve at once', async () => {
    const [key, colleague] = [randomUUID(), await withLimit(200_000, { name: 'Minh' })];
    const request = await ask(200_000, { key });
    const replies = await Promise.all(
      [admin, colleague, admin, colleague].map((user) => act(user, 'approve', request)),
    );
    const [refund] = await admin.list('/refunds');
    expect(replies.map(({ body }) => body)).toEqual(Array(4).fill(refund));
    expect(refund).toMatchObject({ amount: 200_000, requestedBy: cashier.id, requestedByName: 'Lan' });
    expect([
      [admin.id, 'Quản trị viên'],
      [colleague.id, 'Minh'],
    ]).toContainEqual([refund.approvedBy, refund.approvedByName]);
    expect(await credits()).toEqual([200_000]);
    expect(await cashier.get(`/refund-approvals/${request.id}`)).toMatchObject({
      status: 'approved',
      refundId: refund.id,
      decidedBy: refund.approvedBy,
    });
    expect((await cashier.call('DELETE', `/refund-keys/${key}`)).refund.id).toBe(refund.id);
    expect(await admin.list('/activity', { group: 'refunds' })).toMatchObject([
      {
        action: 'refund_approved',
        userId: refund.approvedBy,
        details: { requestedByName: 'Lan', refundId: refund.id },
      },
      { action: 'approval_requested', userId: cashier.id, details: { amount: 200_000 } },
    ]);
    expect(csvRecords(await download(await makeFile(admin))).at(-1)).toMatchObject({
      requested_by: cashier.email,
      approved_by: (refund.approvedBy === admin.id ? admin : colleague).email,
    });
    expect((await sandbox.provider.post('/provider/verify')).differences).toEqual([]);
  });

  test('is decided only by another person who may refund that payment and that amount', async () => {
    const request = await ask();
    const refused = [
      [cashier, '403 own_request'],
      [await withLimit(199_999), '403 above_own_limit'],
      [await merchant.cashier(0, false), '403 forbidden'],
      [await merchant.invite({ role: 'accountant' }), '403 forbidden'],
    ];
    for (const [user, expected] of refused) {
      expect([
        outcome(await act(user, 'approve', request)),
        outcome(await act(user, 'decline', request)),
      ]).toEqual([expected, expected]);
      expect(await user.list('/refund-approvals')).toMatchObject([{ mayDecide: false }]);
    }
    expect(outcome(await act(admin, 'withdraw', request))).toBe('403 forbidden');
    expect(outcome(await act(admin, 'approve', request, { password: 'not-the-password' }))).toBe(
      '403 wrong_password',
    );
    expect(await admin.list('/refund-approvals', { status: 'waiting' })).toMatchObject([{ mayDecide: true }]);
    expect(await credits()).toEqual([]);
  });

  test.each([
    [
      'the requester lost the permission',
      () => change(cashier, { canRefund: false }),
      '403 requester_not_allowed',
    ],
    ['the requester left', () => change(cashier, { active: false }), '403 requester_not_allowed'],
    [
      'the requester moved',
      () => change(cashier, { branchId: merchant.branches[1].id }),
      '403 requester_not_allowed',
    ],
    ['a colleague refunded', () => merchant.refund(payment, 1000), '409 payment_changed'],
    ['a colleague is refunding', () => admin.requestRefund(payment, 1000), '409 refund_in_progress'],
    ['the payment grew too old', () => sandbox.advance(2 * DAY_MS), '422 too_old'],
  ])('is not approved after %s, and can still be declined', async (_what, happen, expected) => {
    payment = await merchant.pay({ createdAt: sandbox.ago(179 * DAY_MS) });
    const request = await ask();
    await happen();
    expect(outcome(await act(admin, 'approve', request))).toBe(expected);
    expect((await act(admin, 'decline', request)).body).toMatchObject({ status: 'declined' });
    expect(await credits()).not.toContain(200_000);
  });

  test('for the same return by two people pays once', async () => {
    const requests = [await ask(), (await (await withLimit(0)).askForApproval(payment, 200_000)).body];
    const replies = await Promise.all(requests.map((request) => act(admin, 'approve', request)));
    expect(replies.map(outcome).sort()).toEqual(['409 refund_in_progress', 'done']);
    await sandbox.run('bank-calls');
    for (const request of requests) await act(admin, 'approve', request);
    expect(await credits()).toEqual([200_000]);
  });

  test('stays declined or withdrawn', async () => {
    const [declined, withdrawn] = [await ask(), await ask()];
    expect(outcome(await act(admin, 'decline', declined, { reason: ' ' }))).toBe('400 invalid_request');
    const first = (await act(admin, 'decline', declined)).body;
    expect(first).toMatchObject({ declineReason: 'No receipt', decidedByName: 'Quản trị viên' });
    expect((await act(admin, 'decline', declined, { reason: 'Another reason' })).body).toEqual(first);
    expect((await act(cashier, 'withdraw', withdrawn)).body).toMatchObject({ status: 'withdrawn' });
    expect(outcome(await act(cashier, 'withdraw', declined))).toBe('409 request_declined');
    expect(outcome(await act(admin, 'approve', declined))).toBe('409 request_declined');
    expect(outcome(await act(admin, 'approve', withdrawn))).toBe('409 request_withdrawn');
    expect(await credits()).toEqual([]);
  });

  test('lapses after 72 hours', async () => {
    const request = await ask();
    await sandbox.advance(72 * HOUR_MS - 10 * MINUTE_MS);
    expect(await admin.list('/refund-approvals', { status: 'waiting' })).toHaveLength(1);
    await sandbox.advance(10 * MINUTE_MS);
    expect(await admin.list('/refund-approvals', { status: 'waiting' })).toEqual([]);
    expect(await admin.list('/refund-approvals', { status: 'lapsed' })).toMatchObject([{ mayDecide: false }]);
    expect(outcome(await act(admin, 'approve', request))).toBe('409 request_lapsed');
  });

  test('is withdrawn with its key, unless an approval gets there first', async () => {
    for (const delay of [0, 10, 25, 50, 400]) {
      const key = randomUUID();
      payment = await merchant.pay();
      const request = await ask(200_000, { key });
      const approving = act(admin, 'approve', request);
      await new Promise((resolve) => setTimeout(resolve, delay));
      const { refund } = await cashier.call('DELETE', `/refund-keys/${key}`);
      expect(outcome(await approving)).toBe(refund ? 'done' : '409 request_withdrawn');
      expect(await credits()).toEqual(refund ? [200_000] : []);
    }
  });
});
