import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  afterRefund,
  DAY_MS,
  MAX_PAYMENT_AMOUNT,
  refundableAmount,
  refundObstacle,
  refundRefusal,
} from '../src';

const createdAt = '2027-03-01T03:00:00.000Z';
const paid = {
  status: 'success',
  amount: 500_000,
  refundedAmount: 0,
  createdAt,
  refunds: [],
  chargebacks: [],
};
const after = (durationMs) => new Date(Date.parse(createdAt) + durationMs);

test('a payment can be refunded until the last millisecond of its 180th day', () => {
  expect(refundObstacle(paid, after(180 * DAY_MS - 1))).toBeUndefined();
  expect(refundObstacle(paid, after(180 * DAY_MS))).toBe('too_old');
});

test.each([
  [{ status: 'pending' }, 'not_refundable'],
  [{ status: 'failed' }, 'not_refundable'],
  [{ status: 'cancelled' }, 'not_refundable'],
  [{ status: 'refunded', refundedAmount: 500_000 }, 'not_refundable'],
  [{ refunds: [{ status: 'requested' }] }, 'refund_in_progress'],
  [{ refunds: [{ status: 'failed' }, { status: 'processing' }] }, 'refund_in_progress'],
  [{ refunds: [{ status: 'failed' }] }, undefined],
  [{ status: 'partially_refunded', refundedAmount: 499_001 }, 'too_little_left'],
  [{ status: 'partially_refunded', refundedAmount: 499_000 }, undefined],
])('%j has the obstacle %s', (fields, obstacle) => {
  expect(refundObstacle({ ...paid, ...fields }, after(0))).toBe(obstacle);
});

test('whatever is asked, exactly the refunds that fit are taken', () => {
  const amounts = fc.oneof(
    fc.integer({ min: 1000, max: 1004 }),
    fc.integer({ min: 1000, max: MAX_PAYMENT_AMOUNT }),
  );
  const property = fc.property(amounts, fc.array(amounts), (amount, requests) => {
    let payment = { ...paid, amount };
    let left = BigInt(amount);
    for (const request of requests) {
      const fits = BigInt(request) <= left;
      expect(refundRefusal(payment, request, after(0)) === undefined).toBe(fits);
      if (!fits) continue;
      payment = { ...payment, ...afterRefund(payment, request) };
      left -= BigInt(request);
      expect(BigInt(refundableAmount(payment))).toBe(left);
      expect(payment.status).toBe(left === 0n ? 'refunded' : 'partially_refunded');
    }
  });
  fc.assert(property, { seed: 4 });
});
