import { expect, test } from 'vitest';
import {
  createMerchant,
  expectAccessible,
  rows,
  screenshot,
  see,
  SIZES,
  useBrowser,
  useSandbox,
} from './support/browser';

const sandbox = useSandbox();
const { open } = useBrowser(sandbox);

const press = (within, name) => within.getByRole('button', { name, exact: true }).click();
const savedMenu = async (person) => (await person.get('/menu-prefs')).items;

async function choose(page, field, option) {
  await page.getByRole('button', { name: new RegExp(`^${field}:`) }).click();
  await page.getByText(option, { exact: true }).last().click();
}

test('check 11: a seventh pin is blocked, and the six show on the dashboard', async () => {
  const { admin } = await createMerchant(sandbox);
  const page = await open('/menu', { as: admin, size: 'phone' });
  const pins = page.getByRole('checkbox');
  for (let index = 1; index <= 7; index++) await pins.nth(index).click();
  await see(page, /maximum 6 pinned/i);
  await screenshot(page, 'menu-seventh');
  expect(await page.getByRole('checkbox', { checked: true }).count()).toBe(6);
  await expect.poll(async () => (await savedMenu(admin)).filter(({ pinned }) => pinned)).toHaveLength(6);

  await page.goto('/dashboard');
  await see(page.getByTestId('shortcuts'), 'Daily summary');
  expect(await page.getByTestId('shortcuts').getByText('Fee rules').count()).toBe(0);
});

test('the menu is reordered by dragging or by its arrows, and the sidebar follows', async () => {
  const { admin } = await createMerchant(sandbox);
  const page = await open('/menu', { as: admin });
  const firstThree = async () => (await savedMenu(admin)).slice(0, 3).map(({ key }) => key);
  await press(page, 'Move Payouts up');
  await expect.poll(firstThree).toEqual(['dashboard', 'payouts', 'transactions']);

  const { x, y, height } = await page.getByTestId('drag-handle').first().boundingBox();
  await page.mouse.move(x + 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + 2.5 * height, { steps: 40 });
  await page.mouse.up();
  await expect.poll(firstThree).toEqual(['payouts', 'transactions', 'dashboard']);
  await see(page.getByRole('navigation').getByRole('link').first(), 'Payouts');
  await expectAccessible(page);
});

test('branches show their revenue side by side, and can be renamed and made inactive', async () => {
  const merchant = await createMerchant(sandbox);
  await merchant.pay({ amount: 250_000 });
  await merchant.pay({ mid: merchant.branches[1].mid });
  await merchant.pay({ status: 'failed', failureCode: '51' });
  const page = await open('/branches', { as: merchant.admin, size: 'phone' });
  await see(rows(page).nth(1), '50% success');
  await page.setViewportSize(SIZES.pc);
  await see(rows(page).nth(1), '50%', { exact: true });
  await see(rows(page).nth(0), '488,900');
  await see(rows(page).nth(1), '243,900');
  await see(page, '732,800');
  await expectAccessible(page);

  await rows(page).first().click();
  await page.getByRole('textbox', { name: 'Name' }).fill('<i>Hà Đông</i>');
  await page.getByRole('switch', { name: 'Active' }).click();
  await screenshot(page, 'branch-sheet');
  await press(page, 'Save');
  await see(rows(page).first(), '<i>Hà Đông</i>');
  await see(rows(page).first(), 'Inactive');
});

test('a new payout mode is pending until midnight, and can be withdrawn', async () => {
  const { admin } = await createMerchant(sandbox);
  const page = await open('/branches', { as: admin, size: 'phone' });
  await page.getByRole('radio', { name: 'Aggregated at head office' }).click();
  await press(page, 'Change from tomorrow');
  await see(page, /Pending: “Aggregated at head office” from \d/);
  expect(await admin.get('/unit')).toMatchObject({
    payoutMode: 'per_branch',
    payoutModePending: 'hq_aggregate',
  });

  await press(page, 'Withdraw the change');
  await page.getByRole('radio', { name: 'Per branch', checked: true }).waitFor();
  expect((await admin.get('/unit')).payoutModePending).toBeNull();
});

test('a user is invited, invited again, given another role, deactivated and reactivated', async () => {
  const { admin, branches } = await createMerchant(sandbox);
  const email = `cashier-of-${admin.email}`;
  const stored = async () => (await admin.list('/users')).find((user) => user.email === email);
  const page = await open('/users', { as: admin });
  const pane = page.getByTestId('detail-pane');
  await press(page, 'Invite');
  await press(page, 'Send invitation');
  for (const problem of ['Enter a name.', 'Enter an address', 'needs a branch']) await see(pane, problem);

  await page.getByRole('textbox', { name: 'Name' }).fill('Thu ngân ca sáng');
  await page.getByRole('textbox', { name: 'Email' }).fill(admin.email);
  await choose(page, 'Branch', 'Cầu Giấy');
  await page.getByRole('switch', { name: 'May refund' }).click();
  await press(page, 'Send invitation');
  await see(pane, 'already has an account');
  await screenshot(page, 'user-invite');
  await expectAccessible(page);
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await press(page, 'Send invitation');
  await press(pane, 'Invite again');
  await expect.poll(() => sandbox.provider.list('/sandbox/mail', { to: email })).toHaveLength(2);
  expect(await stored()).toMatchObject({ role: 'branch_user', branchId: branches[1].id, canRefund: true });

  await press(pane, 'Edit details and role');
  await choose(page, 'Role', 'Accountant');
  await choose(page, 'Branch', 'All branches');
  await press(page, 'Save');
  await press(pane, 'Deactivate');
  await press(page.getByRole('dialog'), 'Deactivate');
  await see(pane, 'They cannot sign in');
  expect(await stored()).toMatchObject({
    role: 'accountant',
    branchId: null,
    canRefund: false,
    active: false,
  });
  await page.reload();
  await press(pane, 'Reactivate');
  await see(pane, 'Invited');
});

test('the last admin is told why they cannot be deactivated', async () => {
  const { admin } = await createMerchant(sandbox);
  const page = await open('/users', { as: admin, size: 'phone' });
  await rows(page).first().click();
  await press(page, 'Deactivate');
  await press(page.getByRole('dialog'), 'Deactivate');
  await see(page.getByRole('dialog').getByRole('alert'), /admin/);
});

test("a user's open app follows a change of role, and returns to Sign-in when they are deactivated", async () => {
  const merchant = await createMerchant(sandbox);
  const cashier = await merchant.cashier();
  const page = await open('/menu', { as: cashier });
  await see(page, 'pinned to the dashboard');
  await merchant.admin.call('PATCH', `/users/${cashier.id}`, { role: 'hq_admin' });
  await see(page.getByRole('navigation'), 'Users');
  await merchant.admin.call('PATCH', `/users/${cashier.id}`, { active: false });
  await page.locator('input[autocomplete="username"]').waitFor();
});

test('a finger can drag a menu item too, also after a tap on a handle that moved nothing', async () => {
  const { admin } = await createMerchant(sandbox);
  const page = await open('/menu', { as: admin, size: 'phone', hasTouch: true });
  const handles = page.getByTestId('drag-handle');
  await handles.nth(3).tap();
  const { x, y, height } = await handles.first().boundingBox();
  const device = await page.context().newCDPSession(page);
  const touch = (type, rows) =>
    device.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: rows ? [{ x: x + 20, y: y + rows * height }] : [],
    });
  await touch('touchStart', 0.5);
  for (let step = 1; step <= 40; step++) await touch('touchMove', 0.5 + step / 20);
  await touch('touchEnd');
  await expect.poll(async () => (await savedMenu(admin))[2].key).toBe('dashboard');
});
