import { type ReactElement, useState } from 'react';
import { filterTexts } from '@/constants/texts/filters';
import { useAddress } from '@/lib/address';
import { amountIn } from '@/lib/filters';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { AmountField } from '../inputs/AmountField';

/** The address's amount range in words, if it has one. */
export function useAmountSummary(): string | undefined {
  const t = useTexts(filterTexts);
  const format = useFormat();
  const [params] = useAddress();
  const [min, max] = [amountIn(params.min), amountIn(params.max)];
  if (min === undefined) return max === undefined ? undefined : t.atMost(format.money(max));
  return max === undefined ? t.atLeast(format.money(min)) : `${format.number(min)} – ${format.money(max)}`;
}

export function AmountRangeFields(): ReactElement {
  const t = useTexts(filterTexts);
  const format = useFormat();
  const [params, change] = useAddress();
  const shown = (text?: string): string =>
    amountIn(text) === undefined ? '' : format.number(amountIn(text) ?? 0);
  const [typed, setTyped] = useState({ min: shown(params.min), max: shown(params.max) });
  const [editing, setEditing] = useState<'min' | 'max'>();
  const [lastTyped, setLastTyped] = useState<'min' | 'max'>('max');

  const problemOf = (end: 'min' | 'max', range = typed): string | undefined => {
    if (range[end].trim() && amountIn(range[end]) === undefined) return t.notAnAmount;
    return end === lastTyped && (amountIn(range.max) ?? Infinity) < (amountIn(range.min) ?? 0)
      ? t.rangeReversed
      : undefined;
  };
  // A range that makes no sense filters nothing, or the last digits that did would stay in force.
  const type = (range: typeof typed): void => {
    setTyped(range);
    if (problemOf('min', range) || problemOf('max', range)) change({ min: undefined, max: undefined });
    else change({ min: amountIn(range.min)?.toString(), max: amountIn(range.max)?.toString() });
  };

  return (
    <>
      {(['min', 'max'] as const).map((end) => (
        <AmountField
          key={end}
          label={end === 'min' ? t.minAmount : t.maxAmount}
          value={typed[end]}
          // A half-typed amount is not yet a mistake.
          hint={editing === end ? problemOf(end) : undefined}
          error={editing === end ? undefined : problemOf(end)}
          onFocus={() => setEditing(end)}
          onBlur={() => setEditing(undefined)}
          onChangeText={(text) => {
            setLastTyped(end);
            type({ ...typed, [end]: text });
          }}
        />
      ))}
    </>
  );
}
