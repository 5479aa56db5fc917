import type { CheckDayState } from '@merchant-payments/core';
import type { CheckDay } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Sheet, StatusBadge } from '@/components';
import { reconTexts } from '@/constants/texts/reconciliation';
import { useAddress } from '@/lib/address';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { space, type Tone } from '@/themes';

interface Props {
  days: CheckDay[];
  onClose(): void;
}

const TONES: Record<CheckDayState, Tone> = {
  clean: 'positive',
  accepted: 'neutral',
  problems: 'negative',
  waiting: 'warning',
  empty: 'neutral',
};

/** The days that have something to check, newest first. Choosing one narrows the screen to it. */
export function DaysSheet({ days, onClose }: Props): ReactElement {
  const t = useTexts(reconTexts);
  const format = useFormat();
  const [, change] = useAddress();
  const countsOf = ({ open, accepted, unchecked, uncheckedRefunds, matched }: CheckDay): string =>
    [
      open && t.openCount(open),
      accepted && t.acceptedCount(accepted),
      unchecked && t.uncheckedCount(unchecked),
      uncheckedRefunds && t.uncheckedRefunds(uncheckedRefunds),
      matched && t.matchedCount(matched),
    ]
      .filter(Boolean)
      .join(' · ');
  const choose = ({ date }: CheckDay): void => {
    onClose();
    change({ from: date, to: date });
  };
  return (
    <Sheet open title={t.dayByDay} onClose={onClose}>
      <View style={styles.rows}>
        {days
          .filter((day) => day.state !== 'empty')
          .reverse()
          .map((day) => (
            <Row
              key={day.date}
              title={format.day(day.date)}
              subtitle={countsOf(day)}
              value={<StatusBadge label={t.dayStates[day.state]} tone={TONES[day.state]} />}
              onPress={() => choose(day)}
            />
          ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -space.lg } });
