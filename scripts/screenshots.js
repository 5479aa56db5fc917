// Retakes the pictures in docs/images from a new demo, or from the one in DATA_DIR. Needs Chromium on PATH.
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

/** `row` is which row of the list to open. */
const PICTURES = {
  'phone-dashboard': { viewport: PHONE, path: '/dashboard' },
  'phone-transactions': { viewport: PHONE, path: '/transactions', locale: 'vi-VN' },
  'tablet-transactions': { viewport: SIZES.tablet, path: '/transactions?status=captured', row: 2 },
  'pc-dashboard': { viewport: SIZES.pc, path: '/dashboard' },
  'pc-payouts': { viewport: SIZES.pc, path: '/payouts', row: 6 },
  'pc-reconciliation': { viewport: SIZES.pc, path: '/reconciliation' },
};

async function untilRunning(demo) {
  for await (const line of createInterface(demo.stdout)) if (line.includes('is running at')) return;
  throw new Error('The demo did not start');
}

async function takePictures({ url, passwords }) {
  const browser = await launchChromium();
  for (const [name, { viewport, path, row, locale = 'en-US' }] of Object.entries(PICTURES)) {
    const deviceScaleFactor = viewport === PHONE ? 2 : 1;
    const page = await browser.newPage({ viewport, locale, deviceScaleFactor });
    const failures = [];
    page.on('response', (reply) => reply.status() >= 500 && failures.push(reply.url()));
    await page.goto(url + path);
    await signIn(page, ADMIN, passwords[ADMIN]);
    await page.getByRole('navigation').waitFor();
    if (row !== undefined) await page.getByTestId('list-row').nth(row).click();
    await page.mouse.move(0, 0);
    // Badges and side cards load after the main data, with no skeleton to wait on.
    await page.waitForTimeout(2000);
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
