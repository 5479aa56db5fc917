import { Platform } from 'react-native';
import { loadGestures } from '@/components/gestures/load';
import { keepAppFiles } from '@/lib/app-files';
import { SIGNED_IN_SCREENS, SIGNED_OUT_SCREENS } from './screens';

/** Long enough for the first screen to have the connection to itself. */
const WAIT_MS = 2000;

function fetchAll(): void {
  const screens = Object.values({ ...SIGNED_IN_SCREENS, ...SIGNED_OUT_SCREENS });
  void Promise.allSettled([loadGestures(), ...screens.map((screen) => screen.preload())]).then(keepAppFiles);
}

/** While a person types their password, so that the dashboard is there once they are in. */
export function preloadDashboard(): void {
  if (Platform.OS === 'web') void Promise.allSettled([SIGNED_IN_SCREENS.dashboard.preload()]);
}

/** Fetches the code of every screen ahead of need, so that each opens at once, and offline. A phone has it already. */
export function preloadScreens(): (() => void) | undefined {
  if (Platform.OS !== 'web') return undefined;
  // Safari has no idle callbacks.
  const timer = setTimeout(
    () => ('requestIdleCallback' in globalThis ? requestIdleCallback(fetchAll) : fetchAll()),
    WAIT_MS,
  );
  return () => clearTimeout(timer);
}
