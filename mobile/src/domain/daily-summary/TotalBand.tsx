import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '@/themes';
import { FourFigures } from './FourFigures';

/** The figures that a list's rows add up to, at its head. */
export function TotalBand(props: ComponentProps<typeof FourFigures>): ReactElement {
  return (
    <View style={styles.band}>
      <FourFigures {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.greenTint,
  },
});
