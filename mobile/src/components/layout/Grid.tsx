import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/themes';

interface Props {
  columns: number;
  gap?: number;
  children: ReactNode;
}

/** Cells of equal width, and of equal height within a row. */
export function Grid({ columns, gap = space.md, children }: Props): ReactElement {
  return (
    <View style={[styles.grid, { margin: -gap / 2 }]}>
      {Children.map(
        children,
        (child) => child && <View style={{ width: `${100 / columns}%`, padding: gap / 2 }}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap' } });
