import { parseAmount } from '@merchant-payments/core';
import { type Cell, type SheetRow, SPREADSHEET_DIGITS, textOf, UNCALCULATED } from './cells';
import { type Place, quoted, unreadable } from './problems';

const PLAIN_AMOUNT = /^\d{1,15}$/;
const WITH_EXPONENT = /^-?\d[.,](\d{1,20})e\+?(\d\d?)$/i;
const SCIENTIFIC = /^\d+(?:[.,]\d+e[+-]?|e\+)\d+$/i;
const SPREADSHEET_ERROR = /^#(?:#+|N\/A|[A-Z/0]+[!?])$/;
/** The two ways in which an export keeps a spreadsheet from reading text as a number or a formula. */
const KEPT_AS_TEXT = /^(?:="(.*)"|'([\d.,]+|[=+\-@].*))$/;
const ZERO_WIDTH = /^[\u200b\u200e\u200f]{1,9}|[\u200b\u200e\u200f]{1,9}$/g;
const KEEP_AS_TEXT = 'Export the file again, or format the column as text before filling it.';
const CALCULATE =
  'The formula has no saved result, or gives 0. Open the workbook in a spreadsheet, and save it.';

/** Where each column stands, and how the file heads it. */
export interface Positions<Column extends string> {
  indexes: Partial<Record<Column, number>>;
  headings: Partial<Record<Column, string>>;
}

/** Whole dong, with its sign, or undefined. */
export function amountIn(cell: Cell): number | undefined {
  // The number 1234.567 is a fraction of a dong, whereas the same characters as text are grouped thousands.
  const text = typeof cell === 'object' ? textOf({ ...cell, paddedDigits: 0 }) : textOf(cell);
  if (PLAIN_AMOUNT.test(text)) return Number(text);
  if (typeof cell === 'object' && text.includes('.')) return undefined;
  const amount = parseAmount(text);
  if (amount !== undefined) return amount;
  const [, fraction, exponent] = WITH_EXPONENT.exec(text) ?? [];
  // A spreadsheet shows 251234 as 2.51E+05, so only a figure with all its digits is certain.
  const figure = fraction && fraction.length >= Number(exponent) ? Number(text.replace(',', '.')) : NaN;
  if (Number.isSafeInteger(figure)) return figure;
  return KEPT_AS_TEXT.test(text) ? parseAmount(text.replace(KEPT_AS_TEXT, '$1$2')) : undefined;
}

/** A row's values by column. A value that cannot be read for certain refuses the file. */
export class Row<Column extends string> {
  readonly number: number;
  readonly cells: Cell[];

  constructor(
    { number, cells }: SheetRow,
    private readonly positions: Positions<Column>,
  ) {
    this.number = number;
    this.cells = cells;
  }

  has(column: Column): boolean {
    return this.positions.indexes[column] !== undefined;
  }

  cell(column: Column): Cell {
    const index = this.positions.indexes[column];
    return index === undefined ? undefined : this.cells[index];
  }

  /** Empty where the file has no such column. */
  text(column: Column): string {
    return textOf(this.cell(column));
  }

  /** A reference, an ID or a code: every character matters, leading zeros included. It may be empty. */
  code(column: Column): string {
    const cell = this.cell(column);
    const text = textOf(cell);
    if (cell === undefined) return text;
    const lostDigits =
      typeof cell === 'object'
        ? !Number.isInteger(cell.value) || Math.abs(cell.value) >= 10 ** SPREADSHEET_DIGITS
        : SCIENTIFIC.test(text);
    if (lostDigits) {
      const shown = column === 'card' ? 'the card' : quoted(text);
      this.refuse(column, `A spreadsheet has made ${shown} a number, and lost digits. ${KEEP_AS_TEXT}`);
    }
    if (/^\w*$/.test(text)) return text;
    if (text === UNCALCULATED) this.refuse(column, CALCULATE);
    if (SPREADSHEET_ERROR.test(text))
      this.refuse(column, `${quoted(text)} is a spreadsheet's error, not a value.`);
    return text.replace(ZERO_WIDTH, '').replace(KEPT_AS_TEXT, '$1$2');
  }

  amount(column: Column): number {
    return amountIn(this.cell(column)) ?? this.refuseValue(column, 'a whole number of dong');
  }

  /** A stray separator shifts the rest of a text file's row into the wrong columns. */
  requireWidth(width: number): void {
    if (this.cells.length <= width || !this.cells.slice(width).some(textOf)) return;
    const problem =
      'The row has more values than the header. Put a value that holds the separator in quotes.';
    throw unreadable(problem, { row: this.number });
  }

  placeOf(column: Column): Place {
    return { row: this.number, column: this.positions.headings[column] };
  }

  refuse(column: Column, problem: string): never {
    throw unreadable(problem, this.placeOf(column));
  }

  refuseValue(column: Column, expected: string): never {
    const text = this.text(column);
    if (text === UNCALCULATED) this.refuse(column, CALCULATE);
    return this.refuse(column, text ? `${quoted(text)} is not ${expected}.` : `The ${column} is empty.`);
  }
}
