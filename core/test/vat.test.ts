import fc from 'fast-check';
import { expect, test } from 'vitest';
import { feeVatOf, MAX_PAYMENT_AMOUNT } from '../src';

fc.configureGlobal({ seed: 20270106, numRuns: 2000 });

test.each([
  [6100, 10, 555],
  [6100, 8, 452],
  [6100, 0, 0],
  [6100, null, 0],
  [21, 100, 10],
])('a fee of %i at %s%% includes %i of VAT', (fee, vatPercent, vat) => {
  expect(feeVatOf(fee, vatPercent)).toBe(vat);
});

test('the fee before VAT is the nearest dong to the exact fraction, with halves going up', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 2 * MAX_PAYMENT_AMOUNT }), fc.nat(10_000), (fee, hundredths) => {
      const divisor = BigInt(10_000 + hundredths);
      const beforeVat = (BigInt(fee) * 20_000n + divisor) / (2n * divisor);
      expect(feeVatOf(fee, hundredths / 100)).toBe(fee - Number(beforeVat));
    }),
  );
});
