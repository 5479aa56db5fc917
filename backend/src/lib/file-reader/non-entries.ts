import { textOf } from './cells';
import type { Headings } from './headings';
import type { TableRow } from './table-row';
import { STATUS_WORDS, TYPE_WORDS } from './words';

const TOTAL_WORD = '(?:t[oổ]ng(?: c[oộ]ng)?|c[oộ]ng|(?:grand |sub[ -]?)?totals?|sum)';
/** "Tổng công ty" and "Công ty" begin the names of companies. */
const BEGINS_AS_TOTAL = new RegExp(`^${TOTAL_WORD}(?:$|[\\s:(/])(?!(?:c[oô]ng )?ty\\b)`, 'i');
const IS_TOTAL = new RegExp(`^${TOTAL_WORD}\\s?:?$`, 'i');
const IS_COUNT = /^[1-9][\d.,]{0,8}(?: \D+)?$/;
const HAS_WORDS = /\S\s+\S/;
const IS_CODE = /^[\w-]*\d[\w-]*$/;

/**
 * Tells entries from what else stands below a header: blank rows, totals, notes, signatures and the header again.
 * A row is passed over only on evidence. Any other is an entry, and refuses the file if it cannot be read.
 */
export class NonEntries {
  #entryCount = 0;
  /** What a total without a label may be: the sum of all entries, or of those that did not fail. */
  #sums = { all: 0, settled: 0 };
  #isBelowTotal = false;
  #isBelowGap = false;

  constructor(private readonly headings: Headings) {}

  includes(row: TableRow): boolean {
    const firstText = textOf(row.cells.find((cell) => textOf(cell) !== ''));
    if (firstText === '') return (this.#isBelowGap = true);
    const reference = row.text('reference');
    if (this.#isTotal(row, reference, firstText)) return (this.#isBelowTotal = this.#isBelowGap = true);
    if (this.#entryCount === 0 && numbersTheColumns(row)) return true;
    if (!IS_CODE.test(reference) && (this.#repeatsHeader(row) || this.#isNote(row, reference))) return true;
    this.#entryCount++;
    const amount = row.readableAmount() ?? 0;
    this.#sums.all += amount;
    if (statusOf(row) !== 'failed') this.#sums.settled += amount;
    this.#isBelowTotal = this.#isBelowGap = false;
    return false;
  }

  #isTotal(row: TableRow, reference: string, firstText: string): boolean {
    if (IS_CODE.test(reference)) {
      // The reference column of a total row may hold the number of rows.
      return reference !== firstText && isCountedTotal(row, reference, firstText);
    }
    if (reference !== '') {
      const isLabel = BEGINS_AS_TOTAL.test(reference.normalize()) && !hasEntryValues(row);
      return isLabel || isCountedTotal(row, reference, firstText);
    }
    if (statusOf(row) && row.readableTimeMs()) return false;
    if (row.cells.some((cell) => BEGINS_AS_TOTAL.test(textOf(cell).normalize()))) return true;
    const isSum = Object.values(this.#sums).some((sum) => sum === row.readableAmount());
    return isSum && this.#entryCount > 1 && !hasEntryValues(row);
  }

  #repeatsHeader(row: TableRow): boolean {
    return (
      row.readableAmount() === undefined &&
      this.headings.foundIn([row.text('reference'), row.text('amount')]).length === 2
    );
  }

  #isNote(row: TableRow, reference: string): boolean {
    const isProse = (text: string): boolean =>
      text === '' || (HAS_WORDS.test(text) && /^\D/.test(text)) || (this.#isBelowGap && !/\d/.test(text));
    if (!isProse(reference) || hasEntryValues(row)) return false;
    if (row.readableAmount() === undefined) return isProse(row.text('amount'));
    // Figures under a total, such as the fee and the net.
    return this.#isBelowTotal && (reference === '' || (HAS_WORDS.test(reference) && !/\d/.test(reference)));
  }
}

function isCountedTotal(row: TableRow, reference: string, firstText: string): boolean {
  return IS_COUNT.test(reference) && IS_TOTAL.test(firstText.normalize()) && !hasEntryValues(row);
}

function statusOf(row: TableRow): string | undefined {
  return row.has('status') ? STATUS_WORDS.valueOf(row.text('status')) : undefined;
}

function hasEntryValues(row: TableRow): boolean {
  const word = statusOf(row) ?? TYPE_WORDS.valueOf(row.text('type'));
  return word !== undefined || row.readableTimeMs() !== undefined;
}

/** Vietnamese forms put (1), (2), (3) under their headings. */
function numbersTheColumns({ cells }: TableRow): boolean {
  const texts = cells.map(textOf).filter(Boolean);
  return texts.length > 2 && texts.every((text, index) => text.replace(/[()]/g, '') === String(index + 1));
}
