import { sumMoney } from '@merchant-payments/core';
import type { Dashboard } from '@merchant-payments/core/api';
import { memo, type ReactElement } from 'react';
import { type GestureResponderEvent, type PointerEvent, StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts/dist/LineChart';
import { Text } from '@/components';
import { dashboardTexts } from '@/constants/texts/dashboard';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { colors, radius, space } from '@/themes';
import { inMagnitudes, labelledIndexes, SECTIONS, stepFor } from './chart-scale';

type Days = Dashboard['byDay'];

interface Props {
  days: Days;
  width: number;
  /** The day whose figure the card shows. */
  pointed: number;
  onPoint(index: number): void;
  /** A click. A finger only points, since it has no other way to. */
  onOpen(index: number): void;
}

const PLOT_HEIGHT = 176;
/** The library leaves this above its top rule. */
const HEADROOM = 10;
const AXIS_WIDTH = 46;
const DAY_LABEL_WIDTH = 56;
const EDGE = space.lg;
const DOT = 12;
export const CHART_HEIGHT = HEADROOM + PLOT_HEIGHT + 26;

const Line = memo(function Line({
  days,
  width,
  step,
}: {
  days: Days;
  width: number;
  step: number;
}): ReactElement {
  return (
    <LineChart
      areaChart
      data={days.map(({ gross }) => ({ value: gross }))}
      width={width}
      height={PLOT_HEIGHT}
      maxValue={step * SECTIONS}
      noOfSections={SECTIONS}
      // Its own adjustToWidth cuts off the last point.
      initialSpacing={space.xs}
      spacing={(width - space.xs - EDGE) / (days.length - 1)}
      endSpacing={0}
      disableScroll
      hideDataPoints
      hideYAxisText
      yAxisLabelWidth={0}
      yAxisThickness={0}
      xAxisColor={colors.lineStrong}
      rulesType="solid"
      rulesColor={colors.line}
      color={colors.green}
      thickness={2}
      startFillColor={colors.leaf}
      endFillColor={colors.leaf}
      startOpacity={0.45}
      endOpacity={0.03}
    />
  );
});

/** The library draws the line. Its axis labels get cut and it knows no mouse, so those are laid over it here. */
export function RevenueChart({ days, width, pointed, onPoint, onOpen }: Props): ReactElement {
  const t = useTexts(dashboardTexts);
  const format = useFormat();
  const best = days.reduce((top, day) => (day.gross > top.gross ? day : top));
  const step = stepFor(best.gross);
  const plotWidth = width - AXIS_WIDTH;
  const spacing = (plotWidth - space.xs - EDGE) / (days.length - 1);
  const xOf = (index: number): number => AXIS_WIDTH + space.xs + index * spacing;
  const yOf = (amount: number): number => HEADROOM + PLOT_HEIGHT * (1 - amount / (step * SECTIONS));
  const indexAt = (x: number): number =>
    Math.max(0, Math.min(days.length - 1, Math.round((x - xOf(0)) / spacing)));
  const onTouch = (event: GestureResponderEvent): void => onPoint(indexAt(event.nativeEvent.locationX));
  const onClick = ({ nativeEvent: { pointerType, button, offsetX } }: PointerEvent): void => {
    if (pointerType === 'mouse' && button === 0) onOpen(indexAt(offsetX));
  };
  const axisLabel = (amount: number): string => {
    const { value, magnitude } = inMagnitudes(amount, t.magnitudes.length - 1);
    return `${format.decimal(value)}${t.magnitudes[magnitude]}`;
  };
  const summary = t.chartSummary(
    format.money(sumMoney(days.map(({ gross }) => gross))),
    format.day(best.date),
    format.money(best.gross),
  );

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <View aria-hidden style={styles.plot}>
        <Line days={days} width={plotWidth} step={step} />
      </View>
      {Array.from({ length: SECTIONS + 1 }, (_, rule) => (
        <View key={rule} style={[styles.amount, { top: yOf(rule * step) - space.sm }]}>
          <Text variant="caption" tabular color={colors.grey} allowFontScaling={false}>
            {axisLabel(rule * step)}
          </Text>
        </View>
      ))}
      {labelledIndexes(days.length, Math.min(7, Math.floor(plotWidth / DAY_LABEL_WIDTH))).map((index) => (
        <View key={index} style={[styles.day, { left: xOf(index) - DAY_LABEL_WIDTH / 2 }]}>
          <Text variant="caption" tabular color={colors.grey} allowFontScaling={false}>
            {format.shortDay(days[index]?.date ?? best.date)}
          </Text>
        </View>
      ))}
      <View style={[styles.marker, { left: xOf(pointed) }]} />
      <View
        style={[styles.dot, { left: xOf(pointed) - DOT / 2, top: yOf(days[pointed]?.gross ?? 0) - DOT / 2 }]}
      />
      <View
        testID="revenue-chart"
        style={styles.surface}
        onPointerMove={(event: PointerEvent) => onPoint(indexAt(event.nativeEvent.offsetX))}
        onPointerUp={onClick}
        onStartShouldSetResponder={() => true}
        onResponderGrant={onTouch}
        onResponderMove={onTouch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
  plot: { position: 'absolute', top: 0, bottom: 0, left: AXIS_WIDTH, right: 0, overflow: 'hidden' },
  amount: { position: 'absolute', left: -space.lg, width: AXIS_WIDTH + space.sm, alignItems: 'flex-end' },
  day: { position: 'absolute', bottom: 0, width: DAY_LABEL_WIDTH, alignItems: 'center' },
  surface: { position: 'absolute', inset: 0, cursor: 'pointer' },
  marker: {
    position: 'absolute',
    top: HEADROOM,
    height: PLOT_HEIGHT,
    width: 1,
    backgroundColor: colors.leaf,
  },
  dot: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.green,
  },
});
