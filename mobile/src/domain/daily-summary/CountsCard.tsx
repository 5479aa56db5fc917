import { successRate, type Totals } from '@merchant-payments/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Note, Text } from '@/components';
import { dailySummaryTexts } from '@/constants/texts/daily-summary';
import { termTexts } from '@/constants/texts/terms';
import { OUTCOME_COUNTS } from '@/domain/transactions/outcome-counts';
import type { AddressParams } from '@/lib/address';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { space } from '@/themes';
import { LinkedFigure } from './LinkedFigure';

interface Props {
  totals: Totals;
  /** The period and branch that the totals are of. */
  rows: AddressParams;
}

export function CountsCard({ totals, rows }: Props): ReactElement {
  const t = useTexts(dailySummaryTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const labels = { ...terms.paymentStatuses, success: t.paid };
  const rate = successRate(totals) !== undefined && (
    <Note>{terms.succeeded(format.percent(successRate(totals)))}</Note>
  );
  return (
    <Card title={t.payments} action={rate} style={styles.card}>
      <View>
        {OUTCOME_COUNTS.map(({ name, filter, count }) => (
          <LinkedFigure
            key={name}
            label={labels[name]}
            to={{ screen: 'transactions', params: { ...rows, status: filter } }}
          >
            <Text tabular weight="medium">
              {format.number(totals[count])}
            </Text>
          </LinkedFigure>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.xs, paddingBottom: space.sm } });
