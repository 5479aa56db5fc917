import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { connect } from 'node:net';
import { json } from 'node:stream/consumers';
import { addDays, MINUTE_MS } from '@merchant-payments/core';
import { describe, expect, test, vi } from 'vitest';
import { root } from '../../../scripts/checkout.js';
import { useSandboxWithBank } from '../support/bank';
import { runCommand } from '../support/command';
import { useFolder } from '../support/folder';
import { createMerchant } from '../support/merchant';
import { metricsOf } from '../support/metrics';
import { freePort } from '../support/server-process';

const { sandbox, bank } = useSandboxWithBank({ MAX_REQUESTS_IN_FLIGHT: '3' });
const folder = useFolder();
const PATIENCE = { timeout: 60_000 };

/** A report that the server has begun to take, and whose body comes only with `finish`. */
async function beginReport(report) {
  const sending = request(`${sandbox.url}/api/provider/payments`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${sandbox.providerKey}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(sending, 'continue');
  return async function finish() {
    const [reply] = await once(sending.end(JSON.stringify({ payments: [report] })), 'response');
    return json(reply);
  };
}

describe('serve', () => {
  test('outside a sandbox names every setting that it lacks, and no other', async () => {
    const { code, stderr } = await runCommand({ DATA_DIR: folder.path, BANK_KEY: 'set' }, 'serve');
    expect(code).toBe(1);
    expect(stderr.match(/(?<=^ {2})\w+/gm)).toEqual([
      'DATABASE_URL',
      'PROVIDER_KEY',
      'BANK_URL',
      'SMTP_URL',
      'MAIL_FROM',
    ]);
  });

  test('names a bad setting without repeating its value', async () => {
    const { code, stderr } = await runCommand(
      { SANDBOX: '1', PROVIDER_KEY: 'hunter2', PORT: 'http' },
      'serve',
    );
    expect(code).toBe(1);
    expect(stderr).toMatch(/^PORT: .*\nPROVIDER_KEY: must be at least 32/);
    expect(stderr).not.toContain('hunter2');
  });

  test.skipIf(process.platform === 'win32')('under npx stops when npx is told to', async () => {
    const PORT = String(await freePort());
    const env = { ...process.env, DATABASE_URL: '', SANDBOX: '1', DATA_DIR: folder.path, PORT };
    const npx = spawn('npx', ['--no-install', 'merchant-payments', 'serve'], { cwd: root, env });
    let output = '';
    npx.stdout.on('data', (text) => (output += text));
    await vi.waitUntil(() => output.includes('listening'), { timeout: 110_000 });
    npx.kill('SIGTERM');
    await once(npx, 'close');
    expect(output).toContain('"stopping"');
  });

  test('says so when its port is taken', async () => {
    const env = { SANDBOX: '1', DATA_DIR: folder.path, PORT: String(sandbox.server.port) };
    expect(await runCommand(env, 'serve')).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('Set another PORT'),
    });
  });
});

test('a request is logged under the id in its reply, by route and not by address', async () => {
  const { admin } = await createMerchant(sandbox);
  const id = (await admin.send('GET', '/transactions?q=private-order')).headers.get('x-request-id');
  const line = await vi.waitUntil(
    () => sandbox.server.output.split('\n').find((text) => text.includes(id)),
    PATIENCE,
  );
  expect(JSON.parse(line)).toMatchObject({
    reqId: id,
    method: 'GET',
    route: '/api/transactions',
    status: 200,
  });
  expect(sandbox.server.output).not.toMatch(/private-order|Warning/);
});

test('a request beyond the limit gets 503 with Retry-After, and the server then recovers', async () => {
  const merchant = await createMerchant(sandbox);
  const held = await Promise.all([1, 2, 3].map(() => beginReport(merchant.report())));
  const refused = await sandbox.provider.send('GET', '/provider/units');
  expect([refused.status, refused.code, refused.headers.get('retry-after')]).toEqual([
    503,
    'unavailable',
    '2',
  ]);
  await sandbox.anonymous.get('/health/live');
  for (const finish of held) expect(await finish()).toMatchObject({ results: [{ outcome: 'created' }] });
  await sandbox.provider.get('/provider/units');
});

test('requests that were queued on a connection give their places back when it is lost', async () => {
  const slowRequest =
    'POST /api/auth/forgot HTTP/1.1\r\nhost: test\r\ncontent-type: application/json\r\ncontent-length: 28\r\n\r\n{"username":"a@example.com"}';
  const connection = connect(sandbox.server.port, '127.0.0.1');
  connection.end(slowRequest.repeat(6));
  await once(connection.resume(), 'close');
  await expect.poll(() => sandbox.server.output.match(/auth\/forgot/g), { timeout: 20_000 }).toHaveLength(6);
  await sandbox.provider.get('/provider/units');
});

test('SIGTERM lets a request in flight finish, and what it stored is kept', async () => {
  const merchant = await createMerchant(sandbox);
  const finish = await beginReport(merchant.report());
  const stopped = sandbox.server.stop('SIGTERM');
  await vi.waitUntil(() => sandbox.server.output.includes('"stopping"'), PATIENCE);
  expect(await finish()).toMatchObject({ results: [{ outcome: 'created' }] });
  await stopped;
  expect(sandbox.server.output).not.toContain('"level":50');
  await sandbox.launch();
  expect(await merchant.admin.totals()).toMatchObject({ successCount: 1 });
});

test('metrics need the key, show work that is overdue, and fall when it is done', async () => {
  expect((await sandbox.anonymous.send('GET', '/provider/metrics')).status).toBe(401);
  const merchant = await createMerchant(sandbox);
  const payment = await merchant.pay();
  const lost = await merchant.pay({ status: 'failed', failureCode: 'TIMEOUT' });
  for (const each of [payment, lost]) bank.answer(each, 500);
  await sandbox.run('auto-cancel');
  await merchant.refund(payment, 5000);
  expect(await metricsOf(sandbox)).toMatchObject({ days_not_closed: 0, bank_file_oldest_missing_days: 0 });

  for (const days of [1, 2])
    await sandbox.provider.call('PUT', `/provider/calendar/${addDays(sandbox.today, days)}`, {
      working: true,
    });
  await sandbox.advance(48 * 60 * MINUTE_MS);
  const overdue = await metricsOf(sandbox);
  expect(overdue).toMatchObject({ days_not_closed: 1, bank_file_oldest_missing_days: 2, database_up: 1 });
  expect(Math.round(overdue.refund_oldest_unanswered_seconds / 3600)).toBe(48);
  expect(Math.round(overdue.reversal_oldest_unanswered_seconds / 3600)).toBe(48);

  const day = addDays(sandbox.today, -2);
  const loadFile = (query) =>
    sandbox.provider.post(
      `/provider/bank-files?from=${day}&to=${day}${query}`,
      Buffer.from(`reference,amount\n${payment.gatewayRef},500000`),
    );
  await loadFile('&method=ewallet');
  expect(await metricsOf(sandbox)).toMatchObject({ bank_file_oldest_missing_days: 2 });
  await loadFile('');
  for (const each of [payment, lost]) bank.answer(each);
  await sandbox.run('bank-calls');
  await sandbox.run('close-day');
  expect(await metricsOf(sandbox)).toMatchObject({
    days_not_closed: 0,
    bank_file_oldest_missing_days: 0,
    refund_oldest_unanswered_seconds: 0,
    reversal_oldest_unanswered_seconds: 0,
  });
});
