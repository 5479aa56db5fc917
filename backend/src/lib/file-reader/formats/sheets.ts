import { Refusal } from '../../errors';
import type { Cell, Sheet } from '../cells';
import { inSheet, unreadable } from '../problems';
import { readBytes } from '../scratch';
import { csvSheet } from './csv';
import { xlsxSheets } from './xlsx';

const ZIP_SIGNATURE = '504b0304';
const OLD_OFFICE_SIGNATURE = 'd0cf11e0';

export interface OpenFile {
  fd: number;
  /** An empty file for a workbook's texts. */
  scratchFd: number;
  maxBytes: number;
}

/** A workbook's visible sheets, or a CSV file as one. `countHeadings` says how many of a row's cells are known headings. */
export async function sheetsOf(
  { fd, scratchFd, maxBytes }: OpenFile,
  countHeadings: (cells: Cell[]) => number,
): Promise<Sheet[]> {
  const signature = readBytes(fd, { position: 0, length: 4 }).toString('hex');
  if (signature === '') throw unreadable('The file is empty.');
  if (signature === OLD_OFFICE_SIGNATURE) {
    throw unreadable(
      'The workbook is in the old XLS format, or has a password. Save it as XLSX without one.',
    );
  }
  if (signature === ZIP_SIGNATURE) return xlsxSheets(fd, scratchFd, maxBytes);
  return [csvSheet(fd, countHeadings)];
}

/** Reads each in turn. A refusal names the sheet that it is about. */
export async function eachSheet(sheets: Sheet[], read: (sheet: Sheet) => Promise<void>): Promise<void> {
  for (const sheet of sheets) {
    try {
      await read(sheet);
    } catch (error) {
      throw error instanceof Refusal && sheet.name ? inSheet(error.body, sheet.name) : error;
    }
  }
}
