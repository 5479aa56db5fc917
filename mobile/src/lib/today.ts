import { type Day, dayOf } from '@merchant-payments/core';
import { create } from 'zustand';

// One timer set for midnight would run late on a device that has slept.
const LOOK_EVERY_MS = 1000;

const useDay = create<Day>(() => dayOf(Date.now()));

/** Vietnam's day. What uses it is drawn again at midnight, for as long as `watchDay` runs. */
export function useToday(): Day {
  useDay();
  return dayOf(Date.now());
}

export function watchDay(): () => void {
  const timer = setInterval(() => useDay.setState(dayOf(Date.now()), true), LOOK_EVERY_MS);
  return () => clearInterval(timer);
}
