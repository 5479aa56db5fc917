import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import type { CDPSession, Locator, Page } from 'playwright-core';
import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { PASSWORD } from '../../backend/test/support/merchant';
import type { Sandbox } from '../../backend/test/support/sandbox';
import { launchChromium, settled, signIn as signInWith, SIZES } from './chromium.js';

export { createMerchant, PASSWORD } from '../../backend/test/support/merchant';
export { useSandbox } from '../../backend/test/support/sandbox';
export { rotated, TABLETS } from './chromium.js';
export { settled, SIZES };

const LOCALES = { en: 'en-US', vi: 'vi-VN' };

// Chromium reports every refused or dropped request, which tests cause on purpose.
const NETWORK_REPORT = /^Failed to load resource|^WebSocket connection to/;

export function signIn(page: Page, person: { email: string }, password = PASSWORD) {
  return signInWith(page, person.email, password);
}

/**
 * Opens pages on the sandbox, each a device of its own, in a time zone that is neither Vietnam's nor the server's
 * and with its clock at the sandbox's. A test fails if a page logs an error that it does not remove from `errors`.
 */
export function useBrowser(sandbox: Pick<Sandbox, 'url' | 'now'>) {
  let browser;
  const errors: string[] = [];
  beforeAll(async () => {
    browser = await launchChromium({ preferShell: true });
  });
  afterEach(async ({ task }) => {
    for (const context of browser.contexts()) {
      const [page] = context.pages();
      if (page && task.result?.state === 'fail') await screenshot(page, 'failure');
      await context.close();
    }
    expect(errors.splice(0)).toEqual([]);
  });
  afterAll(() => browser.close());

  /** With `as`, signs that person in and waits for the app. */
  async function open(
    path: string,
    { as = undefined, size = 'pc', language = 'en', ...options } = {},
  ): Promise<Page> {
    const context = await browser.newContext({
      baseURL: sandbox.url,
      viewport: SIZES[size],
      locale: LOCALES[language],
      timezoneId: 'America/Los_Angeles',
      reducedMotion: 'reduce',
      // It would copy the whole app for each device. e2e/app-files.test.ts has it on.
      serviceWorkers: 'block',
      ...options,
    });
    context.setDefaultTimeout(30_000);
    context.on('weberror', (failure) => errors.push(String(failure.error().stack)));
    context.on('console', (message) => {
      if (message.type() === 'error' && !NETWORK_REPORT.test(message.text())) errors.push(message.text());
    });
    await context.clock.setSystemTime(sandbox.now);
    const page = await context.newPage();
    await page.goto(path);
    if (as) {
      await signIn(page, as);
      await page.getByRole('navigation').waitFor();
    }
    return page;
  }

  return { open, errors };
}

const devTools = new WeakMap<Page, CDPSession>();

/** Makes the page a PC with a mouse at the PC's size, and a touch screen at any other. */
export async function resize(page: Page, viewport: { width: number; height: number }) {
  if (!devTools.has(page)) devTools.set(page, await page.context().newCDPSession(page));
  await devTools.get(page).send('Emulation.setTouchEmulationEnabled', { enabled: viewport !== SIZES.pc });
  await page.setViewportSize(viewport);
  await settled(page);
}

/** Text on show. Screens visited earlier stay in the page, hidden. */
export function text(within: Page | Locator, words: string | RegExp, options = {}): Locator {
  return within.getByText(words, options).filter({ visible: true }).first();
}

export function see(within: Page | Locator, words: string | RegExp, options = {}) {
  return text(within, words, options).waitFor();
}

export function rows(page: Page): Locator {
  return page.getByTestId('list-row').filter({ visible: true });
}

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
  expect.soft(serious, page.url()).toEqual([]);
}

/** Saves a picture in the folder named by SCREENSHOTS, if that is set. */
export async function screenshot(page: Page, name: string) {
  if (!process.env.SCREENSHOTS) return;
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({ path: join(process.env.SCREENSHOTS, `${name}.png`) });
}

/** The page's path and its query's parameters. */
export function address(page: Page) {
  const url = new URL(page.url());
  return { path: url.pathname, ...Object.fromEntries(url.searchParams) };
}

/** Opens a screen from the tabs, rail or sidebar. */
export function visit(page: Page, name: string) {
  return page.getByRole('navigation').getByRole('link', { name }).click();
}

export async function visitFromAvatar(page: Page, name: string) {
  await page.getByRole('button', { name: /^Account and more/ }).click();
  await page.getByRole('dialog').getByRole('link', { name }).click();
}

export function detailPane(page: Page): Locator {
  return page.getByTestId('detail-pane').filter({ visible: true });
}
