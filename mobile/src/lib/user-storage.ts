import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSession } from './session';

/**
 * A `cache` can be fetched again, and goes when the session ends. What is `kept` (unsent messages, refund keys)
 * outlasts a time-out but not a sign-out. `settings` stay.
 */
type Shelf = 'cache' | 'kept' | 'settings';

export interface UserStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

const prefixOf = (userId: string, shelf: Shelf): string => `user:${userId}:${shelf}:`;

/** Storage on the device that belongs to one user. Never for secrets.  */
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

async function keysOn(userId: string, shelf: Shelf): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefixOf(userId, shelf)));
}

export async function wipeUserStorage(userId: string, shelf: Shelf): Promise<void> {
  await AsyncStorage.multiRemove(await keysOn(userId, shelf));
}

let lastChange: Promise<unknown> = Promise.resolve();

/** Changes follow one another, and each starts from the device's copy, which another tab may have written. */
export function changeStoredList<Item>(
  storage: UserStorage,
  key: string,
  change: (stored: Item[]) => Item[],
): Promise<Item[]> {
  const done = lastChange.then(async () => {
    const items = change(JSON.parse((await storage.getItem(key)) ?? '[]'));
    await (items.length > 0 ? storage.setItem(key, JSON.stringify(items)) : storage.removeItem(key));
    return items;
  });
  lastChange = done.catch(() => undefined);
  return done;
}

export function changeKeptList<Item>(
  userId: string,
  key: string,
  change: (stored: Item[]) => Item[],
): Promise<Item[]> {
  return changeStoredList(userStorage(userId, 'kept'), key, change);
}

/** Whether signing out would discard anything. */
export async function hasKeptWork(userId: string): Promise<boolean> {
  return (await keysOn(userId, 'kept')).length > 0;
}
