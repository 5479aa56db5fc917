import { addDays } from '@merchant-payments/core';
import { expect, test } from 'vitest';
import { createMerchant, PASSWORD } from '../support/merchant';
import { download, makeFile } from '../support/recon-files';
import { randomName, useSandbox } from '../support/sandbox';
import { visitorOf } from './helpers';

const sandbox = useSandbox();
const { newSession } = visitorOf(sandbox);

const actionsIn = async (person, query = {}) =>
  (await person.list('/activity', query)).map(({ action }) => action);

test('the log, refunds, approvals and files keep the names and emails that people had at the time', async () => {
  const merchant = await createMerchant(sandbox);
  const { admin } = merchant;
  const cashier = await merchant.cashier(0, true);
  const approver = await merchant.invite({ role: 'hq_admin', name: 'Lan' });
  const rename = (user, change) => admin.call('PATCH', `/users/${user.id}`, change);
  const approval = (await cashier.askForApproval(await merchant.pay(), 1000)).body;
  await approver.post(`/refund-approvals/${approval.id}/approve`, { password: PASSWORD });
  await rename(cashier, { name: 'Mai' });
  await cashier.requestRefund(await merchant.pay(), 2000);
  await sandbox.run('bank-calls');
  const email = `${randomName()}@example.com`;
  await rename(cashier, { email });
  await rename(cashier, { name: 'Hoa' });
  await rename(approver, { name: 'Cúc' });

  expect(await admin.list('/activity', { group: 'refunds', userId: cashier.id })).toMatchObject([
    { userName: 'Mai', userEmail: cashier.email },
    { userName: 'Lan', userEmail: approver.email, details: { requestedByName: 'Thu ngân' } },
    { userName: 'Thu ngân', userEmail: cashier.email },
  ]);
  expect(await admin.list('/refunds')).toMatchObject([
    { requestedByName: 'Mai', approvedByName: null },
    { requestedByName: 'Thu ngân', approvedByName: 'Lan' },
  ]);
  expect(await admin.list('/refund-approvals')).toMatchObject([
    { requestedByName: 'Thu ngân', decidedByName: 'Lan' },
  ]);
  expect((await admin.get('/refunds/totals')).requesters).toMatchObject([
    { name: 'Thu ngân → Mai', count: 2 },
  ]);
  const file = String(await download(await makeFile(admin)));
  expect([file.includes(cashier.email), file.includes(email)]).toEqual([true, false]);
});

test('an accountant reads the entries about money, of their own branch if they have one', async () => {
  const merchant = await createMerchant(sandbox);
  const { admin, branches } = merchant;
  const accountant = await merchant.invite({ role: 'accountant' });
  const ofBranch = await merchant.invite({ role: 'accountant', branchId: branches[1].id });
  await admin.requestRefund(await merchant.pay(), 1000);
  await admin.requestRefund(await merchant.pay({ mid: branches[1].mid }), 2000);
  await admin.call('PUT', '/unit/payout-mode', { mode: 'hq_aggregate' });

  expect(await actionsIn(accountant)).toEqual([
    'payout_mode_changed',
    'refund_requested',
    'refund_requested',
  ]);
  expect(await ofBranch.list('/activity')).toMatchObject([{ details: { amount: 2000 } }]);
  for (const group of ['sign_ins', 'users'])
    expect((await accountant.send('GET', `/activity?group=${group}`)).status).toBe(403);
});

test('the log is filtered by days in Vietnam, and tells signing another device out from signing out', async () => {
  const { admin } = await createMerchant(sandbox);
  const day = addDays(sandbox.today, 1);
  await sandbox.setClock(`${day}T23:40:00+07:00`);
  const other = await newSession(admin);
  await admin.post(`/me/sessions/${other.sessionId}/sign-out`, { password: PASSWORD });
  await sandbox.setClock(`${addDays(day, 1)}T00:00:00+07:00`);
  expect(await actionsIn(admin, { from: day, to: day })).toEqual([
    'device_signed_out',
    'signed_in',
    'signed_in',
  ]);
  expect(await actionsIn(admin, { from: addDays(day, 1) })).toEqual(['signed_in']);
});
