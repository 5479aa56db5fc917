import { open } from 'node:fs/promises';
import { OperatorError } from '@/lib/config';
import { type Cell, type SheetRow, textOf, wordKey } from '@/lib/file-reader/cells';
import { csvSheet } from '@/lib/file-reader/csv';
import { quoted, unreadable } from '@/lib/file-reader/problems';
import { SCIENTIFIC } from '@/lib/file-reader/table-row';

export interface Transfer {
  row: number;
  payoutId: string;
  bankRef: string;
}

const COLUMNS = ['payout_id', 'bank_ref'];

function indexesIn(cells: Cell[]): number[] {
  const keys = cells.map((cell) => wordKey(textOf(cell)));
  return COLUMNS.map((column) => keys.indexOf(wordKey(column)));
}

const countHeadings = (cells: Cell[]): number => indexesIn(cells).filter((index) => index >= 0).length;

/** The rows that have a reference. Being paid cannot be undone, so any doubt refuses the whole file. */
export async function readTransfers(path: string): Promise<Transfer[]> {
  const file = await open(path).catch(() => {
    throw new OperatorError(`${path} cannot be read.`);
  });
  const rows: SheetRow[] = [];
  await csvSheet(file.fd, countHeadings)
    .read((row) => rows.push(row))
    .finally(() => file.close());
  const header = rows.find(({ cells }) => countHeadings(cells) === COLUMNS.length);
  if (!header)
    throw unreadable('The file needs a header row with the column payout_id and the column bank_ref.');
  const indexes = indexesIn(header.cells);
  return rows.slice(rows.indexOf(header) + 1).flatMap(({ number: row, cells }) => {
    const [payoutId = '', bankRef] = indexes.map((index) => textOf(cells[index]));
    if (!bankRef) return [];
    if (cells.length > header.cells.length)
      throw unreadable('It has more cells than the header, so some may have shifted.', { row });
    if (SCIENTIFIC.test(bankRef)) {
      const problem = `A spreadsheet has made it the number ${quoted(bankRef)}. Format the column as text, and fill it again.`;
      throw unreadable(problem, { row, column: 'bank_ref' });
    }
    return [{ row, payoutId, bankRef }];
  });
}
