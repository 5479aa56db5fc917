import { addDays } from '@merchant-payments/core';
import { expect, test } from 'vitest';
import { createMerchant } from '../support/merchant';
import { useSandbox, vietnamInstant } from '../support/sandbox';

const sandbox = useSandbox();
const daysAgo = (count) => addDays(sandbox.today, -count);

function addRule(merchant, validFrom, ratePermille) {
  const rule = { branchId: merchant.branches[0].id, method: 'qr', ratePermille, fixedFee: 0, validFrom };
  return sandbox.provider.send('POST', '/provider/fee-rules', rule);
}

async function feeAt(merchant, day, time) {
  const payment = await merchant.pay({ amount: 1_000_000, createdAt: vietnamInstant(day, time) });
  return (await merchant.admin.get(`/transactions/${payment.id}`)).fee;
}

test('a rule starts at midnight in Vietnam', async () => {
  const merchant = await createMerchant(sandbox);
  await addRule(merchant, daysAgo(1), 16.5);
  expect([
    await feeAt(merchant, daysAgo(2), '23:59:59.999'),
    await feeAt(merchant, daysAgo(1), '00:00:00'),
  ]).toEqual([21_100, 16_500]);
});

test('a rule is refused only where it would have priced a captured payment', async () => {
  const merchant = await createMerchant(sandbox);
  await addRule(merchant, daysAgo(5), 10);
  await feeAt(merchant, daysAgo(3), '12:00:00');
  await merchant.pay({ status: 'failed' });
  const replies = [];
  for (const count of [5, 4, 3, 9, 2])
    replies.push((await addRule(merchant, daysAgo(count), 5)).code ?? 'added');
  expect(replies).toEqual([
    'fee_rule_backdated',
    'fee_rule_backdated',
    'fee_rule_backdated',
    'added',
    'added',
  ]);
  expect(await feeAt(merchant, daysAgo(4), '12:00:00')).toBe(10_000);
});

test('a rule supersedes one of the same day, also for a payment that is still pending', async () => {
  const merchant = await createMerchant(sandbox);
  await addRule(merchant, sandbox.today, 10);
  const payment = await merchant.pay({ status: 'pending' });
  await addRule(merchant, sandbox.today, 12);
  await sandbox.report({ ...payment, status: 'success' });
  expect(await merchant.admin.totals()).toMatchObject({ fees: 6000 });
  const rules = await merchant.admin.list('/fee-rules', { scope: merchant.branches[0].id, limit: 2 });
  expect(rules.filter((rule) => rule.method === 'qr')).toMatchObject([
    { ratePermille: 12, validTo: null },
    { ratePermille: 20, validTo: daysAgo(1) },
  ]);
});

test('a rule racing a capture is either refused or used', async () => {
  for (let round = 0; round < 5; round++) {
    const merchant = await createMerchant(sandbox, { branchNames: ['Một'] });
    const [, rule] = await Promise.all([merchant.pay(), addRule(merchant, sandbox.today, 10)]);
    expect((await merchant.admin.totals()).fees).toBe(rule.status === 200 ? 5000 : 11_100);
  }
});
