import { dayOf, isCaptured } from '@merchant-payments/core';
import type { TransactionDetail } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Note, Row } from '@/components';
import { correctionTexts } from '@/constants/texts/corrections';
import { termTexts } from '@/constants/texts/terms';
import { transactionTexts } from '@/constants/texts/transactions';
import { CheckRows } from '@/domain/checks/CheckRows';
import { useCall } from '@/lib/api/hooks';
import { useArrivalWords } from '@/lib/arrival';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { space } from '@/themes';

interface Props {
  payment: TransactionDetail;
}

/** A row's subtitle that may take several lines. */
function noteOf(...lines: (string | false | null)[]): ReactElement {
  return <Note>{lines.filter(Boolean).join('\n')}</Note>;
}

function PayoutRow({ payment }: Props): ReactElement {
  const t = useTexts(transactionTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const { settlementId, settledAt, payoutDate, payoutBankRef, late, corrections, feeChanges } = payment;
  const { restatedSince } = useTexts(correctionTexts);
  // One that a correction captured is paid by that correction, and no payout holds its first report.
  const isRestated = corrections[0] ? isCaptured(corrections[0].before.status) : feeChanges.length > 0;
  const arrivalOf = useArrivalWords();
  const { data: payout } = useCall(
    'GET /settlements/:id',
    { params: { id: settlementId ?? '' }, query: {} },
    { enabled: !!settlementId },
  );
  const withoutTransfer = payout?.status === 'held' ? t.payoutHeld : t.payoutZero;
  if (!settlementId || !payoutDate)
    return <Row icon="archive-outline" tone="neutral" title={t.history} subtitle={noteOf(t.historyNote)} />;
  return (
    <Row
      icon="wallet-outline"
      tone={settledAt ? 'positive' : payout?.overdue ? 'negative' : 'neutral'}
      title={terms.payoutOf(format.day(payoutDate))}
      subtitle={noteOf(
        payout
          ? (arrivalOf(payout) ?? withoutTransfer)
          : settledAt
            ? terms.payoutStatuses.paid
            : t.payoutUnpaid,
        payoutBankRef && `${terms.bankRef}: ${payoutBankRef}`,
        late && t.payoutLate,
        isRestated && restatedSince,
      )}
      to={{ screen: 'payouts', params: { id: settlementId } }}
    />
  );
}

export function PayoutAndCheckCard({ payment }: Props): ReactElement {
  const t = useTexts(transactionTexts);
  return (
    <Card flush title={t.payoutAndCheck} style={styles.card}>
      {(isCaptured(payment.status) || !!payment.settlementId) && <PayoutRow payment={payment} />}
      <CheckRows
        status={payment.checkStatus}
        discrepancies={payment.discrepancies}
        isOwn={({ refundId, day }) => refundId === null && day === dayOf(payment.createdAt)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: space.sm } });
