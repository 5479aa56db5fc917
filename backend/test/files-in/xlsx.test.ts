import { expect, test } from 'vitest';
import { read, readWhole, workbook, workbookOfXml } from './read';

const HEADER = ['Mã giao dịch', 'Số tiền'];

test.each([false, true])('numbers, dates, formulas and rich text (1904 dates: %s)', async (date1904) => {
  const shownTime = new Date('2026-03-02T00:00:07Z');
  const rows = [
    ['BẢNG KÊ ngày 02/03/2026'],
    [],
    [null, ...HEADER, 'Ngày'],
    [1, '00140001', 250_000.00000000003, shownTime],
    [2, 140_002, { formula: '1+1', result: 20_000 }, '02/03/2026 00:00:07'],
    [3, { richText: [{ text: 'A&' }, { text: '<3', font: { bold: true } }] }, '1.234', shownTime],
    [4, 999_999_999_999_999, -5, shownTime],
    ['Tổng cộng', null, { formula: 'SUM(C4:C7)' }],
  ];
  const file = await workbook({ Data: rows }, (book) => {
    book.properties.date1904 = date1904;
    book.worksheets[0].getCell('B5').numFmt = date1904 ? '00000000' : '00000000;@';
  });
  expect(await read(file)).toEqual(
    ['00140001 250000', '00140002 20000', 'A&<3 1234', '999999999999999 -5'].map(
      (entry) => `${entry} 2026-03-01T17:00:07.000Z`,
    ),
  );
});

test('every visible sheet with the header is read, and a fault names its sheet', async () => {
  const sheets = {
    Cover: [['Báo cáo']],
    One: [HEADER, ['A1', 1]],
    Draft: [HEADER, ['A9', 9]],
    Two: [HEADER, ['A2', 2]],
  };
  expect(await read(await workbook(sheets, (book) => (book.worksheets[2].state = 'hidden')))).toEqual([
    'A1 1',
    'A2 2',
  ]);
  await expect(read(await workbook({ ...sheets, Two: [HEADER, ['A2', 'x']] }))).rejects.toThrow(
    'Sheet "Two". Row 2',
  );
});

test('many texts, used in any order', async () => {
  const references = Array.from({ length: 40_000 }, (_, index) => `R${index}`);
  const rows = [...references, ...references.slice(0, 1000).toReversed()].map((reference) => [reference, 1]);
  expect(await read(await workbook({ Data: [HEADER, ...rows] }))).toEqual(rows.map((row) => row.join(' ')));
});

test('inline texts, prefixed tags and cells without addresses', async () => {
  const cell = (text) =>
    `<x:c t="inlineStr"><x:is>\n<x:t>${text}</x:t><x:rPh><x:t>hint</x:t></x:rPh></x:is></x:c>`;
  const rows = `<x:row>${HEADER.map(cell).join('')}</x:row><x:row>${cell('007')}<x:c><x:v>2.5E4</x:v></x:c></x:row>`;
  expect(await read(await workbookOfXml(`<x:worksheet>${rows}</x:worksheet>`))).toEqual(['007 25000']);
});

test.each([
  [[1_400_000_000_000_000, 5], 'Row 2, column "Mã giao dịch": A spreadsheet has made'],
  [[{ error: '#REF!' }, 5], 'Row 2, column "Mã giao dịch": "#REF!"'],
  [['A1', 1234.567], 'Row 2, column "Số tiền": "1234.567" is not a whole number'],
  [['A1', { formula: 'C2*2' }], 'column "Số tiền": The formula has no saved result'],
  [['A1', { formula: 'C2*2', result: 0 }], 'column "Số tiền": The formula has no saved result'],
  [[{ formula: 'C2', result: 0 }, 5], 'column "Mã giao dịch": The formula has no saved result'],
  [['A1', 1.234], 'Row 2, column "Số tiền": "1.234" is not a whole number'],
])('%j is refused', async (row, message) => {
  await expect(read(await workbook({ Data: [HEADER, row] }))).rejects.toThrow(message);
});

test('more texts than are kept in memory, used in any order', async () => {
  const padding = 'x'.repeat(490);
  const count = 150_000;
  const texts = [...HEADER, ...Array.from({ length: count }, (_, index) => `Đ${index}-${padding}`)];
  const picks = [0, count - 1, 20_000, 20_001, 140_000, 9, 100_000];
  const shared = (index) => `<c t="s"><v>${index}</v></c>`;
  const rows = [shared(0) + shared(1), ...picks.map((index) => `${shared(index + 2)}<c><v>${index}</v></c>`)];
  const file = await workbookOfXml(`<a>${rows.map((row) => `<row>${row}</row>`).join('')}</a>`, texts);
  expect(await read(file)).toEqual(picks.map((index) => `Đ${index}-${padding} ${index}`));
});

test('a table may stand anywhere on its sheet, under a title with gaps', async () => {
  const rows = [[], [null, 'Từ ngày', null, '02/03/2026'], [null, null, ...HEADER], [null, null, 'A1', 5]];
  expect(await read(await workbook({ Data: rows }))).toEqual(['A1 5']);
});

test('bytes after the end of the zip do not matter', async () => {
  const file = await workbook({ Data: [HEADER, ['A1', 5]] });
  expect(await read(Buffer.concat([file, Buffer.from('\r\n<html></html>')]))).toEqual(['A1 5']);
});

test.each([
  ['#,##0 "₫"', 'A1 5'],
  ['[$-409]#,##0_);[Red](#,##0)', 'A1 5'],
  ['#,##0\\ [$₫-42A]', 'A1 5'],
  ['0.00%', '"500%" is not a whole number'],
  ['[$$-409]#,##0.00', 'formatted as $'],
  ['#,##0 "USD"', 'formatted as USD'],
])('an amount in the format %s', async (numFmt, outcome) => {
  const file = await workbook(
    { Data: [HEADER, ['A1', 5]] },
    (book) => (book.worksheets[0].getCell('B2').numFmt = numFmt),
  );
  expect(await read(file).then(String, ({ message }) => message)).toContain(outcome);
});

test('a sheet’s name may say what its rows are, and a sheet without the table is named as left out', async () => {
  const sheets = {
    'Tổng hợp': [
      ['Tổng số giao dịch', 2],
      ['Tổng cộng', 777],
    ],
    'Thanh toán': [HEADER, ['A1', 5], ['Tổng cộng', 5]],
    'GD hoàn tiền': [HEADER, ['A1', 3], ['Tổng cộng', 3]],
  };
  expect(await readWhole(await workbook(sheets))).toMatchObject({
    entries: ['A1 5', 'A1 -3'],
    sheetsLeftOut: ['Tổng hợp'],
    totalsChecked: 3,
  });
  await expect(read(await workbook({ ...sheets, 'Tổng hợp': [['Tổng số giao dịch', 3]] }))).rejects.toThrow(
    'Sheet "Tổng hợp". Row 1',
  );
});

test('dates that a spreadsheet has swapped are noticed', async () => {
  const rows = [
    [...HEADER, 'Ngày'],
    ['A1', 5, new Date('2026-02-03T09:00Z')],
  ];
  const covers = { from: '2026-03-02', to: '2026-03-02' };
  const [alone, mixed] = [
    await workbook({ Data: rows }),
    await workbook({ Data: [...rows, ['A2', 5, '14/03/2026']] }),
  ];
  await expect(read(alone, { covers })).rejects.toThrow('swapped the day and month of 2 March 2026');
  await expect(read(mixed)).rejects.toThrow('swapped');
  expect(await read(alone)).toEqual(['A1 5 2026-02-03T02:00:00.000Z']);
  expect(await read(mixed, { dates: 'day-first' })).toHaveLength(2);
});

test('a workbook that is cut short or corrupted anywhere is refused, or gives the same rows', async () => {
  const file = await workbook({ Data: [HEADER, ['A1', 12_345], ['A2', 67_890]] });
  await expect(read(file.subarray(0, -30))).rejects.toThrow('not a sound XLSX workbook');
  const wrongChecksum = await workbookOfXml('<worksheet/>');
  wrongChecksum[wrongChecksum.lastIndexOf('PK\x01\x02') + 16] ^= 1;
  await expect(read(wrongChecksum)).rejects.toThrow('corrupted');
  for (let at = 4; at < file.length; at += 23) {
    const corrupted = Buffer.from(file);
    corrupted[at] ^= 1 << (at % 8);
    const outcome = await read(corrupted).then(String, (error) => error.status ?? error);
    expect(['A1 12345,A2 67890', 422, 413], `byte ${at}`).toContain(outcome);
  }
});

test.each([
  ['<a>'.repeat(1000), 'nested too deeply'],
  [`<a b="${'x'.repeat(3_000_000)}"/>`, 'longer than any cell'],
  ['<!DOCTYPE a [<!ENTITY b "c">]><a>&b;</a>', 'malformed'],
  ['<row><c r="ZZZZZZ1"><v>1</v></c></row>', 'outside the sheet'],
])('XML that no spreadsheet writes is refused (%#)', async (xml, message) => {
  await expect(read(await workbookOfXml(xml))).rejects.toThrow(message);
});
