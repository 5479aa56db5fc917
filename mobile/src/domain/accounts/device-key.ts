import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomKey } from '@/lib/random-key';

const KEY = 'device';

/** Outlasts every session, so that the server can tell this device from a new one. It gives no access. */
export async function deviceKey(): Promise<string> {
  const key = (await AsyncStorage.getItem(KEY)) ?? randomKey();
  // A device whose storage is full must still sign in.
  await AsyncStorage.setItem(KEY, key).catch(() => undefined);
  return key;
}
