import type { Role } from './roles';

/** In their default order. Each key is also the first segment of its screen's address. */
export const MENU_KEYS = [
  'dashboard',
  'transactions',
  'payouts',
  'reconciliation',
  'chat',
  'refunds',
  'daily-summary',
  'fees',
  'branches',
  'users',
  'activity',
  'menu',
  'profile',
] as const;
export type MenuKey = (typeof MENU_KEYS)[number];

export interface MenuItem {
  key: MenuKey;
  order: number;
  pinned: boolean;
}

export const MAX_PINNED = 6;

const CLOSED_TO: Record<Role, readonly MenuKey[]> = {
  hq_admin: [],
  accountant: ['branches', 'users'],
  branch_user: ['branches', 'users', 'activity'],
};

export function menuKeysOf(role: Role): MenuKey[] {
  return MENU_KEYS.filter((key) => !CLOSED_TO[role].includes(key));
}

/** The saved items that the role has, then the rest of the role's items. */
export function completeMenu(saved: MenuItem[], role: Role): MenuItem[] {
  const keys = menuKeysOf(role);
  const kept = saved.filter(({ key }) => keys.includes(key)).sort((a, b) => a.order - b.order);
  const nextOrder = (kept.at(-1)?.order ?? -1) + 1;
  const rest = keys.filter((key) => !kept.some((item) => item.key === key));
  return [...kept, ...rest.map((key, index) => ({ key, order: nextOrder + index, pinned: false }))];
}

/** A pin or a move of one item. `after` is the item that it follows, or null for the top. */
export interface MenuChange {
  key: MenuKey;
  pinned?: boolean;
  after?: MenuKey | null;
}

/** Every other item keeps its pin and its place, so a change from a device that is behind undoes nothing. */
export function changeMenu(menu: MenuItem[], { key, pinned, after }: MenuChange): MenuItem[] {
  const item = menu.find((each) => each.key === key);
  if (!item) return menu;
  const others = menu.filter((each) => each !== item);
  const followed = others.findIndex((each) => each.key === after);
  const place = after === null || followed >= 0 ? followed + 1 : menu.indexOf(item);
  const changed = { ...item, pinned: pinned ?? item.pinned };
  return [...others.slice(0, place), changed, ...others.slice(place)].map((each, order) => ({
    ...each,
    order,
  }));
}
