import { DAY_MS, type Hours, parseTimeOfDay, shiftOf } from '@merchant-payments/core';
import { type ReactElement, useState } from 'react';
import { filterTexts } from '@/constants/texts/filters';
import { useAddress } from '@/lib/address';
import { hoursIn } from '@/lib/filters';
import { useTexts } from '@/lib/texts';
import { TextField } from '../inputs/TextField';
import { Note } from '../text/Note';

const ENDS = ['fromTime', 'toTime'] as const;
const EXAMPLES = { fromTime: '06:00', toTime: '14:30' };

export function hoursSummary({ fromTime, toTime }: Hours): string | undefined {
  return fromTime || toTime ? `${fromTime ?? '00:00'} – ${toTime ?? '24:00'}` : undefined;
}

export function HoursFields(): ReactElement {
  const t = useTexts(filterTexts);
  const [params, change] = useAddress();
  const hours = hoursIn(params);
  const [typed, setTyped] = useState({ fromTime: hours.fromTime ?? '', toTime: hours.toTime ?? '' });
  const [editing, setEditing] = useState<keyof Hours>();
  const isOvernight = (shiftOf(hours)?.endMs ?? 0) > DAY_MS;
  return (
    <>
      {ENDS.map((end) => {
        const time = parseTimeOfDay(typed[end]);
        return (
          <TextField
            key={end}
            label={t[end]}
            icon="time-outline"
            placeholder={t.timeExample(EXAMPLES[end])}
            inputMode="numeric"
            autoComplete="off"
            maxLength={5}
            value={typed[end]}
            // A half-typed time is not yet a mistake.
            error={editing !== end && typed[end].trim() && !time ? t.notATime : undefined}
            onFocus={() => setEditing(end)}
            onBlur={() => {
              setEditing(undefined);
              if (time) setTyped({ ...typed, [end]: time });
            }}
            onChangeText={(text) => {
              setTyped({ ...typed, [end]: text });
              change({ [end]: parseTimeOfDay(text) });
            }}
          />
        );
      })}
      <Note>{isOvernight ? t.overnightNote : t.hoursNote}</Note>
    </>
  );
}
