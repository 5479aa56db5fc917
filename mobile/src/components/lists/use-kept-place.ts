import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useEffectEvent, useRef } from 'react';
import { size } from '@/themes';

interface Options<Item> {
  list: RefObject<FlashListRef<Item> | null>;
  items: readonly Item[];
  keyOf(item: Item): string;
  /** -1 while no row of the list is chosen. */
  chosenIndex: number;
  /** Changes whenever the rows or the list may change size. */
  shape: string;
}

/** A row, and how far under the list's top edge it was. */
interface Place {
  key: string;
  top: number;
  listAtTop: boolean;
}

/** Room for the pinned head. */
const CLEAR_TOP = 2 * size.dayHeading + size.dayHeading / 2;

function boxOf<Item>(list: FlashListRef<Item>, index: number): { top: number; lowest: number } | undefined {
  const layout = list.getLayout(index);
  return (
    layout && {
      top: layout.y + list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset(),
      lowest: list.getWindowSize().height - layout.height,
    }
  );
}

/**
 * Keeps the chosen row, or else the first one in sight, where it was when a rotation or a detail reshapes the list,
 * and brings a newly chosen row into sight. Call what it returns after each scroll, and with a row that is pressed.
 */
export function useKeptPlace<Item>({
  list,
  items,
  keyOf,
  chosenIndex,
  shape,
}: Options<Item>): (pressedIndex?: number) => void {
  const place = useRef<Place>(undefined);

  const note = (pressedIndex?: number): void => {
    if (!list.current || items.length === 0) return;
    const { startIndex, endIndex } = list.current.computeVisibleIndices();
    const chosenInSight = chosenIndex >= startIndex && chosenIndex <= endIndex;
    const index = pressedIndex ?? (chosenInSight ? chosenIndex : Math.max(startIndex, 0));
    const [item, box] = [items[index], boxOf(list.current, index)];
    const listAtTop = list.current.getAbsoluteLastScrollOffset() <= 0;
    place.current = item && box && { key: keyOf(item), top: box.top, listAtTop };
  };

  const restore = useEffectEvent((wanted: Place | undefined) => {
    const index = items.findIndex((item) => keyOf(item) === wanted?.key);
    const box = list.current && index >= 0 && boxOf(list.current, index);
    if (!wanted || !box) return;
    if (wanted.listAtTop && (index !== chosenIndex || box.top <= box.lowest)) return;
    const least = index === chosenIndex ? CLEAR_TOP : -Infinity;
    const top = Math.min(Math.max(wanted.top, least), box.lowest);
    place.current = { ...wanted, top };
    if (Math.abs(top - box.top) >= 1) void list.current?.scrollToIndex({ index, viewOffset: -top });
  });

  const chosen = items[chosenIndex];
  const chosenKey = chosen && keyOf(chosen);
  const noteChosen = useEffectEvent(() => {
    if (chosenKey !== undefined && chosenKey !== place.current?.key) note(chosenIndex);
  });
  useEffect(() => noteChosen(), [chosenKey]);
  useEffect(() => {
    const wanted = place.current;
    // By the next frame the list has measured its rows anew.
    const frame = requestAnimationFrame(() => restore(wanted));
    return () => cancelAnimationFrame(frame);
  }, [shape, chosenKey]);
  return note;
}
