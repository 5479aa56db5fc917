import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 350;

const useShields = create(() => ({ count: 0 }));

/** For a sheet that closes: the second half of a double tap on its button must not land on what was under it. */
export function swallowNextTap(): void {
  const add = (change: number): void => useShields.setState(({ count }) => ({ count: count + change }));
  add(1);
  setTimeout(() => add(-1), DOUBLE_TAP_MS);
}

export function TapShield(): ReactElement | null {
  const isUp = useShields(({ count }) => count > 0);
  return isUp ? <View onStartShouldSetResponder={() => true} style={StyleSheet.absoluteFill} /> : null;
}
