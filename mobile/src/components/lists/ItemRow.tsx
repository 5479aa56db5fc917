import type { Day } from '@merchant-payments/core';
import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '@/lib/today';
import { DayHeading } from './DayHeading';
import { ListRow, type RowForm } from './ListRow';
import { type RowContent, RowParts } from './Row';
import { type FittedColumn, TableCells } from './table';

/** How a list draws each of its items. */
export interface ItemLook<Item> {
  form: RowForm;
  columns: readonly FittedColumn<Item>[] | undefined;
  row(item: Item): RowContent | ReactElement;
  room: number;
}

interface Props<Item> {
  item: Item;
  index: number;
  look: ItemLook<Item>;
  /** The day that it is the first item of. */
  day: Day | undefined;
  chosen: boolean;
  tabStop: boolean;
  onPress: ((item: Item, index: number) => void) | undefined;
}

/** Under this width a row gives its icon's place to its words. */
const ICON_ROOM = 320;

export function contentOf<Item>(item: Item, { columns, row, room }: ItemLook<Item>): ReactElement {
  if (columns) return <TableCells columns={columns} item={item} />;
  const content = row(item);
  if (!('title' in content)) return <View style={styles.fill}>{content}</View>;
  return <RowParts {...content} {...(room < ICON_ROOM && { icon: undefined, leading: undefined })} />;
}

function FreshItemRow<Item>({ item, index, look, day, onPress, ...state }: Props<Item>): ReactElement {
  // A bare time gains its day at midnight.
  useToday();
  return (
    <>
      {day && <DayHeading day={day} />}
      <ListRow {...state} form={look.form} onPress={onPress && (() => onPress(item, index))}>
        {contentOf(item, look)}
      </ListRow>
    </>
  );
}

/** A further page or a new choice leaves it as it is, as long as the screen's `row` and cells are the same functions. */
export const ItemRow = memo(
  FreshItemRow,
  (before, now) => before.item === now.item && replaceEqualDeep(before, now) === before,
) as typeof FreshItemRow;

const styles = StyleSheet.create({ fill: { flex: 1 } });
