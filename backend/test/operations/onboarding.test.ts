import { join } from 'node:path';
import { addDays } from '@merchant-payments/core';
import ExcelJS from 'exceljs';
import { expect, test } from 'vitest';
import { readBranches } from '@/cli/branches-file';
import { runCommand } from '../support/command';
import { useFolder } from '../support/folder';
import { createMerchant } from '../support/merchant';
import { useSandbox } from '../support/sandbox';

const sandbox = useSandbox();
const folder = useFolder();
const HEADER = 'mid,name,head_office,bank_account,method,rate,fixed_fee,vat,valid_from';

const loadFile = (merchant, path: string, ...options) =>
  runCommand(
    { PUBLIC_URL: sandbox.url, PROVIDER_KEY: sandbox.providerKey },
    ...['import', 'branches', path, '--unit', merchant.id, ...options],
  );
const load = (merchant, lines: string[], ...options) =>
  loadFile(merchant, folder.write('branches.csv', HEADER, ...lines), ...options);
const read = async (...lines) =>
  (await readBranches(folder.write('read.csv', ...lines), {})).map(({ branch }) => branch);
const branchesOf = (merchant) => merchant.admin.list('/branches');

test('forty branches and their prices come from one file, once, and take payments', async () => {
  const merchant = await createMerchant(sandbox, { branchNames: [] });
  const lines = Array.from(
    { length: 40 },
    (_, index) => `CHUOI000${index},Cửa hàng ${index},${index ? '' : 'x'},00710001${index},all,2%,1100,10,`,
  );
  lines.push('CHUOI0000,,,,qr,8.8‰,0,10,');
  expect((await load(merchant, lines, '--dry-run')).stdout).toContain('would add 40 branches and 160 prices');
  expect(await branchesOf(merchant)).toEqual([]);
  expect((await load(merchant, lines)).stdout).toContain(
    'qr: 8.8‰ (0.88%) + 0 (10% VAT included) from 2020-01-01',
  );
  expect((await load(merchant, lines)).stdout).toContain('added 0 branches and 0 prices');

  const branches = (await branchesOf(merchant)).reverse();
  expect(branches.map(({ name }) => name)).toEqual(
    Array.from({ length: 40 }, (_, index) => `Cửa hàng ${index}`),
  );
  expect(branches.filter(({ isHeadOffice }) => isHeadOffice)).toMatchObject([{ mid: 'CHUOI0000' }]);
  merchant.branches = branches;
  for (const mid of ['CHUOI0000', 'CHUOI00039']) await merchant.pay({ mid, amount: 250_000 });
  expect(await merchant.admin.totals()).toMatchObject({ fees: 2200 + 6100, feeVat: 200 + 555 });
});

test('every problem is named with its row, and nothing is added', async () => {
  const [merchant, other] = [await createMerchant(sandbox), await createMerchant(sandbox)];
  const [first, second] = merchant.branches;
  await merchant.pay();
  const repriced = (day) => `${first.mid},Quận 1,,0071000987650,qr,1%,0,,${day}`;
  const { code, stderr } = await load(merchant, [
    'GOODONE01,Tốt,,007100011,all,2%,0,,',
    `${other.branches[0].mid},Của người khác,,007100012,all,2%,0,,`,
    `${second.mid},Cầu Giấy,,0071000999999,all,2%,0,,`,
    'SECONDHQ1,quận 1,x,007100013,all,2%,0,,',
    repriced(sandbox.today),
    'TWICE0001,Hai lần,,007100014,qr,2%,0,,',
    'TWICE0001,Hai lần,,007100014,qr,3%,0,,',
  ]);
  expect(code).toBe(1);
  for (const line of [
    /Row 3, \w+: Another branch has this merchant ID/,
    /Row 4, \w+: .* another bankAccount/,
    /Row 5, \w+: Another branch has this name/,
    /Row 5, \w+: The unit already has a head office/,
    /Row 6, \w+: qr from .* already captured/,
    /Row 7, \w+: The price of qr from 2020-01-01 is listed twice/,
  ])
    expect(stderr).toMatch(line);
  expect(await branchesOf(merchant)).toHaveLength(2);

  expect((await load(merchant, [repriced(addDays(sandbox.today, 1))])).stdout).toContain(
    'added 0 branches and 1 price.',
  );
  await sandbox.nextDay();
  await merchant.pay();
  expect(await merchant.admin.totals()).toMatchObject({ fees: 5000 });
});

test('every row that cannot be read is named at once', async () => {
  const lines = [
    'HANOI00001,A,,0011004191,,1%,0,,',
    'HANOI00002,B,,0011004192,qr,1%,0,,',
    'HANOI00003,C,,0011004193,qr,1.65,0,,',
  ];
  await expect(read(HEADER, ...lines)).rejects.toThrow(/^Row 2, .* Write "all".*\nRow 4, .* % or ‰[^\n]*$/);
});

test('a file with no VAT column cannot end the VAT of a branch’s price', async () => {
  const merchant = await createMerchant(sandbox, { branchNames: [] });
  const tomorrow = addDays(sandbox.today, 1);
  await load(merchant, ['THUE000001,A,,0011004191,all,2%,0,10,']);
  const silent = folder.write(
    'silent.csv',
    'mid,name,bank_account,rate,fixed_fee',
    'THUE000001,A,0011004191,1%,0',
  );
  for (const options of [[], ['--from', tomorrow]])
    expect((await loadFile(merchant, silent, ...options)).stderr).toContain(
      'Row 2, THUE000001: Its present price includes VAT',
    );
  expect((await load(merchant, [`THUE000001,A,,0011004191,qr,1%,0,,${tomorrow}`])).stdout).toContain(
    'and 1 price.',
  );
});

test('a file as an office in Vietnam saves it', async () => {
  const [branch, ...others] = await read(
    '\ufeffDANH SÁCH CHI NHÁNH',
    '',
    'STT;Mã MID;Tên chi nhánh;Trụ sở;Ngân hàng;Số tài khoản;Phương thức;Tỷ lệ phí (%);Phí cố định;Thuế GTGT;Từ ngày',
    '1;HANOI00002;Hà Nội;Có;Vietcombank;0011 004 197 730;Thẻ quốc tế;1,65;2.200;8%;02/03/2027',
    'Tổng cộng;;;;;;;1,65;2.200;;',
    ';Người lập biểu;;;;;;;;;',
  );
  expect([branch, others]).toEqual([
    {
      ...{
        mid: 'HANOI00002',
        name: 'Hà Nội',
        isHeadOffice: true,
        bankName: 'Vietcombank',
        bankAccount: '0011004197730',
      },
      prices: [
        { method: 'card_intl', ratePermille: 16.5, fixedFee: 2200, vatPercent: 8, validFrom: '2027-03-02' },
      ],
    },
    [],
  ]);
});

test.each([
  ['HANOI00002,Hà Nội,,0011004197,qr,1.65,0,,', '1.65 could be % or ‰'],
  ['HANOI00002,Hà Nội,,0011004197,qr,1.6555%,0,,', 'at most two decimals'],
  ['HANOI00002,Hà Nội,,0011004197,qr,,1100,,', 'The rate is empty'],
  ['HANOI00002,Hà Nội,,0011004197,qr,1%,0,0.1,', 'a percent such as 10%'],
  ['HANOI00002,Hà Nội,,0011004197,Visa,1%,0,,', 'is not one of'],
  ['HANOI00002,Hà Nội,,1.1E+12,qr,1%,0,,', 'lost digits'],
  ['HANOI2,Hà Nội,,0011004197,qr,1%,0,,', 'must be 8 to 15'],
  [',,,,qr,1%,0,,', 'The merchant ID is empty'],
  ['HANOI00002,A,,0011004197,qr,1%,0,,\nHANOI00002,A,,0011004198,ewallet,1%,0,,', 'Row 2 has another'],
])('%s is refused', async (line, cause) => {
  await expect(read(HEADER, line)).rejects.toThrow(cause);
});

test.each([
  ['Kênh', 'QR', 'method'],
  ['Mức thuế', '10%', 'vat'],
  ['Bắt đầu', '15/03/2027', 'valid_from'],
])('a column headed %s that would change the price is not passed over', async (heading, value, column) => {
  const lines = [
    `mid,name,bank_account,rate,fixed_fee,${heading}`,
    `HANOI00002,Hà Nội,0011004197,10%,0,${value}`,
  ];
  await expect(read(...lines)).rejects.toThrow(`Head that column "${column}"`);
});

test('a workbook’s percent is read as it is shown, and an account stored as a number is refused', async () => {
  const workbookWith = async (account) => {
    const book = new ExcelJS.Workbook();
    const sheet = book.addWorksheet('Chi nhánh');
    sheet.addRows([
      ['MID', 'Branch', 'Account', 'Rate (%)', 'Fixed fee', 'VAT'],
      ['HANOI00002', 'Hà Nội', account, 0.02, 1100, 0.1],
    ]);
    for (const address of ['D2', 'F2']) sheet.getCell(address).numFmt = '0.00%';
    await book.xlsx.writeFile(join(folder.path, 'branches.xlsx'));
    return readBranches(join(folder.path, 'branches.xlsx'), {});
  };
  expect((await workbookWith('0011004197'))[0].branch.prices).toMatchObject(
    Array(4).fill({ ratePermille: 20, vatPercent: 10 }),
  );
  await expect(workbookWith(11_004_197)).rejects.toThrow('drops leading zeros');
});
