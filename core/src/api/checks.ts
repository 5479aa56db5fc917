import { z } from 'zod';
import { METHODS, PAYMENT_STATUSES } from '../payments';
import {
  CHECK_DAY_STATES,
  DISCREPANCY_CAUSES,
  DISCREPANCY_KINDS,
  MAX_NOTE_LENGTH,
  RESOLUTIONS,
  RESOLVING_ROLES,
} from '../checks';
import { defineCalls } from './contract';
import {
  count,
  day,
  exactText,
  flag,
  id,
  idParams,
  money,
  optionalPeriod,
  pageOf,
  paging,
  period,
  repeated,
  scope,
  time,
  typedText,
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

export const discrepancy = z.object({
  id,
  /** Both are null for a bank row whose MID is no branch's. Only the provider sees those. */
  unitId: id.nullable(),
  branchId: id.nullable(),
  mid: z.string().nullable(),
  transactionId: id.nullable(),
  gatewayRef: z.string(),
  orderId: z.string().nullable(),
  method: z.enum(METHODS).nullable(),
  kind: z.enum(DISCREPANCY_KINDS),
  cause: z.enum(DISCREPANCY_CAUSES),
  /** One English sentence. The app words it from `cause`. */
  detail: z.string(),
  day,
  detectedAt: time,
  /** Null on a side with no record. Where the cause is a refund, these are the refund's amounts, unsigned. */
  unitAmount: money.nullable(),
  bankAmount: money.nullable(),
  /** The money in question, never negative. */
  amountAtStake: money,
  unitStatus: z.enum(PAYMENT_STATUSES).nullable(),
  /** For the cause `gateway_conflict`, what the gateway reported. */
  bankStatus: z.enum(['success', 'failed', 'refunded']).nullable(),
  /** The file with the bank's row or, where `row` is null, the file that should have had one. */
  bankFile: z.object({ id, name: z.string().nullable(), from: day, to: day, loadedAt: time }).nullable(),
  row: count.nullable(),
  resolved: z.boolean(),
  /** `note` is a person's doing. With any other, it resolved itself. */
  resolution: z.enum(RESOLUTIONS).nullable(),
  resolvedAt: time.nullable(),
  resolvedBy: z.object({ id, name: z.string() }).nullable(),
  note: z.string().nullable(),
});
export type Discrepancy = z.infer<typeof discrepancy>;

const checkDay = z.object({
  date: day,
  state: z.enum(CHECK_DAY_STATES),
  matched: count,
  unchecked: count,
  /** Open discrepancies. */
  open: count,
});
export type CheckDay = z.infer<typeof checkDay>;

export const recon = z.object({
  /** Payments, and the sums of the captured ones among them. */
  matched: count,
  unchecked: count,
  matchedAmount: money,
  uncheckedAmount: money,
  /** Open discrepancies (amount or status; missing on either side), and the money at stake in them. */
  mismatched: count,
  missing: count,
  mismatchedAmount: money,
  missingAmount: money,
  openByKind: z.record(z.enum(DISCREPANCY_KINDS), count),
  resolved: count,
  /** How many of the unchecked payments are still pending, which no bank file can settle. */
  pending: count,
  checkedThrough: day.nullable(),
  lastRunAt: time.nullable(),
  /** Every day of the period, ascending. */
  byDay: z.array(checkDay),
  discrepancies: pageOf(discrepancy),
});
export type Recon = z.infer<typeof recon>;

const discrepancyFilters = {
  kind: repeated(z.enum(DISCREPANCY_KINDS)).optional(),
  resolved: flag.default(false),
  ...paging,
};

const columnNames = { column: repeated(namedColumn).optional() };

export const checksCalls = defineCalls({
  'GET /recon': {
    summary: 'Results of the automatic check for a period. The filters and paging apply to the list alone',
    access: 'user',
    query: z.object({ scope, ...period, ...discrepancyFilters }).check(validPeriod),
    reply: recon,
  },
  'GET /discrepancies': {
    summary: 'Open discrepancies, or with resolved=true the others',
    access: 'user',
    query: z.object({ scope, ...optionalPeriod, ...discrepancyFilters }).check(validPeriod),
    reply: pageOf(discrepancy),
  },
  'GET /discrepancies/open': {
    summary: 'How many discrepancies are open on any day, and the first and last day that has one',
    access: 'user',
    query: z.object({ scope }),
    reply: z.object({ count, amountAtStake: money, from: day.nullable(), to: day.nullable() }),
  },
  'GET /discrepancies/:id': {
    summary: 'One discrepancy',
    access: 'user',
    params: idParams,
    reply: discrepancy,
  },
  'POST /discrepancies/:id/resolve': {
    summary: 'Resolve a discrepancy with a note. It stays resolved unless the facts change',
    access: RESOLVING_ROLES,
    params: idParams,
    body: z.object({ note: typedText(1, MAX_NOTE_LENGTH) }),
    reply: discrepancy,
  },
  'GET /provider/discrepancies': {
    summary: 'Discrepancies of any unit, and those that belong to none',
    access: 'provider',
    query: z.object({ unitId: id.optional(), ...optionalPeriod, ...discrepancyFilters }).check(validPeriod),
    reply: pageOf(discrepancy),
  },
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
