import { beforeAll, describe, expect, test } from 'vitest';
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

// The days are fixed, and only move forward. 6 June 2042 is a Friday.
const sandbox = useSandbox();
const { open } = useBrowser(sandbox);
const { goTo, closeUpTo, merchantOn, transfersOf, pay, giveBack, correctPaidOn, adjust } = payingIn(sandbox);

test('a payment says when it arrives, and the dashboard says when that day has passed', async () => {
  const merchant = await merchantOn('2042-06-06');
  const payment = await merchant.pay();
  await adjust(merchant.branches[1], 5000);
  await adjust(merchant.branches[1], -5000);
  let page = await open('/dashboard', { as: merchant.admin, size: 'phone' });
  await see(page.getByTestId('next-payout'), /Arrives Mon.9.Jun · Adding.up/);
  await screenshot(page, 'arrival-dashboard');
  await page.goto('/payouts');
  await see(rows(page), /Arrives Mon.9.Jun/);
  await see(rows(page), 'Nothing to pay');
  await screenshot(page, 'arrival-list');
  await page.goto(`/transactions/${payment.id}`);
  await see(detailPane(page), /Arrives Mon.9.Jun/);

  await closeUpTo('2042-07-15');
  page = await open('/dashboard', { as: merchant.admin });
  await see(page, '1 payout is overdue');
  await screenshot(page, 'overdue-dashboard');
  await page.getByRole('link', { name: /1 payout is overdue/ }).click();
  await rows(page).filter({ hasText: 'Overdue' }).click();
  await see(page.getByTestId('payout-headline'), /Was due Mon.9.Jun/);
  await screenshot(page, 'overdue-payout');
});

describe('a weekend’s transfer that was returned, then paid again with Monday', () => {
  let merchant, paid;
  beforeAll(async () => {
    merchant = await merchantOn('2042-07-18', { payoutMode: 'hq_aggregate' });
    const account = { bankName: 'Vietcombank', accountHolder: 'CONG TY TNHH THUONG MAI CUA HANG MAU' };
    await sandbox.provider.call('PATCH', `/provider/branches/${merchant.branches[0].id}`, account);
    await adjust(merchant.branches[1], -200_000);
    for (let days = 0; days < 3; days++) {
      await merchant.pay();
      await closeUpTo();
    }
    await giveBack((await transfersOf(merchant))[0], 'Tài khoản tạm khóa');
    await merchant.pay();
    await closeUpTo();
    [paid] = await transfersOf(merchant);
    await pay(paid, { bankRef: 'FT4220300071', paidOn: '2042-07-21' });
    await correctPaidOn(paid, '2042-07-22');
    const correction = { bankRef: 'FT4220300017', reason: 'Gõ nhầm hai số cuối' };
    await sandbox.provider.post(`/provider/transfers/${paid.id}/reference`, correction);
    await merchant.pay();
    await closeUpTo();
    await transfersOf(merchant);
  });

  test('an accountant finds it by the statement’s amount, and follows it to a payout and back', async () => {
    const page = await open('/payouts', { as: merchant.admin });
    await see(rows(page), /Paid · 22.Jul/);
    await screenshot(page, 'arrival-table');
    await page.getByRole('link', { name: 'Bank transfers' }).click();
    await page.getByLabel('Reference, memo or amount').fill('1.755.600');
    await expect
      .poll(() => rows(page).allInnerTexts(), { timeout: 30_000 })
      .toEqual([expect.stringContaining('FT4220300017')]);
    await rows(page).click();
    await see(detailPane(page), 'From FT4220300071 to FT4220300017');
    await see(detailPane(page), /From 21.Jul.* to 22.Jul.*: Gõ nhầm ngày/);
    await screenshot(page, 'transfer-corrected');
    const payouts = page.getByTestId('transfer-payouts').getByRole('link');
    expect(await payouts.count()).toBe(4);
    await payouts.first().click();
    await see(page.getByTestId('payout-headline'), '288,900 ₫');
    await screenshot(page, 'payout-with-transfers');
    await page.getByTestId('payout-transfers').getByRole('link', { name: 'Tài khoản tạm khóa' }).click();
    await see(detailPane(page), 'The money did not arrive');
    await screenshot(page, 'transfer-returned');
  });

  test('a branch whose line was below zero is told that it was offset, not paid', async () => {
    const page = await open('/payouts', { as: await merchant.cashier(1), size: 'phone' });
    await rows(page).filter({ hasText: 'Offset' }).click();
    await see(detailPane(page), 'taken off the other branches’ money in the same payout');
    await screenshot(page, 'payout-offset');
  });

  test.each([
    ['phone', 'vi'],
    ['tablet', 'en'],
    ['pc', 'vi'],
  ])('the list and a transfer are accessible on a %s in %s', async (size, language) => {
    const page = await open('/payouts?view=transfers', { as: merchant.admin, size, language });
    await see(rows(page), /1.755.600/);
    await screenshot(page, `transfers-${size}`);
    await expectAccessible(page);
    await rows(page)
      .filter({ hasText: /1.755.600/ })
      .click();
    await see(page.getByTestId('transfer-facts'), paid.memo);
    await screenshot(page, `transfer-${size}`);
    await expectAccessible(page);
  });
});

test('“Withdraw the change”, pressed after midnight, says so and schedules nothing', async () => {
  const { admin } = await createMerchant(sandbox);
  await goTo(sandbox.today, '23:57:00');
  await admin.call('PUT', '/unit/payout-mode', { mode: 'hq_aggregate' });
  const page = await open('/branches', { as: admin });
  // Midnight passes while the press is on its way.
  await page.route('**/api/unit/payout-mode*', async (route) => {
    await sandbox.nextDay('00:00:05');
    await route.continue();
  });
  await page.getByRole('button', { name: 'Withdraw the change' }).click();
  await see(page, 'came into force at midnight');
  expect(await admin.get('/unit')).toMatchObject({ payoutMode: 'hq_aggregate', payoutModePending: null });
});
