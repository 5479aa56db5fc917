import { addDays, MINUTE_MS } from '@merchant-payments/core';
import { describe, expect, test } from 'vitest';
import { loadBankRows } from '../support/bank-files';
import { createMerchant } from '../support/merchant';
import { randomName, useSandbox, vietnamInstant } from '../support/sandbox';
import { charge, failure, openBooks, refundRow } from './books';

const sandbox = useSandbox();

const BANK_RECORDS = {
  none: () => [],
  success: (payment) => [charge(payment)],
  'another amount': (payment) => [charge(payment, 499_000)],
  twice: (payment) => [charge(payment), charge(payment)],
  failed: (payment) => [failure(payment)],
  'failed, then success': (payment) => [failure(payment), charge(payment)],
  'success and a whole refund': (payment) => [charge(payment), refundRow(payment, 500_000)],
  'success and a negative row': (payment) => [charge(payment), charge(payment, -500_000)],
  'a refund alone': (payment) => [refundRow(payment, 9_000_000)],
  'twice and a whole refund': (payment) => [charge(payment), charge(payment), refundRow(payment, 500_000)],
  'success and a part refund': (payment) => [charge(payment), refundRow(payment, 200_000)],
};

describe('the table of the rules', () => {
  const uncaptured = (status) => [
    [status, 'success', 'mismatched charged_at_bank'],
    [status, 'failed', 'matched'],
    [status, 'success and a whole refund', 'matched'],
    [status, 'success and a negative row', 'matched'],
    [status, 'success and a part refund', 'mismatched charged_at_bank'],
    [status, 'a refund alone', 'mismatched refund_uncharged'],
    [status, 'none', 'matched'],
  ];
  test.each([
    ['success', 'success', 'matched'],
    ['success', 'failed, then success', 'matched'],
    ['success', 'another amount', 'mismatched amount_differs'],
    ['success', 'twice', 'mismatched settled_repeatedly'],
    ['success', 'twice and a whole refund', 'matched'],
    ['success', 'failed', 'mismatched failed_at_bank'],
    ['success', 'none', 'mismatched payment_not_listed'],
    ['success', 'success and a negative row', 'mismatched refund_unpaired'],
    ...uncaptured('failed'),
    ...uncaptured('cancelled'),
    ['pending', 'success', 'unchecked'],
    ['pending', 'none', 'unchecked'],
  ])('ours %s, the bank’s %s: %s', async (ours, theirs, result) => {
    const books = await openBooks(sandbox);
    const fields =
      ours === 'cancelled' ? { status: 'pending', createdAt: sandbox.ago(20 * MINUTE_MS) } : { status: ours };
    const payment = await books.merchant.pay(fields);
    await sandbox.run('auto-cancel');
    expect(await books.resultOf(payment)).toBe('unchecked');
    await books.load(BANK_RECORDS[theirs](payment));
    expect(await books.resultOf(payment)).toBe(result);
    expect(await books.recon()).toMatchObject({
      matched: Number(result === 'matched'),
      unchecked: Number(result === 'unchecked'),
    });
  });

  test('a row without a payment goes to the unit with its MID, else to the provider alone', async () => {
    const books = await openBooks(sandbox);
    const [known, strange, failed, refunded] = Array.from({ length: 4 }, () => ({
      gatewayRef: randomName(),
    }));
    const [strangeMid, branch] = [randomName(), books.merchant.branches[1]];
    const createdAt = vietnamInstant(addDays(books.day, -3), '00:30:00');
    await books.load([
      { ...charge(known), mid: branch.mid, createdAt },
      { ...charge(strange), mid: strangeMid },
      failure(failed),
      refundRow(refunded, 7000),
    ]);
    const common = { kind: 'missing_in_unit', transactionId: null, unitAmount: null };
    expect((await books.open()).toSorted((a, b) => a.row - b.row)).toMatchObject([
      { ...common, ...known, branchId: branch.id, day: addDays(books.day, -3), bankAmount: 500_000, row: 2 },
      { ...common, ...refunded, cause: 'unknown_refund', day: books.day, bankAmount: 7000, row: 5 },
    ]);
    expect(await sandbox.provider.list('/provider/discrepancies')).toContainEqual(
      expect.objectContaining({ ...strange, unitId: null, mid: strangeMid }),
    );

    const newcomer = await createMerchant(sandbox, { mids: [strangeMid] });
    await books.check();
    expect(await newcomer.admin.list('/discrepancies')).toMatchObject([strange]);
  });
});

describe('what a file covers', () => {
  test('only its days, MID and methods, while its rows match on any day', async () => {
    const { merchant, ...books } = await openBooks(sandbox);
    const yesterday = vietnamInstant(addDays(books.day, -1), '23:59:59');
    const payments = [
      await merchant.pay({ method: 'ewallet' }),
      await merchant.pay({ method: 'card_intl' }),
      await merchant.pay({ mid: merchant.branches[1].mid }),
      await merchant.pay({ createdAt: yesterday }),
      await merchant.pay({ createdAt: yesterday }),
    ];
    await books.load([charge(payments[4])], { method: ['qr', 'ewallet'] });
    expect(await Promise.all(payments.map(books.resultOf))).toEqual([
      'mismatched payment_not_listed',
      'unchecked',
      'unchecked',
      'unchecked',
      'matched',
    ]);
  });

  test('"checked through" is a day on which the unit’s own payments were all checked', async () => {
    const { merchant, day, ...books } = await openBooks(sandbox);
    const through = async (scope = 'all') => (await books.recon({ scope })).checkedThrough;
    const payOn = (offset, fields = {}) =>
      merchant.pay({ createdAt: vietnamInstant(addDays(day, offset), '08:00:00'), ...fields });
    await books.load([], { from: addDays(day, -9) });
    expect(await through()).toBeNull();

    const [first, second] = [await payOn(-5), await payOn(-2, { method: 'ewallet' })];
    await books.load([charge(first)], { from: addDays(day, -5), to: addDays(day, 20), method: 'qr' });
    expect(await through()).toBe(addDays(day, -3));
    expect(await through(merchant.branches[1].id)).toBeNull();
    await books.load([charge(second)], { from: addDays(day, -2) });
    expect(await through()).toBe(day);
  });

  test('a payment that arrives or is decided after the file waits for the next check', async () => {
    const books = await openBooks(sandbox);
    const late = books.merchant.report();
    const pending = await books.merchant.pay({ status: 'pending' });
    await books.load([charge(late), charge(pending)]);
    const [arrived] = await sandbox.report(late, { ...pending, status: 'success' });
    const unlisted = await books.merchant.pay();
    const results = () => Promise.all([arrived, pending, unlisted].map(books.resultOf));
    expect(await results()).toEqual(['unchecked', 'unchecked', 'unchecked']);
    expect(await books.recon()).toMatchObject({ matched: 0, unchecked: 3, missing: 1 });
    await books.check();
    expect(await results()).toEqual(['matched', 'matched', 'mismatched payment_not_listed']);
    expect(await books.resolved()).toMatchObject([{ kind: 'missing_in_unit', resolution: 'bank_agrees' }]);
  });
});

describe('several files', () => {
  test('a later file with overlapping days replaces a row, until it is withdrawn', async () => {
    const books = await openBooks(sandbox);
    const [corrected, kept] = [await books.merchant.pay(), await books.merchant.pay()];
    const rows = [charge(corrected, 50_000), charge(kept)];
    await books.load(rows);
    await books.load(rows);
    expect(await books.recon()).toMatchObject({ matched: 1, mismatched: 1, resolved: 0 });
    const correction = await books.load([charge(corrected)], { from: addDays(books.day, -1), to: books.day });
    expect(await books.recon()).toMatchObject({ matched: 2, mismatched: 0, resolved: 1 });
    await books.withdraw(correction);
    expect(await books.resultOf(corrected)).toBe('mismatched amount_differs');
  });

  test('a payment settled on Monday and again on Tuesday is caught', async () => {
    const books = await openBooks(sandbox);
    const payment = await books.merchant.pay();
    await books.load([charge(payment)]);
    const tuesday = await books.load([charge(payment)], { from: addDays(books.day, 1), name: 'thứ ba.csv' });
    expect(await books.open()).toMatchObject([
      { kind: 'amount_mismatch', bankAmount: 1_000_000, bankFile: { id: tuesday.id, name: 'thứ ba.csv' } },
    ]);
  });

  test('withdrawing a file resolves what it raised and leaves its payments unchecked', async () => {
    const books = await openBooks(sandbox);
    const [listed] = [await books.merchant.pay(), await books.merchant.pay()];
    const file = await books.load([charge(listed), charge({ gatewayRef: randomName() })]);
    await books.withdraw(file);
    await books.withdraw(file);
    expect(await books.recon()).toMatchObject({ matched: 0, unchecked: 2, missing: 0, checkedThrough: null });
    expect((await books.resolved()).map((row) => row.resolution)).toEqual([
      'file_withdrawn',
      'file_withdrawn',
    ]);
    expect(await sandbox.provider.list('/provider/bank-files')).toContainEqual(
      expect.objectContaining({ id: file.id, status: 'withdrawn', rows: 2 }),
    );
  });

  test('a reference in every row of a large file is one discrepancy', async () => {
    const books = await openBooks(sandbox);
    const payment = await books.merchant.pay();
    await loadBankRows(sandbox, Array(50_000).fill(charge(payment)), { mid: payment.mid });
    await books.check();
    expect(await books.resultOf(payment)).toBe('mismatched settled_repeatedly');
  });
});

describe('refunds', () => {
  test('rows pair off one for one with succeeded refunds', async () => {
    const books = await openBooks(sandbox);
    const payment = await books.merchant.pay();
    await books.merchant.refund(payment, 100_000);
    const rows = [charge(payment), refundRow(payment, 100_000), refundRow(payment, 100_000)];
    await books.load(rows);
    await books.load(rows);
    expect(await books.open()).toMatchObject([{ cause: 'refund_unpaired', bankAmount: 100_000 }]);
    await books.merchant.refund(payment, 100_000);
    await books.check();
    expect(await books.resultOf(payment)).toBe('matched');
  });

  test('a refund is checked on its own day, and is missing only from a file that lists refunds', async () => {
    const books = await openBooks(sandbox);
    const oldDay = addDays(books.day, -100);
    const payment = await books.merchant.pay({ createdAt: vietnamInstant(oldDay, '10:00:00') });
    await books.load([charge(payment)], { from: oldDay });
    const { id } = await books.merchant.refund(payment, 200_000);
    const result = async () => {
      const { refunds, byDay } = await books.recon({ from: oldDay });
      const { checkStatus } = await books.admin.get(`/refunds/${id}`);
      expect(refunds).toEqual({ matched: 0, mismatched: 0, unchecked: 0, [checkStatus]: 1 });
      expect(byDay[0].state).toBe('clean');
      return `${checkStatus} ${byDay.at(-1).state}`;
    };
    expect(await result()).toBe('unchecked waiting');
    await books.load([]);
    expect(await result()).toBe('unchecked waiting');
    await books.load([], { refunds: true });
    expect(await result()).toBe('mismatched problems');
    expect(await books.resultOf(payment)).toBe('matched refund_not_listed');
    expect(await books.open()).toMatchObject([
      { kind: 'missing_in_bank', day: books.day, refundId: id, unitAmount: 200_000 },
    ]);
    await books.load([refundRow(payment, 200_000)], { from: addDays(books.day, 1) });
    expect(await result()).toBe('matched clean');
    expect(await books.resolved()).toMatchObject([{ resolution: 'bank_agrees' }]);
  });
});
