import type { FileFormat } from '@merchant-payments/core';
import { CSV_ROWS, writeCsv } from '@/lib/spreadsheets/csv';
import { writeWorkbook } from '@/lib/spreadsheets/workbook';
import { aboutSheet } from './about';
import { adjustmentsSheet } from './adjustments';
import { discrepanciesSheet } from './discrepancies';
import { payoutsSheet } from './payouts';
import type { Source } from './source';
import { branchesSheet, totalsSheet } from './totals';
import { TRANSACTION_HEADER, transactionRows, transactionsSheet } from './transactions';

/** A sheet reads nothing until its rows are asked for. */
const SHEETS = [
  transactionsSheet,
  totalsSheet,
  branchesSheet,
  discrepanciesSheet,
  payoutsSheet,
  adjustmentsSheet,
  aboutSheet,
];

export function writeContents(
  source: Source,
  format: FileFormat,
  path: string,
  signal: AbortSignal,
): Promise<void> {
  if (format === 'csv') return writeCsv(path, TRANSACTION_HEADER, transactionRows(source, CSV_ROWS), signal);
  return writeWorkbook(
    path,
    SHEETS.map((sheet) => sheet(source)),
    signal,
  );
}
