import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { focusIsOn, moveFocusTo } from '@/lib/focus';
import { colors, size, space } from '@/themes';
import { Touchable } from '../buttons/Touchable';
import { rowLayout } from './Row';

export type RowForm = 'row' | 'table' | 'dense';

interface Props {
  form: RowForm;
  chosen: boolean;
  /** A list with a selection is one stop for the Tab key, and arrows move inside it. */
  tabStop: boolean;
  onPress: (() => void) | undefined;
  children: ReactNode;
}

const TEST_ID = 'list-row';

export function ListRow({ form, chosen, tabStop, onPress, children }: Props): ReactElement {
  const row = useRef<View>(null);
  useEffect(() => {
    if (chosen && focusIsOn(TEST_ID)) moveFocusTo(row.current);
  }, [chosen]);

  if (!onPress) {
    return (
      <View testID={TEST_ID} style={[styles.row, styles[form]]}>
        {children}
      </View>
    );
  }
  return (
    <Touchable
      ref={row}
      testID={TEST_ID}
      tabIndex={tabStop || Platform.OS !== 'web' ? 0 : -1}
      aria-current={chosen}
      onPress={onPress}
      style={[styles.row, styles[form], chosen && styles.chosen]}
      activeStyle={chosen ? styles.chosen : undefined}
    >
      {chosen && <View style={styles.mark} />}
      {children}
    </Touchable>
  );
}

export function TotalRow({ form, children }: Pick<Props, 'form' | 'children'>): ReactElement {
  return (
    <View testID="total-row" style={[styles.row, styles[form], styles.total]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // Rows and table lines are equally tall, so that a change of width keeps the place in the list.
  row: { ...rowLayout, borderBottomWidth: 1, borderColor: colors.line },
  table: { minHeight: size.tableRow, paddingVertical: space.xs + space.xxs },
  dense: { minHeight: size.dense, paddingVertical: space.xs },
  total: { backgroundColor: colors.band, borderColor: colors.lineStrong },
  chosen: { backgroundColor: colors.greenTint },
  mark: { position: 'absolute', left: 0, top: 0, bottom: 0, width: space.xs, backgroundColor: colors.green },
});
