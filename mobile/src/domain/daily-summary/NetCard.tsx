import type { Totals } from '@merchant-payments/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Figure, Money, Text } from '@/components';
import { termTexts } from '@/constants/texts/terms';
import type { Address, AddressParams } from '@/lib/address';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { colors, space } from '@/themes';
import { LinkedFigure } from './LinkedFigure';

interface Props {
  label: string;
  totals: Totals;
  /** The period and branch that the totals are of. */
  rows: AddressParams;
}

/** A net, over the sum that gives it. */
export function NetCard({ label, totals, rows }: Props): ReactElement {
  const terms = useTexts(termTexts);
  const format = useFormat();
  const captured: Address = { screen: 'transactions', params: { ...rows, status: 'captured' } };
  const refunds: Address = { screen: 'refunds', params: { ...rows, status: 'succeeded' } };
  return (
    <Card style={styles.card}>
      <View>
        <Text weight="medium" color={colors.grey}>
          {label}
        </Text>
        <Figure variant="title" color={totals.net < 0 ? colors.red : colors.deepGreen}>
          {format.money(totals.net)}
        </Figure>
      </View>
      <View style={styles.sum}>
        <LinkedFigure label={terms.gross} to={captured}>
          <Money amount={totals.gross} />
        </LinkedFigure>
        <LinkedFigure label={terms.fees} to={captured}>
          <Money amount={-totals.fees} color={colors.ink} />
        </LinkedFigure>
        <LinkedFigure label={terms.refunds} to={refunds}>
          <Money amount={-totals.refunds} color={colors.ink} />
        </LinkedFigure>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.sm },
  sum: { paddingTop: space.xs, borderTopWidth: 1, borderColor: colors.line },
});
