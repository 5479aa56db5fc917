import { MINUTE_MS } from '@merchant-payments/core';
import { expect, test, vi } from 'vitest';
import { linkIn, useMailbox } from '../support/mailbox';
import { createMerchant } from '../support/merchant';
import { POSTGRES_URL, randomName, useSandbox } from '../support/sandbox';
import { inParallel } from './helpers';

const mailbox = await useMailbox();
const sandbox = useSandbox({ ...mailbox.env, PUBLIC_URL: 'https://pay.example.com/' });

const invite = (admin) =>
  admin.post('/users', {
    email: `${randomName()}@example.com`,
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

test.runIf(POSTGRES_URL)('two servers send each mail once', async () => {
  await sandbox.addServer();
  const { admin } = await createMerchant(sandbox);
  const users = await inParallel(20, () => invite(admin));
  await expect
    .poll(() => sandbox.sql('select from mail where due_at is not null'), { timeout: 60_000 })
    .toEqual([]);
  expect(users.map(({ email }) => mailbox.to(email).length)).toEqual(Array(20).fill(1));
});
