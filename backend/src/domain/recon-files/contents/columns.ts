import { type PackedRows, packRows } from '@/lib/spreadsheets/packed-rows';
import type { Cell, Column, ColumnKind, Sheet } from '@/lib/spreadsheets/sheet';
import type { FileTexts } from './texts';

type Vocabulary = keyof FileTexts['words'];

/** A column in any language. Its kind is that of its cells or, for the product's codes, the words to show. */
export interface FileColumn {
  name: keyof FileTexts['headings'];
  kind: Exclude<ColumnKind, 'word'> | { words: Vocabulary };
  width: number;
}

export interface RecordColumn<Item> extends FileColumn {
  cell: (item: Item) => Cell | undefined;
}

export function kindOf({ kind }: FileColumn): ColumnKind {
  return typeof kind === 'string' ? kind : 'word';
}

export function sheetOf(
  texts: FileTexts,
  name: keyof FileTexts['sheets'],
  columns: FileColumn[],
  batches: AsyncIterable<PackedRows>,
): Sheet<PackedRows> {
  const worded = (column: FileColumn): Column => ({
    name: column.name,
    heading: texts.headings[column.name],
    kind: kindOf(column),
    width: column.width,
    words: typeof column.kind === 'string' ? undefined : texts.words[column.kind.words],
  });
  return { name: texts.sheets[name], columns: columns.map(worded), batches };
}

/** A row for each record. `read` is not called until the rows are wanted. */
export function sheetOfRecords<Item>(
  texts: FileTexts,
  name: keyof FileTexts['sheets'],
  columns: RecordColumn<Item>[],
  read: () => AsyncIterable<Item[]>,
): Sheet<PackedRows> {
  async function* batches(): AsyncGenerator<PackedRows> {
    for await (const items of read())
      if (items.length > 0) yield packRows(items.map((item) => columns.map(({ cell }) => cell(item))));
  }
  return sheetOf(texts, name, columns, batches());
}
