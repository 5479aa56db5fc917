import * as SecureStore from 'expo-secure-store';

const KEY = 'refresh-token';
const NOT_IN_BACKUPS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** Where the refresh token outlives the app: the phone's keychain. */
export const tokenVault = {
  read: async (): Promise<string | undefined> => (await SecureStore.getItemAsync(KEY)) ?? undefined,
  write: (token: string): Promise<void> => SecureStore.setItemAsync(KEY, token, NOT_IN_BACKUPS),
  erase: (): Promise<void> => SecureStore.deleteItemAsync(KEY),
};
