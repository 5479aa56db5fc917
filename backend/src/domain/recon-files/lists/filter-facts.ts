import type { Listing } from '@merchant-payments/core/api';
import type { Fact } from '../contents/about';
import type { Source } from '../contents/source';

/** The filters that made the list, apart from its period and branch, in the file's words. */
export async function filterFacts({ snapshot, visible, texts }: Source, listing: Listing): Promise<Fact[]> {
  const { words } = texts;
  const statuses = { refunds: words.refundStatuses, payouts: words.payoutStatuses }[listing.list as string];
  const wordsOfFilter: Record<string, Record<string, string> | undefined> = {
    method: words.methods,
    status: statuses ?? words.statuses,
    sort: words.sorts,
    turn: words.sides,
    type: words.itemKinds,
    kind: { ...words.itemKinds, ...words.discrepancyKinds },
    overdue: { true: words.answers.yes, false: words.answers.no },
    resolved: { true: words.states.resolved, false: words.states.open },
  };
  if (listing.list === 'refunds' && listing.filters.requestedBy) {
    const { requestedBy } = listing.filters;
    const requester = await snapshot
      .selectFrom('users')
      .select('name')
      .where('id', '=', requestedBy)
      .where('unitId', '=', visible.unitId)
      .executeTakeFirst();
    wordsOfFilter.requestedBy = { [requestedBy]: requester?.name ?? requestedBy };
  }
  return Object.entries(listing.filters)
    .filter(([name, value]) => !['from', 'to', 'settlementId'].includes(name) && value !== '')
    .map(([name, value]) => [
      name,
      [value]
        .flat()
        .map((one) => wordsOfFilter[name]?.[String(one)] ?? String(one))
        .join(', '),
    ]);
}
