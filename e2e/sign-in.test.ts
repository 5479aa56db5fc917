import { MINUTE_MS } from '@merchant-payments/core';
import { expect, test } from 'vitest';
import { linkIn, useMailbox } from '../backend/test/support/mailbox';
import {
  createMerchant,
  expectAccessible,
  rows,
  screenshot,
  see,
  signIn,
  text,
  useBrowser,
  useSandbox,
  visitFromAvatar,
} from './support/browser';

const NEW_PASSWORD = 'lotus-kettle-93-harbour';

const mailbox = await useMailbox();
const sandbox = useSandbox(mailbox.env);
const { open } = useBrowser(sandbox);

const button = (page, name) => page.getByRole('button', { name, exact: true });
const signedIn = (page) => page.getByRole('navigation').waitFor();

async function choosePassword(page, password) {
  await page.getByLabel('New password').fill(password);
  await page.keyboard.press('Enter');
}

test('check 8: a branch user has no scope picker, and only the payments of their branch', async () => {
  const merchant = await createMerchant(sandbox);
  await merchant.pay({ orderId: 'DH-HEAD-OFFICE' });
  await merchant.pay({ orderId: 'DH-OWN-BRANCH', mid: merchant.branches[1].mid, amount: 250_000 });

  const adminPage = await open('/transactions', { as: merchant.admin });
  await expect.poll(() => rows(adminPage).count()).toBe(2);
  await see(adminPage, 'All branches');

  const page = await open('/dashboard', { as: await merchant.cashier(1) });
  await see(page, '250,000 ₫');
  expect(await text(page, 'All branches').count()).toBe(0);
  await page.getByRole('navigation').getByRole('link', { name: 'Transactions' }).click();
  await see(page, 'DH-OWN-BRANCH');
  expect(await rows(page).count()).toBe(1);
  expect(await text(page, 'All branches').count()).toBe(0);
});

test('check 12: the fifth wrong password starts a countdown, and sign-in is refused until 15 minutes pass', async () => {
  const { admin } = await createMerchant(sandbox);
  const page = await open('/', { size: 'phone' });
  for (let attempt = 1; attempt <= 4; attempt++) {
    await Promise.all([page.waitForResponse('**/auth/login'), signIn(page, admin, 'not-the-password')]);
    await see(page, 'The email or password is wrong.');
  }
  await see(page, '1 more wrong try locks your account');
  await signIn(page, admin, 'not-the-password');
  await see(page, /Try again in 1[45]:\d\d/);
  await screenshot(page, 'locked-phone');
  await expectAccessible(page);

  await sandbox.advance(10 * MINUTE_MS);
  await page.clock.fastForward(10 * MINUTE_MS);
  await see(page, /Try again in [34]:\d\d/);
  await Promise.all([page.waitForResponse((reply) => reply.status() === 423), signIn(page, admin)]);

  await sandbox.advance(5 * MINUTE_MS);
  await page.clock.fastForward(5 * MINUTE_MS);
  await text(page, /Try again in/).waitFor({ state: 'hidden' });
  await signIn(page, admin);
  await signedIn(page);
});

test('sign-in names what is missing, shows the password on request, says when it is offline, and goes on to the address', async () => {
  const { admin } = await createMerchant(sandbox);
  const page = await open('/transactions?status=failed');
  await button(page, 'Sign in').waitFor();
  await screenshot(page, 'sign-in-pc');
  await button(page, 'Sign in').click();
  await see(page, 'Enter your email address.');
  await see(page, 'Enter your password.');
  await button(page, 'Show password').click();
  expect(await page.getByLabel('Password', { exact: true }).getAttribute('type')).not.toBe('password');

  await page.context().setOffline(true);
  await signIn(page, admin);
  await see(page, 'You are offline.');
  await page.context().setOffline(false);
  await text(page, 'You are offline.').waitFor({ state: 'hidden' });

  await page.getByRole('link', { name: 'Forgot password?' }).click();
  await button(page, 'Back to sign-in').click();
  await button(page, 'Send link').waitFor({ state: 'detached' });
  await signIn(page, admin);
  await signedIn(page);
  expect(page.url()).toBe(`${sandbox.url}/transactions?status=failed`);
});

test('an invitation arrives by SMTP, and its link sets a password once, even where another user is signed in', async () => {
  const { admin } = await createMerchant(sandbox);
  const invited = { email: 'ke-toan@example.com', name: 'Kế toán trưởng', role: 'accountant' };
  await admin.post('/users', invited);
  const link = linkIn(await mailbox.waitFor(invited.email));

  const page = await open('/dashboard', { as: admin, size: 'tablet' });
  await page.goto(link);
  await see(page, 'Choose a password to join Cửa hàng mẫu.');
  await choosePassword(page, 'too short');
  await see(page, 'Use at least 12 characters.');
  await choosePassword(page, 'password1234');
  await see(page, 'This password is too common.');
  await screenshot(page, 'invitation-tablet');
  await expectAccessible(page);
  await choosePassword(page, NEW_PASSWORD);
  await see(page, 'Your password is saved.');
  expect(page.url()).not.toContain('token');
  expect(await page.getByLabel('Email').inputValue()).toBe(invited.email);
  await signIn(page, invited, NEW_PASSWORD);
  await visitFromAvatar(page, 'Profile');
  await see(page, invited.email);

  await page.goto(link);
  await see(page, 'This link has expired');
});

test('an expired reset link says so and offers a new one, which arrives by SMTP and works', async () => {
  const { admin } = await createMerchant(sandbox);
  await mailbox.waitFor(admin.email);
  await sandbox.anonymous.post('/auth/forgot', { username: admin.email });
  const expired = linkIn(await mailbox.waitFor(admin.email, 1));
  await sandbox.advance(61 * MINUTE_MS);

  const page = await open(expired, { size: 'phone', language: 'vi' });
  await see(page, 'Liên kết đã hết hạn');
  await screenshot(page, 'expired-phone-vi');
  await page.getByRole('link', { name: 'Nhận liên kết mới' }).click();
  await page.getByLabel('Email').fill(`x${admin.email}`);
  await page.keyboard.press('Enter');
  await see(page, 'tối đa 5 liên kết mỗi giờ');
  await button(page, 'Sửa địa chỉ').click();
  await page.getByLabel('Email').fill(admin.email);
  await page.keyboard.press('Enter');
  await see(page, `Nếu ${admin.email} có tài khoản`);
  await screenshot(page, 'link-sent-phone-vi');
  await expectAccessible(page);

  await page.goto(linkIn(await mailbox.waitFor(admin.email, 2)));
  await page.getByLabel('Mật khẩu mới').fill(NEW_PASSWORD);
  await screenshot(page, 'reset-phone-vi');
  await button(page, 'Lưu mật khẩu').click();
  await see(page, 'Đã lưu mật khẩu.');
  await signIn(page, admin, NEW_PASSWORD);
  await signedIn(page);
});
