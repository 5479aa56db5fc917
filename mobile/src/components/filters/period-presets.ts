import { addDays, type Day, lastDays, type Period } from '@merchant-payments/core';
import { startOfMonth } from 'date-fns/startOfMonth';
import { commonTexts } from '@/constants/texts/common';
import { filterTexts } from '@/constants/texts/filters';
import type { Option } from '@/lib/filters';
import { fromCalendarDate, toCalendarDate, today, useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';

export const CUSTOM = 'custom';

export interface PeriodProps {
  value: Period | undefined;
  onChange(period: Period | undefined): void;
  /** Offers "Any time". */
  optional?: boolean;
}

interface Presets {
  /** The presets, and then "Custom". */
  options: Option[];
  chosen: string;
  /** The preset's name, or the days. */
  label: string;
  choose(value: string): void;
}

const monthUpTo = (to: Day): Period => ({ from: fromCalendarDate(startOfMonth(toCalendarDate(to))), to });

export function usePeriodPresets({ value, onChange, optional }: PeriodProps): Presets {
  const t = useTexts(filterTexts);
  const common = useTexts(commonTexts);
  const format = useFormat();
  const now = today();
  const presets: (Option & { period?: Period })[] = [
    ...(optional ? [{ value: 'any', label: t.anyTime }] : []),
    { value: 'today', label: common.today, period: lastDays(1, now) },
    { value: 'yesterday', label: t.yesterday, period: lastDays(1, addDays(now, -1)) },
    { value: 'week', label: t.lastDays(7), period: lastDays(7, now) },
    { value: 'thirty', label: t.lastDays(30), period: lastDays(30, now) },
    { value: 'this-month', label: t.thisMonth, period: monthUpTo(now) },
    { value: 'last-month', label: t.lastMonth, period: monthUpTo(addDays(monthUpTo(now).from, -1)) },
  ];
  const match = presets.find(({ period }) => period?.from === value?.from && period?.to === value?.to);
  return {
    options: [...presets, { value: CUSTOM, label: t.custom }],
    chosen: match?.value ?? CUSTOM,
    label: match?.label ?? (value ? format.period(value) : t.anyTime),
    choose: (key) => onChange(presets.find((preset) => preset.value === key)?.period),
  };
}
