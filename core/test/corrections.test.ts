import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  afterRefund,
  chargebackRefusal,
  chargebackStatus,
  chargedBackAmount,
  corrected,
  correctionRefusal,
  netDifference,
  paymentNet,
  refundableAmount,
  refundRefusal,
} from '../src';

const PRICE = { ratePermille: 20, fixedFee: 1100 };
const createdAt = '2027-03-01T03:00:00.000Z';
const paid = {
  ...{ status: 'success', amount: 500_000, fee: 11_100, createdAt, hasReversal: false },
  ...{ refundedAmount: 0, refundingAmount: 0, refunds: [], chargebacks: [] },
};

test('25,000,000 corrected to 250,000 books −24,255,000', () => {
  const wrong = { ...paid, amount: 25_000_000, fee: 501_100 };
  expect(netDifference(wrong, corrected(wrong, { amount: 250_000 }, PRICE))).toBe(-24_255_000);
});

test('a payment that was both refunded and charged back can be raised, and not lowered', () => {
  const chargebacks = [{ amount: 500_000, response: null, outcome: 'lost' }];
  const twice = { ...paid, status: 'refunded', refundedAmount: 500_000, chargebacks };
  expect(correctionRefusal(twice, { amount: 500_001 })).toBeUndefined();
  expect(correctionRefusal(twice, { amount: 499_999 })).toMatchObject({ code: 'below_given_back' });
});

test.each([
  [{}, '2027-03-08', 'open'],
  [{}, '2027-03-09', 'unanswered'],
  [{ response: 'contested' }, '2027-03-09', 'contested'],
  [{ response: 'accepted', outcome: 'won' }, '2027-03-01', 'won'],
])('a chargeback due on 8 March with %j is, on %s, %s', (fields, today, status) => {
  const chargeback = { amount: 1, response: null, outcome: null, respondBy: '2027-03-08', ...fields };
  expect(chargebackStatus(chargeback, today)).toBe(status);
});

test('whatever is allowed, in any order, keeps a payment whole and its differences adding up', () => {
  const amount = fc.integer({ min: 1000, max: 600_000 });
  const step = fc.oneof(
    fc.record({ refund: amount }),
    fc.record({ chargeback: amount, outcome: fc.constantFrom(null, 'won', 'lost') }),
    fc.record({
      correction: fc.oneof(
        fc.record({ amount }),
        fc.record({ status: fc.constantFrom('success', 'cancelled') }),
      ),
    }),
  );
  const holds = (steps) => {
    let [payment, booked] = [paid, paymentNet(paid)];
    for (const { refund, chargeback, outcome, correction } of steps) {
      if (refund && !refundRefusal(payment, refund, new Date(createdAt))) {
        payment = { ...payment, ...afterRefund(payment, refund) };
        expect(payment.refundedAmount + chargedBackAmount(payment.chargebacks)).toBeLessThanOrEqual(
          payment.amount,
        );
      }
      if (chargeback && !chargebackRefusal(payment, chargeback))
        payment = {
          ...payment,
          chargebacks: [...payment.chargebacks, { amount: chargeback, response: null, outcome }],
        };
      if (correction && !correctionRefusal(payment, correction)) {
        const after = corrected(payment, correction, PRICE);
        booked += netDifference(payment, after);
        payment = { ...payment, ...after };
      }
      const held = payment.status === 'cancelled' ? 0 : payment.amount;
      expect(Math.max(payment.refundedAmount, chargedBackAmount(payment.chargebacks))).toBeLessThanOrEqual(
        held,
      );
      expect(payment.status === 'refunded').toBe(payment.refundedAmount === payment.amount);
      expect(refundableAmount(payment)).toBeGreaterThanOrEqual(0);
      expect(booked).toBe(held && held - Math.floor((held * 20 + 500) / 1000) - 1100);
    }
  };
  fc.assert(fc.property(fc.array(step, { maxLength: 12 }), holds), { seed: 18 });
});
