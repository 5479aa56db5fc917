import { z } from 'zod';
import { DISCREPANCY_CAUSES, DISCREPANCY_KINDS } from '../checks';
import { type AdjustmentKind, entryKindsOfItem } from '../entries';
import { LANGUAGES } from '../language';
import { ACTIVITY_TERMS, byTerm } from '../payout-terms';
import {
  MAX_REMARK_LENGTH,
  REMARK_KINDS,
  SIGNING_ROLES,
  STATEMENT_FORMATS,
  STATEMENT_STATUSES,
  TRANSFER_MOVEMENTS,
} from '../statements';
import { defineCalls } from './contract';
import { count, day, id, idParams, money, pageOf, paging, scope, time, typedText } from './fields';

const month = z.string().regex(/^[12]\d{3}-(?:0[1-9]|1[0-2])$/, 'must be a month such as 2027-03');

/** openingBalance + netPayable + adjustments − paid = closingBalance. A balance is what the provider owes. */
export const balances = z.object({
  openingBalance: money,
  ...byTerm(ACTIVITY_TERMS, () => money),
  netPayable: money,
  /** Transfers, less those that were returned. */
  paid: money,
  closingBalance: money,
});

const figures = balances.extend({
  /** The VAT within `feeTotal`. */
  feeVat: money,
  /** By how much the adjustments raised earlier fees, and the VAT within those. */
  restatedFees: money,
  restatedVat: money,
  /** The part of the closing balance that had been ordered from the bank, and had not arrived. */
  inTransit: money,
  /** Those of this month or before that were open when the statement was issued. */
  discrepancyCount: count,
  discrepancyAmount: money,
});
export type StatementFigures = z.infer<typeof figures>;

const statement = figures.extend({
  id,
  unitId: id,
  unitName: z.string(),
  taxCode: z.string(),
  month,
  /** Counts up from 1 for each unit. The reference has the tax code too, and no two units share one. */
  number: count,
  reference: z.string(),
  issuedAt: time,
  status: z.enum(STATEMENT_STATUSES),
  /** The merchant ID of the branch whose part the figures are. Null for the whole statement. */
  partOf: z.string().nullable(),
});
export type Statement = z.infer<typeof statement>;

const remark = z.object({
  id,
  kind: z.enum(REMARK_KINDS),
  /** As they were at the time. Null for the provider. */
  authorName: z.string().nullable(),
  authorEmail: z.string().nullable(),
  note: z.string().nullable(),
  createdAt: time,
});

const statementDetail = statement.extend({
  /** Null until the operator has set the provider's name and tax code. */
  provider: z.object({ name: z.string(), taxCode: z.string() }).nullable(),
  /** The balances of held payouts at the month's end, which the closing balance includes. */
  held: money,
  parts: z.array(figures.extend({ branchId: id, mid: z.string(), name: z.string() })),
  /** Oldest first. They are about the whole statement, so a branch's part has none. */
  remarks: z.array(remark),
});
export type StatementDetail = z.infer<typeof statementDetail>;

const statementContents = statementDetail.extend({
  /** Set where it holds payouts of an earlier month, which became final after that month's statement. */
  earlierPayoutsFrom: day.nullable(),
  /** The sums of its payouts, for each day that has any. */
  days: z.array(z.object({ day, ...byTerm(ACTIVITY_TERMS, () => money), feeVat: money })),
  adjustmentItems: z.array(
    z.object({
      id,
      branchId: id,
      day,
      kind: z.enum(entryKindsOfItem('adjustment') as AdjustmentKind[]),
      gatewayRef: z.string().nullable(),
      reason: z.string(),
      amount: money,
    }),
  ),
  transfers: z.array(
    z.object({
      id,
      movement: z.enum(TRANSFER_MOVEMENTS),
      /** Null for the head office's aggregate. */
      branchId: id.nullable(),
      day,
      /** Below zero for a return. */
      amount: money,
      /** What the bank sent, where a restore from a backup left the payouts with another sum. */
      sentAmount: money.nullable(),
      bankRef: z.string().nullable(),
      memo: z.string().nullable(),
      bankAccountMasked: z.string().nullable(),
      returnReason: z.string().nullable(),
    }),
  ),
  discrepancies: z.array(
    z.object({
      id,
      branchId: id,
      day,
      gatewayRef: z.string(),
      kind: z.enum(DISCREPANCY_KINDS),
      cause: z.enum(DISCREPANCY_CAUSES),
      amountAtStake: money,
    }),
  ),
});
export type StatementContents = z.infer<typeof statementContents>;

const filters = { month: month.optional(), status: z.enum(STATEMENT_STATUSES).optional(), ...paging };
const file = { format: z.enum(STATEMENT_FORMATS).default('pdf'), language: z.enum(LANGUAGES).default('vi') };
const note = typedText(1, MAX_REMARK_LENGTH);
/** How many remarks the person saw. If the record has more, nothing is added. */
const remarksSeen = count.optional();

export const statementsCalls = defineCalls({
  'GET /statements': {
    summary: 'Monthly statements, newest first. With a branch as the scope, that branch’s parts',
    access: 'user',
    query: z.object({ scope, ...filters }),
    reply: pageOf(statement),
  },
  'GET /statements/:id': {
    summary: 'A statement with each branch’s part, and its record',
    access: 'user',
    params: idParams,
    query: z.object({ scope }),
    reply: statementDetail,
  },
  'GET /statements/:id/contents': {
    summary: 'All that a statement’s file shows',
    access: 'user',
    params: idParams,
    query: z.object({ scope }),
    reply: statementContents,
  },
  'GET /statements/:id/file': {
    summary: 'A statement as PDF or XLSX',
    access: 'user',
    params: idParams,
    query: z.object({ scope, ...file }),
  },
  'POST /statements/:id/confirm': {
    summary: 'Confirm a statement, for good',
    access: SIGNING_ROLES,
    params: idParams,
    body: z.object({ note: note.optional(), remarksSeen }),
    reply: statementDetail,
  },
  'POST /statements/:id/dispute': {
    summary: 'Dispute a statement, saying what is wrong',
    access: SIGNING_ROLES,
    params: idParams,
    body: z.object({ note, remarksSeen }),
    reply: statementDetail,
  },
  'GET /provider/statements': {
    summary: 'Statements of any unit',
    access: 'provider',
    query: z.object({ unitId: id.optional(), ...filters }),
    reply: pageOf(statement),
  },
  'GET /provider/statements/:id': {
    summary: 'All that a statement’s file shows',
    access: 'provider',
    params: idParams,
    reply: statementContents,
  },
  'GET /provider/statements/:id/file': {
    summary: 'A statement as PDF or XLSX',
    access: 'provider',
    params: idParams,
    query: z.object(file),
  },
  'POST /provider/statements/:id/reply': {
    summary: 'Reply to a dispute, on the statement’s record',
    access: 'provider',
    params: idParams,
    body: z.object({ note }),
    reply: statementDetail,
  },
});
