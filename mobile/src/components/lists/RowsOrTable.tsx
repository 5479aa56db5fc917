import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Address } from '@/lib/address';
import { useLayout, useWidth } from '@/lib/layout';
import { size } from '@/themes';
import { Touchable } from '../buttons/Touchable';
import { type RowContent, rowLayout, RowParts } from './Row';
import { type Column, fitColumns, TableCells, TableHead } from './table';

interface Props<Item> {
  items: readonly Item[];
  row(item: Item): RowContent;
  columns: readonly Column<Item>[];
  linkOf(item: Item): Address;
}

/** A few links in a flush `Card`: a table where its columns fit, and rows where they do not. */
export function RowsOrTable<Item>({ items, row, linkOf, ...props }: Props<Item>): ReactElement {
  const [width, onLayout] = useWidth();
  const { dense } = useLayout();
  const columns = fitColumns(props.columns, width, items);
  return (
    <View onLayout={onLayout}>
      {columns && <TableHead columns={columns} />}
      {items.map((item, index) => (
        <Touchable
          key={index}
          to={linkOf(item)}
          style={[rowLayout, columns && { minHeight: dense ? size.touch : size.tableRow }]}
        >
          {columns ? <TableCells columns={columns} item={item} /> : <RowParts {...row(item)} />}
        </Touchable>
      ))}
    </View>
  );
}
