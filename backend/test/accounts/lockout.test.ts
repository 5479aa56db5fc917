import { MINUTE_MS } from '@merchant-payments/core';
import { expect, test } from 'vitest';
import { Client } from '../support/client';
import { createMerchant, PASSWORD } from '../support/merchant';
import { POSTGRES_URL, randomName, useSandbox } from '../support/sandbox';
import { inParallel, NEW_PASSWORD, statuses, visitorOf, WRONG_PASSWORD } from './helpers';

const sandbox = useSandbox();
const { logIn, guess, forgot, reset, mailedToken } = visitorOf(sandbox);

test('check 12: the fifth failure locks for 15 minutes, which attempts during the lock do not extend', async () => {
  const { admin } = await createMerchant(sandbox);
  await guess(admin.email, 4);
  await sandbox.advance(10 * MINUTE_MS);
  expect(statuses(await guess(admin.email, 1))).toEqual([401]);
  const { status, body } = await logIn(admin.email);
  expect(status).toBe(423);
  expect((Date.parse(body.error.lockedUntil) - sandbox.now) / MINUTE_MS).toBeCloseTo(15, 0);

  await sandbox.advance(14 * MINUTE_MS);
  for (const reply of await guess(admin.email, 6))
    expect(reply.body.error.lockedUntil).toBe(body.error.lockedUntil);
  await sandbox.advance(MINUTE_MS);
  expect(statuses(await guess(admin.email, 4))).toEqual([401, 401, 401, 401]);
  expect((await logIn(` ${admin.email.toUpperCase()} `)).status).toBe(200);
});

test('only failures of the last 15 minutes count', async () => {
  const { admin } = await createMerchant(sandbox);
  await guess(admin.email, 2);
  await sandbox.advance(10 * MINUTE_MS);
  await guess(admin.email, 2);
  await sandbox.advance(6 * MINUTE_MS);
  expect(statuses(await guess(admin.email, 4))).toEqual([401, 401, 401, 423]);
});

test('a success clears the count, and a reset lifts a lock', async () => {
  const { admin } = await createMerchant(sandbox);
  await guess(admin.email, 4);
  expect((await logIn(admin.email)).body.user).toMatchObject({ failedLogins: 0, lockedUntil: null });
  expect(statuses(await guess(admin.email, 6))).toEqual([401, 401, 401, 401, 401, 423]);
  await forgot(admin.email);
  await reset(await mailedToken(admin.email));
  expect((await logIn(admin.email, NEW_PASSWORD)).status).toBe(200);
});

test('unknown, deactivated and not yet accepted names get the replies of a real one', async () => {
  const merchant = await createMerchant(sandbox);
  const [real, deactivated] = [await merchant.cashier(), await merchant.cashier()];
  await merchant.admin.call('PATCH', `/users/${deactivated.id}`, { active: false });
  const invited = await merchant.admin.post('/users', {
    email: `${randomName()}@example.com`,
    name: 'Kế toán',
    role: 'accountant',
  });
  const seen = (replies) =>
    replies.map(({ status, body }) => [status, body.error.message, Object.keys(body.error)]);

  const expected = seen(await guess(real.email, 6));
  expect(expected[3][1]).toContain('1 more wrong try locks');
  expect(expected[4][1]).toContain('now locked for 15 minutes');
  for (const username of [deactivated.email, invited.email, 'nobody@example.com', 'not an email']) {
    expect(seen([await logIn(username), ...(await guess(username, 5))])).toEqual(expected);
  }
});

test('parallel guesses get five tries, and parallel right passwords are all let in', async () => {
  const { admin } = await createMerchant(sandbox);
  expect(statuses(await inParallel(20, () => logIn(admin.email)))).toEqual(Array(20).fill(200));
  const replies = await inParallel(20, () => logIn(admin.email, WRONG_PASSWORD));
  expect(statuses(replies)).toEqual([...Array(5).fill(401), ...Array(15).fill(423)]);
});

test('a wrong re-entered password counts toward the lock, and leaves the session alone', async () => {
  const merchant = await createMerchant(sandbox);
  const { admin } = merchant;
  const payment = await merchant.pay();
  await admin.session();
  await guess(admin.email, 2);
  const change = await admin.send('POST', '/auth/password', {
    currentPassword: WRONG_PASSWORD,
    newPassword: NEW_PASSWORD,
  });
  expect(change.code).toBe('wrong_password');
  const refunds = await inParallel(6, () => admin.requestRefund(payment, 1000, { password: WRONG_PASSWORD }));
  expect(statuses(refunds)).toEqual([403, 403, 423, 423, 423, 423]);
  expect((await admin.requestRefund(payment, 1000)).status).toBe(423);
  expect(await admin.get('/me')).toMatchObject({ failedLogins: 5, lockedUntil: expect.any(String) });
});

test.runIf(POSTGRES_URL)('guesses spread over two servers still get five tries', async () => {
  const { admin } = await createMerchant(sandbox);
  await sandbox.addServer();
  const logInAt = (index, password) =>
    new Client(() => sandbox.servers[index % 2].url).send('POST', '/auth/login', {
      username: admin.email,
      password,
    });
  const replies = await inParallel(20, (index) => logInAt(index, WRONG_PASSWORD));
  expect(replies.filter(({ status }) => status === 401)).toHaveLength(5);
  expect(statuses(await inParallel(2, (index) => logInAt(index, PASSWORD)))).toEqual([423, 423]);
});
