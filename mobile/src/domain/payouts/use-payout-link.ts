import { type Address, useAddress } from '@/lib/address';

/** The address of another payout, under the filters that the list has now. */
export function usePayoutLink(): (id: string) => Address {
  const [params] = useAddress();
  return (id) => ({ screen: 'payouts', params: { ...params, id } });
}
