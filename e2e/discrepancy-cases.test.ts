import { addDays } from '@merchant-payments/core';
import { expect, test } from 'vitest';
import { charge, newKey, openBooks, refundRow, tryToCorrect } from '../backend/test/checks/books';
import { vietnamInstant } from '../backend/test/support/sandbox';
import { address, expectAccessible, rows, screenshot, see, useBrowser, useSandbox } from './support/browser';

const sandbox = useSandbox();
const { open } = useBrowser(sandbox);

const button = (within, name) => within.getByRole('button', { name, exact: true });
const pane = (page) => page.getByTestId('detail-pane').filter({ visible: true });

/** Books with this many payments that the bank settled 1,000 short. */
async function withShort(count) {
  const books = await openBooks(sandbox);
  const payments = Array.from({ length: count }, () => books.merchant.report());
  await sandbox.report(...payments);
  await books.load(payments.map((payment) => charge(payment, 499_000)));
  return books;
}

test('an accountant follows a wrong amount from its discrepancy to the payment and the payout', async () => {
  const { merchant, day, ...books } = await openBooks(sandbox);
  const payment = await merchant.pay({ amount: 25_000_000 });
  await books.load([charge(payment, 250_000)]);
  await sandbox.nextDay();
  await sandbox.run('close-day');
  const page = await open('/reconciliation', {
    as: await merchant.invite({ role: 'accountant', name: 'Thu Hà' }),
  });
  await rows(page).click();
  for (const words of ['Your turn', 'Open 1 day', '−24,750,000 ₫']) await see(pane(page), words);
  await button(page, 'Send to the provider').click();
  await page.getByRole('textbox', { name: 'Comment' }).fill('Hóa đơn ghi 250.000');
  await button(page, 'Send').click();
  await see(pane(page), 'With the provider');

  const [{ id }] = await books.forProvider({ turn: 'provider', from: day, to: day });
  await sandbox.provider.post('/provider/discrepancies/comments', { ids: [id], body: 'Đúng vậy' }, newKey());
  await see(rows(page), 'The provider replied');
  await see(page.getByTestId('comment').last(), 'Đúng vậy');
  await expectAccessible(page);

  await tryToCorrect(sandbox, payment, { amount: 250_000 });
  await books.check();
  const remedy = page.getByTestId('remedy');
  for (const words of ['25,000,000 ₫', '250,000 ₫', '−24,255,000 ₫']) await see(remedy, words);
  await see(page.getByTestId('verdict'), 'The books match the bank');
  await screenshot(page, 'case-corrected');
  await page.getByRole('link', { name: 'Open the payment' }).click();
  await see(pane(page), 'Matches the bank');
  await page.goBack();
  await remedy.getByRole('link', { name: /Payout of/ }).click();
  await expect.poll(() => address(page).path).toMatch(/^\/payouts\/./);
  await see(pane(page), '−24,255,000 ₫');
});

test('a note being typed outlives a colleague’s resolution, as a comment', async () => {
  const books = await withShort(1);
  const page = await open('/reconciliation', {
    as: await books.merchant.invite({ role: 'accountant' }),
    size: 'phone',
  });
  await rows(page).click();
  await button(page, 'Resolve with a note').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Ngân hàng sẽ bù vào kỳ sau');
  await books.resolve((await books.open())[0]);
  await see(page, 'This was resolved while you were writing.');
  await screenshot(page, 'case-overtaken');
  await button(page, 'Add as a comment').click();
  await see(page.getByTestId('comment').nth(1), 'Ngân hàng sẽ bù vào kỳ sau');
  await see(pane(page), 'Accepted by Quản trị viên');
});

test('61 discrepancies are sent and resolved at once, and are then accepted rather than clean', async () => {
  const books = await withShort(61);
  const page = await open('/reconciliation', { as: books.admin, size: 'tablet' });
  const choice = page.getByTestId('choice');
  await button(page, 'Select').click();
  for (const index of [0, 1]) await rows(page).nth(index).click();
  await see(choice, '2 selected, 2,000 ₫ at stake');
  await expectAccessible(page);
  await button(choice, 'Send to the provider').click();
  await page.getByRole('textbox', { name: 'Comment' }).fill('Nhờ kiểm tra');
  await button(page, 'Send').click();
  await see(page, '2 discrepancies sent to the provider');
  expect(await books.forProvider({ turn: 'provider' })).toHaveLength(2);

  await button(page, 'Select').click();
  await button(choice, 'Select all').click();
  await see(choice, '61 selected');
  await button(choice, 'Resolve with a note').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Ngân hàng trừ nhầm phí');
  await button(page, 'Mark as resolved').click();
  await see(page.getByTestId('verdict'), '61 differences were accepted');
  await see(page.getByTestId('count-accepted'), '30,500,000 ₫');
  await see(page, 'Differences accepted: 1');
  await screenshot(page, 'case-all-accepted');
});

test('a refund that no file has seen keeps its period from matching', async () => {
  const { merchant, day, ...books } = await openBooks(sandbox);
  const payment = await merchant.pay({ createdAt: vietnamInstant(addDays(day, -7), '10:00:00') });
  await books.load([charge(payment)], { from: addDays(day, -7) });
  const refund = await merchant.refund(payment, 200_000);
  const page = await open('/reconciliation', { as: books.admin });
  const verdict = page.getByTestId('verdict');
  await see(verdict, 'Only partly checked');
  await see(page.getByTestId('count-refunds'), 'Not checked yet: 1');
  await books.load([], { refunds: true });
  await rows(page).click();
  await page.getByRole('link', { name: 'Open the refund' }).click();
  await expect.poll(() => address(page).path).toBe(`/refunds/${refund.id}`);
  await see(pane(page), 'Differs from the bank');
  await books.load([refundRow(payment, 200_000)], { refunds: true });
  await see(pane(page), 'Matches the bank');
});
