import type { Totals } from '@merchant-payments/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Skeleton, Text, Touchable } from '@/components';
import { termTexts } from '@/constants/texts/terms';
import { OUTCOME_COUNTS } from '@/domain/transactions/outcome-counts';
import { useFormat } from '@/lib/format';
import { useLayout } from '@/lib/layout';
import { useTexts } from '@/lib/texts';
import { colors, radius, size, space } from '@/themes';
import { type DashboardView, paymentsOf } from './view';

interface Props {
  view: DashboardView;
  totals: Totals | undefined;
}

const COLORS = {
  success: colors.leaf,
  failed: colors.red,
  cancelled: colors.grey,
  pending: colors.amberFill,
};

/** How the period's payments ended: a count of each, over a bar of their shares. */
export function OutcomesCard({ view, totals }: Props): ReactElement {
  const terms = useTexts(termTexts);
  const format = useFormat();
  const { split } = useLayout();
  return (
    <Card flush style={styles.card}>
      <View style={styles.counts}>
        {OUTCOME_COUNTS.map(({ name, filter, count }) => (
          <Touchable
            key={name}
            testID={`tile-${name}`}
            to={paymentsOf(view, { status: filter })}
            style={[styles.count, { width: split ? '25%' : '50%' }]}
          >
            <View style={[styles.dot, { backgroundColor: COLORS[name] }]} />
            <View style={split ? styles.inline : styles.stacked}>
              <Text variant="label" weight="medium" color={colors.grey}>
                {terms.paymentStatuses[name]}
              </Text>
              {totals ? (
                <Text variant="subheading">{format.number(totals[count])}</Text>
              ) : (
                <Skeleton height={24} width={32} />
              )}
            </View>
          </Touchable>
        ))}
      </View>
      <View style={styles.bar}>
        {OUTCOME_COUNTS.map(
          ({ name, count }) =>
            !!totals?.[count] && (
              <View
                key={name}
                style={[styles.share, { flexGrow: totals[count], backgroundColor: COLORS[name] }]}
              />
            ),
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.xs },
  counts: { flexDirection: 'row', flexWrap: 'wrap' },
  count: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    borderRadius: radius.input,
  },
  stacked: { flex: 1, paddingVertical: space.sm },
  inline: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  dot: { width: space.sm, height: space.sm, borderRadius: radius.round },
  bar: {
    flexDirection: 'row',
    gap: space.xxs,
    height: 6,
    marginHorizontal: space.md,
    marginBottom: space.md,
    borderRadius: radius.round,
    backgroundColor: colors.greyTint,
    overflow: 'hidden',
  },
  share: { minWidth: 3 },
});
