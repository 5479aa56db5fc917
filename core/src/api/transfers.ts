import { z } from 'zod';
import { TRANSFER_STATUSES } from '../transfers';
import { defineCalls } from './contract';
import {
  bankReference,
  count,
  day,
  exactText,
  id,
  idempotencyHeader,
  idParams,
  money,
  optionalPeriod,
  pageOf,
  paging,
  providerReason,
  scope,
  time,
  validPeriod,
} from './fields';
import { settlement } from './payouts';

export const MAX_RESULT_ROWS = 100_000;

const status = z.enum(TRANSFER_STATUSES);

const facts = {
  id,
  /** Null for one that pays aggregates. */
  branchId: id.nullable(),
  status,
  /** The day that it arrived or, until then, was ordered. */
  day,
  amount: money,
  bankName: z.string().nullable(),
  accountHolder: z.string().nullable(),
  /** Null for one that was recorded by hand. */
  memo: z.string().nullable(),
  bankRef: z.string().nullable(),
  createdAt: time,
  paidOn: day.nullable(),
  returnedAt: time.nullable(),
  returnReason: z.string().nullable(),
};

const corrections = {
  correctedReferences: z.array(
    z.object({ oldRef: z.string(), newRef: z.string(), reason: z.string(), createdAt: time }),
  ),
  correctedPaidOn: z.array(z.object({ oldDay: day, newDay: day, reason: z.string(), createdAt: time })),
};

const transfer = z.object({
  ...facts,
  bankAccountMasked: z.string().nullable(),
  /** The amount is one branch's part of the head office's transfer, whose account is not shown. */
  partOfAggregate: z.boolean(),
});
export type Transfer = z.infer<typeof transfer>;

const transferDetail = transfer.extend({ settlements: z.array(settlement), ...corrections });
export type TransferDetail = z.infer<typeof transferDetail>;

const providerTransfer = z.object({
  ...facts,
  runId: id.nullable(),
  unitId: id,
  unitName: z.string(),
  mid: z.string().nullable(),
  bankAccount: z.string().nullable(),
  settlementIds: z.array(id),
  ...corrections,
});
export type ProviderTransfer = z.infer<typeof providerTransfer>;

const runFacts = {
  id,
  unitId: id.nullable(),
  createdAt: time,
  /** When its file for the bank was first handed out. */
  fileTakenAt: time.nullable(),
};

const payoutRun = z.object({
  ...runFacts,
  transfers: z.array(providerTransfer),
  /** Payouts that are due and have no account to pay: aggregates of a unit without a head office. */
  withoutAccount: z.array(
    z.object({ settlementId: id, unitId: id, unitName: z.string(), periodDate: day, amountDue: money }),
  ),
});
export type PayoutRun = z.infer<typeof payoutRun>;

const runSummary = z.object({
  ...runFacts,
  amount: money,
  counts: z.object({ in_transit: count, paid: count, returned: count }),
});
export type PayoutRunSummary = z.infer<typeof runSummary>;

const resultRow = z.object({
  /** Its number in the bank's file, for messages. */
  row: count,
  memo: exactText(0, 500),
  amount: money,
  bankAccount: exactText(0, 100),
  result: z.discriminatedUnion('status', [
    z.object({ status: z.literal('paid'), bankRef: bankReference, paidOn: day }),
    z.object({ status: z.literal('returned'), reason: providerReason }),
    z.object({ status: z.literal('in_transit') }),
  ]),
});
export type ResultRow = z.infer<typeof resultRow>;

const recordedResults = z.object({
  paid: count,
  paidAmount: money,
  returned: count,
  /** Rows that were recorded before, or that the bank has not decided. */
  unchanged: count,
  /** Transfers of the same runs that still have no result. */
  stillInTransit: count,
  /** Transfers that a restore had lost. `difference` is their payouts less what the bank sent, and is adjusted. */
  restored: z.array(z.object({ row: count, mid: z.string(), amount: money, difference: money })),
});
export type RecordedResults = z.infer<typeof recordedResults>;

const listFilters = {
  ...optionalPeriod,
  status: status.optional(),
  q: exactText(0, 200).optional(),
  ...paging,
};

export const transfersCalls = defineCalls({
  'GET /transfers': {
    summary: 'Bank transfers by arrival day. `q` finds any part of a reference or memo, or an amount',
    access: 'user',
    query: z.object({ scope, ...listFilters }).check(validPeriod),
    reply: pageOf(transfer),
  },
  'GET /transfers/totals': {
    summary: 'The count of the transfers that the same filters list, and their sums by status',
    access: 'user',
    query: z
      .object({ scope, ...listFilters })
      .omit({ cursor: true, limit: true })
      .check(validPeriod),
    reply: z.object({ count, paid: money, inTransit: money, returned: money }),
  },
  'GET /transfers/:id': {
    summary: 'A bank transfer with its payouts',
    access: 'user',
    params: idParams,
    query: z.object({ scope }),
    reply: transferDetail,
  },
  'POST /provider/payout-runs': {
    summary: 'Make one transfer for each payee, of the payouts that are due and in no live transfer',
    access: 'provider',
    headers: idempotencyHeader,
    body: z.object({ unitId: id.optional() }).nullish(),
    reply: payoutRun,
  },
  'GET /provider/payout-runs': {
    summary: 'Payout runs, with how far their transfers have come',
    access: 'provider',
    query: z.object(paging),
    reply: pageOf(runSummary),
  },
  'POST /provider/payout-runs/:id/file': {
    summary:
      'Hand out a run’s transfers that are in transit, as CSV for the bank. A second time needs `again`',
    access: 'provider',
    params: idParams,
    body: z.object({ again: z.boolean().optional() }).nullish(),
  },
  'GET /provider/transfers': {
    summary: 'Transfers of any unit',
    access: 'provider',
    query: z.object({ unitId: id.optional(), runId: id.optional(), ...listFilters }).check(validPeriod),
    reply: pageOf(providerTransfer),
  },
  'POST /provider/transfers/:id/paid': {
    summary: 'Record that the bank made a transfer, which makes its payouts paid',
    access: 'provider',
    params: idParams,
    body: z.object({ bankRef: bankReference, amount: money, paidOn: day }),
    reply: providerTransfer,
  },
  'POST /provider/transfers/:id/returned': {
    summary: 'Record that a transfer failed or came back, which makes its payouts due again',
    access: 'provider',
    params: idParams,
    body: z.object({ reason: providerReason }),
    reply: providerTransfer,
  },
  'POST /provider/transfers/:id/reference': {
    summary: 'Correct a mistyped bank reference. The old one stays on record',
    access: 'provider',
    params: idParams,
    body: z.object({ bankRef: bankReference, reason: providerReason }),
    reply: providerTransfer,
  },
  'POST /provider/transfers/:id/paid-on': {
    summary: 'Correct the day on which the bank made a transfer. The old one stays on record',
    access: 'provider',
    params: idParams,
    body: z.object({ paidOn: day, reason: providerReason }),
    reply: providerTransfer,
  },
  'POST /provider/transfer-results': {
    summary: 'Record the bank’s results for many transfers: all of them, or none if any row is wrong',
    access: 'provider',
    maxBodyBytes: 50 * 2 ** 20,
    body: z.object({
      rows: z.array(resultRow).max(MAX_RESULT_ROWS),
      dryRun: z.boolean().default(false),
      /** After a restore: rows of transfers that the database has lost make those transfers again. */
      restore: z.boolean().default(false),
    }),
    reply: recordedResults,
  },
  'POST /provider/settlements/:id/paid': {
    summary: 'Record a transfer that was made outside any run, for one payout',
    access: 'provider',
    params: idParams,
    body: z.object({ bankRef: bankReference, amount: money.optional(), paidOn: day.optional() }),
    reply: settlement,
  },
});
