import type { FileFormat } from '@merchant-payments/core';
import { writeWorkbook } from '@/lib/spreadsheets/workbook';
import { aboutSheet } from './about';
import { adjustmentsSheet } from './adjustments';
import { writeTransactionsCsv } from './csv';
import { discrepanciesSheet } from './discrepancies';
import { payoutsSheet } from './payouts';
import type { Source } from './source';
import { branchesSheet, totalsSheet } from './totals';
import { transactionsSheet } from './transactions';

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
  if (format === 'csv') return writeTransactionsCsv(source, path, signal);
  return writeWorkbook(
    path,
    SHEETS.map((sheet) => sheet(source)),
    signal,
  );
}
