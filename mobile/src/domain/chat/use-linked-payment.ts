import { useAddress } from '@/lib/address';
import { isRefusal } from '@/lib/api/errors';
import { useCall } from '@/lib/api/hooks';
import type { MessageContent } from './outbox';

type LinkedPayment = Pick<MessageContent, 'transactionId' | 'transaction'> & {
  isUnknown: boolean;
  link(id?: string): void;
};

/** The payment to send is in the address, which is how other screens ask about one. */
export function useLinkedPayment(): LinkedPayment {
  const [{ transaction: id }, change] = useAddress();
  const { data, error } = useCall('GET /transactions/:id', { params: { id: id ?? '' } }, { enabled: !!id });
  const isUnknown = isRefusal(error, 'not_found', 'invalid_request');
  return {
    transactionId: (!isUnknown && id) || null,
    transaction: data ? { gatewayRef: data.gatewayRef, orderId: data.orderId, amount: data.amount } : null,
    isUnknown,
    link: (transaction) => change({ transaction }),
  };
}
