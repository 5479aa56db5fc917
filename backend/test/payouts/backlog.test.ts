import { addDays, daysOf, lastDays } from '@merchant-payments/core';
import { expect, test } from 'vitest';
import { useSandboxWithBank } from '../support/bank';
import { createMerchant } from '../support/merchant';
import { csvRecords, download, exportList, total } from '../support/recon-files';

const { sandbox } = useSandboxWithBank();

test('a backlog of several steps closes with the figures that it showed while it was open', async () => {
  const branchNames = Array.from({ length: 12 }, (_, index) => `Chi nhánh ${index}`);
  const [chain, shop] = [await createMerchant(sandbox, { branchNames }), await createMerchant(sandbox)];
  const year = lastDays(366, addDays(sandbox.today, -2));
  // A payment of 500 costs more than it brings, so balances are held and carried across the steps.
  const reports = daysOf(year).flatMap((day, dayIndex) =>
    chain.branches.map(({ mid }, index) =>
      chain.report({
        mid,
        amount: dayIndex % (index + 2) === 0 ? 9000 : 500,
        createdAt: `${day}T12:00:00+07:00`,
      }),
    ),
  );
  while (reports.length > 0) await sandbox.report(...reports.splice(0, 1000));
  await shop.pay({ createdAt: `${year.to}T12:00:00+07:00` });
  const figures = async () => {
    const { items } = await chain.admin.get('/settlements', { ...year, limit: 200 });
    const ofBranch = await chain.admin.list('/settlements', {
      ...year,
      scope: chain.branches[11].id,
      limit: 200,
    });
    const payouts = [...items, ...ofBranch].map(({ id, amountDue, carriedIn, status }) => ({
      id,
      amountDue,
      carriedIn,
      status,
    }));
    const totals = await chain.admin.get('/settlements/totals', year);
    const file = csvRecords(await download(await exportList(chain.admin, 'payouts', year)));
    const exported = file.map(({ date, mid, amount_due, status }) => ({ date, mid, amount_due, status }));
    return { payouts, totals, exported, statement: await chain.admin.get('/settlements/statement', year) };
  };

  const open = await figures();
  expect(open.payouts).toHaveLength(200 + 366);
  expect(open.statement.heldCount).toBeGreaterThan(1000);
  expect(open.totals).toEqual({
    count: open.exported.length,
    heldCount: open.statement.heldCount,
    amountDue: total(open.exported, 'amount_due'),
  });
  expect(open.exported).toHaveLength(12 * 366);
  await sandbox.run('close-day');
  expect(await figures()).toEqual(open);
  expect(await sandbox.sql('select from open_lines')).toEqual([]);
  expect((await sandbox.provider.post('/provider/verify')).differences).toEqual([]);
});
