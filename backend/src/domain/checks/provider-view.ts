import { dayOf, periodLength } from '@merchant-payments/core';
import type { Discrepancy, Page, ProviderCase, ProviderDiscrepancy } from '@merchant-payments/core/api';
import { sql } from 'kysely';
import type { Context } from '@/lib/context';
import type { ProviderVisibility } from '@/lib/visibility';
import { type DiscrepancyFilters, getCase, listFor } from './discrepancies';
import { suggestionFor } from './suggestions';

export async function listForProvider(
  context: Context,
  visible: ProviderVisibility,
  filters: DiscrepancyFilters,
): Promise<Page<ProviderDiscrepancy>> {
  const page = await listFor('provider', context.db, visible, filters);
  return { ...page, items: page.items.map(await advisor(context, page.items)) };
}

export async function getCaseForProvider(
  context: Context,
  visible: ProviderVisibility,
  id: string,
): Promise<ProviderCase> {
  const theCase = await getCase(context.db, visible, id);
  return { ...theCase, ...(await advisor(context, [theCase]))(theCase) };
}

/** Gives the function that adds to any of these what the provider sees besides. */
async function advisor(
  { db, clock }: Context,
  discrepancies: Discrepancy[],
): Promise<(discrepancy: Discrepancy) => ProviderDiscrepancy> {
  const reversals = await db
    .selectFrom('reversals')
    .select('paymentId')
    .where('paymentId', '=', sql<string>`any(${discrepancies.map((one) => one.transactionId)}::uuid[])`)
    .execute();
  const reversed = new Set<string | null>(reversals.map(({ paymentId }) => paymentId));
  return (discrepancy) => {
    const lifetime = { from: dayOf(discrepancy.detectedAt), to: dayOf(discrepancy.endedAt ?? clock.now()) };
    return {
      ...discrepancy,
      ageDays: Math.max(0, periodLength(lifetime) - 1),
      suggestion: suggestionFor(discrepancy, reversed.has(discrepancy.transactionId)),
    };
  };
}
