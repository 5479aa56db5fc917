import type { Day, TransferStatus } from '@merchant-payments/core';
import type { DateOrder, ResultRow } from '@merchant-payments/core/api';
import { codeIn } from '@/domain/transfers/memo';
import { textOf } from '@/lib/file-reader/cells';
import { meaningAmong } from '@/lib/file-reader/language/spelling';
import { TRANSFER_HEADINGS, TRANSFER_WORDS } from '@/lib/file-reader/language/vocabulary';
import { quoted, unreadable } from '@/lib/file-reader/problems';
import { readSmallTable, type SmallRow } from '@/lib/file-reader/small-table';

type Column = keyof typeof TRANSFER_HEADINGS;
type Row = SmallRow<Column>;

export const RESULT_COLUMNS = Object.keys(TRANSFER_HEADINGS) as Column[];

const statusOfWord = meaningAmong(TRANSFER_WORDS);

export interface ResultsReading {
  /** Headings that replace a column's usual ones. */
  headings?: Partial<Record<Column, string>>;
  dates?: DateOrder | undefined;
  /** For a file that gives no date. */
  paidOn?: Day | undefined;
  /** For a file that gives no status: every row with a reference was paid. */
  allPaid?: boolean | undefined;
}

/** The bank's results for a run, or its statement's rows. Any doubt about a row refuses the whole file. */
export async function readResults(path: string, reading: ResultsReading = {}): Promise<ResultRow[]> {
  const named = Object.entries(reading.headings ?? {}).map(([column, heading]) => [column, [heading]]);
  const headings = { ...TRANSFER_HEADINGS, ...Object.fromEntries(named) } as Record<Column, string[]>;
  const table = await readSmallTable(
    path,
    headings,
    ['memo', 'account', 'amount', 'bank_ref'],
    reading.dates,
  );
  const rows = table.filter(isTransfer).map((row) => ({
    row: row.number,
    memo: oneLine(row.text('memo')),
    amount: row.amount('amount'),
    bankAccount: oneLine(row.code('account')),
    result: resultOf(row, reading),
  }));
  if (rows.length === 0) throw unreadable('The file has no transfers under its header.');
  return rows;
}

const oneLine = (text: string): string => text.replace(/\s+/g, ' ');

/** A total, a signature or a repeated header has neither an account nor a memo with a code. */
function isTransfer(row: Row): boolean {
  return (
    /\d{5}/.test(row.text('account').replace(/\W/g, '')) || row.cells.some((cell) => codeIn(textOf(cell)))
  );
}

function resultOf(row: Row, reading: ResultsReading): ResultRow['result'] {
  const status = statusOf(row, reading);
  if (status === 'in_transit') return { status };
  if (status === 'returned') return { status, reason: oneLine(row.text('reason') || row.text('status')) };
  const bankRef =
    row.code('bank_ref') || row.refuse('bank_ref', 'A paid transfer needs the bank’s reference.');
  const paidOn = row.has('paid_on') ? row.day('paid_on') : reading.paidOn;
  if (!paidOn)
    throw unreadable('The file has no column for the day paid. Name it with --column, or add --paid-on.');
  return { status, bankRef, paidOn };
}

/** Banks give a failed transfer a reference too, so a reference alone proves nothing. */
function statusOf(row: Row, { allPaid }: ResultsReading): TransferStatus {
  if (!row.has('status')) {
    const missing = 'The file has no status column. Name it with --column';
    if (!allPaid) throw unreadable(`${missing} or, if every row with a reference was paid, add --all-paid.`);
    const doubt = row.cells.map(textOf).find((text) => (statusOfWord(text) ?? 'paid') !== 'paid');
    if (doubt) throw unreadable(`${missing}, since this row says ${quoted(doubt)}.`, { row: row.number });
    return row.text('bank_ref') ? 'paid' : 'in_transit';
  }
  const word = row.text('status');
  if (!word && !row.text('bank_ref')) return 'in_transit';
  return (
    statusOfWord(word) ??
    row.refuse(
      'status',
      `${quoted(word)} does not say whether the money left. Write paid, failed or pending.`,
    )
  );
}
