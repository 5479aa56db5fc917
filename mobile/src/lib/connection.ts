import { addEventListener, configure } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { API_URL } from './api/server';

/** Online means that our own server answers. Replies reload when it does again, or when the app comes to the front. */
export function watchConnection(): void {
  configure({
    reachabilityUrl: `${API_URL}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });
  onlineManager.setEventListener((setOnline) =>
    addEventListener((state) =>
      setOnline(state.isConnected !== false && state.isInternetReachable !== false),
    ),
  );
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}

const subscribe = (notify: () => void): (() => void) => onlineManager.subscribe(notify);

export function useOnline(): boolean {
  return useSyncExternalStore(subscribe, () => onlineManager.isOnline());
}
