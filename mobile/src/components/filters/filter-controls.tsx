import type { Period } from '@merchant-payments/core';
import type { ReactNode } from 'react';
import { filterTexts } from '@/constants/texts/filters';
import { termTexts } from '@/constants/texts/terms';
import { type AddressParams, NO_PERIOD, useAddress } from '@/lib/address';
import { useBranches } from '@/lib/branches';
import { ALL, hoursIn, type Option, periodIn } from '@/lib/filters';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { ChoiceChips } from '../inputs/ChoiceChips';
import { Labelled } from '../inputs/Labelled';
import { AmountRangeFields, useAmountSummary } from './AmountRange';
import { HoursFields, hoursSummary } from './HoursFields';
import { MenuChip } from './MenuChip';
import { PeriodField, PeriodPicker } from './PeriodPicker';
import { ScopePicker } from './ScopePicker';
import { SheetChip } from './SheetChip';

/** Each reads and writes the screen's address. */
export type Filter =
  /** `from` and `to`. Without `defaultDays` it is optional. With `neededBy`, that parameter has made it required, and is cleared with it. */
  | { kind: 'period'; defaultDays?: number; neededBy?: string }
  /** `scope`. */
  | { kind: 'scope' }
  /** `min` and `max`. */
  | { kind: 'amount' }
  /** `fromTime` and `toTime`. */
  | { kind: 'hours' }
  /** `allLabel` names the choice that leaves the parameter out, and then the chip too, unless it is `terse`. */
  | {
      kind: 'choice';
      param: string;
      label: string;
      options: readonly Option[];
      allLabel?: string;
      terse?: boolean;
    };

export interface FilterControl {
  /** Its value in words, while it is set. */
  summary: string | undefined;
  cleared: AddressParams;
  chip: ReactNode;
  field: ReactNode;
}

export function useFilterControls(filters: readonly Filter[]): FilterControl[] {
  const t = useTexts(filterTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const { branchName } = useBranches();
  const amountSummary = useAmountSummary();
  const [params, change] = useAddress();

  const period = ({ defaultDays, neededBy }: Extract<Filter, { kind: 'period' }>): FilterControl => {
    const set = periodIn(params, neededBy ? defaultDays : undefined);
    const props = {
      value: periodIn(params, defaultDays),
      optional: defaultDays === undefined,
      name: params.period,
      onChange: (chosen?: Period, name?: string) =>
        change(name ? { period: name } : { ...NO_PERIOD, ...chosen }),
    };
    return {
      summary: set && format.period(set),
      cleared: neededBy ? { ...NO_PERIOD, [neededBy]: undefined } : NO_PERIOD,
      chip: <PeriodPicker {...props} />,
      field: <PeriodField {...props} />,
    };
  };

  const scope = (): FilterControl => {
    const props = { value: params.scope, onChange: (chosen?: string) => change({ scope: chosen }) };
    return {
      summary: branchName(params.scope) || undefined,
      cleared: { scope: undefined },
      chip: <ScopePicker {...props} />,
      field: <ScopePicker {...props} asField />,
    };
  };

  const choice = ({
    param,
    label,
    options,
    allLabel,
    terse,
  }: Extract<Filter, { kind: 'choice' }>): FilterControl => {
    const chosen = options.find((option) => option.value === params[param]);
    const props = {
      options: [{ value: ALL, label: allLabel ?? t.all }, ...options],
      value: chosen?.value ?? ALL,
      onChange: (value: string) => change({ [param]: value === ALL ? undefined : value }),
    };
    return {
      summary: chosen?.label,
      cleared: { [param]: undefined },
      chip: (
        <MenuChip
          {...props}
          name={label}
          label={chosen?.label ?? (terse ? label : (allLabel ?? label))}
          selected={!!chosen}
        />
      ),
      field: (
        <Labelled label={label}>
          <ChoiceChips {...props} label={label} />
        </Labelled>
      ),
    };
  };

  return filters.map((filter) => {
    if (filter.kind === 'period') return period(filter);
    if (filter.kind === 'scope') return scope();
    if (filter.kind === 'choice') return choice(filter);
    if (filter.kind === 'hours')
      return typed(
        t.hours,
        hoursSummary(hoursIn(params)),
        { fromTime: undefined, toTime: undefined },
        <HoursFields />,
      );
    return typed(terms.amount, amountSummary, { min: undefined, max: undefined }, <AmountRangeFields />);
  });
}

function typed(
  name: string,
  summary: string | undefined,
  cleared: AddressParams,
  field: ReactNode,
): FilterControl {
  const chip = (
    <SheetChip name={name} summary={summary}>
      {field}
    </SheetChip>
  );
  return { summary, cleared, chip, field };
}
