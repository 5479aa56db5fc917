import { MINUTE_MS } from '@merchant-payments/core';
import { expect, test } from 'vitest';
import {
  createMerchant,
  expectAccessible,
  screenshot,
  see,
  signIn,
  text,
  useBrowser,
  useSandbox,
} from './support/browser';
import { LAN_HOST } from './support/chromium.js';

const sandbox = useSandbox();
const { open } = useBrowser(sandbox);

const signedIn = (page) => page.getByRole('navigation').waitFor();
const signedOut = (page) => page.getByRole('heading', { name: 'Sign in' }).waitFor();
const stored = (page) => page.evaluate(() => JSON.stringify([{ ...localStorage }, { ...sessionStorage }]));
const devicesOf = async (person) => (await person.list('/me/sessions')).filter(({ current }) => !current);

const activityReport = (page) =>
  page.waitForResponse((reply) => reply.url().endsWith('/me') && !reply.request().headers()['x-background']);

async function signOut(page) {
  await page.getByRole('button', { name: /^Account and more/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await signedOut(page);
}

/** Time passes on the server and on the device alike. */
async function pass(page, minutes) {
  await sandbox.advance(minutes * MINUTE_MS);
  await page.clock.fastForward(minutes * MINUTE_MS);
}

async function secondTab(page, path) {
  const tab = await page.context().newPage();
  await tab.goto(path);
  await signedIn(tab);
  return tab;
}

test('a session survives a reload, with no token in reach of a script', async () => {
  const { admin } = await createMerchant(sandbox);
  const page = await open('/profile', { as: admin });
  const [renewal] = await Promise.all([page.waitForResponse('**/auth/refresh'), page.reload()]);
  await see(page, admin.email);

  const { accessToken, refreshToken } = await renewal.json();
  const [cookie] = await page.context().cookies();
  expect(refreshToken).toBeUndefined();
  expect(cookie).toMatchObject({ httpOnly: true, sameSite: 'Strict' });
  expect(await stored(page)).not.toContain(accessToken);
  expect(await stored(page)).not.toContain(cookie.value);
});

test('over plain http on a LAN, the app, its cookie and its socket work under the content policy', async () => {
  const merchant = await createMerchant(sandbox);
  const page = await open(`http://${LAN_HOST}:${sandbox.server.port}/transactions`, { as: merchant.admin });
  expect(await page.evaluate(() => isSecureContext)).toBe(false);
  await Promise.all([page.waitForEvent('websocket'), page.reload()]);
  await merchant.pay({ orderId: 'DH-LIVE' });
  await see(page, 'DH-LIVE');
});

test('two tabs share a session, and follow each other out and in as someone else', async () => {
  const merchant = await createMerchant(sandbox);
  const cashier = await merchant.cashier();
  const first = await open('/profile', { as: merchant.admin });
  const second = await secondTab(first, '/profile');
  await Promise.all([first.reload(), second.reload()]);
  await Promise.all([see(first, merchant.admin.email), see(second, merchant.admin.email)]);

  await signOut(second);
  await signedOut(first);
  await signIn(second, cashier);
  await see(first.getByRole('navigation'), 'Branch user');
  expect(await first.content()).not.toContain(merchant.admin.email);
});

test.each([
  ['online', false],
  ['offline', true],
])('after a sign-out %s, the next user finds nothing of the first', async (_, offline) => {
  const merchant = await createMerchant(sandbox);
  const cashier = await merchant.cashier(1);
  await merchant.pay({ orderId: 'DH-ADMIN-ONLY' });
  const page = await open('/transactions?q=DH-ADMIN', { as: merchant.admin });
  await see(page, 'DH-ADMIN-ONLY');
  await expect.poll(() => stored(page)).toContain('DH-ADMIN-ONLY');
  const { id: adminId } = await merchant.admin.get('/me');

  await page.context().setOffline(offline);
  await signOut(page);
  if (offline) {
    // The cookie is still there, and must not bring the first user back.
    await page.close();
    await page.context().setOffline(false);
  }
  const next = offline ? await page.context().newPage() : page;
  if (offline) await next.goto('/');
  await signedOut(next);
  await expect.poll(() => devicesOf(merchant.admin)).toEqual([]);

  await signIn(next, cashier);
  await see(next, 'No transactions in this period');
  // The period and branch that a user last chose stay on the device, under their id.
  const kept = (await stored(next)).replace(`user:${adminId}:settings:last-views`, '');
  const left = [next.url(), await next.content(), kept].join();
  for (const trace of ['DH-ADMIN', merchant.admin.email, adminId]) expect(left).not.toContain(trace);
});

test('without the server, the app starts as the last user with what they viewed, and recovers by itself', async () => {
  const merchant = await createMerchant(sandbox);
  await merchant.pay({ orderId: 'DH-SEEN-BEFORE' });
  const page = await open('/transactions', { as: merchant.admin });
  await expect.poll(() => stored(page)).toContain('DH-SEEN-BEFORE');

  await page.route('**/api/**', (request) => request.abort());
  await page.reload();
  await see(page, 'DH-SEEN-BEFORE');
  await see(page, /Offline, as of/);

  await merchant.pay({ orderId: 'DH-NEW' });
  await page.unroute('**/api/**');
  await see(page, 'DH-NEW');
});

test('an idle user is warned, can stay, and is at last signed out, to come back to the same address', async () => {
  const { admin } = await createMerchant(sandbox);
  const page = await open('/transactions?status=failed', { as: admin, size: 'phone' });
  await see(page, 'Failed');
  await pass(page, 28.5);
  await see(page, 'Are you still there?');
  await screenshot(page, 'idle-warning-phone');
  await expectAccessible(page);
  const reported = activityReport(page);
  await page.getByRole('button', { name: 'Stay signed in' }).click();
  await text(page, 'Are you still there?').waitFor({ state: 'hidden' });
  expect((await reported).status()).toBe(200);

  await pass(page, 28.5);
  await see(page, 'Are you still there?');
  await pass(page, 2);
  await see(page, 'You were signed out after 30 minutes without activity.');
  await page.reload();
  await signIn(page, admin);
  await signedIn(page);
  expect(page.url()).toBe(`${sandbox.url}/transactions?status=failed`);
});

test('whoever signs in after another user timed out does not land on their search', async () => {
  const merchant = await createMerchant(sandbox);
  const cashier = await merchant.cashier();
  const page = await open('/transactions?q=DH-PRIVATE', { as: merchant.admin });
  await pass(page, 31);
  await signedOut(page);
  await signIn(page, cashier);
  await signedIn(page);
  expect(page.url()).toBe(`${sandbox.url}/dashboard`);
});

test('scrolling in one tab keeps both signed in past the life of an access token, which is renewed before it runs out', async () => {
  const { admin } = await createMerchant(sandbox);
  const page = await open('/profile', { as: admin });
  const other = await secondTab(page, '/profile');
  const refusals = [];
  page.context().on('response', (reply) => reply.status() === 401 && refusals.push(reply.url()));

  for (let step = 0; step < 4; step++) {
    await pass(page, 18);
    const reported = activityReport(page);
    await page.mouse.wheel(0, 40);
    await reported;
  }
  await Promise.all([see(page, admin.email), see(other, admin.email)]);
  expect(refusals).toEqual([]);
});

test('a change of role takes the old screens away, and a deactivation returns to Sign-in', async () => {
  const merchant = await createMerchant(sandbox);
  await merchant.pay({ orderId: 'DH-HEAD-OFFICE' });
  const user = await merchant.invite({ role: 'hq_admin' });
  const page = await open('/transactions', { as: user });
  await see(page, 'DH-HEAD-OFFICE');

  await merchant.admin.call('PATCH', `/users/${user.id}`, {
    role: 'branch_user',
    branchId: merchant.branches[1].id,
  });
  await pass(page, 1);
  await see(page.getByRole('navigation'), 'Branch user');
  await text(page, 'DH-HEAD-OFFICE').waitFor({ state: 'hidden' });
  await expect.poll(() => stored(page)).not.toContain('DH-HEAD-OFFICE');
  expect(await page.getByRole('link', { name: 'Users' }).count()).toBe(0);

  await merchant.admin.call('PATCH', `/users/${user.id}`, { active: false });
  await pass(page, 1);
  await see(page, 'Your session has ended.');
});
