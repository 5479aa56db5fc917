import type { PaymentStatus } from '@merchant-payments/core';
import type { ReactElement } from 'react';
import { StatusBadge } from '@/components';
import { PAYMENT_STATUS_TONES } from '@/constants/icons';
import { termTexts } from '@/constants/texts/terms';
import { useTexts } from '@/lib/texts';

interface Props {
  status: PaymentStatus;
}

export function PaymentStatusBadge({ status }: Props): ReactElement {
  const terms = useTexts(termTexts);
  return <StatusBadge label={terms.paymentStatuses[status]} tone={PAYMENT_STATUS_TONES[status]} />;
}
