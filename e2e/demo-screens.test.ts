import { MENU_KEYS } from '@merchant-payments/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { DemoProcess } from '../backend/test/support/demo';
import { useFolder } from '../backend/test/support/folder';
import { BIN } from '../backend/test/support/server-process';
import {
  detailPane,
  resize,
  rotated,
  rows,
  screenshot,
  settled,
  signIn,
  SIZES,
  TABLETS,
  useBrowser,
} from './support/browser';
import { layoutFaults } from './support/layout-faults';

const folder = useFolder();
let demo: DemoProcess;
beforeAll(async () => {
  demo = await DemoProcess.spawn(BIN, folder.path, { DATA_DIR: folder.path }, '--no-traffic');
  await demo.ready();
}, 900_000);
afterAll(() => demo.stop());

const { open } = useBrowser({
  get url() {
    return demo.url;
  },
  get now() {
    return Date.now();
  },
});

async function openAsAdmin(language: string) {
  const [{ username, password }] = demo.signIns;
  const page = await open('/dashboard', { language });
  await signIn(page, { email: username }, password);
  await page.getByRole('navigation').waitFor();
  return page;
}

const bothWaysUp = (tablets) => tablets.flatMap((tablet) => [tablet, rotated(tablet)]);
const SPLIT_SCREEN = { third: { width: 320, height: 768 }, half: { width: 507, height: 768 } };

const OTHER_LISTS = ['chargebacks', 'refunds?view=approvals', 'payouts?view=transfers', 'payouts/statements'];

// The languages share the sizes between them. Vietnamese has the longer words, so it gets the tighter ones.
const SWEEPS = {
  vi: [...bothWaysUp(TABLETS.slice(0, 3)), SPLIT_SCREEN.third, SIZES.pc],
  en: [...bothWaysUp(TABLETS.slice(3)), SPLIT_SCREEN.half, SIZES.phone],
};

async function sweep(language: string) {
  const page = await openAsAdmin(language);
  const review = async (name: string) => {
    for (const viewport of SWEEPS[language]) {
      const where = `${name}-${viewport.width}x${viewport.height}-${language}`;
      await resize(page, viewport);
      await screenshot(page, `demo-${where}`);
      expect.soft(await layoutFaults(page, { whole: true }), where).toEqual([]);
    }
  };
  for (const path of [...MENU_KEYS, ...OTHER_LISTS]) {
    const screen = path.replace(/\W/g, '-');
    await page.goto(`/${path}`);
    await review(screen);
    const listed =
      (await detailPane(page).count()) > 0 ? detailPane(page).getByTestId('list-row') : rows(page);
    if ((await listed.count()) === 0) continue;
    await listed.first().click();
    await review(`${screen}-chosen`);
  }
}

// Side by side, because this is the longest of the browser's tests.
test(
  'in either language, no screen cuts an identifier, a date or a name, with or without a row chosen',
  { timeout: 1_200_000 },
  () => Promise.all(Object.keys(SWEEPS).map(sweep)),
);

const press = (within, name: string | RegExp) => within.getByRole('button', { name }).first().click();

/** Each opens a sheet, from its address on an upright tablet. */
const SHEETS = {
  '/transactions': (page) => press(page, 'Filters'),
  '/dashboard': async (page) => {
    await press(page, /^Period/);
    await page.getByRole('menuitem', { name: 'Custom' }).click();
  },
  '/transactions?status=success': async (page) => {
    await rows(page).first().click();
    await press(detailPane(page), /^Refund/);
    await detailPane(page).getByRole('textbox', { name: 'Reason' }).fill('Wrong size');
    await detailPane(page).getByLabel('Your password').fill(demo.signIns[0].password);
    await page.keyboard.press('Enter');
  },
  '/reconciliation': async (page) => {
    await rows(page).first().click();
    await press(detailPane(page), /resolve/i);
  },
  '/chat': async (page) => {
    await press(page, /^Attach/);
    await press(page, /^Payment$/);
  },
  '/branches': (page) => rows(page).first().click(),
};

test('an open sheet stays open through a rotation, with every control in reach', async () => {
  const page = await openAsAdmin('en');
  for (const [path, openSheet] of Object.entries(SHEETS)) {
    await page.goto(path);
    await resize(page, SIZES.tablet);
    await openSheet(page);
    await page.getByTestId('sheet').waitFor();
    await settled(page);
    for (const viewport of [SIZES.landscape, SIZES.tablet, SIZES.phone, rotated(SIZES.phone)]) {
      const where = `${path} at ${viewport.width}x${viewport.height}`;
      await resize(page, viewport);
      expect.soft(await page.getByTestId('sheet').count(), where).toBe(1);
      expect.soft(await layoutFaults(page, { whole: true }), where).toEqual([]);
    }
  }
});
