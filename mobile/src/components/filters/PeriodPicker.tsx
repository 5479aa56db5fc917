import { lazy, type ReactElement, Suspense, useState } from 'react';
import { commonTexts } from '@/constants/texts/common';
import { filterTexts } from '@/constants/texts/filters';
import { useTexts } from '@/lib/texts';
import { Button } from '../buttons/Button';
import { Skeleton } from '../feedback/Skeleton';
import { ChoiceChips } from '../inputs/ChoiceChips';
import { Labelled } from '../inputs/Labelled';
import { Sheet } from '../sheets/Sheet';
import { MenuChip } from './MenuChip';
import { CUSTOM, type PeriodProps, usePeriodPresets } from './period-presets';

const RangeCalendar = lazy(() => import('./RangeCalendar'));
const CALENDAR_HEIGHT = 374;

function Calendar({ value, onChange }: PeriodProps): ReactElement {
  return (
    <Suspense fallback={<Skeleton height={CALENDAR_HEIGHT} />}>
      <RangeCalendar value={value} onChange={onChange} />
    </Suspense>
  );
}

/** A chip that opens the presets, and a calendar for any other period. */
export function PeriodPicker(props: PeriodProps): ReactElement {
  const t = useTexts(filterTexts);
  const common = useTexts(commonTexts);
  const presets = usePeriodPresets(props);
  const [picking, setPicking] = useState(false);
  const close = (): void => setPicking(false);
  return (
    <>
      <MenuChip
        name={t.period}
        label={presets.label}
        icon="calendar-outline"
        selected={props.optional && !!props.value}
        options={presets.options}
        value={presets.chosen}
        onChange={(key) => (key === CUSTOM ? setPicking(true) : presets.choose(key))}
      />
      <Sheet
        open={picking}
        title={t.period}
        onClose={close}
        footer={<Button label={common.done} onPress={close} />}
      >
        <Calendar {...props} />
      </Sheet>
    </>
  );
}

/** The same laid out in full, for a sheet or a form. */
export function PeriodField(props: PeriodProps): ReactElement {
  const t = useTexts(filterTexts);
  const presets = usePeriodPresets(props);
  const [custom, setCustom] = useState(presets.chosen === CUSTOM);
  const choose = (key: string): void => {
    setCustom(key === CUSTOM);
    if (key !== CUSTOM) presets.choose(key);
  };
  return (
    <Labelled label={t.period}>
      <ChoiceChips
        label={t.period}
        options={presets.options}
        value={custom ? CUSTOM : presets.chosen}
        onChange={choose}
      />
      {custom && <Calendar {...props} />}
    </Labelled>
  );
}
