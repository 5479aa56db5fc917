import type { Refund } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { Money } from '@/components';

export function RefundAmount({ refund: { amount, status } }: { refund: Refund }): ReactElement {
  return <Money amount={amount} struck={status === 'failed'} />;
}
