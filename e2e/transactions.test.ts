import { DAY_MS, MINUTE_MS } from '@merchant-payments/core';
import { describe, expect, test } from 'vitest';
import {
  createMerchant,
  detailPane,
  expectAccessible,
  rows,
  screenshot,
  see,
  text,
  useBrowser,
  useSandbox,
} from './support/browser';

const sandbox = useSandbox();
const { open } = useBrowser(sandbox);

const queryOf = (page) => Object.fromEntries(new URL(page.url()).searchParams);
const expectRows = (page, orders) =>
  expect
    .poll(() => rows(page).allInnerTexts(), { timeout: 30_000 })
    .toEqual(orders.map((order) => expect.stringContaining(order)));

test('check 2: 250,000 at 20‰ + 1,100 shows fee 6,100 as its sum, and net 243,900', async () => {
  const merchant = await createMerchant(sandbox);
  await merchant.pay({ amount: 250_000, method: 'atm_domestic', card: '9704 3612 3456 1234' });
  const page = await open('/transactions', { as: merchant.admin, size: 'phone' });
  await rows(page).click();
  for (const words of ['250,000 × 20‰ + 1,100 = 6,100', '243,900 ₫', '970436******1234', 'Not checked yet'])
    await see(detailPane(page), words);
  await expectAccessible(page);
});

test('filters stay in the address, through a reload, and after Back', async () => {
  const merchant = await createMerchant(sandbox);
  await merchant.pay({ orderId: 'DH-wanted', amount: 200_000, method: 'ewallet' });
  await merchant.pay({ orderId: 'DH-too-small', amount: 199_999, method: 'ewallet' });
  await merchant.pay({ orderId: 'DH-other-method', amount: 200_000 });
  await merchant.pay({ orderId: 'other-order', amount: 200_000, method: 'ewallet' });
  const page = await open('/transactions', { as: merchant.admin, size: 'phone' });

  await page.getByRole('searchbox').fill('dh-');
  await page.getByRole('button', { name: 'Filters', exact: true }).click();
  await page.getByRole('radio', { name: 'E-wallet' }).click();
  await page.getByLabel('From amount').fill('200.000');
  await page.getByRole('button', { name: 'Done' }).click();
  await expectRows(page, ['DH-wanted']);
  const filters = { q: 'dh-', method: 'ewallet', min: '200000' };
  expect(queryOf(page)).toEqual(filters);

  await page.reload();
  await rows(page).click();
  await see(detailPane(page), 'Payment succeeded');
  await page.goBack();
  await expectRows(page, ['DH-wanted']);
  expect(queryOf(page)).toEqual(filters);
  expect(await page.getByRole('searchbox').inputValue()).toBe('dh-');
});

test('a search that the filters hide can be made without them', async () => {
  const merchant = await createMerchant(sandbox);
  await merchant.pay({ orderId: 'DH-card', card: '4111111111118642', createdAt: sandbox.ago(3 * DAY_MS) });
  const page = await open(`/transactions?from=${sandbox.today}&to=${sandbox.today}`, { as: merchant.admin });
  await page.getByRole('searchbox').fill(' 8642 ');
  await page.getByRole('link', { name: 'Search without filters' }).click();
  await expectRows(page, ['DH-card']);
});

test('under Success, it says where refunded payments are', async () => {
  const merchant = await createMerchant(sandbox);
  await merchant.refund(
    await merchant.pay({ orderId: 'DH-refunded', createdAt: sandbox.ago(MINUTE_MS) }),
    1000,
  );
  await merchant.pay({ orderId: 'DH-whole' });
  const today = `from=${sandbox.today}&to=${sandbox.today}`;
  const page = await open(`/transactions?status=success&${today}`, { as: merchant.admin });
  await expectRows(page, ['DH-whole']);
  await page.getByRole('button', { name: 'Include them' }).click();
  await expectRows(page, ['DH-whole', 'DH-refunded']);
  await see(page, '2 payments · Gross 1,000,000 ₫ · Fees 22,200 ₫');
  await expectAccessible(page);
});

describe('at the counter', () => {
  test('a failure is in plain words, with what to tell the customer', async () => {
    const merchant = await createMerchant(sandbox);
    const payment = await merchant.pay({ status: 'failed', failureCode: '51' });
    const page = await open(`/transactions/${payment.id}`, { as: merchant.admin, size: 'phone' });
    await see(page, 'Not enough money in the account');
    await see(page, /pay another way\. This attempt took no money\./);
    expect(await page.getByRole('button', { name: /^(Refund|Receipt)$/ }).count()).toBe(0);
    await expectAccessible(page);

    await sandbox.report({ ...payment, status: 'success' });
    await see(page, 'The customer may have been charged');
    await see(page, 'The gateway sent a conflicting report');
    expect(await text(page, /took no money/).count()).toBe(0);
  });

  test.each([
    ['phone', 'vi', /kiểm tra tài khoản đã bị trừ tiền chưa/, 'Sai mã OTP'],
    ['pc', 'en', /Before you pay again, please check/, 'The one-time code was wrong'],
  ])(
    'an unknown code may have charged, until the provider says else (%s)',
    async (size, language, doubt, reason) => {
      const merchant = await createMerchant(sandbox);
      const failureCode = `07${language}`;
      const payment = await merchant.pay({ status: 'failed', failureCode });
      const page = await open(`/transactions/${payment.id}`, { as: merchant.admin, size, language });
      await see(page, doubt);
      await screenshot(page, `unknown-failure-${size}`);
      await sandbox.provider.call('PUT', `/provider/failure-codes/${failureCode}`, {
        reason: 'wrong_otp',
        charge: 'not_charged',
      });
      await page.reload();
      await see(page, reason);
      await see(page, /took no money|không bị trừ tiền/);
    },
  );

  test('a pending payment is followed to its cancellation and reversal', async () => {
    const merchant = await createMerchant(sandbox);
    const payment = await merchant.pay({ status: 'pending', createdAt: sandbox.ago(16 * MINUTE_MS) });
    const page = await open(`/transactions/${payment.id}`, { as: merchant.admin });
    await see(page, /do not pay again yet/);
    await sandbox.run('auto-cancel');
    await see(page, 'Asking the bank to reverse it');
    await see(rows(page), 'Cancelled');
    await sandbox.run('bank-calls');
    await see(page, 'The bank accepted the reversal');
  });

  test('"I was charged twice" is answered from the other attempts', async () => {
    const merchant = await createMerchant(sandbox);
    const failed = await merchant.pay({ orderId: 'DH-9', status: 'failed', failureCode: 'TIMEOUT' });
    const page = await open(`/transactions/${failed.id}`, { as: merchant.admin });
    await see(page, /Please pay again/);
    const second = await merchant.pay({ orderId: 'DH-9', status: 'pending' });
    await see(page, /Please wait for it, unless you are splitting the bill/);
    await sandbox.report({ ...second, status: 'success' });
    await see(page, /Please pay again only if you are splitting the bill/);
    await see(page, 'This order was paid once.');
    const extra = await merchant.pay({ orderId: 'DH-9' });
    await see(page, 'This order was paid 2 times');
    await merchant.refund(extra, extra.amount);
    await see(page, /refunds have put that right/);
  });

  test('an order ID that is used again, or a bill paid in parts, is not taken for this purchase', async () => {
    const merchant = await createMerchant(sandbox);
    const atTable = (fields) => merchant.pay({ orderId: 'BAN-05', amount: 310_000, ...fields });
    await atTable({ createdAt: sandbox.ago(180 * MINUTE_MS) });
    await atTable({ amount: 45_000 });
    await atTable({ amount: 60_000, status: 'pending' });
    const failed = await atTable({ status: 'failed', failureCode: '51' });
    const page = await open(`/transactions/${failed.id}`, { as: merchant.admin });
    await see(page, /Please top up, or pay another way/);
    await see(page, 'Other payments with this order ID');
    expect(await page.getByText(/splitting the bill|This order was paid/).count()).toBe(0);
    await screenshot(page, 'same-order-id');
  });

  test("a receipt is shared and printed without the fee, and an order's text stays text", async () => {
    const merchant = await createMerchant(sandbox);
    const orderId = '<b>Áo & quần</b>';
    const payment = await merchant.pay({ orderId, amount: 250_000 });
    await merchant.refund(payment, 50_000);
    const permissions = ['clipboard-read', 'clipboard-write'];
    const page = await open(`/transactions/${payment.id}`, { as: await merchant.cashier(), permissions });
    await page.getByRole('button', { name: 'Receipt' }).click();
    await page.getByRole('button', { name: 'Share' }).click();
    await see(page, 'Receipt copied');
    const printed = new Promise((resolve) => page.exposeFunction('onPrinted', resolve));
    await page.addInitScript('window.print = () => window.top.onPrinted(document.body.textContent)');
    await page.getByRole('button', { name: 'Print' }).click();

    for (const receipt of [await page.evaluate(() => navigator.clipboard.readText()), await printed]) {
      for (const words of ['Cửa hàng mẫu', orderId, payment.gatewayRef, '250,000', '200,000'])
        expect(receipt).toContain(words);
      expect(receipt).not.toMatch(/6,100|243,900/);
    }
    await page.goBack();
    await see(detailPane(page), 'Fee and net');
  });
});

test("choosing another payment leaves the first one's refund form", async () => {
  const merchant = await createMerchant(sandbox);
  const other = await merchant.pay({ orderId: 'DH-other' });
  const payment = await merchant.pay();
  const page = await open(`/transactions/${payment.id}?refund=1`, { as: merchant.admin });
  await detailPane(page).getByLabel('Reason', { exact: true }).waitFor();
  await text(rows(page), 'DH-other').click();
  await see(detailPane(page), other.gatewayRef);
  expect(queryOf(page)).toEqual({});
});

test.each(['0195f3a2-0000-7000-8000-000000000000', 'nonsense'])(
  'the address of no payment (%s) says so',
  async (id) => {
    const { admin } = await createMerchant(sandbox);
    const page = await open(`/transactions/${id}`, { as: admin });
    await see(page, 'Payment not found');
    await see(page, 'No transactions yet');
  },
);
