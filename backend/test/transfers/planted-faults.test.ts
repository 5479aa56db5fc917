import { addDays } from '@merchant-payments/core';
import { beforeAll, expect, test } from 'vitest';
import { createMerchant } from '../support/merchant';
import { useSandbox } from '../support/sandbox';
import { tamper } from '../support/tamper';
import { paidRow, payingIn } from '../support/transfers';

const sandbox = useSandbox();
const { closeAndWork, transfersOf, pay, giveBack, correctPaidOn, differences } = payingIn(sandbox);

// A transfer that was returned, the one that replaced it with its reference and day corrected, and one that was restored.
beforeAll(async () => {
  const merchant = await createMerchant(sandbox, { mids: ['DANANG0001', 'DANANG0002'] });
  await merchant.pay();
  await merchant.pay({ mid: 'DANANG0002', amount: 100_000 });
  const day = sandbox.today.replace(/..(..)-(..)-(..)/, '$3$2$1');
  await closeAndWork();
  const lost = {
    memo: `MP0123456789AB QT CN DANANG0002 TU ${day} DEN ${day}`,
    amount: 90_000,
    bankAccount: '007100',
  };
  await sandbox.provider.post('/provider/transfer-results', {
    rows: [paidRow(lost, sandbox.today)],
    restore: true,
  });
  await giveBack((await transfersOf(merchant))[0]);
  const [transfer] = await transfersOf(merchant);
  await pay(transfer);
  await sandbox.provider.post(`/provider/transfers/${transfer.id}/reference`, {
    bankRef: 'FT2',
    reason: 'Gõ nhầm',
  });
  await correctPaidOn(transfer, addDays(sandbox.today, -1));
});

const branch = (number) => `(select id from branches where mid = 'DANANG000${number}')`;

test.each([
  [
    `update transfers set amount = $1 where bank_ref = 'FT2'`,
    1000,
    488_900,
    /is for 1000, but its payouts add up to 488900/,
  ],
  [
    `update transfers set branch_id = $1 where bank_ref = 'FT2'`,
    branch(2),
    branch(1),
    /is not due to its payee/,
  ],
  [
    'update transfers set (returned_at, return_reason) = $1 where bank_ref is null',
    '(null, null)',
    `(now(), 'Closed')`,
    /is in 2 live transfers/,
  ],
  [
    `update payouts set bank_ref = $1 where amount_due = 488900`,
    `'FT9'`,
    `'FT2'`,
    /by FT9, but its live transfer is .* by FT2/,
  ],
  [
    'update reference_corrections set new_ref = $1',
    `'FT9'`,
    `'FT2'`,
    /has the reference FT2, but it was last corrected to FT9/,
  ],
  [
    'update paid_on_corrections set new_day = new_day + $1',
    1,
    -1,
    /has the day paid .* but it was last corrected to/,
  ],
  [
    'update transfers set sent_amount = $1 where sent_amount is not null',
    80_000,
    90_000,
    /sent 80000 for payouts of 96900, but the difference is booked as 6900/,
  ],
])('verify names the fault of: %s', async (change, wrong, right, finding) => {
  await tamper(sandbox, change.replace('$1', wrong));
  const found = await differences();
  await tamper(sandbox, change.replace('$1', right));
  expect(found.join('\n')).toMatch(finding);
  expect(await differences()).toEqual([]);
});

test.each([
  [`update transfers set bank_account = '123456'`, 'the rest of it is frozen'],
  ['update transfers set returned_at = null, return_reason = null', 'returned once'],
  ['update transfers set paid_on = paid_on - 1', 'paid once'],
  ['delete from transfer_payouts', 'never changes'],
  [
    'update payouts set (transfer_id, paid_at, paid_on, bank_ref) = (null, null, null, null)',
    'its live transfer',
  ],
])('the database refuses: %s', async (change, reason) => {
  await expect(sandbox.sql(change)).rejects.toThrow(reason);
});
