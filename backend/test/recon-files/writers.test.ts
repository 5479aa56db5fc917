import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import yauzl from 'yauzl';
import { csvLine } from '@/lib/spreadsheets/csv';
import { writeXlsx } from '@/lib/spreadsheets/xlsx';
import { useFolder } from '../support/folder';
import { workbookRecords } from '../support/recon-files';

const folder = useFolder();

async function workbookOf(...sheets) {
  const path = join(folder.path, 'book.xlsx');
  await writeXlsx(path, sheets);
  return readFileSync(path);
}

async function unzip(bytes: Buffer) {
  const zip = await promisify(yauzl.fromBuffer)(bytes, {});
  const entries = [];
  await new Promise((resolve) => zip.on('entry', (entry) => entries.push(entry)).on('end', resolve));
  const open = promisify(zip.openReadStream.bind(zip));
  const parts = entries.map(async (entry) => [entry.fileName, await text(await open(entry))]);
  return Object.fromEntries(await Promise.all(parts));
}

const column = (heading, kind = 'text') => ({ heading, kind, width: 10 });

test.each(['=1+1', '+84', '-2', '@SUM(A1)', ' =1', '\tx', '\rx', '＝1'])('CSV marks %j as text', (cell) => {
  expect(Papa.parse(csvLine([cell]), { delimiter: ',', newline: '\r\n' }).data[0]).toEqual([`'${cell}`]);
});

test('CSV leaves numbers, negative ones too, and plain text alone', () => {
  expect(csvLine([-200_000, 0, null, 'Hà Nội', 'a-b=c', '007'])).toBe('-200000,0,,Hà Nội,a-b=c,007\r\n');
});

test('any text comes back from CSV in its own cell', () => {
  const cell = fc.string({ unit: fc.constantFrom(...'aế1",;\n\r\t =') }).map((rest) => `x${rest}`);
  fc.assert(
    fc.property(fc.array(cell, { minLength: 1 }), (cells) => {
      expect(Papa.parse(csvLine(cells), { delimiter: ',', newline: '\r\n' }).data[0]).toEqual(cells);
    }),
    { seed: 6 },
  );
});

test('XLSX keeps text as it is, and never as a formula or a number', async () => {
  const texts = ['=1+1', '00123', 'Nguyễn Thị Ánh', '<a href="x">&amp;</a>', ' padded ', 'two\nlines', '🍜'];
  const bytes = await workbookOf({ name: 'A', columns: [column('t')], batches: [texts.map((t) => [t])] });
  expect((await workbookRecords(bytes)).A.map((row) => row.t)).toEqual(texts);
});

test('XLSX has all its text in shared strings, which is the only text that iOS’s preview shows', async () => {
  const rows = Array.from({ length: 9000 }, (_, index) => [
    `Đơn ${index % 3000}`,
    index % 2 ? 'qr' : 'other',
  ]);
  const columns = [column('t'), { ...column('w', 'word'), words: { qr: 'Mã QR' } }];
  const bytes = await workbookOf({ name: 'A', columns, batches: [rows.slice(0, 5000), rows.slice(5000)] });
  expect((await unzip(bytes))['xl/worksheets/sheet1.xml']).not.toContain('inlineStr');
  expect((await workbookRecords(bytes)).A).toEqual(
    rows.map(([t, w]) => ({ t, w: w === 'qr' ? 'Mã QR' : w })),
  );
});

test('XLSX escapes what XML cannot hold, and text that looks like such an escape', async () => {
  const bytes = await workbookOf({ name: 'A', columns: [column('t')], batches: [[['a\uffff\x01_x0041_']]] });
  expect((await unzip(bytes))['xl/sharedStrings.xml']).toContain('<t>a_xFFFF__x0001__x005F_x0041_</t>');
});

test('XLSX has real numbers, days and times, and leaves empty cells out', async () => {
  const columns = [column('n', 'number'), column('gap'), column('d', 'day'), column('t', 'time')];
  const bytes = await workbookOf({
    name: 'A',
    columns,
    batches: [[[-99_999_999_999, null, '2028-02-29', '18:00:00']]],
  });
  expect((await workbookRecords(bytes)).A).toEqual([
    { n: -99_999_999_999, d: new Date('2028-02-29T00:00:00Z'), t: new Date('1899-12-30T18:00:00Z') },
  ]);
});

test.each([
  { rows: 1_048_575, names: ['Rows', 'After'], lastRows: [1_048_576, 1] },
  { rows: 1_048_577, names: ['Rows', 'Rows 2', 'After'], lastRows: [1_048_576, 3, 1] },
])('$rows rows fill the sheets $names', async ({ rows, names, lastRows }) => {
  function* batches() {
    for (let start = 0; start < rows; start += 1000) {
      yield Array.from({ length: Math.min(1000, rows - start) }, (_, index) => [start + index + 1]);
    }
  }
  const columns = [column('n', 'number')];
  const parts = await unzip(
    await workbookOf({ name: 'Rows', columns, batches: batches() }, { name: 'After', columns, batches: [] }),
  );
  const sheets = names.map((_, index) => parts[`xl/worksheets/sheet${index + 1}.xml`]);
  expect([...parts['xl/workbook.xml'].matchAll(/<sheet name="(.*?)"/g)].map(([, name]) => name)).toEqual(
    names,
  );
  expect(sheets.map((xml) => parseInt(xml.slice(xml.lastIndexOf('<row r="') + 8)))).toEqual(lastRows);
  expect(sheets.every((xml) => xml.includes('<row r="1"><c r="A1"'))).toBe(true);
  const values = sheets.flatMap((xml) =>
    [...xml.matchAll(/s="1"><v>(\d+)/g)].map(([, value]) => Number(value)),
  );
  expect(values.length).toBe(rows);
  expect(values.every((value, index) => value === index + 1)).toBe(true);
});
