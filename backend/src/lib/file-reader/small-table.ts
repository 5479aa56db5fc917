import { open } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { type Day, dayOf, formatNumber, VIETNAM_OFFSET_MS } from '@merchant-payments/core';
import type { DateOrder } from '@merchant-payments/core/file-words';
import { OperatorError } from '../config';
import { type Cell, isVietnamese, type SheetRow, textOf } from './cells';
import { eachSheet, sheetsOf } from './formats/sheets';
import { DateOrderFinder } from './language/date-order';
import { meaningAmong } from './language/spelling';
import { parseTime } from './language/times';
import { quoted, refusalOf, tooLarge, unreadable } from './problems';
import { type Positions, Row } from './row';
import { withScratchFile } from './scratch';

const MAX_BYTES = 100 * 2 ** 20;
const MAX_ROWS = 100_000;

/** A row of a file that a command reads whole. */
export class SmallRow<Column extends string> extends Row<Column> {
  constructor(
    row: SheetRow,
    positions: Positions<Column>,
    private readonly datesIn: (column: Column) => DateOrderFinder,
  ) {
    super(row, positions);
  }

  /** The day in Vietnam. Every date of the column has a say in the order of day and month. */
  day(column: Column, dates: DateOrderFinder = this.datesIn(column)): Day {
    const time = parseTime(this.cell(column));
    if (!time?.day) return this.refuseValue(column, 'a day such as 2027-03-31');
    const { clockMs = 0, zoneOffsetMs = VIETNAM_OFFSET_MS } = time;
    return dayOf(dates.read(time.day, time, () => this.placeOf(column)) + clockMs - zoneOffsetMs);
  }
}

/**
 * The rows under the header of a CSV or XLSX file, but for blank ones. `names` has the headings that each column may
 * go by besides its own name, however they are spelled.
 */
export async function readSmallTable<Column extends string>(
  path: string,
  names: Record<Column, readonly string[]>,
  required: readonly NoInfer<Column>[],
  dateOrder?: DateOrder,
): Promise<SmallRow<Column>[]> {
  const file = await open(path).catch(() => {
    throw new OperatorError(`${path} cannot be read.`);
  });
  const columnOf = meaningAmong(names);
  const rows: SmallRow<Column>[] = [];
  const header: Cell[] = [];
  const finders = new Map<Column, DateOrderFinder>();
  const datesIn = (column: Column): DateOrderFinder => {
    const finder = finders.get(column) ?? settledDates(rows, column, header, dateOrder);
    finders.set(column, finder);
    return finder;
  };
  await withScratchFile(tmpdir(), async (scratch) => {
    const source = { fd: file.fd, scratchFd: scratch.fd, maxBytes: MAX_BYTES };
    await eachSheet(await sheetsOf(source, (cells) => matches(columnOf, cells).length), (sheet) => {
      let table: { positions: Positions<Column>; width: number } | undefined;
      return sheet.read((sheetRow) => {
        if (!sheetRow.cells.some(textOf)) return;
        if (table) {
          const row = new SmallRow(sheetRow, table.positions, datesIn);
          if (sheet.isDelimited) row.requireWidth(table.width);
          if (rows.push(row) <= MAX_ROWS) return;
          throw tooLarge(`The file has more than ${formatNumber(MAX_ROWS, 'en')} rows. Split it.`);
        }
        const found = matches(columnOf, sheetRow.cells);
        if (!required.every((needed) => found.some(({ column }) => column === needed))) return;
        table = { positions: positionsOf(found, sheetRow.number), width: sheetRow.cells.length };
        header.push(...sheetRow.cells);
      });
    });
  }).finally(() => file.close());
  if (header.length === 0)
    throw unreadable(`The file needs a header row with the columns ${required.join(', ')}.`);
  return rows;
}

interface Match<Column> {
  column: Column;
  index: number;
  heading: string;
}

function matches<Column>(columnOf: (heading: string) => Column | undefined, cells: Cell[]): Match<Column>[] {
  return cells.flatMap((cell, index) => {
    const heading = textOf(cell);
    const column = columnOf(heading);
    return column ? [{ column, index, heading }] : [];
  });
}

function positionsOf<Column extends string>(found: Match<Column>[], row: number): Positions<Column> {
  const positions: Positions<Column> = { indexes: {}, headings: {} };
  for (const { column, index, heading } of found) {
    const rival = positions.headings[column];
    if (rival)
      throw unreadable(`It and ${quoted(rival)} could both be the ${column}. Rename one.`, {
        row,
        column: heading,
      });
    positions.indexes[column] = index;
    positions.headings[column] = heading;
  }
  return positions;
}

function settledDates<Column extends string>(
  rows: SmallRow<Column>[],
  column: Column,
  header: Cell[],
  stated: DateOrder | undefined,
): DateOrderFinder {
  const finder = new DateOrderFinder(stated);
  for (const row of rows) if (parseTime(row.cell(column))?.day) row.day(column, finder);
  const ofHeadings = header.map(textOf).some(isVietnamese) ? 'day-first' : undefined;
  const { problem } = finder.settle({ periods: [], ofHeadings });
  if (problem) throw refusalOf([problem]);
  return finder;
}
