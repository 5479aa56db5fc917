import { beforeAll, expect, test } from 'vitest';
import { createMerchant } from '../support/merchant';
import { useSandbox } from '../support/sandbox';

const sandbox = useSandbox();
const differences = async () => (await sandbox.provider.post('/provider/verify')).differences.join('\n');

beforeAll(async () => {
  const merchant = await createMerchant(sandbox, { mids: ['DANANG0001'] });
  await merchant.pay({ gatewayRef: 'CLOSED' });
  await sandbox.nextDay();
  await sandbox.run('close-day');
  await merchant.pay({ gatewayRef: 'OPEN' });
});

test.each([
  'update payouts set amount_due = amount_due + 1',
  'update payout_lines set fee_total = 0',
  'delete from payout_lines',
  `insert into payout_lines select payout_id, payout_lines.unit_id, day, branches.id, 1, 0, 0, 0, 0, null
    from payout_lines join branches on branches.id <> branch_id`,
])('the database refuses: %s', async (change) => {
  await expect(sandbox.sql(change)).rejects.toThrow('a final payout never changes');
});

test.each([
  ["update payments set fee = fee + $1 where gateway_ref = 'CLOSED'", 'Payment CLOSED has fee 11101'],
  [
    "update payments set amount = amount + $1 where gateway_ref = 'OPEN'",
    'differs from its items by -1 in gross_success',
  ],
  ['update daily_totals set failed_count = failed_count + $1', 'The totals of DANANG0001 for qr'],
  ['update method_totals set fees = fees + $1', 'differ from the daily totals that they sum'],
  ['update branch_totals set gross = gross + $1', 'differ from the daily totals that they sum'],
  ['update open_lines set refund_total = refund_total + $1', 'differ from its daily net by -1'],
])('verify names a row altered by hand: %s', async (change, finding) => {
  await sandbox.sql(change, [1]);
  expect(await differences()).toContain(finding);
  await sandbox.sql(change, [-1]);
  expect(await differences()).toBe('');
});
