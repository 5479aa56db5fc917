import { DAY_MS, MINUTE_MS } from '@merchant-payments/core';
import { TOTP } from 'otpauth';
import { expect, test } from 'vitest';
import { NEW_PASSWORD, visitorOf } from '../backend/test/accounts/helpers';
import {
  createMerchant,
  expectAccessible,
  PASSWORD,
  resize,
  rotated,
  rows,
  screenshot,
  see,
  signIn,
  SIZES,
  text,
  useBrowser,
  useSandbox,
  visit,
  visitFromAvatar,
} from './support/browser';
import { loseReply } from './support/line';

const sandbox = useSandbox();
const { open } = useBrowser(sandbox);
const { logIn, mailTo } = visitorOf(sandbox);

const press = (within, name) => within.getByRole('button', { name }).filter({ visible: true }).click();
const recoveryCodes = async (page) => (await page.getByTestId('recovery-codes').innerText()).split('\n');

async function enter(page, label, value) {
  await page.getByLabel(label, { exact: true }).fill(value);
  await page.keyboard.press('Enter');
}

async function enterAppCode(page, label = '6-digit code') {
  const app = new TOTP({ secret: await text(page, /^[A-Z2-7]{32}$/).innerText() });
  await page.getByLabel(label).fill(app.generate({ timestamp: sandbox.now }));
}

async function lookAtEverySize(page, name) {
  for (const size of ['phone', 'pc', 'tablet']) {
    await resize(page, SIZES[size]);
    await screenshot(page, `${name}-${size}`);
  }
  await expectAccessible(page);
}

test('at an open tablet, an invitation needs the password, and the form keeps its contents meanwhile', async () => {
  const { admin } = await createMerchant(sandbox);
  const page = await open('/users/new', { as: admin, size: 'tablet' });
  await sandbox.advance(6 * MINUTE_MS);
  await page.getByLabel('Name', { exact: true }).fill('Hoa');
  await page.getByLabel('Email', { exact: true }).fill('hoa@example.com');
  await press(page, /^Role:/);
  await page.getByText('Head-office admin', { exact: true }).last().click();
  await press(page, 'Send invitation');
  await enter(page, 'Current password', 'a-guess');
  await see(page, 'The password is wrong.');
  await screenshot(page, 'password-again-tablet');
  await expectAccessible(page);
  await page.setViewportSize(rotated(SIZES.tablet));
  await press(page, 'Cancel');
  await see(page, 'Enter your password to make this change.');
  expect(await admin.list('/users')).toHaveLength(1);

  await press(page, 'Send invitation');
  await enter(page, 'Current password', PASSWORD);
  await see(page, 'Invitation sent to hoa@example.com');
  expect((await admin.list('/users'))[0]).toMatchObject({ name: 'Hoa', role: 'hq_admin' });
  expect((await mailTo(admin.email)).map((mail) => mail.text).join()).toContain(
    'made hoa@example.com an admin',
  );
});

test('a new name and email sign the old holder out, and leave their refund and its entry as they were', async () => {
  const merchant = await createMerchant(sandbox);
  const cashier = await merchant.cashier(0, true);
  const accountant = await merchant.invite({ role: 'accountant' });
  await cashier.requestRefund(await merchant.pay(), 200_000);
  const till = await open('/dashboard', { as: cashier });
  const page = await open(`/users/${cashier.id}`, { as: merchant.admin });
  await press(page, 'Edit details and role');
  await page.getByLabel('Name', { exact: true }).fill('Mai');
  await enter(page, 'Email', 'mai@example.com');
  await see(page, 'User saved');
  await see(till, 'Your session has ended.');
  await visit(page, 'Refunds');
  await see(rows(page), 'Thu ngân');
  await page.goto(`/activity?user=${cashier.id}`);
  await see(page, 'Mai (was: Thu ngân)');
  await lookAtEverySize(page, 'activity-of-user');

  await till.goto('/');
  await signIn(till, accountant);
  await visitFromAvatar(till, 'Activity log');
  await text(till, 'Requested a refund').click();
  for (const words of ['Thu ngân', cashier.email]) await see(till.getByRole('dialog'), words);
  await screenshot(till, 'activity-of-accountant');
  expect(await rows(till).count()).toBe(1);
  await till.goto('/activity?from=2020-01-01&to=2020-01-31');
  await see(till, 'Nothing recorded');
});

test('lost replies still end in recovery codes that work, and in a changed password', async () => {
  const { admin } = await createMerchant(sandbox);
  const page = await open('/profile', { as: admin, size: 'phone' });
  await press(page, /^Two-step sign-in/);
  await enter(page, 'Current password', PASSWORD);
  await loseReply(page, '**/me/two-step/enable');
  await loseReply(page, '**/me/two-step/recovery-codes');
  await enterAppCode(page);
  await see(page.getByRole('dialog'), /server/);
  await press(page, 'Turn on');
  const first = await recoveryCodes(page);
  await press(page, 'I have saved them');
  await see(page, 'On', { exact: true });
  expect((await logIn(admin.email, PASSWORD, first[0])).status).toBe(200);

  await sandbox.advance(6 * MINUTE_MS);
  await press(page, /^Recovery codes/);
  await press(page, 'Make new codes');
  await page.getByLabel('Current password').waitFor();
  await screenshot(page, 'password-over-sheet-phone');
  await enter(page, 'Current password', PASSWORD);
  const second = await recoveryCodes(page);
  await press(page, 'I have saved them');

  await press(page, /^Change password/);
  await page.getByLabel('Current password').fill(PASSWORD);
  await enter(page, 'New password', PASSWORD);
  await see(page, 'Choose a password other than your current one.');
  await loseReply(page, '**/auth/password');
  await enter(page, 'New password', NEW_PASSWORD);
  await see(page.getByRole('dialog'), /server/);
  await press(page, 'Save password');
  await see(page, 'Password changed.');
  await screenshot(page, 'security-phone');
  expect((await logIn(admin.email, NEW_PASSWORD, second[0])).status).toBe(200);
});

test('once a unit requires two-step sign-in, an open app shows nothing else until it is set up', async () => {
  const merchant = await createMerchant(sandbox);
  const cashier = await merchant.cashier();
  await merchant.admin.post('/users', { email: 'late@example.com', name: 'Lan', role: 'accountant' });
  await sandbox.advance(7 * DAY_MS);
  const payment = await merchant.pay();
  const till = await open('/transactions', { as: cashier, size: 'phone', language: 'vi' });
  await see(till, payment.orderId);
  const page = await open('/users', { as: merchant.admin });
  await see(page, 'Link expired');
  await lookAtEverySize(page, 'users');
  await press(page, 'Two-step sign-in');
  await see(page, 'Users who have it on: 0 of 3');
  await screenshot(page, 'two-step-rule-tablet');
  await press(page, 'Require it of everyone');
  await see(page, 'Set up two-step sign-in');

  await see(till, 'Thiết lập xác thực hai bước');
  expect(await till.getByText(payment.orderId).count()).toBe(0);
  await till.reload();
  await see(till, 'Thiết lập xác thực hai bước');
  await lookAtEverySize(till, 'two-step-required-vi');
  await press(till, 'Thiết lập');
  await enter(till, 'Mật khẩu hiện tại', PASSWORD);
  await enterAppCode(till, 'Mã 6 chữ số');
  expect(await recoveryCodes(till)).toHaveLength(10);
  await press(till, 'Tôi đã lưu các mã');
  await see(till, payment.orderId);
});
