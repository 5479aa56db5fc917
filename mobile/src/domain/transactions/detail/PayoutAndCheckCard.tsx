import { type CheckStatus, dayOf, isCaptured } from '@merchant-payments/core';
import type { Discrepancy, TransactionDetail } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Note, Row, type RowContent } from '@/components';
import { correctionTexts } from '@/constants/texts/corrections';
import { discrepancyTexts } from '@/constants/texts/discrepancies';
import { termTexts } from '@/constants/texts/terms';
import { transactionTexts } from '@/constants/texts/transactions';
import { useCaseWords } from '@/lib/case-words';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { space } from '@/themes';

interface Props {
  payment: TransactionDetail;
}

const CHECK_MARKS: Record<CheckStatus, Pick<RowContent, 'icon' | 'tone'>> = {
  matched: { icon: 'shield-checkmark-outline', tone: 'positive' },
  mismatched: { icon: 'alert-circle-outline', tone: 'negative' },
  unchecked: { icon: 'hourglass-outline', tone: 'neutral' },
};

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
  if (!settlementId || !payoutDate)
    return <Row icon="archive-outline" tone="neutral" title={t.history} subtitle={noteOf(t.historyNote)} />;
  return (
    <Row
      icon="wallet-outline"
      tone={settledAt ? 'positive' : 'neutral'}
      title={terms.payoutOf(format.day(payoutDate))}
      subtitle={noteOf(
        settledAt ? t.payoutPaid(format.dateTime(settledAt)) : t.payoutUnpaid,
        payoutBankRef && t.bankRef(payoutBankRef),
        late && t.payoutLate,
        isRestated && restatedSince,
      )}
      to={{ screen: 'payouts', params: { id: settlementId } }}
    />
  );
}

export function PayoutAndCheckCard({ payment }: Props): ReactElement {
  const t = useTexts(transactionTexts);
  const format = useFormat();
  const { causes, differenceAccepted, stillDiffers } = useTexts(discrepancyTexts);
  const words = useCaseWords();
  const { checkStatus, discrepancies } = payment;
  const isOpenAboutIt = ({ state, refundId, day }: Discrepancy): boolean =>
    state === 'open' && refundId === null && day === dayOf(payment.createdAt);
  const isAccepted = checkStatus === 'mismatched' && !discrepancies.some(isOpenAboutIt);
  return (
    <Card flush title={t.payoutAndCheck} style={styles.card}>
      {(isCaptured(payment.status) || !!payment.settlementId) && <PayoutRow payment={payment} />}
      {isAccepted ? (
        <Row icon="document-text-outline" tone="neutral" title={differenceAccepted} subtitle={stillDiffers} />
      ) : (
        <Row
          {...CHECK_MARKS[checkStatus]}
          title={t.checks[checkStatus]}
          subtitle={noteOf(t.checkNotes[checkStatus])}
        />
      )}
      {discrepancies.map((found) => (
        <Row
          key={found.id}
          icon="git-compare-outline"
          tone={words.state(found).tone}
          title={causes[found.cause]}
          subtitle={`${words.state(found).label} · ${format.money(found.amountAtStake)}`}
          to={{ screen: 'reconciliation', params: { id: found.id, from: found.day, to: found.day } }}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: space.sm } });
