import type { Locator, Page } from 'playwright-core';
import { beforeAll, expect, test } from 'vitest';
import { bodyOf, providerOf } from '../backend/test/corrections/helpers';
import {
  createMerchant,
  resize,
  screenshot,
  see,
  settled,
  SIZES,
  useBrowser,
  useSandbox,
} from './support/browser';
import { layoutFaults } from './support/layout-faults';

const sandbox = useSandbox();
const { open } = useBrowser(sandbox);

const ABOVE_KEYBOARD = { ...SIZES.phone, height: SIZES.phone.height - 300 };

/** As a phone does at 200%: words grow, and icons, bars and spacing do not. It holds for what is on the page now. */
function doubleText(page: Page) {
  return page.evaluate(() => {
    const hasWords = (element) => [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE);
    const sizes = [...document.querySelectorAll<HTMLElement>('#root *, [aria-modal] *')]
      // Words with a size of their own are a `Figure`, which on a phone allows for the text size when it fits its line.
      .filter(
        (element) => element.matches('input, textarea') || (hasWords(element) && !element.style.fontSize),
      )
      .filter((element) => !element.closest('nav, header, [aria-hidden=true]'))
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
      });
    for (const { element, fontSize, lineHeight } of sizes)
      Object.assign(element.style, { fontSize: `${2 * fontSize}px`, lineHeight: `${2 * lineHeight}px` });
  });
}

/** The fields and buttons that no scrolling brings into the open, and how many fields there are. */
function reach(form: Locator) {
  return form.evaluate((root) => {
    const controls = [...root.querySelectorAll('input, textarea, button, [role=radio]')].filter((control) =>
      control.checkVisibility({ visibilityProperty: true, opacityProperty: true }),
    );
    const isCovered = (control) => {
      control.scrollIntoView({ block: 'center' });
      const { x, y, width, height } = control.getBoundingClientRect();
      const reachOfFinger = Math.min(height, 44) / 2 - 2;
      return [-reachOfFinger, reachOfFinger].some(
        (offset) => !control.contains(document.elementFromPoint(x + width / 2, y + height / 2 + offset)),
      );
    };
    return {
      fields: controls.filter((control) => control.matches('input, textarea')).length,
      covered: controls
        .filter((control) => !control.matches(':disabled') && isCovered(control))
        .map((control) => control.ariaLabel ?? control.textContent),
    };
  });
}

/** Each form is an address, and the button there that opens it. */
async function review(page: Page, forms: Record<string, [path: string, button?: RegExp]>) {
  for (const [name, [path, button]] of Object.entries(forms)) {
    await page.setViewportSize(SIZES.phone);
    await page.goto(path);
    if (button) await page.getByRole('button', { name: button }).first().click();
    await resize(page, ABOVE_KEYBOARD);
    await doubleText(page);
    await settled(page);
    await screenshot(page, `large-text-${name}`);
    const sheet = page.getByTestId('sheet');
    const { fields, covered } = await reach((await sheet.count()) ? sheet : page.locator('#root'));
    expect.soft(fields, name).toBeGreaterThan(0);
    expect.soft(covered, name).toEqual([]);
    expect.soft(await layoutFaults(page), name).toEqual([]);
  }
}

let merchant, forms;
beforeAll(async () => {
  merchant = await createMerchant(sandbox);
  const payment = await merchant.pay();
  const chargeback = await bodyOf(providerOf(sandbox).chargeBack(await merchant.pay()));
  const approval = await (await merchant.cashier(0, true)).askForApproval(await merchant.pay(), 100_000);
  await sandbox.report({ ...(await merchant.pay({ status: 'failed' })), id: undefined, status: 'success' });
  const [discrepancy] = await merchant.admin.list('/discrepancies');
  forms = {
    refund: [`/transactions/${payment.id}?refund=1`],
    approve: [`/refunds/${approval.body.id}?view=approvals`, /^Approve$/],
    decline: [`/refunds/${approval.body.id}?view=approvals`, /^Decline$/],
    contest: [`/chargebacks/${chargeback.id}`, /^Contest$/],
    resolve: [`/reconciliation/${discrepancy.id}`, /^Resolve with a note$/],
    invite: ['/users/new'],
    password: ['/profile', /^Change password/],
    fees: ['/fees'],
    chat: ['/chat'],
  };
});

test('with text at 200% and the keyboard open, a small phone reaches all of each form', async () => {
  const page = await open('/', { as: merchant.admin, size: 'phone' });
  // This toast comes once, and would cover the first form.
  await see(page, /asks you to approve/);
  await review(page, forms);
});

test('and of the signed-out forms, in Vietnamese', async () => {
  await review(await open('/', { size: 'phone', language: 'vi' }), {
    'sign-in': ['/'],
    'forgot-password': ['/forgot-password'],
  });
});
