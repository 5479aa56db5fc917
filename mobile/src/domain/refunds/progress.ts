import { isRefundOpen, MINUTE_MS } from '@merchant-payments/core';
import type { Refund } from '@merchant-payments/core/api';
import { reloadAfter } from '@/domain/live/reload';

const FRESH_POLL_MS = 1500;
const LATER_POLL_MS = 10_000;

/** Quick while the customer is still at the counter. The socket usually brings the result sooner. */
export function pollIntervalMs(refund: Refund | undefined): number | false {
  if (refund && !isRefundOpen(refund)) return false;
  return refund && Date.now() - Date.parse(refund.createdAt) > MINUTE_MS ? LATER_POLL_MS : FRESH_POLL_MS;
}

/** For news that a poll has brought, which the socket may not. */
export function reloadAfterRefund(): void {
  reloadAfter('refunds');
}
