import { addDays } from '@merchant-payments/core';
import { expect, test } from 'vitest';
import { createMerchant } from '../support/merchant';
import { useSandbox } from '../support/sandbox';
import { comingMonths, statementsOf } from '../support/statements';
import { payingIn } from '../support/transfers';

const sandbox = useSandbox();
const { closeUpTo, closeAndWork, goTo, merchantOn, transfersOf, pay, correctPaidOn, differences } =
  payingIn(sandbox);

test('units with one tax code never share a statement’s number, whenever each begins', async () => {
  const [first, second, third] = comingMonths(sandbox);
  await goTo(first.to);
  const merchants = [];
  for (const taxCode of ['0300000001', '0300000001', '0300000001', '0300000002'])
    merchants.push(await createMerchant(sandbox, { taxCode }));
  const [latecomer, ...early] = merchants;
  for (const merchant of early) await merchant.pay();
  await closeUpTo(second.from);
  await latecomer.pay();
  await closeUpTo(third.from);

  const referencesOf = async ({ admin }) =>
    (await admin.list('/statements')).map(({ reference }) => reference);
  expect(await Promise.all(merchants.map(referencesOf))).toEqual([
    ['0300000001/3-0001'],
    ['0300000001-0002', '0300000001-0001'],
    ['0300000001/2-0002', '0300000001/2-0001'],
    ['0300000002-0002', '0300000002-0001'],
  ]);
});

test('a transfer whose day is corrected across the end of a month is paid on one statement', async () => {
  const [first, second, third] = comingMonths(sandbox);
  const merchant = await merchantOn(addDays(first.to, -1));
  await merchant.pay();
  await merchant.pay({ amount: 250_000, mid: merchant.branches[1].mid });
  await closeAndWork();
  const [statedLate, statedEarly] = (await transfersOf(merchant)).toSorted((a, b) => a.amount - b.amount);
  await pay(statedEarly);
  await goTo(second.from, '00:10:00');
  await pay(statedLate);
  await closeUpTo(second.from);
  const [issued] = await statementsOf(merchant.admin);

  await goTo(third.from, '00:10:00');
  expect((await correctPaidOn(statedLate, first.to)).status).toBe(200);
  expect((await correctPaidOn(statedEarly, third.from)).status).toBe(200);
  expect(await differences()).toEqual([]);
  await closeUpTo(third.from);
  const statements = await statementsOf(merchant.admin);
  expect(statements[0]).toEqual(issued);
  expect(statements).toMatchObject([
    { paid: 488_900, inTransit: 243_900, closingBalance: 243_900 },
    { paid: 243_900, inTransit: 0, closingBalance: 0, transfers: [{ movement: 'paid', day: first.to }] },
  ]);
  expect(await differences()).toEqual([]);
});
