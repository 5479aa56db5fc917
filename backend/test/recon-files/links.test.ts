import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { HOUR_MS, MINUTE_MS } from '@merchant-payments/core';
import { expect, test } from 'vitest';
import { createMerchant } from '../support/merchant';
import { makeFile } from '../support/recon-files';
import { useSandbox } from '../support/sandbox';

const sandbox = useSandbox();
const statusOf = async (url) => (await fetch(url)).status;
const idsFor = async (person) => (await person.list('/recon-files')).map((file) => file.id);

test('a link downloads a named file with no token, also after a restart', async () => {
  const file = await makeFile((await createMerchant(sandbox)).admin);
  await sandbox.restart();
  const reply = await fetch(file.url);
  expect(Object.fromEntries(reply.headers)).toMatchObject({
    'content-type': 'text/csv; charset=utf-8',
    'content-disposition': `attachment; filename="reconciliation_all_${sandbox.today}_${sandbox.today}.csv"`,
    'cache-control': expect.stringContaining('no-store'),
  });
  expect((await reply.arrayBuffer()).byteLength).toBe(file.sizeBytes);
});

test('a link that is altered in any part is refused', async () => {
  const merchant = await createMerchant(sandbox);
  const cashier = await merchant.cashier();
  const [whole, own] = [await makeFile(merchant.admin), await makeFile(cashier)];
  const sessionOf = (file) => new URL(file.url).searchParams.get('session');
  const altered = [
    own.url.replace(own.id, whole.id),
    own.url.replace(sessionOf(own), sessionOf(whole)),
    own.url.replace(/.$/, (last) => (last === '0' ? '1' : '0')),
    own.url.slice(0, -1),
    own.url.split('?')[0],
  ];
  expect(await Promise.all(altered.map(statusOf))).toEqual([404, 404, 404, 400, 400]);
});

test('a link lasts 24 hours, outliving its session, and then the file is deleted', async () => {
  const { admin } = await createMerchant(sandbox);
  const file = await makeFile(admin);
  const stored = () => readdirSync(join(sandbox.env.DATA_DIR, 'recon-files'));
  await sandbox.advance(24 * HOUR_MS - 5 * MINUTE_MS);
  await sandbox.run('clean-up-accounts');
  await sandbox.run('recon-files');
  expect([await statusOf(file.url), stored().includes(file.id)]).toEqual([200, true]);
  await sandbox.advance(6 * MINUTE_MS);
  expect(await statusOf(file.url)).toBe(410);
  await sandbox.run('recon-files');
  expect(stored()).not.toContain(file.id);
  expect(await admin.list('/recon-files')).toMatchObject([{ url: null, unavailable: 'expired' }]);
});

test.each([
  ['deactivated', () => ({ active: false })],
  ['limited to a branch', (merchant) => ({ branchId: merchant.branches[0].id })],
])('every link to a file ends when its requester is %s', async (_, change) => {
  const merchant = await createMerchant(sandbox);
  const accountant = await merchant.invite({ role: 'accountant' });
  const own = await makeFile(accountant);
  const admins = await merchant.admin.get(`/recon-files/${own.id}`);
  expect(await statusOf(admins.url)).toBe(200);
  await merchant.admin.call('PATCH', `/users/${accountant.id}`, change(merchant));
  expect([await statusOf(own.url), await statusOf(admins.url)]).toEqual([404, 404]);
  expect(await merchant.admin.list('/recon-files')).toMatchObject([
    { url: null, unavailable: 'access_ended' },
  ]);
});

test('a link to a colleague’s file ends when its holder moves to another branch', async () => {
  const merchant = await createMerchant(sandbox);
  const cashier = await merchant.cashier(0);
  const file = await makeFile(merchant.admin, { scope: merchant.branches[0].id });
  const held = await cashier.get(`/recon-files/${file.id}`);
  expect(await statusOf(held.url)).toBe(200);
  await merchant.admin.call('PATCH', `/users/${cashier.id}`, { branchId: merchant.branches[1].id });
  expect([await statusOf(held.url), await statusOf(file.url)]).toEqual([404, 200]);
});

test('signing out ends a link, and the next session gets a new one', async () => {
  const { admin } = await createMerchant(sandbox);
  const file = await makeFile(admin);
  await admin.post('/auth/logout');
  expect(await statusOf(file.url)).toBe(404);
  await sandbox.advance(MINUTE_MS);
  expect(await statusOf((await admin.get(`/recon-files/${file.id}`)).url)).toBe(200);
});

test('users see the files whose contents they may see, and ask for no others', async () => {
  const [merchant, stranger] = [await createMerchant(sandbox), await createMerchant(sandbox)];
  const cashier = await merchant.cashier(1);
  const whole = await makeFile(merchant.admin);
  const first = await makeFile(merchant.admin, { scope: merchant.branches[0].id });
  const second = await makeFile(cashier);
  expect(await idsFor(merchant.admin)).toEqual([second.id, first.id, whole.id]);
  expect([await idsFor(cashier), await idsFor(stranger.admin)]).toEqual([[second.id], []]);
  const request = { scope: merchant.branches[0].id, from: sandbox.today, to: sandbox.today, format: 'csv' };
  for (const person of [cashier, stranger.admin]) {
    expect((await person.send('GET', `/recon-files/${whole.id}`)).status).toBe(404);
    expect((await person.send('POST', '/recon-files', request)).status).toBe(404);
  }
  expect(await cashier.list('/recon-files', { links: 'false' })).toMatchObject([
    { status: 'ready', url: null },
  ]);
});
