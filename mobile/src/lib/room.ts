import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size } from '@/themes';
import { useLayout } from './layout';

/** Given by whatever narrows its content: a pane, or a page with its gutters. */
export const RoomContext = createContext<number | undefined>(undefined);

/** The width that this part of the page has. It is worked out rather than measured, so it is right in the first frame. */
export function useRoom(): number {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const { phone, sidebar } = useLayout();
  return use(RoomContext) ?? (phone ? width : width - left - right - (sidebar ? size.sidebar : size.rail));
}
