/** A workbook's number. Whether it is an amount, a reference or a time depends on its column. */
export interface NumberCell {
  value: number;
  /** The width to which its format pads it with zeros, as `00000000` does. */
  paddedDigits: number;
  /** A currency other than dong that its format shows. */
  currency?: string;
  /** The number that stands for 1 January 1970 in this workbook. */
  unixEpochSerial: number;
}

export type Cell = string | NumberCell | undefined;

export interface SheetRow {
  /** From 1, as a spreadsheet shows it. */
  number: number;
  cells: Cell[];
}

export interface Sheet {
  /** A workbook's name for it. `name` is the same where there are several, for refusals to give. */
  title?: string;
  name?: string;
  /** Cells are told apart by a separator, so a stray one shifts the rest of its row. */
  isDelimited: boolean;
  read: (onRow: (row: SheetRow) => void) => Promise<void>;
}

/** A spreadsheet keeps 15 digits of a number. What lies beyond is noise from binary fractions, or lost. */
export const SPREADSHEET_DIGITS = 15;

/** Stands for a formula without a result. Programs that write workbooks leave it empty, or 0. */
export const UNCALCULATED = '#UNCALCULATED!';

export function textOf(cell: Cell): string {
  if (typeof cell !== 'object') return cell?.trim() ?? '';
  return String(Number(cell.value.toPrecision(SPREADSHEET_DIGITS))).padStart(cell.paddedDigits, '0');
}

/** Letters and digits alone, in lower case and without accents: how headings and words are compared. */
export function wordKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[đð]/g, 'd')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

export function isVietnamese(text: string): boolean {
  return /[\u0300-\u0323]|đ/i.test(text.normalize('NFD'));
}

export function isFigure(cell: Cell): boolean {
  return typeof cell === 'object' || /^[-(]?\d[\d.,\s]{0,40}\)?$/.test(textOf(cell));
}
