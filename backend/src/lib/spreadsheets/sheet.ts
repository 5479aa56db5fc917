export type Cell = string | number | null;

/**
 * A `day` cell is written 2027-03-01 and a `time` cell 14:05:09. A `number` is whole.
 * A `word` is one of the product's own codes, and `text` is whatever somebody has typed.
 */
export type ColumnKind = 'text' | 'word' | 'number' | 'day' | 'time';

export interface Column {
  heading: string;
  /** Its heading in a CSV, which is for programs. */
  name?: string;
  kind: ColumnKind;
  /** In characters. */
  width: number;
  /** What a workbook shows in place of each code of a `word` column. */
  words?: Record<string, string> | undefined;
}

export interface Layout {
  name: string;
  columns: Column[];
}

/** Rows come in batches, so that a sheet of any length takes the memory of one batch. */
export interface Sheet<Batch = Cell[][]> extends Layout {
  batches: AsyncIterable<Batch> | Iterable<Batch>;
}
