import { MINUTE_MS } from '@merchant-payments/core';
import { useEffect } from 'react';
import { useCall } from '@/lib/api/hooks';
import { setBadge } from '@/lib/badges';

/** The socket brings changes at once. This catches up where it cannot connect. */
const POLL_MS = 5 * MINUTE_MS;

/** Keeps the count on the menu's Reconciliation item. */
export function OpenDiscrepanciesBadge(): null {
  const open = useCall('GET /discrepancies/open', { query: {} }, { background: true, pollMs: POLL_MS });
  const count = open.data?.count ?? 0;
  useEffect(() => setBadge('reconciliation', count), [count]);
  return null;
}
