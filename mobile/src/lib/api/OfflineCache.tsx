import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type PersistedClient, PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { userStorage } from '../user-storage';
import { CACHE_LIFE_MS, firstPageOnly, queryClient } from './query-client';

interface Props {
  userId: string;
  children: ReactNode;
}

// Browsers and Android give a stored value about 2 MB.
const MAX_REPLIES = 40;

/** The latest replies, and the first page of each list. */
function serialize(client: PersistedClient): string {
  const queries = [...client.clientState.queries]
    .sort((one, other) => other.state.dataUpdatedAt - one.state.dataUpdatedAt)
    .slice(0, MAX_REPLIES)
    .map((query) => {
      const data = firstPageOnly(query.state.data);
      const state = { ...query.state, data, status: 'success', error: null, fetchFailureReason: null };
      return { ...query, state: { ...state, isInvalidated: true }, promise: undefined };
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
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
      buster: Constants.expoConfig?.version,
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
