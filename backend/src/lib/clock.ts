import { type Day, dayOf } from '@merchant-payments/core';

/** The one clock that every rule reads. No query uses the database's `now()`. */
export class Clock {
  #offsetMs: number;

  /** Only a sandbox starts at another time than the machine's. */
  constructor(start = new Date()) {
    this.#offsetMs = start.getTime() - Date.now();
  }

  now(): Date {
    return new Date(Date.now() + this.#offsetMs);
  }

  today(): Day {
    return dayOf(this.now());
  }

  /** A time relative to now: negative for the past. */
  after(durationMs: number): Date {
    return new Date(this.now().getTime() + durationMs);
  }

  /** Moves forward to that time, and runs on from it. An earlier time changes nothing. */
  advanceTo(time: Date): void {
    this.#offsetMs = Math.max(this.#offsetMs, time.getTime() - Date.now());
  }
}
