import { addDays } from '@merchant-payments/core';
import { expect, test } from 'vitest';
import { vietnamInstant } from '../backend/test/support/sandbox';
import {
  address,
  createMerchant,
  detailPane,
  expectAccessible,
  rows,
  see,
  useBrowser,
  useSandbox,
} from './support/browser';

const sandbox = useSandbox();
const { open } = useBrowser(sandbox);

const written = (day) =>
  new Intl.DateTimeFormat('en-US', { timeZone: 'UTC', day: 'numeric', month: 'short', year: 'numeric' })
    .format(new Date(day))
    .replace(/(\w+) (\d+),/, '$2 $1');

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
  await page.getByRole('radio', { name: 'By method' }).click();
  await see(detailPane(page).getByRole('link', { name: /^QR/ }), fees, { exact: true });
  await expectAccessible(page);
});

test.each(['phone', 'tablet', 'pc'])('on a %s, one tap on a day shows its transactions', async (size) => {
  const merchant = await createMerchant(sandbox);
  const yesterday = addDays(sandbox.today, -1);
  const createdAt = vietnamInstant(yesterday, '12:00:00');
  const paid = await merchant.pay({ orderId: 'DH-paid', createdAt });
  await merchant.pay({ orderId: 'DH-declined', status: 'failed', failureCode: '51', createdAt });
  await merchant.pay({ orderId: 'DH-today' });
  const page = await open('/daily-summary', { as: merchant.admin, size });
  await rows(page)
    .filter({ hasText: written(yesterday) })
    .click();

  const listed = detailPane(page).getByTestId('list-row');
  for (const order of ['DH-paid', 'DH-declined']) await see(listed, order);
  expect(await listed.count()).toBe(2);
  await expectAccessible(page);

  await listed.filter({ hasText: 'DH-paid' }).click();
  await see(detailPane(page), paid.gatewayRef);
  expect(address(page)).toEqual({ path: `/transactions/${paid.id}`, from: yesterday, to: yesterday });
});

test('a day opens its payments and its refunds', async () => {
  const merchant = await createMerchant(sandbox);
  const yesterday = vietnamInstant(addDays(sandbox.today, -1), '12:00:00');
  await merchant.refund(await merchant.pay({ orderId: 'DH-yesterday', createdAt: yesterday }), 200_000);
  await merchant.pay({ orderId: 'DH-today' });
  const page = await open(`/daily-summary/${sandbox.today}`, { as: merchant.admin });
  await see(detailPane(page), '288,900 ₫');
  for (const [button, path, order] of [
    ['See transactions', '/transactions', 'DH-today'],
    ['See refunds', '/refunds', 'DH-yesterday'],
  ]) {
    await detailPane(page).getByRole('link', { name: button }).click();
    await page.waitForURL((url) => url.pathname.startsWith(path));
    await see(rows(page), order);
    await expect.poll(() => rows(page).count()).toBe(1);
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
      await detailPane(page).getByRole('link', { name: 'See transactions' }).click();
      await see(page, `2 payments · Gross ${gross}`);
      for (const time of ['23:59', '00:00']) await see(rows(page), time);
      await see(page.getByTestId('day-heading'), written(day));
      expect(await rows(page).count()).toBe(2);
      await page.goto(`/dashboard?from=${day}&to=${day}`);
      await see(page.getByRole('link', { name: /^Gross/ }), gross);
    }
  },
);
