import { addDays, MINUTE_MS } from '@merchant-payments/core';
import { expect, test } from 'vitest';
import { vietnamInstant } from '../backend/test/support/sandbox';
import {
  address,
  createMerchant,
  expectAccessible,
  rows,
  see,
  useBrowser,
  useSandbox,
  visit,
} from './support/browser';

const sandbox = useSandbox();
const { open } = useBrowser(sandbox);

const tile = (page, name: string) => page.getByTestId(`tile-${name}`);
const shows = (page, name: string, figure: string) => see(tile(page, name), figure, { exact: true });
const daysAgo = (count: number, time = '12:00:00') => vietnamInstant(addDays(sandbox.today, -count), time);

test('check 1: a new unit has no transactions, and every tile shows 0', async () => {
  const merchant = await createMerchant(sandbox);
  const page = await open('/dashboard', { as: merchant.admin, size: 'phone' });
  await see(page, 'No transactions in this period');
  for (const name of ['gross', 'fees', 'refunds', 'net']) await shows(page, name, '0 ₫');
  for (const name of ['success', 'failed', 'cancelled']) await shows(page, name, '0');
  await shows(page, 'rate', '–');
  await see(page.getByTestId('attention'), 'Nothing right now');
  await see(page, 'No day has been checked in full yet');
  await expectAccessible(page);
});

test('check 4: a payment pending for 16 minutes is cancelled, and is not revenue', async () => {
  const merchant = await createMerchant(sandbox);
  await merchant.pay({ amount: 250_000 });
  await merchant.pay({ amount: 900_000, status: 'pending', createdAt: sandbox.ago(16 * MINUTE_MS) });
  const page = await open('/dashboard', { as: merchant.admin });
  await shows(page, 'pending', '1');

  await sandbox.run('auto-cancel');
  await shows(page, 'cancelled', '1');
  await shows(page, 'pending', '0');
  await shows(page, 'gross', '250,000 ₫');
  await shows(page, 'net', '243,900 ₫');
  await shows(page, 'rate', '50%');
});

test('the period and branch change the figures, and survive a reload', async () => {
  const merchant = await createMerchant(sandbox);
  await merchant.pay({ amount: 100_000, createdAt: daysAgo(7, '23:59:59') });
  await merchant.pay({ amount: 120_000, createdAt: daysAgo(6, '00:00:00') });
  await merchant.pay({ amount: 30_000, mid: merchant.branches[1].mid });
  const page = await open('/dashboard', { as: merchant.admin });
  await shows(page, 'gross', '250,000 ₫');

  await page.getByRole('button', { name: /^Period/ }).click();
  await page.getByRole('dialog', { name: 'Period' }).waitFor();
  await expectAccessible(page);
  await page.getByRole('menuitem', { name: '7 days' }).click();
  await shows(page, 'gross', '150,000 ₫');

  await page.getByRole('button', { name: /^Branch/ }).click();
  await page.getByRole('menuitem', { name: 'Cầu Giấy' }).click();
  await shows(page, 'gross', '30,000 ₫');
  await page.reload();
  await shows(page, 'gross', '30,000 ₫');
  expect(address(page)).toEqual({
    path: '/dashboard',
    period: '7-days',
    scope: merchant.branches[1].id,
  });
});

test('a day that is not over is never compared with a whole one', async () => {
  const merchant = await createMerchant(sandbox);
  for (const [day, amount] of [
    [8, 100_000],
    [7, 900_000],
    [1, 150_000],
  ])
    await merchant.pay({ amount, createdAt: daysAgo(day) });
  await merchant.pay({ amount: 30_000 });
  const page = await open('/dashboard?period=7-days', { as: merchant.admin });
  await shows(page, 'gross', 'Up 50%');
  await see(tile(page, 'net'), 'not counting today');
  await page.goto('/dashboard?period=today');
  await shows(page, 'gross', 'Yesterday 150,000 ₫');
  await page.goto(`/dashboard?from=${addDays(sandbox.today, -6)}&to=${addDays(sandbox.today, -1)}`);
  await shows(page, 'gross', 'Down 85%');
});

test('the calendar picks the days that were pressed, whatever the zone of the device', async () => {
  const merchant = await createMerchant(sandbox);
  const page = await open('/dashboard?from=2026-03-02&to=2026-03-03', { as: merchant.admin, size: 'phone' });
  await page.getByRole('button', { name: /^Period/ }).click();
  await page.getByRole('menuitem', { name: 'Custom' }).click();
  const calendar = page.getByRole('dialog', { name: 'Period' });
  await calendar.getByRole('button', { name: '10', exact: true }).click();
  await calendar.getByRole('button', { name: '20', exact: true }).click();
  await expectAccessible(page);
  await calendar.getByRole('button', { name: 'Done' }).click();
  await expect.poll(() => address(page)).toMatchObject({ from: '2026-03-10', to: '2026-03-20' });
});

test('the chart gives a day under the mouse or a finger, and as text', async () => {
  const merchant = await createMerchant(sandbox);
  await merchant.pay({ amount: 111_000, createdAt: daysAgo(29) });
  await merchant.pay({ amount: 222_000 });
  const page = await open('/dashboard', { as: merchant.admin, hasTouch: true });
  const chart = page.getByTestId('revenue-chart');
  const day = page.getByTestId('day-revenue');
  await see(day, '222,000 ₫');
  await chart.hover({ position: { x: 50, y: 80 } });
  await see(day, '111,000 ₫');
  await chart.tap({ position: { x: 300, y: 80 } });
  await see(day, '0 ₫', { exact: true });

  await page.getByRole('button', { name: 'Figures' }).click();
  await expect.poll(() => day.count()).toBe(30);
  await see(day.last(), '111,000 ₫');
});

test('a figure opens the rows that add up to it', async () => {
  const merchant = await createMerchant(sandbox);
  await merchant.refund(await merchant.pay({ amount: 500_000, orderId: 'REFUNDED' }), 200_000);
  await merchant.pay({ amount: 70_000, method: 'ewallet', orderId: 'WALLET' });
  await merchant.pay({ status: 'failed', failureCode: '51', orderId: 'DECLINED' });
  await merchant.pay({ createdAt: daysAgo(30), orderId: 'TOO-OLD' });
  const page = await open('/dashboard', { as: merchant.admin });
  const listed = async () =>
    (await rows(page).allInnerTexts()).map((row) => /REFUNDED|WALLET|DECLINED|TOO-OLD/.exec(row)?.[0]).sort();
  await shows(page, 'gross', '570,000 ₫');

  for (const [link, orders] of [
    [tile(page, 'gross'), ['REFUNDED', 'WALLET']],
    [tile(page, 'failed'), ['DECLINED']],
    [tile(page, 'refunds'), ['REFUNDED']],
    [page.getByRole('link', { name: /E-wallet/ }), ['WALLET']],
  ]) {
    await link.click();
    await expect.poll(listed).toEqual(orders);
    await page.goBack();
  }
});

test('Needs attention does not say "nothing" while a part of it is unknown', async () => {
  const page = await open('/fees', { as: (await createMerchant(sandbox)).admin });
  await page.route('**/api/chargebacks/summary*', (route) => route.abort());
  await visit(page, 'Dashboard');
  await see(page.getByTestId('attention'), 'This list could not be loaded in full');
  expect(await page.getByText('Nothing right now').count()).toBe(0);
});

test('the next payout, a discrepancy and a held payout each lead to their screen', async () => {
  const merchant = await createMerchant(sandbox);
  const failed = await merchant.pay({ status: 'failed', amount: 80_000 });
  await sandbox.report({ ...failed, id: undefined, status: 'success' });
  await merchant.pay({ amount: 250_000 });
  const adjustment = { branchId: merchant.branches[1].id, amount: -300_000, reason: 'Wrong rate' };
  await sandbox.provider.post('/provider/adjustments', adjustment, { 'idempotency-key': merchant.id });
  await sandbox.nextDay();
  await sandbox.run('close-day');
  const page = await open('/dashboard', { as: merchant.admin });

  for (const [name, path] of [
    [/Next payout.*243,900/, /^\/payouts\/.+/],
    [/1 payout is held.*−300,000/, /^\/payouts\/.+/],
    [/1 open discrepancy.*80,000/, /^\/reconciliation$/],
  ]) {
    await page.getByRole('link', { name }).click();
    await expect.poll(() => address(page).path).toMatch(path);
    await page.goBack();
  }
  await expect.poll(() => page.getByTestId('attention').getByRole('link').count()).toBe(2);
});
