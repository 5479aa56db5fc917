import { changeMenu, completeMenu, type MenuChange, type MenuItem } from '@merchant-payments/core';
import { useMutationState } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useCall } from '@/lib/api/hooks';
import { useUser } from '@/lib/session';

export const SAVING = { mutationKey: ['PATCH /menu-prefs'] };

/**
 * The user's menu, in their order, with the changes that are still being saved. Until it has loaded, it is their role's
 * in the default order.
 */
export function useMenu(): MenuItem[] {
  const { role } = useUser();
  const saved = useCall('GET /menu-prefs', {}, { background: true }).data?.items;
  const unsaved = useMutationState({
    filters: { ...SAVING, status: 'pending' },
    select: ({ state }) => state.variables as MenuChange,
  });
  return useMemo(() => unsaved.reduce(changeMenu, completeMenu(saved ?? [], role)), [saved, role, unsaved]);
}
