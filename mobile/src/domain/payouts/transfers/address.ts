import type { Address, AddressParams } from '@/lib/address';

/** Transfers are a second view of the Payouts screen: /payouts?view=transfers. */
export const TRANSFERS_VIEW = 'transfers';

export function transfersAddress(params: AddressParams): Address {
  return { screen: 'payouts', params: { ...params, view: TRANSFERS_VIEW } };
}
