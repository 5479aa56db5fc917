import { randomUUID } from 'node:crypto';
import { addDays, MINUTE_MS } from '@merchant-payments/core';
import { expect, test } from 'vitest';
import { vietnamInstant } from '../backend/test/support/sandbox';
import {
  address,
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
  visitFromAvatar,
} from './support/browser';
import { choosePeriod } from './support/filters';

const sandbox = useSandbox();
const { open } = useBrowser(sandbox);

const button = (page, name) => page.getByRole('button', { name, exact: true });
const isAt = (page, expected) => expect.poll(() => address(page)).toEqual(expected);

test('a branch in the address that the user may not see is dropped, and they are told', async () => {
  const merchant = await createMerchant(sandbox);
  await merchant.pay({ orderId: 'DH-OWN' });
  const [own, other] = merchant.branches;
  const accountant = await merchant.invite({ role: 'accountant' });
  const page = await open(`/transactions?scope=${randomUUID()}`, { as: accountant });
  await see(page, 'You cannot see that branch');
  await see(rows(page), 'DH-OWN');

  await page.goto(`/transactions?scope=${other.id}`);
  await see(page, /^No .*match/);
  await merchant.admin.call('PATCH', `/users/${accountant.id}`, { branchId: own.id });
  await see(rows(page), 'DH-OWN');
  for (const screen of ['dashboard', 'refunds', 'daily-summary', 'payouts', 'fees', 'reconciliation']) {
    await page.goto(`/${screen}?scope=${other.id}`);
    await isAt(page, { path: `/${screen}` });
  }
});

test('on a phone, Back from a linked payment returns to the link, and from a tab to its list', async () => {
  const merchant = await createMerchant(sandbox);
  await merchant.pay({ orderId: 'DH-1' });
  const page = await open('/daily-summary', { as: merchant.admin, size: 'phone' });
  await rows(page).first().click();
  await rows(page).filter({ hasText: 'DH-1' }).click();
  await see(detailPane(page), 'Gateway reference');
  await button(page, 'Back').click();
  await isAt(page, { path: `/daily-summary/${sandbox.today}` });

  await rows(page).filter({ hasText: 'DH-1' }).click();
  await visit(page, 'Dashboard');
  await visit(page, 'Transactions');
  await button(page, 'Back').click();
  await expect.poll(() => address(page).path).toBe('/transactions');
});

test('each screen starts with the period and branch that its user last chose', async () => {
  const merchant = await createMerchant(sandbox);
  const accountant = await merchant.invite({ role: 'accountant' });
  const scope = merchant.branches[1].id;
  const page = await open('/dashboard', { as: merchant.admin });
  await choosePeriod(page, '7 days');
  await page.getByRole('button', { name: /^Branch/ }).click();
  await page.getByRole('menuitem', { name: 'Cầu Giấy' }).click();
  await visit(page, 'Payouts');
  await choosePeriod(page, 'Last month');

  await page.goto('/');
  await isAt(page, { path: '/dashboard', period: '7-days', scope });
  await visit(page, 'Payouts');
  await isAt(page, { path: '/payouts', period: 'last-month' });
  await page.goto('/dashboard?period=today');
  await see(page.getByRole('button', { name: /^Branch/ }), 'All branches');

  await page.context().clearCookies();
  await page.goto('/');
  await signIn(page, accountant);
  await isAt(page, { path: '/dashboard' });
});

test('the next user never gets the last one’s search or branch, by a reload or by Back', async () => {
  const merchant = await createMerchant(sandbox);
  const accountant = await merchant.invite({ role: 'accountant' });
  const scope = merchant.branches[1].id;
  const page = await open(`/transactions?q=4111&scope=${scope}`, { as: merchant.admin });
  await visit(page, 'Payouts');
  await visitFromAvatar(page, 'Profile');
  await page.getByRole('main').getByRole('button', { name: 'Sign out', exact: true }).click();
  await signIn(page, accountant);
  await page.getByRole('navigation').waitFor();
  for (let steps = 0; steps < 2; steps++) await page.goBack();
  await isAt(page, { path: '/dashboard' });

  await page.goto(`/transactions?q=9704&scope=${scope}`);
  await page.getByRole('searchbox').waitFor();
  await page.clock.fastForward(31 * MINUTE_MS);
  await page.locator('input[autocomplete="username"]').waitFor();
  await page.reload();
  await signIn(page, merchant.admin);
  await page.getByRole('navigation').waitFor();
  await isAt(page, { path: '/dashboard' });
});

test('a click on the chart opens that day, and the filters of such a link do not narrow a search', async () => {
  const merchant = await createMerchant(sandbox);
  const day = addDays(sandbox.today, -29);
  await merchant.pay({ orderId: 'DH-7', createdAt: vietnamInstant(day, '12:00:00') });
  await merchant.pay({ orderId: 'DH-7', status: 'failed', failureCode: '51' });
  await merchant.pay({ orderId: 'DH-7', method: 'ewallet' });
  const page = await open('/dashboard', { as: merchant.admin });
  await page.getByTestId('revenue-chart').click({ position: { x: 50, y: 80 } });
  await isAt(page, { path: '/transactions', from: day, to: day, status: 'captured' });

  await page.getByRole('button', { name: /^Method/ }).click();
  await page.getByRole('menuitem', { name: 'QR' }).click();
  await page.getByRole('searchbox').fill('DH-7');
  await isAt(page, { path: '/transactions', method: 'qr', q: 'DH-7' });
  await expect.poll(() => rows(page).count()).toBe(2);
});

test('an amount range that makes no sense filters nothing', async () => {
  const merchant = await createMerchant(sandbox);
  const page = await open('/transactions?max=200000', { as: merchant.admin, size: 'phone' });
  await button(page, 'Filters').click();
  await page.getByRole('textbox', { name: 'From amount' }).pressSequentially('500000');
  await see(page, 'The first amount is above the second');
  await screenshot(page, 'amount-reversed');
  await isAt(page, { path: '/transactions' });
});

test('a mistyped address or email is refused in plain words', async () => {
  const { admin } = await createMerchant(sandbox);
  const page = await open('/payouts/12345', { as: admin });
  await see(detailPane(page), /not found/);
  await page.goto(`/users/${(await admin.get('/me')).id}?edit=1`);
  await page.getByRole('textbox', { name: 'Email' }).fill('an@cuahang');
  await button(page, 'Save').click();
  await see(page, 'The email address is not valid.');
  expect(await text(page, /Invalid/).count()).toBe(0);
});
