import { dayOf } from '@merchant-payments/core';
import type { SettlementDetail } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { Card, Row } from '@/components';
import { transferTexts } from '@/constants/texts/transfers';
import { type Address, useAddress } from '@/lib/address';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { transfersAddress } from './transfers/address';
import { TRANSFER_LOOKS } from './transfers/transfer-rows';

/** The transfer that pays a payout, after any that came back. */
export function PayoutTransfers({ payout }: { payout: SettlementDetail }): ReactElement | null {
  const t = useTexts(transferTexts);
  const format = useFormat();
  const [{ scope }] = useAddress();
  const { transferId, returnedTransfers, paidOn } = payout;
  if (!transferId && returnedTransfers.length === 0) return null;
  const linkTo = (id: string): Address => transfersAddress({ scope, id });
  const status = paidOn ? 'paid' : 'in_transit';
  return (
    <Card flush testID="payout-transfers">
      {returnedTransfers.map(({ id, returnedAt, returnReason }) => (
        <Row
          key={id}
          {...TRANSFER_LOOKS.returned}
          title={t.returnedOn(format.day(dayOf(returnedAt)))}
          subtitle={returnReason}
          to={linkTo(id)}
        />
      ))}
      {!!transferId && (
        <Row
          {...TRANSFER_LOOKS[status]}
          title={t.transfer}
          subtitle={t.statuses[status]}
          to={linkTo(transferId)}
        />
      )}
    </Card>
  );
}
