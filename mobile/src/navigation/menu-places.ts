import type { MenuKey } from '@merchant-payments/core';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMenu } from '@/domain/menu/use-menu';
import { useBadges } from '@/lib/badges';
import { useLayout } from '@/lib/layout';
import { size, space } from '@/themes';

interface Places {
  /** In the tabs, the rail or the sidebar. */
  inBar: MenuKey[];
  /** In the side panel, which the avatar opens. */
  inPanel: MenuKey[];
  /** What a rail or sidebar is too short for, so that it ends in "More". These are in the panel too. */
  overflow: MenuKey[];
}

/** The first items are a phone's tabs, and stand over a line in the rail and the sidebar. */
export const MAIN_ITEMS = 5;

/** Not daily work, so they wait in the side panel unless the user has made them main items. */
const OCCASIONAL: MenuKey[] = ['activity', 'menu', 'profile'];

/** The heights of what the rail or sidebar has besides its items. */
export const BAR_PARTS = { logo: 76, divider: 13, account: 62 };

/** Where each item of the user's menu goes. No bar scrolls: what has no room in it is in the side panel. */
export function useMenuPlaces(): Places {
  const { phone, sidebar, control } = useLayout();
  const { top, bottom } = useSafeAreaInsets();
  const { logo, divider, account } = BAR_PARTS;
  const height = useWindowDimensions().height - top - bottom - logo - divider - account;
  const menu = useMenu().map(({ key }) => key);
  if (phone) return { inBar: menu.slice(0, MAIN_ITEMS), inPanel: menu.slice(MAIN_ITEMS), overflow: [] };

  const places = Math.floor(height / (sidebar ? control + space.xxs : size.railItem));
  const wanted = menu.filter((key, index) => index < MAIN_ITEMS || !OCCASIONAL.includes(key));
  const inBar = wanted.length > places ? wanted.slice(0, Math.max(places - 1, 0)) : wanted;
  return { inBar, inPanel: menu.filter((key) => !inBar.includes(key)), overflow: wanted.slice(inBar.length) };
}

/** The badges of these items, added up. */
export function useWaiting(items: MenuKey[]): number {
  return useBadges((badges) => items.reduce((sum, key) => sum + (badges[key] ?? 0), 0));
}
