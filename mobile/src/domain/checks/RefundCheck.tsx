import type { Refund } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { discrepancyTexts } from '@/constants/texts/discrepancies';
import { useCall } from '@/lib/api/hooks';
import { useTexts } from '@/lib/texts';
import { CheckRows } from './CheckRows';

interface Props {
  refund: Refund;
}

export function RefundCheck({ refund }: Props): ReactElement {
  const t = useTexts(discrepancyTexts);
  const payment = useCall('GET /transactions/:id', { params: { id: refund.transactionId } }).data;
  return (
    <CheckRows
      status={refund.checkStatus}
      discrepancies={payment?.discrepancies.filter(({ refundId }) => refundId === refund.id) ?? []}
      isOwn={() => true}
      waitsFor={t.refundWaits}
    />
  );
}
