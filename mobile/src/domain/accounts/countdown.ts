import { useEffect, useState } from 'react';

export const TICK_MS = 1000;

/** 14:05 */
export function minutesAndSeconds(durationMs: number): string {
  const seconds = Math.ceil(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** The time left, which stays at 0 once it is up, and a way to start it. */
export function useCountdown(): [msLeft: number, start: (durationMs: number) => void] {
  const [{ endMs, msLeft }, setState] = useState({ endMs: 0, msLeft: 0 });
  const isRunning = msLeft > 0;
  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setState({ endMs, msLeft: Math.max(0, endMs - Date.now()) }), TICK_MS);
    return () => clearInterval(timer);
  }, [endMs, isRunning]);
  return [msLeft, (durationMs) => setState({ endMs: Date.now() + durationMs, msLeft: durationMs })];
}
