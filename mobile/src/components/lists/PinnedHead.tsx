import type { Day } from '@merchant-payments/core';
import { type ReactElement, type ReactNode, type Ref, useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DayHeading } from './DayHeading';

export interface PinnedHeadRef {
  /** Whether the list has scrolled past the start of its rows, and the day of the first one in sight. */
  follow(passed: boolean, day: Day | undefined): void;
}

interface Props {
  ref: Ref<PinnedHeadRef>;
  /** The table's head, if it scrolls away with the list's header. */
  children: ReactNode;
}

/** Stays over the top of a scrolled list. It keeps its own state, so that a change of day draws no row again. */
export function PinnedHead({ ref, children }: Props): ReactElement | null {
  const [passed, setPassed] = useState(false);
  const [day, setDay] = useState<Day>();
  useImperativeHandle(ref, () => ({
    follow(nowPassed, nowDay) {
      setPassed(nowPassed);
      setDay(nowDay);
    },
  }));
  if (!passed) return null;
  return (
    <View aria-hidden testID="pinned-head" style={styles.pinned}>
      {children}
      {day && <DayHeading day={day} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pinned: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
