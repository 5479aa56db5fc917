import type { FileColumn, NamedColumn, UsedColumns } from '@merchant-payments/core/api';
import { type Cell, type SheetRow, textOf, wordKey } from './cells';
import { quoted, unreadable } from './problems';

/** Where a file has two of a column's names, the earlier one wins. */
const NAMES: Record<FileColumn, string[]> = {
  reference: ['gateway_ref', 'Mã giao dịch', 'Transaction ID', 'Mã tham chiếu', 'Reference'],
  amount: ['amount', 'Số tiền'],
  status: ['status', 'Trạng thái'],
  mid: ['mid', 'Merchant ID'],
  time: ['time', 'created_at', 'Thời gian GD', 'Transaction Date', 'Date', 'Ngày'],
  type: ['type', 'Loại giao dịch'],
  order: ['order_id', 'Mã đơn hàng'],
  method: ['method', 'Phương thức'],
  card: ['card', 'Số thẻ'],
  failure_code: ['failure_code', 'Mã lỗi'],
};

const MAX_HEADING_LENGTH = 200;

export interface Columns {
  required: readonly FileColumn[];
  optional: readonly FileColumn[];
}

export interface Layout {
  indexes: Partial<Record<FileColumn, number>>;
  headings: UsedColumns;
  /** A second time column, for files that give the day and the time of day apart. */
  dayIndex: number | undefined;
  width: number;
}

/** A unit in brackets, as in "Số tiền (VND)", is no part of a name. */
function headingKey(heading: string): string {
  return wordKey(
    heading
      .slice(0, MAX_HEADING_LENGTH)
      .normalize('NFKC')
      .replace(/\([^)]*\)|\[[^\]]*\]/g, ''),
  );
}

/** Recognises the header row of one kind of file. */
export class Headings {
  readonly #keys: Map<FileColumn, string[]>;
  readonly #named: Map<FileColumn, string>;

  constructor(
    private readonly columns: Columns,
    named: readonly NamedColumn[],
  ) {
    const wanted = [...columns.required, ...columns.optional];
    this.#named = new Map(named.map(({ column, heading }) => [column, heading]));
    const taken = named.map(({ heading }) => headingKey(heading));
    this.#keys = new Map(
      wanted.map((column) => {
        const heading = this.#named.get(column);
        const usual = NAMES[column].map(headingKey).filter((key) => !taken.includes(key));
        return [column, heading ? [headingKey(heading)] : usual];
      }),
    );
  }

  /** The wanted columns that this row has a heading for. */
  foundIn(cells: Cell[]): FileColumn[] {
    const keys = new Set(cells.map((cell) => headingKey(textOf(cell))));
    keys.delete('');
    return [...this.#keys]
      .filter(([, names]) => names.some((key) => keys.has(key)))
      .map(([column]) => column);
  }

  /** What is wrong with a header row that has only these columns, if anything. */
  lacking(found: readonly FileColumn[]): string | undefined {
    const needed = [...this.#keys.keys()].filter(
      (column) => this.columns.required.includes(column) || this.#named.has(column),
    );
    const column = needed.find((candidate) => !found.includes(candidate));
    if (!column) return undefined;
    const heading = this.#named.get(column);
    if (heading) return `No column is headed ${quoted(heading)}, which was given for the ${column}.`;
    const names = NAMES[column].map(quoted).join(', ');
    return `The ${column} column is missing. Head it ${names}, or name it with column=${column}:HEADING.`;
  }

  layoutOf({ number, cells }: SheetRow): Layout {
    const problem = this.lacking(this.foundIn(cells));
    if (problem) throw unreadable(problem, { row: number });
    const texts = Array.from(cells, (cell) =>
      textOf(cell)
        .slice(0, MAX_HEADING_LENGTH)
        .replace(/\p{Cc}+/gu, ' '),
    );
    const layout: Layout = { indexes: {}, headings: {}, dayIndex: undefined, width: cells.length };
    for (const column of this.#keys.keys()) {
      const [best = [], nextBest] = this.#candidates(column, texts);
      const [index, rival] = best;
      if (index === undefined) continue;
      if (rival !== undefined) {
        const advice = `Rename one, or say which with column=${column}:HEADING.`;
        throw unreadable(`Two columns could be the ${column}. ${advice}`, {
          row: number,
          column: texts[rival],
        });
      }
      layout.indexes[column] = index;
      layout.headings[column] = texts[index];
      if (column === 'time') layout.dayIndex = nextBest?.[0];
    }
    return layout;
  }

  /** For each of the column's names that the row has, best first, where it stands. */
  #candidates(column: FileColumn, texts: string[]): number[][] {
    const where = (matches: (text: string) => boolean): number[] =>
      texts.flatMap((text, index) => (text && matches(text) ? [index] : []));
    const named = this.#named.get(column);
    const withSameUnit = named ? where((text) => wordKey(text) === wordKey(named)) : [];
    if (withSameUnit.length > 0) return [withSameUnit];
    const places = this.#keys.get(column)!.map((key) => where((text) => headingKey(text) === key));
    return places.filter((indexes) => indexes.length > 0);
  }
}
