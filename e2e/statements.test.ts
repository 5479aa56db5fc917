import { readFileSync } from 'node:fs';
import { addDays, MAX_PAYMENT_AMOUNT } from '@merchant-payments/core';
import { beforeAll, expect, test } from 'vitest';
import { comingMonths } from '../backend/test/support/statements';
import { payingIn } from '../backend/test/support/transfers';
import {
  createMerchant,
  detailPane,
  expectAccessible,
  rows,
  screenshot,
  see,
  useBrowser,
  useSandbox,
} from './support/browser';
import { layoutFaults } from './support/layout-faults';

const sandbox = useSandbox();
const { open } = useBrowser(sandbox);
const { goTo, closeUpTo, closeAndWork, transfersOf, pay } = payingIn(sandbox);
const button = (page, name) => page.getByRole('button', { name, exact: true });
let shop, chain, payment;

beforeAll(async () => {
  const [first, second] = comingMonths(sandbox);
  await goTo(addDays(first.to, -1));
  shop = await createMerchant(sandbox, { price: { vatPercent: 10 } });
  chain = await createMerchant(sandbox, {
    price: { vatPercent: 8 },
    branchNames: ['Trụ sở chính Tầng 12 Trung tâm Thương mại Nguyễn Thị Minh Khai', 'Cầu Giấy'],
  });
  await shop.pay();
  for (const { mid } of chain.branches) await chain.pay({ mid, amount: MAX_PAYMENT_AMOUNT });
  await closeAndWork();
  await pay((await transfersOf(shop))[0]);
  await transfersOf(chain);
  payment = await shop.pay({ amount: 250_000, mid: shop.branches[1].mid });
  await closeUpTo(second.from);
});

const addressOf = async ({ admin }) => `/payouts/statement-${(await admin.list('/statements'))[0].id}`;

test('an accountant reads the statement, saves it, disputes it, and confirms it after the reply', async () => {
  const page = await open('/payouts', { as: await shop.invite({ role: 'accountant', name: 'Kế toán' }) });
  await button(page, 'Statements (1)').click();
  await see(detailPane(page), 'To confirm');
  await screenshot(page, 'statements');
  await detailPane(page).getByTestId('list-row').click();
  for (const words of ['Includes 1,564 ₫ of VAT', '−488,900 ₫', '243,900 ₫'])
    await see(page.getByTestId('statement'), words);
  await see(page.getByTestId('statement-check'), '2 payments are not checked yet.');

  await page.getByRole('radio', { name: 'Tiếng Việt' }).click();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'PDF').click()]);
  expect(download.suggestedFilename()).toMatch(/^statement_\d{4}-\d\d_0312345678-0001_vi\.pdf$/);
  expect(readFileSync(await download.path()).toString('latin1', 0, 5)).toBe('%PDF-');

  await button(page, 'Dispute').click();
  await button(page, 'Send the dispute').click();
  await see(page, 'Say which figure is wrong');
  await page.getByLabel('What is wrong').fill('Thiếu ưu đãi phí');
  await screenshot(page, 'statement-dispute');
  await button(page, 'Send the dispute').click();
  await see(page.getByTestId('statement-record'), 'Disputed by Kế toán');

  // The reply arrives while the sheet covers the record, so it must be read first.
  await button(page, 'Confirm').click();
  const [{ id }] = await shop.admin.list('/statements');
  await sandbox.provider.post(`/provider/statements/${id}/reply`, { note: 'Ưu đãi ghi vào tháng này' });
  await button(page, 'Confirm the statement').click();
  await see(page, 'Somebody has just added to this statement’s record');
  await button(page, 'Cancel').click();
  await see(page.getByTestId('statement-record'), 'Ưu đãi ghi vào tháng này');
  await button(page, 'Confirm').click();
  await page.getByLabel('Remark (optional)').fill('Chờ hóa đơn phí');
  await button(page, 'Confirm the statement').click();
  for (const words of ['Confirmed by Kế toán', 'Chờ hóa đơn phí'])
    await see(page.getByTestId('statement-record'), words);
  await button(page, 'Statements').waitFor();
  expect(await button(page, 'Dispute').count()).toBe(0);
  await screenshot(page, 'statement-confirmed');

  // The month stays chosen from its payouts to its transfers.
  await page.getByRole('link', { name: 'The month’s payouts' }).click();
  await see(page, '2 payouts · Amount due 732,800 ₫');
  await page.getByRole('link', { name: 'Bank transfers', exact: true }).click();
  await see(page, '1 transfer · Paid 488,900 ₫');
  const [{ month }] = await shop.admin.list('/statements');
  expect(page.url()).toContain(`from=${month}-01`);
});

test('a branch user has that branch’s part, and cannot answer', async () => {
  const page = await open(await addressOf(chain), { as: await chain.cashier(1), size: 'phone' });
  await see(page, 'This is the part for Cầu Giấy.');
  expect(await button(page, 'Confirm').count()).toBe(0);
  await button(page, 'Back').click();
  await see(rows(page), 'No. 0312345678/2-0001');
});

test.each([
  ['phone', 'vi'],
  ['tablet', 'vi'],
  ['pc', 'en'],
])('a statement holds long names and huge sums on a %s in %s', async (size, language) => {
  const page = await open(await addressOf(chain), { as: chain.admin, size, language });
  await see(page.getByTestId('statement'), /195.999.997.798/);
  await screenshot(page, `statement-${size}`);
  expect(await layoutFaults(page)).toEqual([]);
  await expectAccessible(page);
  await page.getByTestId('statement-vat').scrollIntoViewIfNeeded();
  await screenshot(page, `statement-${size}-end`);
});

test('the payment and the price list show the VAT within a fee', async () => {
  const page = await open(`/transactions/${payment.id}`, { as: shop.admin });
  await see(detailPane(page), 'The fee includes 555 ₫ of VAT at 10%');
  await screenshot(page, 'payment-vat');
  await page.goto('/fees');
  await page.getByLabel('Try an amount').fill('250000');
  for (const words of ['Includes 10% VAT', '555 ₫ of VAT'])
    await see(page.getByRole('group', { name: 'QR' }), words);
  await screenshot(page, 'fees-vat');
});
