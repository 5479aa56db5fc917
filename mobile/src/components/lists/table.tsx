import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type FlexStyle } from 'react-native';
import { colors, space } from '@/themes';
import { Note } from '../text/Note';
import { Text } from '../text/Text';
import { rowLayout } from './Row';

export interface Column<Item> {
  title: string;
  /** The least width that its content needs. Spare room is shared out in proportion. */
  width: number;
  align?: 'right';
  /** For a column of money, which then widens to hold the largest amount whole. */
  amountOf?(item: Item): number;
  /** Left out where the table is too narrow: the highest number first. */
  optional?: number;
  /** Once left out, its text goes on a second line in the column of this title. */
  under?: string;
  /** Text, or any element. One line keeps the table dense. */
  cell(item: Item): ReactNode;
}

export interface FittedColumn<Item> extends Column<Item> {
  /** The columns that were left out and stand under this one. */
  folded: readonly Column<Item>[];
  style: FlexStyle;
}

/** In body type: a digit, a separator, and the sign, space and ₫ together. */
const MONEY_WIDTHS = { digit: 9, separator: 5, rest: 26 };

function widened<Item>(column: Column<Item>, items: readonly Item[]): Column<Item> {
  const { amountOf } = column;
  if (!amountOf) return column;
  const digits = String(items.reduce((most, item) => Math.max(most, Math.abs(amountOf(item))), 0)).length;
  const separators = Math.floor((digits - 1) / 3);
  const needed = digits * MONEY_WIDTHS.digit + separators * MONEY_WIDTHS.separator + MONEY_WIDTHS.rest;
  return { ...column, width: Math.max(column.width, needed) };
}

function widthOf(columns: readonly Column<never>[]): number {
  const padding = 2 * rowLayout.paddingHorizontal - rowLayout.gap;
  return columns.reduce((sum, column) => sum + column.width + rowLayout.gap, padding);
}

function thoseThatFit<Item>(
  columns: readonly Column<Item>[],
  width: number,
): readonly Column<Item>[] | undefined {
  if (widthOf(columns) <= width) return columns;
  const last = Math.max(...columns.map((column) => column.optional ?? 0));
  const others = columns.filter((column) => column.optional !== last);
  return last > 0 ? thoseThatFit(others, width) : undefined;
}

/** The columns that fit, or undefined if even the required ones do not. */
export function fitColumns<Item>(
  all: readonly Column<Item>[],
  width: number,
  items: readonly Item[] = [],
): readonly FittedColumn<Item>[] | undefined {
  const columns = all.map((column) => widened(column, items));
  const shown = thoseThatFit(columns, width);
  return shown?.map((column) => {
    const folded = columns.filter((other) => other.under === column.title && !shown.includes(other));
    const style: FlexStyle = {
      flexBasis: column.width,
      flexGrow: folded.reduce((share, other) => share + other.width, column.width),
      flexShrink: 1,
      minWidth: 0,
      alignItems: column.align ? 'flex-end' : 'stretch',
    };
    return { ...column, folded, style };
  });
}

export function TableHead<Item>({ columns }: { columns: readonly FittedColumn<Item>[] }): ReactElement {
  return (
    <View style={[rowLayout, styles.head]}>
      {columns.map((column, index) => (
        <View key={index} style={column.style}>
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
  columns: readonly FittedColumn<Item>[];
  item: Item;
}): ReactNode {
  return columns.map(({ cell, folded, align, style }, index) => {
    const content = cell(item);
    const secondLine = folded
      .map((column) => column.cell(item))
      .filter((words) => words && typeof words === 'string')
      .join(' · ');
    const words = { align, tabular: align === 'right' };
    // A bare text is half the cost to draw, and most cells are one.
    if (typeof content === 'string' && folded.length === 0)
      return (
        <Text key={index} {...words} style={style}>
          {content}
        </Text>
      );
    return (
      <View key={index} style={style}>
        {typeof content === 'string' ? <Text {...words}>{content}</Text> : content}
        {!!secondLine && <Note align={align}>{secondLine}</Note>}
      </View>
    );
  });
}

const styles = StyleSheet.create({
  head: {
    minHeight: space.xxl + space.xs,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
});
