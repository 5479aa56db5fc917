import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState, Platform } from 'react-native';
import { http } from './api/client';
import { isTransient } from './api/errors';
import { API_URL } from './api/server';

/** Online means that our own server answers. Replies reload when it does again, or when the app comes to the front. */
export function watchConnection(): void {
  configure({
    reachabilityUrl: `${API_URL}/health`,
    reachabilityMethod: 'GET',
    async reachabilityTest({ ok }) {
      onlineManager.setOnline(ok);
      return ok;
    },
    useNativeReachability: false,
  });
  // Only the server's answer brings the app online. Android puts its own verdict on the whole internet in these
  // events, whatever is configured, and that is wrong on a network with only our server, or without it.
  onlineManager.setEventListener((setOnline) =>
    addEventListener(({ isConnected, isInternetReachable }) => {
      if (isConnected === false || isInternetReachable === false) setOnline(false);
    }),
  );
  // NetInfo asks only once a minute by itself, and in Chromium it does not hear these events.
  http.interceptors.response.use(undefined, (error: unknown) => {
    if (isTransient(error) && onlineManager.isOnline()) void refresh();
    throw error;
  });
  if (Platform.OS === 'web') {
    for (const event of ['online', 'offline']) window.addEventListener(event, () => void refresh());
  }
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}

const subscribe = (notify: () => void): (() => void) => onlineManager.subscribe(notify);

export function useOnline(): boolean {
  return useSyncExternalStore(subscribe, () => onlineManager.isOnline());
}
