import { z } from 'zod';
import { discrepancyListFilters } from './discrepancies';
import { id, validPeriod } from './fields';
import { sortedWithinPeriod, transactionFilters } from './payments';
import { payoutFilters, payoutItemFilters } from './payouts';
import { refundFilters } from './refunds';

/** A list, and its filters as the list's own query has them. The branch is not among them: it is the file's `scope`. */
export const listing = z.discriminatedUnion('list', [
  z.object({
    list: z.literal('transactions'),
    filters: transactionFilters.omit({ branch: true }).strict().check(validPeriod, sortedWithinPeriod),
  }),
  z.object({
    list: z.literal('refunds'),
    filters: refundFilters.omit({ scope: true }).strict().check(validPeriod),
  }),
  z.object({ list: z.literal('payouts'), filters: payoutFilters.strict().check(validPeriod) }),
  z.object({
    list: z.literal('payout_items'),
    filters: payoutItemFilters.extend({ settlementId: id }).strict(),
  }),
  z.object({ list: z.literal('discrepancies'), filters: discrepancyListFilters.strict().check(validPeriod) }),
]);

export type Listing = z.output<typeof listing>;
export type ListingInput = z.input<typeof listing>;
export type FiltersOf<List extends Listing['list']> = Extract<Listing, { list: List }>['filters'];
