import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { useSandboxWithBank } from './support/bank';
import { createMerchant } from './support/merchant';

const { sandbox, bank } = useSandboxWithBank();
let merchant, admin, cashier;
beforeAll(async () => {
  merchant = await createMerchant(sandbox);
  [admin, cashier] = [merchant.admin, await merchant.cashier(0, true)];
});

const outcome = ({ status, code }) => (code ? `${status} ${code}` : 'done');
const withdraw = async (user, key) =>
  (await user.call('DELETE', `/refund-keys/${encodeURIComponent(key)}`)).refund;

describe('a person confirms what they saw', () => {
  test('which is checked after a repeated key and before the other limits', async () => {
    const [payment, key] = [await merchant.pay(), randomUUID()];
    const first = await admin.requestRefund(payment, 500_000, { key, refundedAmountSeen: 0 });
    await sandbox.run('bank-calls');
    const repeat = await admin.requestRefund(payment, 500_000, { key, refundedAmountSeen: 0 });
    expect(repeat.body.id).toBe(first.body.id);
    const { status, body } = await cashier.requestRefund(payment, 500_000, { refundedAmountSeen: 0 });
    expect([status, body.error]).toMatchObject([409, { code: 'payment_changed', refundedAmount: 500_000 }]);
  });

  test('and the database itself holds them to it', async () => {
    const { id } = await merchant.refund(await merchant.pay(), 1000);
    const another = `
      insert into refunds (id, unit_id, branch_id, payment_id, amount, reason, requested_by, idempotency_key,
        status, day, created_at, updated_at, next_attempt_at, refunded_amount_seen)
      select gen_random_uuid(), unit_id, branch_id, payment_id, amount, reason, requested_by, 'another',
        'requested', day, created_at, updated_at, updated_at, 0
      from refunds where id = $1`;
    await expect(sandbox.sql(another, [id])).rejects.toThrow('not as its requester saw it');
  });

  test('so colleagues who saw the same make one refund, however fast the bank is', async () => {
    const payment = await merchant.pay();
    let isRequesting = true;
    const answering = (async () => {
      while (isRequesting) await sandbox.run('bank-calls');
    })();
    const replies = await Promise.all(
      Array.from({ length: 24 }, (_, index) =>
        (index % 2 ? admin : cashier).requestRefund(payment, 10_000, { refundedAmountSeen: 0 }),
      ),
    );
    isRequesting = false;
    await answering;
    await sandbox.run('bank-calls');
    expect(bank.creditsFor(payment)).toEqual([10_000]);
    const others = replies.map(outcome).filter((one) => !/payment_changed|refund_in_progress/.test(one));
    expect(others).toEqual(['done']);
  });
});

describe('withdrawing a key', () => {
  test('is final for its user alone, and harmless to repeat', async () => {
    const [payment, key] = [await merchant.pay(), `a/b?c ${'é'.repeat(190)}`];
    expect([await withdraw(cashier, key), await withdraw(cashier, key)]).toEqual([null, null]);
    expect(outcome(await cashier.requestRefund(payment, 1000, { key }))).toBe('409 request_withdrawn');
    expect(outcome(await cashier.askForApproval(payment, 1000, { key }))).toBe('409 request_withdrawn');
    const { body: refund } = await admin.requestRefund(payment, 1000, { key });
    expect([await withdraw(admin, key), await withdraw(cashier, key)]).toEqual([refund, null]);
  });

  test('gives the refund to a user who has since lost the permission and the branch', async () => {
    const [user, key] = [await merchant.cashier(0, true), randomUUID()];
    const { body: refund } = await user.requestRefund(await merchant.pay(), 1000, { key });
    await admin.call('PATCH', `/users/${user.id}`, { canRefund: false, branchId: merchant.branches[1].id });
    expect(await withdraw(user, key)).toEqual(refund);
  });

  test('beside its own request always tells what the bank then gets', async () => {
    for (let delay = 0; delay < 120; delay += 6) {
      const [payment, key] = [await merchant.pay(), randomUUID()];
      const requesting = cashier.requestRefund(payment, 1000, { key });
      await new Promise((resolve) => setTimeout(resolve, delay));
      const refund = await withdraw(cashier, key);
      expect(outcome(await requesting)).toBe(refund ? 'done' : '409 request_withdrawn');
      await sandbox.run('bank-calls');
      expect(bank.creditsFor(payment)).toEqual(refund ? [1000] : []);
    }
  });
});

test.each(['\u200b'.repeat(5), 'ab\u2060\u00ad\ufeff', '\u3164'.repeat(9), '\u200b     \u200b'])(
  'a reason must be seen: %j is refused',
  async (reason) => {
    const { body } = await admin.requestRefund(await merchant.pay(), 1000, { reason });
    expect(body.error).toMatchObject({ code: 'invalid_request', field: 'reason' });
  },
);

test('a wrong password says how near the lock is', async () => {
  const [user, payment] = [await merchant.cashier(0, true), await merchant.pay()];
  const errors = [];
  for (let tries = 0; tries < 5; tries++)
    errors.push((await user.requestRefund(payment, 1000, { password: 'not-the-password' })).body.error);
  expect(errors.map((error) => error.attemptsLeft)).toEqual([4, 3, 2, 1, 0]);
  expect(errors[3].message).toContain('1 more wrong try locks your account for 15 minutes');
  expect(errors[4].message).toContain('now locked');
});

describe('finding refunds', () => {
  let own, lan, refunds;
  const ORDERS = ['HD-12', 'Đơn HÀNG Tết-12', 'HD-123', '50%_off', 'HD-1234'];
  beforeAll(async () => {
    own = await createMerchant(sandbox);
    lan = await own.invite({
      role: 'branch_user',
      branchId: own.branches[0].id,
      canRefund: true,
      name: 'Lan',
    });
    for (const [index, orderId] of ORDERS.entries()) {
      const card = index === 0 ? '9704361234567788' : undefined;
      const payment = await own.pay({
        orderId,
        gatewayRef: `GW-${'PQRST'[index]}X`,
        method: 'atm_domestic',
        card,
      });
      const status = ['succeeded', 'succeeded', 'succeeded', 'failed', 'processing'][index];
      bank.answer(payment, { status, bankRef: `Ft-${'VWXYZ'[index]}` });
      await (index === 1 ? own.admin : lan).requestRefund(payment, (index + 1) * 10_000);
      await sandbox.run('bank-calls');
    }
    refunds = (query, user = own.admin) => user.list('/refunds', { limit: 1, ...query });
  });

  test.each([
    [' hd-12 ', ['HD-12', 'HD-1234', 'HD-123']],
    ['don hang tet', ['Đơn HÀNG Tết-12']],
    ['HÀNG'.normalize('NFD'), ['Đơn HÀNG Tết-12']],
    ['w-r', ['HD-123']],
    ['fT-w', ['Đơn HÀNG Tết-12']],
    ['%_', ['50%_off']],
    ['HD_12', []],
    ['7788', ['HD-12']],
    ['30.000', ['HD-123']],
  ])('%j finds %j', async (q, orders) => {
    expect((await refunds({ q })).map((refund) => refund.orderId)).toEqual(orders);
    expect((await own.admin.get('/refunds/totals', { q })).count).toBe(orders.length);
  });

  test('nothing is found in another unit or branch', async () => {
    expect(await refunds({ q: 'Tết' }, admin)).toEqual([]);
    expect(await refunds({ q: 'Tết' }, await own.cashier(1))).toEqual([]);
  });

  test('they are filtered and totalled by requester', async () => {
    expect(await own.admin.get('/refunds/totals')).toMatchObject({
      count: 5,
      refunded: 60_000,
      inProgress: 50_000,
      requesters: [
        { id: lan.id, name: 'Lan', count: 4, refunded: 40_000, inProgress: 50_000 },
        { name: 'Quản trị viên', count: 1, refunded: 20_000, inProgress: 0 },
      ],
    });
    expect(await refunds({ requestedBy: lan.id })).toHaveLength(4);
    expect(await refunds({ requestedBy: lan.id, status: 'open' })).toMatchObject([{ orderId: 'HD-1234' }]);
  });
});
