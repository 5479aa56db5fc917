import { expect, test } from 'vitest';
import { sendFile } from './support/bank-files';
import { createMerchant } from './support/merchant';
import { useSandbox, vietnamInstant } from './support/sandbox';

const sandbox = useSandbox();

test('a call that takes no body may still be labelled as JSON', async () => {
  const asJson = (path) =>
    sandbox.provider.send('POST', path, undefined, { 'content-type': 'application/json' });
  expect((await asJson('/provider/jobs/auto-cancel/run')).status).toBe(200);
  expect((await asJson('/provider/payments')).code).toBe('invalid_request');
});

test.each(['08:30+07:00', '08:30:00+0700', '01:30Z', '02:30:00.000+0100'])(
  '%s is a time with a zone',
  async (time) => {
    const merchant = await createMerchant(sandbox);
    const { id } = await merchant.pay({ createdAt: `2026-03-02T${time}` });
    const { createdAt } = await merchant.admin.get(`/transactions/${id}`);
    expect(createdAt).toBe(vietnamInstant('2026-03-02', '08:30:00'));
  },
);

test.each(['2026-03-02T08:30', '2026-03-02', '2026-02-30T08:30+0700', '1969-03-02T08:30Z', 5])(
  '%s is not',
  async (createdAt) => {
    const [{ error }] = await sandbox.report((await createMerchant(sandbox)).report({ createdAt }));
    expect(error).toMatchObject({ field: 'createdAt', problem: expect.stringMatching(/zone|years/) });
  },
);

test('scope narrows the transactions, like every other list', async () => {
  const merchant = await createMerchant(sandbox);
  const [first, second] = merchant.branches;
  await merchant.pay();
  const { id } = await merchant.pay({ mid: second.mid });
  expect(await merchant.admin.list('/transactions', { scope: second.id })).toMatchObject([{ id }]);
  const cashier = await merchant.cashier(1);
  expect((await cashier.send('GET', `/transactions?scope=${first.id}`)).status).toBe(404);
});

test.each([
  [{ column: 'trace:Số trace' }, 'COLUMN:HEADING'],
  [{ method: ['qr', 'cash'] }, 'ewallet'],
])('a bad value of a field that may repeat is told what is allowed: %j', async (query, hint) => {
  const period = { from: sandbox.today, to: sandbox.today };
  const reply = await sendFile(sandbox, 'bank', 'gateway_ref,amount', { ...period, ...query });
  expect([reply.status, reply.body.error.message]).toEqual([400, expect.stringContaining(hint)]);
});

test('a sum that JSON cannot carry is refused, and keeps no other unit from closing', async () => {
  const [huge, ordinary] = [await createMerchant(sandbox), await createMerchant(sandbox)];
  const day = sandbox.today;
  for (const merchant of [huge, ordinary]) await merchant.pay();
  await sandbox.sql(
    `with totals as (update method_totals set gross = $2 where unit_id = $1)
     update open_lines set gross_success = $2 where unit_id = $1`,
    [huge.id, '9007199254740993'],
  );
  await sandbox.nextDay();
  await sandbox.run('close-day');

  for (const path of ['/dashboard', '/daily-summary', '/recon', '/settlements']) {
    const reply = await huge.admin.send('GET', `${path}?from=${day}&to=${day}`);
    expect([path, reply.status, reply.code]).toEqual([path, 422, 'sum_too_large']);
  }
  expect(await ordinary.admin.list('/settlements')).toMatchObject([{ final: true, amountDue: 488_900 }]);
});
