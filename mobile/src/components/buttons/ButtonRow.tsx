import { Children, cloneElement, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/themes';

interface Props {
  children: (ReactElement<Pick<ViewProps, 'style'>> | false)[];
}

/** Buttons side by side, sharing the width and equally tall. */
export function ButtonRow({ children }: Props): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && cloneElement(button, { style: styles.button }))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1, paddingHorizontal: space.sm },
});
