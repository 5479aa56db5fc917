import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { createMerchant, rows, see, signIn, useBrowser, useSandbox } from './support/browser';

const sandbox = useSandbox();
const { open } = useBrowser(sandbox);

test('scripts, fonts and pictures weigh under 625 KB gzipped by the time the dashboard shows', async ({
  annotate,
}) => {
  const merchant = await createMerchant(sandbox);
  await merchant.pay();
  const page = await open('/dashboard');
  const urls = [];
  page.on('request', (request) => !/\/(?:api|socket\.io)\//.test(request.url()) && urls.push(request.url()));
  // The app fetches its other screens ahead when the browser is idle, which here it never is.
  await page.addInitScript(() => (globalThis.requestIdleCallback = () => 0));
  await page.reload();
  await signIn(page, merchant.admin);
  await page.getByTestId('revenue-chart').waitFor();

  const files = await Promise.all([...new Set(urls)].map(async (url) => (await fetch(url)).arrayBuffer()));
  const weightBytes = files.reduce((sum, file) => sum + gzipSync(file).length, 0);
  await annotate(`${Math.round(weightBytes / 1000)} KB in ${files.length} files`);
  expect(weightBytes).toBeLessThan(625_000);
});

test(
  'a list of 10,000 rows keeps under 100 mounted, also after a detail and another screen',
  { timeout: 600_000 },
  async () => {
    const merchant = await createMerchant(sandbox);
    for (let batch = 0; batch < 10; batch++) {
      const numbers = Array.from({ length: 1000 }, (_, index) => batch * 1000 + index);
      await sandbox.report(
        ...numbers.map((number) =>
          merchant.report({ orderId: `DH-${number}`, createdAt: sandbox.ago(60_000 + number * 5000) }),
        ),
      );
    }
    const page = await open('/transactions', { as: merchant.admin, size: 'phone' });
    const last = rows(page).filter({ hasText: 'DH-9999' });
    const mounted = () => page.getByTestId('list-row').count();
    let most = 0;
    await rows(page).first().waitFor();
    const scrollOn = async () => {
      await page.getByTestId('list').evaluate((list) => list.scroll({ top: list.scrollHeight }));
      most = Math.max(most, await mounted());
      return last.count();
    };
    await expect.poll(scrollOn, { timeout: 400_000, interval: 20 }).toBe(1);

    await last.click();
    await see(page.getByTestId('detail-pane'), 'DH-9999');
    await page.getByRole('link', { name: 'Dashboard' }).click();
    await page.goBack();
    await page.getByRole('button', { name: 'Back' }).click();
    await last.waitFor();
    expect(Math.max(most, await mounted())).toBeLessThan(100);

    await merchant.pay({ orderId: 'DH-NEWEST' });
    const paused = page.getByRole('status').filter({ hasText: 'This far down, the list does not update.' });
    await paused.getByRole('button', { name: 'Go to top' }).click();
    await see(rows(page), 'DH-NEWEST');
    expect(await paused.count()).toBe(0);
  },
);
