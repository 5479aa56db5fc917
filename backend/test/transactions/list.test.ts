import {
  addDays,
  DAY_MS,
  dayOf,
  HOUR_MS,
  isCaptured,
  lastDays,
  METHODS,
  parseAmount,
  STATUS_FILTERS,
  sumMoney,
  vietnamTime,
} from '@merchant-payments/core';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { createMerchant } from '../support/merchant';
import { randomName, useSandbox, vietnamInstant } from '../support/sandbox';

const sandbox = useSandbox();
const idsOf = (payments) => payments.map((payment) => payment.id);

describe('search', () => {
  let merchant;
  const orders = async (q) =>
    (await merchant.admin.list('/transactions', { q })).map((row) => row.orderId).sort();

  beforeAll(async () => {
    merchant = await createMerchant(sandbox);
    const special = ['50%_off', '50x_off', 'a\\b', "o'clock", 'ĐƠN-ÁO', '007', '7', 'emoji😀'];
    // References are all letters, so that no digits are found in one by chance.
    const pay = (orderId, fields = {}) =>
      merchant.pay({
        orderId,
        gatewayRef: randomName().replace(/./g, (digit) => 'ghjkqruvwzstlmpy'[parseInt(digit, 16)]),
        ...fields,
      });
    for (const orderId of special) await pay(orderId);
    await pay('by-amount', { amount: 639_000 });
    await pay('by-reference', { gatewayRef: 'HEAD-TAIL' });
    await pay('by-card', { method: 'card_intl', card: '4111111111118642' });
    await merchant.pay({ orderId: '8642-both', gatewayRef: '8642-both', card: '4111111111118642' });
  });

  test.each([
    ['50%', ['50%_off']],
    ['50_', []],
    ['%', ['50%_off']],
    ['.*', []],
    ['a\\', ['a\\b']],
    ["O'C", ["o'clock"]],
    ['đơn-á', ['ĐƠN-ÁO']],
    ['ĐƠN'.normalize('NFD'), ['ĐƠN-ÁO']],
    ['n-ao', ['ĐƠN-ÁO']],
    ['  DON-AO\t', ['ĐƠN-ÁO']],
    ['ÉMỌJI', ['emoji😀']],
    ['😀', ['emoji😀']],
    ['007', ['007']],
    ['emoji', ['emoji😀']],
    ['off', ['50%_off', '50x_off']],
    ['8642', ['8642-both', 'by-card']],
    ['••8642', ['8642-both', 'by-card']],
    ['642', ['8642-both']],
    ['639.000', ['by-amount']],
    ['639,000 ₫', ['by-amount']],
    ['639', []],
    ['tail', ['by-reference']],
    ['4111', []],
  ])('%s finds %j', async (q, expected) => {
    expect(await orders(q)).toEqual(expected);
  });

  test('finds a payment by any part of its refund’s bank reference, once', async () => {
    const other = await createMerchant(sandbox);
    const payment = await other.pay();
    await other.pay();
    const { bankRef } = await other.refund(payment, 1000);
    await other.refund(payment, 2000);
    for (const q of [bankRef, bankRef.slice(1).toLowerCase(), bankRef.slice(0, 3)]) {
      expect(idsOf(await other.admin.list('/transactions', { q }))).toEqual([payment.id]);
      expect((await other.admin.get('/transactions/totals', { q })).sums).toMatchObject({ count: 1 });
    }
  });

  test('finds by a refund’s reference also where order IDs alone would fill the page', async () => {
    const other = await createMerchant(sandbox);
    const refunded = await other.pay({ createdAt: sandbox.ago(2 * DAY_MS) });
    const q = (await other.refund(refunded, 1000)).bankRef.slice(1);
    const holding = (days) => other.pay({ orderId: `x${q}`, createdAt: sandbox.ago(days * DAY_MS) });
    const [newer, ...older] = [await holding(1), await holding(3), await holding(4), await holding(5)];
    expect(idsOf(await other.admin.list('/transactions', { q, limit: 2 }))).toEqual(
      idsOf([newer, refunded, ...older]),
    );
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
    ['fromTime', '24:00'],
    ['sort', 'largest'],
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

test('a night shift belongs to the day on which it starts, and shares no payment with the next shift', async () => {
  const merchant = await createMerchant(sandbox);
  const day = addDays(sandbox.today, -3);
  const at = (days, time) => merchant.pay({ createdAt: vietnamInstant(addDays(day, days), time) });
  await at(0, '05:59:59');
  const evening = await at(0, '21:59:59.999');
  const night = [await at(1, '05:59:59.999'), await at(0, '22:00:00')];
  await at(1, '06:00:00');
  await at(1, '22:00:00');
  const listed = async (fromTime, toTime) =>
    idsOf(await merchant.admin.list('/transactions', { from: day, to: day, fromTime, toTime }));
  expect(await listed('22:00', '06:00')).toEqual(idsOf(night));
  expect(await listed('14:00', '22:00')).toEqual([evening.id]);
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
  let refund;
  const DAYS_AGO = [0, 1, 2, 3, 30, 399, 400, 401, 1500];

  beforeAll(async () => {
    merchant = await createMerchant(sandbox);
    const { now } = sandbox;
    const payment = fc.record({
      mid: fc.constantFrom(...merchant.branches.map((branch) => branch.mid)),
      method: fc.constantFrom('qr', 'qr', 'qr', 'card_intl', 'atm_domestic'),
      status: fc.constantFrom('success', 'success', 'success', 'failed', 'pending'),
      amount: fc.integer({ min: 1, max: 50 }).map((step) => step * 10_000),
      orderId: fc.oneof(fc.stringMatching(/^[AÁa1]{2,4}$/), fc.stringMatching(/^Đơn-[0-9]{5}$/)),
      card: fc.constantFrom('4111111111111111', '4111111111112222'),
      // Two days have more payments than a search reads at a time.
      createdAt: fc
        .tuple(fc.oneof(fc.constantFrom(1, 400), fc.constantFrom(...DAYS_AGO)), fc.nat(40))
        .map(([days, steps]) => new Date(now - days * DAY_MS - (steps * HOUR_MS) / 5).toISOString()),
    });
    const report = (seed, numRuns, changes = {}) =>
      sandbox.report(
        ...fc
          .sample(payment, { seed, numRuns, unbiased: true })
          .map((fields) => merchant.report({ ...fields, ...changes })),
      );
    for (const seed of [1, 2, 3]) {
      await report(seed, 1000);
      await sandbox.run('pack-search');
    }
    // One packed day gains payments that no job has seen.
    await report(4, 5, { createdAt: sandbox.ago(2 * DAY_MS) });
    refund = await merchant.refund(await merchant.pay({ method: 'ewallet' }), 1000);
    everything = await merchant.admin.list('/transactions', { limit: 200 });
  });

  const plain = (text) => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase().replaceAll('đ', 'd');
  const keysOf = (payment) =>
    [
      payment.orderId,
      payment.gatewayRef,
      ...(payment.id === refund.transactionId ? [refund.bankRef] : []),
    ].map(plain);
  const isExact = (payment, q) =>
    keysOf(payment).includes(plain(q)) ||
    payment.cardMasked?.slice(-4) === q ||
    payment.amount === parseAmount(q);

  function passes(
    payment,
    { from, to, branch, method, status, min, max, q, fromTime = '00:00', toTime = '00:00' },
  ) {
    const time = vietnamTime(payment.createdAt).slice(11, 16);
    const isOvernight = toTime <= fromTime;
    const day = addDays(dayOf(payment.createdAt), isOvernight && time < toTime ? -1 : 0);
    return (
      day >= (from ?? day) &&
      day <= (to ?? day) &&
      (isOvernight ? time >= fromTime || time < toTime : time >= fromTime && time < toTime) &&
      payment.branchId === (branch ?? payment.branchId) &&
      payment.method === (method ?? payment.method) &&
      (status === 'captured' ? isCaptured(payment.status) : payment.status === (status ?? payment.status)) &&
      payment.amount >= (min ?? 0) &&
      payment.amount <= (max ?? Infinity) &&
      (!q || isExact(payment, q) || keysOf(payment).some((key) => key.includes(plain(q))))
    );
  }

  function expectedList(filters) {
    const { q, sort } = filters;
    const rank = (payment) =>
      ({ largest: -payment.amount, smallest: payment.amount })[sort] ?? (q && isExact(payment, q) ? 0 : 1);
    return everything
      .filter((payment) => passes(payment, filters))
      .sort((one, other) => rank(one) - rank(other));
  }

  test('past days are packed, and a search reads them from their chunks', async () => {
    const [{ packed }] = await sandbox.sql(
      'select sum(size)::int as packed from search_chunks where unit_id = $1',
      [merchant.id],
    );
    expect(packed).toBeGreaterThan(2000);
    for (const { orderId } of everything.filter(
      (payment, index) => index % 40 === 0 && payment.orderId.startsWith('Đ'),
    )) {
      const filters = { q: orderId.slice(-5) };
      expect(idsOf(await merchant.admin.list('/transactions', filters))).toEqual(
        idsOf(expectedList(filters)),
      );
    }
  });

  test('the whole list is newest first', () => {
    const times = everything.map((payment) => payment.createdAt);
    expect(new Set(idsOf(everything)).size).toBe(3006);
    expect(times).toEqual(times.toSorted().reverse());
  });

  test('any filters give exactly the rows that pass them, in order, and their sums', async () => {
    const daysAgo = fc.constantFrom(...DAYS_AGO).map((days) => addDays(sandbox.today, -days));
    const period = fc.oneof(
      fc.constant({}),
      daysAgo.map((from) => ({ from })),
      daysAgo.map((to) => ({ to })),
      daysAgo.map((to) => ({ from: addDays(to, -365), to })),
      fc
        .tuple(daysAgo, fc.constantFrom('largest', 'smallest'))
        .map(([to, sort]) => ({ from: addDays(to, -365), to, sort })),
    );
    const others = fc.record(
      {
        branch: fc.constantFrom(...idsOf(merchant.branches)),
        method: fc.constantFrom('qr', 'qr', ...METHODS),
        status: fc.constantFrom('captured', 'success', ...STATUS_FILTERS),
        min: fc.constantFrom(0, 10_000, 250_000, 500_000),
        max: fc.constantFrom(10_000, 250_000, 500_000),
        q: fc.constantFrom('ef-', 'á', 'A1', '1111', '2222', 'none', 'don-1', '50000'),
        fromTime: fc.constantFrom('03:00', '08:00', '22:00'),
        toTime: fc.constantFrom('03:00', '06:30', '23:00'),
      },
      { requiredKeys: [] },
    );
    const alone = [
      { q: 'ref-' },
      { q: '1111' },
      { q: 'aa' },
      { fromTime: '08:00', toTime: '03:00' },
      { min: 0 },
      { method: 'qr' },
      { status: 'partially_refunded' },
      { status: 'success' },
    ];
    const lastYear = lastDays(366, sandbox.today);
    const sorted = ['largest', 'smallest'].flatMap((sort) =>
      [{}, { q: 'a' }].map((rest) => [{ ...lastYear, sort }, rest]),
    );
    await fc.assert(
      fc.asyncProperty(period, others, async (days, rest) => {
        const filters = { ...days, ...rest };
        const listed = await merchant.admin.list('/transactions', { ...filters, limit: 170 });
        expect(idsOf(listed)).toEqual(idsOf(expectedList(filters)));
        const { sums } = await merchant.admin.get('/transactions/totals', filters);
        const sumOf = (field, captured) =>
          sumMoney(listed.filter(({ status }) => isCaptured(status) === captured).map((row) => row[field]));
        expect(sums).toMatchObject({
          count: listed.length,
          gross: sumOf('amount', true),
          fees: sumOf('fee', true),
        });
        expect([null, sumOf('amount', false)]).toContain(sums.notTaken);
      }),
      { seed: 3, numRuns: 90, examples: [...alone.map((filter) => [{}, filter]), ...sorted] },
    );
  });
});
