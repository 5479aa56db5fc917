import { z } from 'zod';
import { isValidRate, isValidVatPercent } from '../fees';
import { MAX_PAYMENT_AMOUNT } from '../money';
import { METHODS } from '../payments';
import { defineCalls } from './contract';
import { count, day, id, money, pageOf, paging, providerReason, scope } from './fields';

const newFeeRule = z.object({
  branchId: id,
  method: z.enum(METHODS),
  ratePermille: z.number().refine(isValidRate, 'must be 0 to 1000, with at most two decimals'),
  fixedFee: money.min(0).max(MAX_PAYMENT_AMOUNT),
  /** The VAT that the fee includes. It changes no fee. */
  vatPercent: z
    .number()
    .refine(isValidVatPercent, 'must be 0 to 100, with at most two decimals')
    .nullable()
    .default(null),
  validFrom: day,
});

export const feeRule = newFeeRule.extend({
  id,
  /** The last day before the next rule of its branch and method begins. */
  validTo: day.nullable(),
});
export type FeeRule = z.infer<typeof feeRule>;

export const feesCalls = defineCalls({
  'GET /fee-rules': {
    summary: 'Fee rules: past, in force and coming',
    access: 'user',
    query: z.object({ scope, ...paging }),
    reply: pageOf(feeRule),
  },
  'POST /provider/fee-rules': {
    summary: 'Add a fee rule. With `reprice` it may start in the past, and gives captured payments its price',
    access: 'provider',
    body: newFeeRule.extend({
      reprice: z.object({ reason: providerReason }).nullish(),
      dryRun: z.boolean().default(false),
    }),
    reply: feeRule.extend({
      /** Null in a dry run. */
      id: id.nullable(),
      repriced: count,
      /** What payouts gain by it. That of payments from before `payoutsFrom` changes reports alone. */
      difference: money,
      historyDifference: money,
    }),
  },
  'GET /provider/fee-rules': {
    summary: 'Fee rules of any unit',
    access: 'provider',
    query: z.object({ unitId: id.optional(), branchId: id.optional(), ...paging }),
    reply: pageOf(feeRule),
  },
});
