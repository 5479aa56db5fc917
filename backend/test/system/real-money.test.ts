import { expect, test } from 'vitest';
import { runCommand } from '../support/command';
import { createMerchant } from '../support/merchant';
import { metricsOf } from '../support/metrics';
import { queryOnce } from '../support/sandbox';
import { connect } from '../support/socket';
import { useInstallation } from './installation';

const real = await useInstallation();
const refusal = (words: string) => ({ code: 1, stderr: expect.stringContaining(words) });

test('a real server has no sandbox call and no sample account', async () => {
  expect((await real.provider.send('POST', '/sandbox/clock', { now: real.ago(0) })).status).toBe(404);
  expect((await real.provider.send('GET', '/sandbox/mail')).status).toBe(404);
  expect(Object.keys((await real.anonymous.get('/openapi.json')).paths).join()).not.toContain('sandbox');
  expect(await real.provider.list('/provider/units')).toEqual([]);
});

test("a sandbox's database and a real one each refuse to start as the other", async () => {
  expect(await runCommand({ ...real.env, SANDBOX: '1' }, 'serve')).toMatchObject(refusal('holds real money'));
  const DATABASE_URL = await real.cluster.createDatabase('sandbox');
  await real.serve({ DATABASE_URL, SANDBOX: '1' });
  expect(await runCommand({ ...real.env, DATABASE_URL }, 'serve')).toMatchObject(
    refusal("a sandbox's database"),
  );
});

test('servers that start together migrate once, and refuse a newer schema', async () => {
  const DATABASE_URL = await real.cluster.createDatabase('fresh');
  await Promise.all([1, 2, 3].map(() => real.serve({ DATABASE_URL })));
  await queryOnce(
    DATABASE_URL,
    "insert into kysely_migration values ('999-future', '2999-01-01T00:00:00.000Z')",
  );
  expect(await runCommand({ ...real.env, DATABASE_URL }, 'serve')).toMatchObject(refusal('newer schema'));
});

test('a database that cannot be used is named, without its password', async () => {
  const DATABASE_URL = real.cluster.url('absent').replace('postgres@', 'postgres:hunter2@');
  for (const command of ['serve', 'verify']) {
    const result = await runCommand({ ...real.env, DATABASE_URL }, command);
    expect(result).toMatchObject(refusal('DATABASE_URL'));
    expect(result.stderr).toContain('"absent" does not exist');
    expect(result.stderr).not.toMatch(/hunter2| {4}at /);
  }
});

test('mail that the mail server refuses shows in the metrics until it is taken', async () => {
  real.mailbox.isRefusing = true;
  await createMerchant(real);
  await expect.poll(() => metricsOf(real)).toMatchObject({ mail_failing: 1 });
  real.mailbox.isRefusing = false;
  await expect.poll(() => metricsOf(real)).toMatchObject({ mail_failing: 0 });
});

test.each(['fast', 'immediate'])(
  'after the database stops (%s), calls get 503 until it is back',
  async (mode) => {
    const merchant = await createMerchant(real);
    const { admin } = merchant;
    const payment = await merchant.pay();
    const socket = await connect(admin);
    const report = merchant.report();
    const jobErrors = async () => (await metricsOf(real))['job_errors_total{job_name="bank-calls"}'];
    const jobErrorsBefore = await jobErrors();

    await real.cluster.stop(mode);
    const replies = await Promise.all([
      real.anonymous.send('GET', '/health'),
      real.anonymous.send('POST', '/auth/login', { username: admin.email, password: 'any password at all' }),
      real.provider.send('POST', '/provider/payments', { payments: [report] }),
      real.provider.send(
        'POST',
        '/provider/payment-files',
        Buffer.from(
          `time,mid,reference,order_id,method,amount,status\n${report.createdAt},${report.mid},F1,F1,qr,5,success`,
        ),
      ),
      real.provider.send(
        'POST',
        `/provider/bank-files?from=${real.today}&to=${real.today}`,
        Buffer.from('reference,amount\nF1,5'),
      ),
      real.provider.send('POST', '/provider/jobs/close-day/run'),
      admin.send('GET', '/transactions'),
      admin.requestRefund(payment, 5000),
    ]);
    expect(replies.map(({ status, code, headers }) => [status, code, headers.get('retry-after')])).toEqual(
      replies.map(() => [503, 'unavailable', '2']),
    );
    await real.anonymous.get('/health/live');
    expect(await metricsOf(real)).toMatchObject({ database_up: 0 });
    await expect.poll(jobErrors).toBeGreaterThan(jobErrorsBefore);

    await real.cluster.start();
    await expect.poll(async () => (await real.anonymous.send('GET', '/health')).status).toBe(200);
    expect(await real.report(report)).toMatchObject([{ outcome: 'created' }]);
    const { body: refund } = await admin.requestRefund(payment, 5000);
    await expect.poll(() => admin.get(`/refunds/${refund.id}`)).toMatchObject({ status: 'succeeded' });
    await socket.hear('refund:settled');
  },
);
