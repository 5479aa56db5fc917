import { type Day, type Period, periodProblem } from '@merchant-payments/core';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import DateTimePicker, { type DateType } from 'react-native-ui-datepicker';
import { filterTexts } from '@/constants/texts/filters';
import { fromCalendarDate, toCalendarDate, useFormat } from '@/lib/format';
import { useLanguage } from '@/lib/language';
import { useTexts } from '@/lib/texts';
import { today } from '@/lib/today';
import { colors, fonts, radius, size, space } from '@/themes';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

interface Props {
  value: Period | undefined;
  /** Called with each valid choice: a single day after the first press, and the range after the second. */
  onChange(period: Period): void;
}

const dayFrom = (date: DateType): Day | undefined =>
  date ? fromCalendarDate(new Date(date.valueOf())) : undefined;
const dateFrom = (day: Day | undefined): Date | undefined => (day ? toCalendarDate(day) : undefined);

const ARROWS = {
  IconPrev: <Icon name="chevron-back" color={colors.ink} />,
  IconNext: <Icon name="chevron-forward" color={colors.ink} />,
};

export default function RangeCalendar({ value, onChange }: Props): ReactElement {
  const t = useTexts(filterTexts);
  const format = useFormat();
  const [{ from, to }, setRange] = useState<Partial<Period>>(value ?? {});
  const problem = from && to && periodProblem({ from, to });

  const choose = ({ startDate, endDate }: { startDate: DateType; endDate: DateType }): void => {
    const range = { from: dayFrom(startDate), to: dayFrom(endDate) };
    setRange(range);
    const period = range.from && { from: range.from, to: range.to ?? range.from };
    if (period && !periodProblem(period)) onChange(period);
  };

  return (
    <View style={styles.calendar}>
      {/* Its timeZone prop picks the day before, so it is given plain calendar dates. */}
      <DateTimePicker
        mode="range"
        locale={useLanguage()}
        firstDayOfWeek={1}
        startDate={dateFrom(from)}
        endDate={dateFrom(to)}
        maxDate={toCalendarDate(today())}
        allowRangeReset
        onChange={choose}
        components={ARROWS}
        styles={calendar}
      />
      <Text role="status" align="center" color={problem ? colors.red : colors.grey}>
        {problem ? t.periodTooLong : from && to ? format.period({ from, to }) : t.pickFirstDay}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ calendar: { gap: space.sm } });

const label = { fontFamily: fonts.regular, fontSize: 16, color: colors.ink, paddingTop: space.xs };
const chosen = { backgroundColor: colors.green, borderRadius: radius.button };
const arrow = {
  width: size.touch,
  height: size.touch,
  alignItems: 'center',
  justifyContent: 'center',
} as const;
const selector = { minWidth: size.touch, minHeight: size.touch, justifyContent: 'center' } as const;
const calendar = StyleSheet.create({
  day_label: label,
  month_label: label,
  year_label: label,
  month_selector_label: { ...label, fontFamily: fonts.bold, fontSize: 18, textTransform: 'capitalize' },
  year_selector_label: { ...label, fontFamily: fonts.bold, fontSize: 18 },
  weekday_label: { ...label, fontSize: 14, color: colors.grey },
  month_selector: selector,
  year_selector: selector,
  button_prev: arrow,
  button_next: arrow,
  today: { borderWidth: 1, borderColor: colors.leaf, borderRadius: radius.button },
  selected: chosen,
  selected_label: { color: colors.white },
  selected_month: chosen,
  selected_month_label: { color: colors.white },
  selected_year: chosen,
  selected_year_label: { color: colors.white },
  range_fill: { backgroundColor: colors.greenTint },
  range_middle: { backgroundColor: 'transparent' },
  range_middle_label: { color: colors.deepGreen },
  disabled_label: { opacity: 0.35 },
});
