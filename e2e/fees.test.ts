import { addDays } from '@merchant-payments/core';
import { expect, test } from 'vitest';
import { createMerchant, expectAccessible, see, text, useBrowser, useSandbox } from './support/browser';

const sandbox = useSandbox();
const { open } = useBrowser(sandbox);

function addQrRule(branch, ratePermille, fixedFee, inDays) {
  const rule = { branchId: branch.id, method: 'qr', ratePermille, fixedFee };
  return sandbox.provider.post('/provider/fee-rules', { ...rule, validFrom: addDays(sandbox.today, inDays) });
}

test('it shows the price in force, coming and past, and works out a fee', async () => {
  const merchant = await createMerchant(sandbox);
  for (const branch of merchant.branches) {
    await addQrRule(branch, 16.5, 0, 0);
    await addQrRule(branch, 9, 500, 1);
  }
  const page = await open('/fees', { as: merchant.admin, size: 'phone' });
  await page.getByRole('heading', { name: 'The same at every branch' }).waitFor();
  const qr = page.getByRole('group', { name: 'QR' });
  for (const words of ['1.65% · In force since', '9‰ + 500 ₫', 'Coming']) await see(qr, words);
  expect(await text(qr, '20‰').count()).toBe(0);
  await qr.getByRole('button', { name: /past prices/ }).click();
  await see(qr, '20‰ + 1,100 ₫');

  await page.getByLabel('Try an amount').fill('200.000');
  await see(qr, '200,000 × 16.5‰ = 3,300');
  await see(qr, 'You receive 196,700 ₫');
  await expectAccessible(page);
});

test('branches with different prices are listed apart', async () => {
  const merchant = await createMerchant(sandbox);
  await addQrRule(merchant.branches[1], 5, 0, -1);
  const page = await open('/fees', { as: merchant.admin });
  for (const { name } of merchant.branches) await page.getByRole('heading', { name }).waitFor();
  expect(await page.getByRole('group', { name: 'QR' }).count()).toBe(2);
});
