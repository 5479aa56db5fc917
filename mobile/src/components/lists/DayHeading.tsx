import { addDays, type Day } from '@merchant-payments/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonTexts } from '@/constants/texts/common';
import { filterTexts } from '@/constants/texts/filters';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { today } from '@/lib/today';
import { colors, size, space } from '@/themes';
import { Note } from '../text/Note';
import { Text } from '../text/Text';

/** Over the rows of one day, which then show only their time. */
export function DayHeading({ day }: { day: Day }): ReactElement {
  const common = useTexts(commonTexts);
  const { yesterday } = useTexts(filterTexts);
  const format = useFormat();
  const name = { [today()]: common.today, [addDays(today(), -1)]: yesterday }[day] ?? format.weekday(day);
  return (
    <View testID="day-heading" style={styles.heading}>
      <Text variant="label" weight="bold">
        {format.day(day)}
      </Text>
      <Note>{name}</Note>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.dayHeading,
    paddingHorizontal: space.lg,
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.band,
  },
});
