import { MINUTE_MS } from '@merchant-payments/core';
import { TOTP } from 'otpauth';
import { expect, test } from 'vitest';
import {
  createMerchant,
  expectAccessible,
  PASSWORD,
  rows,
  screenshot,
  see,
  settled,
  signIn,
  SIZES,
  text,
  useBrowser,
  useSandbox,
} from './support/browser';

const NEW_PASSWORD = 'lotus-kettle-93-harbour';
const ANDROID = 'Mozilla/5.0 (Linux; Android 15) AppleWebKit/537.36 Chrome/140.0.0.0 Mobile Safari/537.36';

const sandbox = useSandbox();
const { open } = useBrowser(sandbox);

const press = (page, name) => page.getByRole('button', { name }).click();
const logIn = (person, password, headers = {}) =>
  sandbox.anonymous.send('POST', '/auth/login', { username: person.email, password }, headers);

async function enter(page, label, value) {
  await page.getByLabel(label, { exact: true }).fill(value);
  await page.keyboard.press('Enter');
}

test.each(['en', 'vi'])(
  'Profile and the activity log are accessible at every width, in %s',
  async (language) => {
    const merchant = await createMerchant(sandbox);
    const cashier = await merchant.cashier(1);
    await merchant.admin.call('PATCH', `/users/${cashier.id}`, { canRefund: true });
    const payment = await merchant.pay();
    await merchant.admin.requestRefund(payment, 200_000);
    await merchant.admin.call('PUT', '/unit/payout-mode', { mode: 'hq_aggregate' });
    await logIn(merchant.admin, 'not-the-password', { 'user-agent': ANDROID });
    await logIn(merchant.admin, PASSWORD, { 'user-agent': ANDROID });
    const page = await open('/profile', { as: merchant.admin, language });
    for (const path of ['profile', 'activity']) {
      await page.goto(`/${path}`);
      for (const size of ['phone', 'tablet', 'pc']) {
        await page.setViewportSize(SIZES[size]);
        await see(page, path === 'profile' ? 'Chrome · Android' : payment.orderId);
        await settled(page);
        await expectAccessible(page);
        await screenshot(page, `${path}-${size}-${language}`);
      }
    }
  },
);

test('changing the password explains each refusal, and signs the other device out', async () => {
  const { admin } = await createMerchant(sandbox);
  const other = await open('/dashboard', { as: admin });
  const page = await open('/profile', { as: admin, size: 'phone' });
  await press(page, /^Change password/);
  await page.getByLabel('Current password').fill('not-the-password');
  await enter(page, 'New password', 'qwerty123456');
  await see(page, 'The password is wrong.');
  await page.getByLabel('Current password').fill(PASSWORD);
  await press(page, 'Save password');
  await see(page, 'This password is too common.');
  await screenshot(page, 'change-password-phone');
  await expectAccessible(page);
  await enter(page, 'New password', NEW_PASSWORD);
  await see(page, 'Password changed.');

  await other.clock.fastForward(MINUTE_MS);
  await see(other, 'Your session has ended.');
  expect((await logIn(admin, NEW_PASSWORD)).status).toBe(200);
});

test('another device can be signed out from the list', async () => {
  const { admin } = await createMerchant(sandbox);
  const { body: phone } = await logIn(admin, PASSWORD, { 'user-agent': ANDROID });
  const page = await open('/profile', { as: admin });
  await see(page, 'This device');
  await press(page, 'Sign out Chrome · Android');
  await enter(page, 'Current password', PASSWORD);
  await see(page, 'That device is signed out.');
  expect(await page.getByRole('button', { name: 'Sign out Chrome · Android' }).count()).toBe(0);
  expect((await sandbox.anonymous.send('POST', '/auth/refresh', phone)).status).toBe(401);
});

test('two-step sign-in is set up, asked for, passed with a recovery code, and turned off', async () => {
  const { admin } = await createMerchant(sandbox);
  const page = await open('/profile', { as: admin, size: 'phone' });
  await press(page, /^Two-step sign-in/);
  await enter(page, 'Current password', PASSWORD);
  await page.getByRole('img', { name: /QR code/ }).waitFor();
  await screenshot(page, 'two-step-setup-phone');
  await expectAccessible(page);
  const app = new TOTP({ secret: await text(page, /^[A-Z2-7]{32}$/).innerText() });
  await page.getByLabel('6-digit code').fill(app.generate({ timestamp: sandbox.now }));
  const [recoveryCode] = (await page.getByTestId('recovery-codes').innerText()).split('\n');
  await screenshot(page, 'recovery-codes-phone');
  await press(page, 'I have saved them');
  await see(page, 'On', { exact: true });

  await sandbox.advance(MINUTE_MS);
  const laptop = await open('/dashboard');
  await signIn(laptop, admin);
  await laptop.getByLabel('6-digit code').fill(app.generate({ timestamp: sandbox.now - 10 * MINUTE_MS }));
  await see(laptop, 'The code is wrong');
  await screenshot(laptop, 'code-pc');
  await laptop.getByLabel('6-digit code').fill(app.generate({ timestamp: sandbox.now }));
  await laptop.getByRole('navigation').waitFor();

  const tablet = await open('/profile', { size: 'tablet' });
  await signIn(tablet, admin);
  await press(tablet, 'Use a recovery code');
  await enter(tablet, 'Recovery code', recoveryCode.toLowerCase());
  await press(tablet, /^Two-step sign-in/);
  await enter(tablet, 'Current password', PASSWORD);
  await see(tablet, 'Two-step sign-in is off.');
  expect((await logIn(admin, PASSWORD)).status).toBe(200);
});

test('the activity log is filtered by its address, shows markup as text, and leads to a refund’s payment', async () => {
  const merchant = await createMerchant(sandbox);
  const payment = await merchant.pay();
  await merchant.admin.requestRefund(payment, 200_000, { reason: '<b>Wrong size</b>' });
  const page = await open('/activity?type=refunds', { as: merchant.admin, size: 'phone' });
  await see(page, 'Requested a refund');
  expect(await rows(page).count()).toBe(1);
  await rows(page).click();
  await see(page.getByRole('dialog'), '<b>Wrong size</b>');
  await see(page.getByRole('dialog'), '200,000 ₫');
  await screenshot(page, 'activity-entry-phone');
  await page.getByRole('link', { name: 'Open the transaction' }).click();
  await page.waitForURL(`**/transactions/${payment.id}`);
});
