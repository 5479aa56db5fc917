import { type Day, dayOf } from '@merchant-payments/core';
import { useMemo } from 'react';
import { calendarTexts } from '@/constants/texts/calendar';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { colors } from '@/themes';
import { Text } from '../text/Text';
import type { Column } from './table';

interface Dated {
  createdAt: string;
}

/** The `dayOf` of a list that is in order of creation. */
export function dayCreated({ createdAt }: Dated): Day {
  return dayOf(createdAt);
}

/** That list's first column. In a list that is not under its days, it has the date too. */
export function useTimeColumn(isByDay = true): Column<Dated> {
  const { time } = useTexts(calendarTexts);
  const format = useFormat();
  return useMemo(
    () => ({
      title: time,
      width: isByDay ? 44 : 135,
      cell: ({ createdAt }) => (
        <Text tabular color={colors.grey}>
          {(isByDay ? format.time : format.when)(createdAt)}
        </Text>
      ),
    }),
    [time, format, isByDay],
  );
}
