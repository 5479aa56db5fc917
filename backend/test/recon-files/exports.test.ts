import { addDays } from '@merchant-payments/core';
import { beforeAll, expect, test } from 'vitest';
import { createMerchant } from '../support/merchant';
import { csvRecords, download, exportList, total, workbookRecords } from '../support/recon-files';
import { useSandbox } from '../support/sandbox';

const sandbox = useSandbox();
let merchant;
let period;
let firstPayout;

const exported = (list, filters, { person = merchant.admin, ...fields } = {}) =>
  exportList(person, list, filters, fields);

const rowsOf = async (...request) => csvRecords(await download(await exported(...request)));

beforeAll(async () => {
  merchant = await createMerchant(sandbox);
  const from = sandbox.today;
  const refunded = await merchant.pay({ orderId: 'Đơn 1', amount: 500_000 });
  const other = await merchant.pay({ orderId: '=Đơn, "2"', amount: 900_000, mid: merchant.branches[1].mid });
  await merchant.pay({ orderId: 'Đơn 3', amount: 70_000, status: 'failed', failureCode: '51' });
  await merchant.pay({ orderId: 'Khác', amount: 20_000 });
  await merchant.refund(refunded, 100_000);
  const rows = `reference,amount\n${refunded.gatewayRef},499000`;
  await sandbox.provider.post(
    `/provider/bank-files?from=${from}&to=${from}&mid=${refunded.mid}`,
    Buffer.from(rows),
  );
  await sandbox.nextDay();
  await sandbox.run('close-day');
  await sandbox.run('auto-check');
  // It is more than the day has taken, so the payout is held and the next one carries it.
  await merchant.refund(refunded, 50_000);
  await sandbox.nextDay();
  await sandbox.run('close-day');
  await merchant.pay({ orderId: 'Sau', amount: 500_000 });
  await merchant.admin.requestRefund(other, 30_000);
  period = { from, to: sandbox.today };
  firstPayout = (
    await merchant.admin.list('/settlements', { from, to: from, scope: merchant.branches[0].id })
  )[0];
});

test('payments are those of the search, in its order, and add up to the list’s sums', async () => {
  const filters = { ...period, q: 'don', sort: 'largest' };
  const rows = await rowsOf('transactions', filters);
  expect(rows.map((row) => row.order_id)).toEqual([`'=Đơn, "2"`, 'Đơn 1', 'Đơn 3']);
  const sums = { count: 3, gross: 1_400_000, fees: 30_200, notTaken: 70_000 };
  expect(await merchant.admin.get('/transactions/totals', filters)).toEqual({ sums });
  expect(['gross', 'fee', 'amount'].map((column) => total(rows, column))).toEqual([
    1_400_000, 30_200, 1_470_000,
  ]);
});

test('a workbook states its totals and filters in the user’s language, and is named after the list', async () => {
  const file = await exported(
    'transactions',
    { status: 'captured', min: '100000' },
    { format: 'xlsx', language: 'vi' },
  );
  expect(file).toMatchObject({
    list: 'transactions',
    fileName: `transactions_all_${period.from}_${period.to}.xlsx`,
  });
  const sheets = await workbookRecords(await download(file));
  expect(total(sheets['Giao dịch'], 'Doanh thu')).toBe(1_900_000);
  expect(sheets['Tổng hợp']).toContainEqual({ Mục: 'Doanh thu', 'Tổng cộng': 1_900_000 });
  expect(sheets['Tổng hợp']).toContainEqual({ Mục: 'Số dòng', 'Tổng cộng': 3 });
  expect(sheets['Thông tin']).toContainEqual({ Mục: 'Trạng thái', 'Nội dung': 'Đã thu, gồm cả đã hoàn' });
});

test('refunds add up to what is refunded and in progress', async () => {
  const rows = await rowsOf('refunds', {});
  expect([rows.length, total(rows, 'refunded'), total(rows, 'in_progress')]).toEqual([3, 150_000, 30_000]);
  expect(await rowsOf('refunds', { q: '50.000' })).toMatchObject([{ order_id: 'Đơn 1', amount: '50000' }]);
});

test('a held balance counts once in the payouts’ sum', async () => {
  const rows = await rowsOf('payouts', period);
  const amountDue = 488_900 + 880_900 + 18_500 + 488_900 - 150_000;
  expect(await merchant.admin.get('/settlements/totals', period)).toEqual({
    count: 4,
    heldCount: 1,
    amountDue,
  });
  expect([rows.length, total(rows, 'amount_due'), total(rows, 'held')]).toEqual([4, amountDue, -50_000]);
  expect(await rowsOf('payouts', { ...period, status: 'held' })).toHaveLength(1);
});

test('a payout’s items add up to it', async () => {
  const rows = await rowsOf('payout_items', { settlementId: firstPayout.id });
  expect([rows.length, total(rows, 'net')]).toEqual([3, firstPayout.amountDue]);
  const filters = { type: 'payment' };
  const payments = await rowsOf('payout_items', { settlementId: firstPayout.id, ...filters });
  const totals = await merchant.admin.get(`/settlements/${firstPayout.id}/items/totals`, filters);
  expect(totals).toEqual({
    count: 2,
    amount: 520_000,
    fee: total(payments, 'fee'),
    net: total(payments, 'net'),
  });
});

test('discrepancies are those of the filters, and add up to what is at stake', async () => {
  for (const [filters, count] of [
    [{ kind: 'amount_mismatch' }, 1],
    [{}, 2],
    [{ resolved: 'true' }, 0],
  ]) {
    const rows = await rowsOf('discrepancies', { ...period, ...filters });
    const totals = await merchant.admin.get('/discrepancies/totals', { ...period, ...filters });
    expect(rows).toHaveLength(count);
    expect(totals).toEqual({ count, amountAtStake: total(rows, 'at_stake') });
  }
});

test.each(['refunds', 'payouts', 'payout_items', 'discrepancies'])(
  'a workbook of %s has the rows that it counts',
  async (list) => {
    const filters = list === 'payout_items' ? { settlementId: firstPayout.id } : period;
    const [rows, totals] = Object.values(
      await workbookRecords(await download(await exported(list, filters, { format: 'xlsx' }))),
    );
    const [count, ...sums] = totals;
    expect(count).toEqual({ Field: 'Rows', Total: rows.length });
    for (const { Field, Total } of sums) expect([Field, total(rows, Field)]).toEqual([Field, Total]);
  },
);

test('a branch user exports their own branch, and no payout of another', async () => {
  const person = await merchant.cashier(1);
  expect(await rowsOf('transactions', {}, { person })).toMatchObject([{ amount: '900000' }]);
  const send = (listing, scope?) => person.send('POST', '/exports', { listing, scope, format: 'csv' });
  expect((await send({ list: 'payout_items', filters: { settlementId: firstPayout.id } })).status).toBe(404);
  expect((await send({ list: 'refunds', filters: {} }, merchant.branches[0].id)).status).toBe(404);
});

test('a filter that the list does not have is refused, and not passed over', async () => {
  const listing = { list: 'payouts', filters: { method: 'qr', from: addDays(sandbox.today, -1) } };
  const reply = await merchant.admin.send('POST', '/exports', { listing, format: 'csv' });
  expect([reply.status, reply.body.error.message]).toEqual([400, expect.stringContaining('method')]);
});
