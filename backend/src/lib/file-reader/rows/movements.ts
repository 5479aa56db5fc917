import type { BankRowKind } from '@merchant-payments/core';
import type { FileValue } from '@merchant-payments/core/file-words';
import { textOf, UNCALCULATED } from '../cells';
import { MONEY_COLUMNS, type MoneyColumn } from '../header/layout';
import type { Place, Problem } from '../problems';
import type { TableRow } from './table-row';

export type Direction = FileValue['direction'];

/** An amount without its sign. The direction is absent where only the lack of a minus speaks for a credit. */
export interface Movement {
  amount: number;
  direction: Direction | undefined;
}

/** What each kind of row is when its money comes in, and when it goes out. */
const KINDS: Record<BankRowKind, Partial<Record<Direction, BankRowKind>>> = {
  payment: { credit: 'payment', debit: 'refund' },
  refund: { credit: 'refund_returned', debit: 'refund' },
  chargeback: { credit: 'chargeback_won', debit: 'chargeback' },
  refund_returned: { credit: 'refund_returned' },
  chargeback_won: { credit: 'chargeback_won' },
};

export function isDebit(kind: BankRowKind): boolean {
  return kind === 'refund' || kind === 'chargeback';
}

/** Works out how much each row moves and which way, and watches that the whole file keeps to one way of saying so. */
export class Movements {
  /** Some refund or chargeback has a minus, so one without it is money that came back. */
  #isSigned: boolean;
  #hasUnsignedDebit = false;
  readonly #debitSigns = new Map<number, Place>();
  readonly #sales: Record<Direction, number> = { credit: 0, debit: 0 };
  #firstDebitedSale: Place | undefined;

  constructor(isSigned: boolean) {
    this.#isSigned = isSigned;
  }

  /** Whether rows were read as unsigned before a minus showed that they are not. */
  get misreadSigns(): boolean {
    return this.#isSigned && this.#hasUnsignedDebit;
  }

  /** `stated` is what the row's words say of its direction. */
  of(row: TableRow, stated: Direction | undefined): Movement {
    const { figure, side } =
      row.has('credit') || row.has('debit')
        ? this.#fromSides(row)
        : { figure: row.figure('amount'), side: undefined };
    const direction = figure < 0 ? 'debit' : side;
    if (direction && stated && direction !== stated) {
      row.refuse(
        row.has('direction') ? 'direction' : 'type',
        `The row is marked as a ${stated}, but its amount is a ${direction}.`,
      );
    }
    return { amount: Math.abs(figure), direction: direction ?? stated };
  }

  kindOf(row: TableRow, named: BankRowKind | undefined, { direction }: Movement): BankRowKind {
    if (!named) return direction === 'debit' ? 'refund' : 'payment';
    const isBySign = !row.has('debit') && !row.has('direction');
    if (isDebit(named) && isBySign) {
      if (direction === 'debit') this.#isSigned = true;
      else if (this.#isSigned) direction = 'credit';
      else this.#hasUnsignedDebit = true;
    }
    if (!direction) return named;
    if (named === 'payment' && !isBySign) this.#noteSale(row, direction);
    return (
      KINDS[named][direction] ??
      row.refuse('type', 'A row of this type brings money back, but its amount is a debit.')
    );
  }

  problem(): Problem | undefined {
    if (this.#debitSigns.size > 1) {
      const problem =
        'Some debits have a minus and some have none, so it is not certain which of them were given back.';
      return { problem, ...[...this.#debitSigns.values()].at(-1) };
    }
    if (this.#sales.debit <= this.#sales.credit) return undefined;
    const problem =
      'Most sales are debits, as on a customer’s statement. Leave the directions out with ignore=HEADING, or turn them round with value=direction:WORD=MEANING or column=credit:HEADING.';
    return { problem, ...this.#firstDebitedSale };
  }

  #noteSale(row: TableRow, direction: Direction): void {
    this.#sales[direction]++;
    if (direction === 'debit')
      this.#firstDebitedSale ??= row.placeOf(row.has('direction') ? 'direction' : 'debit');
  }

  /** An amount column beside the two sides is the amount before fees, so it wins. */
  #fromSides(row: TableRow): { figure: number; side: Direction | undefined } {
    const figureOf = (column: MoneyColumn): number => (row.hasFigure(column) ? row.figure(column) : 0);
    const [amount, credit, debit] = [figureOf('amount'), figureOf('credit'), figureOf('debit')];
    if (credit && debit)
      row.refuse(
        'debit',
        'The row has both a credit and a debit. If one column is something else, leave it out with ignore=HEADING.',
      );
    if (amount && debit && !row.has('credit') && Math.abs(amount) !== Math.abs(debit)) {
      row.refuse(
        'debit',
        'The debit is not the row’s amount. If this column is something else, leave it out with ignore=HEADING.',
      );
    }
    if (!(amount || credit || debit)) requireZero(row);
    if (debit && !this.#debitSigns.has(Math.sign(debit)))
      this.#debitSigns.set(Math.sign(debit), row.placeOf('debit'));
    // Without a column of debits, that of the credits may be no more than the amount after fees.
    const isCredit = credit > 0 && row.has('debit');
    return {
      figure: amount || credit || debit,
      side: debit || credit < 0 ? 'debit' : isCredit ? 'credit' : undefined,
    };
  }
}

function requireZero(row: TableRow): void {
  const uncalculated = MONEY_COLUMNS.find((column) => textOf(row.cell(column)) === UNCALCULATED);
  if (uncalculated) row.refuseValue(uncalculated, 'an amount');
  if (!MONEY_COLUMNS.some((column) => row.hasFigure(column))) {
    row.refuse(row.has('credit') ? 'credit' : 'debit', 'The row has neither a credit nor a debit.');
  }
}
