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
  /** The rail or sidebar is too short for its items, and ends in "More". */
  overflows: boolean;
}

const TAB_COUNT = 5;

/** The heights of what stands over and under the items of the rail or sidebar. */
export const BAR_ENDS = { logo: 76, account: 62 };

/** Where each item of the user's menu goes. No bar scrolls: what has no room in it is in the side panel. */
export function useMenuPlaces(): Places {
  const { phone, sidebar, control } = useLayout();
  const { top, bottom } = useSafeAreaInsets();
  const height = useWindowDimensions().height - top - bottom - BAR_ENDS.logo - BAR_ENDS.account;
  const menu = useMenu().map(({ key }) => key);
  if (phone) return { inBar: menu.slice(0, TAB_COUNT), inPanel: menu.slice(TAB_COUNT), overflows: false };

  const places = Math.floor(height / (sidebar ? control + space.xxs : size.railItem));
  // The avatar leads to the profile anyway, so that is the first to give way.
  const wanted = menu.length > places ? menu.filter((key) => key !== 'profile') : menu;
  const overflows = wanted.length > places;
  const inBar = overflows ? wanted.slice(0, Math.max(places - 1, 0)) : wanted;
  return { inBar, inPanel: menu.filter((key) => key === 'profile' || !inBar.includes(key)), overflows };
}

/** The badges of these items, added up. */
export function useWaiting(items: MenuKey[]): number {
  return useBadges((badges) => items.reduce((sum, key) => sum + (badges[key] ?? 0), 0));
}
