import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { createMerchant, see, useBrowser, useSandbox, visit } from './support/browser';
import { choosePeriod } from './support/filters';
import { stored } from './support/line';

// An installation of its own, whose web app can be replaced under the running server.
const installation = mkdtempSync(join(tmpdir(), 'merchant-payments-installation-'));
for (const part of ['package.json', 'bin', 'backend/dist', 'mobile/dist'])
  cpSync(part, join(installation, part), { recursive: true, filter: (path) => !/\.(?:br|gz)$/.test(path) });
symlinkSync(resolve('node_modules'), join(installation, 'node_modules'));
afterAll(() => rmSync(installation, { recursive: true }));

const sandbox = useSandbox();
sandbox.bin = join(installation, 'bin/merchant-payments.js');
const { open, errors } = useBrowser(sandbox);

const gross = (page) => page.getByTestId('tile-gross');
const entryScript = (page) => page.evaluate(() => [...document.scripts].at(-1).src);

/** As a new build does, gives every script another name and leaves none under the old. */
function upgrade() {
  const dist = join(installation, 'mobile/dist');
  const renamed = (text) => text.replace(/-([0-9a-f])([0-9a-f]{31})\.js/g, '-$2$1.js');
  for (const file of readdirSync(dist, { recursive: true }).filter((name) => /\.(?:js|html)$/.test(name))) {
    const content = renamed(readFileSync(join(dist, file), 'utf8'));
    rmSync(join(dist, file));
    writeFileSync(join(dist, renamed(file)), content);
  }
}

async function openDashboard(options) {
  const merchant = await createMerchant(sandbox);
  await merchant.pay({ amount: 250_000 });
  const page = await open('/dashboard', { as: merchant.admin, ...options });
  await see(gross(page), '250,000 ₫');
  return page;
}

async function openKeptApp() {
  const page = await openDashboard({ serviceWorkers: 'allow' });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  return page;
}

async function openCalendar(page) {
  await page.getByRole('button', { name: /^Period/ }).click();
  await page.getByRole('menuitem', { name: 'Custom' }).click();
}

test('a tab that is reloaded with no server shows what it last showed', async () => {
  const page = await openKeptApp();
  await stored(page, '"gross":250000');
  await sandbox.server.stop();
  try {
    await page.reload();
    await see(gross(page), '250,000 ₫');
    await see(page, /^Offline, as of/);
    await visit(page, 'Live chat');
    await page.getByRole('textbox', { name: 'Message' }).waitFor();
  } finally {
    await sandbox.launch();
  }
  await visit(page, 'Dashboard');
  await choosePeriod(page, 'Yesterday');
  await see(page, 'No transactions in this period');
});

test('an open tab goes on working through an upgrade, and a reload brings the new build', async () => {
  const page = await openKeptApp();
  const before = await entryScript(page);
  // Heard from before the upgrade, because the browser may look for a new worker by itself as soon as a page is opened.
  await page.evaluate(() => {
    globalThis.takenOver = new Promise((done) => (navigator.serviceWorker.oncontrollerchange = () => done()));
  });
  upgrade();
  const newer = await page.context().newPage();
  await newer.goto('/dashboard');
  expect(await entryScript(newer)).not.toBe(before);
  await newer.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await page.evaluate(() => globalThis.takenOver);

  await page.bringToFront();
  await openCalendar(page);
  await page.getByRole('dialog').getByRole('button', { name: 'Next' }).waitFor();
  expect(await entryScript(page)).toBe(before);
});

test('without a service worker, a tab whose scripts are gone takes the new build', async () => {
  const page = await openDashboard({ serviceWorkers: 'block' });
  const before = await entryScript(page);
  upgrade();
  await Promise.all([page.waitForEvent('load'), openCalendar(page).catch(() => undefined)]);
  await see(gross(page), '250,000 ₫');
  expect(await entryScript(page)).not.toBe(before);
  errors.splice(0);
});
