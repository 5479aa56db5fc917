import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { space } from '@/themes';

interface Options {
  /** Which of the chips get a place first, by index. */
  order: readonly number[];
  room: number;
  /** What the button for the others takes, if there are any others. */
  spare: number;
}

interface Fitting {
  fitting: number[];
  /** For the view around each chip. */
  measure(index: number): (event: LayoutChangeEvent) => void;
  /** What is left once they all have a place. */
  roomLeft: number;
}

/** Which chips have a place on one line. A chip counts as narrow until it has been measured. */
export function useFitting({ order, room, spare }: Options): Fitting {
  const [widths, setWidths] = useState<Record<number, number>>({});
  const taken = (some: readonly number[]): number =>
    some.reduce((sum, index) => sum + (widths[index] ?? 0) + space.sm, -space.sm);
  const roomLeft = room - taken(order);
  const fits = (place: number): boolean => taken(order.slice(0, place + 1)) + space.sm + spare <= room;
  return {
    fitting: order.filter((_, place) => roomLeft >= 0 || fits(place)),
    roomLeft,
    measure: (index) => (event) => {
      const { width } = event.nativeEvent.layout;
      setWidths((known) => (known[index] === width ? known : { ...known, [index]: width }));
    },
  };
}
