import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { addDays } from '@merchant-payments/core';
import { afterAll, expect, test } from 'vitest';
import { outputOf, runCommand } from '../support/command';
import { useFolder } from '../support/folder';
import { createMerchant } from '../support/merchant';
import { useSandbox } from '../support/sandbox';
import { paidRow, payingIn } from '../support/transfers';

const sandbox = useSandbox();
const folder = useFolder();
const { closeAndWork, transfersOf, giveBack, differences } = payingIn(sandbox);
const send = (rows, options = {}) =>
  sandbox.provider.send('POST', '/provider/transfer-results', { rows, ...options });
const statuses = async ({ id }) =>
  (await sandbox.provider.list('/provider/transfers', { unitId: id })).map(({ status }) => status).toSorted();

async function owedToThreeBranches() {
  const merchant = await createMerchant(sandbox, { branchNames: ['A', 'B', 'C'] });
  for (const { mid } of merchant.branches) await merchant.pay({ mid });
  await closeAndWork();
  return merchant;
}

afterAll(async () => expect(await differences()).toEqual([]));

test('one wrong row records nothing, and each is named with its cause', async () => {
  const merchant = await owedToThreeBranches();
  const [good, row] = (await transfersOf(merchant)).map((transfer, index) =>
    paidRow(transfer, sandbox.today, index + 2),
  );
  const paidAs = (fields) => ({ ...row, result: { ...row.result, ...fields } });
  const cases = [
    [[{ ...row, amount: 1000 }], 'amount_differs'],
    [[{ ...row, bankAccount: '1902000011112222' }], 'account_differs'],
    [[{ ...row, bankAccount: row.bankAccount.slice(2) }], 'dropped its leading zeros'],
    [[{ ...row, memo: 'Luong thang 1' }], 'no_code'],
    [[{ ...row, memo: 'MP000000000000' }], 'unknown_transfer'],
    [[paidAs({ paidOn: addDays(sandbox.today, 1) })], 'has not come yet'],
    [[row, { ...paidAs({ bankRef: 'FT2' }), row: 9 }], 'Row 3 says something else'],
  ];
  for (const [rows, cause] of cases) {
    const reply = await send([good, ...rows]);
    expect(reply.body.error).toMatchObject({ code: 'results_refused', wrongRows: 1 });
    expect(reply.text).toContain(cause);
  }
  expect((await send([good, row], { dryRun: true })).body).toMatchObject({ paid: 2, stillInTransit: 1 });
  expect(await statuses(merchant)).toEqual(['in_transit', 'in_transit', 'in_transit']);
});

test('an old file changes nothing, and never makes a paid transfer due again', async () => {
  const merchant = await owedToThreeBranches();
  const transfers = await transfersOf(merchant);
  const rows = transfers.map((transfer) => paidRow(transfer, sandbox.today));
  const replies = await Promise.all([send(rows), send([...rows, rows[0]])]);
  expect(replies.map(({ body }) => body.paid).toSorted()).toEqual([0, 3]);
  await giveBack(transfers[0]);
  expect((await send(rows)).body).toMatchObject({ paid: 0, unchanged: 3 });
  const failed = { ...rows[1], result: { status: 'returned', reason: 'Thất bại' } };
  expect((await send([failed])).text).toContain('on record as paid');
  expect(await statuses(merchant)).toEqual(['paid', 'paid', 'returned']);
});

test('an operator pays a day by commands, from the run to the bank’s results', async () => {
  const settings = { PUBLIC_URL: sandbox.url, PROVIDER_KEY: sandbox.providerKey };
  const output = (line, ...rest) => outputOf(settings, ...line.split(' '), ...rest);
  const refusal = async (line) => (await runCommand(settings, ...line.split(' '))).stderr;
  const merchant = await owedToThreeBranches();
  const started = await output(`payout-runs start --unit ${merchant.id}`);
  expect(started).toContain('3 transfers, 1,466,700');
  const take = `payout-runs file ${/Run (\S+):/.exec(started)[1]} --out ${join(folder.path, 'run')}`;
  await output(`${take}.csv`);
  expect(await refusal(`${take}.csv`)).toContain('exists');
  expect(await refusal(`${take}-2.csv`)).toContain('pays twice');

  const [header, ...ordered] = readFileSync(join(folder.path, 'run.csv'), 'utf8').trimEnd().split('\r\n');
  const results = (...endings) =>
    folder.write(
      'results.csv',
      `${header},status,bank_ref,reason`,
      ...ordered.map((row, index) => `${row},${endings[index]}`),
    );
  const load = (...endings) => `import transfers ${results(...endings)} --paid-on ${sandbox.today}`;
  expect(await output(load('Thành công,0042,', 'Thất bại,0043,Sai số tài khoản', 'Đang xử lý,,'))).toMatch(
    /1 paid \(488,900 ₫\), 1 returned, 1 unchanged\nStill in transit in the same runs: 1/,
  );
  expect(await refusal(load('paid,0099,', 'paid,0043,', 'paid,0044,'))).toMatch(
    /Nothing was recorded.*\nRow 2: .*by 0042.*\nRow 3: The transfer was returned/,
  );

  const [{ id }] = JSON.parse(
    await output(`transfers list --unit ${merchant.id} --status in_transit --json`),
  );
  await output(`transfers paid ${id} --bank-ref 0440 --amount 488.900 --paid-on ${sandbox.today}`);
  await output(`transfers correct-reference ${id} --bank-ref 0044 --reason`, 'Gõ nhầm');
  const dayBefore = addDays(sandbox.today, -1);
  expect(
    await output(`transfers correct-paid-on ${id} --paid-on ${dayBefore} --reason`, 'Gõ nhầm'),
  ).toContain(`paid on ${dayBefore}`);
  await output(`transfers returned ${id} --reason`, 'Tài khoản đã đóng');
  expect(await output('payout-runs list --limit 1')).toMatch(/1,466,700 +0 +1 +2$/m);
  expect(await output(`payout-runs start --unit ${merchant.id}`)).toContain('2 transfers, 977,800');

  await output('calendar set 2043-02-21 working');
  await output('calendar confirm-tet --from 2043-02-07 --to 2043-02-16');
  expect(await output('calendar show --from 2043-02-14 --to 2043-02-28')).toContain(
    '2043-02-16  off (tet)\n2043-02-21  working (provider)',
  );
});
