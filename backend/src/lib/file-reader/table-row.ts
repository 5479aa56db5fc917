import { parseAmount, VIETNAM_OFFSET_MS } from '@merchant-payments/core';
import type { FileColumn } from '@merchant-payments/core/api';
import { type Cell, type SheetRow, SPREADSHEET_DIGITS, textOf } from './cells';
import type { Layout } from './headings';
import { quoted, unreadable } from './problems';
import { parseTime } from './times';
import type { Words } from './words';

const PLAIN_AMOUNT = /^\d{1,15}$/;
export const SCIENTIFIC = /^\d+(?:[.,]\d+e[+-]?|e\+)\d+$/i;
const SPREADSHEET_ERROR = /^#(?:#+|N\/A|[A-Z/0]+[!?])$/;
/** The two ways in which an export keeps a spreadsheet from reading text as a number or a formula. */
const KEPT_AS_TEXT = /^(?:="(.*)"|'(\d+|[=+\-@].*))$/;
const ZERO_WIDTH = /^[\u200b\u200e\u200f]+|[\u200b\u200e\u200f]+$/g;
const KEEP_AS_TEXT = 'Export the file again, or format the column as text before filling it.';

/** A row's values by column. A value that cannot be read for certain refuses the file. */
export class TableRow {
  readonly number: number;
  readonly cells: Cell[];
  #amount: number | undefined;

  constructor(
    { number, cells }: SheetRow,
    private readonly layout: Layout,
  ) {
    this.number = number;
    this.cells = cells;
  }

  has(column: FileColumn): boolean {
    return this.layout.indexes[column] !== undefined;
  }

  /** Empty where the file has no such column. */
  text(column: FileColumn): string {
    return textOf(this.#cell(column));
  }

  /** A reference, an ID or a code: every character matters, leading zeros included. It may be empty. */
  code(column: FileColumn): string {
    const cell = this.#cell(column);
    const text = textOf(cell);
    const lostDigits =
      typeof cell === 'object'
        ? !Number.isInteger(cell.value) || Math.abs(cell.value) >= 10 ** SPREADSHEET_DIGITS
        : SCIENTIFIC.test(text);
    if (lostDigits) {
      const shown = column === 'card' ? 'the card' : quoted(text);
      this.refuse(column, `A spreadsheet has made ${shown} a number, and lost digits. ${KEEP_AS_TEXT}`);
    }
    if (/^\w+$/.test(text)) return text;
    if (SPREADSHEET_ERROR.test(text))
      this.refuse(column, `${quoted(text)} is a spreadsheet's error, not a value.`);
    return text.replace(ZERO_WIDTH, '').replace(KEPT_AS_TEXT, '$1$2');
  }

  reference(): string {
    return this.code('reference') || this.#refuseValue('reference', 'a reference');
  }

  amount(): number {
    return this.readableAmount() ?? this.#refuseValue('amount', 'a whole number of dong');
  }

  readableAmount(): number | undefined {
    if (this.#amount !== undefined) return this.#amount;
    const cell = this.#cell('amount');
    // The number 1234.567 is a fraction of a dong, whereas the same characters as text are grouped thousands.
    const text = typeof cell === 'object' ? textOf({ ...cell, paddedDigits: 0 }) : textOf(cell);
    if (PLAIN_AMOUNT.test(text)) return (this.#amount = Number(text));
    if (typeof cell === 'object' && text.includes('.')) return undefined;
    return (this.#amount = parseAmount(text.replace(KEPT_AS_TEXT, '$1$2')));
  }

  timeMs(): number {
    return (
      this.readableTimeMs() ?? this.#refuseValue('time', 'a time such as 31/03/2027 14:05:09, day first')
    );
  }

  readableTimeMs(): number | undefined {
    const { dayIndex } = this.layout;
    const time = parseTime(this.#cell('time'));
    const day = time?.day ?? parseTime(this.cells[dayIndex ?? -1])?.day;
    if (!time || !day?.dayFirst) return undefined;
    return day.dayFirst + (time.clockMs ?? 0) - (time.zoneOffsetMs ?? VIETNAM_OFFSET_MS);
  }

  word<Value extends string>(column: FileColumn, words: Words<Value>): Value {
    return words.valueOf(this.text(column)) ?? this.#refuseValue(column, `one of: ${words.choices}`);
  }

  refuse(column: FileColumn, problem: string): never {
    throw unreadable(problem, { row: this.number, column: this.layout.headings[column] });
  }

  #refuseValue(column: FileColumn, expected: string): never {
    const text = this.text(column);
    return this.refuse(column, text ? `${quoted(text)} is not ${expected}.` : `The ${column} is empty.`);
  }

  #cell(column: FileColumn): Cell {
    const index = this.layout.indexes[column];
    return index === undefined ? undefined : this.cells[index];
  }
}
