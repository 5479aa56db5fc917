import { formatNumber, type Price } from '@merchant-payments/core';
import { CSV_BOM, csvLine } from '@/lib/spreadsheets/csv';

const SHOWN_LINES = 20;

type Cell = string | number | null;
export type Columns<Item> = Record<string, (item: Item) => Cell>;

export interface Format {
  json?: true;
  csv?: true;
}

export const figure = (value: number): string => formatNumber(value, 'en').replace('−', '-');
export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${figure(count)} ${count === 1 ? one : many}`;
export const yesOrNo = (value: boolean): string => (value ? 'yes' : 'no');

/** In percent too, since a rate is easily typed in the wrong unit. */
export function priceInWords({ ratePermille, fixedFee, vatPercent }: Price): string {
  const vat = vatPercent === null ? '' : ` (${vatPercent}% VAT included)`;
  return `${ratePermille}‰ (${Number((ratePermille / 10).toFixed(3))}%) + ${figure(fixedFee)}${vat}`;
}

/** For a command that the operator may paste. A file's text must stay one word in their shell. */
export function shellWord(text: string): string {
  return /^[\w.:/@=+-]+$/.test(text) ? text : `'${text.replaceAll("'", `'\\''`)}'`;
}

/** As many lines as a person will read, of `total`. */
export function firstLines(lines: string[], total = lines.length): string[] {
  const shown = lines.slice(0, SHOWN_LINES);
  return total > shown.length ? [...shown, `…and ${figure(total - shown.length)} more.`] : shown;
}

/** Merchants write some of this text, and a terminal obeys control characters. */
export function plain(text: string): string {
  return text.replace(/(?!\n)\p{Cc}/gu, ' ');
}

export function printResult(format: Format, reply: unknown, ...lines: string[]): void {
  console.log(format.json ? JSON.stringify(reply, null, 2) : plain(lines.join('\n')));
}

export function printList<Item>(format: Format, items: Item[], columns: Columns<Item>): void {
  const headings = Object.keys(columns);
  const rows = items.map((item) => Object.values(columns).map((cellOf) => cellOf(item)));
  if (format.csv) process.stdout.write(CSV_BOM + [headings, ...rows].map(csvLine).join(''));
  else printResult(format, items, items.length > 0 ? table(headings, rows) : 'Nothing to list.');
}

export function table(headings: string[], rows: Cell[][]): string {
  const shown = (cell: Cell): string =>
    typeof cell === 'number' ? figure(cell) : (cell ?? '').replace(/\s+/g, ' ');
  const lines = [headings.map((heading) => heading.toUpperCase()), ...rows.map((row) => row.map(shown))];
  const padders = headings.map((_, column) => {
    const width = lines.reduce((widest, line) => Math.max(widest, line[column]!.length), 0);
    const isFigures = rows.some((row) => typeof row[column] === 'number');
    return (text: string) => (isFigures ? text.padStart(width) : text.padEnd(width));
  });
  return lines
    .map((line) =>
      line
        .map((text, column) => padders[column]!(text))
        .join('  ')
        .trimEnd(),
    )
    .join('\n');
}

/** One line that rewrites itself in a terminal. Elsewhere, a line every few seconds. */
export class Progress {
  #shownAtMs = Date.now();

  show(text: string): void {
    const { isTTY } = process.stderr;
    if (Date.now() - this.#shownAtMs < (isTTY ? 100 : 3000)) return;
    this.#shownAtMs = Date.now();
    process.stderr.write(isTTY ? `\r${text}\x1b[K` : `${text}\n`);
  }

  clear(): void {
    if (process.stderr.isTTY) process.stderr.write('\r\x1b[K');
  }
}
