import type { Period } from '@merchant-payments/core';
import type { ReactElement } from 'react';
import { Card, Loaded, Note } from '@/components';
import { payoutTexts } from '@/constants/texts/payouts';
import { useCall } from '@/lib/api/hooks';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { BalanceLines } from './statements/BalanceLines';
import { transfersAddress } from './transfers/address';

interface Props {
  period: Period;
  scope: string | undefined;
}

/** Any period as the records stand now, unlike a month's statement. */
export function PeriodBalance({ period, scope }: Props): ReactElement {
  const t = useTexts(payoutTexts);
  const format = useFormat();
  const query = useCall('GET /settlements/statement', { query: { ...period, scope } });
  return (
    <Card flush testID="balance" title={t.balance} action={<Note>{format.period(period)}</Note>}>
      <Loaded query={query}>
        {(figures) => <BalanceLines figures={figures} transfers={transfersAddress({ ...period, scope })} />}
      </Loaded>
    </Card>
  );
}
