import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { filterTexts } from '@/constants/texts/filters';
import { useAddress } from '@/lib/address';
import { useWholeList } from '@/lib/api/hooks';
import { ALL } from '@/lib/filters';
import { useUser } from '@/lib/session';
import { textsNow } from '@/lib/texts';
import { toast } from '@/lib/toast';

function useIsForeign(scope: string | undefined): boolean {
  const { branchId } = useUser();
  const { items, isSuccess, isFetching, hasNextPage } = useWholeList('GET /branches');
  if (!scope || scope === ALL) return false;
  if (branchId) return scope !== branchId;
  return isSuccess && !isFetching && !hasNextPage && !items.some(({ id }) => id === scope);
}

/** Takes a branch that the user may not see out of the address, as from a colleague's link or after their own was changed. */
export function KnownScope(): null {
  const [{ scope }, change] = useAddress();
  const isForeign = useIsForeign(scope);
  const isShown = useIsFocused();
  const drop = useEffectEvent(() => {
    change({ scope: undefined });
    toast.info(textsNow(filterTexts).foreignBranch);
  });
  useEffect(() => {
    if (isForeign && isShown) drop();
  }, [isForeign, isShown]);
  return null;
}
