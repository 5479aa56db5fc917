import { isCaptured, isRefundOpen } from '@merchant-payments/core';
import type { TransactionDetail } from '@merchant-payments/core/api';
import { type ReactElement, useEffect } from 'react';
import { Button, ButtonRow, DetailPane, EmptyState, IconButton, Loaded, useShownData } from '@/components';
import { receiptTexts } from '@/constants/texts/receipt';
import { transactionTexts } from '@/constants/texts/transactions';
import { ChargebacksOfPayment } from '@/domain/chargebacks/ChargebacksOfPayment';
import { RefundForm } from '@/domain/refunds/RefundForm';
import { RefundObstacleNote } from '@/domain/refunds/RefundObstacleNote';
import { RefundsOfPayment } from '@/domain/refunds/RefundsOfPayment';
import { isRefusal } from '@/lib/api/errors';
import { useCall } from '@/lib/api/hooks';
import { updateListRow } from '@/lib/api/query-client';
import { useOnline } from '@/lib/connection';
import { useStep } from '@/lib/selection';
import { useTexts } from '@/lib/texts';
import { colors } from '@/themes';
import { ReceiptPane } from '../receipt/ReceiptPane';
import { AttemptsCard } from './AttemptsCard';
import { CorrectionCards } from './CorrectionCards';
import { FactsCard } from './FactsCard';
import { FeeCard } from './FeeCard';
import { PayoutAndCheckCard } from './PayoutAndCheckCard';
import { TimelineCard } from './TimelineCard';
import { VerdictCard } from './VerdictCard';

interface Props {
  id: string;
}

/** A customer may be waiting at the counter, so a pending payment or an open refund does not rely on the socket alone. */
const PENDING_POLL_MS = 4000;

function Actions({ payment }: { payment: TransactionDetail }): ReactElement {
  const t = useTexts(transactionTexts);
  const { receipt } = useTexts(receiptTexts);
  const [receiptStep, refundStep] = [useStep('receipt'), useStep('refund')];
  const online = useOnline();
  return (
    <ButtonRow>
      <Button kind="outline" icon="receipt-outline" label={receipt} onPress={() => receiptStep.select('1')} />
      {payment.canRefund && (
        <Button
          icon="arrow-undo-outline"
          label={t.refund}
          disabled={!online}
          onPress={() => refundStep.select('1')}
        />
      )}
    </ButtonRow>
  );
}

export function TransactionPane({ id }: Props): ReactElement {
  const t = useTexts(transactionTexts);
  const [receipt, refund] = [useStep('receipt'), useStep('refund')];
  const query = useCall(
    'GET /transactions/:id',
    { params: { id } },
    {
      pollMs: (reply) =>
        (reply?.status === 'pending' || !!reply?.refunds.some(isRefundOpen)) && PENDING_POLL_MS,
    },
  );
  const payment = useShownData(query);
  const captured = payment && isCaptured(payment.status);
  const fresh = query.isFetchedAfterMount ? payment : undefined;
  useEffect(() => fresh && updateListRow('GET /transactions', fresh), [fresh]);

  if (isRefusal(query.error, 'not_found', 'invalid_request')) {
    return (
      <DetailPane title={t.title}>
        <EmptyState icon="search-outline" tone="neutral" title={t.notFoundTitle} hint={t.notFoundHint} />
      </DetailPane>
    );
  }
  if (captured && receipt.selected) return <ReceiptPane payment={payment} onBack={receipt.close} />;
  if (captured && refund.selected)
    return <RefundForm payment={payment} onDone={refund.close} onCancel={refund.close} />;

  return (
    <DetailPane
      title={t.title}
      query={query}
      actions={
        <IconButton
          icon="chatbubble-ellipses-outline"
          label={t.askSupport}
          color={colors.grey}
          to={{ screen: 'chat', params: { transaction: id } }}
        />
      }
      footer={captured && <Actions payment={payment} />}
    >
      <Loaded query={query}>
        {(shown) => (
          <>
            <VerdictCard payment={shown} />
            <CorrectionCards payment={shown} />
            <ChargebacksOfPayment payment={shown} />
            <AttemptsCard payment={shown} />
            <RefundsOfPayment payment={shown} />
            <RefundObstacleNote payment={shown} />
            <TimelineCard payment={shown} />
            <FeeCard payment={shown} />
            <FactsCard payment={shown} />
            <PayoutAndCheckCard payment={shown} />
          </>
        )}
      </Loaded>
    </DetailPane>
  );
}
