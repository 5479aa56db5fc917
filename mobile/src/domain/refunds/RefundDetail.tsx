import { isRefundOpen } from '@merchant-payments/core';
import type { Refund } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import {
  Button,
  Card,
  DetailPane,
  Figure,
  KeyValue,
  Loaded,
  PayoutLink,
  Row,
  StatusBadge,
  Text,
} from '@/components';
import { MENU_ICONS, METHOD_ICONS } from '@/constants/icons';
import { approvalTexts } from '@/constants/texts/approvals';
import { correctionTexts } from '@/constants/texts/corrections';
import { refundTexts } from '@/constants/texts/refunds';
import { termTexts } from '@/constants/texts/terms';
import { RefundCheck } from '@/domain/checks/RefundCheck';
import { useCall } from '@/lib/api/hooks';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { colors } from '@/themes';
import { AskedFacts } from './AskedFacts';
import { pollIntervalMs } from './progress';
import { REFUND_LOOKS, useWhereabouts } from './refund-looks';

interface Props {
  id: string;
}

export function RefundDetail({ id }: Props): ReactElement {
  const t = useTexts(refundTexts);
  const query = useCall(
    'GET /refunds/:id',
    { params: { id } },
    { pollMs: (refund) => !!refund && pollIntervalMs(refund) },
  );
  return (
    <DetailPane title={t.refund} query={query}>
      <Loaded query={query}>
        {(refund) => (
          <>
            <Outcome refund={refund} />
            <Facts refund={refund} />
            <Links refund={refund} />
          </>
        )}
      </Loaded>
    </DetailPane>
  );
}

function Outcome({ refund }: { refund: Refund }): ReactElement {
  const t = useTexts(refundTexts);
  const format = useFormat();
  const { returnedMeaning } = useTexts(correctionTexts);
  const whereabouts = useWhereabouts();
  return (
    <Card>
      <Figure variant="title">{format.money(refund.amount)}</Figure>
      <StatusBadge label={whereabouts(refund)} {...REFUND_LOOKS[refund.status]} />
      <Text color={colors.grey}>{refund.returnedAt ? returnedMeaning : t.meanings[refund.status]}</Text>
      {(isRefundOpen(refund) || refund.status === 'failed') && (
        <Button
          kind="outline"
          icon={MENU_ICONS.chat.outline}
          label={t.askSupport}
          to={{ screen: 'chat', params: { transaction: refund.transactionId } }}
        />
      )}
    </Card>
  );
}

function Facts({ refund }: { refund: Refund }): ReactElement {
  const t = useTexts(refundTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const { approvedBy } = useTexts(approvalTexts);
  const { sentAt, settledAt, returnedAt, bankRef } = refund;
  const { returned } = useTexts(correctionTexts);
  return (
    <Card>
      <AskedFacts asked={refund} />
      {!!refund.approvedByName && <KeyValue label={approvedBy}>{refund.approvedByName}</KeyValue>}
      {!!sentAt && <KeyValue label={t.steps.sent}>{format.dateTime(sentAt)}</KeyValue>}
      {!!settledAt && (
        <KeyValue label={t.statuses[returnedAt ? 'succeeded' : refund.status]}>
          {format.dateTime(settledAt)}
        </KeyValue>
      )}
      {!!returnedAt && <KeyValue label={returned}>{format.dateTime(returnedAt)}</KeyValue>}
      {!!bankRef && (
        <KeyValue label={terms.bankRef} copyable>
          {bankRef}
        </KeyValue>
      )}
    </Card>
  );
}

function Links({ refund }: { refund: Refund }): ReactElement {
  const t = useTexts(refundTexts);
  const terms = useTexts(termTexts);
  const { returnedHint } = useTexts(correctionTexts);
  return (
    <Card flush>
      <Row
        icon={METHOD_ICONS[refund.method]}
        title={terms.order(refund.orderId)}
        subtitle={refund.cardMasked ?? terms.methods[refund.method]}
        to={{ screen: 'transactions', params: { id: refund.transactionId } }}
      />
      <PayoutLink id={refund.settlementId} day={refund.payoutDate} hint={t.takenFromPayoutHint} />
      <PayoutLink id={refund.returnSettlementId} day={refund.returnPayoutDate} hint={returnedHint} />
      {refund.status === 'succeeded' && <RefundCheck refund={refund} />}
    </Card>
  );
}
