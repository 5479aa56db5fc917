import { feeVatOf, MAX_PAYMENT_AMOUNT } from '@merchant-payments/core';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { createMerchant } from '../support/merchant';
import { useSandbox } from '../support/sandbox';

const sandbox = useSandbox();
const detailOf = async (merchant, fields) =>
  merchant.admin.get(`/transactions/${(await merchant.pay(fields)).id}`);

test('a fee includes its VAT, and a total is the sum of each payment’s', async () => {
  const merchant = await createMerchant(sandbox, { price: { vatPercent: 10 } });
  const pending = await merchant.pay({ amount: 250_000, status: 'pending' });
  expect(await merchant.admin.get(`/transactions/${pending.id}`)).toMatchObject({ feeVat: null });
  await sandbox.report({ ...pending, status: 'success' });
  expect(await detailOf(merchant, { amount: 250_000 })).toMatchObject({
    fee: 6100,
    feeVat: 555,
    vatPercent: 10,
    net: 243_900,
  });
  // On the sum of the two fees it would be 1,109.
  expect(await merchant.admin.totals()).toMatchObject({ fees: 12_200, feeVat: 1110 });
});

test('a price that states no VAT shows none, and one of 0% shows 0', async () => {
  const [unstated, exempt] = [
    await createMerchant(sandbox),
    await createMerchant(sandbox, { price: { vatPercent: 0 } }),
  ];
  expect(await detailOf(unstated, {})).toMatchObject({ feeVat: null, vatPercent: null });
  expect(await detailOf(exempt, {})).toMatchObject({ feeVat: 0, vatPercent: 0 });
});

test.each([-1, 100.01, 8.125])('a VAT of %d%% is refused', async (vatPercent) => {
  const [{ id }] = (await createMerchant(sandbox, { branchNames: ['Một'] })).branches;
  const rule = { branchId: id, method: 'qr', ratePermille: 1, fixedFee: 0, validFrom: sandbox.today };
  const reply = await sandbox.provider.send('POST', '/provider/fee-rules', { ...rule, vatPercent });
  expect([reply.status, reply.body.error.field]).toEqual([400, 'vatPercent']);
});

test('the database and core agree on every fee, through the close of the day', async () => {
  const price = { ratePermille: 1000, fixedFee: MAX_PAYMENT_AMOUNT, vatPercent: 5.26 };
  const merchant = await createMerchant(sandbox, { price });
  const amounts = fc.sample(fc.integer({ min: 1, max: MAX_PAYMENT_AMOUNT }), { numRuns: 200, seed: 19 });
  await sandbox.report(...amounts.map((amount) => merchant.report({ amount })));
  const payments = await merchant.admin.list('/transactions');
  expect(payments).toHaveLength(200);
  expect(payments.map(({ feeVat }) => feeVat)).toEqual(payments.map(({ fee }) => feeVatOf(fee, 5.26)));
  await sandbox.nextDay();
  await sandbox.run('close-day');
  expect((await sandbox.provider.post('/provider/verify')).differences).toEqual([]);
});

describe('verify names VAT that was altered by hand', () => {
  beforeAll(async () => {
    const merchant = await createMerchant(sandbox, { mids: ['VATCHECK01'], price: { vatPercent: 10 } });
    await merchant.pay({ gatewayRef: 'TAXED' });
  });
  const ofBranch = "branch_id = (select id from branches where mid = 'VATCHECK01')";
  const differences = async () => (await sandbox.provider.post('/provider/verify')).differences.join('\n');

  test.each([
    ['payments set vat_percent = vat_percent', 'with 11.00% VAT, but its rule gives'],
    ['daily_totals set fee_vat = fee_vat', 'differs from that of its payments by 1'],
    ['open_lines set fee_vat = fee_vat', 'VATCHECK01 differ from its daily totals by: fees 0, VAT 1'],
  ])('%s + 1', async (change, finding) => {
    await sandbox.sql(`update ${change} + 1 where ${ofBranch}`);
    expect(await differences()).toContain(finding);
    await sandbox.sql(`update ${change} - 1 where ${ofBranch}`);
    expect(await differences()).toBe('');
  });
});
