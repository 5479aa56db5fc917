import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { BUILD } from '../build';
import { userStorage } from '../user-storage';
import { CACHE_LIFE_MS, queryClient } from './query-client';
import { serialize } from './stored-replies';

interface Props {
  userId: string;
  children: ReactNode;
}

/** Keeps what this user last viewed on the device, to show while offline. */
export function OfflineCache({ userId, children }: Props): ReactElement {
  const options = useMemo(
    () => ({
      persister: createAsyncStoragePersister({
        storage: userStorage(userId, 'cache'),
        key: 'replies',
        serialize,
      }),
      maxAge: CACHE_LIFE_MS,
      buster: BUILD,
      dehydrateOptions: {
        shouldDehydrateQuery: ({ state }: { state: { data?: unknown } }) => state.data !== undefined,
      },
    }),
    [userId],
  );
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={options}>
      {children}
    </PersistQueryClientProvider>
  );
}
