import { useEffect, useState } from 'react';
import { navigationRef } from '@/lib/address';
import { queryClient } from '@/lib/api/query-client';
import { keepLastViews, noteView, useLastViews } from '@/lib/last-views';
import { useUser } from '@/lib/session';
import { today, watchDay } from '@/lib/today';

function noteLoadingDays(): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success' || !navigationRef.isReady()) return;
    const screen = navigationRef.getCurrentRoute()?.name;
    if (screen && useLastViews.getState()[screen]?.loadedOn !== today())
      noteView(screen, { loadedOn: today() });
  });
}

/** Keeps what the screens start from: the day, and the user's last views. False until those have been read. */
export function usePlaces(): boolean {
  const { id } = useUser();
  const [isReady, setIsReady] = useState(false);
  useEffect(() => keepLastViews(id, () => setIsReady(true)), [id]);
  useEffect(() => noteLoadingDays(), []);
  useEffect(() => watchDay(), []);
  return isReady;
}
