import { type Day, dayOf } from '@merchant-payments/core';
import { useSyncExternalStore } from 'react';
import { createStore } from 'zustand';

// One timer set for midnight would run late on a device that has slept.
const LOOK_EVERY_MS = 1000;

export function today(): Day {
  return dayOf(Date.now());
}

const lastSeenDay = createStore(today);

/** Vietnam's day. What uses it is drawn again at midnight, for as long as `watchDay` runs. */
export function useToday(): Day {
  return useSyncExternalStore(lastSeenDay.subscribe, today);
}

export function watchDay(): () => void {
  const timer = setInterval(() => lastSeenDay.setState(today(), true), LOOK_EVERY_MS);
  return () => clearInterval(timer);
}
