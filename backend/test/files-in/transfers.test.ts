import { expect, test } from 'vitest';
import { readTransfers } from '@/cli/transfers-file';
import { useFolder } from '../support/folder';

const folder = useFolder();
const read = (...lines) => readTransfers(folder.write('transfers.csv', ...lines));

test('a transfers file is read as a spreadsheet saves it', async () => {
  const transfers = await read(
    '\ufeffChi ngày 02/03;;',
    ' Bank Ref ;unit;PAYOUT ID',
    '0042;"A; B";p1',
    ';A;p2',
    ';;',
  );
  expect(transfers).toEqual([{ row: 3, payoutId: 'p1', bankRef: '0042' }]);
});

test.each([
  ['p1,Sách, bút,488900,', 'Row 2: It has more cells'],
  ['p1,"Sách,488900,FT1', 'Row 2: A quoted value'],
  ['p1,Sách,488900,2.7E+15', 'Row 2, column "bank_ref"'],
])('a doubtful row refuses it whole: %s', async (row, problem) => {
  await expect(read('payout_id,unit,amount_due,bank_ref', row, 'p2,A,1,FT2')).rejects.toThrow(problem);
});
