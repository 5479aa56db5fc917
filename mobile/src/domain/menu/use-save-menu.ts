import type { MenuItem } from '@merchant-payments/core';
import { useMutation } from '@tanstack/react-query';
import { menuTexts } from '@/constants/texts/menu';
import { call } from '@/lib/api/client';
import { invalidate, queryClient } from '@/lib/api/query-client';
import { formatNow } from '@/lib/format';
import { textsNow } from '@/lib/texts';
import { toast } from '@/lib/toast';

const PREFS = { queryKey: ['GET /menu-prefs'] };
const SAVING = { mutationKey: ['PUT /menu-prefs'] };

/** Shows a new menu at once and saves it. Saves go one at a time, and after a failure the server's menu returns. */
export function useSaveMenu(): (menu: MenuItem[]) => void {
  const { mutate } = useMutation({
    ...SAVING,
    scope: { id: 'menu' },
    mutationFn: (items: MenuItem[]) => call('PUT /menu-prefs', { body: { items } }),
    onError: (error, items) =>
      toast.retry(textsNow(menuTexts).notSaved(formatNow().error(error)), () => save(items)),
    onSettled() {
      const isLast = queryClient.isMutating(SAVING) === 1;
      if (isLast) void invalidate('GET /menu-prefs');
    },
  });

  function save(menu: MenuItem[]): void {
    const items = menu.map((item, order) => ({ ...item, order }));
    void queryClient.cancelQueries(PREFS);
    queryClient.setQueriesData(PREFS, { items });
    mutate(items);
  }
  return save;
}
