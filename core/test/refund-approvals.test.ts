import fc from 'fast-check';
import { expect, test } from 'vitest';
import { approverObstacle, limitCovers, limitLeft, reasonLength, requestRefusal, ROLES } from '../src';

const SEEDED = { seed: 17 };
const amounts = fc.integer({ min: 1000, max: 1_000_000 });

test('whatever is requested, no more than the limit goes through alone, and nothing that fits is held back', () => {
  const spend = (limit, requests) => {
    let used = 0;
    for (const amount of requests) {
      const isAlone = limitCovers(limitLeft(limit, used), amount);
      expect(isAlone).toBe(used + amount <= limit);
      if (isAlone) used += amount;
    }
  };
  fc.assert(fc.property(fc.nat(3_000_000), fc.array(amounts), spend), SEEDED);
  expect([limitLeft(null, 5000), limitLeft(1000, 5000)]).toEqual([null, 0]);
});

test('an approver is an active second person who may refund that branch and that amount', () => {
  const users = fc.record({
    id: fc.constantFrom('requester', 'colleague'),
    role: fc.constantFrom(...ROLES),
    branchId: fc.constantFrom(null, 'here', 'elsewhere'),
    canRefund: fc.boolean(),
    active: fc.boolean(),
    refundLimit: fc.constantFrom(null, 0, 199_999, 200_000),
  });
  const check = (user) => {
    const hasRight = user.role === 'hq_admin' || (user.role === 'branch_user' && user.canRefund);
    const isFit = user.active && user.branchId !== 'elsewhere' && [null, 200_000].includes(user.refundLimit);
    const obstacle = approverObstacle(user, { requestedBy: 'requester', branchId: 'here', amount: 200_000 });
    expect(obstacle === undefined).toBe(hasRight && isFit && user.id === 'colleague');
  };
  fc.assert(fc.property(users, check), { ...SEEDED, numRuns: 2000 });
});

test('a payment that is not as it was seen is refused for that, whatever else is wrong', () => {
  const createdAt = '2027-03-01T03:00:00.000Z';
  const payment = {
    status: 'refunded',
    amount: 5000,
    refundedAmount: 5000,
    createdAt,
    refunds: [],
    chargebacks: [],
  };
  const codeOf = (refundedAmountSeen) =>
    requestRefusal(payment, { amount: 1000, refundedAmountSeen }, new Date(createdAt)).code;
  expect([0, 5000, undefined].map(codeOf)).toEqual(['payment_changed', 'not_refundable', 'not_refundable']);
});

test.each([
  ['\u200b'.repeat(5), 0],
  ['Đổi ý'.normalize('NFD'), 5],
  [`Goods${'\u200b'.repeat(200)}`, 205],
])('the reason %j has a length of %i', (reason, length) => {
  expect(reasonLength(reason)).toBe(length);
});
