import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, space } from '@/themes';
import { Note } from '../text/Note';
import { Text } from '../text/Text';
import { rowLayout } from './Row';

export interface Column<Item> {
  title: string;
  /** The least width that its content needs. Spare room is shared out in proportion. */
  width: number;
  align?: 'right';
  /** Left out where the table is too narrow: the highest number first. */
  optional?: number;
  /** Text, or any element. */
  cell(item: Item): ReactNode;
}

/** The columns that fit, or undefined if even the required ones do not. */
export function fitColumns<Item>(
  columns: readonly Column<Item>[],
  width: number,
): readonly Column<Item>[] | undefined {
  const needed = columns.reduce(
    (sum, column) => sum + column.width + rowLayout.gap,
    2 * rowLayout.paddingHorizontal - rowLayout.gap,
  );
  if (needed <= width) return columns;
  const last = Math.max(...columns.map((column) => column.optional ?? 0));
  return last > 0
    ? fitColumns(
        columns.filter((column) => column.optional !== last),
        width,
      )
    : undefined;
}

function cellStyle({ width, align }: Pick<Column<never>, 'width' | 'align'>): ViewStyle {
  return { flexBasis: width, flexGrow: width, flexShrink: 1, alignItems: align ? 'flex-end' : 'stretch' };
}

export function TableHead<Item>({ columns }: { columns: readonly Column<Item>[] }): ReactElement {
  return (
    <View style={[rowLayout, styles.head]}>
      {columns.map((column, index) => (
        <View key={index} style={cellStyle(column)}>
          <Note weight="medium" align={column.align}>
            {column.title}
          </Note>
        </View>
      ))}
    </View>
  );
}

export function TableCells<Item>({
  columns,
  item,
}: {
  columns: readonly Column<Item>[];
  item: Item;
}): ReactNode {
  return columns.map((column, index) => {
    const content = column.cell(item);
    return (
      <View key={index} style={cellStyle(column)}>
        {typeof content === 'string' ? (
          <Text numberOfLines={2} align={column.align} tabular={column.align === 'right'}>
            {content}
          </Text>
        ) : (
          content
        )}
      </View>
    );
  });
}

const styles = StyleSheet.create({
  head: { minHeight: space.x3, borderBottomWidth: 1, borderColor: colors.line },
});
