import { expect, test } from 'vitest';
import {
  address,
  createMerchant,
  expectAccessible,
  PASSWORD,
  rows,
  see,
  settled,
  SIZES,
  useBrowser,
  useSandbox,
  visit,
} from './support/browser';

const sandbox = useSandbox();
const { open } = useBrowser(sandbox);

const detail = (page) => page.getByTestId('detail-pane').filter({ visible: true });
const list = (page) => page.getByTestId('list').filter({ visible: true });
const row = (page, orderId: string) => rows(page).filter({ hasText: orderId });

/** DH-00 is the newest. */
async function merchantWithPayments(count: number) {
  const merchant = await createMerchant(sandbox);
  const report = (_, index: number) =>
    merchant.report({
      orderId: `DH-${String(index).padStart(2, '0')}`,
      createdAt: sandbox.ago(60_000 * (index + 1)),
    });
  await sandbox.report(...Array.from({ length: count }, report));
  return merchant;
}

test('a tablet shows list and detail together, and loses nothing through a rotation and a phone width', async () => {
  const merchant = await merchantWithPayments(90);
  const page = await open('/transactions?method=qr', { as: merchant.admin, size: 'tablet' });
  await rows(page).first().waitFor();
  for (let top = 500; top <= 2000; top += 500) {
    await settled(page);
    await list(page).evaluate((scroller, to) => scroller.scroll({ top: to }), top);
  }
  await row(page, 'DH-32').click();
  await detail(page)
    .getByRole('button', { name: /^Refund/ })
    .click();
  const reason = detail(page).getByRole('textbox', { name: 'Reason' });
  const amount = detail(page).getByRole('textbox', { name: /amount/i });
  await amount.fill('120,000');
  await reason.fill('Khách trả h');
  const before = address(page);

  for (const size of ['tablet', 'landscape', 'phone', 'smallTablet', 'pc', 'tablet']) {
    await page.setViewportSize(SIZES[size]);
    await settled(page);
    expect([await amount.inputValue(), await reason.inputValue()], size).toEqual(['120,000', 'Khách trả h']);
    expect(await reason.evaluate((input) => input === document.activeElement), size).toBe(true);
    expect(address(page), size).toEqual(before);
    if (SIZES[size].width < 760) {
      expect(await rows(page).count(), size).toBe(0);
      continue;
    }
    expect(await list(page).evaluate((scroller) => scroller.scrollTop), size).toBe(2000);
    expect(await row(page, 'DH-32').getAttribute('aria-current'), size).toBe('true');
    const [chosen, pane, window] = [
      await row(page, 'DH-32').boundingBox(),
      await detail(page).boundingBox(),
      SIZES[size],
    ];
    expect(chosen.x + chosen.width, size).toBeLessThanOrEqual(pane.x);
    expect(chosen.y > 0 && chosen.y + chosen.height < window.height, size).toBe(true);
  }
});

test('a new payment comes into sight at the top of a list, and moves nothing further down', async () => {
  const merchant = await merchantWithPayments(60);
  const page = await open('/transactions', { as: merchant.admin, size: 'tablet' });
  const topOf = async (orderId: string) => (await row(page, orderId).boundingBox()).y;
  await settled(page);
  const first = await topOf('DH-00');
  await merchant.pay({ orderId: 'NEW-1' });
  await expect.poll(() => topOf('NEW-1')).toBe(first);

  await list(page).evaluate((scroller) => scroller.scroll({ top: 200 }));
  await settled(page);
  const read = await topOf('DH-08');
  await merchant.pay({ orderId: 'NEW-2' });
  await expect.poll(() => list(page).evaluate((scroller) => scroller.scrollTop)).toBeGreaterThan(200);
  await settled(page);
  expect(await topOf('DH-08')).toBe(read);
});

test('a refund can be made by keyboard alone, and its row changes beside it', async () => {
  const merchant = await merchantWithPayments(12);
  const page = await open('/transactions', { as: merchant.admin, size: 'landscape' });
  const { keyboard } = page;
  const tabTo = async (target) => {
    await target.waitFor();
    for (
      let presses = 0;
      !(await target.evaluate((element) => element === document.activeElement));
      presses++
    ) {
      expect(presses).toBeLessThan(30);
      await keyboard.press('Tab');
    }
  };
  await rows(page).first().waitFor();

  await keyboard.press('/');
  await keyboard.type('dh-1');
  await expect.poll(() => rows(page).count()).toBe(2);
  await keyboard.press('ArrowDown');
  await see(detail(page), 'DH-10');
  await keyboard.press('ArrowDown');
  await see(detail(page), 'DH-11');
  await tabTo(detail(page).getByRole('button', { name: /^Refund/ }));
  await keyboard.press('Enter');
  await tabTo(detail(page).getByRole('textbox', { name: /amount/i }));
  await keyboard.press('ControlOrMeta+A');
  await keyboard.type('200000\nWrong size\n');
  await keyboard.type(`${PASSWORD}\n`);
  await tabTo(page.getByRole('dialog').getByRole('button', { name: /200,000/ }));
  await keyboard.press('Enter');

  await expect.poll(async () => (await merchant.admin.list('/refunds')).length).toBe(1);
  await sandbox.run('bank-calls');
  await see(row(page, 'DH-11'), 'Partly refunded');
  await keyboard.press('Escape');
  await expect.poll(() => address(page)).toEqual({ path: '/transactions', q: 'dh-1' });
});

test('a sheet on a tablet closes by a press beside it, and by Esc', async () => {
  const merchant = await merchantWithPayments(1);
  const page = await open('/transactions', { as: merchant.admin, size: 'tablet' });
  const sheet = page.getByRole('dialog', { name: 'Amount' });
  for (const close of [() => page.mouse.click(40, 600), () => page.keyboard.press('Escape')]) {
    await page.getByRole('button', { name: 'Amount' }).click();
    await sheet.getByRole('textbox', { name: 'From amount' }).click();
    await close();
    await sheet.waitFor({ state: 'hidden' });
  }
});

test('Back closes a detail and then leaves the screen, and Forward retraces the steps', async () => {
  const merchant = await merchantWithPayments(2);
  const page = await open('/dashboard', { as: merchant.admin, size: 'phone' });
  const isAt = (path) => expect.poll(() => address(page).path).toMatch(path);
  await visit(page, 'Transactions');
  await row(page, 'DH-01').click();
  await isAt(/^\/transactions\/.+/);
  await page.goBack();
  await row(page, 'DH-01').waitFor();
  await page.goBack();
  await isAt(/^\/dashboard$/);
  await page.goForward();
  await row(page, 'DH-01').waitFor();
  await page.goForward();
  await see(detail(page), 'DH-01');
});

test('a phone has five tabs and the rest in its side panel, where the language can be changed for good', async () => {
  const merchant = await createMerchant(sandbox);
  const page = await open('/dashboard', { as: merchant.admin, size: 'phone' });
  expect(await page.getByRole('navigation').getByRole('link').count()).toBe(5);
  await page.getByRole('button', { name: 'Account and more' }).click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Tiếng Việt' }).click();
  await page.getByRole('link', { name: 'Biểu phí' }).click();
  await page.getByRole('heading', { name: 'Biểu phí', level: 1 }).waitFor();
  await page.reload();
  await page.getByRole('heading', { name: 'Biểu phí', level: 1 }).waitFor();
  expect(await page.locator('html').getAttribute('lang')).toBe('vi');
});

test.each(['/users', '/no-such-screen', '/dashboard?from=2026-13-45&to=%3Cb%3E'])(
  '%s leads a cashier to the dashboard',
  async (path) => {
    const merchant = await merchantWithPayments(1);
    const page = await open(path, { as: await merchant.cashier() });
    await see(page.getByTestId('tile-gross'), '500,000 ₫');
  },
);
