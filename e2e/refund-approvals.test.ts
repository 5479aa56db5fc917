import type { Page } from 'playwright-core';
import { beforeEach, expect, test } from 'vitest';
import { useSandboxWithBank } from '../backend/test/support/bank';
import {
  createMerchant,
  detailPane,
  expectAccessible,
  PASSWORD,
  rows,
  screenshot,
  see,
  text,
  useBrowser,
  visitFromAvatar,
} from './support/browser';
import { fillRefund, refundButton } from './support/refund-form';

const { sandbox, bank } = useSandboxWithBank();
const { open } = useBrowser(sandbox);
let merchant, lan, payment;
beforeEach(async () => {
  merchant = await createMerchant(sandbox);
  const branchId = merchant.branches[0].id;
  lan = await merchant.invite({
    role: 'branch_user',
    branchId,
    canRefund: true,
    name: 'Lan',
    refundLimit: 150_000,
  });
  payment = await merchant.pay({ method: 'atm_domestic', card: '9704361234561234' });
});

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const ask = async (of = payment) => (await lan.askForApproval(of, 200_000)).body;
const openRequest = ({ id }, as, options = {}) =>
  open(`/refunds/${id}?view=approvals`, { as, size: 'phone', ...options });

async function paidByBank() {
  await sandbox.run('bank-calls');
  return bank.creditsFor(payment);
}

async function askInForm(page: Page) {
  await refundButton(page).click();
  await fillRefund(page, '200000');
  await button(page, 'Review request').click();
  await button(page, 'Ask for approval').click();
}

test('past the limit the form asks for approval, and an admin gives it on a phone', async () => {
  const admin = await open('/dashboard', { as: merchant.admin, size: 'phone' });
  await admin.evaluate(() => {
    globalThis.notified = [];
    globalThis.Notification = Object.assign(
      function (title, { body }) {
        globalThis.notified.push(`${title}: ${body}`);
      },
      { permission: 'granted' },
    );
  });
  const page = await open(`/transactions/${payment.id}`, { as: lan, size: 'phone' });
  await refundButton(page).click();
  await fillRefund(page, '150000');
  await see(page, '150,000 ₫ is left of your limit for today');
  await button(page, 'Review refund').waitFor();
  await page.getByLabel('Amount to refund').fill('200000');
  await see(page, 'Who can approve it: Quản trị viên');
  await screenshot(page, 'approval-form');
  await button(page, 'Review request').click();
  await see(page, 'No money moves until a second person approves');
  await screenshot(page, 'approval-confirm');
  await button(page, 'Ask for approval').dblclick();
  await see(page.getByTestId('approvals-of-payment'), 'Waiting for approval');
  await screenshot(page, 'approval-on-payment');
  expect(await paidByBank()).toEqual([]);

  await expect
    .poll(() => admin.evaluate(() => globalThis.notified), { timeout: 30_000 })
    .toEqual(['Approval needed: Lan asks you to approve a refund of 200,000\u00a0₫']);
  await see(admin, 'Needs attention');
  await text(admin, '1 refund waits for your approval').scrollIntoViewIfNeeded();
  await screenshot(admin, 'approval-dashboard');
  await text(admin, '1 refund waits for your approval').click();
  await see(admin, 'Waiting for you');
  await screenshot(admin, 'approval-detail');
  await expectAccessible(admin);
  await button(admin, 'Approve').click();
  await see(admin.getByRole('dialog').last(), '970436******1234');
  await admin.getByLabel('Your password').fill('not-the-password');
  await admin.keyboard.press('Enter');
  await see(admin, '4 more wrong tries lock your account');
  await screenshot(admin, 'approval-sheet');
  await admin.getByLabel('Your password').fill(PASSWORD);
  await admin.getByRole('button', { name: 'Approve 200,000' }).click();
  await see(detailPane(admin), 'Approved by Quản trị viên');
  await see(page, 'Quản trị viên approved your refund of 200,000 ₫');

  expect(await paidByBank()).toEqual([200_000]);
  await see(page, `Refunded 200,000 ₫ on order ${payment.orderId}`);
  await see(page.getByTestId('refunds-of-payment'), /Lan · .*\sApproved by Quản trị viên/);
  await screenshot(admin, 'approval-done');
  await admin.goto('/activity');
  await rows(admin).filter({ hasText: 'Approved a refund' }).click();
  await see(admin.getByRole('dialog').last(), 'Lan');
});

test('a requester who was away hears why it was declined, and the form starts from that request', async () => {
  const page = await open(`/transactions/${payment.id}`, { as: lan, size: 'tablet' });
  await askInForm(page);
  await page.getByTestId('approvals-of-payment').waitFor();
  await page.goto('about:blank');

  const admin = await open('/dashboard', { as: merchant.admin });
  const badged = admin.getByRole('navigation').getByRole('link', { name: /Refunds.*1 waiting/ });
  await badged.click();
  await text(admin, '1 refund waits for your approval').click();
  await button(admin, 'Decline').click();
  await admin.getByLabel('Why you decline it').fill('No receipt');
  await screenshot(admin, 'approval-decline-pc');
  await button(admin, 'Decline the refund').click();
  await badged.waitFor({ state: 'detached' });

  await page.goto(`/transactions/${payment.id}?refund=1`);
  await see(page, 'Quản trị viên declined your refund of 200,000 ₫: No receipt');
  await expect
    .poll(() => page.getByLabel('Amount to refund').inputValue(), { timeout: 30_000 })
    .toBe('200,000');
  expect(await paidByBank()).toEqual([]);
});

test('a request withdrawn under the approver’s hand cannot be approved', async () => {
  const request = await ask();
  const [admin, page] = [await openRequest(request, merchant.admin), await openRequest(request, lan)];
  await button(admin, 'Approve').click();
  await button(page, 'Withdraw').click();
  await button(page, 'Withdraw the request').click();
  await see(admin, 'The person who asked took it back');
  expect(await admin.getByRole('button', { name: /Approve/ }).count()).toBe(0);
});

test('a request whose payment a colleague has refunded can only be declined, in Vietnamese too', async () => {
  const request = await ask();
  await ask(await merchant.pay());
  await merchant.refund(payment, 200_000);
  const admin = await openRequest(request, merchant.admin, { language: 'vi', size: 'landscape' });
  await see(admin, 'Hiện không thể duyệt');
  await see(admin, /Quản trị viên đã hoàn 200\.000/);
  expect(await button(admin, 'Duyệt').isDisabled()).toBe(true);
  await screenshot(admin, 'approval-changed-vi');
  await expectAccessible(admin);
});

test('lost replies to a request and to its approval end in one refund', async () => {
  const loseReply = (page: Page, url: string) =>
    page.route(url, (route) =>
      route.request().method() === 'POST' ? route.fetch().then(() => route.abort()) : route.fallback(),
    );
  const page = await open(`/transactions/${payment.id}`, { as: lan });
  await loseReply(page, '**/api/refund-approvals');
  await askInForm(page);
  await see(page.getByTestId('approvals-of-payment'), 'Waiting for approval');
  const [request, ...others] = await lan.list('/refund-approvals');
  expect(others).toEqual([]);

  const admin = await openRequest(request, merchant.admin);
  await loseReply(admin, '**/approve');
  await button(admin, 'Approve').click();
  await admin.getByLabel('Your password').fill(PASSWORD);
  await admin.keyboard.press('Enter');
  await see(detailPane(admin), 'Approved by Quản trị viên');
  expect(await paidByBank()).toEqual([200_000]);
});

test('an admin sets and removes a limit, and a slip never removes it', async () => {
  const page = await open(`/users/${lan.id}?edit=1`, { as: merchant.admin });
  const save = async (limit: string) => {
    await page.getByLabel('Daily refund limit').fill(limit);
    await button(page, 'Save').click();
  };
  await save('2 triệu');
  await see(page, 'Enter a whole number of dong, or leave it empty');
  await screenshot(page, 'limit-form');
  await save('2.000.000');
  await see(detailPane(page), '2,000,000 ₫');
  await page.getByRole('button', { name: /^Edit/ }).click();
  await save('');
  await see(detailPane(page), 'No limit');
  expect((await lan.get('/me')).refundLimit).toBeNull();
  await visitFromAvatar(page, 'Activity log');
  await see(page, 'No limit (was: Limit of 2,000,000 ₫ a day)');
});
