import { randomBytes } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { useSandbox } from '../support/sandbox';
import { paidRow, payingIn } from '../support/transfers';

// Each unit stands for one in a restored database: its payments are in, and the bank has transfers that it lacks.
const sandbox = useSandbox();
const { goTo, closeUpTo, merchantOn, transfersOf, giveBack, differences } = payingIn(sandbox);

function lost(scope, { mid }, [first, last = first], amount) {
  const memo = `MP${randomBytes(6).toString('hex').toUpperCase()} QT ${scope} ${mid} TU ${first}0642 DEN ${last}0642`;
  return paidRow({ memo, amount, bankAccount: '0071000987650' }, sandbox.today);
}
const restore = (rows, options = {}) =>
  sandbox.provider.send('POST', '/provider/transfer-results', { rows, restore: true, ...options });
const payoutsOf = async ({ admin }) =>
  (await admin.list('/settlements'))
    .map(({ scope, amountDue, status }) => [scope, amountDue, status])
    .toReversed();

async function tradeUntil(merchant, days) {
  for (const day of days) {
    for (const { mid } of merchant.branches) await merchant.pay({ mid });
    await goTo(day);
  }
}

afterAll(async () => expect(await differences()).toEqual([]));

test('memos bring back a change of mode, so nothing that the bank paid is due again', async () => {
  const merchant = await merchantOn('2042-06-02');
  await tradeUntil(merchant, ['2042-06-03', '2042-06-04', '2042-06-05']);
  const [head, other] = merchant.branches;
  const rows = [
    lost('GOP', head, ['03', '04'], 1_955_600),
    lost('CN', head, ['02'], 488_900),
    { ...lost('CN', other, ['02'], 488_900), result: { status: 'in_transit' } },
  ];
  expect((await restore(rows, { restore: false })).text).toContain('unknown_transfer');
  expect((await restore(rows, { dryRun: true })).body.restored).toHaveLength(3);
  expect(await payoutsOf(merchant)).toHaveLength(6);

  expect((await restore(rows)).body.restored.map(({ difference }) => difference)).toEqual([0, 0, 0]);
  expect((await restore(rows)).body).toMatchObject({ restored: [], unchanged: 3 });
  expect((await payoutsOf(merchant)).toSorted()).toEqual([
    ['branch', 488_900, 'expected'],
    ['branch', 488_900, 'paid'],
    ['hq', 977_800, 'paid'],
    ['hq', 977_800, 'paid'],
  ]);
  expect(await transfersOf(merchant)).toEqual([]);
});

test('what the bank sent less than the payouts is owed today, unless the transfer comes back', async () => {
  const merchant = await merchantOn('2042-06-09', { branchNames: ['A'] });
  await tradeUntil(merchant, ['2042-06-10']);
  const { body } = await restore([lost('CN', merchant.branches[0], ['09'], 388_900)]);
  expect(body.restored).toMatchObject([{ amount: 388_900, difference: 100_000 }]);
  expect(await payoutsOf(merchant)).toEqual([
    ['branch', 488_900, 'paid'],
    ['branch', 100_000, 'expected'],
  ]);
  const [transfer] = await merchant.admin.list('/transfers', { q: '388900' });
  await giveBack(transfer);
  expect(await payoutsOf(merchant)).toEqual([
    ['branch', 488_900, 'expected'],
    ['branch', 0, 'expected'],
  ]);
});

test('a transfer that the books cannot hold refuses the file, with the remedy', async () => {
  const merchant = await merchantOn('2042-06-16', { branchNames: ['A'] });
  await merchant.pay();
  await closeUpTo();
  const [branch] = merchant.branches;
  const sound = lost('CN', branch, ['16'], 488_900);
  for (const [row, remedy] of [
    [lost('CN', { mid: 'NOTADDED01' }, ['16'], 1000), 'Add it again first'],
    [{ ...sound, memo: lost('CN', branch, ['16'], 1000).memo.slice(0, 30) }, 'cut short'],
    [lost('CN', branch, ['17'], 1000), 'has not closed'],
    [lost('GOP', branch, ['16'], 488_900), 'before any day is closed'],
    [lost('CN', branch, ['16'], 488_900), 'record it as returned first'],
  ])
    expect((await restore([sound, row])).text).toContain(remedy);
  expect(await merchant.admin.list('/transfers')).toEqual([]);
});
