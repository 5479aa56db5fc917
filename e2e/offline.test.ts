import { vietnamTime } from '@merchant-payments/core';
import { expect, test } from 'vitest';
import { createMerchant, rows, see, text, useBrowser, useSandbox, visit } from './support/browser';

const sandbox = useSandbox();
const { open, errors } = useBrowser(sandbox);

const AS_OF = /^Offline, as of \d\d:\d\d$/;
const gross = (page) => page.getByTestId('tile-gross');
const refresh = (page) => page.getByRole('button', { name: 'Refresh' }).click();

test('offline, what was last viewed stays with its time in Vietnam, and it catches up by itself', async () => {
  const merchant = await createMerchant(sandbox);
  await merchant.pay({ amount: 250_000, orderId: 'DH-SEEN' });
  const earliest = vietnamTime(sandbox.now).slice(11, 16);
  const page = await open('/transactions', { as: merchant.admin });
  await see(rows(page), 'DH-SEEN');
  await visit(page, 'Dashboard');
  await see(gross(page), '250,000 ₫');

  await page.context().setOffline(true);
  const asOf = (await text(page, AS_OF).innerText()).slice(-5);
  expect([earliest, asOf, vietnamTime(sandbox.now).slice(11, 16)].sort()[1]).toBe(asOf);
  await visit(page, 'Transactions');
  await see(page, AS_OF);
  await see(rows(page), 'DH-SEEN');

  await merchant.pay({ amount: 50_000, orderId: 'DH-MISSED' });
  await page.context().setOffline(false);
  await see(rows(page), 'DH-MISSED');
  expect(await text(page, AS_OF).count()).toBe(0);
});

test('offline, another period says that it is not at hand rather than show the wrong figures', async () => {
  const merchant = await createMerchant(sandbox);
  await merchant.pay({ amount: 250_000 });
  const page = await open('/dashboard', { as: merchant.admin });
  await see(gross(page), '250,000 ₫');
  await page.context().setOffline(true);
  await page.getByRole('button', { name: /^Period/ }).click();
  await page.getByRole('menuitem', { name: 'Yesterday' }).click();
  await see(page, 'You are offline');
  expect(await gross(page).count()).toBe(0);
});

test('the app starts from its cache when the server cannot be reached', async () => {
  const merchant = await createMerchant(sandbox);
  await merchant.pay({ amount: 250_000 });
  const page = await open('/dashboard', { as: merchant.admin });
  await page.waitForFunction(() =>
    Object.values(localStorage).some((value) => value.includes('"gross":250000')),
  );
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await see(gross(page), '250,000 ₫');
  await see(page, AS_OF);
});

test('a server error keeps the figures and offers to try again; a reload is not activity', async () => {
  const merchant = await createMerchant(sandbox);
  await merchant.pay({ amount: 250_000 });
  const page = await open('/dashboard', { as: merchant.admin });
  await see(gross(page), '250,000 ₫');
  await page.route('**/api/dashboard?*', (route) =>
    route.fulfill({ status: 500, json: { error: { code: 'internal' } } }),
  );
  await refresh(page);
  const toast = page.getByRole('alert').filter({ hasText: 'Something went wrong on the server.' });
  await toast.waitFor();
  await see(gross(page), '250,000 ₫');

  await page.unrouteAll();
  const [request] = await Promise.all([
    page.waitForRequest('**/api/dashboard?*'),
    toast.getByRole('button', { name: 'Try again' }).click(),
  ]);
  expect(request.headers()['x-background']).toBe('1');
  await toast.waitFor({ state: 'hidden' });
});

test('a screen that crashes shows a way back', async () => {
  const merchant = await createMerchant(sandbox);
  await merchant.pay({ amount: 250_000, orderId: 'DH-SEEN' });
  const page = await open('/dashboard', { as: merchant.admin });
  await see(gross(page), '250,000 ₫');
  await page.route('**/api/dashboard?*', (route) => route.fulfill({ json: { totals: null } }));
  // A live reload may come at any moment, and would take the Refresh button away from under a click.
  await merchant.pay({ status: 'failed', failureCode: '51' });
  await see(page, 'This screen stopped working');
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();
  await see(gross(page), '250,000 ₫');
  await visit(page, 'Transactions');
  await see(rows(page), 'DH-SEEN');
  expect(errors.splice(0).join()).toContain('TypeError');
});
