import { type RawBuilder, sql } from 'kysely';
import type { ColumnKind } from './sheet';

type Sql = RawBuilder<unknown>;

/** How the database writes a row as text, which spares the server a step for every cell. */
export interface RowFormat {
  /** Makes somebody's text safe to stand between the separators. Null stays null. */
  text: (value: Sql) => Sql;
  betweenCells: string;
  betweenRows: string;
}

export function cellSql(format: RowFormat, kind: ColumnKind, value: Sql): Sql {
  return kind === 'text' ? format.text(value) : value;
}

/**
 * A row's text from cells that `cellSql` has made. A string is a cell that is the same in every row.
 * Unlike `concat_ws`, `format` keeps the place of a null.
 */
export function rowSql(format: RowFormat, cells: (Sql | string)[]): RawBuilder<string> {
  const pattern = cells.map((cell) => (typeof cell === 'string' ? cell : '%s')).join(format.betweenCells);
  return sql`format(${sql.lit(pattern)}, ${sql.join(cells.filter((cell) => typeof cell !== 'string'))})`;
}
