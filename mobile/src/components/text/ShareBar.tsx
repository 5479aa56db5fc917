import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '@/themes';

interface Props {
  /** From 0 to 1. */
  share: number;
}

/** Lets the eye compare figures that are written beside it. */
export function ShareBar({ share }: Props): ReactElement {
  return (
    <View style={styles.track}>
      <View style={[styles.bar, { width: `${100 * share}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.round, backgroundColor: colors.greyTint },
  bar: { height: 6, borderRadius: radius.round, backgroundColor: colors.leaf },
});
