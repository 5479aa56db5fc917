import { addDays, DAY_MS, daysOf, lastDays, METHODS, NO_TOTALS } from '@merchant-payments/core';
import { beforeAll, describe, expect, test } from 'vitest';
import { createMerchant } from './support/merchant';
import { useSandbox } from './support/sandbox';

const sandbox = useSandbox();
const sum = (rows, figure) => rows.reduce((total, row) => total + row[figure], 0);

test('a new unit has every day, method and branch, all zero', async () => {
  const { admin, branches } = await createMerchant(sandbox);
  const period = lastDays(366, sandbox.today);
  const { byDay, ...rest } = await admin.get('/dashboard', period);
  expect(byDay).toHaveLength(366);
  expect([byDay[0], byDay.at(-1)]).toEqual([period.from, period.to].map((date) => ({ date, ...NO_TOTALS })));
  expect(rest).toEqual({
    totals: NO_TOTALS,
    previous: NO_TOTALS,
    previousLastDay: NO_TOTALS,
    byMethod: METHODS.map((method) => ({ method, ...NO_TOTALS })),
    byBranch: branches.map(({ id }) => ({ branchId: id, ...NO_TOTALS })),
  });
  expect(await admin.get('/daily-summary', period)).toEqual({ items: [] });
});

test.each(['/dashboard', '/daily-summary', '/transactions'])(
  '%s refuses a reversed or long period',
  async (path) => {
    const { admin } = await createMerchant(sandbox);
    for (const period of [lastDays(367, sandbox.today), lastDays(0, sandbox.today)])
      expect((await admin.send('GET', `${path}?${new URLSearchParams(period)}`)).status).toBe(400);
  },
);

test('a refund counts on its own day, which may end below zero', async () => {
  const merchant = await createMerchant(sandbox, { price: { vatPercent: 10 } });
  await merchant.refund(await merchant.pay({ createdAt: sandbox.ago(2 * DAY_MS) }), 200_000);
  const { items } = await merchant.admin.get('/daily-summary', lastDays(7, sandbox.today));
  expect(items).toMatchObject([
    { date: sandbox.today, gross: 0, refunds: 200_000, net: -200_000, successCount: 0 },
    { date: addDays(sandbox.today, -2), gross: 500_000, fees: 11_100, refunds: 0, net: 488_900 },
  ]);
});

describe('with activity in two branches', () => {
  let merchant;
  let week;

  beforeAll(async () => {
    merchant = await createMerchant(sandbox, { price: { vatPercent: 10 } });
    week = lastDays(7, sandbox.today);
    const reports = Array.from({ length: 90 }, (_, index) =>
      merchant.report({
        mid: merchant.branches[index % 7 < 3 ? 0 : 1].mid,
        method: METHODS[index % 4],
        status: ['success', 'success', 'failed', 'success', 'pending'][index % 5],
        amount: 100_003 + index * 777,
        createdAt: sandbox.ago((index % 18) * DAY_MS + 1000),
      }),
    );
    const [first] = await sandbox.report(...reports);
    await sandbox.run('auto-cancel');
    await merchant.refund(first, 50_000);
  });

  test('every breakdown adds up to the totals', async () => {
    const { totals, byDay, byMethod, byBranch } = await merchant.admin.get('/dashboard', week);
    const { items } = await merchant.admin.get('/daily-summary', week);
    for (const figure of Object.keys(NO_TOTALS)) {
      expect(totals[figure], figure).toBeGreaterThan(0);
      for (const rows of [byDay, byMethod, byBranch, items, items.flatMap((day) => day.byMethod)])
        expect(sum(rows, figure), figure).toBe(totals[figure]);
    }
  });

  test('the rows behind a figure add up to it', async () => {
    const { totals } = await merchant.admin.get('/dashboard', week);
    const rowsOf = (status) => merchant.admin.list('/transactions', { ...week, status });
    const captured = await rowsOf('captured');
    expect(totals).toMatchObject({
      gross: sum(captured, 'amount'),
      fees: sum(captured, 'fee'),
      feeVat: sum(captured, 'feeVat'),
      net: sum(captured, 'net') - 50_000,
      successCount: captured.length,
      failedCount: (await rowsOf('failed')).length,
      cancelledCount: (await rowsOf('cancelled')).length,
      pendingCount: (await rowsOf('pending')).length,
    });
  });

  test('the previous period is as long, and ends the day before', async () => {
    const { previous } = await merchant.admin.get('/dashboard', week);
    expect(previous).toEqual(await merchant.admin.totals(addDays(week.from, -7), addDays(week.from, -1)));
    for (const day of daysOf(week).slice(0, -1)) {
      const { previousLastDay } = await merchant.admin.get('/dashboard', { ...week, from: addDays(day, 1) });
      expect(previousLastDay).toEqual(await merchant.admin.totals(day, day));
    }
  });

  test("a branch user's reports are those of their branch", async () => {
    const cashier = await merchant.cashier(1);
    const [other, own] = merchant.branches;
    for (const path of ['/dashboard', '/daily-summary']) {
      expect(await cashier.get(path, week)).toEqual(
        await merchant.admin.get(path, { ...week, scope: own.id }),
      );
      expect(
        (await cashier.send('GET', `${path}?${new URLSearchParams({ ...week, scope: other.id })}`)).status,
      ).toBe(404);
    }
    const whole = await merchant.admin.get('/dashboard', week);
    const { byBranch, totals } = await cashier.get('/dashboard', week);
    expect(byBranch).toEqual([whole.byBranch[1]]);
    expect(byBranch[0]).toMatchObject(totals);
  });
});
