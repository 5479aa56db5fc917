import { expect, test } from 'vitest';
import { read } from './read';

const ENTRIES = ['001 1234567', '002 20000'];
const PLAIN = 'gateway_ref,amount\n001,1234567\n002,20000\n';

test.each(
  Object.entries({
    plain: PLAIN,
    'a BOM and CRLF': `\ufeff${PLAIN.replaceAll('\n', '\r\n')}`,
    'CR alone': PLAIN.replaceAll('\n', '\r'),
    'mixed line ends': 'gateway_ref,amount\r\n001,1234567\n002,20000',
    tabs: 'Số tiền\tMã giao dịch\n1,234,567\t001\n20.000 ₫\t002',
    'semicolons under a title with commas':
      'sep=;\nBank, Hà Nội, 2027\n\nREFERENCE;Amount （VND）\n001;1.234.567,00\n002;20,000',
    'no accents': 'MA GIAO DICH , so  tien\n 001 , 1234567 \n002,20 000',
    'decomposed accents': 'Mã giao dịch,Số tiền\n001,1234567\n002,20000\nTổng cộng,1254567'.normalize('NFD'),
    'two names for the reference': 'Mã tham chiếu,Mã giao dịch,amount\nFT1,001,1234567\nFT2,002,20000',
    'references kept as text': `reference,amount\n="001",1234567\n'002,20000`,
    'quotes and line breaks': '"note","reference","amount"\n"a ""b""\nc","001","1,234,567.00"\n,002,20000',
    'trailing separators': 'reference,amount\n001,1234567,,\n002,20000,\n,,\n',
    'a total without a label': `${PLAIN},1254567`,
    'a total that counts the rows': 'STT,reference,amount\n1,001,1234567\n2,002,20000\nTotal:,2,1254567',
    'subtotals and the header again':
      'reference,amount\n001,1234567\nSubtotal 01/03,1234567\nreference,amount\n002,20000',
    'numbered columns': 'STT,reference,amount\n(1),(2),(3)\n1,001,1234567\n2,002,20000',
    'notes and signatures': `${PLAIN}Tổng,1254567\nPhí dịch vụ,500\n\n,Ngày 3 tháng 3 năm 2027\nNgười lập biểu,Kế toán trưởng\nHết`,
    'names that begin like a total': 'name,reference,amount\nTổng công ty A,001,1234567\nTotal Oil,002,20000',
  }),
)('%s', async (_, text) => {
  expect(await read(text)).toEqual(ENTRIES);
});

test('references that look like totals or numbers stay as they are', async () => {
  expect(await read('reference,amount\nTOTAL-1,1\n12E345,2\nSUMMER,3\n00000000000000000001,-4')).toEqual([
    'TOTAL-1 1',
    '12E345 2',
    'SUMMER 3',
    '00000000000000000001 -4',
  ]);
});

test('a total without a label may leave out the failed rows', async () => {
  expect(await read('reference,amount,status\nA1,5,success\nA2,7,failed\n,5,')).toHaveLength(2);
});

test('an entry right under a subtotal is never taken for a note', async () => {
  expect(await read('reference,amount\nFT 1,5\nTotal,5\nFT 2,7')).toEqual(['FT 1 5', 'FT 2 7']);
});

test('a named column wins over the usual names, and may pick one of two units', async () => {
  const column = ['reference:so trace', 'amount:Số tiền (VND)'];
  expect(await read('reference;Số trace;Số tiền (USD);Số tiền (VND)\nA;001;2;50000', { column })).toEqual([
    '001 50000',
  ]);
  await expect(read(PLAIN, { column })).rejects.toThrow('No column is headed "so trace"');
});

test('rows, characters and line ends may straddle the pieces in which a file is read', async () => {
  const rows = Array.from({ length: 30_000 }, (_, index) => `Đơn-${index},"hai\r\ndòng ạ",${index}`);
  const text = ['reference,note,amount', ...rows].join('\r\n');
  expect(await read(text)).toEqual(rows.map((_, index) => `Đơn-${index} ${index}`));
  await expect(read(`${text}\r\nA1,,x`)).rejects.toThrow('Row 30002');
});

test.each([
  [`${PLAIN}1.23E+15,5`, 'Row 4, column "gateway_ref": A spreadsheet has made "1.23E+15" a number'],
  [`${PLAIN}"1,23E+15",5`, 'Row 4, column "gateway_ref": A spreadsheet'],
  [`${PLAIN}#N/A,5`, 'Row 4, column "gateway_ref": "#N/A" is a spreadsheet\'s error'],
  [`${PLAIN},5`, 'Row 4, column "gateway_ref": The reference is empty'],
  [`${PLAIN}003,`, 'Row 4, column "amount": The amount is empty'],
  [`${PLAIN}Total,1\n003,n/a`, 'Row 5, column "amount": "n/a" is not a whole number'],
  [`${PLAIN}003,100.50`, 'Row 4, column "amount": "100.50" is not a whole number of dong'],
  [`${PLAIN}003,1,234,567`, 'Row 4: The row has more values than the header'],
  [`${PLAIN}"003,5\n004,6`, 'Row 4: A quoted value is not closed'],
  [`${PLAIN}"003"x,5\n"004",6\n`, 'Row 4: A quoted value is not closed'],
  ['reference,amount,status\nA1,5,Đang xử lý', 'Row 2, column "status": "Đang xử lý" is not one of'],
  ['reference,amount,status\nA1,5,4111 1111 1111 1111', '"4111…" is not one of'],
  ['Title\nreference,sum\nA1,5', 'Row 2: The amount column is missing'],
  ['reference,amount,Amount\nA1,5,6', 'Two columns could be the amount'],
  ['name,reference,amount,status,time\nTotal Oil,,5,success,2/3/2026', 'The reference is empty'],
  ['', 'The file is empty'],
  [`${PLAIN}003,1${' '.repeat(100_000)}x`, 'Row 4, column "amount"'],
  [Buffer.from(`${PLAIN}Hà,5`, 'latin1'), 'CSV UTF-8'],
  [Buffer.from(PLAIN, 'utf16le'), 'CSV UTF-8'],
  [Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'old XLS format'],
])('refusal %#', async (content, message) => {
  await expect(read(content)).rejects.toThrow(message);
});

test('the row limit counts entries, and blank rows cannot go on for ever either', async () => {
  expect(await read(`${PLAIN}Total,1254567`, { maxRows: 2 })).toEqual(ENTRIES);
  await expect(read(`${PLAIN}003,1`, { maxRows: 2 })).rejects.toMatchObject({ status: 413 });
  await expect(read(`${PLAIN}\n\n\n`, { maxRows: 2 })).rejects.toMatchObject({ status: 413 });
});
