import { addDays } from '@merchant-payments/core';
import { expect, test } from 'vitest';
import { vietnamInstant } from '../backend/test/support/sandbox';
import { createMerchant, expectAccessible, rows, see, useBrowser, useSandbox } from './support/browser';

const sandbox = useSandbox();
const { open } = useBrowser(sandbox);

const paneOf = (page) => page.getByTestId('detail-pane').filter({ visible: true });
const MONTHS = 'JanFebMarAprMayJunJulAugSepOctNovDec';
const written = (day) =>
  `${Number(day.slice(8))} ${MONTHS.substr(day.slice(5, 7) * 3 - 3, 3)} ${day.slice(0, 4)}`;

test.each([
  [100_001, '3,000 ₫'],
  [100_100, '3,004 ₫'],
])('check 3: two payments of %i at 15‰ have fees of %s, rounded one by one', async (amount, fees) => {
  const merchant = await createMerchant(sandbox, { price: { ratePermille: 15, fixedFee: 0 } });
  await merchant.pay({ amount });
  await merchant.pay({ amount });
  const page = await open('/daily-summary', { as: merchant.admin, size: 'phone' });
  await see(rows(page), fees, { exact: true });
  await rows(page).click();
  await see(paneOf(page).getByRole('link', { name: /^QR/ }), fees, { exact: true });
  await expectAccessible(page);
});

test('a day opens its payments and its refunds', async () => {
  const merchant = await createMerchant(sandbox);
  const yesterday = vietnamInstant(addDays(sandbox.today, -1), '12:00:00');
  await merchant.refund(await merchant.pay({ orderId: 'DH-yesterday', createdAt: yesterday }), 200_000);
  await merchant.pay({ orderId: 'DH-today' });
  const page = await open(`/daily-summary/${sandbox.today}`, { as: merchant.admin });
  await see(paneOf(page), '288,900 ₫');
  for (const [button, path, order] of [
    ['Transactions', '/transactions', 'DH-today'],
    ['Refunds', '/refunds', 'DH-yesterday'],
  ]) {
    await paneOf(page).getByRole('link', { name: button, exact: true }).click();
    await see(rows(page), order);
    expect(await rows(page).count()).toBe(1);
    expect(new URL(page.url()).pathname).toBe(path);
    await page.goBack();
  }
});

// The server is in São Paulo.
test.each(['America/Los_Angeles', 'Pacific/Kiritimati'])(
  'in %s, the list, dashboard and daily summary agree on every day',
  async (timezoneId) => {
    const merchant = await createMerchant(sandbox);
    const days = [
      { day: addDays(sandbox.today, -1), first: 100_000, last: 10_000, gross: '110,000 ₫' },
      { day: addDays(sandbox.today, -2), first: 200_000, last: 20_000, gross: '220,000 ₫' },
      { day: addDays(sandbox.today, -3), first: 400_000, last: 40_000, gross: '440,000 ₫' },
    ];
    for (const { day, first, last } of days) {
      await merchant.pay({ amount: first, createdAt: vietnamInstant(day, '00:00:00') });
      await merchant.pay({ amount: last, createdAt: vietnamInstant(day, '23:59:59') });
    }
    const page = await open('/daily-summary', { as: merchant.admin, timezoneId });
    for (const { day, gross } of days) {
      await page.goto('/daily-summary');
      const row = rows(page).filter({ hasText: written(day) });
      await see(row, gross, { exact: true });
      await row.click();
      await paneOf(page).getByRole('link', { name: 'Transactions', exact: true }).click();
      await see(page, `2 payments · Gross ${gross}`);
      await see(rows(page), '23:59');
      expect(await rows(page).allInnerTexts()).toEqual(
        ['23:59', '00:00'].map((time) => expect.stringContaining(`${time}\n${written(day)}`)),
      );
      await page.goto(`/dashboard?from=${day}&to=${day}`);
      await see(page.getByRole('link', { name: /^Gross/ }), gross);
    }
  },
);
