import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { makeFile } from '../backend/test/support/recon-files';
import { address, createMerchant, rows, screenshot, see, useBrowser, useSandbox } from './support/browser';
import { holdBack } from './support/line';

const sandbox = useSandbox();
const { open } = useBrowser(sandbox);

const button = (page, name) => page.getByRole('button', { name, exact: true });
const nameField = (page) => page.getByRole('textbox', { name: 'Name' });

/** Presses while the screen has yet to hear of what `meanwhile` changes. */
async function pressBehind(page, list: string, meanwhile: () => Promise<unknown>, control) {
  const reloads = await holdBack(page, new RegExp(`/api/${list}(\\?|$)`));
  await meanwhile();
  await control.click();
  reloads.release();
}

test('saving a user’s name undoes no other admin’s change, and the form follows such changes', async () => {
  const merchant = await createMerchant(sandbox);
  const cashier = await merchant.cashier(0, true);
  const change = (body) => merchant.admin.call('PATCH', `/users/${cashier.id}`, body);
  const page = await open(`/users/${cashier.id}?edit=1`, { as: merchant.admin });
  await nameField(page).fill('Lan Anh');
  const branchId = merchant.branches[1].id;
  await pressBehind(page, 'users', () => change({ canRefund: false, branchId }), button(page, 'Save'));
  await see(rows(page), 'Lan Anh');
  expect(await cashier.get('/me')).toMatchObject({ name: 'Lan Anh', canRefund: false, branchId });

  await button(page, 'Edit details and role').click();
  await nameField(page).fill('Lan');
  await change({ canRefund: true, name: 'Anh' });
  await page.getByRole('switch', { name: 'May refund', checked: true }).waitFor();
  expect(await nameField(page).inputValue()).toBe('Lan');
});

test('renaming a branch does not reactivate it, and cannot give it another’s name', async () => {
  const { admin, branches } = await createMerchant(sandbox);
  const page = await open('/branches', { as: admin, size: 'phone' });
  await rows(page).filter({ hasText: 'Cầu Giấy' }).click();
  await nameField(page).fill('Hà Đông');
  const deactivate = () => admin.call('PATCH', `/branches/${branches[1].id}`, { active: false });
  await pressBehind(page, 'branches', deactivate, button(page, 'Save'));
  await see(rows(page).filter({ hasText: 'Hà Đông' }), 'Inactive');

  await rows(page).filter({ hasText: 'Hà Đông' }).click();
  await nameField(page).fill('quận 1');
  await button(page, 'Save').click();
  await see(page, 'Another branch has this name.');
  await screenshot(page, 'branch-name-taken');
});

test('a pin on one device keeps the pins of another, which shows it', async () => {
  const { admin } = await createMerchant(sandbox);
  const [tablet, pc] = [await open('/menu', { as: admin }), await open('/menu', { as: admin })];
  await see(tablet, /^0 of 6 pinned/);
  const pin = (device, item) => device.getByRole('checkbox', { name: `Pin ${item}` });
  await pin(pc, 'Refunds').waitFor();
  const pinOnPc = () =>
    Promise.all([
      pc.waitForResponse((reply) => reply.request().method() !== 'GET'),
      pin(pc, 'Refunds').click(),
    ]);
  await pressBehind(tablet, 'menu-prefs', pinOnPc, pin(tablet, 'Payouts'));
  for (const device of [tablet, pc]) await see(device, /^2 of 6 pinned/);
});

test('a double tap on Request queues one file, and presses nothing under the sheet', async () => {
  const { admin } = await createMerchant(sandbox);
  const page = await open('/reconciliation', { as: admin, size: 'phone' });
  await button(page, 'Request file').click();
  // The second press comes as the sheet goes, and a browser gives it to whatever is then at that place.
  await page.getByRole('button', { name: /^Request \d/ }).evaluate((request: HTMLElement) => {
    const { x, y, width, height } = request.getBoundingClientRect();
    request.click();
    request.click();
    return new Promise<void>((done) => {
      const watch = new MutationObserver(() => {
        if (request.isConnected) return;
        watch.disconnect();
        (document.elementFromPoint(x + width / 2, y + height / 2) as HTMLElement).click();
        done();
      });
      watch.observe(document.body, { childList: true, subtree: true });
    });
  });
  await see(page, 'Queued');
  expect(address(page).path).toMatch('/reconciliation');
  expect(await admin.list('/recon-files')).toHaveLength(1);
});

test('a ready file that is gone from the server says so, and can be requested again', async () => {
  const { admin } = await createMerchant(sandbox);
  const { id } = await makeFile(admin);
  const page = await open('/reconciliation/files', { as: admin });
  await button(page, 'Download').waitFor();
  const reloads = await holdBack(page, /\/api\/recon-files(\?|$)/);
  rmSync(join(sandbox.env.DATA_DIR, 'recon-files', id));
  await button(page, 'Download').click();
  await see(page, 'This file is no longer available.');
  reloads.release();
  await button(page, 'Request again').waitFor();
  await screenshot(page, 'file-missing');
});
