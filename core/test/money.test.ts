import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  feeFor,
  formatMoney,
  isValidRate,
  LANGUAGES,
  MAX_PAYMENT_AMOUNT,
  parseAmount,
  sumMoney,
} from '../src';

fc.configureGlobal({ seed: 20270106, numRuns: 2000 });
const anyAmount = fc.integer({ min: 1, max: MAX_PAYMENT_AMOUNT });

test.each([
  [250_000, 20, 1100, 6100],
  [100_001, 15, 0, 1500],
  [100_100, 15, 0, 1502],
  [100_300, 15, 0, 1505],
  [1500, 9, 0, 14],
  [500_000, 16.5, 0, 8250],
  [500, 20, 1100, 1110],
  [MAX_PAYMENT_AMOUNT, 1000, 0, MAX_PAYMENT_AMOUNT],
])('%i at %d‰ + %i costs %i', (amount, ratePermille, fixedFee, fee) => {
  expect(feeFor(amount, { ratePermille, fixedFee })).toBe(fee);
});

test('a fee is the nearest dong to the exact fraction, with halves going up', () => {
  fc.assert(
    fc.property(
      anyAmount,
      fc.integer({ min: 0, max: 100_000 }),
      fc.nat(1e6),
      (amount, hundredths, fixedFee) => {
        const ratePermille = Number(
          `${Math.floor(hundredths / 100)}.${String(hundredths % 100).padStart(2, '0')}`,
        );
        const rounded = BigInt(feeFor(amount, { ratePermille, fixedFee }) - fixedFee);
        const excess = rounded * 100_000n - BigInt(amount) * BigInt(hundredths);
        expect(isValidRate(ratePermille)).toBe(true);
        expect(excess > -50_000n && excess <= 50_000n).toBe(true);
      },
    ),
  );
});

test.each([-0.01, 1000.01, 16.555, NaN])('%d is not a rate', (rate) => expect(isValidRate(rate)).toBe(false));

test('a sum is exact or an error, even when it passes the limit on the way', () => {
  expect(sumMoney([Number.MAX_SAFE_INTEGER, 2, -3])).toBe(Number.MAX_SAFE_INTEGER - 1);
  expect(() => sumMoney([Number.MAX_SAFE_INTEGER, 2])).toThrow('too large');
});

test.each([
  ['200000', 200_000],
  ['200.000', 200_000],
  ['200,000', 200_000],
  [' 1 234 567 ', 1_234_567],
  ['20.000 ₫', 20_000],
  ['20.000đ', 20_000],
  ['VND 20,000', 20_000],
  ['2,500,000.00', 2_500_000],
  ['2.500.000,00', 2_500_000],
  ['-5.000', -5000],
  ['(5,000)', -5000],
])('%j reads as %i', (text, amount) => expect(parseAmount(text)).toBe(amount));

test.each([
  '',
  '12.5',
  '1,000.50',
  '1.000.00',
  '1,23,456',
  '1.000,000',
  '0.500',
  '1e6',
  '1.4E+15',
  '9'.repeat(17),
])('%j is not a certain amount', (text) => expect(parseAmount(text)).toBeUndefined());

test('an amount reads back as it is shown, in either language', () => {
  fc.assert(
    fc.property(
      anyAmount,
      fc.constantFrom(1, -1),
      fc.constantFrom(...LANGUAGES),
      (amount, sign, language) => {
        expect(parseAmount(formatMoney(sign * amount, language))).toBe(sign * amount);
      },
    ),
  );
});
