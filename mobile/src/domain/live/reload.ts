import type { CallName, Topic } from '@merchant-payments/core/api';
import { focusManager } from '@tanstack/react-query';
import { invalidate, queryClient } from '@/lib/api/query-client';

const PAUSE_MS = 1000;

const MONEY = ['dashboard', 'daily-summary', 'transactions', 'settlements'];

/** The first segments of the calls whose replies a topic can change. */
const RESOURCES: Record<Topic, string[]> = {
  payments: [...MONEY, 'recon', 'discrepancies'],
  refunds: [...MONEY, 'refunds'],
  payouts: ['settlements', 'dashboard', 'transactions'],
  checks: ['recon', 'discrepancies', 'transactions'],
  'recon-files': ['recon-files'],
  unit: ['unit', 'branches', 'fee-rules', 'users', 'dashboard'],
};

const outOfDate = new Set<CallName>();
let isReloading = false;

function isLoadingFirst(name: CallName): boolean {
  return queryClient.isFetching({ queryKey: [name], predicate: ({ state }) => state.data === undefined }) > 0;
}

/** One round at a time, with a pause between, so that a steady flow of changes cannot keep cancelling a slow reload. */
async function reloadInRounds(): Promise<void> {
  isReloading = true;
  while (outOfDate.size > 0) {
    const names = [...outOfDate];
    outOfDate.clear();
    // A first load is not started again, and its reply may be from before the change.
    for (const name of names.filter(isLoadingFirst)) outOfDate.add(name);
    // An app that nobody is looking at reloads when it comes to the front.
    if (focusManager.isFocused()) await invalidate(...names);
    else
      await Promise.all(
        names.map((name) => queryClient.invalidateQueries({ queryKey: [name], refetchType: 'none' })),
      );
    await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
  }
  isReloading = false;
}

/** Reloads what the topic concerns, or without one everything. A reload is not the person's activity. */
export function reloadAfter(topic?: Topic): void {
  for (const { queryKey } of queryClient.getQueryCache().getAll()) {
    const name = queryKey[0] as CallName;
    if (!topic || RESOURCES[topic].includes(name.split('/')[1] ?? '')) outOfDate.add(name);
  }
  if (!isReloading) void reloadInRounds();
}
