import { successRate, type Totals } from '@merchant-payments/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Note, Text } from '@/components';
import { dailySummaryTexts } from '@/constants/texts/daily-summary';
import { termTexts } from '@/constants/texts/terms';
import type { AddressParams } from '@/lib/address';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { space } from '@/themes';
import { LinkedFigure } from './LinkedFigure';

interface Props {
  totals: Totals;
  /** The period, branch and method that the totals are of. */
  rows: AddressParams;
}

export function OutcomesCard({ totals, rows }: Props): ReactElement {
  const t = useTexts(dailySummaryTexts);
  const terms = useTexts(termTexts);
  const { paymentStatuses } = useTexts(termTexts);
  const format = useFormat();
  const outcomes = [
    { status: 'captured', label: t.paid, count: totals.successCount },
    { status: 'failed', label: paymentStatuses.failed, count: totals.failedCount },
    { status: 'cancelled', label: paymentStatuses.cancelled, count: totals.cancelledCount },
    { status: 'pending', label: paymentStatuses.pending, count: totals.pendingCount },
  ];
  const rate = successRate(totals) !== undefined && (
    <Note>{terms.succeeded(format.percent(successRate(totals)))}</Note>
  );
  return (
    <Card title={t.payments} action={rate} style={styles.card}>
      <View>
        {outcomes.map(({ status, label, count }) => (
          <LinkedFigure
            key={status}
            label={label}
            to={{ screen: 'transactions', params: { ...rows, status } }}
          >
            <Text tabular weight="medium">
              {format.number(count)}
            </Text>
          </LinkedFigure>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.xs, paddingBottom: space.sm } });
