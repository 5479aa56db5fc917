import type { Cell, Sheet } from './sheet';

/** Without it, Excel reads UTF-8 as the computer's old code page and garbles Vietnamese. */
export const CSV_BOM = '\ufeff';

// Spreadsheets also run the full-width signs, and some trim spaces first.
const RUNS_AS_FORMULA = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;
const NEEDS_QUOTES = /[",;\t\r\n]/;
const NEEDS_CARE = new RegExp(`${RUNS_AS_FORMULA.source}|${NEEDS_QUOTES.source}`);

function csvCell(cell: Cell): string {
  if (typeof cell !== 'string') return String(cell ?? '');
  if (!NEEDS_CARE.test(cell)) return cell;
  const text = RUNS_AS_FORMULA.test(cell) ? `'${cell}` : cell;
  return NEEDS_QUOTES.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

/** One row with its line ending. Text that a spreadsheet would run gets a leading `'`; numbers stay numbers. */
export function csvLine(cells: Cell[]): string {
  return `${cells.map(csvCell).join(',')}\r\n`;
}

export async function* csvText({ columns, batches }: Sheet): AsyncGenerator<string> {
  yield CSV_BOM + csvLine(columns.map((column) => column.name));
  for await (const rows of batches) yield rows.map(csvLine).join('');
}
