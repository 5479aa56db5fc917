import { createReadStream, createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { sql } from 'kysely';
import { writeInSteps } from '../disk';
import { type PackedRows, unpackRows } from './packed-rows';
import type { RowFormat } from './row-format';
import type { Cell, Sheet } from './sheet';

/** Without it, Excel reads UTF-8 as the computer's old code page and garbles Vietnamese. */
export const CSV_BOM = '\ufeff';
const LINE_END = '\r\n';
const COPY_BYTES = 1024 * 1024;

// Spreadsheets also run the full-width signs, and some trim spaces first. The spaces are spelled out, because
// the database reads this pattern too, and what it takes for \s depends on its locale.
const RUNS_AS_FORMULA =
  /^(?:[\t\r\n]|[ \t\r\n\u00a0\u1680\u2000-\u200a\u2028\u2029\u202f\u205f\u3000\ufeff]*[=+@＝＋－＠-])/;
const NEEDS_QUOTES = /[",;\t\r\n]/;

function csvCell(cell: Cell): string {
  if (typeof cell !== 'string') return String(cell ?? '');
  const text = RUNS_AS_FORMULA.test(cell) ? `'${cell}` : cell;
  return NEEDS_QUOTES.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

/** One row with its line ending. Text that a spreadsheet would run gets a leading `'`; numbers stay numbers. */
export function csvLine(cells: Cell[]): string {
  return cells.map(csvCell).join(',') + LINE_END;
}

/** The same in the database. There it is quicker to quote all text than to ask which needs it. */
export const CSV_ROWS: RowFormat = {
  // Most text starts with a letter or a digit, and is spared the pattern.
  text: (value) => sql`case
    when ascii(${value}) not between 65 and 122 and ascii(${value}) not between 48 and 57
      and ${value} ~ ${sql.lit(RUNS_AS_FORMULA.source)} then '"''' else '"'
    end || replace(${value}, '"', '""') || '"'`,
  betweenCells: ',',
  betweenRows: LINE_END,
};

/** Each batch is rows in the format of `CSV_ROWS`. */
type Batches = AsyncIterable<string>;

async function* textOf(batches: Batches, header?: string[]): AsyncGenerator<string> {
  if (header) yield CSV_BOM + csvLine(header);
  for await (const rows of batches) yield rows + LINE_END;
}

/** Settles once the file is on disk. */
export function writeCsv(
  path: string,
  header: string[],
  batches: Batches,
  signal: AbortSignal,
): Promise<void> {
  return writeInSteps(path, 'w', textOf(batches, header), signal);
}

/** The same from two sources at once. The rows that `readRest` hands to `save` wait on disk for the first to end. */
export async function writeCsvInHalves(
  path: string,
  header: string[],
  first: Batches,
  readRest: (save: (batches: Batches) => Promise<void>) => Promise<void>,
  signal: AbortSignal,
): Promise<void> {
  const restPath = `${path}.rest`;
  const writing = [
    readRest((rest) => pipeline(textOf(rest), createWriteStream(restPath, { mode: 0o600 }), { signal })),
    writeCsv(path, header, first, signal),
  ];
  try {
    await Promise.allSettled(writing);
    await Promise.all(writing);
    const rest = createReadStream(restPath, { highWaterMark: COPY_BYTES });
    await writeInSteps(path, 'a', rest, signal);
  } finally {
    await rm(restPath, { force: true });
  }
}

/** For rows that the database has not written as CSV itself. */
export async function* csvRowsOf({ columns, batches }: Sheet<PackedRows>): AsyncGenerator<string> {
  for await (const packed of batches)
    yield unpackRows(packed, columns)
      .map((cells) => cells.map(csvCell).join(','))
      .join(LINE_END);
}
