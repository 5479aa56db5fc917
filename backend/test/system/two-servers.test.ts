import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { dayOf } from '@merchant-payments/core';
import { CALLS } from '@merchant-payments/core/api';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { outputOf } from '../support/command';
import { useFolder } from '../support/folder';
import { createMerchant, PASSWORD } from '../support/merchant';
import { freePort } from '../support/server-process';
import { connect } from '../support/socket';
import { useInstallation } from './installation';
import { startNginx } from './nginx';

const port = await freePort();
const proxy = { url: `https://127.0.0.1:${port}` };
const folder = useFolder();
const real = await useInstallation({ PUBLIC_URL: proxy.url, TRUST_PROXY: 'loopback' });
const viaProxy = (client) => real.at(proxy, client);
const accessLog = () => readFileSync(join(folder.path, 'merchant-payments.log'), 'utf8');
let stopNginx;

beforeAll(async () => {
  await real.addServer();
  stopNginx = await startNginx(
    folder.path,
    port,
    real.servers.map((server) => server.port),
  );
});
afterAll(() => stopNginx());

test('a session holds on both servers behind nginx, and so does signing out', async () => {
  const { admin } = await createMerchant(real);
  for (let turn = 0; turn < 4; turn++) await viaProxy(admin).get('/transactions', { q: 'private-order' });
  for (const server of real.servers) await expect.poll(accessLog).toContain(`127.0.0.1:${server.port}`);
  expect(accessLog()).not.toContain('private-order');

  await viaProxy(admin).post('/auth/logout');
  for (const server of real.servers)
    expect((await real.at(server, admin).send('GET', '/me')).status).toBe(401);
});

test('wrong passwords spread over both servers lock the account on both', async () => {
  const { admin } = await createMerchant(real);
  const signIn = (turn, password) =>
    real
      .at(real.servers[turn % 2], real.anonymous)
      .send('POST', '/auth/login', { username: admin.email, password });
  const guesses = await Promise.all([0, 1, 2, 3, 4, 5, 6, 7].map((turn) => signIn(turn, 'not the password')));
  expect(guesses.map(({ status }) => status).sort()).toEqual([401, 401, 401, 401, 401, 423, 423, 423]);
  for (const turn of [0, 1]) expect((await signIn(turn, PASSWORD)).status).toBe(423);
});

test('a socket through nginx hears of payments and chat from either server', async () => {
  const merchant = await createMerchant(real);
  const socket = await connect(viaProxy(merchant.admin));
  for (const server of real.servers) {
    const provider = real.at(server, real.provider);
    const changes = socket.heard('changed').length;
    await provider.post('/provider/payments', { payments: [merchant.report()] });
    await socket.hear('changed', changes + 1);
    await provider.post('/provider/chat/messages', { unitId: merchant.id, body: server.url });
  }
  expect((await socket.hear('message:new', 2)).map(({ body }) => body).sort()).toEqual(
    real.servers.map(({ url }) => url).sort(),
  );
});

test('a file is made once by the scheduled job, and downloads from either server', async () => {
  const merchant = await createMerchant(real);
  const { gatewayRef, createdAt } = await merchant.pay();
  const admin = viaProxy(merchant.admin);
  const day = dayOf(createdAt);
  await admin.post('/recon-files', { scope: 'all', from: day, to: day, format: 'csv' });
  await expect.poll(() => admin.list('/recon-files')).toMatchObject([{ status: 'ready' }]);
  const [{ url }] = await admin.list('/recon-files');
  expect(url).toContain(proxy.url);
  for (const at of [proxy, ...real.servers])
    expect(await (await fetch(url.replace(proxy.url, at.url))).text()).toContain(gatewayRef);
});

test('nginx lets a large bank file through, and refuses any other large body in the API’s form', async () => {
  const rows = Array.from({ length: 8000 }, (_, index) => `LARGE-${index},1000,failed,${'x'.repeat(1000)}`);
  const file = folder.write('bank.csv', 'reference,amount,status,remark', ...rows);
  const { NODE_EXTRA_CA_CERTS } = process.env;
  const settings = { PUBLIC_URL: proxy.url, PROVIDER_KEY: real.providerKey, NODE_EXTRA_CA_CERTS };
  expect(
    await outputOf(settings, 'import', 'bank', file, '--from', '2026-01-01', '--to', '2026-01-01'),
  ).toContain('8,000 rows');
  expect(await viaProxy(real.provider).send('POST', '/provider/payments', readFileSync(file))).toMatchObject({
    status: 413,
    code: 'too_large',
  });
});

test('nginx leaves the limit to the server for each call that takes a large body', async () => {
  const large = Object.entries(CALLS).filter(([, call]) => 'maxBodyBytes' in call);
  expect(large).not.toEqual([]);
  for (const [name] of large) {
    const [method, path] = name.split(' ');
    const reply = await viaProxy(real.provider).send(method, path, { padding: 'x'.repeat(8_000_000) });
    expect([name, reply.code]).toEqual([name, 'invalid_request']);
  }
});

test('either server can be lost, and with both gone nginx answers 503 until one is back', async () => {
  const merchant = await createMerchant(real);
  const provider = viaProxy(real.provider);
  const report = () => provider.send('POST', '/provider/payments', { payments: [merchant.report()] });

  await real.servers[1].stop('SIGKILL');
  await expect.poll(async () => (await report()).status).toBe(200);
  for (let turn = 0; turn < 6; turn++) expect((await report()).status).toBe(200);

  await real.servers[0].stop('SIGTERM');
  const refused = await report();
  expect([refused.status, refused.code, refused.headers.get('retry-after')]).toEqual([
    503,
    'unavailable',
    '2',
  ]);
  await real.launch(real.servers[1]);
  await expect.poll(async () => (await report()).status).toBe(200);
});
