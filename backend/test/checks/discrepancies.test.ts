import { addDays } from '@merchant-payments/core';
import { describe, expect, test, vi } from 'vitest';
import { loadBankRows } from '../support/bank-files';
import { createMerchant } from '../support/merchant';
import { useSandbox, vietnamInstant } from '../support/sandbox';
import { charge, failure, openBooks } from './books';

const sandbox = useSandbox();

describe('resolving with a note', () => {
  test('stands through reloads and withdrawals, until the facts change', async () => {
    const books = await openBooks(sandbox);
    const payment = await books.merchant.pay();
    const first = await books.load([charge(payment, 499_000)]);
    expect(await books.resolve((await books.open())[0])).toMatchObject({
      resolved: true,
      resolution: 'note',
      note: 'Đã hỏi ngân hàng',
      resolvedBy: { name: 'Quản trị viên' },
    });
    await books.withdraw(first);
    await books.load([charge(payment, 499_000)]);
    await books.merchant.refund(payment, 100_000);
    await books.check();
    expect(await books.resultOf(payment)).toBe('mismatched');
    await books.load([charge(payment, 400_000)]);
    expect(await books.recon()).toMatchObject({ mismatched: 1, mismatchedAmount: 100_000, resolved: 1 });
  });

  test('is for admins and accountants who see it, once', async () => {
    const { merchant, ...books } = await openBooks(sandbox);
    await merchant.pay();
    await books.load([]);
    const [{ id }] = await books.open();
    const resolve = (person, note = 'Đã rõ') => person.send('POST', `/discrepancies/${id}/resolve`, { note });
    const elsewhere = await merchant.invite({ role: 'accountant', branchId: merchant.branches[1].id });
    const accountant = await merchant.invite({ role: 'accountant' });
    expect((await resolve(await merchant.cashier())).status).toBe(403);
    for (const outsider of [elsewhere, (await createMerchant(sandbox)).admin]) {
      expect((await resolve(outsider)).status).toBe(404);
      expect((await outsider.send('GET', `/discrepancies/${id}`)).status).toBe(404);
      expect(await outsider.get('/discrepancies/open')).toMatchObject({ count: 0 });
    }
    expect((await resolve(accountant, '  ')).status).toBe(400);
    expect((await resolve(accountant)).status).toBe(200);
    expect((await resolve(accountant)).status).toBe(200);
    expect((await resolve(merchant.admin)).code).toBe('already_resolved');
    const log = await merchant.admin.list('/activity');
    expect(log.filter(({ action }) => action === 'discrepancy_resolved')).toHaveLength(1);
  });
});

describe('a gateway’s conflicting report', () => {
  async function conflicted() {
    const books = await openBooks(sandbox);
    const payment = await books.merchant.pay({ status: 'failed' });
    await sandbox.report({ ...payment, status: 'success' });
    await books.check();
    expect(await books.resultOf(payment)).toBe('unchecked gateway_conflict');
    return { ...books, payment };
  }

  test('resolves itself once the bank agrees with us', async () => {
    const { payment, ...books } = await conflicted();
    await books.load([failure(payment)]);
    expect(await books.resultOf(payment)).toBe('matched');
  });

  test('is the same discrepancy as the bank’s, and outlives the bank’s file', async () => {
    const { payment, ...books } = await conflicted();
    const file = await books.load([charge(payment)]);
    expect(await books.resultOf(payment)).toBe('mismatched charged_at_bank');
    await books.withdraw(file);
    expect(await books.resultOf(payment)).toBe('unchecked gateway_conflict');
    expect(await books.resolved()).toEqual([]);
  });

  test('is resolved along with the discrepancy that it joined', async () => {
    const books = await openBooks(sandbox);
    const payment = await books.merchant.pay({ status: 'failed' });
    await books.load([charge(payment)]);
    await sandbox.report({ ...payment, status: 'success' });
    await books.resolve((await books.open())[0]);
    await books.check();
    expect(await books.resultOf(payment)).toBe('mismatched');
  });
});

test('the period shows money at stake, and tells clean days from those that wait', async () => {
  const { merchant, day, ...books } = await openBooks(sandbox);
  const payOn = (offset, amount) =>
    merchant.pay({ amount, createdAt: vietnamInstant(addDays(day, offset), '08:00:00') });
  const [clean, short] = [await payOn(-2, 10_000), await payOn(-1, 20_000)];
  await payOn(-1, 40_000);
  await payOn(0, 80_000);
  await books.load([charge(clean, 10_000), charge(short, 19_000)], {
    from: addDays(day, -2),
    to: addDays(day, -1),
  });
  const recon = await books.recon({ from: addDays(day, -3), kind: 'missing_in_bank' });
  expect(recon).toMatchObject({
    matchedAmount: 10_000,
    mismatchedAmount: 1000,
    missingAmount: 40_000,
    uncheckedAmount: 80_000,
    openByKind: { amount_mismatch: 1, status_mismatch: 0, missing_in_bank: 1, missing_in_unit: 0 },
    checkedThrough: addDays(day, -1),
    lastRunAt: expect.any(String),
    discrepancies: { items: [{ kind: 'missing_in_bank', unitStatus: 'success', bankStatus: null }] },
  });
  expect(recon.byDay.map(({ state }) => state)).toEqual(['empty', 'clean', 'problems', 'waiting']);
  expect(await books.admin.get('/discrepancies/open')).toMatchObject({ count: 2, amountAtStake: 41_000 });
  expect(await books.admin.list('/discrepancies', { limit: 1 })).toHaveLength(2);
});

describe('with scheduled jobs', () => {
  const scheduled = useSandbox({ JOBS: 'scheduled' });

  test('the check runs by itself soon after a load or a withdrawal, and at night', async () => {
    const books = await openBooks(scheduled);
    const eventually = (counts) =>
      vi.waitFor(async () => expect(await books.recon()).toMatchObject(counts), {
        timeout: 60_000,
        interval: 200,
      });
    const file = await loadBankRows(scheduled, [charge(await books.merchant.pay())]);
    await eventually({ matched: 1 });
    await books.merchant.pay();
    await scheduled.nextDay('02:00:01');
    await eventually({ matched: 1, missing: 1 });
    await scheduled.provider.call('DELETE', `/provider/bank-files/${file.id}`);
    await eventually({ unchecked: 2, missing: 0 });
  });
});
