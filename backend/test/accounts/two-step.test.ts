import { MINUTE_MS } from '@merchant-payments/core';
import { TOTP } from 'otpauth';
import { expect, test } from 'vitest';
import { createMerchant, PASSWORD } from '../support/merchant';
import { useSandbox } from '../support/sandbox';
import { connect, TestSocket } from '../support/socket';
import { inParallel, NEW_PASSWORD, statuses, visitorOf, WRONG_PASSWORD } from './helpers';

const sandbox = useSandbox();
const { logIn, newSession, me, forgot, reset, mailedToken, mailTo } = visitorOf(sandbox);

/** A cashier with two-step sign-in on. `codeAt` gives the app's code that many minutes from now. */
async function enrolled() {
  const merchant = await createMerchant(sandbox);
  const user = await merchant.cashier();
  const { secret } = await user.post('/me/two-step/setup', { password: PASSWORD });
  const codeAt = (minutes = 0) =>
    new TOTP({ secret }).generate({ timestamp: sandbox.now + minutes * MINUTE_MS });
  const { recoveryCodes } = await user.post('/me/two-step/enable', { code: codeAt() });
  return { merchant, user, codeAt, recoveryCodes, withCode: (code) => logIn(user.email, PASSWORD, code) };
}

test('setting up takes the password and a right code, and changes nothing until then', async () => {
  const { admin } = await createMerchant(sandbox);
  expect((await admin.send('POST', '/me/two-step/setup', { password: WRONG_PASSWORD })).code).toBe(
    'wrong_password',
  );
  const { secret, uri } = await admin.post('/me/two-step/setup', { password: PASSWORD });
  expect(uri).toMatch(new RegExp(`^otpauth://totp/.*secret=${secret}`));
  expect((await admin.send('POST', '/me/two-step/enable', { code: '12345' })).code).toBe('wrong_setup_code');
  const other = await newSession(admin);
  expect(other.user.twoStepEnabled).toBe(false);

  await admin.post('/me/two-step/enable', {
    code: new TOTP({ secret }).generate({ timestamp: sandbox.now }),
  });
  expect((await me(other)).status).toBe(401);
  expect((await admin.send('POST', '/me/two-step/setup', { password: PASSWORD })).code).toBe(
    'two_step_already_on',
  );
});

test('a code is asked for only after the right password, and works once', async () => {
  const { user, codeAt, withCode } = await enrolled();
  await sandbox.advance(5 * MINUTE_MS);
  expect((await logIn(user.email)).code).toBe('code_required');
  expect((await logIn(user.email, WRONG_PASSWORD, codeAt())).code).toBe('wrong_credentials');
  expect((await withCode(codeAt(-2))).code).toBe('wrong_code');
  const code = codeAt();
  expect(statuses(await inParallel(3, () => withCode(code)))).toEqual([200, 401, 401]);
});

test('each recovery code works once, however it is typed', async () => {
  const { recoveryCodes, withCode } = await enrolled();
  expect(new Set(recoveryCodes).size).toBe(10);
  expect((await withCode(recoveryCodes[0].toLowerCase().replaceAll('-', ' '))).status).toBe(200);
  expect((await withCode(recoveryCodes[0])).code).toBe('wrong_code');
  for (const code of recoveryCodes.slice(1)) {
    const misread = code.replaceAll('O', '0').replaceAll('I', '1').replaceAll('B', '8');
    expect((await withCode(misread)).status).toBe(200);
  }
});

test('wrong codes count toward the lockout, and the password alone does not clear them', async () => {
  const { user, codeAt, withCode } = await enrolled();
  await sandbox.advance(5 * MINUTE_MS);
  for (let attempt = 0; attempt < 5; attempt++) {
    expect((await logIn(user.email)).code).toBe('code_required');
    expect((await withCode(codeAt(60))).code).toBe('wrong_code');
  }
  expect(statuses([await withCode(codeAt()), await logIn(user.email)])).toEqual([423, 423]);
});

test('a password reset leaves it on', async () => {
  const { user } = await enrolled();
  await forgot(user.email);
  await reset(await mailedToken(user.email));
  expect((await logIn(user.email, NEW_PASSWORD)).code).toBe('code_required');
});

test('the user turns it off with their password, which ends their other sessions', async () => {
  const { user, recoveryCodes, withCode } = await enrolled();
  const other = (await withCode(recoveryCodes[0])).body;
  expect((await user.send('POST', '/me/two-step/disable', { password: WRONG_PASSWORD })).status).toBe(403);
  await user.post('/me/two-step/disable', { password: PASSWORD });
  expect((await me(other)).status).toBe(401);
  expect((await logIn(user.email)).status).toBe(200);
});

test('an admin resets it for another user, who is signed out and told, but not for themselves', async () => {
  const { merchant, user } = await enrolled();
  const { id } = await merchant.admin.get('/me');
  expect((await merchant.admin.send('DELETE', `/users/${id}/two-step`)).status).toBe(403);
  await merchant.admin.call('DELETE', `/users/${user.id}/two-step`);
  expect((await user.send('GET', '/me')).status).toBe(401);
  expect((await mailTo(user.email))[0].subject).toContain('Two-step sign-in was turned off');
  expect((await logIn(user.email)).status).toBe(200);
});

test('new recovery codes replace the old ones, and a sign-in with one is logged as such', async () => {
  const { merchant, user, recoveryCodes: old, withCode } = await enrolled();
  const { recoveryCodes } = await user.post('/me/two-step/recovery-codes');
  expect((await mailTo(user.email))[0].subject).toContain('New recovery codes');
  expect((await withCode(old[0])).code).toBe('wrong_code');
  expect((await withCode(recoveryCodes[0])).body.user.recoveryCodesLeft).toBe(9);
  expect((await user.list('/me/sign-ins'))[0].action).toBe('signed_in_with_recovery_code');
  expect((await merchant.admin.send('POST', '/me/two-step/recovery-codes')).code).toBe('two_step_off');
});

test('where a unit requires it, a user without it can only set it up, in a session that was open too', async () => {
  const { merchant, user } = await enrolled();
  const { admin } = merchant;
  const stranger = (await createMerchant(sandbox)).admin;
  const socket = await connect(admin);
  await admin.call('PUT', '/unit/two-step', { required: true });
  for (const path of ['/transactions', '/unit', '/chat/messages'])
    expect(await admin.send('GET', path)).toMatchObject({ status: 403, code: 'two_step_needed' });
  expect((await admin.send('PUT', '/unit/two-step', { required: false })).code).toBe('two_step_needed');
  await socket.hear('disconnect');
  const [refusal] = await new TestSocket(sandbox.url, await admin.token()).hear('connect_error');
  expect(refusal.data.code).toBe('two_step_needed');
  for (const person of [user, stranger]) await person.get('/transactions');

  const { secret } = await admin.post('/me/two-step/setup', { password: PASSWORD });
  await admin.post('/me/two-step/enable', {
    code: new TOTP({ secret }).generate({ timestamp: sandbox.now }),
  });
  await admin.call('DELETE', `/users/${user.id}/two-step`);
  expect((await newSession(user)).user).toMatchObject({ twoStepRequired: true, twoStepNeeded: true });
  await admin.call('PUT', '/unit/two-step', { required: false });
  expect((await newSession(user)).user.twoStepNeeded).toBe(false);
});
