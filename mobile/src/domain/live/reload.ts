import type { CallName, Topic } from '@merchant-payments/core/api';
import { focusManager } from '@tanstack/react-query';
import { invalidate, queryClient } from '@/lib/api/query-client';

const PAUSE_MS = 1000;

/**
 * The only topics that can change the calls under a first segment. Any topic can change the others, so a new call is
 * live without a line here.
 */
const ONLY_CHANGED_BY: Record<string, Topic[] | undefined> = {
  me: ['unit'],
  chat: [],
  'menu-prefs': ['menu'],
  unit: ['unit'],
  branches: ['unit'],
  users: ['unit', 'refunds'],
  'fee-rules': ['unit'],
  'recon-files': ['recon-files'],
  refunds: ['refunds', 'checks', 'payouts', 'unit'],
};

function canChange(topic: Topic, name: CallName): boolean {
  return ONLY_CHANGED_BY[name.split('/')[1] ?? '']?.includes(topic) ?? true;
}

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
    if (name.startsWith('GET ') && (!topic || canChange(topic, name))) outOfDate.add(name);
  }
  if (!isReloading) void reloadInRounds();
}
