import { sql } from 'kysely';
import type { RowFormat } from './row-format';
import type { Cell, Column } from './sheet';

/** Many rows as one string, which is cheap for the server's own thread to receive and to hand on. */
export type PackedRows = string;

const CELL_END = '\x1f';
const ROW_END = '\x1e';
const SEPARATORS = new RegExp(`[${CELL_END}${ROW_END}]`, 'g');

export const PACKED_ROWS: RowFormat = {
  text: (value) => sql`replace(replace(${value}, ${sql.lit(CELL_END)}, ' '), ${sql.lit(ROW_END)}, ' ')`,
  betweenCells: CELL_END,
  betweenRows: ROW_END,
};

export function packRows(rows: (Cell | undefined)[][]): PackedRows {
  const packCell = (cell: Cell | undefined): string => String(cell ?? '').replace(SEPARATORS, ' ');
  return rows.map((cells) => cells.map(packCell).join(CELL_END)).join(ROW_END);
}

export function unpackRows(packed: PackedRows, columns: Column[]): Cell[][] {
  return packed.split(ROW_END).map((row) =>
    row.split(CELL_END).map((text, index) => {
      if (text === '') return null;
      return columns[index]?.kind === 'number' ? Number(text) : text;
    }),
  );
}
