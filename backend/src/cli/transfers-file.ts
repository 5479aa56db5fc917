import type { Day } from '@merchant-payments/core';
import type { DateOrder, ResultRow } from '@merchant-payments/core/api';
import { codeIn } from '@/domain/transfers/memo';
import { textOf, wordKey } from '@/lib/file-reader/cells';
import { quoted, unreadable } from '@/lib/file-reader/problems';
import { readSmallTable, type SmallRow } from '@/lib/file-reader/small-table';
import { list } from '@/lib/file-reader/language/vocabulary';

const HEADINGS = {
  memo: list(`Description, Narrative, Payment details,
    Nội dung, Nội dung chuyển khoản, Nội dung chuyển tiền, Nội dung thanh toán, Diễn giải`),
  account: list(`Bank account, Account number, Account no, Beneficiary account, Beneficiary account number,
    Tài khoản, Số tài khoản, STK, Số TK, Tài khoản nhận, Số tài khoản nhận, Tài khoản đối ứng,
    Tài khoản thụ hưởng, Số tài khoản thụ hưởng, TK thụ hưởng`),
  amount: list(
    `Amount (VND), Transfer amount, Debit, Số tiền, Số tiền (VND), Số tiền chuyển, Ghi nợ, Số tiền ghi nợ`,
  ),
  bank_ref: list(`Bank reference, Reference, Reference number, Ref no, Transaction ID,
    Số tham chiếu, Mã tham chiếu, Mã giao dịch, Số giao dịch, Mã GD, Số bút toán`),
  paid_on: list(`Date, Paid date, Value date, Transaction date,
    Ngày, Ngày giao dịch, Ngày GD, Ngày chuyển, Ngày hiệu lực, Ngày hạch toán`),
  status: list(
    `Result, Transaction status, Trạng thái, Trạng thái giao dịch, Trạng thái GD, Kết quả, Tình trạng`,
  ),
  reason: list('Error, Failure reason, Lý do, Lý do lỗi, Mô tả lỗi, Nguyên nhân'),
};
type Column = keyof typeof HEADINGS;
type Row = SmallRow<Column>;
type Status = ResultRow['result']['status'];

export const RESULT_COLUMNS = Object.keys(HEADINGS) as Column[];

/** A failure makes payouts due again, so only words that leave no doubt count as one. A time-out is not among them. */
const STATUS_WORDS: Record<Status, string[]> = {
  paid: list(
    `Success, Successful, Succeeded, Paid, Completed, Thành công, Giao dịch thành công, Đã chuyển, Hoàn thành`,
  ),
  returned: list(`Failed, Rejected, Returned, Cancelled,
    Thất bại, Không thành công, Giao dịch thất bại, Từ chối, Bị từ chối, Bị trả lại, Đã hủy`),
  in_transit: list('Pending, Processing, In transit, Đang xử lý, Chờ xử lý, Chờ duyệt'),
};
const STATUS_OF_WORD = new Map(
  Object.entries(STATUS_WORDS).flatMap(([status, words]) =>
    words.map((word) => [wordKey(word), status as Status]),
  ),
);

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
  const headings = { ...HEADINGS, ...Object.fromEntries(named) } as Record<Column, string[]>;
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
function statusOf(row: Row, { allPaid }: ResultsReading): Status {
  if (!row.has('status')) {
    const missing = 'The file has no status column. Name it with --column';
    if (!allPaid) throw unreadable(`${missing} or, if every row with a reference was paid, add --all-paid.`);
    const doubt = row.cells
      .map(textOf)
      .find((text) => (STATUS_OF_WORD.get(wordKey(text)) ?? 'paid') !== 'paid');
    if (doubt) throw unreadable(`${missing}, since this row says ${quoted(doubt)}.`, { row: row.number });
    return row.text('bank_ref') ? 'paid' : 'in_transit';
  }
  const word = row.text('status');
  if (!word && !row.text('bank_ref')) return 'in_transit';
  return (
    STATUS_OF_WORD.get(wordKey(word)) ??
    row.refuse(
      'status',
      `${quoted(word)} does not say whether the money left. Write paid, failed or pending.`,
    )
  );
}
