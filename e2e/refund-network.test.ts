import type { Page, Request } from 'playwright-core';
import { beforeEach, expect, test, vi } from 'vitest';
import { useSandboxWithBank } from '../backend/test/support/bank';
import { createMerchant, detailPane, PASSWORD, screenshot, see, useBrowser, visit } from './support/browser';
import { confirmRefund, fillRefund, refundButton } from './support/refund-form';

const { sandbox, bank } = useSandboxWithBank();
const { open } = useBrowser(sandbox);
let merchant, lan, payment;
beforeEach(async () => {
  merchant = await createMerchant(sandbox);
  lan = await merchant.invite({
    role: 'branch_user',
    branchId: merchant.branches[0].id,
    canRefund: true,
    name: 'Lan',
  });
  payment = await merchant.pay();
});

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const amountOf = (page: Page) => page.getByLabel('Amount to refund').inputValue();
const says = async (page: Page, words: RegExp) =>
  (await page.getByText(words).filter({ visible: true }).count()) > 0;
const onRefundRequest = (page: Page, handle) =>
  page.route('**/api/refunds', (route) =>
    route.request().method() === 'POST' ? handle(route) : route.fallback(),
  );

async function paidByBank() {
  await sandbox.run('bank-calls');
  return bank.creditsFor(payment);
}

/** Lan's form for the payment, filled in. */
async function openForm(amount = '200000', { hasSocket = true, ...options } = {}) {
  const page = await open(`/transactions/${payment.id}`, { as: lan, size: 'phone', ...options });
  if (!hasSocket) {
    await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
    await page.route(/socket\.io/, (route) => route.abort());
    await page.reload();
  }
  await refundButton(page).click();
  await fillRefund(page, amount);
  return page;
}

/** Confirms the form, and keeps its request in the network. Gives the function that lets it reach the server. */
async function sendIntoSlowNetwork(page: Page) {
  let held: Request;
  await onRefundRequest(page, (route) => (held ? route.fallback() : void (held = route.request())));
  await confirmRefund(page);
  await vi.waitUntil(() => held, { timeout: 30_000 });
  const key = held.headers()['idempotency-key'];
  return () => lan.send('POST', '/refunds', held.postDataJSON(), { 'idempotency-key': key });
}

test('two people who confirm the same return make one refund, and the second is shown who made it', async () => {
  const [first, second] = [await openForm('200000', { as: merchant.admin, size: 'pc' }), await openForm()];
  await button(second, 'Review refund').click();
  await confirmRefund(first);
  await see(second, /Quản trị viên is refunding 200,000/);
  expect(await second.getByRole('dialog').count()).toBe(0);
  expect(await paidByBank()).toEqual([200_000]);
  await see(second, /Quản trị viên refunded 200,000\s₫ \(\d\d:\d\d\)/);
  expect(await says(second, /in progress/)).toBe(false);
  await screenshot(second, 'refund-changed');

  await second.reload();
  await button(second, 'Make another refund').click();
  await fillRefund(second, '50000');
  await button(second, 'Review refund').click();
  await see(second.getByRole('dialog').last(), /Quản trị viên refunded 200,000/);
  await screenshot(second, 'refund-confirm-earlier');
  await button(second, 'Refund 50,000').click();
  await second.getByTestId('refunds-of-payment').waitFor();
  expect(await paidByBank()).toEqual([200_000, 50_000]);
});

test('a colleague’s refund that the screen had no time to show still stops the second', async () => {
  const page = await openForm('200000', { hasSocket: false });
  await onRefundRequest(page, (route) => merchant.refund(payment, 200_000).then(() => route.fallback()));
  await confirmRefund(page);
  await see(page, 'Your refund of 200,000 ₫ was refused');
  await see(page, /Quản trị viên refunded 200,000/);
  expect(await paidByBank()).toEqual([200_000]);
});

test('a request that was dropped is not offered again once a colleague has made the refund', async () => {
  const page = await openForm();
  await onRefundRequest(page, (route) => route.abort());
  await confirmRefund(page);
  await see(page, 'Your refund of 200,000 ₫ was not made');
  await screenshot(page, 'refund-not-made-form');
  await page.unrouteAll();
  await page.goto('/refunds');
  await page.getByRole('link', { name: 'Try again' }).waitFor();
  await screenshot(page, 'refund-not-made-list');

  await merchant.refund(payment, 200_000);
  await see(page, /Quản trị viên refunded 200,000/);
  expect(await page.getByRole('link', { name: 'Try again' }).count()).toBe(0);
  await page.goto(`/transactions/${payment.id}?refund=1`);
  await button(page, 'Make another refund').waitFor();
  expect(await paidByBank()).toEqual([200_000]);
});

test('a request that outlasts the time-out is never called not made, and is paid once', async () => {
  const page = await openForm();
  const arrive = await sendIntoSlowNetwork(page);
  await see(page, 'Checking your refund of 200,000 ₫');
  // However slow this machine is, the app cannot learn that the key is withdrawn.
  await page.route('**/api/refund-keys/*', (route) => route.abort());
  await screenshot(page, 'refund-checking');
  expect(await button(page, 'Review refund').isDisabled()).toBe(true);
  await page.reload();
  await see(page, 'Checking your refund of 200,000 ₫');
  await page.clock.fastForward(40_000);
  await page.waitForRequest('**/api/refund-keys/*');
  expect(await says(page, /not made/)).toBe(false);
  expect(await page.evaluate(() => JSON.stringify({ ...localStorage }))).not.toContain(PASSWORD);

  await arrive();
  expect(await paidByBank()).toEqual([200_000]);
  await see(page, `Refunded 200,000 ₫ on order ${payment.orderId}`);
  await refundButton(page).waitFor();
  expect(await says(page, /not made|Checking/)).toBe(false);
});

test.each([
  ['the user stops it', (page: Page) => button(page, 'Try to stop it').click()],
  ['the app gives it up', (page: Page) => page.clock.fastForward(40_000)],
])('a slow request is dead once %s, and sending again pays once', async (_how, giveUp) => {
  const page = await openForm();
  const arrive = await sendIntoSlowNetwork(page);
  await page.reload();
  await see(page, 'Checking your refund');
  await giveUp(page);
  await see(page, 'Your refund of 200,000 ₫ was not made');
  expect((await arrive()).code).toBe('request_withdrawn');
  expect(await paidByBank()).toEqual([]);

  expect(await amountOf(page)).toBe('200,000');
  await page.getByLabel('Your password').fill(PASSWORD);
  await confirmRefund(page);
  await page.getByTestId('refunds-of-payment').waitFor();
  expect(await paidByBank()).toEqual([200_000]);
});

test('a reply lost with the network warns against refunding twice, and its return shows the refund', async () => {
  const page = await openForm('250000', { size: 'tablet' });
  await onRefundRequest(page, async (route) => {
    await route.fetch();
    await page.context().setOffline(true);
    await route.abort();
  });
  await confirmRefund(page);
  await see(page, 'Do not refund the customer another way');
  expect(await paidByBank()).toEqual([250_000]);
  await page.context().setOffline(false);
  await see(page, `Refunded 250,000 ₫ on order ${payment.orderId}`);
  await refundButton(page).waitFor();
});

test('a second tab sends nothing while the first one’s request is undecided', async () => {
  const first = await openForm();
  const second = await first.context().newPage();
  await second.goto(`/transactions/${payment.id}?refund=1`);
  await fillRefund(second, '100000');
  const arrive = await sendIntoSlowNetwork(first);
  await confirmRefund(second);
  await see(second, 'Checking your refund of 200,000 ₫');
  await arrive();
  await second.getByTestId('refunds-of-payment').waitFor();
  expect(await paidByBank()).toEqual([200_000]);
});

test('a refusal that comes after Back is shown, and the next refund is a new one', async () => {
  const page = await openForm();
  await page.getByLabel('Your password').fill('not-the-password');
  const { promise: isBack, resolve: goOn } = deferred();
  await onRefundRequest(page, (route) => isBack.then(() => route.fallback()));
  await confirmRefund(page);
  await page.goBack();
  await see(detailPane(page), 'Sending your refund of 200,000 ₫');
  goOn();
  await see(detailPane(page), 'Your refund of 200,000 ₫ was refused');
  await see(detailPane(page), 'The password is wrong');
  await screenshot(page, 'refund-refused-payment');

  for (const amount of ['200000', '70000']) {
    await refundButton(page).click();
    await fillRefund(page, amount);
    await confirmRefund(page);
    await see(page.getByTestId('refunds-of-payment'), 'Not yet sent');
    await sandbox.run('bank-calls');
  }
  expect(await paidByBank()).toEqual([200_000, 70_000]);
});

test('without a socket, the dashboard follows the user’s own refund', async () => {
  const page = await openForm('200000', { hasSocket: false, size: 'pc' });
  await confirmRefund(page);
  await page.getByTestId('refunds-of-payment').waitFor();
  await visit(page, 'Dashboard');
  await see(page, '488,900');
  await sandbox.run('bank-calls');
  await see(page, `Refunded 200,000 ₫`);
  await see(page, '288,900');
});

function deferred() {
  let resolve: () => void;
  const promise = new Promise<void>((settle) => (resolve = settle));
  return { promise, resolve };
}
