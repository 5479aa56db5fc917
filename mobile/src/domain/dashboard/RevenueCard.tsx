import { type Day, lastDays } from '@merchant-payments/core';
import type { Dashboard } from '@merchant-payments/core/api';
import { memo, type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, Card, Icon, Money, Skeleton, Text, Touchable } from '@/components';
import { dashboardTexts } from '@/constants/texts/dashboard';
import { type Address, go } from '@/lib/address';
import { useCall } from '@/lib/api/hooks';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { today } from '@/lib/today';
import { colors, radius, size, space } from '@/themes';
import { CHART_HEIGHT, RevenueChart } from './RevenueChart';
import { type DashboardView, paymentsOf, POLL_MS } from './view';

type Days = Dashboard['byDay'];

interface Props {
  view: DashboardView;
  days: Days | undefined;
  /** Given rather than measured, so that the chart is there in the first frame. */
  width: number;
}

const BODY_HEIGHT = size.touch + space.xs + CHART_HEIGHT;

const paymentsOn = (view: DashboardView, day: Day): Address =>
  paymentsOf(view, { from: day, to: day, status: 'captured' });

/** A day's revenue, which opens the payments that add up to it. */
function DayLine({ view, day }: { view: DashboardView; day: Days[number] }): ReactElement {
  const t = useTexts(dashboardTexts);
  const format = useFormat();
  return (
    <Touchable testID="day-revenue" to={paymentsOn(view, day.date)} style={styles.day}>
      <Text color={colors.grey} style={styles.date}>
        {day.date === today() ? t.todaySoFar : `${format.weekday(day.date)}, ${format.shortDay(day.date)}`}
      </Text>
      <Money amount={day.gross} weight="bold" />
      <Icon name="chevron-forward" size={14} />
    </Touchable>
  );
}

function Chart({ view, days, width }: { view: DashboardView; days: Days; width: number }): ReactElement {
  const [pointedDay, setPointedDay] = useState<string>();
  const found = days.findIndex(({ date }) => date === pointedDay);
  const pointed = found < 0 ? days.length - 1 : found;
  const open = (index: number): void => {
    const { screen, params } = paymentsOn(view, days[index]?.date ?? view.to);
    go(screen, params);
  };
  return (
    <View style={styles.chart}>
      {days[pointed] && <DayLine view={view} day={days[pointed]} />}
      <RevenueChart
        days={days}
        width={width}
        pointed={pointed}
        onPoint={(index) => setPointedDay(days[index]?.date)}
        onOpen={open}
      />
    </View>
  );
}

export const RevenueCard = memo(function RevenueCard({ view, width, ...props }: Props): ReactElement {
  const t = useTexts(dashboardTexts);
  const format = useFormat();
  const [asText, setAsText] = useState(false);
  // One day makes no line, so it is shown at the end of its week.
  const oneDay = view.from === view.to;
  const week = useCall(
    'GET /dashboard',
    { query: { ...view, ...lastDays(7, view.to) } },
    { enabled: oneDay, pollMs: POLL_MS },
  );
  const days = oneDay ? week.data?.byDay : props.days;
  const toggle = (
    <Button
      kind="plain"
      label={asText ? t.showChart : t.showFigures}
      onPress={() => setAsText(!asText)}
      style={styles.toggle}
    />
  );
  return (
    <Card
      title={oneDay ? t.weekUpTo(format.shortDay(view.to)) : t.revenueByDay}
      action={toggle}
      style={styles.card}
    >
      {!days || days.length < 2 ? (
        <Skeleton height={BODY_HEIGHT} />
      ) : asText ? (
        <ScrollView nestedScrollEnabled style={styles.figures} contentContainerStyle={styles.figureLines}>
          {[...days].reverse().map((day) => (
            <DayLine key={day.date} view={view} day={day} />
          ))}
        </ScrollView>
      ) : (
        <Chart view={view} days={days} width={width - 2 * space.lg} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: space.sm },
  toggle: { margin: -space.sm - space.xxs },
  chart: { minHeight: BODY_HEIGHT, gap: space.xs },
  figures: { height: BODY_HEIGHT, flexGrow: 0, marginHorizontal: -space.sm },
  figureLines: { paddingHorizontal: space.sm },
  day: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch,
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.secondary,
  },
  date: { flex: 1 },
});
