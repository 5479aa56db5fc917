import type { Day } from '@merchant-payments/core';
import { create } from 'zustand';
import { userStorage } from './user-storage';

const KEY = 'last-views';

export interface LastView {
  /** The period and branch that the user chose there, as the address has them. The screen starts with these. */
  filters?: Record<string, string | undefined>;
  /** The last day on which the screen had a reply. */
  loadedOn?: Day;
}

/** By screen. */
export const useLastViews = create<Record<string, LastView | undefined>>(() => ({}));

export function noteView(screen: string, changes: LastView): void {
  useLastViews.setState((views) => ({ [screen]: { ...views[screen], ...changes } }));
}

/** Takes up the user's own, and stores each change until the returned function is called. */
export function keepLastViews(userId: string, onReady: () => void): () => void {
  const storage = userStorage(userId, 'settings');
  const loading = storage
    .getItem(KEY)
    .then((stored) => useLastViews.setState(JSON.parse(stored ?? '{}'), true));
  // On a device that cannot store them, the screens start with their defaults.
  void loading.catch(() => undefined).then(onReady);
  const stop = useLastViews.subscribe((views) => {
    storage.setItem(KEY, JSON.stringify(views)).catch(() => undefined);
  });
  return () => {
    stop();
    useLastViews.setState({}, true);
  };
}
