import { type CheckStatus, isCaptured } from '@merchant-payments/core';
import type { TransactionDetail } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Note, Row, type RowContent } from '@/components';
import { correctionTexts } from '@/constants/texts/corrections';
import { discrepancyTexts } from '@/constants/texts/discrepancies';
import { termTexts } from '@/constants/texts/terms';
import { transactionTexts } from '@/constants/texts/transactions';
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
  const terms = useTexts(termTexts);
  const format = useFormat();
  const { causes } = useTexts(discrepancyTexts);
  const { checkStatus } = payment;
  return (
    <Card flush title={t.payoutAndCheck} style={styles.card}>
      {(isCaptured(payment.status) || !!payment.settlementId) && <PayoutRow payment={payment} />}
      <Row
        {...CHECK_MARKS[checkStatus]}
        title={t.checks[checkStatus]}
        subtitle={noteOf(t.checkNotes[checkStatus])}
      />
      {payment.discrepancies.map(({ id, cause, day, resolved, amountAtStake }) => (
        <Row
          key={id}
          icon="git-compare-outline"
          tone={resolved ? 'neutral' : 'negative'}
          title={causes[cause].title}
          subtitle={`${resolved ? terms.resolved : terms.open} · ${format.money(amountAtStake)}`}
          to={{ screen: 'reconciliation', params: { id, from: day, to: day } }}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: space.sm } });
