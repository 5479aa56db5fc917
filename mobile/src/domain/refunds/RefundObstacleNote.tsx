import type { TransactionDetail } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { Notice } from '@/components';
import { refundTexts } from '@/constants/texts/refunds';
import { useTexts } from '@/lib/texts';

interface Props {
  payment: TransactionDetail;
}

/** Why someone who may refund has no button. Nothing where the payment's status already says so. */
export function RefundObstacleNote({ payment }: Props): ReactElement | null {
  const t = useTexts(refundTexts);
  const obstacle = payment.refundObstacle;
  if (!obstacle || obstacle === 'forbidden' || obstacle === 'not_refundable') return null;
  return <Notice title={t.obstacleTitle} text={t.obstacles[obstacle]} />;
}
