import { addDays } from '@merchant-payments/core';
import { expect, test } from 'vitest';
import { composeDocument } from '@/domain/statements/document/compose';
import { useSandbox, vietnamInstant } from '../support/sandbox';
import { comingMonths, statementsOf } from '../support/statements';
import { payingIn } from '../support/transfers';

const sandbox = useSandbox();
const { closeUpTo, closeAndWork, goTo, merchantOn, transfersOf, pay, giveBack, adjust, differences } =
  payingIn(sandbox);
const between = (merchant, { from, to }, scope = 'all') =>
  merchant.admin.get('/settlements/statement', { from, to, scope });

test('a month closes on what is still owed, and a transfer counts when the bank made it', async () => {
  const [first, second, third] = comingMonths(sandbox);
  const merchant = await merchantOn(addDays(first.to, -2), { price: { vatPercent: 10 } });
  await merchant.pay();
  await closeAndWork();
  await pay((await transfersOf(merchant))[0], { bankRef: 'FT-ON-TIME' });
  await merchant.pay({ amount: 250_000, mid: merchant.branches[1].mid });
  await closeAndWork();
  const [onItsWay] = await transfersOf(merchant);
  await adjust(merchant.branches[0], -30_000);
  await goTo(second.from, '00:29:00');
  await sandbox.run('close-day');
  expect(await statementsOf(merchant.admin)).toEqual([]);

  await closeUpTo(second.from);
  await pay(onItsWay, { bankRef: 'FT-NEXT-MONTH' });
  const figures = {
    openingBalance: 0,
    netPayable: 732_800,
    feeVat: 1009 + 555,
    adjustments: -30_000,
    paid: 488_900,
    closingBalance: 213_900,
  };
  expect(await between(merchant, first)).toMatchObject(figures);
  expect(await statementsOf(merchant.admin)).toMatchObject([
    {
      ...{
        ...figures,
        month: first.month,
        reference: '0312345678-0001',
        status: 'issued',
        inTransit: 243_900,
        held: -30_000,
      },
      days: [
        { day: addDays(first.to, -2), grossSuccess: 500_000, feeTotal: 11_100, feeVat: 1009 },
        { day: addDays(first.to, -1), grossSuccess: 250_000, feeTotal: 6100, feeVat: 555 },
        { day: first.to, grossSuccess: 0, adjustments: -30_000 },
      ],
      parts: [
        { name: 'Quận 1', closingBalance: -30_000 },
        { name: 'Cầu Giấy', closingBalance: 243_900 },
      ],
      adjustmentItems: [{ kind: 'manual', amount: -30_000, reason: 'Thu thiếu phí', day: first.to }],
      transfers: [
        { movement: 'paid', amount: 488_900, bankRef: 'FT-ON-TIME', bankAccountMasked: '****7650' },
        { movement: 'in_transit', amount: 243_900, bankRef: null, memo: onItsWay.memo },
      ],
    },
  ]);

  await closeUpTo(third.from);
  const next = { openingBalance: 213_900, netPayable: 0, paid: 243_900, closingBalance: -30_000 };
  expect(await between(merchant, second)).toMatchObject(next);
  expect((await statementsOf(merchant.admin))[1]).toMatchObject({
    ...next,
    number: 2,
    inTransit: 0,
    held: -30_000,
    days: [],
  });

  // A later payout carries the balance in, and the statements go on saying that it was held.
  await merchant.pay();
  await closeAndWork();
  const [issued] = await statementsOf(merchant.admin);
  expect(composeDocument(issued, 'en', 100).sums[0].lines.slice(-3)).toMatchObject([
    { label: 'Closing balance', amount: 213_900 },
    { label: 'of which transfers in transit', amount: 243_900 },
    { label: 'of which held, and carried into later payouts', amount: -30_000 },
  ]);
  expect((await statementsOf(await merchant.cashier(1)))[0]).toMatchObject({
    held: 0,
    days: [{ grossSuccess: 250_000 }],
  });
  expect(await differences()).toEqual([]);
});

test('a statement never changes: what is learned later is booked in the open month', async () => {
  const [first, second, third] = comingMonths(sandbox);
  const merchant = await merchantOn(addDays(first.to, -3), {
    branchNames: ['Quận 1'],
    price: { vatPercent: 10 },
  });
  const payment = await merchant.pay();
  await closeAndWork();
  const [returned] = await transfersOf(merchant);
  await pay(returned, { bankRef: 'FT-RETURNED' });
  await merchant.pay({ amount: 250_000 });
  await closeAndWork();
  const [learnedLate] = await transfersOf(merchant);
  await closeUpTo(second.from);
  const [issued] = await statementsOf(merchant.admin);

  await pay(learnedLate, { bankRef: 'FT-LATE', paidOn: first.to });
  await giveBack(returned);
  // No payout of that day was final, so it keeps its day.
  await merchant.pay({ amount: 100_000, createdAt: vietnamInstant(first.to, '12:00:00') });
  await sandbox.provider.post(
    `/provider/payments/${payment.gatewayRef}/corrections`,
    { amount: 250_000, reason: 'Sai số tiền' },
    { 'idempotency-key': payment.id },
  );
  await merchant.admin.call('PATCH', `/branches/${merchant.branches[0].id}`, { name: 'Tên mới' });
  await closeUpTo(third.from);

  const [again, next] = await statementsOf(merchant.admin);
  expect(again).toEqual(issued);
  expect(next).toMatchObject({
    ...{ openingBalance: 243_900, netPayable: 96_900, adjustments: -245_000, paid: 243_900 - 488_900 },
    ...{
      closingBalance: 340_800,
      restatedFees: -5000,
      restatedVat: 555 - 1009,
      earlierPayoutsFrom: first.to,
    },
    parts: [{ name: 'Tên mới' }],
    adjustmentItems: [{ kind: 'correction', gatewayRef: payment.gatewayRef }],
    transfers: [
      { movement: 'paid', day: first.to, bankRef: 'FT-LATE' },
      { movement: 'returned', day: second.from, amount: -488_900, returnReason: 'The account is closed' },
    ],
  });
  expect(await between(merchant, second)).toMatchObject({ closingBalance: 340_800 });
  expect(await differences()).toEqual([]);
});

test('a branch has its share of an aggregate, also of one that needed no transfer', async () => {
  const [first, second] = comingMonths(sandbox);
  const merchant = await merchantOn(first.from, { payoutMode: 'hq_aggregate' });
  const [head, other] = merchant.branches;
  const cashier = await merchant.cashier(1);
  await merchant.pay();
  await adjust(other, -488_900);
  await closeUpTo();
  await merchant.pay();
  await merchant.pay({ amount: 250_000, mid: other.mid });
  await closeAndWork();
  await pay((await transfersOf(merchant))[0]);
  await closeUpTo(second.from);

  const [whole] = await statementsOf(merchant.admin);
  expect(whole.parts).toMatchObject([
    { paid: 977_800, closingBalance: 0 },
    { paid: -245_000, closingBalance: 0 },
  ]);
  expect(whole.transfers).toMatchObject([{ amount: 732_800, branchId: null, bankAccountMasked: '****7650' }]);
  const [part] = await statementsOf(cashier);
  expect(part).toMatchObject({
    ...{ partOf: other.mid, grossSuccess: 250_000, parts: [{ branchId: other.id }] },
    transfers: [
      { movement: 'offset', amount: -488_900 },
      { movement: 'paid', amount: 243_900, bankAccountMasked: null },
    ],
  });
  expect(JSON.stringify(part)).not.toContain(head.id);
  expect(await between(merchant, first, other.id)).toMatchObject({ paid: -245_000, closingBalance: 0 });
  expect(await differences()).toEqual([]);
});

test('missed months are issued in order, and one with no activity and no balance is passed over', async () => {
  const [first, second, third, fourth] = comingMonths(sandbox);
  const [settled, owed, idle] = [
    await merchantOn(first.from),
    await merchantOn(first.from),
    await merchantOn(first.from),
  ];
  for (const merchant of [settled, owed]) await merchant.pay();
  await closeAndWork();
  await pay((await transfersOf(settled))[0]);
  await goTo(third.from);
  await settled.pay();
  await closeUpTo(fourth.from);
  await sandbox.run('close-day');

  const outline = async ({ admin }) =>
    (await statementsOf(admin)).map(({ number, month, closingBalance }) => [number, month, closingBalance]);
  expect(await outline(settled)).toEqual([
    [1, first.month, 0],
    [2, third.month, 488_900],
  ]);
  expect(await outline(owed)).toEqual(
    [first, second, third].map(({ month }, index) => [index + 1, month, 488_900]),
  );
  expect(await outline(idle)).toEqual([]);
  expect(await owed.admin.list('/statements', { limit: 1 })).toHaveLength(3);
  expect(await differences()).toEqual([]);
});
