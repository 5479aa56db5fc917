import { readFileSync } from 'node:fs';
import { addDays, HOUR_MS } from '@merchant-payments/core';
import { expect, test } from 'vitest';
import { csvRecords, makeFile } from '../backend/test/support/recon-files';
import { vietnamInstant } from '../backend/test/support/sandbox';
import {
  address,
  createMerchant,
  expectAccessible,
  rows,
  screenshot,
  see,
  useBrowser,
  useSandbox,
} from './support/browser';

const sandbox = useSandbox();
const { open } = useBrowser(sandbox);

const button = (within, name) => within.getByRole('button', { name, exact: typeof name === 'string' });
const files = (page) => page.getByTestId('recon-file');
const daysAgo = (count) => addDays(sandbox.today, -count);
const payOn = (merchant, day, fields = {}) =>
  merchant.pay({ createdAt: vietnamInstant(day, '10:00:00'), ...fields });

/** The bank's file for one day of the head office. */
async function bankSettles(merchant, day, payments) {
  const { mid } = merchant.branches[0];
  const lines = payments.map(({ gatewayRef, amount }) => `${gatewayRef},${amount},${mid}`);
  const query = new URLSearchParams({ from: day, to: day, mid, name: `sao-ke-${day}.csv` });
  await sandbox.provider.post(
    `/provider/bank-files?${query}`,
    Buffer.from(['reference,amount,mid', ...lines].join('\n')),
  );
  await sandbox.run('auto-check');
}

async function merchantWithMismatch(day = daysAgo(1)) {
  const merchant = await createMerchant(sandbox);
  const payment = await payOn(merchant, day, { orderId: 'DH-LECH' });
  await bankSettles(merchant, day, [{ ...payment, amount: 450_000 }]);
  return { merchant, payment };
}

test.each(['pc', 'phone'])(
  'check 9: a CSV for 1–31 March is queued, then ready, and is handed over (%s)',
  async (size) => {
    const merchant = await createMerchant(sandbox);
    for (const day of ['2026-02-28', '2026-03-01', '2026-03-31']) await payOn(merchant, day);
    const accountant = await merchant.invite({ role: 'accountant' });
    const page = await open('/reconciliation?from=2026-03-01&to=2026-03-31', { as: accountant, size });
    await button(page, 'Request file').click();
    await page.getByRole('radio', { name: 'CSV' }).click();
    await screenshot(page, `request-file-${size}`);
    await button(page, 'Request 1 Mar – 31 Mar 2026').click();
    await see(files(page), 'Queued');
    await sandbox.run('recon-files');
    await see(files(page), 'Ready');
    await expectAccessible(page);

    const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Download').click()]);
    expect(download.suggestedFilename()).toBe('reconciliation_all_2026-03-01_2026-03-31.csv');
    expect(csvRecords(readFileSync(await download.path())).map((row) => row.date)).toEqual([
      '2026-03-01',
      '2026-03-31',
    ]);
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('signature');
  },
);

test('an expired file cannot be downloaded, and is requested again with one press', async () => {
  const merchant = await createMerchant(sandbox);
  const { from, to } = await makeFile(merchant.admin, { scope: merchant.branches[1].id, format: 'xlsx' });
  await sandbox.advance(25 * HOUR_MS);
  const page = await open('/reconciliation/files', { as: merchant.admin });
  await see(files(page), 'Expired');
  expect(await button(page, 'Download').count()).toBe(0);
  await button(page, 'Request again').click();
  await see(files(page), 'Queued');
  await sandbox.run('recon-files');
  await button(page, 'Download').waitFor();
  const [again] = await merchant.admin.list('/recon-files');
  expect(again).toMatchObject({
    from,
    to,
    format: 'xlsx',
    branchId: merchant.branches[1].id,
    unavailable: null,
  });
});

test('a sixth queued file is refused in the form, and offline none can be requested', async () => {
  const { admin } = await createMerchant(sandbox);
  const request = { from: sandbox.today, to: sandbox.today, format: 'csv' };
  for (let count = 0; count < 5; count++) await admin.post('/recon-files', request);
  const page = await open('/reconciliation', { as: admin });
  await button(page, 'Request file').click();
  await button(page, /^Request \d/).click();
  await see(page, '5 files are already queued');
  await page.keyboard.press('Escape');
  await page.context().setOffline(true);
  await page.getByRole('radio', { name: 'Resolved' }).click();
  await see(page, 'You are offline');
  await page.getByRole('radio', { name: 'Open' }).click();
  await see(page.getByTestId('verdict'), 'Nothing to check');
  await expect.poll(() => button(page, 'Request file').isDisabled(), { timeout: 30_000 }).toBe(true);
});

test('the verdict tells not checked, a gap, and a match apart', async () => {
  const merchant = await createMerchant(sandbox);
  const [earlier, later] = [await payOn(merchant, daysAgo(2)), await payOn(merchant, daysAgo(1))];
  const page = await open('/reconciliation', { as: merchant.admin });
  const verdict = page.getByTestId('verdict');
  const colourOf = async (words) => {
    await see(verdict, words, { exact: true });
    return verdict.evaluate((element) => getComputedStyle(element).backgroundColor);
  };
  const waiting = await colourOf('Not checked yet');
  await screenshot(page, 'verdict-not-checked');
  await bankSettles(merchant, daysAgo(1), [later]);
  expect(await colourOf('Only partly checked')).toBe(waiting);
  await bankSettles(merchant, daysAgo(2), [earlier]);
  expect(await colourOf('The books match the bank')).not.toBe(waiting);
  await merchant.pay();
  await see(verdict, 'The books match the bank through');
  await see(verdict, '1 payment not checked yet');
  await screenshot(page, 'verdict-clean-so-far');
  await expectAccessible(page);
});

test('asking about a bank row that is no payment of ours sends its reference', async () => {
  const merchant = await createMerchant(sandbox);
  await bankSettles(merchant, daysAgo(1), [{ gatewayRef: '00999999', amount: 120_000 }]);
  const page = await open('/reconciliation', { as: merchant.admin });
  await rows(page).click();
  await page.getByRole('link', { name: 'Ask the provider' }).click();
  await page.getByPlaceholder('Write a message').fill('Whose is this?');
  await page.keyboard.press('Enter');
  const sent = async () =>
    (await sandbox.provider.get('/provider/chat/messages', { unitId: merchant.id })).items;
  await expect
    .poll(sent, { timeout: 30_000 })
    .toMatchObject([{ body: 'Reference 00999999\nWhose is this?' }]);
  expect(address(page)).toEqual({ path: '/chat' });
});

test('an accountant compares both sides of a discrepancy and resolves it with a note', async () => {
  const { merchant, payment } = await merchantWithMismatch();
  const accountant = await merchant.invite({ role: 'accountant', name: 'Kế toán trưởng' });
  const page = await open('/reconciliation', { as: accountant });
  const menuItem = page.getByRole('navigation').getByRole('link', { name: /Reconciliation/ });
  await see(page.getByTestId('verdict'), '1 discrepancy needs attention');
  await see(page.getByTestId('count-mismatched'), '500,000 ₫');
  await see(menuItem, '1');
  await rows(page).click();
  const detail = page.getByTestId('detail-pane');
  for (const words of ['500,000 ₫', '450,000 ₫', '−50,000 ₫', 'Amount differs', 'sao-ke-'])
    await see(detail, words);
  expect(await detail.getByRole('link', { name: 'Ask the provider' }).getAttribute('href')).toBe(
    `/chat?transaction=${payment.id}`,
  );
  await expectAccessible(page);

  await button(page, 'Resolve with a note').click();
  await button(page, 'Mark as resolved').click();
  await see(page, 'Say what was found or agreed.');
  await page.getByRole('textbox', { name: 'Note' }).fill('Ngân hàng sẽ bù vào kỳ sau');
  await screenshot(page, 'resolve');
  await page.keyboard.press('Escape');
  await button(page, 'Resolve with a note').click();
  await button(page, 'Mark as resolved').click();
  await see(detail, 'Accepted by Kế toán trưởng');
  await see(detail, 'Ngân hàng sẽ bù vào kỳ sau');
  await see(page.getByTestId('verdict'), 'No open discrepancies');
  await menuItem.getByText('1').waitFor({ state: 'detached' });
  await page.getByRole('radio', { name: 'Resolved (1)' }).click();
  await see(rows(page), payment.gatewayRef);
  await screenshot(page, 'resolved');
});

test('a branch user cannot resolve, and sees a discrepancy resolve itself', async () => {
  const { merchant, payment } = await merchantWithMismatch();
  const page = await open('/reconciliation', { as: await merchant.cashier(), size: 'phone' });
  await rows(page).click();
  await see(page, 'An admin or an accountant can resolve this.');
  expect(await button(page, 'Resolve with a note').count()).toBe(0);
  await bankSettles(merchant, daysAgo(1), [payment]);
  await see(page.getByTestId('detail-pane'), 'Resolved itself');
  await page.getByRole('link', { name: 'Open the payment' }).click();
  await expect.poll(() => address(page)).toEqual({ path: `/transactions/${payment.id}` });
});

test('a quiet period points to a discrepancy outside it', async () => {
  const { merchant } = await merchantWithMismatch(daysAgo(45));
  const page = await open('/reconciliation', { as: merchant.admin });
  await button(page, '1 open discrepancy outside this period').click();
  await see(rows(page), 'Amounts differ');
});

test('a day is opened from the strip', async () => {
  const day = daysAgo(45);
  const { merchant } = await merchantWithMismatch(day);
  const page = await open(`/reconciliation?from=${daysAgo(100)}&to=${sandbox.today}`, { as: merchant.admin });
  await button(page, /Day by day/).click();
  await button(page, /1 open/).click();
  await expect.poll(() => address(page)).toMatchObject({ from: day, to: day });
});
