import * as SecureStore from 'expo-secure-store';

const KEY = 'refresh-token';

/** Where the refresh token outlives the app: the phone's keychain. */
export const tokenVault = {
  read: async (): Promise<string | undefined> => (await SecureStore.getItemAsync(KEY)) ?? undefined,
  write: (token: string): Promise<void> => SecureStore.setItemAsync(KEY, token),
  erase: (): Promise<void> => SecureStore.deleteItemAsync(KEY),
};
