import { expect, test } from 'vitest';
import {
  address,
  createMerchant,
  expectAccessible,
  PASSWORD,
  resize,
  rotated,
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

/** The orders whose rows are whole in the list's window, and not under its pinned day. */
function ordersInSight(page): Promise<string[]> {
  return list(page).evaluate((scroller) => {
    const { top, bottom } = scroller.getBoundingClientRect();
    const clear = document.querySelector('[data-testid=pinned-head]')?.getBoundingClientRect().bottom ?? top;
    return [...scroller.querySelectorAll('[data-testid=list-row]')]
      .map((element) => ({
        box: element.getBoundingClientRect(),
        order: /DH-\d\d/.exec(element.textContent)?.[0],
      }))
      .filter(({ box }) => box.top >= clear - 1 && box.bottom <= bottom + 1)
      .sort((one, other) => one.box.top - other.box.top)
      .map(({ order }) => order);
  });
}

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
  await settled(page);
  await row(page, 'DH-48').click();
  await detail(page)
    .getByRole('button', { name: /^Refund/ })
    .click();
  const reason = detail(page).getByRole('textbox', { name: 'Reason' });
  const amount = detail(page).getByRole('textbox', { name: /amount/i });
  await amount.fill('120,000');
  await reason.fill('Khách trả h');
  const before = address(page);

  for (const size of ['tablet', 'landscape', 'phone', 'smallTablet', 'pc', 'tablet']) {
    await resize(page, SIZES[size]);
    expect([await amount.inputValue(), await reason.inputValue()], size).toEqual(['120,000', 'Khách trả h']);
    expect(await reason.evaluate((input) => input === document.activeElement), size).toBe(true);
    expect(address(page), size).toEqual(before);
    if (SIZES[size].width < 760) {
      expect(await rows(page).count(), size).toBe(0);
      continue;
    }
    expect(await row(page, 'DH-48').getAttribute('aria-current'), size).toBe('true');
    const [chosen, pane] = [await row(page, 'DH-48').boundingBox(), await detail(page).boundingBox()];
    expect(chosen.x + chosen.width, size).toBeLessThanOrEqual(pane.x);
    expect(await ordersInSight(page), size).toContain('DH-48');
  }
});

test('a list has the whole width until a row is chosen: dense with a mouse, and 44 high for a finger', async () => {
  const merchant = await merchantWithPayments(40);
  const page = await open('/transactions', { as: merchant.admin });
  await settled(page);
  const whole = await list(page).boundingBox();
  expect(whole.x + whole.width).toBeGreaterThan(SIZES.pc.width - 40);
  expect((await ordersInSight(page)).length).toBeGreaterThanOrEqual(15);
  await row(page, 'DH-03').click();
  await see(detail(page), 'DH-03');
  expect((await ordersInSight(page)).length).toBeGreaterThanOrEqual(15);

  await resize(page, SIZES.landscape);
  expect((await row(page, 'DH-03').boundingBox()).height).toBeGreaterThanOrEqual(44);
});

test('a list with nothing chosen keeps its place and its day through a rotation', async () => {
  const merchant = await merchantWithPayments(90);
  const page = await open('/transactions', { as: merchant.admin });
  await resize(page, SIZES.smallTablet);
  await list(page).evaluate((scroller) => scroller.scroll({ top: 1500 }));
  await settled(page);
  const [first] = await ordersInSight(page);
  await resize(page, rotated(SIZES.smallTablet));
  const numberOf = (order: string) => Number(order.slice(3));
  expect(Math.abs(numberOf((await ordersInSight(page))[0]) - numberOf(first))).toBeLessThanOrEqual(1);
  await see(page.getByTestId('pinned-head'), /Today|Yesterday/);
});

test('an order ID too long for its row keeps its end', async () => {
  const merchant = await createMerchant(sandbox);
  const orderId = 'HD-CHI-NHANH-NGUYEN-THI-MINH-KHAI-2027-(19457)';
  await merchant.pay({ orderId });
  const page = await open('/transactions', { as: merchant.admin, size: 'phone' });
  const inSight = await rows(page)
    .getByText(orderId)
    .evaluate((words) => {
      const line = words.closest('div').getBoundingClientRect();
      const range = new Range();
      const shows = (_, index: number) => {
        range.setStart(words.firstChild, index);
        range.setEnd(words.firstChild, index + 1);
        const { left, right } = range.getBoundingClientRect();
        return left >= line.left - 1 && right <= line.right + 1;
      };
      return [...words.textContent].filter(shows).join('');
    });
  expect(inSight).toMatch(/2027-\(19457\)$/);
  expect(inSight).not.toMatch(/^HD/);
});

test('filters take one line, on which one that is set has a place, and an open menu closes on a rotation', async () => {
  const merchant = await merchantWithPayments(1);
  const page = await open('/transactions?status=failed', { as: merchant.admin });
  for (const viewport of [SIZES.landscape, { width: 768, height: 1024 }]) {
    await resize(page, viewport);
    expect((await page.getByTestId('filters').boundingBox()).height).toBe(44);
  }
  await page.getByRole('button', { name: 'Status: Failed' }).click();
  await page.getByRole('menuitem', { name: 'Pending' }).waitFor();
  await resize(page, SIZES.landscape);
  expect(await page.getByRole('menuitem').count()).toBe(0);
});

test('a rail too short for its items ends in More, which has the rest', async () => {
  const page = await open('/dashboard', { as: (await createMerchant(sandbox)).admin });
  await resize(page, rotated(SIZES.smallTablet));
  await page.getByRole('navigation').getByRole('button', { name: 'More', exact: true }).click();
  await page.getByRole('dialog').getByRole('link', { name: 'Users' }).click();
  await page.getByRole('heading', { name: 'Users', level: 1 }).waitFor();
});

test('the log, the settings and the profile are behind the avatar, until one is put among the first five', async () => {
  const { admin } = await createMerchant(sandbox);
  const page = await open('/dashboard', { as: admin });
  const occasional = { name: /Activity log|Menu settings|Profile/ };
  const inSidebar = page.getByRole('navigation').getByRole('link', occasional);
  await see(page.getByRole('navigation'), 'Users');
  expect(await inSidebar.count()).toBe(0);
  await page.getByRole('button', { name: 'Account and more' }).click();
  await expect.poll(() => page.getByRole('dialog').getByRole('link', occasional).count()).toBe(3);
  await page.keyboard.press('Escape');

  await admin.call('PATCH', '/menu-prefs', { key: 'activity', after: 'dashboard' });
  await see(inSidebar, 'Activity log');
  expect(await inSidebar.count()).toBe(1);
});

test('a chain’s accountant compares all its branches, and finds one without typing accents', async () => {
  const branchNames = [...Array.from({ length: 11 }, (_, index) => `Quận ${index + 1}`), 'Thủ Đức'];
  const merchant = await createMerchant(sandbox, { branchNames });
  await merchant.pay({ amount: 900_000 });
  await merchant.pay({ amount: 70_000, mid: merchant.branches[11].mid });
  const page = await open('/dashboard', { as: await merchant.invite({ role: 'accountant' }) });
  const compared = page.getByTestId('branches').getByRole('link');
  await page.getByRole('button', { name: 'Compare all 12 branches' }).click();
  await expect.poll(() => compared.count()).toBe(12);
  await see(compared.nth(1), 'Thủ Đức');
  await see(compared.nth(1), '67,500 ₫');

  await page.getByRole('button', { name: /^Branch/ }).click();
  await page.getByRole('searchbox').fill('thu duc');
  await expect.poll(() => page.getByRole('menuitem').count()).toBe(1);
  await expectAccessible(page);
  await page.getByRole('searchbox').press('Enter');
  await expect.poll(() => address(page).scope).toBe(merchant.branches[11].id);
});

test('a user is found by the name of their branch', async () => {
  const merchant = await createMerchant(sandbox);
  const cashier = await merchant.cashier(1);
  const page = await open('/users', { as: merchant.admin });
  await page.getByRole('searchbox').fill('cau giay');
  await expect.poll(() => rows(page).allInnerTexts()).toEqual([expect.stringContaining(cashier.email)]);
  await page.getByRole('searchbox').fill('nobody');
  await see(page, 'No user matches this search');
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
  const page = await open('/transactions', { as: merchant.admin, size: 'landscape' });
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
