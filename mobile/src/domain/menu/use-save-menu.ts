import type { MenuChange } from '@merchant-payments/core';
import { useMutation } from '@tanstack/react-query';
import { menuTexts } from '@/constants/texts/menu';
import { call } from '@/lib/api/client';
import { amendReplies } from '@/lib/api/query-client';
import { formatNow } from '@/lib/format';
import { textsNow } from '@/lib/texts';
import { toast } from '@/lib/toast';
import { SAVING } from './use-menu';

/** Saves one item's change, which `useMenu` shows at once. Saves go one at a time, and a failed one is taken back. */
export function useSaveMenu(): (change: MenuChange) => void {
  const { mutate } = useMutation({
    ...SAVING,
    scope: { id: 'menu' },
    mutationFn: (body: MenuChange) => call('PATCH /menu-prefs', { body }),
    onSuccess: (prefs) => amendReplies({ queryKey: ['GET /menu-prefs'] }, () => prefs),
    onError: (error, change): void =>
      toast.retry(textsNow(menuTexts).notSaved(formatNow().error(error)), () => mutate(change)),
  });
  return mutate;
}
