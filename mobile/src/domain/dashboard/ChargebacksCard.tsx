import { sumMoney } from '@merchant-payments/core';
import type { ReactElement } from 'react';
import { Card, Money, Note, Row } from '@/components';
import { chargebackFigureTexts } from '@/constants/texts/chargeback-figures';
import { CHARGEBACK_ICON } from '@/constants/icons';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { useChargebackSummary } from './use-chargebacks';
import type { DashboardView } from './view';

/** Apart from the revenue figures, which a chargeback does not change. Nothing in a period that had none. */
export function ChargebacksCard({ view }: { view: DashboardView }): ReactElement | null {
  const t = useTexts(chargebackFigureTexts);
  const format = useFormat();
  const summary = useChargebackSummary(view).data;
  if (!summary?.count) return null;
  const { count, amount, fees, won } = summary;
  return (
    <Card flush testID="dashboard-chargebacks">
      <Row
        icon={CHARGEBACK_ICON}
        tone="neutral"
        title={t.inPeriod(count)}
        subtitle={
          <Note>{`${t.parts(format.money(amount), format.money(fees), format.money(won))}\n${t.apart}`}</Note>
        }
        value={<Money amount={sumMoney([-amount, -fees, won])} />}
        to={{ screen: 'chargebacks', params: { ...view } }}
      />
    </Card>
  );
}
