import type { Period } from '@merchant-payments/core';
import type { Address, AddressParams } from '@/lib/address';

/** The period and branch that the dashboard shows. Every link out of it carries them on. */
export interface DashboardView extends Period {
  scope: string | undefined;
}

/** Live updates do the work. This catches up if their socket is down. */
export const POLL_MS = 30_000;

export function paymentsOf(view: DashboardView, filters: AddressParams = {}): Address {
  return { screen: 'transactions', params: { ...view, ...filters } };
}
