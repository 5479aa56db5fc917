import { z } from 'zod';
import { BANK_ROW_KINDS } from '../checks';
import {
  DATE_ORDERS,
  FILE_COLUMNS,
  FILE_VALUES,
  LEFT_OUT_TYPES,
  mappedValueOf,
  namedColumnOf,
} from '../file-words';
import { METHODS, REPORTED_STATUSES } from '../payments';
import { defineCalls } from './contract';
import {
  count,
  day,
  done,
  exactText,
  flag,
  id,
  idParams,
  money,
  optionalPeriod,
  pageOf,
  paging,
  repeated,
  time,
  validPeriod,
} from './fields';

export * from '../file-words';

export const MAX_FILE_BYTES = 500 * 1024 * 1024;
export const MAX_FILE_ROWS = 5_000_000;
export const MAX_LISTED_ROW_ERRORS = 1000;
const MAX_MAPPING_ITEMS = 200;

const namedColumn = exactText(1, 200).refine(
  namedColumnOf,
  `must be COLUMN:HEADING, with COLUMN one of ${FILE_COLUMNS.join(', ')}`,
);
const MEANINGS = Object.entries(FILE_VALUES).map(([column, values]) => `${column} (${values.join(', ')})`);
const mappedValue = exactText(1, 200).refine(
  mappedValueOf,
  `must be COLUMN:WORD=MEANING, for ${MEANINGS.join(' or ')}`,
);
const heading = exactText(1, 200);
const mappingName = z.string().trim().toLowerCase().pipe(exactText(1, 60));

const choices = {
  dates: z.enum(DATE_ORDERS).optional(),
  /** `ignore` is for a file whose totals count more than its rows. */
  totals: z.enum(['check', 'ignore']).optional(),
};

/** How to read the files of one sender. The last three are what its bank files cover. */
const fileMapping = z.object({
  column: z.array(namedColumn).max(MAX_MAPPING_ITEMS).default([]),
  value: z.array(mappedValue).max(MAX_MAPPING_ITEMS).default([]),
  ignore: z.array(heading).max(MAX_MAPPING_ITEMS).default([]),
  ...choices,
  mid: exactText(1, 100).optional(),
  method: z.array(z.enum(METHODS)).min(1).max(MAX_MAPPING_ITEMS).optional(),
  refunds: z.boolean().optional(),
});
export type FileMapping = z.infer<typeof fileMapping>;

const savedMapping = fileMapping.extend({ name: z.string(), savedAt: time });
export type SavedMapping = z.infer<typeof savedMapping>;

const readingOptions = {
  column: repeated(namedColumn).optional(),
  value: repeated(mappedValue).optional(),
  ignore: repeated(heading).optional(),
  ...choices,
  /** The name of a saved mapping. What is given beside it wins. */
  mapping: mappingName.optional(),
  dryRun: flag.default(false),
};

/** The heading of each column that was read. */
const usedColumns = z.partialRecord(z.enum(FILE_COLUMNS), z.string());
export type UsedColumns = z.infer<typeof usedColumns>;

/** How a file was read. */
const fileReading = z.object({
  rows: count,
  columns: usedColumns,
  columnsLeftOut: z.array(z.string()),
  sheetsLeftOut: z.array(z.string()),
  /** Null in a file without times. */
  firstDay: day.nullable(),
  lastDay: day.nullable(),
  /** The order of day and month. Null where none was given or needed. */
  dates: z.enum(DATE_ORDERS).nullable(),
  sums: z.array(
    z.object({ type: z.enum(BANK_ROW_KINDS), status: z.enum(REPORTED_STATUSES), count, amount: money }),
  ),
  rowsLeftOut: z.array(z.object({ type: z.enum(LEFT_OUT_TYPES), count, amount: money })),
  /** How many totals and row counts the file states. All of them agree with its rows. */
  totalsChecked: count,
});
export type FileReading = z.infer<typeof fileReading>;

/** `mapping` is the saved one and the call's own together, ready to be saved. */
const uploadReply = fileReading.extend({ dryRun: z.boolean(), mapping: fileMapping });
export type UploadReply = z.infer<typeof uploadReply>;

/** In a dry run, the outcomes are those that a load would have. */
export const paymentFileResult = uploadReply.extend({
  created: count,
  updated: count,
  duplicate: count,
  conflict: count,
  rejected: count,
  /** The first MAX_LISTED_ROW_ERRORS rejections. `row` counts from the top of the file, as a spreadsheet does. */
  errors: z.array(z.object({ row: count, code: z.string(), message: z.string() })),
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

const bankFileResult = z.union([
  uploadReply.extend({ ...bankFile.shape, dryRun: z.literal(false) }),
  uploadReply.extend({
    dryRun: z.literal(true),
    /** Of the file's first rows, how many name a payment that we know. Few or none points to the wrong column. */
    references: z.object({ tried: count, known: count }),
  }),
]);
export type BankFileResult = z.infer<typeof bankFileResult>;

const periodUnlessDryRun = z.superRefine<{ from?: string; to?: string; dryRun: boolean }>(
  (query, context) => {
    const missing = (['from', 'to'] as const).find((end) => !query[end]);
    if (missing && !query.dryRun)
      context.addIssue({ code: 'custom', path: [missing], message: 'is needed, except in a dry run' });
  },
);

const mappingParams = z.object({ name: mappingName });

export const filesInCalls = defineCalls({
  'POST /provider/payment-files': {
    summary: 'Report the payments in a CSV or XLSX file, in order. An unreadable file stores nothing',
    access: 'gateway',
    upload: 'file',
    query: z.object(readingOptions),
    reply: paymentFileResult,
  },
  'POST /provider/bank-files': {
    summary: 'Load the bank’s settlement file, CSV or XLSX, and state what it covers',
    access: 'provider',
    upload: 'file',
    query: z
      .object({
        ...optionalPeriod,
        mid: exactText(1, 100).optional(),
        method: repeated(z.enum(METHODS)).optional(),
        refunds: flag.optional(),
        /** The file's name, shown beside the discrepancies that it raises. */
        name: exactText(1, 255).optional(),
        ...readingOptions,
      })
      .check(validPeriod, periodUnlessDryRun),
    reply: bankFileResult,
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
  'PUT /provider/file-mappings/:name': {
    summary: 'Save how to read one sender’s files, in place of any mapping of that name',
    access: 'provider',
    params: mappingParams,
    body: fileMapping,
    reply: savedMapping,
  },
  'GET /provider/file-mappings': {
    summary: 'Every saved mapping, by name',
    access: 'provider',
    reply: z.object({ items: z.array(savedMapping) }),
  },
  'DELETE /provider/file-mappings/:name': {
    summary: 'Remove a saved mapping. Files that were loaded with it stay as they were read',
    access: 'provider',
    params: mappingParams,
    reply: done,
  },
});
