import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import { useSyncExternalStore } from 'react';
import { AppState, Platform } from 'react-native';
import { http } from './api/client';
import { isTransient } from './api/errors';
import { API_URL } from './api/server';

const ASK_AFTER_MS = 2500;
const GIVE_UP_AFTER_MS = 4500;
const ASK_WHEN_IDLE_MS = 20_000;

let silence: ReturnType<typeof setTimeout> | undefined;

function endWait(): void {
  clearTimeout(silence);
  silence = undefined;
}

/** A network that hangs fails nothing. So a slow request has the server's health asked, and silence on both is offline. */
function awaitAnswer(): void {
  if (silence || !onlineManager.isOnline()) return;
  const giveUp = (): void => {
    endWait();
    onlineManager.setOnline(false);
  };
  silence = setTimeout(() => {
    void refresh();
    silence = setTimeout(giveUp, GIVE_UP_AFTER_MS);
  }, ASK_AFTER_MS);
}

/** Online means that our own server answers. Replies reload when it does again, or when the app comes to the front. */
export function watchConnection(): void {
  configure({
    reachabilityUrl: `${API_URL}/health`,
    reachabilityMethod: 'GET',
    reachabilityLongTimeout: ASK_WHEN_IDLE_MS,
    reachabilityRequestTimeout: http.defaults.timeout,
    async reachabilityTest({ ok }) {
      endWait();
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
  http.interceptors.request.use((request) => {
    awaitAnswer();
    return request;
  });
  http.interceptors.response.use(
    (response) => {
      endWait();
      return response;
    },
    (error: unknown) => {
      if (isAxiosError(error) && error.response) endWait();
      if (isTransient(error) && onlineManager.isOnline()) void refresh();
      throw error;
    },
  );
  // In Chromium, NetInfo does not hear these events.
  if (Platform.OS === 'web') {
    for (const event of ['online', 'offline']) window.addEventListener(event, () => void refresh());
  }
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}

const subscribe = (notify: () => void): (() => void) => onlineManager.subscribe(notify);

export function useOnline(): boolean {
  return useSyncExternalStore(subscribe, () => onlineManager.isOnline());
}
