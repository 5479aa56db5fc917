import type { LeftOutType } from '@merchant-payments/core/file-words';
import { isFigure, textOf } from '../cells';
import { MONEY_COLUMNS } from '../header/layout';
import { phraseIn } from '../language/phrases';
import { anyOf, plainWords } from '../language/spelling';
import { parseTime } from '../language/times';
import { RUNNING_TOTALS, TOTAL_WORDS } from '../language/vocabulary';
import { isGrandTotal, isRowCount, statedFigures } from '../notes/notes';
import { amountIn } from '../row';
import { type EntryReader, isKind, isLeftOut } from './entries';
import type { TableRow } from './table-row';
import type { Claim } from './totals';

const [TOTAL_WORD, RUNNING_TOTAL] = [anyOf(TOTAL_WORDS), anyOf(RUNNING_TOTALS)];
const IS_COUNT = /^[1-9][\d.,]{0,8}(?: \D+)?$/;
const HAS_WORDS = /\S\s+\S/;
const IS_CODE = /^(?=\D*\d)[^\s:]+$/;
const NO_REFERENCE = /^(?:-*|n\/a)$/i;

/** What a row below the header is, if it is no entry. */
export type NonEntry =
  { is: 'blank' | 'note' } | { is: 'total'; claims: Claim[] } | { is: 'left out'; type: LeftOutType };

/**
 * Tells entries from what else stands below a header: blank rows, totals, notes, signatures, fees and balances.
 * A row is passed over only on evidence. Any other is an entry, and refuses the file if it cannot be read.
 */
export class NonEntries {
  #entryCount = 0;
  #isBelowTotal = false;
  #isBelowGap = false;

  /** `isSum` says whether a figure without a label is the total of the rows so far. */
  constructor(
    private readonly words: EntryReader['words'],
    private readonly isSum: (figure: number) => boolean,
  ) {}

  sort(row: TableRow): NonEntry | undefined {
    const sorted = IS_CODE.test(row.text('reference')) ? this.#sortWithCode(row) : this.#sortWithoutCode(row);
    if (!sorted) this.#entryCount++;
    if (!sorted || sorted.is === 'total') this.#isBelowTotal = this.#isBelowGap = sorted !== undefined;
    if (sorted?.is === 'blank') this.#isBelowGap = true;
    return sorted;
  }

  #sortWithCode(row: TableRow): NonEntry | undefined {
    if (this.#entryCount === 0 && numbersTheColumns(row)) return { is: 'note' };
    return this.#countedTotal(row);
  }

  #sortWithoutCode(row: TableRow): NonEntry | undefined {
    const texts = row.cells.map(textOf).filter(Boolean);
    if (texts.every((text) => /^[-=_–]+$/.test(text))) return { is: 'blank' };
    if (this.#entryCount === 0 && numbersTheColumns(row)) return { is: 'note' };
    const reference = row.text('reference');
    const hasReference = !NO_REFERENCE.test(reference);
    const isEntryLike = hasReference ? this.#hasEntryValues(row) : this.#hasStatus(row) && hasDay(row);
    const label = (hasReference ? [reference] : texts).find(
      (text) => beginsAsTotal(text) || isRowCount(text),
    );
    if (label && !isEntryLike) return { is: 'total', claims: claimsOf(row, label) };
    const type = this.#labelledType(row, hasReference, texts);
    if (type) return { is: 'left out', type };
    const figure = figureOf(row);
    const isUnlabelledTotal =
      !hasReference && figure && this.#entryCount > 1 && !this.#hasEntryValues(row) && this.isSum(figure);
    if (isUnlabelledTotal) return { is: 'total', claims: [] };
    return (
      this.#countedTotal(row) ??
      (this.#isNote(row, hasReference ? reference : '') ? { is: 'note' } : undefined)
    );
  }

  /** The reference column of a total row may hold the number of rows. */
  #countedTotal(row: TableRow): NonEntry | undefined {
    const reference = row.text('reference');
    if (!IS_COUNT.test(reference)) return undefined;
    const label = textOf(row.cells.find(textOf));
    if (!/^\D{3}/.test(label) || this.#hasEntryValues(row) || !(isGrandTotal(label) || isRowCount(label)))
      return undefined;
    const count = amountIn(reference.replace(/ \D+$/, ''));
    const ofCount = count ? [{ label, figures: [count], ...row.placeOf('reference') }] : [];
    return { is: 'total', claims: [...claimsOf(row, label), ...ofCount] };
  }

  /** A row with no reference of its own is what its label or its description says. */
  #labelledType(row: TableRow, hasReference: boolean, texts: string[]): LeftOutType | undefined {
    if (isKind(this.words.type.valueOf(row.text('type')))) return undefined;
    // A credit that lacks its reference may be a payment, whose other cells could say anything.
    const isDebit = (figureOf(row) ?? 0) < 0 || row.hasFigure('debit');
    const others = isDebit ? texts : texts.slice(0, this.#hasStatus(row) ? 0 : 1);
    const labels = hasReference ? [row.text('reference')] : [row.text('description'), ...others];
    const type = labels.map((label) => phraseIn(label)).find(isLeftOut);
    // Without a figure, words about a fee are only a note.
    return type === 'balance' || figureOf(row) !== undefined ? type : undefined;
  }

  #isNote(row: TableRow, reference: string): boolean {
    const isProse = (text: string): boolean =>
      text === '' ||
      text.endsWith(':') ||
      (HAS_WORDS.test(text) && /^\D/.test(text)) ||
      (this.#isBelowGap && !/\d/.test(text));
    const figure = figureOf(row);
    const isSoleText =
      figure === undefined && row.cells.filter(textOf).length === 1 && /^\d{0,2}\D+$/.test(reference);
    if (
      !(isProse(reference) || isSoleText) ||
      this.#hasStatus(row) ||
      (row.text('type') && this.#hasEntryValues(row))
    )
      return false;
    if (figure === undefined) {
      const isNoAmount = (column: (typeof MONEY_COLUMNS)[number]): boolean =>
        isProse(row.text(column)) || parseTime(row.cell(column)) !== undefined;
      return MONEY_COLUMNS.every(isNoAmount) && !(/\d/.test(reference) && hasDay(row));
    }
    // Figures under a total, such as the net.
    return (
      this.#isBelowTotal &&
      !hasDay(row) &&
      (reference === '' || (HAS_WORDS.test(reference) && !/\d/.test(reference)))
    );
  }

  #hasStatus(row: TableRow): boolean {
    return row.text('status') !== '' && this.words.status.valueOf(row.text('status')) !== undefined;
  }

  #hasEntryValues(row: TableRow): boolean {
    return (
      this.#hasStatus(row) ||
      (row.text('type') !== '' && this.words.type.valueOf(row.text('type')) !== undefined) ||
      hasDay(row)
    );
  }
}

/** Words alone, with no reference and no amount. */
export function mayBeHeader(row: TableRow): boolean {
  return (
    !IS_CODE.test(row.text('reference')) &&
    figureOf(row) === undefined &&
    row.cells.filter(textOf).length > 1 &&
    !row.cells.some(isFigure)
  );
}

/** "Tổng công ty" and "Công ty" begin the names of companies, and "TOTAL-1" is a reference. */
function beginsAsTotal(text: string): boolean {
  const words = plainWords(text);
  return (
    TOTAL_WORD.exec(words)?.index === 0 &&
    !/^(?:tong )?cong ty\b/.test(words) &&
    !/^\w+[-_](?!total)/i.test(text)
  );
}

function claimsOf(row: TableRow, label: string): Claim[] {
  if (RUNNING_TOTAL.test(plainWords(label))) return [];
  const isPartial = !isGrandTotal(label) && !isRowCount(label);
  const inColumns = MONEY_COLUMNS.flatMap((column) => {
    const figure = row.readableFigure(column);
    // Beside an amount column, the credits are what is left after fees.
    if (!figure || (column !== 'amount' && row.has('amount'))) return [];
    return { label, figures: [figure], isOfDebits: column === 'debit', isPartial, ...row.placeOf(column) };
  });
  // Figures in other columns are the totals of those, such as the fees, unless the label says that it counts rows.
  const stated = statedFigures(isRowCount(label) && inColumns.length === 0 ? row.cells : [label]);
  return [...inColumns, ...stated.map((claim) => ({ ...claim, row: row.number }))];
}

function figureOf(row: TableRow): number | undefined {
  const figures = MONEY_COLUMNS.map((column) => row.readableFigure(column));
  return figures.find(Boolean) ?? figures.find((figure) => figure === 0);
}

function hasDay(row: TableRow): boolean {
  return row.layout.times.some(({ index }) => parseTime(row.cells[index])?.day);
}

/** Vietnamese forms put (1), (2), (3) under their headings. */
function numbersTheColumns({ cells }: TableRow): boolean {
  const texts = cells.map(textOf).filter(Boolean);
  // A spreadsheet takes (1) for -1.
  return (
    texts.length > 2 &&
    texts.every((text, index) => text.replace(/^-|[()]|=.*/g, '').trim() === String(index + 1))
  );
}
