import { randomUUID } from 'node:crypto';
import { addDays, DAY_MS, MINUTE_MS } from '@merchant-payments/core';
import { expect, test } from 'vitest';
import { createMerchant } from '../support/merchant';
import { useSandbox } from '../support/sandbox';

const sandbox = useSandbox();
const detailOf = (person, payment) => person.get(`/transactions/${payment.id}`);
const eventsOf = (detail) => detail.timeline.map((entry) => entry.status);
const reportAgain = (report, fields) => sandbox.report({ ...report, ...fields });

test('a payment keeps the price that its fee was worked out with', async () => {
  const merchant = await createMerchant(sandbox, { price: { ratePermille: 16.5 } });
  const payment = await merchant.pay({ amount: 250_000 });
  const [{ id: branchId }] = merchant.branches;
  const later = {
    branchId,
    method: 'qr',
    ratePermille: 9,
    fixedFee: 0,
    validFrom: addDays(sandbox.today, 1),
  };
  await sandbox.provider.post('/provider/fee-rules', later);
  await sandbox.nextDay();
  expect(await detailOf(merchant.admin, payment)).toMatchObject({
    ratePermille: 16.5,
    fixedFee: 1100,
    fee: 5225,
    net: 244_775,
  });
});

test('the timeline follows a payment from pending to refunded in full', async () => {
  const merchant = await createMerchant(sandbox);
  const payment = await merchant.pay({ status: 'pending' });
  await reportAgain(payment, { status: 'success' });
  await merchant.refund(payment, 200_000);
  expect(await detailOf(merchant.admin, payment)).toMatchObject({ refundable: 300_000, canRefund: true });
  await merchant.refund(payment, 300_000);

  const detail = await detailOf(merchant.admin, payment);
  expect(detail).toMatchObject({ net: 488_900, refundable: 0, refundObstacle: 'not_refundable' });
  expect(detail.timeline).toMatchObject([
    { status: 'pending', at: payment.createdAt },
    { status: 'success' },
    { status: 'partially_refunded', amount: 200_000 },
    { status: 'refunded', amount: 300_000 },
  ]);
});

test('the timeline shows a cancellation, its reversal and a conflicting report', async () => {
  const merchant = await createMerchant(sandbox);
  const payment = await merchant.pay({ status: 'failed', failureCode: 'TIMEOUT' });
  await sandbox.run('auto-cancel');
  expect((await detailOf(merchant.admin, payment)).reversalOrderedAt).not.toBeNull();
  await sandbox.run('bank-calls');
  await reportAgain(payment, { status: 'success', failureCode: undefined });

  const detail = await detailOf(merchant.admin, payment);
  expect(eventsOf(detail)).toEqual(['failed', 'cancelled', 'reversed', 'success']);
  expect(detail.timeline.map((entry) => entry.conflict)).toEqual([undefined, undefined, undefined, true]);
  expect(detail).toMatchObject({
    fee: 0,
    net: 0,
    settlementId: null,
    discrepancies: [{ kind: 'status_mismatch' }],
  });
});

test("the timeline stays in order when the gateway's clock is ahead", async () => {
  const merchant = await createMerchant(sandbox);
  const payment = await merchant.pay({ status: 'pending', createdAt: sandbox.ago(-4 * MINUTE_MS) });
  await reportAgain(payment, { status: 'success' });
  expect((await detailOf(merchant.admin, payment)).timeline).toEqual([
    { status: 'pending', at: payment.createdAt },
    { status: 'success', at: payment.createdAt },
  ]);
});

test('it says why this user cannot refund now', async () => {
  const merchant = await createMerchant(sandbox);
  const obstacleOf = async (payment, person = merchant.admin) => {
    const { canRefund, refundObstacle } = await detailOf(person, payment);
    expect(canRefund).toBe(refundObstacle === null);
    return refundObstacle;
  };
  const payment = await merchant.pay();
  expect(await obstacleOf(payment, await merchant.cashier(0, true))).toBeNull();
  expect(await obstacleOf(payment, await merchant.cashier(0, false))).toBe('forbidden');
  expect(await obstacleOf(await merchant.pay({ status: 'failed' }))).toBe('not_refundable');
  expect(await obstacleOf(await merchant.pay({ createdAt: sandbox.ago(180 * DAY_MS) }))).toBe('too_old');
  expect(await obstacleOf(await merchant.pay({ amount: 999 }))).toBe('too_little_left');
  await merchant.admin.requestRefund(payment, 1000);
  expect(await obstacleOf(payment)).toBe('refund_in_progress');
});

test("other attempts are the branch's payments with exactly that order ID, near in time", async () => {
  const merchant = await createMerchant(sandbox);
  const orderId = 'DH-77';
  const failed = await merchant.pay({ orderId, status: 'failed', createdAt: sandbox.ago(DAY_MS) });
  const payment = await merchant.pay({ orderId, createdAt: sandbox.ago(MINUTE_MS) });
  const again = await merchant.pay({ orderId });
  await merchant.pay({ orderId: 'DH-770' });
  await merchant.pay({ orderId: 'dh-77' });
  await merchant.pay({ orderId, mid: merchant.branches[1].mid });
  await merchant.pay({ orderId, createdAt: sandbox.ago(90 * DAY_MS) });
  const { otherAttempts } = await detailOf(merchant.admin, payment);
  expect(otherAttempts.map((attempt) => attempt.id)).toEqual([again.id, failed.id]);
});

test('it names its payout, and tells late payments and history apart', async () => {
  const merchant = await createMerchant(sandbox, { payoutsFrom: sandbox.today });
  const history = await merchant.pay({ createdAt: sandbox.ago(2 * DAY_MS) });
  const onTime = await merchant.pay();
  await sandbox.nextDay();
  await sandbox.run('close-day');
  const late = await merchant.pay({ createdAt: onTime.createdAt });
  const { settlementId } = await detailOf(merchant.admin, onTime);
  const { paidAt } = await sandbox.provider.post(`/provider/settlements/${settlementId}/paid`, {
    bankRef: 'FT1',
  });

  expect(await detailOf(merchant.admin, history)).toMatchObject({ history: true, settlementId: null });
  expect(await detailOf(merchant.admin, late)).toMatchObject({
    late: true,
    payoutDate: sandbox.today,
    settledAt: null,
  });
  expect(await detailOf(merchant.admin, onTime)).toMatchObject({
    history: false,
    late: false,
    settledAt: paidAt,
    payoutBankRef: 'FT1',
  });
});

test("another branch's or unit's payment looks like one that does not exist", async () => {
  const merchant = await createMerchant(sandbox);
  const payment = await merchant.pay();
  const unknown = await merchant.admin.send('GET', `/transactions/${randomUUID()}`);
  expect(unknown.status).toBe(404);
  for (const person of [await merchant.cashier(1), (await createMerchant(sandbox)).admin])
    expect((await person.send('GET', `/transactions/${payment.id}`)).text).toBe(unknown.text);
});
