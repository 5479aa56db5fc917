import { CHECK_DAY_STATES, type CheckDayState } from '@merchant-payments/core';
import type { CheckDay } from '@merchant-payments/core/api';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon, Note, Text, Touchable } from '@/components';
import { reconTexts } from '@/constants/texts/reconciliation';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { colors, space } from '@/themes';
import { DaysSheet } from './DaysSheet';

interface Props {
  days: CheckDay[];
}

const MAX_DAYS_ON_A_LINE = 62;
const LINE_HEIGHT = 20;

/** Shape tells the states apart as well as colour: problems stand tall, and a waiting day is hollow. */
const BARS: Record<CheckDayState, ViewStyle> = {
  clean: { height: '62%', backgroundColor: colors.leaf },
  accepted: { height: '80%', backgroundColor: colors.grey },
  problems: { height: '100%', backgroundColor: colors.red },
  waiting: { height: '62%', borderWidth: 1, borderColor: colors.amber, backgroundColor: colors.amberTint },
  empty: { height: '16%', backgroundColor: colors.lineStrong },
};

/** Lines of equal length, the last one filled up with blanks. */
function linesOf(days: CheckDay[]): (CheckDay | undefined)[][] {
  const count = Math.ceil(days.length / MAX_DAYS_ON_A_LINE);
  const length = Math.ceil(days.length / count);
  return Array.from({ length: count }, (_, line) =>
    Array.from({ length }, (__, place) => days[line * length + place]),
  );
}

/** The whole strip is one button, since a day's bar is narrower than a thumb. */
export function DayStrip({ days }: Props): ReactElement {
  const t = useTexts(reconTexts);
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const legend = CHECK_DAY_STATES.map((state) => ({
    state,
    count: days.filter((day) => day.state === state).length,
  })).filter(({ count }) => count > 0);

  return (
    <>
      <Touchable onPress={() => setOpen(true)} style={styles.strip}>
        <View style={styles.spread}>
          <View style={styles.legend}>
            <Text weight="medium" style={styles.title}>
              {t.dayByDay}
            </Text>
            {legend.map(({ state, count }) => (
              <View key={state} style={styles.key}>
                <View style={styles.swatch}>
                  <View style={[styles.bar, BARS[state]]} />
                </View>
                <Note>
                  {t.dayStates[state]}: {count}
                </Note>
              </View>
            ))}
          </View>
          <Icon name="chevron-forward" size={16} />
        </View>
        {linesOf(days).map((line, index) => (
          <View key={index} aria-hidden style={styles.labelledLine}>
            <View style={styles.line}>
              {line.map((day, place) => (
                <View key={place} style={[styles.bar, day && BARS[day.state]]} />
              ))}
            </View>
            <View style={styles.spread}>
              {[line[0], line.filter(Boolean).at(-1)].map((day, end) => (
                <Text key={end} variant="caption" color={colors.grey}>
                  {day && format.shortDay(day.date)}
                </Text>
              ))}
            </View>
          </View>
        ))}
      </Touchable>
      {open && <DaysSheet days={days} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  spread: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  labelledLine: { gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xxs, height: LINE_HEIGHT },
  bar: { flex: 1, borderRadius: space.xxs },
  title: { flexGrow: 1 },
  legend: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingRight: space.sm,
    columnGap: space.lg,
    rowGap: space.xs,
  },
  key: { flexDirection: 'row', alignItems: 'center', gap: space.xs + space.xxs },
  swatch: { flexDirection: 'row', alignItems: 'center', width: space.sm, height: space.lg },
});
