import { menuKeysOf } from '@merchant-payments/core';
import { expect, test } from 'vitest';
import { createMerchant } from './support/merchant';
import { useSandbox } from './support/sandbox';

const sandbox = useSandbox();
const keysOf = ({ items }) => items.map(({ key }) => key);
const item = (key, order = 0, pinned = false) => ({ key, order, pinned });

test('check 11: a seventh pin is refused, and the six stay', async () => {
  const { admin } = await createMerchant(sandbox);
  const pinning = (count) => ({
    items: menuKeysOf('hq_admin').map((key, order) => item(key, order, order < count)),
  });
  expect(await admin.call('PUT', '/menu-prefs', pinning(6))).toEqual(pinning(6));
  const refused = await admin.send('PUT', '/menu-prefs', pinning(7));
  expect(refused).toMatchObject({ status: 422, code: 'too_many_pinned' });
  expect(refused.body.error.message).toMatch(/maximum 6 pinned/i);
  expect(await admin.get('/menu-prefs')).toEqual(pinning(6));
});

test("a menu is one user's, is always whole, and follows their role", async () => {
  const merchant = await createMerchant(sandbox);
  const second = await merchant.invite({ role: 'hq_admin' });
  const saved = await second.call('PUT', '/menu-prefs', { items: [item('chat', 9), item('users', 2, true)] });
  expect(saved.items.slice(0, 3)).toEqual([item('users', 2, true), item('chat', 9), item('dashboard', 10)]);
  expect(keysOf(await merchant.admin.get('/menu-prefs'))).toEqual(menuKeysOf('hq_admin'));

  await merchant.admin.call('PATCH', `/users/${second.id}`, { role: 'accountant' });
  const others = menuKeysOf('accountant').filter((key) => key !== 'chat');
  expect(keysOf(await second.get('/menu-prefs'))).toEqual(['chat', ...others]);
});

test("a key that is unknown, repeated or not the role's is refused", async () => {
  const cashier = await (await createMerchant(sandbox)).cashier();
  for (const items of [[item('nothing')], [item('chat'), item('chat', 1)], [item('users')]]) {
    expect((await cashier.send('PUT', '/menu-prefs', { items })).code).toBe('invalid_request');
  }
});

test('a change of one item leaves the others, also when several come at once', async () => {
  const { admin } = await createMerchant(sandbox);
  const change = (body) => admin.send('PATCH', '/menu-prefs', body);
  await change({ key: 'chat', after: null });
  await change({ key: 'dashboard', after: 'transactions' });
  const replies = await Promise.all(
    menuKeysOf('hq_admin')
      .slice(0, 7)
      .map((key) => change({ key, pinned: true })),
  );
  expect(replies.filter(({ code }) => code === 'too_many_pinned')).toHaveLength(1);

  const menu = await admin.get('/menu-prefs');
  expect(keysOf(menu).slice(0, 4)).toEqual(['chat', 'transactions', 'dashboard', 'payouts']);
  expect(menu.items.filter(({ pinned }) => pinned)).toHaveLength(6);
});
