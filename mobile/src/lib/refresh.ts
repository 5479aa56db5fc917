import { useState } from 'react';
import { refreshScreen } from './api/query-client';
import { useOnline } from './connection';

/** For a pull or a refresh button. Only a reload that the user asked for shows as one. */
export function useRefresh(): { refreshing: boolean; onRefresh(): void } {
  const [refreshing, setRefreshing] = useState(false);
  const online = useOnline();
  return {
    refreshing: refreshing && online,
    onRefresh() {
      setRefreshing(true);
      void refreshScreen().finally(() => setRefreshing(false));
    },
  };
}
