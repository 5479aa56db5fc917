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

const ADMIN_ONLY: readonly MenuKey[] = ['branches', 'users', 'activity'];

export function menuKeysOf(role: Role): MenuKey[] {
  return MENU_KEYS.filter((key) => role === 'hq_admin' || !ADMIN_ONLY.includes(key));
}
