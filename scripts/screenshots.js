// Retakes the pictures in docs/images from a new demo, or from the one in DATA_DIR. Needs Chromium on PATH.
// Name some of them to retake only those.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { launchChromium, settled, signIn, SIZES } from '../e2e/support/chromium.js';
import { root } from './checkout.js';
import { freePort } from './free-port.js';

const ADMIN = 'admin@senviet.example';
const PHONE = { width: 390, height: 820 };

const GUIDE = { viewport: SIZES.landscape, locale: 'vi-VN' };

/** `row` is which row of the list to open, and `press` a button to press after that. */
const PICTURES = {
  'phone-transactions': { viewport: PHONE, path: '/transactions', locale: 'vi-VN' },
  'tablet-transactions': { viewport: SIZES.tablet, path: '/transactions?status=captured', row: 2 },
  'pc-dashboard': { viewport: SIZES.pc, path: '/dashboard' },
  'pc-payouts': { viewport: SIZES.pc, path: '/payouts', row: 6 },
  'pc-reconciliation': { viewport: SIZES.pc, path: '/reconciliation' },
  'vi-dashboard': { ...GUIDE, path: '/dashboard' },
  'vi-transactions': { ...GUIDE, path: '/transactions?status=success&period=yesterday', row: 2 },
  'vi-refund': {
    ...GUIDE,
    viewport: PHONE,
    path: '/transactions?status=success',
    row: 2,
    press: 'Hoàn tiền',
  },
  'vi-payouts': { ...GUIDE, path: '/payouts?status=paid', row: 1 },
  'vi-transfers': { ...GUIDE, path: '/payouts?view=transfers', row: 11 },
  'vi-reconciliation': { ...GUIDE, path: '/reconciliation', row: 0 },
  'vi-statement': { ...GUIDE, path: '/payouts/statements', press: /^Tháng/ },
};

async function untilRunning(demo) {
  for await (const line of createInterface(demo.stdout)) if (line.includes('is running at')) return;
  throw new Error('The demo did not start');
}

async function takePictures({ url, passwords }) {
  const browser = await launchChromium();
  for (const name of process.argv.length > 2 ? process.argv.slice(2) : Object.keys(PICTURES)) {
    const { viewport, path, row, press, locale = 'en-US' } = PICTURES[name];
    const deviceScaleFactor = viewport === PHONE ? 2 : 1;
    const page = await browser.newPage({ viewport, locale, deviceScaleFactor });
    const failures = [];
    page.on('response', (reply) => reply.status() >= 500 && failures.push(reply.url()));
    await page.goto(url + path);
    await signIn(page, ADMIN, passwords[ADMIN]);
    await page.getByRole('navigation').waitFor();
    if (row !== undefined) await page.getByTestId('list-row').nth(row).click();
    if (press)
      await page.getByRole('button').or(page.getByRole('link')).filter({ hasText: press }).first().click();
    await page.mouse.move(0, 0);
    // Badges and side cards load after the main data, with no skeleton to wait on.
    await page.waitForTimeout(2000);
    // The demo greets its admin with a toast about a refund to approve.
    await page.getByRole('status').getByRole('button').waitFor({ state: 'hidden' });
    await settled(page);
    if (failures.length > 0) throw new Error(`The demo failed to answer ${failures[0]}`);
    await page.screenshot({ path: join(root, `docs/images/${name}.png`) });
    console.log(`docs/images/${name}.png`);
    await page.close();
  }
  await browser.close();
}

const dataDir = process.env.DATA_DIR ?? mkdtempSync(join(tmpdir(), 'merchant-payments-'));
const demo = spawn(process.execPath, [join(root, 'bin/merchant-payments.js'), 'demo', '--no-traffic'], {
  env: { DATA_DIR: dataDir, PORT: String(await freePort()) },
  stdio: ['ignore', 'pipe', 'inherit'],
});
const stopped = once(demo, 'exit');
try {
  await untilRunning(demo);
  await takePictures(JSON.parse(readFileSync(join(dataDir, 'demo.json'), 'utf8')));
} finally {
  demo.kill();
  await stopped;
  if (!process.env.DATA_DIR) rmSync(dataDir, { recursive: true });
}
