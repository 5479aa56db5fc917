import { expect, test } from 'vitest';
import { readResults } from '@/cli/transfers-file';
import { useFolder } from '../support/folder';

const folder = useFolder();
const read = (lines, reading = {}) => readResults(folder.write('results.csv', ...lines), reading);
const MEMO = 'MP3F9A1C72B0D4 QT CN SAIGON0001 TU 010327 DEN 010327';
const HEADER = 'memo,account,amount,bank_ref,paid_on,status';

test('results are read as a bank writes them, around its title and total', async () => {
  const rows = await read([
    '\ufeffKẾT QUẢ CHUYỂN TIỀN THEO LÔ;;;;;;;',
    'STT;Số tài khoản thụ hưởng;Số tiền (VND);Nội dung / Description;Mã giao dịch;Ngày giao dịch;Trạng thái (Status);Lý do;Remarks',
    `1;0071 0001;5.402.838;${MEMO};0042;02/03/2027 15:04;Thành công;`,
    `2;0071000222;1.000;"MBVCB.${MEMO}";0043;02/03/2027;Không thành công;Sai tên`,
    `3;0071000333;2.000;${MEMO};;;Chờ duyệt;`,
    'Tổng cộng;;5.405.838;;;;;',
  ]);
  expect(rows).toMatchObject([
    {
      row: 3,
      amount: 5_402_838,
      bankAccount: '0071 0001',
      result: { status: 'paid', bankRef: '0042', paidOn: '2027-03-02' },
    },
    { row: 4, result: { status: 'returned', reason: 'Sai tên' } },
    { row: 5, result: { status: 'in_transit' } },
  ]);
});

test.each([
  ['GD thành công', 'paid'],
  ['Thành công / Success', 'paid'],
  ['Đã hoàn tất', 'paid'],
  ['Transaction declined', 'returned'],
  ['Thất bại (Failed)', 'returned'],
  ['Đang chờ xử lý', 'in_transit'],
])('headings and the status "%s" are read as in other files', async (word, status) => {
  const header = 'Nội dung giao dịch,STK,Số tiền GD,Mã GD,Transaction date,Kết quả giao dịch';
  expect(await read([header, `${MEMO},0071000111,1000,FT1,2027-03-02,${word}`])).toMatchObject([
    { amount: 1000, result: { status } },
  ]);
});

test.each([
  ...['Timeout', 'Error', 'Approved', 'Failed - timeout', 'Success / Returned'].map((word) => [
    `${MEMO},0071000111,1000,FT1,2027-03-02,${word}`,
    'does not say whether the money left',
  ]),
  [`${MEMO},0071000111,1000,FT1,2027-03-02,`, 'does not say whether the money left'],
  [`${MEMO},0071000111,1000,,2027-03-02,Paid`, 'needs the bank’s reference'],
  [`${MEMO},0071000111,1000,2.7E+15,2027-03-02,Paid`, 'lost digits'],
  [`${MEMO},7.1E+10,1000,FT1,2027-03-02,Paid`, 'lost digits'],
  [`${MEMO},0071000111,1,000,FT1,2027-03-02,Paid`, 'more values than the header'],
  [`${MEMO},0071000111,1000,FT1,02/03/2027,Paid`, 'day-first'],
])('a doubtful row refuses the file: %s', async (row, problem) => {
  await expect(read([HEADER, row])).rejects.toThrow(problem);
});

test('a status under an unknown heading is never passed over', async () => {
  const lines = ['memo,account,amount,bank_ref,paid_on,KQ', `${MEMO},0071000111,1000,FT1,2027-03-02,Failed`];
  await expect(read(lines)).rejects.toThrow('no status column');
  await expect(read(lines, { allPaid: true })).rejects.toThrow('"Failed"');
  expect(await read(lines, { headings: { status: 'KQ' } })).toMatchObject([
    { result: { status: 'returned' } },
  ]);
});
