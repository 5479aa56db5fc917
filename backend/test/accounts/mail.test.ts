import { DAY_MS, MINUTE_MS } from '@merchant-payments/core';
import { expect, test, vi } from 'vitest';
import { securedUrl, smtpTransport } from '@/lib/mail/smtp';
import { linkIn, useMailbox } from '../support/mailbox';
import { createMerchant } from '../support/merchant';
import { POSTGRES_URL, randomName, useSandbox } from '../support/sandbox';
import { inParallel } from './helpers';

const mailbox = await useMailbox();
const sandbox = useSandbox({ ...mailbox.env, PUBLIC_URL: 'https://pay.example.com/' });

const invite = (admin, email = `${randomName()}@example.com`) =>
  admin.post('/users', {
    email,
    name: 'See http://elsewhere.example',
    role: 'accountant',
  });

test('an invitation is in both languages, links to the public address, and holds nothing that the admin typed', async () => {
  const { admin } = await createMerchant(sandbox);
  const mail = await mailbox.waitFor((await invite(admin)).email);
  expect(mail.from.value).toEqual([{ name: 'Payments', address: 'no-reply@example.com' }]);
  expect(linkIn(mail)).toMatch(/^https:\/\/pay\.example\.com\/accept-invitation\?token=[\w-]{43}$/);
  expect(mail.text).toContain('Cửa hàng mẫu mời bạn');
  expect(mail.text).toContain('Cửa hàng mẫu invites you');
  expect(mail.text).not.toContain('elsewhere');
});

test('mail that the SMTP server turns away is sent later, after a restart too', async () => {
  const { admin } = await createMerchant(sandbox);
  await mailbox.waitFor(admin.email);
  mailbox.isRefusing = true;
  const { email } = await invite(admin);
  await vi.waitUntil(() => mailbox.refusals > 0, { timeout: 60_000 });
  await sandbox.server.stop();
  mailbox.isRefusing = false;
  await sandbox.launch();
  await sandbox.advance(5 * MINUTE_MS);
  expect(linkIn(await mailbox.waitFor(email))).toContain('/accept-invitation');
});

test('an invitation shows that it bounced or expired, and a bounce is not tried again', async () => {
  const { admin } = await createMerchant(sandbox);
  mailbox.rejections.set('gone@example.com', '5.1.1 User unknown in relay recipient table');
  mailbox.rejections.set('far@example.com', '5.7.1 Relaying denied');
  const [far, gone] = [await invite(admin, 'far@example.com'), await invite(admin, 'gone@example.com')];
  const stateOf = async ({ id }) => (await admin.list('/users')).find((user) => user.id === id).invitation;
  expect(gone.invitation).toBe('waiting');
  await expect.poll(() => stateOf(gone), { timeout: 60_000 }).toBe('bounced');
  // Being refused as a relay is the operator's to mend, so that mail waits.
  expect(await stateOf(far)).toBe('waiting');
  mailbox.rejections.clear();
  await sandbox.advance(5 * MINUTE_MS);
  await mailbox.waitFor(far.email);
  await mailbox.waitFor((await invite(admin)).email);
  expect(mailbox.to(gone.email)).toEqual([]);

  expect((await admin.post(`/users/${gone.id}/invitation`)).invitation).toBe('waiting');
  await mailbox.waitFor(gone.email);
  await sandbox.advance(7 * DAY_MS);
  expect(await stateOf(gone)).toBe('expired');
});

test.each(['', '?ignoreTLS=true', '?requireTLS=false&opportunisticTLS=true'])(
  'a mail server on another machine gets nothing without TLS, with the options "%s"',
  async (options) => {
    const url = securedUrl(`smtp://mail.example.com${options}`);
    // The mailbox, which has no STARTTLS, stands in for that machine.
    url.host = new URL(mailbox.env.SMTP_URL).host;
    const sending = smtpTransport(url, 'no-reply@example.com').sendMail({
      to: 'clear@example.com',
      text: 'A link',
    });
    await expect(sending).rejects.toMatchObject({ code: 'ETLS' });
    expect(mailbox.to('clear@example.com')).toEqual([]);
  },
);

test.runIf(POSTGRES_URL)('two servers send each mail once', async () => {
  await sandbox.addServer();
  const { admin } = await createMerchant(sandbox);
  const users = await inParallel(20, () => invite(admin));
  await expect
    .poll(() => sandbox.sql('select from mail where due_at is not null'), { timeout: 60_000 })
    .toEqual([]);
  expect(users.map(({ email }) => mailbox.to(email).length)).toEqual(Array(20).fill(1));
});
