import { MINUTE_MS } from '@merchant-payments/core';

/** Gives a function that says yes at most `limit` times a minute. */
export function perMinute(limit: number): () => boolean {
  let windowEndsAtMs = 0;
  let used = 0;
  return () => {
    if (performance.now() >= windowEndsAtMs) {
      windowEndsAtMs = performance.now() + MINUTE_MS;
      used = 0;
    }
    return ++used <= limit;
  };
}
