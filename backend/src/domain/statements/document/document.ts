import { type Language, vietnamTime, writtenDay } from '@merchant-payments/core';

/** A number is whole VND. */
export type Value = string | number | null;

/** One line of the first page's sum. */
export interface Line {
  label: string;
  amount: number;
  /** A `memo` is part of the line above it, and no term of the sum. */
  role: 'term' | 'result' | 'memo';
}

export interface Party {
  role: string;
  name: string;
  taxCode: string;
}

export interface TableColumn {
  heading: string;
  kind: 'text' | 'day' | 'money';
  /** In characters. */
  width: number;
}

export interface Appendix {
  /** Short enough for a sheet's tab. */
  name: string;
  title: string;
  columns: TableColumn[];
  rows: Value[][];
  total: Value[] | undefined;
  /** Under the table, or in its place where it has no rows. */
  note: string | undefined;
}

/** A statement in words, which the PDF and the workbook both lay out. */
export interface StatementDocument {
  language: Language;
  issuedAt: Date;
  name: string;
  masthead: [string, string];
  title: string;
  subtitles: string[];
  parties: Party[];
  sums: { title: string; unit: string; lines: Line[] }[];
  /** The balance in a sentence, and in words. */
  conclusion: string[];
  notes: string[];
  /** None on a branch's part, which is not what is signed. */
  signatures: { title: string; hint: string }[];
  appendices: Appendix[];
  /** Beside the number of each page. */
  footer: string;
}

/** 00:30 01/03/2027 */
export function writtenTime(instant: string): string {
  const time = vietnamTime(instant);
  return `${time.slice(11, 16)} ${writtenDay(time.slice(0, 10))}`;
}
