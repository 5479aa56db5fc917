import type { MenuKey } from '@merchant-payments/core';
import { create } from 'zustand';

/** The counts on the menu's items. */
export const useBadges = create<Partial<Record<MenuKey, number>>>(() => ({}));

export function setBadge(key: MenuKey, count: number): void {
  useBadges.setState({ [key]: count });
}

export function clearBadges(): void {
  useBadges.setState({}, true);
}
