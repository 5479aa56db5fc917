import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSession } from './session';

/** A `cache` can be fetched again. What is `kept` (unsent messages, refund keys) waits for that user's return. */
type Shelf = 'cache' | 'kept';

export interface UserStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

const prefixOf = (userId: string, shelf: Shelf): string => `user:${userId}:${shelf}:`;

/** Storage on the device that belongs to one user. Never for secrets. It fits Zustand's `createJSONStorage`. */
export function userStorage(userId: string, shelf: Shelf): UserStorage {
  const prefix = prefixOf(userId, shelf);
  return {
    getItem: (key) => AsyncStorage.getItem(prefix + key),
    removeItem: (key) => AsyncStorage.removeItem(prefix + key),
    async setItem(key, value) {
      // A delayed write must not bring back a cache that sign-out has wiped.
      if (shelf === 'cache' && useSession.getState().user?.id !== userId) return;
      await AsyncStorage.setItem(prefix + key, value);
    },
  };
}

export async function wipeUserStorage(userId: string, shelf: Shelf): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(prefixOf(userId, shelf))));
}
