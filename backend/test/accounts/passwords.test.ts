import { randomBytes } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@merchant-payments/core';
import { expect, test } from 'vitest';
import { createMerchant, PASSWORD } from '../support/merchant';
import { randomName, useSandbox } from '../support/sandbox';
import { inParallel, NEW_PASSWORD, statuses, visitorOf } from './helpers';

const sandbox = useSandbox();
const { logIn, newSession, me, holding, forgot, reset, mailTo, mailedToken } = visitorOf(sandbox);

async function resetToken({ email }) {
  await forgot(email);
  return mailedToken(email);
}

test('a reset link works once, even in parallel, and ends every session', async () => {
  const { admin } = await createMerchant(sandbox);
  const session = await newSession(admin);
  const token = await resetToken(admin);
  expect(statuses(await inParallel(4, () => reset(token)))).toEqual([200, 400, 400, 400]);
  expect(statuses([await me(session), await logIn(admin.email)])).toEqual([401, 401]);
  expect((await logIn(admin.email, NEW_PASSWORD)).status).toBe(200);
});

test.each([
  ['reset', 60 * MINUTE_MS],
  ['invitation', 7 * DAY_MS],
])('a link for a %s lasts its time and no longer', async (purpose, lifetimeMs) => {
  const { admin } = await createMerchant(sandbox);
  const user = await admin.post('/users', {
    email: `${randomName()}@example.com`,
    name: 'Kế toán',
    role: 'accountant',
  });
  const token = await (purpose === 'reset' ? resetToken(user) : mailedToken(user.email));
  await sandbox.advance(lifetimeMs - MINUTE_MS);
  expect(await sandbox.anonymous.post('/auth/link', { token })).toMatchObject({ email: user.email });
  await sandbox.advance(MINUTE_MS);
  expect((await reset(token)).code).toBe('invalid_link');
});

test('a newer link or a change of password voids an earlier link', async () => {
  const { admin } = await createMerchant(sandbox);
  const [first, second] = [await resetToken(admin), await resetToken(admin)];
  expect((await reset(first)).code).toBe('invalid_link');
  await admin.post('/auth/password', { currentPassword: PASSWORD, newPassword: NEW_PASSWORD });
  expect((await reset(second)).code).toBe('invalid_link');
});

test('"forgot" answers alike for any name, and mails only an active user, five times an hour', async () => {
  const merchant = await createMerchant(sandbox);
  const deactivated = await merchant.cashier();
  await merchant.admin.call('PATCH', `/users/${deactivated.id}`, { active: false });
  const names = [...Array(7).fill(merchant.admin.email), deactivated.email, 'nobody@example.com'];
  const replies = await Promise.all(names.map(forgot));
  expect(new Set(replies.map(({ status, text }) => status + text)).size).toBe(1);

  const resetsTo = async (to) =>
    (await mailTo(to)).filter(({ text }) => text.includes('/reset-password?token=')).length;
  expect(await Promise.all(names.slice(-3).map(resetsTo))).toEqual([5, 0, 0]);
  expect((await reset(await mailedToken(merchant.admin.email))).status).toBe(200);
});

test('a password is 12 to 128 characters and not common, and a refusal does not use the link up', async () => {
  const { admin } = await createMerchant(sandbox);
  const token = await resetToken(admin);
  const longest = randomBytes(64).toString('hex');
  for (const password of ['k7#vq2!zp9x', '🌵🦊🎻🧭🛶🍋', `${longest}x`]) {
    expect((await reset(token, password)).body.error).toMatchObject({
      code: 'invalid_request',
      field: 'password',
    });
  }
  for (const password of [
    'password1234',
    'Password@123',
    'passwordpassword',
    'matkhau123456',
    'aaaaaaaaaaaa',
    admin.email,
  ]) {
    expect((await reset(token, password)).code, password).toBe('weak_password');
  }
  expect((await reset(token, longest)).status).toBe(200);
  expect((await logIn(admin.email, longest.slice(0, -1))).status).toBe(401);
  expect((await logIn(admin.email, longest)).status).toBe(200);
});

test('a Vietnamese password is the same however the keyboard encodes it, and its spaces count', async () => {
  const { admin } = await createMerchant(sandbox);
  const password = ' bưởi xanh đèn lồng ';
  await reset(await resetToken(admin), password.normalize('NFD'));
  expect((await logIn(admin.email, password.normalize('NFC'))).status).toBe(200);
  expect((await logIn(admin.email, password.trim())).status).toBe(401);
});

test('a change of password ends the other sessions only, and is told by mail', async () => {
  const { admin } = await createMerchant(sandbox);
  const [own, other] = [await newSession(admin), await newSession(admin)];
  await holding(own.accessToken).post('/auth/password', {
    currentPassword: PASSWORD,
    newPassword: NEW_PASSWORD,
  });
  expect([(await me(own)).status, (await me(other)).status]).toEqual([200, 401]);
  expect((await mailTo(admin.email))[0].subject).toContain('Your password was changed');
});

test('no password, token or authenticator secret can be read from the database or the log', async () => {
  const { admin } = await createMerchant(sandbox);
  const { accessToken, refreshToken } = await newSession(admin);
  const { secret } = await admin.post('/me/two-step/setup', { password: PASSWORD });
  const token = await resetToken(admin);
  await logIn(NEW_PASSWORD, 'typed in the wrong field');
  await fetch(`${sandbox.url}/reset-password?token=${token}`);

  const tables = await sandbox.sql(
    `select query_to_xml(format('table %I', tablename), false, false, '')::text as rows from pg_tables where schemaname = 'public'`,
  );
  const written = tables.map(({ rows }) => rows).join() + sandbox.server.output;
  expect(written).toContain('$argon2id$v=19$m=19456,t=2,p=1$');
  for (const value of [
    PASSWORD,
    NEW_PASSWORD,
    accessToken,
    refreshToken,
    secret,
    token,
    sandbox.providerKey,
  ]) {
    expect(written.includes(value), value).toBe(false);
  }
});

test('a change refuses the current password, and its repeat after a lost reply is harmless', async () => {
  const { admin } = await createMerchant(sandbox);
  const change = (currentPassword, newPassword) =>
    admin.send('POST', '/auth/password', { currentPassword, newPassword });
  expect((await change(PASSWORD, PASSWORD)).code).toBe('same_password');
  expect(statuses([await change(PASSWORD, NEW_PASSWORD), await change(PASSWORD, NEW_PASSWORD)])).toEqual([
    200, 200,
  ]);
  expect((await mailTo(admin.email)).filter(({ subject }) => subject.includes('was changed'))).toHaveLength(
    1,
  );
  expect((await change(PASSWORD, `${NEW_PASSWORD}!`)).code).toBe('password_already_changed');
  expect((await change('never-the-password', NEW_PASSWORD)).code).toBe('wrong_password');
  expect((await change(NEW_PASSWORD, PASSWORD)).status).toBe(200);
  expect((await logIn(admin.email)).status).toBe(200);
});
