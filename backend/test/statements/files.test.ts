import { addDays, MAX_LISTED_DISCREPANCIES } from '@merchant-payments/core';
import ExcelJS from 'exceljs';
import { extractText } from 'unpdf';
import { beforeAll, expect, test } from 'vitest';
import { amountInWords } from '@/domain/statements/document/amount-in-words';
import { composeDocument } from '@/domain/statements/document/compose';
import { useSandbox } from '../support/sandbox';
import { comingMonths, statementFile } from '../support/statements';
import { payingIn } from '../support/transfers';

const sandbox = useSandbox({ PROVIDER_NAME: 'Công ty Cổng Việt', PROVIDER_TAX_CODE: '0109876543' });
const { closeUpTo, closeAndWork, merchantOn, transfersOf, pay } = payingIn(sandbox);
const REASON = '=Bù phí tính sai'.normalize('NFD');
let merchant, statement;

async function pdfText(person, query = {}) {
  const { bytes } = await statementFile(person, statement, query);
  return (await extractText(new Uint8Array(bytes), { mergePages: true })).text.replace(/\s+/g, ' ');
}

beforeAll(async () => {
  const [first, second] = comingMonths(sandbox);
  merchant = await merchantOn(addDays(first.to, -1), { name: 'Gốm sứ Hồng Ngự', price: { vatPercent: 10 } });
  const { id: branchId, mid } = merchant.branches[0];
  await merchant.pay();
  const strangers = Array.from(
    { length: MAX_LISTED_DISCREPANCIES + 1 },
    (_, index) => `LA${index},1000,${mid}`,
  );
  await sandbox.provider.post(
    `/provider/bank-files?from=${first.from}&to=${first.from}`,
    Buffer.from(['reference,amount,mid', ...strangers].join('\n')),
  );
  await sandbox.run('auto-check');
  await closeAndWork();
  await pay((await transfersOf(merchant))[0], { bankRef: '00123456789012345678' });
  await merchant.pay({ amount: 250_000, mid: merchant.branches[1].mid });
  await sandbox.provider.post(
    '/provider/adjustments',
    { branchId, amount: 1105, reason: REASON },
    { 'idempotency-key': 'a' },
  );
  await closeUpTo(second.from);
  [statement] = await merchant.admin.list('/statements');
  await merchant.admin.post(`/statements/${statement.id}/confirm`, {});
});

test.each([
  [0, 'Không đồng', 'Zero Vietnamese dong'],
  [1005, 'Một nghìn không trăm lẻ năm đồng', 'One thousand and five Vietnamese dong'],
  [
    1_002_000_000_021,
    'Một nghìn không trăm lẻ hai tỷ không trăm hai mươi mốt đồng',
    'One trillion two billion and twenty-one Vietnamese dong',
  ],
])('%i in words', (amount, vi, en) => {
  expect([amountInWords(amount, 'vi'), amountInWords(amount, 'en')]).toEqual([vi, en]);
});

test('the Vietnamese PDF has both parties, the sum, its VAT, the words and the places to sign', async () => {
  const text = await pdfText(merchant.admin);
  for (const words of [
    ...['BIÊN BẢN ĐỐI SOÁT', 'Số: 0312345678-0001', 'Công ty Cổng Việt', '0109876543', 'Gốm sứ Hồng Ngự'],
    ...[
      'Doanh thu 750.000',
      'Số dư cuối kỳ 245.005',
      'trong đó thuế GTGT 1.564',
      'trong đó phí chưa thuế 15.636',
    ],
    'Bên A còn phải trả Bên B 245.005 ₫. Bằng chữ: Hai trăm bốn mươi lăm nghìn không trăm lẻ năm đồng.',
    ...[
      'Còn 101 sai lệch',
      'không khẳng định mọi giao dịch đã được đối soát',
      '100 sai lệch lớn nhất',
      'Tổng cộng 101.000',
      REASON.normalize(),
      '00123456789012345678',
    ],
    ...['đã xác nhận trên ứng dụng', 'ĐẠI DIỆN BÊN A', 'ĐẠI DIỆN BÊN B'],
  ])
    expect(text).toContain(words);
});

test('a branch’s extract, in English, holds that branch alone and is not for signing', async () => {
  const text = await pdfText(await merchant.cashier(1), { language: 'en' });
  expect(text).toContain('Extract for Cầu Giấy');
  expect(text).toContain('In words: Two hundred and forty-three thousand nine hundred Vietnamese dong.');
  expect(text).not.toMatch(/Quận 1|FOR PARTY|00123456789|Bù phí/);
});

test('the workbook has the same in real numbers, with text kept as text', async () => {
  const { bytes, headers } = await statementFile(merchant.admin, statement, {
    format: 'xlsx',
    language: 'en',
  });
  expect(headers.get('content-disposition')).toContain(
    `statement_${statement.month}_0312345678-0001_en.xlsx`,
  );
  const book = await new ExcelJS.Workbook().xlsx.load(bytes);
  const rowsOf = (name) =>
    book
      .getWorksheet(name)
      .getSheetValues()
      .flatMap((cells) => [cells.slice(1)]);
  expect(rowsOf('Statement')).toEqual(
    expect.arrayContaining([
      ['Closing balance', 245_005],
      ['of which VAT', 1564],
      ['FOR PARTY A', 'FOR PARTY B'],
    ]),
  );
  expect(rowsOf('Branches').at(-1)).toEqual([
    'Total',
    undefined,
    0,
    750_000,
    17_200,
    1564,
    0,
    1105,
    488_900,
    245_005,
  ]);
  expect(rowsOf('Branches')[1].slice(0, 2)).toEqual(['Quận 1', merchant.branches[0].mid]);
  expect(rowsOf('Payouts by day').at(-1)).toEqual(['Total', 750_000, 17_200, 1564, 0, 1105, 733_905]);
  expect(rowsOf('Adjustments')[1]).toContain(REASON);
  expect(rowsOf('Transfers')[1]).toEqual(expect.arrayContaining(['00123456789012345678', 488_900]));
});

test('an appendix that is too long to print keeps its total, and says where its rows are', async () => {
  const contents = await merchant.admin.get(`/statements/${statement.id}/contents`);
  expect(composeDocument(contents, 'en', 1).appendices[0]).toMatchObject({
    rows: [],
    total: expect.arrayContaining([245_005]),
    note: 'Its 2 rows are in this statement’s XLSX file.',
  });
});
