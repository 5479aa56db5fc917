import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isShallow, refreshScreen } from '@/lib/api/query-client';
import { useLayout, useWidth } from '@/lib/layout';
import { useRefresh } from '@/lib/refresh';
import { useScreenActive } from '@/lib/screen-activity';
import type { Selection } from '@/lib/selection';
import { useShortcuts } from '@/lib/shortcuts';
import { size } from '@/themes';
import { Card } from '../cards/Card';
import { type Loadable, Loaded, useShownData } from '../feedback/Loaded';
import { SkeletonRows } from '../feedback/Skeleton';
import { ListRow } from './ListRow';
import { type RowContent, RowParts } from './Row';
import { type Column, fitColumns, TableCells, TableHead } from './table';

interface Props<Item> {
  query: Loadable & {
    isStale?: boolean;
    hasNextPage?: boolean;
    isFetchingNextPage?: boolean;
    fetchNextPage?(): unknown;
  };
  items: readonly Item[];
  keyOf(item: Item): string;
  /** The usual parts of a row, or an element that fills it. */
  row(item: Item): RowContent | ReactElement;
  /** On wide screens, a table of these instead of rows. */
  columns?: readonly Column<Item>[];
  /** From `useSelection`. A press or an arrow key chooses a row, and the chosen one is marked. */
  selection?: Selection;
  /** Instead of a selection: what a press does. */
  onPress?(item: Item): void;
  /** An `EmptyState`. */
  empty: ReactNode;
  /** Above the rows, inside the card, and scrolling with them. */
  header?: ReactNode;
  /** The list goes back to its top when this changes: pass its filters. */
  resetKey?: string;
}

const NO_ITEMS: readonly never[] = [];

function rowOf(content: RowContent | ReactElement): ReactElement {
  return 'title' in content ? <RowParts {...content} /> : <View style={styles.whole}>{content}</View>;
}

/** A long list on a card, with its loading, empty, error and offline states. It fills its parent and scrolls. */
export function DataList<Item>({
  query,
  keyOf,
  row,
  selection,
  empty,
  header,
  resetKey,
  ...props
}: Props<Item>): ReactElement {
  const list = useRef<FlashListRef<Item>>(null);
  const [width, onLayout] = useWidth();
  const { wide } = useLayout();
  const [atTop, setAtTop] = useState(true);
  const items = useShownData(query) === undefined ? NO_ITEMS : props.items;
  const columns = wide && props.columns ? fitColumns(props.columns, width) : undefined;
  const head = columns && items.length > 0 && <TableHead columns={columns} />;
  const onPress = selection ? (item: Item) => selection.select(keyOf(item)) : props.onPress;
  const chosenItem = items.find((item) => keyOf(item) === selection?.selected);

  const step = (by: number): void => {
    const index = items.findIndex((item) => item === chosenItem) + by;
    const item = items[index];
    if (item === undefined) return;
    selection?.select(keyOf(item));
    const { startIndex = 0, endIndex = 0 } = list.current?.computeVisibleIndices() ?? {};
    if (index <= startIndex) void list.current?.scrollToIndex({ index, viewPosition: 0 });
    else if (index >= endIndex) void list.current?.scrollToIndex({ index, viewPosition: 1 });
  };
  useShortcuts(selection ? { ArrowDown: () => step(1), ArrowUp: () => step(-1) } : {});
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [resetKey]);

  // A deep list does not reload by itself, so it catches up once the user is back at its top.
  const behind = useScreenActive() && atTop && query.isStale && !isShallow({ state: query });
  useEffect(() => {
    if (behind) void refreshScreen();
  }, [behind]);

  const renderItem = ({ item }: { item: Item }): ReactElement => (
    <ListRow
      chosen={item === chosenItem}
      tabStop={!selection || item === (chosenItem ?? items[0])}
      onPress={onPress && (() => onPress(item))}
    >
      {columns ? <TableCells columns={columns} item={item} /> : rowOf(row(item))}
    </ListRow>
  );

  return (
    <Card flush fill onLayout={onLayout}>
      {!header && head}
      <FlashList
        ref={list}
        testID="list"
        data={items}
        keyExtractor={keyOf}
        renderItem={renderItem}
        {...useRefresh()}
        onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage?.()}
        onEndReachedThreshold={1.5}
        // At the top, new rows come into sight. Further down, they must not move the rows being read.
        maintainVisibleContentPosition={{ disabled: atTop }}
        onScroll={({ nativeEvent }) => setAtTop(nativeEvent.contentOffset.y < size.row)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          header ? (
            <>
              {header}
              {head}
            </>
          ) : null
        }
        ListEmptyComponent={<Loaded query={query}>{() => empty}</Loaded>}
        ListFooterComponent={query.isFetchingNextPage ? <SkeletonRows count={2} /> : null}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  whole: { flex: 1 },
});
