import type { User } from '@merchant-payments/core/api';
import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'session';

/** What the device knows of its session without asking the server. Never a token. */
interface Remembered {
  /** Who is signed in, so that the app can start offline. */
  user?: User;
  /** The session was ended here, and the server has not heard yet. A browser cannot drop its cookie by itself. */
  endPending?: boolean;
}

export const remembered = {
  key: KEY,
  read: async (): Promise<Remembered> => JSON.parse((await AsyncStorage.getItem(KEY)) ?? '{}') as Remembered,
  write: (value: Remembered): Promise<void> => AsyncStorage.setItem(KEY, JSON.stringify(value)),
};
