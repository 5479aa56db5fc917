import { HOUR_MS, MINUTE_MS } from '@merchant-payments/core';
import { expect, test } from 'vitest';
import { createMerchant, PASSWORD } from '../support/merchant';
import { useSandbox } from '../support/sandbox';
import { inParallel, statuses, visitorOf, WRONG_PASSWORD } from './helpers';

const ORIGIN = 'https://pay.example.com';
const BACKGROUND = { 'x-background': '1' };

const sandbox = useSandbox({ PUBLIC_URL: ORIGIN });
const { newSession, me, refresh, holding } = visitorOf(sandbox);
const anySession = async () => newSession((await createMerchant(sandbox)).admin);

test('30 idle minutes end a session, and neither polling nor renewal is activity', async () => {
  const session = await anySession();
  await sandbox.advance(29 * MINUTE_MS);
  expect((await me(session)).status).toBe(200);
  await sandbox.advance(29 * MINUTE_MS);
  const renewed = (await refresh(session.refreshToken)).body;
  expect((await me(renewed, BACKGROUND)).status).toBe(200);
  await sandbox.advance(2 * MINUTE_MS);
  expect(statuses([await me(renewed), await refresh(renewed.refreshToken)])).toEqual([401, 401]);
});

test('an access token lasts 60 minutes, and a busy session 12 hours', async () => {
  const first = await anySession();
  let session = first;
  for (let minutes = 25; minutes < 12 * 60; minutes += 25) {
    await sandbox.advance(25 * MINUTE_MS);
    expect((await me(first)).status).toBe(minutes < 60 ? 200 : 401);
    session = (await refresh(session.refreshToken)).body;
    expect((await me(session)).status).toBe(200);
  }
  await sandbox.advance(21 * MINUTE_MS);
  expect(statuses([await me(session), await refresh(session.refreshToken)])).toEqual([401, 401]);
});

test('within 30 seconds a spent refresh token gives the latest one, and later it ends its session alone', async () => {
  const { admin } = await createMerchant(sandbox);
  const [session, other] = [await newSession(admin), await newSession(admin)];
  const renewals = await inParallel(5, () => refresh(session.refreshToken));
  expect(new Set(renewals.map(({ body }) => body.refreshToken)).size).toBe(1);
  expect(renewals[0].body.refreshToken).not.toBe(session.refreshToken);
  const latest = (await refresh(renewals[0].body.refreshToken)).body;
  expect((await refresh(session.refreshToken)).body.refreshToken).toBe(latest.refreshToken);

  await sandbox.advance(31_000);
  expect(
    statuses([await refresh(session.refreshToken), await me(latest), await refresh(latest.refreshToken)]),
  ).toEqual([401, 401, 401]);
  expect((await me(other)).status).toBe(200);
  expect(await admin.list('/activity')).toContainEqual(
    expect.objectContaining({ action: 'session_revoked' }),
  );
});

test('neither kind of token works as the other', async () => {
  const { accessToken, refreshToken } = await anySession();
  expect(statuses([await me({ accessToken: refreshToken }), await refresh(accessToken)])).toEqual([401, 401]);
});

test('a user lists their own live devices, and can sign out only those', async () => {
  const merchant = await createMerchant(sandbox);
  const cashier = await merchant.cashier();
  await newSession(cashier);
  await sandbox.advance(HOUR_MS);
  const agent = { 'user-agent': 'Mozilla/5.0 (Windows NT 10.0) Chrome/140.0 Safari/537.36 Edg/140.0' };
  const pc = await sandbox.anonymous.post(
    '/auth/login',
    { username: cashier.email, password: PASSWORD },
    agent,
  );
  expect(await cashier.list('/me/sessions')).toMatchObject([
    { current: true },
    { current: false, id: pc.sessionId, device: 'Edge · Windows', address: '127.0.0.1' },
  ]);

  const signOutPc = (person, password) =>
    person.send('POST', `/me/sessions/${pc.sessionId}/sign-out`, { password });
  expect((await signOutPc(merchant.admin, PASSWORD)).status).toBe(404);
  expect((await signOutPc(cashier, WRONG_PASSWORD)).code).toBe('wrong_password');
  expect((await signOutPc(cashier, PASSWORD)).status).toBe(200);
  expect(statuses([await me(pc), await refresh(pc.refreshToken)])).toEqual([401, 401]);
  expect(await cashier.list('/me/sessions')).toHaveLength(1);
});

test('a browser gets the refresh token only as a cookie, which no other origin can use and sign-out clears', async () => {
  const { admin } = await createMerchant(sandbox);
  const login = await sandbox.anonymous.send(
    'POST',
    '/auth/login',
    { username: admin.email, password: PASSWORD },
    { origin: ORIGIN },
  );
  const [cookie, ...attributes] = login.headers.get('set-cookie').split('; ');
  expect(cookie).toMatch(/^__Host-session=.{43}$/);
  expect(attributes.sort()).toEqual(['HttpOnly', 'Path=/', 'SameSite=Strict', 'Secure']);
  expect(login.text).not.toContain(cookie.split('=')[1]);

  const renewFrom = (origin) =>
    sandbox.anonymous.send('POST', '/auth/refresh', undefined, { cookie, origin });
  expect(statuses([await renewFrom('https://blog.example.com'), await renewFrom('null')])).toEqual([
    403, 403,
  ]);
  expect((await sandbox.anonymous.send('GET', '/me', undefined, { cookie })).status).toBe(401);
  const renewal = await renewFrom(ORIGIN);
  expect(renewal.headers.get('set-cookie')).not.toContain(cookie);

  const logout = await holding(renewal.body.accessToken).send('POST', '/auth/logout');
  expect(logout.headers.get('set-cookie')).toMatch(/^__Host-session=; Max-Age=0/);
  expect(statuses([await me(login.body), await renewFrom(ORIGIN)])).toEqual([401, 401]);
});

test('a sign-in in a browser ends the session that it replaces, and a failed one does not', async () => {
  const { admin } = await createMerchant(sandbox);
  const earlier = await anySession();
  const headers = { origin: ORIGIN, cookie: `__Host-session=${earlier.refreshToken}` };
  const logIn = (password) =>
    sandbox.anonymous.send('POST', '/auth/login', { username: admin.email, password }, headers);
  await logIn(WRONG_PASSWORD);
  expect((await me(earlier)).status).toBe(200);
  await logIn(PASSWORD);
  expect((await me(earlier)).status).toBe(401);
});

test('the clean-up removes only what no longer counts', async () => {
  const { admin } = await createMerchant(sandbox);
  const old = await newSession(admin);
  await sandbox.advance(14 * HOUR_MS);
  const timedOut = await newSession(admin);
  await sandbox.advance(23 * HOUR_MS);
  const live = await newSession(admin);
  await sandbox.run('clean-up-accounts');
  expect((await me(live)).status).toBe(200);
  const ids = (await sandbox.sql('select id from sessions')).map(({ id }) => id);
  expect(ids).toContain(timedOut.sessionId);
  expect(ids).not.toContain(old.sessionId);
});
