import { readFileSync } from 'node:fs';
import { addDays } from '@merchant-payments/core';
import { beforeAll, expect, test } from 'vitest';
import { csvRecords, total } from '../backend/test/support/recon-files';
import { vietnamInstant } from '../backend/test/support/sandbox';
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

const sandbox = useSandbox();
const { open } = useBrowser(sandbox);
let merchant;
let day;

const button = (within, name) => within.getByRole('button', { name, exact: true }).filter({ visible: true });
const expectRows = (page, orders) =>
  expect
    .poll(() => rows(page).allInnerTexts(), { timeout: 30_000 })
    .toEqual(orders.map((order) => expect.stringContaining(order)));

async function exportAsCsv(page, within = page) {
  await button(within, 'Export').click();
  await page.getByRole('radio', { name: 'CSV' }).click();
  await button(page, 'Make the file').click();
  await see(page.getByRole('dialog'), 'Queued');
  await sandbox.run('recon-files');
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Download').click()]);
  await expectAccessible(page);
  await screenshot(page, `export-${download.suggestedFilename().split('_')[0]}`);
  await page.keyboard.press('Escape');
  return csvRecords(readFileSync(await download.path()));
}

beforeAll(async () => {
  merchant = await createMerchant(sandbox);
  day = sandbox.today;
  const pay = (orderId, amount, time, fields = {}) =>
    merchant.pay({
      orderId,
      amount,
      gatewayRef: `ref-${time}`,
      createdAt: vietnamInstant(day, time),
      ...fields,
    });
  await pay('19457', 200_000, '05:00:00');
  const refunded = await pay('Đơn SV270106-19457', 639_000, '07:00:00');
  await pay('SV270106-20001', 900_000, '08:00:00');
  await pay('SV270106-20002', 50_000, '08:30:00', { status: 'failed', failureCode: '51' });
  await merchant.refund(refunded, 39_000);
  const bankRows = `reference,amount\nref-05:00:00,200000\nref-07:00:00,640000\nref-08:00:00,900000`;
  await sandbox.provider.post(
    `/provider/bank-files?from=${day}&to=${day}&mid=${refunded.mid}`,
    Buffer.from(bankRows),
  );
  await sandbox.nextDay();
  for (const job of ['close-day', 'auto-check']) await sandbox.run(job);
});

test('a cashier finds what a customer reads out, the exact match first, and then their shift', async () => {
  const page = await open('/transactions', { as: merchant.admin, size: 'phone' });
  await page.getByRole('searchbox').fill('19457');
  await expectRows(page, ['200,000', '639,000']);
  await see(page, '2 payments · Gross 839,000 ₫ · Fees 18,980 ₫');

  await page.getByRole('searchbox').fill('');
  await button(page, 'Filters').click();
  await page.getByLabel('From time').fill('6');
  await page.getByLabel('Until time').fill('8h30');
  await button(page, 'Done').click();
  await expectRows(page, ['900,000', '639,000']);
  await page.reload();
  await see(page, '06:00 – 08:30');
  await see(page, '2 payments · Gross 1,539,000 ₫');
  await expectAccessible(page);
});

test('payments sorted by amount are exported as they are listed', async () => {
  const page = await open('/transactions?q=sv27', { as: merchant.admin });
  await page.getByRole('button', { name: /^Sort/ }).click();
  await page.getByRole('menuitem', { name: 'Smallest first' }).click();
  await expectRows(page, ['20002', '19457', '20001']);
  await see(page, '3 payments · Gross 1,539,000 ₫ · Fees 32,980 ₫ · Not paid 50,000 ₫');
  const file = await exportAsCsv(page);
  expect(file.map((row) => row.amount)).toEqual(['50000', '639000', '900000']);
  expect([total(file, 'gross'), total(file, 'fee')]).toEqual([1_539_000, 32_980]);
});

test.each([
  ['/refunds?q=don', '39,000 ₫ refunded', 'refunded', 39_000],
  ['/payouts', '1 payout · Amount due 1,661,920 ₫', 'amount_due', 1_661_920],
  ['/reconciliation?kind=amount_mismatch', '1 discrepancy · At stake 1,000 ₫', 'at_stake', 1000],
])('%s states its sum, and its file has the same', async (path, sentence, column, sum) => {
  const page = await open(path, { as: merchant.admin });
  await see(page, sentence);
  expect(total(await exportAsCsv(page), column)).toBe(sum);
});

test('a payout’s items are exported from its pane', async () => {
  const [payout] = await merchant.admin.list('/settlements', { to: addDays(sandbox.today, -1) });
  const page = await open(`/payouts/${payout.id}`, { as: merchant.admin });
  await detailPane(page).getByRole('button', { name: /Gross/ }).first().click();
  await see(detailPane(page), '3 items');
  expect(total(await exportAsCsv(page, detailPane(page)), 'amount')).toBe(1_739_000);
});
