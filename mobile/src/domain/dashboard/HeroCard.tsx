import type { Dashboard } from '@merchant-payments/core/api';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { cardSurface, Figure, Icon, Skeleton, Text, Touchable } from '@/components';
import { dashboardTexts } from '@/constants/texts/dashboard';
import { termTexts } from '@/constants/texts/terms';
import { useCall } from '@/lib/api/hooks';
import { nextPayoutAddress, useNextPayoutWords } from '@/lib/arrival';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { colors, gradient, radius, space, typeScale } from '@/themes';
import { Change } from './Change';
import { type DashboardView, POLL_MS } from './view';

interface Props {
  view: DashboardView;
  report: Dashboard | undefined;
}

function NextPayout({ scope }: Pick<DashboardView, 'scope'>): ReactElement {
  const t = useTexts(dashboardTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const next = useCall('GET /settlements/outlook', { query: { scope } }, { pollMs: POLL_MS }).data?.next;
  const whenOf = useNextPayoutWords();
  const when = next && whenOf(next);
  return (
    <Touchable
      testID="next-payout"
      to={next ? nextPayoutAddress(next, scope) : { screen: 'payouts', params: { scope } }}
      style={styles.payout}
      activeStyle={styles.payoutActive}
    >
      <View style={styles.payoutFacts}>
        <View style={styles.payoutWords}>
          <Text weight="medium" color={colors.white}>
            {terms.nextPayout}
          </Text>
          <Text variant="label" color={colors.onGreen}>
            {next === null ? t.noPayout : (when ?? ' ')}
          </Text>
        </View>
        {next && (
          <Text variant="subheading" color={colors.white}>
            {format.money(next.amountDue)}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" size={16} color={colors.onGreen} />
    </Touchable>
  );
}

export const HeroCard = memo(function HeroCard({ view, report }: Props): ReactElement {
  const t = useTexts(dashboardTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  return (
    <LinearGradient {...gradient} style={styles.hero}>
      <Touchable
        testID="tile-net"
        to={{ screen: 'daily-summary', params: { ...view } }}
        style={styles.net}
        activeStyle={styles.netActive}
      >
        <Text color={colors.white}>
          <Text weight="bold" color={colors.white}>
            {terms.net}
          </Text>{' '}
          {t.netExplained}
        </Text>
        {report ? (
          <>
            <Figure variant="hero" color={colors.white}>
              {format.money(report.totals.net)}
            </Figure>
            <Change explained figure="net" view={view} report={report} color={colors.white} />
          </>
        ) : (
          <>
            <Skeleton height={typeScale.hero.lineHeight} width="65%" color={colors.onGreenFill} />
            <Skeleton height={typeScale.label.lineHeight} width="40%" color={colors.onGreenFill} />
          </>
        )}
      </Touchable>
      <NextPayout scope={view.scope} />
    </LinearGradient>
  );
});

const styles = StyleSheet.create({
  hero: { ...cardSurface, flexGrow: 1, gap: space.xs, padding: space.sm, backgroundColor: colors.deepGreen },
  net: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.button,
  },
  netActive: { backgroundColor: 'rgba(12, 28, 6, 0.1)' },
  payout: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.button,
    backgroundColor: colors.onGreenFill,
  },
  payoutActive: { backgroundColor: 'rgba(12, 28, 6, 0.4)' },
  payoutFacts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  payoutWords: { flexGrow: 1, flexBasis: 130 },
});
