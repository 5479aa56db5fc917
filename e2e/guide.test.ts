import { expect, test } from 'vitest';
import { createMerchant, expectAccessible, screenshot, useBrowser, useSandbox } from './support/browser';

const sandbox = useSandbox();
const { open } = useBrowser(sandbox);

// Whatever the content security policy refuses is a console error, which fails any test.
test('the avatar leads to the guide, which fits a phone and has all of its pictures and headings', async () => {
  const merchant = await createMerchant(sandbox);
  const page = await open('/dashboard', { as: merchant.admin, size: 'phone', language: 'vi' });
  await page.getByRole('button', { name: /^Tài khoản và mục khác/ }).click();
  const [guide] = await Promise.all([
    page.context().waitForEvent('page'),
    page.getByRole('button', { name: 'Hướng dẫn sử dụng' }).click(),
  ]);
  await guide.getByRole('heading', { name: 'Chốt sổ cuối tháng' }).waitFor();
  await guide.waitForLoadState();

  const { pictureWidths, deadLinks, overflow } = await guide.evaluate(() => ({
    pictureWidths: [...document.images].map((image) => image.naturalWidth),
    deadLinks: [...document.links]
      .map((link) => decodeURIComponent(link.getAttribute('href')))
      .filter((href) => !document.getElementById(href.slice(1))),
    overflow: document.documentElement.scrollWidth - innerWidth,
  }));
  expect(pictureWidths.length).toBeGreaterThan(0);
  expect(pictureWidths).not.toContain(0);
  expect(deadLinks).toEqual([]);
  expect(overflow).toBeLessThanOrEqual(0);
  await expectAccessible(guide);
  await screenshot(guide, 'guide');
});

test('someone who cannot sign in can read the guide too', async () => {
  const page = await open('/');
  const [guide] = await Promise.all([
    page.context().waitForEvent('page'),
    page.getByRole('button', { name: 'User guide' }).click(),
  ]);
  await guide.getByRole('heading', { name: 'Đăng nhập', exact: true }).waitFor();
});
