import type { TransactionDetail } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { Card, Row } from '@/components';
import { chargebackTexts } from '@/constants/texts/chargebacks';
import { useTexts } from '@/lib/texts';
import { useChargebackRow } from './chargeback-rows';

export function ChargebacksOfPayment({ payment }: { payment: TransactionDetail }): ReactElement | null {
  const t = useTexts(chargebackTexts);
  const rowOf = useChargebackRow();
  if (payment.chargebacks.length === 0) return null;
  return (
    <Card flush title={t.chargebacks} testID="chargebacks-of-payment">
      {payment.chargebacks.map((chargeback) => (
        <Row
          key={chargeback.id}
          {...rowOf(chargeback)}
          icon={undefined}
          title={chargeback.reason}
          to={{ screen: 'chargebacks', params: { id: chargeback.id } }}
        />
      ))}
    </Card>
  );
}
