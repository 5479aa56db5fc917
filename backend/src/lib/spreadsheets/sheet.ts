export type Cell = string | number | null;

/** A `day` cell is written 2027-03-01 and a `time` cell 14:05:09. A `number` is whole. */
export type ColumnKind = 'text' | 'number' | 'day' | 'time';

export interface Column {
  name: string;
  kind: ColumnKind;
  /** In characters. */
  width: number;
}

export interface Layout {
  name: string;
  columns: Column[];
}

/** Rows come in batches, so that a sheet of any length takes the memory of one batch. */
export interface Sheet<Batch = Cell[][]> extends Layout {
  batches: AsyncIterable<Batch> | Iterable<Batch>;
}

/** Drops whatever else a column's definition carries. */
export function layoutOf({ name, columns }: Layout): Layout {
  return { name, columns: columns.map(({ name, kind, width }) => ({ name, kind, width })) };
}
