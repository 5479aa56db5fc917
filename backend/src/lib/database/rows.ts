import { type RawBuilder, sql } from 'kysely';

type SqlType = 'uuid' | 'text' | 'bigint' | 'integer' | 'numeric' | 'boolean' | 'date' | 'timestamptz';
type Value = string | number | boolean | null;

export interface RowSource<Row> {
  /** The column names, for an insert's list or a select. */
  columns: RawBuilder<unknown>;
  /** The rows as a table named `given`. */
  table: (rows: readonly Row[]) => RawBuilder<unknown>;
}

const NEEDS_ESCAPE = /["\\]/;

function quoted(value: Value): string {
  if (value === null) return 'NULL';
  const text = String(value);
  return `"${NEEDS_ESCAPE.test(text) ? text.replaceAll('\\', '\\\\').replaceAll('"', '\\"') : text}"`;
}

/** One array parameter. The driver would quote and escape every element, which only text needs. */
export function arrayOf(type: SqlType, values: readonly Value[]): RawBuilder<unknown> {
  const elements = type === 'text' ? values.map(quoted) : values.map((value) => value ?? 'NULL');
  return sql`${`{${elements.join()}}`}::${sql.raw(type)}[]`;
}

export function columnName(field: string): string {
  return field.replace(/[A-Z]/g, '_$&').toLowerCase();
}

/** Sends any number of rows as one array a column, so that the statement's text and plan never change. */
export function rowSource<Row extends Record<keyof Row, Value>>(
  types: Record<keyof Row, SqlType>,
): RowSource<Row> {
  const fields = Object.entries(types) as [keyof Row & string, SqlType][];
  const columns = sql.raw(fields.map(([field]) => columnName(field)).join(', '));
  return {
    columns,
    table: (rows) => {
      const arrays = fields.map(([field, type]) =>
        arrayOf(
          type,
          rows.map((row) => row[field]),
        ),
      );
      return sql`unnest(${sql.join(arrays)}) as given (${columns})`;
    },
  };
}
