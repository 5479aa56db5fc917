import { DAY_MS, MINUTE_MS } from '@merchant-payments/core';
import type { Page } from 'playwright-core';
import { describe, expect, test } from 'vitest';
import {
  createMerchant,
  detailPane,
  rows,
  screenshot,
  see,
  signIn,
  text,
  useBrowser,
  useSandbox,
  visit,
} from './support/browser';
import { cutSocket, holdBack, stored } from './support/line';
import { choosePeriod } from './support/filters';

const sandbox = useSandbox();
const { open } = useBrowser(sandbox);

const gross = (page) => page.getByTestId('tile-gross');

test('a payment that came during a search is listed once the search is cleared', async () => {
  const merchant = await createMerchant(sandbox);
  await merchant.pay({ orderId: 'DH-SOUGHT' });
  const page = await open('/transactions', { as: merchant.admin });
  await see(rows(page), 'DH-SOUGHT');
  const search = () => page.waitForResponse(/transactions\?.*q=DH-SOUGHT/);
  await Promise.all([search(), page.getByRole('searchbox').fill('DH-SOUGHT')]);
  await Promise.all([search(), merchant.pay({ orderId: 'DH-NEW' })]);
  // The unit falls quiet, so that no later announcement mends the list.
  await page.waitForTimeout(4000);
  await rows(page).first().click();
  await see(detailPane(page), 'Gateway reference');
  await page.getByRole('searchbox').fill('');
  await see(rows(page), 'DH-NEW');
});

test('on a slow line, no figure stands under another period or branch than its own', async () => {
  const merchant = await createMerchant(sandbox);
  await merchant.pay({ amount: 250_000 });
  const page = await open('/dashboard', { as: merchant.admin });
  await see(gross(page), '250,000 ₫');
  const dashboard = await holdBack(page, '**/api/dashboard?*');
  await choosePeriod(page, 'Yesterday');
  expect(await text(page, /250,000/).count()).toBe(0);
  await screenshot(page, 'dashboard-loading');
  dashboard.release();
  await see(page, 'No transactions in this period');

  await visit(page, 'Daily summary');
  await see(rows(page), '243,900');
  await holdBack(page, '**/api/daily-summary?*');
  await page.getByRole('button', { name: /^Branch/ }).click();
  await page.getByRole('menuitem', { name: 'Cầu Giấy' }).click();
  await page.getByRole('button', { name: /^Branch.*Cầu Giấy/ }).waitFor();
  expect(await text(page, /250,000|243,900/).count()).toBe(0);
});

test('figures whose reload fails or is slow say how old they are', async () => {
  const merchant = await createMerchant(sandbox);
  await merchant.pay({ amount: 250_000 });
  const page = await open('/dashboard', { as: merchant.admin });
  await see(gross(page), '250,000 ₫');
  await page.route('**/api/dashboard?*', (route) => route.fulfill({ status: 500, json: {} }));
  await merchant.pay({ amount: 50_000 });
  await see(page, /^Not up to date, as of \d\d:\d\d$/);
  await screenshot(page, 'dashboard-behind');
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Refresh' }).click();
  await see(gross(page), '300,000 ₫');
  expect(await text(page, /as of/).count()).toBe(0);

  await visit(page, 'Fee rules');
  await sandbox.advance(2 * MINUTE_MS);
  await page.clock.setSystemTime(sandbox.now);
  await holdBack(page, '**/api/dashboard?*');
  await visit(page, 'Dashboard');
  await see(page, /^Updating, as of \d\d:\d\d$/);
});

describe('with no socket', () => {
  async function openWithoutSocket(path: string, person, prepare?: (page: Page) => unknown) {
    const page = await open('/');
    await cutSocket(page);
    await prepare?.(page);
    await page.goto(path);
    await signIn(page, person);
    return page;
  }

  test('a list still gains new payments', async () => {
    const merchant = await createMerchant(sandbox);
    await merchant.pay({ orderId: 'DH-FIRST' });
    const page = await openWithoutSocket('/transactions', merchant.admin);
    await see(rows(page), 'DH-FIRST');
    await merchant.pay({ orderId: 'DH-SECOND' });
    await see(rows(page), 'DH-SECOND');
  });

  test('a change of one’s own reloads the screen at once', async () => {
    const merchant = await createMerchant(sandbox);
    await merchant.pay({ amount: 250_000 });
    const withoutPolling = (page) =>
      page.addInitScript(() => Object.assign(globalThis, { setInterval: () => 0 }));
    const page = await openWithoutSocket('/branches', merchant.admin, withoutPolling);
    await see(rows(page), '243,900');
    await merchant.pay({ amount: 500_000 });
    await rows(page).first().click();
    await page.getByRole('textbox', { name: 'Name' }).fill('Hà Đông');
    await page.getByRole('button', { name: 'Save' }).click();
    await see(rows(page), '732,800');
  });
});

describe('at midnight', () => {
  async function justBeforeMidnight() {
    await sandbox.nextDay('23:50:00');
    const merchant = await createMerchant(sandbox);
    await merchant.pay({ amount: 250_000, orderId: 'DH-LATE' });
    const page = await open('/dashboard', { as: merchant.admin });
    await see(gross(page), '250,000 ₫');
    return { merchant, page };
  }
  async function passMidnight(page) {
    await sandbox.advance(12 * MINUTE_MS);
    await page.clock.setSystemTime(sandbox.now);
  }

  test('"Today" moves on, also where a tile led to it', async () => {
    const { merchant, page } = await justBeforeMidnight();
    await choosePeriod(page, 'Today');
    await gross(page).click();
    await see(rows(page), 'DH-LATE');
    await passMidnight(page);
    await merchant.pay({ amount: 70_000, orderId: 'DH-EARLY' });
    await see(rows(page), 'DH-EARLY');
    expect(await rows(page).count()).toBe(1);
    await visit(page, 'Dashboard');
    await see(gross(page), '70,000 ₫');
    await see(page.getByRole('button', { name: /^Period/ }), 'Today');
  });

  test('offline, the dashboard keeps its last figures under their own dates', async () => {
    const { page } = await justBeforeMidnight();
    await choosePeriod(page, 'Today');
    await see(gross(page), '250,000 ₫');
    await page.context().setOffline(true);
    await see(page, /^Offline, as of 23:5\d$/);
    await passMidnight(page);
    await see(page, /^Offline, as of \d+\s\w+.*, 23:5\d$/);
    await see(page.getByRole('button', { name: /^Period/ }), 'Yesterday');
    await see(gross(page), '250,000 ₫');
    await screenshot(page, 'offline-after-midnight');
    await page.context().setOffline(false);
    await see(page, 'No transactions in this period');
    await see(page.getByRole('button', { name: /^Period/ }), 'Today');
  });
});

test('many searches do not push the dashboard, the list or the thread out of the offline store', async () => {
  await sandbox.nextDay();
  const merchant = await createMerchant(sandbox);
  await merchant.pay({ amount: 250_000, orderId: 'DH-SEEN', createdAt: sandbox.ago(2 * DAY_MS) });
  await sandbox.provider.post('/provider/chat/messages', { unitId: merchant.id, body: 'Chào anh chị' });
  const page = await open('/dashboard', { as: merchant.admin });
  await see(gross(page), '250,000 ₫');
  await visit(page, 'Live chat');
  await see(page, 'Chào anh chị');
  await visit(page, 'Transactions');
  for (let count = 1; count <= 85; count++) {
    const q = `order${count}x`;
    await Promise.all([page.waitForResponse(new RegExp(q)), page.getByRole('searchbox').fill(q)]);
  }
  await stored(page, 'order85x');

  await page.route('**/api/**', (route) => route.abort());
  await page.goto('/dashboard');
  await see(gross(page), '250,000 ₫');
  await visit(page, 'Live chat');
  await see(page, 'Chào anh chị');
  await visit(page, 'Transactions');
  await see(rows(page), 'DH-SEEN');
});

test('a network that hangs is called offline before the request times out, and a slow report is not', async () => {
  const merchant = await createMerchant(sandbox);
  await merchant.pay({ amount: 250_000 });
  const page = await open('/dashboard', { as: merchant.admin });
  await see(gross(page), '250,000 ₫');
  const refresh = () => page.getByRole('button', { name: 'Refresh' }).click();
  const report = await holdBack(page, '**/api/dashboard?*');
  await Promise.all([page.waitForResponse('**/api/health'), refresh()]);
  expect(await text(page, /^Offline/).count()).toBe(0);
  report.release();

  const line = await holdBack(page, '**/api/**');
  const timeOut = page.waitForEvent('requestfailed', (request) => request.url().includes('/api/unit'));
  await Promise.all([page.waitForRequest('**/api/unit'), refresh()]);
  // The page's timers run ahead of the request's own time-out, which is the browser's.
  await page.clock.runFor(8000);
  const first = await Promise.race([see(page, /^Offline/).then(() => 'banner'), timeOut]);
  expect(first).toBe('banner');
  await timeOut;
  line.release();
  await text(page, /^Offline/).waitFor({ state: 'hidden' });
});
