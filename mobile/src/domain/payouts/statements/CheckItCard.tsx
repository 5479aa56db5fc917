import { periodOfMonth } from '@merchant-payments/core';
import type { Recon, Statement } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { Card, Row } from '@/components';
import { MENU_ICONS } from '@/constants/icons';
import { statementTexts } from '@/constants/texts/statements';
import { openCountOf } from '@/domain/reconciliation/summary/standing';
import { useCall } from '@/lib/api/hooks';
import { useTexts } from '@/lib/texts';
import { transfersAddress } from '../transfers/address';

interface Props {
  statement: Statement;
  scope: string | undefined;
}

function useUnsettled(recon: Recon | undefined): string[] {
  const t = useTexts(statementTexts);
  if (!recon) return [];
  return [
    openCountOf(recon) > 0 && t.openNow(openCountOf(recon)),
    recon.unchecked > 0 && t.uncheckedPayments(recon.unchecked),
    recon.refunds.unchecked > 0 && t.uncheckedRefunds(recon.refunds.unchecked),
  ].filter((sentence) => sentence !== false);
}

/** The lists behind a statement. It is issued before the bank's last file comes, so the check is shown as it stands now. */
export function CheckItCard({ statement: { month }, scope }: Props): ReactElement {
  const t = useTexts(statementTexts);
  const params = { ...periodOfMonth(month), scope };
  const { data: recon } = useCall('GET /recon', { query: { ...params, limit: 1 } });
  const unsettled = useUnsettled(recon);
  return (
    <Card flush testID="statement-check" title={t.checkIt}>
      <Row
        icon={MENU_ICONS.reconciliation.outline}
        tone={unsettled.length > 0 ? 'warning' : 'neutral'}
        title={t.checkOfMonth}
        subtitle={recon && (unsettled.join(' ') || t.allChecked)}
        to={{ screen: 'reconciliation', params }}
      />
      <Row
        icon={MENU_ICONS.payouts.outline}
        tone="neutral"
        title={t.payoutsOfMonth}
        to={{ screen: 'payouts', params }}
      />
      <Row
        icon="swap-horizontal-outline"
        tone="neutral"
        title={t.transfersOfMonth}
        to={transfersAddress(params)}
      />
    </Card>
  );
}
