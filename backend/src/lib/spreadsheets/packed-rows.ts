import { type RawBuilder, sql } from 'kysely';
import { inJoinedBatches } from '../database/batches';
import type { Db } from '../database/connect';
import type { Cell, Column, Sheet } from './sheet';

/**
 * Many rows as one string, which is cheap for the server's own thread to receive and to hand on.
 * The separators are control characters, which the API refuses in any text.
 */
export type PackedRows = string;

const CELL_END = '\x1f';
const ROW_END = '\x1e';
const SEPARATORS = new RegExp(`[${CELL_END}${ROW_END}]`, 'g');

export interface RecordColumn<Item> extends Column {
  cell: (item: Item) => Cell | undefined;
}

/** A sheet with a row for each record. `read` is not called until the rows are wanted. */
export function sheetOfRecords<Item>(
  name: string,
  columns: RecordColumn<Item>[],
  read: () => AsyncIterable<Item[]>,
): Sheet<PackedRows> {
  const pack = (item: Item): string =>
    columns.map(({ cell }) => String(cell(item) ?? '').replace(SEPARATORS, ' ')).join(CELL_END);
  async function* batches(): AsyncGenerator<PackedRows> {
    for await (const items of read()) if (items.length > 0) yield items.map(pack).join(ROW_END);
  }
  return { name, columns, batches: batches() };
}

export function unpackRows(packed: PackedRows, columns: Column[]): Cell[][] {
  return packed.split(ROW_END).map((row) =>
    row.split(CELL_END).map((text, index) => {
      if (text === '') return null;
      return columns[index]?.kind === 'number' ? Number(text) : text;
    }),
  );
}

/** SQL that packs one row in the database. Unlike `concat_ws`, `format` keeps the place of a null. */
export function packedCells(cells: RawBuilder<unknown>[]): RawBuilder<string> {
  return sql`format(${sql.lit(cells.map(() => '%s').join(CELL_END))}, ${sql.join(cells)})`;
}

/** For a cell whose text did not come through the API. */
export function withoutSeparators(text: RawBuilder<unknown>): RawBuilder<string> {
  return sql`translate(${text}, ${sql.lit(CELL_END + ROW_END)}, '  ')`;
}

/** Reads a query whose one column is made by `packedCells`. */
export function fetchPacked(transaction: Db, query: RawBuilder<unknown>): AsyncGenerator<PackedRows> {
  return inJoinedBatches(transaction, query, ROW_END);
}
