/** Each count of a `Totals`, with the status filter that lists its payments. Refunded payments succeeded too. */
export const OUTCOME_COUNTS = [
  { name: 'success', filter: 'captured', count: 'successCount' },
  { name: 'failed', filter: 'failed', count: 'failedCount' },
  { name: 'cancelled', filter: 'cancelled', count: 'cancelledCount' },
  { name: 'pending', filter: 'pending', count: 'pendingCount' },
] as const;
