import type { TransactionDetail } from '@merchant-payments/core/api';
import { refundRequestTexts } from '@/constants/texts/refund-requests';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { today } from '@/lib/today';

/** What a refund of this payment, made now, does to the payouts. */
export function useRefundEffect({ fee }: TransactionDetail): string {
  const format = useFormat();
  return useTexts(refundRequestTexts).effect(format.shortDay(today()), format.money(fee));
}
