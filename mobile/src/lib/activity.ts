import { IDLE_LIMIT_MS } from '@merchant-payments/core';
import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'last-activity';
/** Scrolling reports many times a second. */
const STORE_EVERY_MS = 1000;

let lastActiveAtMs = 0;

function moveTo(timeMs: number): void {
  lastActiveAtMs = timeMs;
  // If the device cannot store it, only a reload is affected: it asks for the password again.
  AsyncStorage.setItem(KEY, String(timeMs)).catch(() => undefined);
}

/** When the person last touched, typed or scrolled. It is kept on the device, for restarts and other tabs. */
export const activity = {
  lastAtMs: (): number => lastActiveAtMs,
  msLeft: (): number => lastActiveAtMs + IDLE_LIMIT_MS - Date.now(),
  start: (): void => moveTo(Date.now()),

  /** Once the time is up, a touch is too late: a device that wakes hears it before any timer. */
  note(): void {
    if (activity.msLeft() > 0 && Date.now() - lastActiveAtMs >= STORE_EVERY_MS) moveTo(Date.now());
  },

  async load(): Promise<void> {
    const storedMs = Number(await AsyncStorage.getItem(KEY)) || 0;
    lastActiveAtMs = Math.max(lastActiveAtMs, storedMs);
  },
};
