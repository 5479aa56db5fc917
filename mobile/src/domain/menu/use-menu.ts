import { completeMenu, type MenuItem } from '@merchant-payments/core';
import { useMemo } from 'react';
import { useCall } from '@/lib/api/hooks';
import { useUser } from '@/lib/session';

/** The user's menu, in their order. Until that has loaded, it is their role's in the default order. */
export function useMenu(): MenuItem[] {
  const { role } = useUser();
  const saved = useCall('GET /menu-prefs', {}, { background: true }).data?.items;
  return useMemo(() => completeMenu(saved ?? [], role), [saved, role]);
}
