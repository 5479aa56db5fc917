// More payments than any path is tried with, so that lists take the ways of a large unit.
import { addDays, dayStart, lastDays } from '@merchant-payments/core';
import { beforeAll, expect, test } from 'vitest';
import { createMerchant } from '../support/merchant';
import { useSandbox } from '../support/sandbox';

const sandbox = useSandbox();
const DAYS = 70;
let merchant;
let newestFirst;

beforeAll(async () => {
  merchant = await createMerchant(sandbox);
  newestFirst = Array.from({ length: 22_000 }, (_, index) =>
    merchant.report({
      orderId: `DH-${index}`,
      mid: merchant.branches[index % 29 === 0 ? 1 : 0].mid,
      method: index % 31 === 0 ? 'card_intl' : 'qr',
      status: index % 6 === 0 ? 'failed' : 'success',
      // A third share the smallest amount, and the largest are all on one day.
      amount:
        index % 3 === 1
          ? 10_000
          : 11_000 + ((index * 7919) % 1000) * (index % 2 && index < 300 ? 5000 : 1000),
      createdAt: new Date(
        dayStart(addDays(sandbox.today, -Math.floor((index * DAYS) / 22_000))).getTime() - 1 - index * 1000,
      ).toISOString(),
    }),
  );
  for (let start = 0; start < newestFirst.length; start += 1000)
    await sandbox.report(...newestFirst.slice(start, start + 1000));
  await sandbox.run('pack-search');
});

test.each([
  { status: 'failed', min: 900_000, method: 'qr' },
  { status: 'failed', min: 10_000, q: 'dh-21' },
  { sort: 'largest' },
  { sort: 'smallest' },
  { sort: 'largest', method: 'qr', status: 'success' },
  { sort: 'smallest', method: 'qr', min: 10_001 },
  { sort: 'largest', inBranch: true, max: 2_000_000 },
])('the first pages of %j are those of the whole list', async ({ inBranch, ...filters }) => {
  const { status, method, min = 0, max = Infinity, q = '', sort } = filters;
  const [branch] = merchant.branches;
  const sign = { largest: -1, smallest: 1 }[sort] ?? 0;
  const expected = newestFirst
    .filter((one) => one.status === (status ?? one.status) && one.method === (method ?? one.method))
    .filter(({ amount, orderId }) => amount >= min && amount <= max && orderId.toLowerCase().includes(q))
    .filter(({ mid }) => !inBranch || mid === branch.mid)
    .sort((one, other) => sign * (one.amount - other.amount));

  const query = {
    ...lastDays(366, sandbox.today),
    ...filters,
    ...(inBranch && { branch: branch.id }),
    limit: 40,
  };
  const listed = [];
  for (let page = 0, from = {}; page < 4; page++) {
    const { items, nextCursor } = await merchant.admin.get('/transactions', { ...query, ...from });
    listed.push(...items.map(({ orderId }) => orderId));
    from = { cursor: nextCursor };
  }
  expect(listed).toEqual(expected.slice(0, 160).map(({ orderId }) => orderId));
});
