import { DAY_MS } from '@merchant-payments/core';
import { beforeEach, expect, test } from 'vitest';
import { useSandboxWithBank } from '../backend/test/support/bank';
import { sendFile } from '../backend/test/support/bank-files';
import {
  createMerchant,
  detailPane,
  expectAccessible,
  PASSWORD,
  rows,
  screenshot,
  see,
  SIZES,
  text,
  useBrowser,
} from './support/browser';
import { confirmRefund, fillRefund, refundButton } from './support/refund-form';

const { sandbox, bank } = useSandboxWithBank();
const { open } = useBrowser(sandbox);
let merchant;
beforeEach(async () => {
  merchant = await createMerchant(sandbox);
});

const payByCard = (fields = {}) =>
  merchant.pay({ method: 'atm_domestic', card: '9704361234561234', ...fields });
const openPayment = (payment, options = {}) =>
  open(`/transactions/${payment.id}`, { as: merchant.admin, ...options });
const refundsOf = async (payment) => (await merchant.admin.get(`/transactions/${payment.id}`)).refunds;

/** Whole inside the window, and not behind anything. */
async function expectOnScreen(locator) {
  const isInSight = (element) => {
    const { left, right, top, bottom } = element.getBoundingClientRect();
    const corners = [
      [left + 2, top + 8],
      [right - 2, bottom - 2],
    ];
    return corners.every(([x, y]) => element.contains(document.elementFromPoint(x, y)));
  };
  await expect.poll(() => locator.evaluate(isInSight), { timeout: 30_000 }).toBe(true);
}

test.each(['phone', 'tablet', 'pc'])('a refund goes from the form to its result, on a %s', async (size) => {
  const payment = await payByCard();
  const page = await openPayment(payment, { size });
  await refundButton(page).click();
  expect(await page.getByLabel('Amount to refund').inputValue()).toBe('500,000');
  await see(page, 'The fee of 11,100 ₫ is not returned');
  await fillRefund(page, '200000');
  await screenshot(page, `refund-form-${size}`);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Review refund' }).click();
  await see(page.getByRole('dialog').last(), '970436******1234');
  await screenshot(page, `refund-confirm-${size}`);
  await page.getByRole('button', { name: 'Refund 200,000' }).dblclick();

  await see(page.getByTestId('refunds-of-payment'), 'Not yet sent');
  await see(page, 'A refund is in progress');
  await screenshot(page, `refund-waiting-${size}`);
  await sandbox.run('bank-calls');
  await see(page, `Refunded 200,000 ₫ on order ${payment.orderId}`);
  await refundButton(page).waitFor();
  await screenshot(page, `refund-done-${size}`);
  expect(bank.creditsFor(payment)).toEqual([200_000]);
});

test('check 5: with 200,000 of 500,000 refunded, 400,000 exceeds 300,000 refundable', async () => {
  const payment = await payByCard();
  await merchant.refund(payment, 200_000);
  const page = await openPayment(payment, { size: 'phone' });
  await refundButton(page).click();
  expect(await page.getByLabel('Amount to refund').inputValue()).toBe('300,000');
  await fillRefund(page, '400,000');
  await page.getByRole('button', { name: 'Review refund' }).click();
  await see(page, 'exceeds 300,000 refundable');
  await screenshot(page, 'refund-exceeds');
  expect(await page.getByRole('dialog').count()).toBe(0);
  expect(await refundsOf(payment)).toHaveLength(1);
});

test('check 6: a branch user without the permission has no Refund button', async () => {
  const payment = await payByCard();
  const allowed = await openPayment(payment, { as: await merchant.cashier(0, true) });
  await refundButton(allowed).waitFor();
  const page = await open(`/transactions/${payment.id}`, { as: await merchant.cashier(0, false) });
  await see(page.getByTestId('detail-pane'), payment.gatewayRef);
  expect(
    await page
      .getByTestId('detail-pane')
      .getByText(/refund/i)
      .count(),
  ).toBe(0);
});

test('the detail says why a payment cannot be refunded', async () => {
  const old = await payByCard({ createdAt: sandbox.ago(181 * DAY_MS) });
  const spent = await payByCard({ amount: 1500 });
  await merchant.refund(spent, 1000);
  const page = await openPayment(old);
  await see(page, 'more than 180 days old');
  await page.goto(`/transactions/${spent.id}`);
  await see(page, 'Less than 1,000 ₫ is left');
  expect(await refundButton(page).count()).toBe(0);
});

test('a wrong password is in sight on a small phone and warns of the lock, and nothing else typed is lost', async () => {
  const payment = await payByCard();
  const page = await openPayment(payment, { size: 'phone' });
  await refundButton(page).click();
  await fillRefund(page, '50000', 'not-the-password');
  await confirmRefund(page);
  await page.locator('input[type="password"][aria-invalid="true"]').waitFor();
  await expectOnScreen(text(page, 'The password is wrong. 4 more wrong tries lock your account'));
  await screenshot(page, 'refund-wrong-password');
  await page.getByRole('button', { name: 'Back' }).click();
  await refundButton(page).click();
  expect(await page.getByLabel('Amount to refund').inputValue()).toBe('50,000');
  await page.getByLabel('Your password').fill(PASSWORD);
  await page.setViewportSize(SIZES.pc);
  await confirmRefund(page);
  await page.getByTestId('refunds-of-payment').waitFor();
  expect(await refundsOf(payment)).toMatchObject([{ amount: 50_000, reason: 'Goods returned' }]);
});

test('after a reload, and after the bank declines, the form starts from what was tried', async () => {
  const payment = await payByCard();
  bank.answer(payment, { status: 'failed' });
  const page = await openPayment(payment, { size: 'phone' });
  const typed = () =>
    Promise.all(
      [page.getByLabel('Amount to refund'), page.getByLabel('Reason', { exact: true })].map((field) =>
        field.inputValue(),
      ),
    );
  await refundButton(page).click();
  await fillRefund(page, '50000');
  await page.reload();
  expect(await typed()).toEqual(['50,000', 'Goods returned']);
  await page.getByLabel('Your password').fill(PASSWORD);
  await confirmRefund(page);
  await page.getByTestId('refunds-of-payment').waitFor();
  await sandbox.run('bank-calls');
  await refundButton(page).click();
  expect(await typed()).toEqual(['50,000', 'Goods returned']);
});

test('a form that can no longer be sent says why', async () => {
  const [payment, cashier] = [await payByCard({ orderId: 'W'.repeat(94) }), await merchant.cashier(0, true)];
  const page = await openPayment(payment, { as: cashier, size: 'phone' });
  await refundButton(page).click();
  await fillRefund(page, '500000');
  await page.getByLabel('Reason', { exact: true }).fill('\u200b'.repeat(5));
  await page.getByRole('button', { name: 'Review refund' }).click();
  await see(page, 'Give a reason of 5 to 200 characters');
  await merchant.admin.call('PATCH', `/users/${cashier.id}`, { canRefund: false });
  await see(page, 'You do not have permission to refund');
  await screenshot(page, 'refund-forbidden');

  await merchant.admin.call('PATCH', `/users/${cashier.id}`, { canRefund: true });
  await fillRefund(page, '500000');
  await confirmRefund(page);
  await page.getByTestId('refunds-of-payment').waitFor();
  await sandbox.run('bank-calls');
  await expectOnScreen(text(page, 'Refunded 500,000 ₫ on order'));
  await screenshot(page, 'refund-long-toast');
  await page.goForward();
  await see(page, 'Nothing is left of it to refund');
  expect(await page.getByLabel('Amount to refund').count()).toBe(0);
});

test('the confirm sheet says that the bank’s file denies the payment', async () => {
  const payment = await payByCard();
  const { today } = sandbox;
  const file = `gateway_ref,amount,status\n${payment.gatewayRef},500000,failed`;
  await sendFile(sandbox, 'bank', file, { from: today, to: today, mid: payment.mid });
  await sandbox.run('auto-check');
  const page = await openPayment(payment, { size: 'phone' });
  await refundButton(page).click();
  await fillRefund(page, '500000');
  await page.getByRole('button', { name: 'Review refund' }).click();
  await see(page.getByRole('dialog').last(), 'The bank’s file says that this payment failed');
  await screenshot(page, 'refund-confirm-denied');
});

test('refunds are searched, and totalled and filtered by requester', async () => {
  const cashier = await merchant.cashier(0, true);
  await cashier.requestRefund(await merchant.pay({ orderId: 'Đơn Tết-7' }), 30_000);
  await cashier.requestRefund(await merchant.pay(), 40_000);
  const { bankRef } = await merchant.refund(await merchant.pay({ orderId: 'BY-ADMIN' }), 5000);
  const page = await open('/refunds', { as: merchant.admin });
  await see(page, '3 refunds · 75,000 ₫ refunded');
  await page.getByRole('button', { name: 'By requester' }).click();
  await see(detailPane(page), '70,000 ₫');
  await screenshot(page, 'refunds-by-requester');
  await text(detailPane(page), 'Thu ngân').click();
  await see(page, '2 refunds · 70,000 ₫ refunded');
  await page.getByPlaceholder('Order, card, amount').fill('don tet');
  await see(page, '1 refund · 30,000 ₫ refunded');
  await screenshot(page, 'refunds-search');
  await page.goto(`/refunds?q=${bankRef.slice(1)}`);
  await see(rows(page), 'BY-ADMIN');
  expect(await rows(page).count()).toBe(1);
});

test('refunds are disabled offline', async () => {
  const page = await openPayment(await payByCard(), { size: 'phone' });
  await refundButton(page).click();
  await fillRefund(page, '1000');
  await page.context().setOffline(true);
  await see(page, 'Refunds need a connection');
  await screenshot(page, 'refund-offline');
  expect(await page.getByRole('button', { name: 'Review refund' }).isDisabled()).toBe(true);
  await page.context().setOffline(false);
  await confirmRefund(page);
  await see(page.getByTestId('refunds-of-payment'), '1,000 ₫');
});

test('a result that comes while the user is elsewhere is announced and badged', async () => {
  const payment = await payByCard();
  bank.answer(payment, { status: 'failed', failureReason: 'Card closed' });
  const page = await openPayment(payment);
  await refundButton(page).click();
  await fillRefund(page, '1000');
  await confirmRefund(page);
  await page.getByTestId('refunds-of-payment').waitFor();
  await page.getByRole('navigation').getByRole('link', { name: 'Dashboard' }).click();
  await sandbox.run('bank-calls');
  await see(page, 'failed: Card closed');
  const badged = page.getByRole('navigation').getByRole('link', { name: /Refunds.*1 waiting/ });
  await badged.click();
  await badged.waitFor({ state: 'detached' });
});

test.each([
  ['pc', 'en', ['Not yet sent', /At the bank since \d\d:\d\d/, 'Failed: Card closed', 'Refunded']],
  ['tablet', 'vi', ['Chưa gửi', /Chờ ngân hàng từ \d\d:\d\d/, 'Thất bại: Thẻ đã đóng', 'Đã hoàn']],
  ['phone', 'vi', ['Chưa gửi', /Chờ ngân hàng từ \d\d:\d\d/, 'Thất bại: Thẻ đã đóng', 'Đã hoàn']],
])('the list tells where each refund is, on a %s in %s', async (size, language, states) => {
  const done = await merchant.refund(await merchant.pay(), 200_000);
  for (const answer of [{ status: 'failed', failureReason: 'Card closed' }, 503]) {
    const payment = await merchant.pay();
    bank.answer(payment, answer);
    await merchant.refund(payment, 35_000);
  }
  await merchant.admin.requestRefund(await merchant.pay({ amount: 99_999_999_999 }), 99_999_999_999);
  const page = await open('/refunds', { as: merchant.admin, size, language });
  for (const [index, state] of states.entries()) await see(rows(page).nth(index), state);
  await screenshot(page, `refunds-${size}`);
  await expectAccessible(page);
  await rows(page).last().click();
  await text(page.getByTestId('detail-pane'), done.bankRef).waitFor();
  await screenshot(page, `refund-detail-${size}`);
  await expectAccessible(page);
});

test('after a refund, the form starts again from what is left, in Vietnamese too', async () => {
  const payment = await payByCard();
  const page = await openPayment(payment, { language: 'vi', size: 'phone' });
  const openForm = () => page.getByRole('button', { name: 'Hoàn tiền', exact: true }).click();
  await openForm();
  await page.getByRole('button', { name: 'Xem lại và hoàn tiền' }).click();
  await see(page, 'Hãy nhập lý do từ 5 đến 200 ký tự');
  await screenshot(page, 'refund-errors-vi');
  await page.getByLabel('Số tiền hoàn').fill('150.000');
  await page.getByRole('radio', { name: 'Khách trả hàng' }).click();
  await page.getByLabel('Mật khẩu của bạn').fill(PASSWORD);
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'Hoàn 150.000' }).waitFor();
  await screenshot(page, 'refund-confirm-vi');
  await page.getByRole('button', { name: 'Hoàn 150.000' }).click();
  await page.getByTestId('refunds-of-payment').waitFor();
  await sandbox.run('bank-calls');
  await openForm();
  expect(await page.getByLabel('Số tiền hoàn').inputValue()).toBe('350.000');
  expect(await page.getByLabel('Lý do', { exact: true }).inputValue()).toBe('');
});
