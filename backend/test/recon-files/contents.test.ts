import { execFile, spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import fc from 'fast-check';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { csvLine } from '@/lib/spreadsheets/csv';
import { createMerchant } from '../support/merchant';
import { csvRecords, download, makeFile, total, workbookRecords } from '../support/recon-files';
import { useSandbox, vietnamInstant } from '../support/sandbox';

const sandbox = useSandbox();
const LONG_REFERENCE = '00123456789012345678';
const REASON = '@Khách trả hàng, "lỗi"\ndòng hai';
const asDate = (day) => new Date(`${day}T00:00:00Z`);
let merchant, days, period;

/** Day one is paid out. Day two holds a refund alone, so it is held. Day three takes that balance up. */
beforeAll(async () => {
  merchant = await createMerchant(sandbox, { price: { vatPercent: 10 } });
  await (await createMerchant(sandbox)).pay();
  days = [sandbox.today];
  const at = (time) => vietnamInstant(days[0], time);
  const first = await merchant.pay({
    gatewayRef: LONG_REFERENCE,
    orderId: '=1+1',
    createdAt: at('00:00:00'),
  });
  await merchant.pay({ status: 'failed', failureCode: '51', createdAt: at('07:00:00') });
  await merchant.pay({
    mid: merchant.branches[1].mid,
    orderId: 'Đơn hàng số 7',
    amount: 250_000,
    method: 'card_intl',
    createdAt: at('08:59:58.900'),
  });
  await sandbox.nextDay();
  days.push(sandbox.today);
  await sandbox.run('close-day');
  const [payout] = await merchant.admin.list('/settlements', { scope: merchant.branches[0].id });
  await sandbox.provider.post(`/provider/settlements/${payout.id}/paid`, { bankRef: 'FT26061' });
  await merchant.admin.requestRefund(first, 200_000, { reason: REASON });
  await sandbox.run('bank-calls');
  await merchant.refund(first, 11_111);
  await sandbox.nextDay();
  days.push(sandbox.today);
  await sandbox.run('close-day');
  await merchant.pay({ amount: 1_000_000, createdAt: sandbox.ago(5000) });
  await merchant.pay({ status: 'pending' });
  const bankFile = Buffer.from(`reference,amount\n${LONG_REFERENCE},500000\n`);
  await sandbox.provider.post(`/provider/bank-files?from=${days[0]}&to=${days[0]}&name=sao-ke.csv`, bankFile);
  await sandbox.run('auto-check');
  period = { from: days[0], to: days[2] };
});

test('a CSV has every payment and each succeeded refund, in order, adding up to the net', async () => {
  const bytes = await download(await makeFile(merchant.admin, { ...period, language: 'vi' }));
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  const rows = csvRecords(bytes);
  expect(rows).toMatchObject([
    {
      type: 'payment',
      date: days[0],
      time: '00:00:00',
      mid: merchant.branches[0].mid,
      branch: 'Quận 1',
      order_id: "'=1+1",
      gateway_ref: LONG_REFERENCE,
      status: 'partially_refunded',
      amount: '500000',
      fee: '11100',
      fee_vat: '1009',
      booked_amount: '',
      booked_fee: '',
      net: '488900',
      check_status: 'matched',
      payout_date: days[0],
      payout_bank_ref: 'FT26061',
      requested_by: '',
    },
    { status: 'failed', amount: '500000', fee: '0', net: '0', payout_date: '', payout_bank_ref: '' },
    { time: '08:59:58', method: 'card_intl', net: '243900', check_status: 'mismatched', payout_bank_ref: '' },
    {
      type: 'refund',
      date: days[1],
      gateway_ref: LONG_REFERENCE,
      status: 'succeeded',
      amount: '-200000',
      fee: '0',
      net: '-200000',
      payout_date: days[1],
      payout_bank_ref: '',
      requested_by: merchant.admin.email,
      refund_reason: `'${REASON}`,
    },
    { date: days[2], net: '978900', check_status: 'unchecked', payout_date: days[2] },
    { status: 'pending', net: '0' },
  ]);
  expect(total(rows, 'net')).toBe((await merchant.admin.totals(period.from, period.to)).net);
});

test('a refund is in the file of its own day, without its payment', async () => {
  const rows = csvRecords(await download(await makeFile(merchant.admin, { from: days[1], to: days[1] })));
  expect(rows).toMatchObject([{ type: 'refund', net: '-200000' }]);
});

test('a period with nothing in it gives the header alone', async () => {
  const bytes = await download(await makeFile(merchant.admin, { from: '2021-01-01', to: '2021-12-31' }));
  expect(bytes.toString()).toMatch(/^\ufefftype,date,[a-z_,]+\r\n$/);
});

test('a workbook ties rows, totals, discrepancies and payouts together', async () => {
  const book = await workbookRecords(
    await download(await makeFile(merchant.admin, { ...period, format: 'xlsx' })),
  );
  const { net } = await merchant.admin.totals(period.from, period.to);
  expect(Object.keys(book)).toEqual([
    'Transactions',
    'Totals',
    'Branches',
    'Discrepancies',
    'Payouts',
    'Adjustments',
    'About',
  ]);
  expect(book.Transactions[0]).toMatchObject({
    Date: asDate(days[0]),
    'Order ID': '=1+1',
    'Gateway reference': LONG_REFERENCE,
    Net: 488_900,
  });
  expect([
    total(book.Transactions, 'Net'),
    total(book.Totals, 'Net'),
    total(book.Payouts, 'Net payable'),
  ]).toEqual([net, net, net]);
  expect(book.Discrepancies).toMatchObject([
    {
      Kind: 'Missing at the bank',
      State: 'Open',
      'Order ID': 'Đơn hàng số 7',
      'Our amount': 250_000,
      'Bank file': 'sao-ke.csv',
    },
  ]);
  expect(book.Payouts.filter((line) => line.Branch !== 'Cầu Giấy')).toMatchObject([
    { Type: 'Opening balance', Balance: 0 },
    { Status: 'Paid', 'Amount due': 488_900, 'Bank reference': 'FT26061', 'Paid on': asDate(days[1]) },
    {
      Type: 'Transfer',
      Date: asDate(days[1]),
      Transferred: 488_900,
      'Bank reference': 'FT26061',
      Balance: 243_900,
    },
    { Status: 'Held', 'Amount due': -200_000, Balance: 43_900 },
    { Status: 'Expected', Final: 'No', 'Carried in': -200_000, 'Amount due': 778_900, Balance: 1_022_800 },
    { Type: 'Closing balance', Balance: 1_022_800 },
  ]);
});

test('a workbook speaks the requester’s language, and totals each branch with its VAT', async () => {
  const book = await workbookRecords(
    await download(await makeFile(merchant.admin, { ...period, format: 'xlsx', language: 'vi' })),
  );
  expect(book['Giao dịch'][0]).toMatchObject({
    Loại: 'Thanh toán',
    'Phương thức': 'Mã QR',
    'Trạng thái': 'Hoàn một phần',
    'Thuế GTGT trong phí': 1009,
  });
  expect(
    book['Chi nhánh'].map((row) => [row['Chi nhánh'], row['Thuế GTGT trong phí'], row['Thực nhận']]),
  ).toEqual([
    ['Quận 1', 1009 + 1918, 1_267_800],
    ['Cầu Giấy', 555, 243_900],
    ['Tổng cộng', 3482, 1_511_700],
  ]);
});

test('what is still owed closes one period and opens the next', async () => {
  const payoutsOf = async (from, to) =>
    (await workbookRecords(await download(await makeFile(merchant.admin, { from, to, format: 'xlsx' }))))
      .Payouts;
  expect((await payoutsOf(days[0], days[1])).at(-1)).toMatchObject({
    Type: 'Closing balance',
    Balance: 43_900,
  });
  expect((await payoutsOf(days[2], days[2]))[0]).toMatchObject({
    Type: 'Opening balance',
    Balance: 43_900,
  });
});

test('a branch user’s workbook holds that branch alone, on every sheet', async () => {
  const file = await makeFile(await merchant.cashier(1), { ...period, scope: 'all', format: 'xlsx' });
  const book = await workbookRecords(await download(file));
  expect(file.branchId).toBe(merchant.branches[1].id);
  expect([total(book.Transactions, 'Net'), total(book.Totals, 'Net'), book.Payouts.at(-1).Balance]).toEqual([
    243_900, 243_900, 243_900,
  ]);
  expect(JSON.stringify(book)).not.toContain(merchant.branches[0].mid);
  const other = await makeFile(merchant.admin, { ...period, scope: merchant.branches[0].id, format: 'xlsx' });
  expect((await workbookRecords(await download(other))).Discrepancies).toEqual([]);
});

test.skipIf(spawnSync('soffice', ['--version']).error)('LibreOffice opens the workbook', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'workbook-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  writeFileSync(
    join(folder, 'book.xlsx'),
    await download(await makeFile(merchant.admin, { ...period, format: 'xlsx' })),
  );
  // Comma, quote, UTF-8, text quoted, cells as they are shown, and every sheet.
  const filter = 'csv:Text - txt - csv (StarCalc):44,34,76,1,,1033,true,true,true,false,false,-1';
  const profile = `-env:UserInstallation=${pathToFileURL(join(folder, 'profile'))}`;
  await promisify(execFile)('soffice', [profile, '--headless', '--convert-to', filter, 'book.xlsx'], {
    cwd: folder,
    env: { ...process.env, LC_ALL: 'C.UTF-8' },
  });
  const shown = (sheet) => readFileSync(join(folder, `book-${sheet}.csv`));
  const netOf = (sheet) =>
    total(
      csvRecords(shown(sheet)).map((row) => ({ Net: row.Net.replaceAll(',', '') })),
      'Net',
    );
  const rows = csvRecords(shown('Transactions'));
  expect(rows[0]).toMatchObject({
    Date: days[0].split('-').reverse().join('/'),
    'Order ID': '=1+1',
    'Gateway reference': LONG_REFERENCE,
    Net: '488,900',
  });
  expect(rows[2]).toMatchObject({ Time: '08:59:58', Branch: 'Cầu Giấy', 'Order ID': 'Đơn hàng số 7' });
  expect(rows[3]['Refund reason']).toBe(REASON);
  const { net } = await merchant.admin.totals(period.from, period.to);
  expect([netOf('Transactions'), netOf('Totals')]).toEqual([net, net]);
});

test('the database writes any text into its own cell, marked as the command line marks it', async () => {
  const other = await createMerchant(sandbox, { branchNames: ['-Kho "A"; 1'] });
  const unit = fc.constantFrom(...'aế1",;%s\\ \u00a0\u3000=+-@＝\'');
  const orders = fc
    .sample(fc.string({ unit, maxLength: 4 }), { numRuns: 300, seed: 19 })
    .map((text) => `${text}x`);
  await sandbox.report(...orders.map((orderId) => other.report({ orderId })));
  const stored = await other.admin.list('/transactions');
  const rows = csvRecords(await download(await makeFile(other.admin)));
  const marked = (text) => csvRecords(Buffer.from(`cell,end\r\n${csvLine([text, 0])}`))[0].cell;
  expect(rows.length).toBeGreaterThan(250);
  expect(new Map(rows.map((row) => [row.gateway_ref, [row.branch, row.order_id, row.net]]))).toEqual(
    new Map(stored.map((row) => [row.gatewayRef, [`'-Kho "A"; 1`, marked(row.orderId), '488900']])),
  );
});
