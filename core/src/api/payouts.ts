import { z } from 'zod';
import { ADJUSTMENT_KINDS, ENTRY_KINDS } from '../entries';
import { MAX_PAYMENT_AMOUNT } from '../money';
import { ALL_TERMS, byTerm, PAYOUT_ITEM_TYPES } from '../payout-terms';
import { PAYOUT_STATUSES } from '../payouts';
import { defineCalls } from './contract';
import {
  count,
  day,
  flag,
  id,
  idempotencyHeader,
  idParams,
  money,
  optionalPeriod,
  pageOf,
  paging,
  period,
  providerReason,
  scope,
  time,
  validPeriod,
} from './fields';
import { balances } from './statements';

const figures = { ...byTerm(ALL_TERMS, () => money), netPayable: money, amountDue: money };

export const settlement = z.object({
  id,
  unitId: id,
  scope: z.enum(['branch', 'hq']),
  branchId: id.nullable(),
  periodDate: day,
  ...figures,
  status: z.enum(PAYOUT_STATUSES),
  final: z.boolean(),
  /** The figures are one branch's line of the head office's payout, whose status this is. */
  partOfAggregate: z.boolean(),
  /** The working day on which it arrives. Null for a payout of zero or less, which needs no transfer. */
  expectedOn: day.nullable(),
  /** Unpaid after that day. */
  overdue: z.boolean(),
  /** Its live transfer, in transit or paid. */
  transferId: id.nullable(),
  /** When its transfer was recorded as paid, and the day that the bank made it. */
  paidAt: time.nullable(),
  paidOn: day.nullable(),
  bankRef: z.string().nullable(),
});
export type Settlement = z.infer<typeof settlement>;

const carry = z.object({ id, periodDate: day, branchId: id, amount: money });

export const settlementDetail = settlement.extend({
  lines: z.array(z.object({ branchId: id, ...figures })),
  /** What `adjustments` is made of: each kind that has any item. */
  adjustmentsByKind: z.array(z.object({ kind: z.enum(ADJUSTMENT_KINDS), amount: money })),
  /** The account that it was paid to or, until then, will be. Null while a unit has no head office. */
  bankAccountMasked: z.string().nullable(),
  /** Earlier transfers for it that failed or came back, oldest first. */
  returnedTransfers: z.array(z.object({ id, returnedAt: time, returnReason: z.string() })),
  /** The held payouts whose balances this one took up, and the payouts that took up this one's, by branch. */
  carriedFrom: z.array(carry),
  carriedTo: z.array(carry),
});
export type SettlementDetail = z.infer<typeof settlementDetail>;

const itemType = z.enum(PAYOUT_ITEM_TYPES);

export const settlementItem = z.object({
  id,
  type: itemType,
  /** Null for a payment. */
  kind: z.enum(ENTRY_KINDS).nullable(),
  /** The refund, correction, repricing or chargeback that it is for. */
  causeId: id.nullable(),
  branchId: id,
  transactionId: id.nullable(),
  gatewayRef: z.string().nullable(),
  orderId: z.string().nullable(),
  reason: z.string().nullable(),
  at: time,
  amount: money,
  fee: money,
  net: money,
  late: z.boolean(),
});
export type SettlementItem = z.infer<typeof settlementItem>;

export const payoutStatement = balances.extend({
  /** The VAT within `feeTotal`. */
  feeVat: money,
  /** What is still to be paid of the period's payouts, as of now. It is no term of the sum. */
  expected: money,
  heldCount: count,
});
export type PayoutStatement = z.infer<typeof payoutStatement>;

export const payoutOutlook = z.object({
  /** The unpaid payouts that arrive first, with the first and last day that they cover. */
  next: z
    .object({
      periodDate: day,
      lastPeriodDate: day,
      expectedOn: day,
      overdue: z.boolean(),
      amountDue: money,
      final: z.boolean(),
      ids: z.array(id),
    })
    .nullable(),
  overdue: z.object({ count, amountDue: money }),
  /** Held balances that no payout has taken up yet, by branch. */
  held: z.array(carry),
});
export type PayoutOutlook = z.infer<typeof payoutOutlook>;

const payableSettlement = settlement.extend({
  unitName: z.string(),
  mid: z.string().nullable(),
  bankAccount: z.string().nullable(),
});
export type PayableSettlement = z.infer<typeof payableSettlement>;

const newAdjustment = z.object({
  branchId: id,
  amount: money
    .min(-MAX_PAYMENT_AMOUNT)
    .max(MAX_PAYMENT_AMOUNT)
    .refine((amount) => amount !== 0, 'must not be zero'),
  reason: providerReason,
});

export const payoutFilters = z.object({
  ...optionalPeriod,
  status: z.enum(PAYOUT_STATUSES).optional(),
  overdue: flag.optional(),
});
const listFilters = { ...payoutFilters.shape, ...paging };

export const payoutItemFilters = z.object({
  type: itemType.optional(),
  kind: z.enum(ENTRY_KINDS).optional(),
});

export const payoutsCalls = defineCalls({
  'GET /settlements': {
    summary: 'Payouts. With a branch as the scope, an aggregate shows that branch’s line',
    access: 'user',
    query: z.object({ scope, ...listFilters }).check(validPeriod),
    reply: pageOf(settlement),
  },
  'GET /settlements/totals': {
    summary:
      'The count of the payouts that the same filters list, and the sum due. Held ones are left out of it, since later payouts carry them',
    access: 'user',
    query: payoutFilters.extend({ scope }).check(validPeriod),
    reply: z.object({ count, heldCount: count, amountDue: money }),
  },
  'GET /settlements/statement': {
    summary: 'What the provider owed at the start and end of a period, and what moved it',
    access: 'user',
    query: z.object({ scope, ...period }).check(validPeriod),
    reply: payoutStatement,
  },
  'GET /settlements/outlook': {
    summary: 'What arrives next, what is overdue, and balances that are held',
    access: 'user',
    query: z.object({ scope }),
    reply: payoutOutlook,
  },
  'GET /settlements/:id': {
    summary: 'A payout with its lines',
    access: 'user',
    params: idParams,
    query: z.object({ scope }),
    reply: settlementDetail,
  },
  'GET /settlements/:id/items': {
    summary: 'The payments, refunds and adjustments of a payout',
    access: 'user',
    params: idParams,
    query: payoutItemFilters.extend({ scope, ...paging }),
    reply: pageOf(settlementItem),
  },
  'GET /settlements/:id/items/totals': {
    summary: 'The count and sums of the items that the same filters list',
    access: 'user',
    params: idParams,
    query: payoutItemFilters.extend({ scope }),
    reply: z.object({ count, amount: money, fee: money, net: money }),
  },
  'GET /provider/settlements': {
    summary: 'Payouts of any unit, with the account to pay',
    access: 'provider',
    query: z.object({ unitId: id.optional(), ...listFilters }).check(validPeriod),
    reply: pageOf(payableSettlement),
  },
  'POST /provider/adjustments': {
    summary: 'Correct a mistake with a signed amount in today’s payout',
    access: 'provider',
    headers: idempotencyHeader,
    body: newAdjustment,
    reply: newAdjustment.extend({ id, periodDate: day, createdAt: time }),
  },
  'POST /provider/verify': {
    summary: 'Recompute fees, daily totals and payouts from the raw records, and name every difference',
    access: 'provider',
    reply: z.object({ units: count, payments: count, payouts: count, differences: z.array(z.string()) }),
  },
});
