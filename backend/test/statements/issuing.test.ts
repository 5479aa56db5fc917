import { addDays } from '@merchant-payments/core';
import { expect, test } from 'vitest';
import { useSandbox } from '../support/sandbox';
import { comingMonths, statementsOf } from '../support/statements';
import { payingIn } from '../support/transfers';

const sandbox = useSandbox();
const { closeUpTo, closeAndWork, goTo, merchantOn, transfersOf, pay, correctPaidOn, differences } =
  payingIn(sandbox);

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
