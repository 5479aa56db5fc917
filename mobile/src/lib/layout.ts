import { useState } from 'react';
import {
  type LayoutChangeEvent,
  Platform,
  useWindowDimensions,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { breakpoints, size, space } from '@/themes';
import { useMouse } from './pointer';

export interface Layout {
  phone: boolean;
  wide: boolean;
  /** The menu has room for labels beside its icons. */
  sidebar: boolean;
  /** A mouse and a PC's window: rows and controls are lower than a finger needs. */
  dense: boolean;
  /** The height of a chip, a search box or a small button. */
  control: number;
  /** A list and its detail fit side by side. */
  split: boolean;
  /** Little height: a phone on its side, or a browser's window above the on-screen keyboard. */
  short: boolean;
  /** The space at a screen's sides. */
  gutter: number;
}

/** By the window's width, not the device, so that rotation and split screen work. */
export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const phone = width < breakpoints.tablet;
  const wide = width >= breakpoints.wide;
  const dense = useMouse() && width >= breakpoints.dense;
  return {
    phone,
    wide,
    sidebar: width >= breakpoints.sidebar,
    dense,
    control: dense ? size.dense : size.touch,
    split: width >= breakpoints.split,
    short: height < breakpoints.shortHeight,
    gutter: wide ? space.xl : space.lg,
  };
}

/** A view's own width, 0 until it has been laid out. Give the view the `onLayout`. */
export function useWidth(): [width: number, onLayout: (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  return [width, (event) => setWidth(event.nativeEvent.layout.width)];
}

const INVISIBLE = Platform.select({
  web: { visibility: 'hidden' },
  default: { opacity: 0, pointerEvents: 'none' },
}) as ViewStyle;

/** Props that hide a view from sight, focus and screen readers while it keeps its size, and so its scroll position. */
export function concealed(hidden: boolean, style: ViewProps['style']): ViewProps {
  return { 'aria-hidden': hidden, style: [style, hidden && INVISIBLE] };
}
