import { type MenuItem, menuKeysOf } from '@merchant-payments/core';
import { useUser } from '@/lib/session';

/** The user's menu, in their order. */
export function useMenu(): MenuItem[] {
  return menuKeysOf(useUser().role).map((key, order) => ({ key, order, pinned: false }));
}
