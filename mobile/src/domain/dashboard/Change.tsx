import { periodLength, sumMoney } from '@merchant-payments/core';
import type { Dashboard } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '@/components';
import { dashboardTexts } from '@/constants/texts/dashboard';
import { useAddress } from '@/lib/address';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { today } from '@/lib/today';
import { colors, space } from '@/themes';
import type { DashboardView } from './view';

interface Props {
  figure: 'gross' | 'net';
  view: DashboardView;
  report: Dashboard;
  /** Also says what was compared. */
  explained?: boolean;
  /** Instead of green for a rise and red for a fall. */
  color?: string;
}

/** Today is not over, so beside a whole day it would always look like a fall. Only finished days are compared. */
function useComparison({ figure, view, report, explained }: Props): { words: string; trend?: 'up' | 'down' } {
  const t = useTexts(dashboardTexts);
  const format = useFormat();
  const [{ countedFrom: unfinished = today() }] = useAddress();
  const days = periodLength(view);
  let [now, before] = [report.totals[figure], report.previous[figure]];
  if (view.to > unfinished) return { words: t.nothingBefore };
  if (view.from === unfinished) return { words: t.yesterday(format.money(before)) };
  const endsToday = view.to === unfinished;
  if (endsToday) {
    now = sumMoney(report.byDay.slice(0, -1).map((day) => day[figure]));
    before = sumMoney([before, -report.previousLastDay[figure]]);
  }
  // A share of the earlier figure means nothing unless that was above zero.
  if (before <= 0) return { words: t.nothingBefore };
  const trend = now === before ? undefined : now > before ? 'up' : 'down';
  const change = trend ? t[trend](format.percent(Math.abs(now - before) / before)) : t.unchanged;
  return { trend, words: explained ? `${change} ${endsToday ? t.versusSoFar : t.versus(days)}` : change };
}

export function Change(props: Props): ReactElement {
  const { words, trend } = useComparison(props);
  const ink = props.color ?? (trend ? { up: colors.green, down: colors.red }[trend] : colors.grey);
  return (
    <View style={styles.change}>
      {trend && <Icon name={trend === 'up' ? 'trending-up' : 'trending-down'} size={16} color={ink} />}
      <Text variant="label" weight={trend ? 'medium' : 'regular'} color={ink} style={styles.words}>
        {words}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  change: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flexShrink: 1 },
});
