import { DAY_MS, MINUTE_MS } from '@merchant-payments/core';
import { describe, expect, test, vi } from 'vitest';
import { createMerchant } from '../support/merchant';
import { useSandbox } from '../support/sandbox';

async function historyOf(merchant, payment) {
  return (await merchant.admin.get(`/transactions/${payment.id}`)).timeline
    .map((step) => step.status)
    .join(' ');
}

describe('when asked to run', () => {
  const sandbox = useSandbox();

  test('check 4: a payment pending for 16 minutes is cancelled and is no revenue', async () => {
    const merchant = await createMerchant(sandbox, { payoutsFrom: sandbox.today });
    const cases = [
      [{ status: 'pending', createdAt: sandbox.ago(16 * MINUTE_MS) }, 'pending cancelled reversed'],
      [{ status: 'pending', createdAt: sandbox.ago(10 * MINUTE_MS) }, 'pending'],
      [{ status: 'failed', failureCode: 'Timeout' }, 'failed cancelled reversed'],
      [{ status: 'failed', failureCode: '05' }, 'failed'],
      [{ status: 'pending', createdAt: sandbox.ago(DAY_MS) }, 'pending cancelled'],
    ];
    const payments = await Promise.all(cases.map(([fields]) => merchant.pay(fields)));
    await sandbox.run('auto-cancel');
    await sandbox.run('bank-calls');
    expect(await Promise.all(payments.map((payment) => historyOf(merchant, payment)))).toEqual(
      cases.map(([, history]) => history),
    );
    expect(await merchant.admin.totals()).toMatchObject({
      gross: 0,
      cancelledCount: 2,
      failedCount: 1,
      pendingCount: 1,
    });
  });

  test('the provider’s table says what a failure code means, and which ones are cancelled', async () => {
    const merchant = await createMerchant(sandbox, { payoutsFrom: '2020-01-01' });
    const fail = (failureCode) => merchant.pay({ status: 'failed', failureCode });
    const outcomeOf = async ({ id }) => {
      const { status, failure, awaitsCancellation } = await merchant.admin.get(`/transactions/${id}`);
      return [status, failure.reason, failure.charge, awaitsCancellation].join(' ');
    };
    const [unknown, without, declined] = [await fail('e7'), await fail(null), await fail('51')];
    expect(await outcomeOf(unknown)).toBe('failed other maybe_charged false');
    expect(await outcomeOf(without)).toBe('failed other maybe_charged false');
    expect(await outcomeOf(declined)).toBe('failed insufficient_funds not_charged false');

    await sandbox.provider.call('PUT', '/provider/failure-codes/E7', {
      reason: 'bank_unavailable',
      charge: 'line_failure',
    });
    await sandbox.provider.call('DELETE', '/provider/failure-codes/96');
    const [later, removed] = [await fail('e7'), await fail('96')];
    expect(await outcomeOf(later)).toBe('failed bank_unavailable line_failure true');
    await sandbox.run('auto-cancel');
    expect(await Promise.all([unknown, later, removed].map(outcomeOf))).toEqual([
      'failed bank_unavailable line_failure false',
      'cancelled bank_unavailable line_failure false',
      'failed other maybe_charged false',
    ]);
  });

  test('a cancellation racing a success has one winner', async () => {
    const merchant = await createMerchant(sandbox);
    const stale = Array.from({ length: 1200 }, () =>
      merchant.report({ status: 'pending', createdAt: sandbox.ago(20 * MINUTE_MS) }),
    );
    await sandbox.report(...stale.slice(0, 1000));
    await sandbox.report(...stale.slice(1000));
    const [, ...results] = await Promise.all([
      sandbox.run('auto-cancel'),
      ...stale.slice(0, 60).map((report) => sandbox.report({ ...report, status: 'success' })),
    ]);
    const won = results.flat().filter((result) => result.outcome === 'updated').length;
    expect(results.flat().filter((result) => result.outcome === 'conflict')).toHaveLength(60 - won);
    expect(await merchant.admin.totals()).toMatchObject({
      successCount: won,
      cancelledCount: 1200 - won,
      pendingCount: 0,
    });
    expect((await sandbox.provider.post('/provider/verify')).differences).toEqual([]);
  });

  test('the provider can order a reversal for a failed payment, and for no captured one', async () => {
    const merchant = await createMerchant(sandbox);
    const [failed, captured] = [
      await merchant.pay({ status: 'failed', gatewayRef: 'FT/2027?1' }),
      await merchant.pay(),
    ];
    const order = (payment) =>
      sandbox.provider.send('POST', `/provider/payments/${encodeURIComponent(payment.gatewayRef)}/reversal`);
    expect([
      (await order(failed)).status,
      (await order(failed)).status,
      (await order(captured)).status,
    ]).toEqual([200, 200, 409]);
    await sandbox.run('bank-calls');
    expect(await historyOf(merchant, failed)).toBe('failed reversed');
  });
});

describe('on its schedule', () => {
  const sandbox = useSandbox({ JOBS: 'scheduled' });

  /** Moves the clock in steps too short to look like an outage, waiting for the scheduled run of each. */
  async function passMinutes(count) {
    for (let left = count; left > 0; left -= 3) {
      await sandbox.advance(Math.min(left, 3) * MINUTE_MS);
      await vi.waitUntil(async () => (await lastRunMs()) > sandbox.now - MINUTE_MS, { timeout: 60_000 });
    }
  }

  async function lastRunMs() {
    const { items } = await sandbox.provider.get('/provider/jobs');
    return Date.parse(items.find((job) => job.name === 'auto-cancel').lastRunAt);
  }

  test('it waits 10 minutes after an outage, so that queued reports land first', async () => {
    const merchant = await createMerchant(sandbox);
    const [queued] = [await merchant.pay({ status: 'pending' }), await merchant.pay({ status: 'pending' })];
    await sandbox.advance(30 * MINUTE_MS);
    await vi.waitUntil(async () => (await lastRunMs()) > sandbox.now - MINUTE_MS, { timeout: 60_000 });
    await passMinutes(8);
    expect(await sandbox.report({ ...queued, status: 'success' })).toMatchObject([{ outcome: 'updated' }]);
    await passMinutes(3);
    expect(await merchant.admin.totals()).toMatchObject({ successCount: 1, cancelledCount: 1 });
  });
});
