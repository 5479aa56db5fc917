import type { Period } from '@merchant-payments/core';
import { commonTexts } from '@/constants/texts/common';
import { filterTexts } from '@/constants/texts/filters';
import { choiceIn, type Option, optionsOf } from '@/lib/filters';
import { useFormat } from '@/lib/format';
import { NAMED_PERIODS, nameOfPeriod, PERIOD_NAMES, type PeriodName } from '@/lib/periods';
import { useTexts } from '@/lib/texts';
import { useToday } from '@/lib/today';

export const CUSTOM = 'custom';
const ANY = 'any';

export interface PeriodProps {
  value: Period | undefined;
  /** What the value was chosen as. */
  name?: string;
  onChange(period: Period | undefined, name?: PeriodName): void;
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

export function usePeriodPresets({ value, name, onChange, optional }: PeriodProps): Presets {
  const t = useTexts(filterTexts);
  const common = useTexts(commonTexts);
  const format = useFormat();
  const today = useToday();
  const labels: Record<PeriodName, string> = {
    today: common.today,
    yesterday: t.yesterday,
    '7-days': t.lastDays(7),
    '30-days': t.lastDays(30),
    'this-month': t.thisMonth,
    'last-month': t.lastMonth,
  };
  const match = value && nameOfPeriod(value, today, name);
  return {
    options: optionsOf({ [ANY]: t.anyTime, ...labels, [CUSTOM]: t.custom }).slice(optional ? 0 : 1),
    chosen: match ?? (value ? CUSTOM : ANY),
    label: match ? labels[match] : value ? format.period(value) : t.anyTime,
    choose(key) {
      const chosen = choiceIn(key, PERIOD_NAMES);
      onChange(chosen && NAMED_PERIODS[chosen](today), chosen);
    },
  };
}
