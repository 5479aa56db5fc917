import { addDays, DAY_MS, dayOf, isCaptured, METHODS, STATUS_FILTERS } from '@merchant-payments/core';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { createMerchant } from '../support/merchant';
import { useSandbox, vietnamInstant } from '../support/sandbox';

const sandbox = useSandbox();
const idsOf = (payments) => payments.map((payment) => payment.id);

describe('search', () => {
  let merchant;
  const orders = async (q) =>
    (await merchant.admin.list('/transactions', { q })).map((row) => row.orderId).sort();

  beforeAll(async () => {
    merchant = await createMerchant(sandbox);
    const special = ['50%_off', '50x_off', 'a\\b', "o'clock", 'ĐƠN-ÁO', '007', '7', 'emoji😀'];
    for (const orderId of special) await merchant.pay({ orderId });
    await merchant.pay({ orderId: 'by-card', method: 'card_intl', card: '4111111111118642' });
    await merchant.pay({ orderId: '8642-both', gatewayRef: '8642-both', card: '4111111111118642' });
  });

  test.each([
    ['50%', ['50%_off']],
    ['50_', []],
    ['%', []],
    ['a\\', ['a\\b']],
    ["O'C", ["o'clock"]],
    ['đơn-á', ['ĐƠN-ÁO']],
    ['ĐƠN'.normalize('NFD'), ['ĐƠN-ÁO']],
    ['00', ['007']],
    ['emoji', ['emoji😀']],
    ['off', []],
    ['8642', ['8642-both', 'by-card']],
    ['642', []],
    ['4111', []],
  ])('%s finds %j', async (q, expected) => {
    expect(await orders(q)).toEqual(expected);
  });

  test('finds nothing of another unit', async () => {
    const stranger = await createMerchant(sandbox);
    await stranger.pay();
    expect(await stranger.admin.list('/transactions', { q: '8642' })).toEqual([]);
  });

  test.each([
    ['min', '1.5'],
    ['max', '-1'],
    ['q', 'a\0'],
    ['status', 'paid'],
    ['from', '2027-02-30'],
    ['cursor', 'nonsense'],
    ['limit', '201'],
  ])('a bad %s is refused by name', async (field, value) => {
    const reply = await merchant.admin.send(
      'GET',
      `/transactions?${new URLSearchParams({ [field]: value })}`,
    );
    expect(reply).toMatchObject({ status: 400, code: 'invalid_request' });
    expect(reply.body.error.message).toContain(field);
  });
});

test("from and to are Vietnam's days, both included", async () => {
  const merchant = await createMerchant(sandbox);
  const day = addDays(sandbox.today, -3);
  const at = (date, time) => merchant.pay({ createdAt: vietnamInstant(date, time) });
  await at(addDays(day, -1), '23:59:59.999');
  const inside = [await at(day, '23:59:59.999'), await at(day, '00:00:00')];
  await at(addDays(day, 1), '00:00:00');
  for (const filter of [{}, { method: 'qr' }]) {
    const listed = await merchant.admin.list('/transactions', { from: day, to: day, ...filter });
    expect(idsOf(listed)).toEqual(idsOf(inside));
  }
});

test.each([{}, { q: 'dh' }])(
  'paging %j neither skips nor repeats when times tie and rows arrive',
  async (filter) => {
    const merchant = await createMerchant(sandbox);
    const createdAt = sandbox.ago(60_000);
    const tied = await sandbox.report(...Array.from({ length: 25 }, () => merchant.report({ createdAt })));
    const first = await merchant.admin.get('/transactions', { ...filter, limit: 10 });
    await merchant.pay();
    const rest = await merchant.admin.list('/transactions', {
      ...filter,
      limit: 10,
      cursor: first.nextCursor,
    });
    expect(idsOf([...first.items, ...rest]).sort()).toEqual(idsOf(tied).sort());
  },
);

test('a branch user lists their own branch under every filter, and no other', async () => {
  const merchant = await createMerchant(sandbox);
  const own = await merchant.pay({ mid: merchant.branches[1].mid });
  await merchant.pay();
  const cashier = await merchant.cashier(1);
  for (const filter of [{}, { q: 'dh' }, { min: 1 }, { status: 'success' }, { method: 'qr' }])
    expect(idsOf(await cashier.list('/transactions', filter))).toEqual([own.id]);
  expect((await cashier.send('GET', `/transactions?branch=${merchant.branches[0].id}`)).status).toBe(404);
});

describe('over crowded days, quiet days and a gap of years', () => {
  let merchant;
  let everything;
  const DAYS_AGO = [0, 1, 2, 3, 30, 399, 400, 401, 1500];

  beforeAll(async () => {
    merchant = await createMerchant(sandbox);
    const payment = fc.record({
      mid: fc.constantFrom(...merchant.branches.map((branch) => branch.mid)),
      method: fc.constantFrom('qr', 'qr', 'qr', 'card_intl', 'atm_domestic'),
      status: fc.constantFrom('success', 'success', 'success', 'failed', 'pending'),
      amount: fc.integer({ min: 1, max: 50 }).map((step) => step * 10_000),
      orderId: fc.stringMatching(/^[Aa1]{4}$/),
      card: fc.constantFrom('4111111111111111', '4111111111112222'),
      // Two days have more payments than a search reads at a time.
      createdAt: fc
        .tuple(fc.oneof(fc.constantFrom(1, 400), fc.constantFrom(...DAYS_AGO)), fc.nat(40))
        .map(([days, seconds]) => sandbox.ago(days * DAY_MS + seconds * 1000)),
    });
    for (const seed of [1, 2, 3]) {
      const batch = fc.sample(payment, { seed, numRuns: 1000, unbiased: true });
      await sandbox.report(...batch.map((fields) => merchant.report(fields)));
    }
    await merchant.refund(await merchant.pay({ method: 'ewallet' }), 1000);
    everything = await merchant.admin.list('/transactions', { limit: 200 });
  });

  function passes(payment, { from, to, branch, method, status, min, max, q }) {
    const day = dayOf(payment.createdAt);
    const starts = (text) => text.toLowerCase().startsWith(q.toLowerCase());
    return (
      day >= (from ?? day) &&
      day <= (to ?? day) &&
      payment.branchId === (branch ?? payment.branchId) &&
      payment.method === (method ?? payment.method) &&
      (status === 'captured' ? isCaptured(payment.status) : payment.status === (status ?? payment.status)) &&
      payment.amount >= (min ?? 0) &&
      payment.amount <= (max ?? Infinity) &&
      (!q || starts(payment.orderId) || starts(payment.gatewayRef) || payment.cardMasked?.slice(-4) === q)
    );
  }

  test('the whole list is newest first', () => {
    const times = everything.map((payment) => payment.createdAt);
    expect(new Set(idsOf(everything)).size).toBe(3001);
    expect(times).toEqual(times.toSorted().reverse());
  });

  test('any filters give exactly the rows that pass them, in the same order', async () => {
    const daysAgo = fc.constantFrom(...DAYS_AGO).map((days) => addDays(sandbox.today, -days));
    const period = fc.oneof(
      fc.constant({}),
      daysAgo.map((from) => ({ from })),
      daysAgo.map((to) => ({ to })),
      daysAgo.map((to) => ({ from: addDays(to, -365), to })),
    );
    const others = fc.record(
      {
        branch: fc.constantFrom(...idsOf(merchant.branches)),
        method: fc.constantFrom('qr', 'qr', ...METHODS),
        status: fc.constantFrom('captured', 'success', ...STATUS_FILTERS),
        min: fc.constantFrom(0, 10_000, 250_000, 500_000),
        max: fc.constantFrom(10_000, 250_000, 500_000),
        q: fc.constantFrom('ref-', 'a', 'A1', '1111', '2222', 'none'),
      },
      { requiredKeys: [] },
    );
    const alone = [
      { q: 'ref-' },
      { q: '1111' },
      { min: 0 },
      { method: 'qr' },
      { status: 'partially_refunded' },
    ];
    await fc.assert(
      fc.asyncProperty(period, others, async (days, rest) => {
        const filters = { ...days, ...rest };
        const listed = await merchant.admin.list('/transactions', { ...filters, limit: 170 });
        expect(idsOf(listed)).toEqual(idsOf(everything.filter((payment) => passes(payment, filters))));
      }),
      { seed: 3, numRuns: 120, examples: alone.map((filter) => [{}, filter]) },
    );
  });
});
