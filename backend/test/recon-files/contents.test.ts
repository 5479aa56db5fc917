import { execFile, spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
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
  merchant = await createMerchant(sandbox);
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
  const bytes = await download(await makeFile(merchant.admin, period));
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
  expect(Object.keys(book)).toEqual(['Transactions', 'Totals', 'Discrepancies', 'Payouts', 'About']);
  expect(book.Transactions[0]).toMatchObject({
    date: asDate(days[0]),
    order_id: '=1+1',
    gateway_ref: LONG_REFERENCE,
    net: 488_900,
  });
  expect([
    total(book.Transactions, 'net'),
    total(book.Totals, 'net'),
    total(book.Payouts, 'net_payable'),
  ]).toEqual([net, net, net]);
  expect(book.Discrepancies).toMatchObject([
    {
      kind: 'missing_in_bank',
      state: 'open',
      order_id: 'Đơn hàng số 7',
      our_amount: 250_000,
      bank_file: 'sao-ke.csv',
    },
  ]);
  expect(book.Payouts.filter((line) => line.branch !== 'Cầu Giấy')).toMatchObject([
    { type: 'opening_balance', balance: 0 },
    { status: 'paid', transfer: 488_900, bank_ref: 'FT26061', paid_date: asDate(days[1]) },
    { status: 'held', amount_due: -200_000, transfer: 0, balance: -200_000 },
    { status: 'expected', final: 'no', carried_in: -200_000, transfer: 778_900, balance: 0 },
    { type: 'closing_balance', balance: 0 },
  ]);
});

test('a held balance closes one period and opens the next', async () => {
  const payoutsOf = async (from, to) =>
    (await workbookRecords(await download(await makeFile(merchant.admin, { from, to, format: 'xlsx' }))))
      .Payouts;
  expect((await payoutsOf(days[0], days[1])).at(-1)).toMatchObject({
    type: 'closing_balance',
    balance: -200_000,
  });
  expect((await payoutsOf(days[2], days[2]))[0]).toMatchObject({
    type: 'opening_balance',
    balance: -200_000,
  });
});

test('a branch user’s workbook holds that branch alone, on every sheet', async () => {
  const file = await makeFile(await merchant.cashier(1), { ...period, scope: 'all', format: 'xlsx' });
  const book = await workbookRecords(await download(file));
  expect(file.branchId).toBe(merchant.branches[1].id);
  expect([
    total(book.Transactions, 'net'),
    total(book.Totals, 'net'),
    total(book.Payouts, 'transfer'),
  ]).toEqual([243_900, 243_900, 243_900]);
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
      csvRecords(shown(sheet)).map((row) => ({ net: row.net.replaceAll(',', '') })),
      'net',
    );
  const rows = csvRecords(shown('Transactions'));
  expect(rows[0]).toMatchObject({
    date: days[0].split('-').reverse().join('/'),
    order_id: '=1+1',
    gateway_ref: LONG_REFERENCE,
    net: '488,900',
  });
  expect(rows[2]).toMatchObject({ time: '08:59:58', branch: 'Cầu Giấy', order_id: 'Đơn hàng số 7' });
  expect(rows[3].refund_reason).toBe(REASON);
  const { net } = await merchant.admin.totals(period.from, period.to);
  expect([netOf('Transactions'), netOf('Totals')]).toEqual([net, net]);
});
