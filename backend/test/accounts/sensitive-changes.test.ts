import { MINUTE_MS } from '@merchant-payments/core';
import { expect, test } from 'vitest';
import { createMerchant, PASSWORD } from '../support/merchant';
import { randomName, useSandbox } from '../support/sandbox';
import { visitorOf, WRONG_PASSWORD } from './helpers';

const sandbox = useSandbox();
const { holding, newSession, me, mailTo, logIn } = visitorOf(sandbox);

const newEmail = () => `${randomName()}@example.com`;
const mailsAbout = async (email: string, subject: string) =>
  (await mailTo(email)).filter((mail) => mail.subject.includes(subject));

test('a session that was left open changes nobody’s access until the password is entered in it', async () => {
  const merchant = await createMerchant(sandbox);
  const [cashier, former] = [await merchant.cashier(), await merchant.cashier()];
  const invited = await merchant.admin.post('/users', { email: newEmail(), name: 'Lan', role: 'accountant' });
  const tablet = holding((await newSession(merchant.admin)).accessToken);
  await sandbox.advance(5 * MINUTE_MS);
  await merchant.admin.post('/auth/confirm', { password: PASSWORD });
  const path = `/users/${cashier.id}`;
  await tablet.call('PATCH', path, { name: 'Mai', role: 'branch_user' });
  await tablet.call('PATCH', `/users/${former.id}`, { active: false });

  const changes = [
    ['POST', '/users', { email: newEmail(), name: 'Hoa', role: 'hq_admin' }],
    ['POST', `/users/${invited.id}/invitation`],
    ['PATCH', path, { email: newEmail() }],
    ['PATCH', path, { branchId: merchant.branches[1].id }],
    ['PATCH', path, { canRefund: true }],
    ['PATCH', path, { refundLimit: 1_000_000 }],
    ['PATCH', path, { role: 'accountant' }],
    ['PATCH', `/users/${former.id}`, { active: true }],
    ['DELETE', `${path}/two-step`],
    ['PUT', '/unit/payout-mode', { mode: 'hq_aggregate' }],
    ['PUT', '/unit/two-step', { required: false }],
  ];
  const wrong = await tablet.send('POST', '/auth/confirm', { password: WRONG_PASSWORD });
  expect(wrong.body.error).toMatchObject({ code: 'wrong_password', attemptsLeft: 4 });
  for (const change of [
    ...changes,
    ['POST', '/me/two-step/enable', { code: '123456' }],
    ['POST', '/me/two-step/recovery-codes'],
  ])
    expect(await tablet.send(...change), JSON.stringify(change)).toMatchObject({
      status: 403,
      code: 'password_needed',
    });

  await tablet.post('/auth/confirm', { password: PASSWORD });
  for (const change of changes) await tablet.call(...change);
  await sandbox.advance(5 * MINUTE_MS);
  expect((await tablet.send(...changes[1])).code).toBe('password_needed');
});

test('the admins are mailed whichever way the unit gains one', async () => {
  const merchant = await createMerchant(sandbox);
  const { admin } = merchant;
  const user = await merchant.cashier();
  const told = async () =>
    (await mailsAbout(admin.email, 'new admin')).map(({ text }) =>
      /^(.+) made (\S+) an admin/m.exec(text).slice(1),
    );
  expect(await told()).toEqual([]);

  const [invited, moved, fromProvider] = [newEmail(), newEmail(), newEmail()];
  await admin.post('/users', { email: invited, name: 'Hoa', role: 'hq_admin' });
  for (const change of [
    { role: 'hq_admin' },
    { name: 'Mai' },
    { active: false },
    { active: true },
    { email: moved },
  ])
    await admin.call('PATCH', `/users/${user.id}`, change);
  await sandbox.provider.post(`/provider/units/${merchant.id}/admins`, { email: fromProvider, name: 'Lan' });
  expect((await told()).reverse()).toEqual([
    ...[invited, user.email, user.email, moved].map((email) => [admin.email, email]),
    ['The payment provider', fromProvider],
  ]);
  expect(await mailsAbout(invited, 'new admin')).toEqual([]);
});

test('a new email ends the sessions of the old one, and both addresses are told', async () => {
  const merchant = await createMerchant(sandbox);
  const { admin } = merchant;
  const user = await merchant.cashier();
  const [held, email] = [await newSession(user), newEmail()];
  await admin.call('PATCH', `/users/${user.id}`, { email });
  expect((await me(held)).status).toBe(401);
  expect(await mailsAbout(user.email, 'email was changed')).toHaveLength(1);
  expect(await mailsAbout(email, 'now your sign-in email')).toHaveLength(1);
  expect((await logIn(email)).status).toBe(200);

  const elsewhere = await newSession(admin);
  await admin.call('PATCH', `/users/${elsewhere.user.id}`, { email: newEmail() });
  expect([(await admin.send('GET', '/me')).status, (await me(elsewhere)).status]).toEqual([200, 401]);
});

test('a sign-in is mailed when it is on a new device, other than the first', async () => {
  const { admin } = await createMerchant(sandbox);
  const counts = [];
  for (const deviceKey of ['till', 'till', 'phone', 'phone', undefined, undefined, 'till']) {
    const body = { username: admin.email, password: PASSWORD, deviceKey };
    await sandbox.anonymous.post('/auth/login', body, { 'user-agent': 'Firefox on Windows' });
    counts.push((await mailsAbout(admin.email, 'new device')).length);
  }
  expect(counts).toEqual([0, 0, 1, 1, 2, 2, 2]);
  expect((await mailTo(admin.email))[0].text).toContain('Firefox · Windows\n127.0.0.1\n');
});
