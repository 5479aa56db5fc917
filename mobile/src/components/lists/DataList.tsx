import type { Day } from '@merchant-payments/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { isShallow, refreshScreen } from '@/lib/api/query-client';
import { useLayout } from '@/lib/layout';
import { useRefresh } from '@/lib/refresh';
import { useRoom } from '@/lib/room';
import { useScreenActive } from '@/lib/screen-activity';
import type { Selection } from '@/lib/selection';
import { useShortcuts } from '@/lib/shortcuts';
import { colors, size } from '@/themes';
import { Card } from '../cards/Card';
import { type Loadable, Loaded, useShownData } from '../feedback/Loaded';
import { SkeletonRows } from '../feedback/Skeleton';
import { contentOf, type ItemLook, ItemRow } from './ItemRow';
import { TotalRow } from './ListRow';
import { PinnedHead, type PinnedHeadRef } from './PinnedHead';
import type { RowContent } from './Row';
import { type Column, fitColumns, TableHead } from './table';
import { UpdatesPaused } from './UpdatesPaused';
import { useKeptPlace } from './use-kept-place';

interface Props<Item> {
  query: Loadable & {
    isStale?: boolean;
    hasNextPage?: boolean;
    isFetchingNextPage?: boolean;
    fetchNextPage?(): unknown;
  };
  items: readonly Item[];
  keyOf(item: Item): string;
  /** Groups the rows under their day, so that each needs only its time. The items must be in order of day. */
  dayOf?(item: NoInfer<Item>): Day;
  /** The usual parts of a row, or an element that fills it. */
  row(item: Item): RowContent | ReactElement;
  /** Wherever they fit, a table of these instead of rows. */
  columns?: readonly Column<Item>[];
  /** What the items add up to. It stands over them, drawn like one of them. */
  total?: Item;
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

/** A long list on a card, with its loading, empty, error and offline states. It fills its parent and scrolls. */
export function DataList<Item>({
  query,
  keyOf,
  dayOf,
  row,
  total,
  selection,
  empty,
  header,
  resetKey,
  ...props
}: Props<Item>): ReactElement {
  const list = useRef<FlashListRef<Item>>(null);
  const pinned = useRef<PinnedHeadRef>(null);
  const { height, fontScale } = useWindowDimensions();
  const room = useRoom() / fontScale;
  const { dense } = useLayout();
  const [atTop, setAtTop] = useState(true);
  const items = useShownData(query) === undefined ? NO_ITEMS : props.items;
  const columns = props.columns && fitColumns(props.columns, room, total ? [total, ...items] : items);
  const head = columns && items.length > 0 && <TableHead columns={columns} />;
  const onPress = selection ? (item: Item) => selection.select(keyOf(item)) : props.onPress;
  const chosenIndex = selection?.selected
    ? items.findIndex((item) => keyOf(item) === selection.selected)
    : -1;
  const notePlace = useKeptPlace({ list, items, keyOf, chosenIndex, shape: `${room} ${height} ${dense}` });

  const step = (by: number): void => {
    const item = items[chosenIndex + by];
    if (item !== undefined) selection?.select(keyOf(item));
  };
  useShortcuts(selection ? { ArrowDown: () => step(1), ArrowUp: () => step(-1) } : {});
  const toTop = (): void => list.current?.scrollToOffset({ offset: 0, animated: false });
  useEffect(toTop, [resetKey]);

  // A deep list does not reload by itself, so it catches up once the user is back at its top.
  const isDeep = !isShallow({ state: query });
  const behind = useScreenActive() && atTop && query.isStale && isDeep;
  useEffect(() => {
    if (behind) void refreshScreen();
  }, [behind]);

  const dayAt = (index: number): Day | undefined => {
    const item = items[index];
    return item && dayOf?.(item);
  };
  const onScroll = (offset: number): void => {
    setAtTop(offset < size.row);
    notePlace();
    if (!list.current || items.length === 0) return;
    const passed = offset > list.current.getFirstItemOffset();
    pinned.current?.follow(passed, dayAt(list.current.getFirstVisibleIndex()));
  };

  const look: ItemLook<Item> = { form: columns ? (dense ? 'dense' : 'table') : 'row', columns, row, room };
  const latestPress = useRef<(item: Item, index: number) => void>(undefined);
  useLayoutEffect(() => {
    latestPress.current = (item, index) => {
      notePlace(index);
      onPress?.(item);
    };
  });
  const press = useCallback((item: Item, index: number) => latestPress.current?.(item, index), []);
  const renderItem = ({ item, index }: { item: Item; index: number }): ReactElement => {
    const day = dayAt(index);
    return (
      <ItemRow
        item={item}
        index={index}
        look={look}
        day={day === dayAt(index - 1) ? undefined : day}
        chosen={index === chosenIndex}
        tabStop={!selection || index === Math.max(chosenIndex, 0)}
        onPress={onPress && press}
      />
    );
  };

  return (
    <Card flush fill>
      {!header && head}
      <View style={styles.fill}>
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
          onScroll={({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y)}
          // On an opaque ground, a browser scrolls the rows without painting them again.
          contentContainerStyle={styles.opaque}
          keyboardShouldPersistTaps="handled"
          // In a browser any scroll would count as a drag, and take the cursor out of a form beside the list.
          keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
          ListHeaderComponent={
            <>
              {header}
              {!!header && head}
              {total && <TotalRow form={look.form}>{contentOf(total, look)}</TotalRow>}
            </>
          }
          ListEmptyComponent={<Loaded query={query}>{() => empty}</Loaded>}
          ListFooterComponent={query.isFetchingNextPage ? <SkeletonRows count={2} /> : null}
        />
        {items.length > 0 && <PinnedHead ref={pinned}>{!!header && head}</PinnedHead>}
      </View>
      {isDeep && !atTop && <UpdatesPaused onToTop={toTop} />}
    </Card>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, opaque: { backgroundColor: colors.card } });
