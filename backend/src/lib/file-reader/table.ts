import type { FileColumn, NamedColumn, UsedColumns } from '@merchant-payments/core/api';
import { formatNumber } from '@merchant-payments/core';
import { Refusal } from '../errors';
import { type Sheet, type SheetRow, textOf } from './cells';
import { csvSheet } from './csv';
import { NonEntries } from './non-entries';
import { type Columns, Headings, type Layout } from './headings';
import { inSheet, tooLarge, unreadable } from './problems';
import { readBytes } from './scratch';
import { TableRow } from './table-row';
import { xlsxSheets } from './xlsx';

const ZIP_SIGNATURE = '504b0304';
const OLD_OFFICE_SIGNATURE = 'd0cf11e0';
const MAX_TITLE_ROWS = 200;
const FULL_SHEET_ROWS = 1_048_576;

export interface TableSource {
  fd: number;
  /** An empty file for a workbook's texts. */
  scratchFd: number;
  named: readonly NamedColumn[];
  maxBytes: number;
  maxRows: number;
}

export interface TableSummary {
  rows: number;
  columns: UsedColumns;
}

/** Hands over each entry of a CSV file, or of every sheet of a workbook that has the table's header. */
export async function readTable(
  source: TableSource,
  columns: Columns,
  onEntry: (row: TableRow) => void,
): Promise<TableSummary> {
  const headings = new Headings(columns, source.named);
  const table = new Table(headings, source.maxRows, onEntry);
  for (const sheet of await sheetsOf(source, headings)) {
    try {
      await table.readSheet(sheet);
    } catch (error) {
      throw error instanceof Refusal && sheet.name ? inSheet(error.body, sheet.name) : error;
    }
  }
  return table.summary();
}

async function sheetsOf({ fd, scratchFd, maxBytes }: TableSource, headings: Headings): Promise<Sheet[]> {
  const signature = readBytes(fd, { position: 0, length: 4 }).toString('hex');
  if (signature === '') throw unreadable('The file is empty.');
  if (signature === OLD_OFFICE_SIGNATURE) {
    throw unreadable(
      'The workbook is in the old XLS format, or has a password. Save it as XLSX without one.',
    );
  }
  if (signature === ZIP_SIGNATURE) return xlsxSheets(fd, scratchFd, maxBytes);
  return [csvSheet(fd, (cells) => headings.foundIn(cells).length)];
}

class Table {
  #firstLayout: Layout | undefined;
  #layout: Layout | undefined;
  #nonEntries: NonEntries;
  /** The row that came nearest to being a header, to say what it lacks. */
  #nearest: { found: FileColumn[]; row?: number } = { found: [] };
  #lastRowNumber = 0;
  #entryCount = 0;
  #otherCount = 0;

  constructor(
    private readonly headings: Headings,
    private readonly maxRows: number,
    private readonly onEntry: (row: TableRow) => void,
  ) {
    this.#nonEntries = new NonEntries(headings);
  }

  async readSheet(sheet: Sheet): Promise<void> {
    // A table that filled its sheet may go on in the next without a header.
    if (this.#lastRowNumber < FULL_SHEET_ROWS) this.#layout = undefined;
    let titleRows = 0;
    await sheet.read((row) => {
      this.#lastRowNumber = row.number;
      if (this.#layout) return this.#take(row, this.#layout, sheet);
      this.#countOther();
      if (row.cells.some(Boolean) && ++titleRows <= MAX_TITLE_ROWS) this.#tryAsHeader(row);
      // A text file has no other sheet to hope for.
      if (titleRows > MAX_TITLE_ROWS && sheet.isDelimited) throw this.#noHeader();
    });
  }

  summary(): TableSummary {
    if (!this.#firstLayout) throw this.#noHeader();
    return { rows: this.#entryCount, columns: this.#firstLayout.headings };
  }

  #tryAsHeader(row: SheetRow): void {
    const found = this.headings.foundIn(row.cells);
    if (found.length > this.#nearest.found.length) this.#nearest = { found, row: row.number };
    if (!found.includes('reference') || !found.includes('amount')) return;
    this.#layout = this.headings.layoutOf(row);
    this.#nonEntries = new NonEntries(this.headings);
    this.#firstLayout ??= this.#layout;
    if (Object.keys(this.#layout.headings).join() !== Object.keys(this.#firstLayout.headings).join()) {
      throw unreadable('This sheet has other columns than the first. Send each table as a file of its own.', {
        row: row.number,
      });
    }
  }

  #take(sheetRow: SheetRow, layout: Layout, { isDelimited }: Sheet): void {
    const row = new TableRow(sheetRow, layout);
    if (this.#nonEntries.includes(row)) return this.#countOther();
    if (isDelimited && row.cells.length > layout.width && row.cells.slice(layout.width).some(textOf)) {
      const problem =
        'The row has more values than the header. Put a value that holds the separator in quotes.';
      throw unreadable(problem, { row: row.number });
    }
    if (++this.#entryCount > this.maxRows) throw this.#tooManyRows();
    this.onEntry(row);
  }

  #countOther(): void {
    if (++this.#otherCount > this.maxRows) throw this.#tooManyRows();
  }

  #tooManyRows(): Refusal {
    return tooLarge(`The file has more than ${formatNumber(this.maxRows, 'en')} rows. Send it in parts.`);
  }

  #noHeader(): Refusal {
    const { found, row } = this.#nearest;
    return unreadable(this.headings.lacking(found)!, { row });
  }
}
