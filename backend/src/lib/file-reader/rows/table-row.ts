import type { BankRowKind } from '@merchant-payments/core';
import type { FileColumn } from '@merchant-payments/core/file-words';
import { type Cell, type SheetRow, textOf, UNCALCULATED } from '../cells';
import type { Layout, MoneyColumn } from '../header/layout';
import { amountIn, Row } from '../row';

const DIRECTION_MARK = /^(.{1,40}?)\s?(?:(dr)|cr)\.?$/i;
const NO_FIGURE = /^[-–—]?$/;
/** Three digits after the only mark could be thousands or a fraction, so that form is not among these. */
const WITH_FRACTION = /^([-−]?)(\d+|\d{1,3}(?:\.\d{3})+(?=,)|\d{1,3}(?:,\d{3})+(?=\.))[.,](\d{1,2}|\d{4,9})$/;
const GROUPED_OR_FRACTION = /^\D*\d{1,3}[.,]\d{3}\D*$/;

/** Whole dong with its sign, where a figure of 1 stands for `scale` dong. */
function figureIn(cell: Cell, scale: number): number | undefined {
  const figure = scale === 1 ? amountIn(cell) : scaledFigure(cell, scale);
  if (figure !== undefined) return figure;
  const [, unmarked, debit] = DIRECTION_MARK.exec(textOf(cell)) ?? [];
  const marked = unmarked === undefined ? undefined : figureIn(unmarked, scale);
  return marked && debit ? -Math.abs(marked) : marked;
}

function scaledFigure(cell: Cell, scale: number): number | undefined {
  const text = textOf(cell);
  if (typeof cell !== 'object' && GROUPED_OR_FRACTION.test(text)) return undefined;
  const [, sign, whole, fraction] = WITH_FRACTION.exec(text) ?? [];
  const written = whole
    ? Number(`${sign ? '-' : ''}${whole.replace(/\D/g, '')}.${fraction}`)
    : amountIn(cell);
  const figure = Number((((typeof cell === 'object' ? cell.value : written) ?? NaN) * scale).toPrecision(15));
  return Number.isSafeInteger(figure) ? figure : undefined;
}

/** A row of a payments file or a bank file. */
export class TableRow extends Row<FileColumn> {
  constructor(
    row: SheetRow,
    readonly layout: Layout,
    /** What a note above the table gave, for amounts whose heading has no unit. */
    private readonly notedScale = 1,
  ) {
    super(row, layout);
  }

  /** The payment's. A refund or a chargeback may have one of its own, and the payment's in another column. */
  reference(type: BankRowKind): string {
    const original = type === 'payment' ? '' : this.code('original');
    return (
      (/\w/.test(original) && original) ||
      this.code('reference') ||
      this.refuseValue('reference', 'a reference')
    );
  }

  hasFigure(column: MoneyColumn): boolean {
    const text = this.text(column);
    return !NO_FIGURE.test(text) && text !== UNCALCULATED;
  }

  readableFigure(column: MoneyColumn): number | undefined {
    return this.has(column) ? figureIn(this.cell(column), this.#scaleOf(column)) : undefined;
  }

  figure(column: MoneyColumn): number {
    const cell = this.cell(column);
    if (typeof cell === 'object' && cell.currency) {
      this.refuse(column, `The cell is formatted as ${cell.currency}, and only VND can be loaded.`);
    }
    const scale = this.#scaleOf(column);
    const expected =
      scale === 1 ? 'a whole number of dong' : `a certain amount, where 1 stands for ${scale} dong`;
    return this.readableFigure(column) ?? this.refuseValue(column, expected);
  }

  #scaleOf(column: MoneyColumn): number {
    return this.layout.scales[column] ?? this.notedScale;
  }
}
