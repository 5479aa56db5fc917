import { z } from 'zod';
import { METHODS } from '../payments';
import { defineCalls } from './contract';
import {
  count,
  day,
  exactText,
  flag,
  id,
  idParams,
  pageOf,
  paging,
  period,
  repeated,
  time,
  validPeriod,
} from './fields';

export const MAX_FILE_BYTES = 500 * 1024 * 1024;
export const MAX_FILE_ROWS = 5_000_000;
export const MAX_LISTED_ROW_ERRORS = 1000;

export const FILE_COLUMNS = [
  'reference',
  'amount',
  'status',
  'mid',
  'time',
  'type',
  'order',
  'method',
  'card',
  'failure_code',
] as const;
export type FileColumn = (typeof FILE_COLUMNS)[number];

/** `reference:Số trace` says that the column headed "Số trace" holds the reference. */
const namedColumn = exactText(1, 200).transform((text, context) => {
  const [, name = '', heading = ''] = /^([^:]*):(.*)$/.exec(text) ?? [];
  const key = name.replace(/[\s_-]/g, '').toLowerCase();
  const column = FILE_COLUMNS.find((candidate) => candidate.replace('_', '') === key);
  if (column && heading.trim()) return { column, heading: heading.trim() };
  const message = `must be COLUMN:HEADING, with COLUMN one of ${FILE_COLUMNS.join(', ')}`;
  context.issues.push({ code: 'custom', input: text, message });
  return z.NEVER;
});
export type NamedColumn = z.output<typeof namedColumn>;

/** The heading of each column that was read. */
const usedColumns = z.partialRecord(z.enum(FILE_COLUMNS), z.string());
export type UsedColumns = z.infer<typeof usedColumns>;

export const paymentFileResult = z.object({
  created: count,
  updated: count,
  duplicate: count,
  conflict: count,
  rejected: count,
  /** The first MAX_LISTED_ROW_ERRORS rejections. `row` counts from the top of the file, as a spreadsheet does. */
  errors: z.array(z.object({ row: count, code: z.string(), message: z.string() })),
  columns: usedColumns,
});
export type PaymentFileResult = z.infer<typeof paymentFileResult>;

export const bankFile = z.object({
  id,
  name: z.string().nullable(),
  from: day,
  to: day,
  /** Null where the file covers every MID, or every method. */
  mid: z.string().nullable(),
  methods: z.array(z.enum(METHODS)).nullable(),
  listsRefunds: z.boolean(),
  /** Data rows. While the file is loading, those stored so far. */
  rows: count,
  columns: usedColumns,
  status: z.enum(['loading', 'loaded', 'checked', 'withdrawn']),
  createdAt: time,
  withdrawnAt: time.nullable(),
});
export type BankFile = z.infer<typeof bankFile>;

const columnNames = { column: repeated(namedColumn).optional() };

export const filesInCalls = defineCalls({
  'POST /provider/payment-files': {
    summary: 'Report the payments in a CSV or XLSX file, in order. An unreadable file stores nothing',
    access: 'gateway',
    upload: 'file',
    query: z.object(columnNames),
    reply: paymentFileResult,
  },
  'POST /provider/bank-files': {
    summary: 'Load the bank’s settlement file, CSV or XLSX, and state what it covers',
    access: 'provider',
    upload: 'file',
    query: z
      .object({
        ...period,
        mid: exactText(1, 100).optional(),
        method: repeated(z.enum(METHODS)).optional(),
        refunds: flag.default(false),
        /** The file's name, shown beside the discrepancies that it raises. */
        name: exactText(1, 255).optional(),
        ...columnNames,
      })
      .check(validPeriod),
    reply: bankFile,
  },
  'GET /provider/bank-files': {
    summary: 'Bank files, those being loaded and those withdrawn included',
    access: 'provider',
    query: z.object(paging),
    reply: pageOf(bankFile),
  },
  'DELETE /provider/bank-files/:id': {
    summary: 'Withdraw a bank file. The next check goes on as if it had never been loaded',
    access: 'provider',
    params: idParams,
    reply: bankFile,
  },
});
