import { randomUUID } from 'node:crypto';
import { addDays } from '@merchant-payments/core';
import { afterAll, expect, test } from 'vitest';
import { createMerchant } from '../support/merchant';
import { useSandbox } from '../support/sandbox';
import { payingIn } from '../support/transfers';

const sandbox = useSandbox();
const { closeAndWork, startRun, transfersOf, pay, giveBack, correctPaidOn, adjust, differences } =
  payingIn(sandbox);
const changeBranch = (branch, changes) =>
  sandbox.provider.call('PATCH', `/provider/branches/${branch.id}`, changes);
const payByHand = (id, bankRef) =>
  sandbox.provider.send('POST', `/provider/settlements/${id}/paid`, { bankRef });
const mailTo = async ({ email }) => (await sandbox.provider.get('/sandbox/mail', { to: email })).items;

/** A unit with 488,900 due to each of some branches. */
async function owed(branchCount = 1, options = {}) {
  const merchant = await createMerchant(sandbox, options);
  for (const { mid } of merchant.branches.slice(0, branchCount)) await merchant.pay({ mid });
  await closeAndWork();
  return merchant;
}

afterAll(async () => expect(await differences()).toEqual([]));

test('operators who start runs at one moment, or mark by hand, share no payout', async () => {
  const merchant = await owed(2);
  const [{ id }] = await merchant.admin.list('/settlements');
  const [byHand, ...runs] = await Promise.all([
    payByHand(id, 'FT1'),
    ...[1, 2, 3].map(() => transfersOf(merchant)),
  ]);
  expect(runs.flat()).toHaveLength(byHand.status === 200 ? 1 : 2);
  const transfers = await sandbox.provider.list('/provider/transfers', { unitId: merchant.id });
  expect(new Set(transfers.flatMap(({ settlementIds }) => settlementIds)).size).toBe(2);
  expect(transfers).toHaveLength(2);
});

test('a key gives its run again, and a run’s file is handed out once', async () => {
  const merchant = await owed(2, { mids: ['sen-viet_01'] });
  await changeBranch(merchant.branches[0], { bankName: 'Vietcombank', accountHolder: '=CTY SEN, VIET' });
  const key = randomUUID();
  const [run, same] = await Promise.all([startRun(merchant, key), startRun(merchant, key)]);
  expect(same).toEqual(run);
  const other = await sandbox.provider.send('POST', '/provider/payout-runs', {}, { 'idempotency-key': key });
  expect(other.code).toBe('idempotency_key_reused');

  const [first, second] = merchant.branches.map(({ id }) =>
    run.transfers.find(({ branchId }) => branchId === id),
  );
  expect(first.memo).toMatch(/^MP[0-9A-F]{12} QT CN SENVIET01 TU (\d{6}) DEN \1$/);
  const take = (body = {}) => sandbox.provider.send('POST', `/provider/payout-runs/${run.id}/file`, body);
  const replies = await Promise.all([take(), take()]);
  expect(replies.map(({ code }) => code).toSorted()).toEqual(['file_already_taken', undefined]);
  await pay(second);
  expect((await take({ again: true })).text).toBe(
    `bank,account,holder,amount,memo\r\nVietcombank,0071000987650,"'=CTY SEN, VIET",488900,${first.memo}\r\n`,
  );
  expect((await sandbox.provider.get('/provider/payout-runs')).items[0]).toMatchObject({
    ...{ id: run.id, amount: 977_800, counts: { in_transit: 1, paid: 1, returned: 0 } },
  });
});

test('a transfer is paid once, for its own amount, on a day that can be true', async () => {
  const merchant = await owed();
  const [transfer] = await transfersOf(merchant);
  expect((await payByHand(transfer.settlementIds[0], 'FT1')).status).toBe(409);
  expect((await pay(transfer, { amount: 1000 })).code).toBe('amount_differs');
  for (const days of [1, -2])
    expect((await pay(transfer, { paidOn: addDays(sandbox.today, days) })).status).toBe(400);
  for (let times = 0; times < 2; times++)
    expect((await pay(transfer)).body).toMatchObject({ status: 'paid', bankRef: 'FT1' });
  expect((await pay(transfer, { bankRef: 'FT2' })).code).toBe('transfer_already_paid');
  expect(await merchant.admin.list('/settlements')).toMatchObject([
    { status: 'paid', bankRef: 'FT1', paidOn: sandbox.today, transferId: transfer.id },
  ]);
});

test('a mistyped reference is corrected everywhere, on record', async () => {
  const merchant = await owed();
  const [transfer] = await transfersOf(merchant);
  const correct = () =>
    sandbox.provider.send('POST', `/provider/transfers/${transfer.id}/reference`, {
      bankRef: 'FT77',
      reason: 'Gõ nhầm',
    });
  expect((await correct()).code).toBe('transfer_not_paid');
  await pay(transfer);
  for (let times = 0; times < 2; times++) await correct();
  expect((await pay(transfer)).body.bankRef).toBe('FT77');
  expect(await merchant.admin.get(`/transfers/${transfer.id}`)).toMatchObject({
    bankRef: 'FT77',
    correctedReferences: [{ oldRef: 'FT1', newRef: 'FT77', reason: 'Gõ nhầm' }],
    settlements: [{ bankRef: 'FT77' }],
  });
  const [{ id }] = await merchant.admin.list('/transactions');
  expect((await merchant.admin.get(`/transactions/${id}`)).payoutBankRef).toBe('FT77');
});

test('a wrong day paid is corrected everywhere, on record, and only to a day that can be true', async () => {
  const merchant = await owed();
  const [transfer] = await transfersOf(merchant);
  const [wrong, right] = [sandbox.today, addDays(sandbox.today, -1)];
  expect((await correctPaidOn(transfer, right)).code).toBe('transfer_not_paid');
  await pay(transfer);
  for (const days of [1, -2]) expect((await correctPaidOn(transfer, addDays(wrong, days))).status).toBe(400);
  for (let times = 0; times < 2; times++) await correctPaidOn(transfer, right);
  expect((await pay(transfer, { paidOn: wrong })).body.paidOn).toBe(right);
  expect(await merchant.admin.get(`/transfers/${transfer.id}`)).toMatchObject({
    ...{ day: right, paidOn: right, settlements: [{ paidOn: right }] },
    correctedPaidOn: [{ oldDay: wrong, newDay: right, reason: 'Gõ nhầm ngày' }],
  });
  expect((await merchant.admin.get('/settlements/statement', { from: right, to: right })).paid).toBe(
    transfer.amount,
  );

  await giveBack(transfer);
  await sandbox.nextDay();
  expect((await correctPaidOn(transfer, sandbox.today)).text).toContain('when the transfer was returned');
});

test.each(['before', 'after'])('a transfer returned %s it was paid is due again, once', async (when) => {
  const merchant = await owed();
  const [first] = await transfersOf(merchant);
  const payout = () => merchant.admin.get(`/settlements/${first.settlementIds[0]}`);
  await changeBranch(merchant.branches[0], { bankAccount: '1902000011112222' });
  if (when === 'after') await pay(first);
  expect((await payout()).bankAccountMasked).toBe('****7650');
  await giveBack(first);
  expect((await pay(first)).code).toBe(when === 'before' ? 'transfer_returned' : undefined);
  expect(await payout()).toMatchObject({
    ...{ status: 'expected', bankRef: null, paidAt: null, bankAccountMasked: '****2222' },
    returnedTransfers: [{ id: first.id, returnReason: 'The account is closed' }],
  });

  const [second] = await transfersOf(merchant);
  expect(second).toMatchObject({ amount: 488_900, bankAccount: '1902000011112222' });
  await pay(second, { bankRef: 'FT2' });
  expect((await giveBack(first, 'Again')).body.returnReason).toBe('The account is closed');
  expect([await transfersOf(merchant), (await payout()).bankRef]).toEqual([[], 'FT2']);
});

test('a payout paid by hand has a transfer of its own, and an old request does not undo its return', async () => {
  const merchant = await owed();
  const [{ id }] = await merchant.admin.list('/settlements');
  const { transferId } = (await payByHand(id, 'FT1')).body;
  expect(await merchant.admin.list('/transfers')).toMatchObject([
    { id: transferId, status: 'paid', memo: null },
  ]);
  expect(await transfersOf(merchant)).toEqual([]);
  await giveBack({ id: transferId });
  expect((await payByHand(id, 'FT1')).text).toContain('FT1 was returned');
  expect((await payByHand(id, 'FT2')).body.status).toBe('paid');
});

test('a change of account is logged, and mailed only to admins who have accepted their invitation', async () => {
  const merchant = await createMerchant(sandbox);
  const [cashier, secondAdmin] = [await merchant.cashier(), await merchant.invite({ role: 'hq_admin' })];
  const invited = { email: `unaccepted-${merchant.id}@example.com`, name: 'Chưa nhận lời' };
  await sandbox.provider.post(`/provider/units/${merchant.id}/admins`, invited);
  for (let times = 0; times < 2; times++)
    await changeBranch(merchant.branches[1], { bankAccount: '1902000011112222', bankName: 'ACB' });
  for (const admin of [merchant.admin, secondAdmin]) {
    const mails = (await mailTo(admin)).filter(({ subject }) => subject.includes('bank account'));
    expect(mails).toMatchObject([
      { text: expect.stringContaining('New account: ACB · ****2222\nEarlier account: ****7651') },
    ]);
  }
  for (const other of [cashier, invited]) expect(await mailTo(other)).toHaveLength(1);
  const log = await merchant.admin.list('/activity', { group: 'settings' });
  expect(log).toMatchObject([
    { action: 'bank_account_changed', userId: null, details: { accountBefore: '****7651' } },
  ]);
});

test('aggregates need a head office: an admin is refused, and a run names what it cannot pay', async () => {
  const headless = async (payoutMode) => {
    const merchant = await createMerchant(sandbox, { branchNames: [], payoutMode });
    const fields = {
      unitId: merchant.id,
      mid: randomUUID().slice(0, 13),
      name: 'Huế',
      bankAccount: '0071000555666',
    };
    return { merchant, branch: await sandbox.provider.post('/provider/branches', fields) };
  };
  const { admin } = (await headless('per_branch')).merchant;
  expect((await admin.send('PUT', '/unit/payout-mode', { mode: 'hq_aggregate' })).code).toBe(
    'no_head_office',
  );

  const { merchant, branch } = await headless('hq_aggregate');
  await adjust(branch, 70_000);
  await closeAndWork();
  const { transfers, withoutAccount } = await startRun(merchant);
  expect([transfers, withoutAccount]).toMatchObject([[], [{ unitId: merchant.id, amountDue: 70_000 }]]);
  expect((await payByHand(withoutAccount[0].settlementId, 'FT1')).text).toContain('no account to pay');
  await changeBranch(branch, { isHeadOffice: true });
  expect(await startRun(merchant)).toMatchObject({
    transfers: [{ amount: 70_000, branchId: null, bankAccount: '0071000555666' }],
    withoutAccount: [],
  });
});

test('withdrawing a change of mode after midnight schedules nothing', async () => {
  const { admin } = await createMerchant(sandbox);
  const choose = (mode) => admin.send('PUT', '/unit/payout-mode', { mode, modeSeen: 'per_branch' });
  await choose('hq_aggregate');
  await sandbox.nextDay('00:00:05');
  expect((await choose('per_branch')).code).toBe('payout_mode_in_force');
  expect(await admin.get('/unit')).toMatchObject({ payoutMode: 'hq_aggregate', payoutModePending: null });
  await sandbox.nextDay();
});

test('a merchant finds transfers by reference, memo or amount, and a branch sees only its part', async () => {
  const merchant = await createMerchant(sandbox, {
    payoutMode: 'hq_aggregate',
    branchNames: ['A', 'B', 'C'],
  });
  await merchant.pay();
  await adjust(merchant.branches[1], -200_000);
  await closeAndWork();
  const [transfer] = await transfersOf(merchant);
  await pay(transfer, { bankRef: 'FT26_Ab%9' });
  const finds = async (person, q) => {
    const listed = await person.list('/transfers', { q });
    const { count, paid, inTransit } = await person.get('/transfers/totals', { q });
    expect([count, paid + inTransit]).toEqual([listed.length, listed[0]?.amount ?? 0]);
    return listed.length === 1;
  };
  const pasted = `MBVCB.123.${transfer.memo.toLowerCase().replace(' ', '')}.CT tu 001`;
  for (const q of [' 6_ab% ', transfer.memo.slice(4, 20), '288.900', '288,900 ₫', pasted, 'REM ft26_ab%9 CT'])
    expect(await finds(merchant.admin, q), q).toBe(true);
  for (const q of ['F%9', '288.901']) expect(await finds(merchant.admin, q), q).toBe(false);

  const [inDebt, uninvolved] = [await merchant.cashier(1), await merchant.cashier(2)];
  expect(await inDebt.get(`/transfers/${transfer.id}`)).toMatchObject({
    ...{ amount: -200_000, partOfAggregate: true, bankAccountMasked: null, accountHolder: null },
    settlements: [{ amountDue: -200_000 }],
  });
  expect(await finds(inDebt, '288.900')).toBe(false);
  for (const stranger of [uninvolved, (await createMerchant(sandbox)).admin]) {
    expect(await stranger.list('/transfers')).toEqual([]);
    expect((await stranger.send('GET', `/transfers/${transfer.id}`)).status).toBe(404);
  }
});
